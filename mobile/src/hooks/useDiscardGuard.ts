import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../components';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * Asks before the cross, a swipe or the back button throws edits away.
 * Returns the way to leave without being asked, for after a save.
 */
export function useDiscardGuard(edited: boolean): (leave?: () => void) => void {
  const navigation = useNavigation();
  useUnloadWarning(edited);
  const saved = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await askToConfirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return (leave = () => navigation.goBack()) => {
    // A second tap on Save, while the screen slides away, must not close the one beneath.
    if (saved.current) return;
    saved.current = true;
    leave();
  };
}

import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the focused field above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView bottomOffset={spacing.lg} {...props} />;
}

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { radius, spacing, themedStyles } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Rise } from './Rise';
import { Scrim } from './Scrim';

interface Question {
  title: string;
  /** What goes, and what stays. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useAsked = create<{ open?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks in a dialog that follows the theme and font. Dismissing it answers no. */
export function askToConfirm(question: Question): Promise<boolean> {
  useAsked.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({ open: undefined });
      resolve(yes);
    };
    useAsked.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const styles = useStyles();
  const { open } = useAsked();
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = open;
  return (
    <Scrim label={title} onClose={() => answer(false)} place="center">
      <Rise from={16} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="row" weight="400" tone="muted">
            {message}
          </Text>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="tinted"
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button label={confirmLabel} danger={danger} onPress={() => answer(true)} style={styles.button} />
          </View>
        </ScrollView>
      </Rise>
    </Scrim>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
}));

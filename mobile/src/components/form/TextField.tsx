import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../theme';
import { Text, type Tone } from '../Text';
import { FieldError } from './FieldError';
import { ROW_PADDING } from './Group';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
  /** One line of text that wraps, and so is seen whole, where it would otherwise scroll sideways. */
  wraps?: boolean;
}

/** A row of a Group: the label above, the text beneath it, and any error beneath that. */
export function TextField({
  label,
  error,
  wraps,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const tone: Tone = error ? 'danger' : focused ? 'accent' : 'muted';
  return (
    <View>
      <Text aria-hidden variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.notes, style]}
        {...input}
        {...(wraps && {
          multiline: true,
          blurOnSubmit: true,
          onChangeText: (text: string) => input.onChangeText?.(text.replace(/\s*\n\s*/g, ' ')),
        })}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: ROW_PADDING, paddingTop: 10, marginBottom: -6 },
  input: { minHeight: TOUCH, paddingHorizontal: ROW_PADDING, paddingVertical: 10 },
  notes: { minHeight: 76, textAlignVertical: 'top' },
});

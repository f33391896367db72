import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { MAX_TEXT_SCALE, TEXT_VARIANTS, type TextVariant, typeface } from '../../theme/typography';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A bare text box in the chosen font. */
export function Input({ variant = 'body', style, ...props }: InputProps): ReactElement {
  const { colors, font, dark } = useTheme();
  const { size, weight } = TEXT_VARIANTS[variant];
  // A line height pushes a one-line box's text off centre on iOS.
  const { lineHeight, ...face } = typeface(font, size, weight);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[face, props.multiline && { lineHeight }, { color: colors.text, minWidth: 0 }, style]}
      {...props}
    />
  );
}

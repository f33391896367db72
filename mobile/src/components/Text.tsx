import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme';
import { MAX_TEXT_SCALE, TEXT_VARIANTS, type TextVariant, typeface, type Weight } from '../theme/typography';

export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'success' | 'warning' | 'onFill';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** In place of a tone. */
  color?: string;
  weight?: Weight;
  center?: boolean;
  /** Lower it only for text inside a shape that cannot grow. */
  maxScale?: number;
}

const CAPTION = { textTransform: 'uppercase', letterSpacing: 0.5 } as const;
const CENTER = { textAlign: 'center' } as const;

/** All text goes through here, so that it follows the chosen font and the device's text size. */
export function Text({
  variant = 'body',
  tone = variant === 'secondary' || variant === 'caption' ? 'muted' : 'text',
  color,
  weight = TEXT_VARIANTS[variant].weight,
  center,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, font } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        typeface(font, TEXT_VARIANTS[variant].size, weight, maxScale),
        { color: color ?? colors[tone] },
        variant === 'caption' && CAPTION,
        center && CENTER,
        style,
      ]}
      {...props}
    />
  );
}

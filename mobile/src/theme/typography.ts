import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import type { Preferences } from '@newsletter/shared';
import type { TextStyle } from 'react-native';
import { scalable } from './textScale';

export type FontName = Preferences['font'];
export type Weight = '400' | '500' | '600' | '700';

export const MAX_TEXT_SCALE = 2;

export const TEXT_VARIANTS = {
  display: { size: 28, weight: '700' },
  title: { size: 24, weight: '700' },
  heading: { size: 20, weight: '700' },
  subheading: { size: 17, weight: '700' },
  strong: { size: 16, weight: '600' },
  body: { size: 16, weight: '400' },
  row: { size: 15, weight: '500' },
  note: { size: 14, weight: '400' },
  secondary: { size: 13, weight: '400' },
  label: { size: 13, weight: '600' },
  caption: { size: 13, weight: '600' },
  small: { size: 12, weight: '600' },
} as const satisfies Record<string, { size: number; weight: Weight }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** `enlarge` brings a face's small letters up to the height of the system font's; `leading` clears its tails. */
export const HANDWRITING = {
  'handwriting-a': { family: 'PatrickHand', file: PatrickHand_400Regular, enlarge: 1.18, leading: 1.3 },
  'handwriting-b': { family: 'Caveat', file: Caveat_600SemiBold, enlarge: 1.36, leading: 1.18 },
} as const;

export function typeface(font: FontName, size: number, weight: Weight, maxScale = MAX_TEXT_SCALE): TextStyle {
  if (font === 'system') {
    const line = size * (size >= 20 ? 1.22 : 1.35);
    return {
      fontSize: scalable(size, maxScale),
      lineHeight: scalable(Math.round(line), maxScale),
      fontWeight: weight,
    };
  }
  // Each face has one weight; asking Android for another would swap in the system font.
  const { family, enlarge, leading } = HANDWRITING[font];
  return {
    fontFamily: family,
    fontWeight: '400',
    fontSize: scalable(Math.round(size * enlarge), maxScale),
    lineHeight: scalable(Math.round(size * enlarge * leading), maxScale),
  };
}

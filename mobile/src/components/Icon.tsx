import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../theme';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tone = 'muted', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}

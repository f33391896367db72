import type { EntryKind } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { inkOn, useTheme, wash } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

const disc = (size: number, backgroundColor: string): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});

export function Dot({ color, size = 10 }: { color: string; size?: number }): ReactElement {
  return <View style={disc(size, color)} />;
}

/** A kind's colour, in a shape of its own for those who cannot tell the colours apart. */
export function KindMark({ kind, size = 8 }: { kind: EntryKind; size?: number }): ReactElement {
  const color = useTheme().colors.marks[kind];
  return <View testID={`mark-${kind}`} style={[disc(size, color), shapes[kind]]} />;
}

export function Avatar({
  name,
  color,
  size = 32,
}: {
  name: string;
  color?: string;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const ground = color ?? colors.accentFill;
  return (
    <View aria-hidden style={[styles.centred, disc(size, ground)]}>
      <Text
        variant={size < 40 ? 'row' : 'heading'}
        weight="700"
        color={color ? inkOn(color) : colors.onFill}
        maxScale={1}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

export function IconDisc({
  icon,
  tone = 'accent',
  size = 44,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <View style={[styles.centred, disc(size, wash(color))]}>
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });

const shapes = StyleSheet.create({
  announcement: {},
  needs_check: { borderRadius: 1, transform: [{ rotate: '45deg' }, { scale: 0.92 }] },
  user_added: { borderRadius: 1 },
});

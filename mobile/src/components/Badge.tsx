import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, wash } from '../theme';
import { Text, type Tone } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  color?: string;
}

export function Badge({ label, tone = 'accent', color }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const hue = color ?? colors[tone];
  return (
    <View style={[styles.badge, { borderColor: hue, backgroundColor: wash(hue) }]}>
      <Text variant="small" color={hue}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});

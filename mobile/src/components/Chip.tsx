import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, TOUCH, useTheme, wash } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With it the chip is a checkbox; without, a button. */
  selected?: boolean;
  color?: string;
  /** A dot or a shape before the label, which a tick replaces while selected. */
  mark?: ReactNode;
}

export function Chip({ label, onPress, selected, color, mark }: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hue = color ?? colors.accent;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && { borderColor: hue, backgroundColor: wash(hue) }]}>
        {(selected || mark) && (
          <View style={styles.mark}>{selected ? <Icon name="checkmark" size={14} tone="text" /> : mark}</View>
        )}
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mark: { width: 14, marginLeft: -3, alignItems: 'center' },
  label: { flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn, spacing, TOUCH } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface SwatchesProps<T> {
  label: string;
  value: T;
  options: readonly { value: T; label: string; color: string }[];
  onChange: (value: T) => void;
}

export function Swatches<T>({ label, value, options, onChange }: SwatchesProps<T>): ReactElement {
  // More than five do not fit across a small phone, so they make two even rows.
  const width = `${100 / (options.length > 5 ? Math.ceil(options.length / 2) : options.length)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {options.map((option) => (
        <Tappable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.centred, { width, height: TOUCH + spacing.xs }]}
        >
          <View style={[styles.centred, styles.disc, { backgroundColor: option.color }]}>
            {option.value === value && <Icon name="checkmark" size={22} color={inkOn(option.color)} />}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: 18 },
});

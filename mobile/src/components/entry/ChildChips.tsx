import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChildren } from '../../store/records';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { Dot } from '../marks';

interface ChildChipsProps {
  value: readonly string[];
  onChange: (childIds: string[]) => void;
}

/** One chip for each of the family's children. */
export function ChildChips({ value, onChange }: ChildChipsProps): ReactElement {
  const children = useChildren();
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <View style={styles.chips}>
      {children.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          color={color}
          mark={<Dot color={color} />}
          selected={value.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import { type Child, ENTRY_KINDS } from '@newsletter/shared';
import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, Dot, KindMark } from '../../components';
import type { EntryFilter } from '../../lib/calendar/month';
import { COLUMN_WIDTH, KIND_LABELS, spacing, useTextScale, useTheme } from '../../theme';

interface FilterChipsProps {
  familyChildren: readonly Child[];
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

const ROOMY_HEIGHT = 760;

const toggled = <T,>(list: readonly T[], value: T): T[] =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

/** The kinds' chips are also the key to the grid's marks. */
export const FilterChips = memo(function FilterChips({ familyChildren, filter, onChange }: FilterChipsProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  // Every chip shows where there is room, and in a wide window, whose mouse could not swipe a row.
  const wraps = height / useTextScale() >= ROOMY_HEIGHT || width > COLUMN_WIDTH;
  return (
    <ScrollView
      horizontal={!wraps}
      role="group"
      aria-label="Show only"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.chips, wraps && styles.wrapped]}
    >
      {familyChildren.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          color={color}
          mark={<Dot color={color} />}
          selected={filter.childIds.includes(id)}
          onPress={() => onChange({ ...filter, childIds: toggled(filter.childIds, id) })}
        />
      ))}
      {ENTRY_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={KIND_LABELS[kind]}
          color={colors.marks[kind]}
          mark={<KindMark kind={kind} size={9} />}
          selected={filter.kinds.includes(kind)}
          onPress={() => onChange({ ...filter, kinds: toggled(filter.kinds, kind) })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { columnGap: 6, paddingHorizontal: spacing.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});

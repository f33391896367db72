import { type Entry, ENTRY_KINDS, type EntryKind } from '@newsletter/shared';
import { memo, type ReactElement, useMemo } from 'react';
import { PanResponder, View } from 'react-native';
import { KindMark, Tappable, Text } from '../../components';
import { entriesOn, marksOf, weeksOf } from '../../lib/calendar/month';
import { weekStart } from '../../lib/device/locale';
import { countOf, formatDay } from '../../lib/format';
import { radius, spacing, themedStyles, useTheme } from '../../theme';

const SWIPE_DISTANCE = 48;

const SPOKEN: Record<EntryKind, (count: number) => string> = {
  announcement: (count) => countOf(count, 'announcement'),
  needs_check: (count) => `${count} to check`,
  user_added: (count) => `${count} added by us`,
};

interface MonthGridProps {
  month: string;
  entries: readonly Entry[];
  selected: string;
  today: string;
  onSelect: (day: string) => void;
  onSwipe: (by: number) => void;
}

export function MonthGrid({
  month,
  entries,
  selected,
  today,
  onSelect,
  onSwipe,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const weeks = useMemo(
    () =>
      weeksOf(month, weekStart).map((week) =>
        week.map((day) => day && { day, entries: entriesOn(entries, day) }),
      ),
    [month, entries],
  );
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > 16 && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => Math.abs(dx) >= SWIPE_DISTANCE && onSwipe(-Math.sign(dx)),
      }),
    [onSwipe],
  );
  return (
    <View style={styles.grid} {...swipe.panHandlers}>
      <View aria-hidden testID="weekdays" style={styles.week}>
        {/* The second row never has a blank. */}
        {weeks[1]?.map((cell, column) => (
          <Text key={column} variant="label" tone="muted" center style={styles.weekday}>
            {cell && formatDay(cell.day, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((cell, column) =>
            cell ? (
              <DayCell
                key={column}
                {...cell}
                isSelected={cell.day === selected}
                isToday={cell.day === today}
                onSelect={onSelect}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps extends Pick<MonthGridProps, 'entries' | 'onSelect'> {
  day: string;
  isSelected: boolean;
  isToday: boolean;
}

const DayCell = memo(function DayCell({ day, entries, isSelected, isToday, onSelect }: DayCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const counts = ENTRY_KINDS.flatMap((kind) => {
    const count = entries.filter((entry) => entry.kind === kind).length;
    return count > 0 ? [SPOKEN[kind](count)] : [];
  });
  const label = [
    formatDay(day, 'full'),
    ...(isToday ? ['today'] : []),
    ...counts,
    ...(isSelected ? ['selected'] : []),
  ];
  const ink = isSelected ? (isToday ? colors.onFill : colors.page) : isToday ? colors.accent : colors.text;
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={label.join(', ')}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          isToday && !isSelected && styles.today,
          isSelected && { backgroundColor: isToday ? colors.accentFill : colors.text },
        ]}
      >
        <Text variant="row" weight="600" color={ink} maxScale={1.8}>
          {Number(day.slice(8))}
        </Text>
      </View>
      <View style={styles.marks}>
        {marksOf(entries).map((kind, at) => (
          <KindMark key={at} kind={kind} size={7} />
        ))}
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  // Left to a browser, a sideways swipe would go back or forward a page.
  grid: { paddingHorizontal: spacing.sm, userSelect: 'none', touchAction: 'pan-y pinch-zoom' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: 6 },
  cell: { flex: 1, minHeight: 52, alignItems: 'center', gap: 3, paddingTop: 3 },
  disc: {
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  marks: { flexDirection: 'row', gap: 3 },
}));

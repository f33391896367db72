import { inDayOrder } from '@newsletter/shared';
import { type ReactElement, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { Button, Fab, PullToRefresh, Screen, Text } from '../../components';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useToday } from '../../hooks/useToday';
import {
  entriesOn,
  firstDayOf,
  lastDayOf,
  monthOf,
  NO_FILTER,
  passes,
  shiftMonth,
} from '../../lib/calendar/month';
import { countOf, formatDay, relativeDayName } from '../../lib/format';
import type { TabProps } from '../../navigation/routes';
import { useChildren, useEntriesBetween } from '../../store/records';
import { FAB_CLEARANCE, spacing, themedStyles, TOUCH } from '../../theme';
import { DayEntry } from './DayEntry';
import { FilterChips } from './FilterChips';
import { MonthBar } from './MonthBar';
import { MonthGrid } from './MonthGrid';
import { useCalendarPlace } from './useCalendarPlace';

export function CalendarScreen(props: TabProps<'Calendar'>): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const children = useChildren();
  const catchUp = useCatchUp();
  const { day, select, filter, setFilter } = useCalendarPlace(props, today);
  const month = monthOf(day);
  const all = useEntriesBetween(firstDayOf(month), lastDayOf(month));
  const shown = useMemo(() => all.filter((entry) => passes(entry, filter)), [all, filter]);
  const listed = useMemo(() => entriesOn(shown, day).sort(inDayOrder), [shown, day]);
  const hidden = entriesOn(all, day).length - listed.length;
  const goToMonth = (to: string): void => select(to === monthOf(today) ? undefined : firstDayOf(to));

  const header = (
    <>
      <FilterChips familyChildren={children} filter={filter} onChange={setFilter} />
      <MonthGrid
        month={month}
        entries={shown}
        selected={day}
        today={today}
        onSelect={select}
        onSwipe={(by) => goToMonth(shiftMonth(month, by))}
      />
      <View style={styles.dayLine}>
        <Text role="heading" aria-level={2} variant="caption" style={styles.dayName}>
          {[relativeDayName(day, today), formatDay(day, 'long')].filter(Boolean).join(' · ')}
        </Text>
        {day !== today && (
          <Button compact variant="plain" label="Today" aria-label="Back to today" onPress={() => select()} />
        )}
      </View>
    </>
  );
  const footer =
    hidden > 0 ? (
      <Button
        compact
        variant="plain"
        label={`Show ${countOf(hidden, 'entry', 'entries')} hidden by filters`}
        onPress={() => setFilter(NO_FILTER)}
      />
    ) : listed.length === 0 ? (
      <Text variant="row" weight="400" tone="muted" center style={styles.nothing}>
        Nothing on this day. Tap + to add an entry.
      </Text>
    ) : null;

  return (
    <Screen
      scroll={false}
      fab={
        <Fab icon="add" label="Add entry" onPress={() => props.navigation.navigate('EntryForm', { day })} />
      }
    >
      <MonthBar month={month} onChange={goToMonth} />
      <FlatList
        data={listed}
        renderItem={({ item }) => <DayEntry entry={item} today={today} />}
        initialNumToRender={5}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        refreshControl={<PullToRefresh {...catchUp} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { paddingBottom: FAB_CLEARANCE },
  dayLine: {
    minHeight: TOUCH + 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  dayName: { flex: 1, paddingVertical: spacing.sm },
  nothing: { padding: spacing.lg },
}));

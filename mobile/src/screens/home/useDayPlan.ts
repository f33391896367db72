import { useMemo } from 'react';
import { type DayPlan, planDay } from '../../lib/today/dayPlan';
import { useChildren, useEntriesOn, useRecords } from '../../store/records';

export function useDayPlan(day: string): DayPlan {
  const children = useChildren();
  const entries = useEntriesOn(day);
  const items = useRecords((view) => entries.flatMap(({ id }) => view.itemsOf(id)));
  return useMemo(() => planDay(day, entries, items, children), [day, entries, items, children]);
}

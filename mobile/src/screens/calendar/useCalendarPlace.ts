import { daySchema } from '@newsletter/shared';
import { useCallback, useMemo, useState } from 'react';
import { type EntryFilter, NO_FILTER } from '../../lib/calendar/month';
import type { TabProps } from '../../navigation/routes';
import { useChildren } from '../../store/records';

interface CalendarPlace {
  day: string;
  /** With no day, the Calendar follows today. */
  select: (day?: string) => void;
  filter: EntryFilter;
  setFilter: (filter: EntryFilter) => void;
}

/** The chosen day is a route parameter, so that a reload keeps it and other screens can send the parent to one. */
export function useCalendarPlace(
  { navigation, route: { params } }: TabProps<'Calendar'>,
  today: string,
): CalendarPlace {
  const children = useChildren();
  const [chosen, setFilter] = useState(NO_FILTER);
  const [seen, setSeen] = useState(params);
  const [pickedHere, setPickedHere] = useState(false);
  if (params !== seen) {
    setSeen(params);
    setPickedHere(false);
    // Another screen sent the parent to something new, which a filter left on must not hide.
    if (!pickedHere && params?.day !== seen?.day) setFilter(NO_FILTER);
  }

  const select = useCallback(
    (day?: string) => {
      if (day && !daySchema.safeParse(day).success) return;
      setPickedHere(true);
      navigation.setParams({ day });
    },
    [navigation],
  );
  const filter = useMemo(
    () => ({
      ...chosen,
      childIds: chosen.childIds.filter((id) => children.some((child) => child.id === id)),
    }),
    [chosen, children],
  );
  return { day: params?.day ?? today, select, filter, setFilter };
}

import { MONTH, MONTH_NAMES, WEEKDAY_NAMES } from '../dates/names.ts';
import type { DatePoint } from '../dates/types.ts';

/** Words for a date that a grid gives by position, such as "Friday 14 October 2027". */
export const writeDate = ({ weekday, day, month, year }: DatePoint): string =>
  [weekday !== undefined && WEEKDAY_NAMES[weekday], day, month && MONTH_NAMES[month - 1], year]
    .filter(Boolean)
    .join(' ');

export const isMonthName = (word: string): boolean => new RegExp(`^${MONTH}$`, 'i').test(word);

export const writeWeek = (firstDay: string): string => `week of ${firstDay}`;

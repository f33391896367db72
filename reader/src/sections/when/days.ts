import type { CalendarDay } from '../../language/index.ts';

/** A calendar day as a count of days since 1970, so that days can be added and compared with no time zone. */
export type Day = number;

const DAY_MS = 86_400_000;

export function partsOf(day: Day): CalendarDay {
  const date = new Date(day * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}

/** Months and days past the end roll over, so day 0 is the last day of the month before. */
export const rolledDay = (year: number, month: number, day: number): Day =>
  Date.UTC(year, month - 1, day) / DAY_MS;

/** Empty if the month has no such day. */
export function dayIfReal(year: number, month: number, day: number): Day[] {
  const found = rolledDay(year, month, day);
  return partsOf(found).day === day ? [found] : [];
}

export const fromIso = (iso: string): Day => Date.parse(iso) / DAY_MS;
export const toIso = (day: Day): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const toIsoOrNull = (day: Day | null): string | null => (day === null ? null : toIso(day));
export const weekdayOf = (day: Day): number => partsOf(day).weekday;
export const mondayOf = (day: Day): Day => day - ((weekdayOf(day) + 6) % 7);
export const onOrAfter = (day: Day, weekday: number): Day => day + ((weekday - weekdayOf(day) + 7) % 7);

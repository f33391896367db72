/** Calendar days as YYYY-MM-DD strings: wall-clock, never instants, so they sort and compare as text. */
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

/** The day that an instant falls on, in this device's time zone. */
export const dayOf = (instant: Date): string => formatISO(instant, { representation: 'date' });

export const shiftDay = (day: string, by: number): string => dayOf(addDays(parseISO(day), by));

export const daysFromTo = (first: string, last: string): string[] =>
  eachDayOfInterval({ start: parseISO(first), end: parseISO(last) }).map(dayOf);

export const isWeekday = (day: string): boolean => !isWeekend(parseISO(day));

export const yearOf = (day: string): number => Number(day.slice(0, 4));

export function ageOn(birthDate: string, day: string): number {
  const birthdayStillToCome = day.slice(5) < birthDate.slice(5);
  return yearOf(day) - yearOf(birthDate) - Number(birthdayStillToCome);
}

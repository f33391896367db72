/** What the reader says to a parent. */
import { MONTH_NAMES, WEEKDAY_NAMES } from './dates/names.ts';

export interface CalendarDay {
  year: number;
  month: number;
  day: number;
  weekday: number;
}

const weekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday] ?? '';
const monthName = (month: number): string => MONTH_NAMES[month - 1] ?? '';

/** "Thu 15", with the month or the year where the choices differ in those. */
export function labelDays(days: readonly CalendarDay[]): string[] {
  const differ = (field: keyof CalendarDay): boolean => days.some((day) => day[field] !== days[0]?.[field]);
  return days.map(({ year, month, day, weekday }) =>
    [
      weekdayName(weekday).slice(0, 3),
      day,
      (differ('month') || differ('year') || days.length === 1) && monthName(month).slice(0, 3),
      differ('year') && year,
    ]
      .filter(Boolean)
      .join(' '),
  );
}

export function labelTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export const UNTITLED_ENTRY = 'School event';
export const UNTITLED_NOTICE = 'School notice';

export const nameNoticeAfter = (event: string, hasOthers: boolean): string =>
  hasOthers ? `${event} and other dates` : event;

export const REASONS = {
  noDate: 'The notice gives no date for this.',
  onlyMonth: (month: number): string => `The notice says ${monthName(month)}, but not which day.`,
  noSuchDay: (day: number, month: number): string => `${monthName(month)} has no day ${day}.`,
  unconfirmed: 'The notice says that this is still to be confirmed.',
  wrongWeekday: (printed: number, { day, month, weekday }: CalendarDay): string =>
    `The notice says ${weekdayName(printed)}, but ${day} ${monthName(month)} is a ${weekdayName(weekday)}.`,
  dayOrMonthFirst: 'The day and the month could be either way round.',
  noMonth: 'The notice gives the day but not the month.',
  whichWeek: (weekday: number): string => `The notice does not say which ${weekdayName(weekday)}.`,
  noWeekday: 'The notice gives no weekday to check this date against.',
  counted: 'The notice gives no date, so this is worked out from its wording.',
  countedFromScan: 'The notice has no date of its own, so this is counted from the day it was scanned.',
  passed: 'This date has already passed.',
  farAhead: 'This date is a long way ahead, so the month or year may be wrong.',
  oddRange: 'The last day could not be made out.',
  morningOrEvening: 'The notice does not say morning or evening.',
  oddHour: 'This is an unusual hour for school.',
  faintDate: (printed: string): string => `The print is hard to read here. It looks like “${printed}”.`,
  lostDash: 'There seem to be two days here, with no dash or comma to be seen between them.',
  brokenDate: 'Part of this date could not be read.',
  guessed: 'This was taken from a neighbouring row, so it may not apply.',
  inBreak: (title: string): string => `This is weekly, but the notice also has “${title}” on this day.`,
  noTitle: 'It is not clear what happens on this day.',
};

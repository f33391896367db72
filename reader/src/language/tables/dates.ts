import { MONTH, MONTH_NAMES, WEEKDAY_NAMES } from '../dates/names.ts';
import type { DatePoint } from '../dates/types.ts';
import { isUnconfirmed } from '../standing/certainty.ts';

/** Words for a date that a grid gives by position, such as "Friday 14 October 2027". */
export const writeDate = ({ weekday, day, month, year }: DatePoint): string =>
  [weekday !== undefined && WEEKDAY_NAMES[weekday], day, month && MONTH_NAMES[month - 1], year]
    .filter(Boolean)
    .join(' ');

export const isMonthName = (word: string): boolean => new RegExp(`^${MONTH}$`, 'i').test(word);

export const writeWeek = (firstDay: string): string => `week of ${firstDay}`;

export const writeWeekly = (weekday: string, days: string): string => `every ${weekday} from ${days}`;

export const writeEnds = (period: string): [string, string] => [`${period} starts`, `${period} ends`];

/** What is left of a cell without its dates and times names no event: "Week 3", "evening", a misread letter. */
export const saysNothingMore = (rest: string): boolean =>
  !/\p{L}{3}|\p{Lu}{2}/u.test(
    rest.replace(
      /\b(?:weeks?|wk|day|term|from|until|till|the|and|only|all|approx|prompt|sharp|about|around|onwards?|morning|afternoon|evening|[ap]m|tb[acd])\b/gi,
      '',
    ),
  );

/** "To be confirmed", where a date would be. */
export const standsForADate = (text: string): boolean =>
  isUnconfirmed(text) && /^(?:dates? )?(?:t\.?b\.?[acd]\b\W*(?:\(.*)?|to be \w+\W*)$/is.test(text);

/** Starts with a day such as "7th -", though its digit may be misread. */
export const startsWithOrdinal = (text: string): boolean => /^\S{0,2}(?:st|nd|rd|th) ?[-–—:]/.test(text);

/** One line leads into the next, or follows from the last: "3 May –" or "and 9 June". */
export const linksDates = (upper: string, lower: string): boolean =>
  /(?:[-–~,&]|\b(?:to|and|until))$/i.test(upper) || /^(?:[-–~&(]|(?:to|and|until)\b)/i.test(lower);

const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
/** Days, then a capital or a dash; not an hour. */
const LEADING_DAYS = new RegExp(
  String.raw`^${DAY}(?:\s?[-–&,]\s?${DAY})*(?=\s?[:.]?\s?\p{Lu}|\s?[-–—]\s?\p{L})(?!\s?[AP]\.?M\b)`,
  'u',
);

/** The "19-21" of "19-21 Book fair". */
export const leadingDaysIn = (text: string): string | undefined => LEADING_DAYS.exec(text)?.[0];

export const startsWithDays = (text: string): boolean => LEADING_DAYS.test(text);

export const isPieceOfMonthName = (word: string): boolean =>
  MONTH_NAMES.some((name) => name.toLowerCase().includes(word.toLowerCase().replace(/\P{L}/gu, '')));

/** The new day in "Moved to Friday 5 May", and what follows it. */
export const dayMovedTo = (text: string): string | undefined =>
  /(?:\b(?:moved|re-?scheduled|re-?arranged|postponed|changed) (?:to|for|until)|\bnew date:?|^now(?: on)?) (.+)/is.exec(
    text,
  )?.[1];

export const writeMove = (from: string, to: string): string => `moved from ${from} to ${to}`;

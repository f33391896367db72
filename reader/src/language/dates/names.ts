import { ORDINAL_ENDING } from '../numbers.ts';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

export const MONTH = String.raw`(?<![a-z])(?:${MONTH_NAMES.join('|')}|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.?)(?![a-z])`;
export const WEEKDAY = String.raw`(?<![a-z])(?:${WEEKDAY_NAMES.join('|')}|(?:sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)\.?)(?![a-z])`;
export const YEAR = String.raw`(?:1[5-9]|20)\d\d(?![\d:]|\s?h(?:ou)?rs)`;

/** What follows a number that is an hour, a price or a share rather than a day. */
const NOT_A_DAY = String.raw`(?!\d|[:.]\d\d(?!\d)|,\d{3}(?!\d)|%|\s?(?:[ap]\.?m(?![a-z])|o'clock|noon))`;
export const DAY = String.raw`(?<![\d$£€#])(?:3[01]|[12]\d|0?[1-9])(?:\s?${ORDINAL_ENDING}(?![a-z])|${NOT_A_DAY})`;

const indexOfName = (names: string[], text: string): number => {
  const start = text.replace(/\W/g, '').slice(0, 3).toLowerCase();
  return names.findIndex((name) => name.toLowerCase().startsWith(start));
};

export const monthOf = (text: string): number => indexOfName(MONTH_NAMES, text) + 1;
export const weekdayOf = (text: string): number => indexOfName(WEEKDAY_NAMES, text);
export const yearOf = (text: string | undefined): number | undefined =>
  text === undefined ? undefined : Number(text) + (text.length === 2 ? 2000 : 0);

/** A word that owns the number after it, as in "Room 12" or "Week 3". */
export const NUMBERED_THING =
  /\b(?:room|rm|week|wk|term|(?<!\bno\s)class|level|session|page|pages|pp?|no|issue|vol|unit|chapter|group|team|phase|stage|part|paper|size|sizes|ext)\.?\s*$/i;

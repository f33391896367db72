import { pattern, type Recogniser } from '../spans.ts';
import { NUMBERED_THING, WEEKDAY, yearOf } from './names.ts';
import type { Candidate } from './types.ts';

const STARTS_CLEAN = String.raw`(?<![\d$£€#/]|\d[.:]|\d\s/\s(?=\d\s/))`;
const WEEKDAY_BEFORE = new RegExp(String.raw`${WEEKDAY}[\s,(]*$`, 'i');
const WEEKDAY_AFTER = new RegExp(String.raw`^\.?\s*\(\s*${WEEKDAY}`, 'i');
const CALLS_FOR_DATE = /\b(on|by|due|until|till|from|before|through|thru|date|dated|deadline|starting)\W*$/i;
const MEASURE =
  /^\s*-?(of\b|(?:an?\s)?(?:cups?|tsp|tbsp|teaspoons?|tablespoons?|inch(?:es)?|lbs?|pounds?|oz|miles?|hours?|days?|price|size|sheets?|gallons?|pints?|full|off|class(?:es)?|split|term)\b|["%])/i;

function monthFirst(first: number, second: number, year?: number): Candidate | null {
  if (Math.min(first, second) < 1 || Math.min(first, second) > 12 || Math.max(first, second) > 31)
    return null;
  return { month: first, day: second, year, reversible: true };
}

/** "2027-09-15", "2027/6/28", "2026. 10. 6." */
export const yearFirst: Recogniser<Candidate> = {
  pattern: pattern`
    ${STARTS_CLEAN}(?<year>20\d\d)\s?[-/.,年년]\s?(?<month>1[0-2]|0?[1-9])\s?[-/.月월]\s?(?<day>3[01]|[12]\d|0?[1-9])(?!\d)[.日일]?`,
  read: ({ year, month, day }) => ({ year: Number(year), month: Number(month), day: Number(day) }),
};

/** "4/13/2027", "26.11.26", "03-03-27". */
export const yearLast: Recogniser<Candidate> = {
  pattern: pattern`
    ${STARTS_CLEAN}(?<first>\d\d?)(?<mark>[-/.])\s?(?<second>\d\d?)\k<mark>\s?(?<year>(?:19|20)\d\d|[1-4]\d)(?![\d/:]|\.\d)`,
  read: ({ first, second, year }) => monthFirst(Number(first), Number(second), yearOf(year)),
};

/** "12/1", unless it is a fraction or a score. */
export const slashed: Recogniser<Candidate> = {
  pattern: pattern`${STARTS_CLEAN}(?<first>\d\d?)\s?/\s?(?<second>\d\d?)(?![\d:]|\s?/|'?s\b)`,
  read: ({ first = '', second = '' }, { before, after }) => {
    const point = monthFirst(Number(first), Number(second));
    if (WEEKDAY_BEFORE.test(before) || WEEKDAY_AFTER.test(after) || CALLS_FOR_DATE.test(before)) return point;
    if (!point || NUMBERED_THING.test(before) || `${first}/${second}` === '24/7') return null;
    const isFraction = /^(1\/[2348]|2\/3|3\/4)$/.test(`${first}/${second}`);
    const isScore = /\b(scored?|got|marks?|rated)\s*$/i.test(before);
    return {
      ...point,
      tentative: isScore || (isFraction && (MEASURE.test(after) || /^\s+[a-z]/.test(after))),
    };
  },
};

/** "10.22 (Thu)" and "from 10-19 to 10-23", which without those clues would be a time or a span of numbers. */
export const dottedOrDashed: Recogniser<Candidate> = {
  pattern: pattern`
    ${STARTS_CLEAN}(?<first>\d\d?)(?<mark>\.\s?|-)(?<second>\d\d?)(?![\d/:]|[-.]\d|\s?[ap]\.?m\b)(?:\.(?=\s*\())?`,
  read: ({ first, mark, second }, { before, after }) => {
    const point = monthFirst(Number(first), Number(second));
    if (WEEKDAY_AFTER.test(after))
      return point && { ...point, reversible: mark === '-' || Number(first) > 12 };
    // Nothing at school starts at 18.01.
    const isOddMinute = second?.length === 2 && Number(second) % 5 > 0 && Number(second) <= 12;
    if (mark !== '-')
      return point && isOddMinute && WEEKDAY_BEFORE.test(before)
        ? { day: Number(first), month: Number(second) }
        : null;
    const pairsUp =
      /^\s(to|through|thru|until|-|–)\s\d\d?-\d/.test(after) ||
      /\d-\d\d?\s(to|through|thru|until|-|–)\s$/.test(before);
    const cannotBeHours =
      Number(second) > 12 && (WEEKDAY_BEFORE.test(before) || /\b(on|due)\s$/i.test(before));
    const beforeMonth = /^\w*\s[A-Z]/.test(after);
    return pairsUp || (cannotBeHours && !beforeMonth) ? point : null;
  },
};

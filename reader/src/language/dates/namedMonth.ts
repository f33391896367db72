import { numberOf, ORDINAL_WORD } from '../numbers.ts';
import { pattern, type Recogniser } from '../spans.ts';
import { DAY, MONTH, monthOf, NUMBERED_THING, YEAR, yearOf } from './names.ts';
import type { Candidate } from './types.ts';

const OPTIONAL_YEAR = String.raw`(?:,?\s*(?<year>${YEAR})|\s'(?<shortYear>\d\d)\b)?`;

/** "May" and "March" are verbs too, but then have no capital. */
const isVerb = (month: string, day: string, after: string): boolean =>
  /^(may|march)$/.test(month) && /^\d+$/.test(day) && /^\s*[a-z]/.test(after);

const read: Recogniser<Candidate>['read'] = ({ day = '', month = '', year, shortYear }, { after }) =>
  isVerb(month, day, after)
    ? null
    : { day: numberOf(day), month: monthOf(month), year: yearOf(year ?? shortYear) };

/** "5 March", "the 5th of March 2027", "05-Mar-27". */
export const dayThenMonth: Recogniser<Candidate> = {
  pattern: pattern`
    (?<!\d[:.]|${MONTH}\s?)(?:\bthe\s+)?(?<day>${DAY}|\b${ORDINAL_WORD}(?=\sof))(?:\s*(?:of\s+)?|[-/.])(?<month>${MONTH})
    (?:(?<=\d[-/][a-z]{3})[-/](?<shortYear>\d\d(?:\d\d)?)\b(?!\s?[-/]?[a-z]{3})|,?\s*(?<year>${YEAR}))?`,
  read: (groups, around) => {
    const monthHasOwnDay = new RegExp(String.raw`^\s*${DAY}`, 'i').test(around.after);
    return monthHasOwnDay && NUMBERED_THING.test(around.before) ? null : read(groups, around);
  },
};

/** "March 5", "Mar. 5th, 2027", "March the fifth". */
export const monthThenDay: Recogniser<Candidate> = {
  pattern: pattern`
    (?<month>${MONTH})\s*(?:the\s+)?(?<day>${DAY}|${ORDINAL_WORD}\b(?![-\s]grade))${OPTIONAL_YEAR}`,
  read,
};

/** "October", "Oct 2026". */
export const monthAlone: Recogniser<Candidate> = {
  pattern: pattern`(?:\b(?:early|mid|late)[-\s])?(?<month>${MONTH})${OPTIONAL_YEAR}`,
  read: ({ month = '', year, shortYear }, { before, after }) => {
    const isWord = /^[a-z]/.test(month) || (/^may$/i.test(month) && /^\s+(I|we|you|be|not)\b/i.test(after));
    const isName = /\b(Mrs?|Ms|Miss|Dr)\.?\s$/.test(before);
    return (isWord && !year) || isName ? null : { month: monthOf(month), year: yearOf(year ?? shortYear) };
  },
};

const FIXED_FEASTS: Record<string, Candidate> = {
  'christmas eve': { day: 24, month: 12 },
  'christmas day': { day: 25, month: 12 },
  'boxing day': { day: 26, month: 12 },
  "new year's eve": { day: 31, month: 12 },
  "new year's day": { day: 1, month: 1 },
};

/** "on Christmas Eve", where its date is not printed beside it. */
export const fixedFeast: Recogniser<Candidate> = {
  pattern: new RegExp(`(?<=\\b(?:on|until) )(?<name>${Object.keys(FIXED_FEASTS).join('|')})`, 'gi'),
  read: ({ name = '' }, { after }) =>
    /^[ ,(]*(?:\w+,? ){0,2}\d/.test(after.replace(/^ (?:at|and) .*/, ''))
      ? null
      : (FIXED_FEASTS[name.toLowerCase()] ?? null),
};

import { numberOf, ORDINAL_ENDING } from '../numbers.ts';
import { pattern, type Recogniser } from '../spans.ts';
import { DAY, NUMBERED_THING, WEEKDAY, YEAR, yearOf } from './names.ts';
import type { Candidate } from './types.ts';

const WEEKDAY_BEFORE = new RegExp(String.raw`${WEEKDAY}[\s,(]*$`, 'i');
const WEEKDAY_AFTER = new RegExp(String.raw`^\s*\(\s*${WEEKDAY}`, 'i');
/** The number counts nothing: "on the 24th." but not "the 100th day" or "October 5, 20 children". */
const STANDS_ALONE =
  /^(?!\s*-?[a-z])|^\s+(?:at|and|or|to|from|for|in|on|by|of\s(?:this|next|the)\smonth|until|till|through|is|are|will|we|you|there|the|with|so|when|as|if|please|only|inclusive|instead|this|next|an?|our|their|your|they|it|all|each|every|but|because|after|before|during)\b/;

/** "the 24th", "Friday 30th", "Fri 30", and any other number that a date beside it could adopt. */
export const dayAlone: Recogniser<Candidate> = {
  pattern: pattern`(?<article>\bthe\s+)?(?<![a-z]{2}|(?<!\d[a-z])[a-z]-|\d[:.])(?<day>${DAY})(?![a-z])(?:,\s?(?<year>${YEAR}))?`,
  read: ({ article, day = '', year }, { before, after }) => {
    if (NUMBERED_THING.test(before)) return null;
    const isOrdinal = new RegExp(ORDINAL_ENDING, 'i').test(day);
    const standsAlone = STANDS_ALONE.test(after);
    const besideWeekday =
      (WEEKDAY_BEFORE.test(before) && (isOrdinal || standsAlone)) || WEEKDAY_AFTER.test(after);
    const point = { day: numberOf(day), year: yearOf(year) };
    if (besideWeekday) return point;
    if (!standsAlone && !year) return null;
    const isNamed =
      isOrdinal && (Boolean(article) || /\b(on|by|until)\s$/i.test(before)) && !/^\s+[A-Z][a-z]/.test(after);
    return { ...point, tentative: !isNamed };
  },
};

import { CARDINAL_WORD, numberOf } from '../numbers.ts';
import { pattern, type Recogniser } from '../spans.ts';
import { levelsBetweenAges, LINK, RANGE_MARK, runsIn, type Levels } from './levels.ts';

const AGE = String.raw`(?:1[0-8]|\d|${CARDINAL_WORD})(?!\d|[:.]\d|\s?[ap]\.?m\b)`;
const AGES = String.raw`${AGE}(?:-?${LINK}${AGE}){0,5}`;
const PLURAL_AGE = String.raw`(?:[1-5]'?s|ones|twos|threes|fours|fives)\b`;
const VALUE = new RegExp(String.raw`\d+|${CARDINAL_WORD}`, 'gi');

export const agesIn = (text: string): number[] =>
  runsIn(text.replace(/-(?=year|\s?and|,)/gi, ' '), VALUE, numberOf).flatMap(([youngest, oldest]) =>
    levelsBetweenAges(youngest, Math.min(oldest, 18)),
  );

const read: Recogniser<Levels>['read'] = ({ list = '' }) => ({ levels: agesIn(list) });

/** "Age 4", "ages 3 to 5". */
export const agedList: Recogniser<Levels> = {
  pattern: pattern`\bage[sd]?:?\s?(?<list>${AGES})(?:\s?(?:years?|yrs?)(?:\sold)?)?\b(?!\smonths)`,
  read,
};

/** "4-year-olds", "3–4 years", but not "for 23 years". */
export const yearsOld: Recogniser<Levels> = {
  pattern: pattern`\b(?<list>${AGES})[-\s]?(?:years?|yrs?|y\.?o\b)(?<old>[-\s]olds?)?\b`,
  read: (groups, around) =>
    (groups.old ?? /(^|[(:\n])\s*$/.test(around.before)) && !/^\s(of|ago)\b/.test(around.after)
      ? read(groups, around)
      : null,
};

/** "18 to 30 months", "6 weeks – 2 years". */
export const monthsOld: Recogniser<Levels> = {
  pattern: pattern`
    \b(?<from>\d\d?|birth)\s?(?<unit>weeks?|wks|months?|mos?\.?|m)?\s?${RANGE_MARK}\s?(?<to>\d\d?)\s?(?<toUnit>months?|mos?\b|mths|(?<=(?:birth|[a-z]s|m)\W+(?:to\s)?\d\d?\s?)(?:years?|yrs?))`,
  read: ({ from = '', unit = '', to, toUnit = '' }) => ({
    levels: levelsBetweenAges(
      /^w/i.test(unit) ? 0 : (Number(from) || 0) / 12,
      Number(to) / (/^m/i.test(toUnit) ? 12 : 1),
    ),
  }),
};

/** "under 3", "under-fives". */
export const underAge: Recogniser<Levels> = {
  pattern: pattern`\bunder[-\s](?<age>[2-5]|two|three|four|five)(?:'?s)?\b(?!\s[a-z])`,
  read: ({ age = '' }) => ({ levels: levelsBetweenAges(0, numberOf(age) - 1) }),
};

/** "3s & 4s", "Twos", "2/3's". */
export const pluralAges: Recogniser<Levels> = {
  pattern: pattern`\b(?<list>(?:(?:${PLURAL_AGE}|[1-5])${LINK}){0,4}${PLURAL_AGE})`,
  read: (groups, around) =>
    /^[a-z]/.test(groups.list ?? '') && (groups.list === 'ones' || !/\b(?:the|our) $/i.test(around.before))
      ? null
      : read(groups, around),
};

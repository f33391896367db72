import { MONTH } from '../dates/names.ts';
import { CARDINAL_WORD, countFrom, numberOf, ORDINAL_ENDING, ORDINAL_WORD } from '../numbers.ts';
import { pattern, type Recogniser } from '../spans.ts';
import { KINDERGARTEN, LINK, runsIn, type Levels } from './levels.ts';

const BELOW_FIRST = String.raw`(?:pre-?k|[jstp]?k|r|f|prep)\b`;
/** A number that is not the day of a date or the hour of a time. It may carry a class's letter, as in "3B". */
const NUMBER = String.raw`(?:1[0-3]|\d)(?!\d|[:.]\d|\s?[ap]\.?m\b|${ORDINAL_ENDING}|\s${MONTH}(?!\s?\d\d?(?![\d:.]|\s?[ap]m)))`;
const GRADE = String.raw`(?:${NUMBER}(?:[a-z]{1,2}\b)?|${CARDINAL_WORD}\b|${BELOW_FIRST})`;
const ORDINAL = String.raw`(?:\d\d?${ORDINAL_ENDING}|${ORDINAL_WORD})`;
const VALUE = new RegExp(String.raw`\d+|\b(?:${ORDINAL_WORD}|${CARDINAL_WORD})\b|\b${BELOW_FIRST}`, 'gi');
const KEY_STAGES = [[], [1, 2], [3, 4, 5, 6], [7, 8, 9], [10, 11], [12]];

export const gradesIn = (text: string): number[] =>
  runsIn(text, VALUE, (value) => numberOf(value) || KINDERGARTEN).flatMap(([first, last]) =>
    countFrom(first, Math.min(Math.max(first, last), 13)),
  );

/** "Grade 2", "Years 3-4", "Yr 1 & 2", "Primary 5", "Y3/4", "P4", "G1". */
export const wordThenNumber: Recogniser<Levels> = {
  pattern: pattern`
    \b(?<word>(?:grades?|gr\.?|years?(?:\s(?:groups?|levels?))?|yrs?\.?|primary|std\.?)\s?|[ypg](?=\d)|p\.(?=\d))
    (?<list>${GRADE}(?:(?!\s[-–—]\s\d+\s[a-z]|,\s${CARDINAL_WORD})${LINK}${GRADE})*)(?:'?s\b)?`,
  read: ({ word = '', list = '' }, { before }) => {
    const isPage = /^[pg]\.?$/.test(word);
    const isCalendarYear = /\b(this|last|next|each|every|a|per|new)\s$/i.test(before) && /^year/.test(word);
    return isPage || isCalendarYear ? null : { levels: gradesIn(list) };
  },
};

/** "5th grade", "first and second graders", "K-2nd grade", and Ireland's "3rd & 4th Class". */
export const ordinalThenWord: Recogniser<Levels> = {
  pattern: pattern`
    \b(?<!${MONTH}\s)(?<list>(?:(?:${ORDINAL}|\d|${BELOW_FIRST})-?${LINK}){0,8}${ORDINAL})[-\s](?<word>grade(?:rs?|s)?|class(?:es)?)\b`,
  read: ({ list = '', word = '' }, { before }) =>
    /^class/.test(word) && /\b(the|our|their|your|a)\s$/i.test(before) ? null : { levels: gradesIn(list) },
};

const ROMAN = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');

/** "Classes III to V", "Std. IV". */
export const romanClass: Recogniser<Levels> = {
  pattern: new RegExp(
    String.raw`\b(?:Class(?:es)?|CLASS(?:ES)?|Grades?|GRADES?|S(?:td|TD)\.?) (?<list>[IVX]{1,4}\b(?:${LINK}[IVX]{1,4}\b){0,6})`,
    'g',
  ),
  read: ({ list = '' }) => ({
    levels: gradesIn(list.replace(/[IVX]+/g, (numeral) => String(ROMAN.indexOf(numeral) + 1))),
  }),
};

/** "3/4B", a class of two years. */
export const compositeClass: Recogniser<Levels> = {
  pattern: /(?<![\d/])\b(?<list>[1-5]\/[2-6])[A-Z]{1,2}\b/g,
  read: ({ list = '' }) => {
    const [younger = 0, older] = gradesIn(list);
    return older === younger + 1 ? { levels: [younger, older] } : null;
  },
};

/** "K-2", "TK–5th". */
export const fromKindergarten: Recogniser<Levels> = {
  pattern: pattern`\b(?<list>(?:pre-?k|[jstp]?k)\s?(?:[-–~/]|to|through)\s?(?:1[0-2]|[1-9])${ORDINAL_ENDING}?)\b(?![:.]\d|\s?[ap]\.?m\b)`,
  read: ({ list = '' }) => ({ levels: gradesIn(list) }),
};

/** "KS2", "Key Stage 1", "Lower KS2". */
export const keyStage: Recogniser<Levels> = {
  pattern: pattern`\b(?<half>(?:lower|upper)\s|[lu])?(?:ks|key\sstages?)\s?(?<list>[1-5](?:\s?(?:[&/]|and)\s?[1-5])?)\b`,
  read: ({ half, list = '' }) => {
    const levels = gradesIn(list).flatMap((stage) => KEY_STAGES[stage] ?? []);
    return { levels: !half ? levels : /^l/i.test(half) ? levels.slice(0, 2) : levels.slice(-2) };
  },
};

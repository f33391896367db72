import { distance } from 'fastest-levenshtein';
import { MONTH, MONTH_NAMES, WEEKDAY, WEEKDAY_NAMES } from './dates/names.ts';

const NAMES = [...MONTH_NAMES, ...WEEKDAY_NAMES];
const NAME = `(?:${MONTH}|${WEEKDAY})`;
const IS_NAME = new RegExp(`^${NAME}$|days$`, 'i');
const GLUED = new RegExp(
  String.raw`(?<=${NAME})(?=\d)|(?<=\d(?:st|nd|rd|th)?)(?=${NAME})|(?<=day,?)(?=${MONTH.replace('(?<![a-z])', '')})|(?<=\b(?:on|by|at|from|until))(?=\d)`,
  'gi',
);
/** The dots that lead the eye from a name to its date. */
const LEADER = new RegExp(
  String.raw`(?<![. ]) ?(?:\. ?){4,}(?=\d|${NAME})|(?<=\d(?:st|nd|rd|th)?) ?(?:\. ?){4,}(?=[a-z])`,
  'gi',
);
/** A name with stray spaces in it, as in "Apri l" and "Oct . 13". */
const BROKEN_NAME = new RegExp(
  String.raw`\b(?:${NAMES.filter((name) => name.length > 3)
    .map((name) => [...name].join(' ?'))
    .join('|')}|Fr i)\b|${NAME} \.(?= \d)`,
  'gi',
);
/** A blurred comma loses its tail: "Friday. March 5". */
const STOP_FOR_COMMA = new RegExp(
  String.raw`(?<=(?:${WEEKDAY_NAMES.join('|')}))\.(?= ?(?:${MONTH} ?\d|\d\d?(?:st|nd|rd|th)? ${MONTH}))`,
  'gi',
);
const BESIDE_NUMBER =
  /(?<=\d(?:st|nd|rd|th)?,? )[a-z\d]{3,10}\b|\b[a-z\d]{3,10}(?=[.,]? (?:\d|[A-Z][a-z]+\.? \d))/gi;
const LETTER_FOR_DIGIT =
  /(?<![a-z\d])[\dOoIl|]{1,2}(?:[:./][\dOoIl]{1,2})?(?=(?:st|nd|rd|th|\s?[ap]\.?m)?(?![a-z\d]))/gi;

/** Letters and digits that OCR takes for one another, reduced to one of each family. */
const shapeOf = (word: string): string =>
  word.toLowerCase().replace(/rn/g, 'm').replace(/0/g, 'o').replace(/[1l]/g, 'i').replace(/5/g, 's');

function mendName(word: string): string {
  if (IS_NAME.test(word) || !/[a-z]{2}/i.test(word)) return word;
  const shape = shapeOf(word);
  const whole = NAMES.find((name) => distance(shapeOf(name), shape) <= Number(name.length > 5));
  return whole ?? NAMES.map((name) => name.slice(0, 3)).find((short) => shapeOf(short) === shape) ?? word;
}

const mendNumber = (number: string): string =>
  /\d/.test(number) && !/^\d[Ll]$|[Li]/.test(number)
    ? number.replace(/o/gi, '0').replace(/[Il|]/g, '1')
    : number;

/** Evens out typography, and repairs the slips that OCR makes in dates and times: "Tues13th ctober", "1O:3Oam". */
export const mend = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐‑−]/g, '-')
    .replace(/[〜∼]/g, '~')
    .replace(/[^\S\n]+/g, ' ')
    .replace(BROKEN_NAME, (name) => name.replaceAll(' ', ''))
    .replace(/(?<=[a-z]{2}|[A']l) l\b(?!['.]\w)/g, 'l')
    .replace(LEADER, ' – ')
    .replace(GLUED, ' ')
    .replace(LETTER_FOR_DIGIT, mendNumber)
    .replace(BESIDE_NUMBER, mendName)
    .replace(STOP_FOR_COMMA, ',')
    .trim();

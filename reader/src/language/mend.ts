import { distance } from 'fastest-levenshtein';
import { MONTH, MONTH_NAMES, WEEKDAY, WEEKDAY_NAMES } from './dates/names.ts';
import { ORDINAL_ENDING } from './numbers.ts';
import { remembered } from './remembered.ts';
import { pattern } from './spans.ts';

type Repair = [RegExp, string | ((found: string) => string)];

const NAMES = [...MONTH_NAMES, ...WEEKDAY_NAMES];
const NAME = `(?:${MONTH}|${WEEKDAY})`;
const IS_NAME = new RegExp(`^${NAME}$|days$`, 'i');
const SPACED_NAMES = NAMES.filter((name) => name.length > 3).map((name) => [...name].join('\\s?'));
const SHORTENED =
  /^(?:jan|feb|mar|apr|ju[nl]|aug|sept?|oct|nov|dec|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun|etc|approx|incl|vs|no|min|max|hrs?|oz|lbs?|[ap]m|st|ave|rd|[js]r)\.$/i;
/** A digit, or a letter that OCR takes for one. */
const DIGIT = String.raw`[\dOoIil|]`;

/** Letters and digits that OCR takes for one another, reduced to one of each family. */
const shapeOf = (word: string): string =>
  word.toLowerCase().replace(/rn/g, 'm').replace(/0/g, 'o').replace(/[1l]/g, 'i').replace(/5/g, 's');

const SHAPES = [...NAMES, ...NAMES.map((name) => name.slice(0, 3))].map((name) => ({
  name,
  shape: shapeOf(name),
}));

function toName(word: string): string {
  if (IS_NAME.test(word) || !/[a-z]{2}/i.test(word)) return word;
  const printed = shapeOf(word);
  return SHAPES.find(({ shape }) => distance(shape, printed) <= Number(shape.length > 5))?.name ?? word;
}

const closeUp = (text: string): string => text.replaceAll(' ', '');
const toDigits = (text: string): string =>
  closeUp(text).replace(/o/gi, '0').replace(/[il|]/gi, '1').replace(/g/g, '9');
/** "2l" is two litres. */
const toNumber = (text: string): string => (/\d/.test(text) && !/^\dl$|L/.test(text) ? toDigits(text) : text);

const toComma = (word: string): string => (SHORTENED.test(word) ? word : word.replace('.', ','));

const TYPOGRAPHY: Repair[] = [
  [/[‘’`´]/g, "'"],
  [/[“”]/g, '"'],
  [/[‐‑−]/g, '-'],
  [/[〜∼]/g, '~'],
  [/[^\S\n]+/g, ' '],
  [/\bpl[sz]\b/g, 'please'],
  // The dots that lead the eye from a name to its date.
  [
    pattern`(?<![.\s])\s?(?:\.\s?){4,}(?=\d|${NAME})|(?<=\d${ORDINAL_ENDING}?)\s?(?:\.\s?){4,}(?=[a-z])`,
    ' – ',
  ],
];

const SPACES: Repair[] = [
  // "Apri l", "wil l", "Oct . 13"
  [pattern`\b(?:${SPACED_NAMES.join('|')}|Fr\si)\b`, closeUp],
  [/(?<=[a-z]{2}|[A']l)(?<!Year|Grade) l\b(?!['.]\w| ?st\b)/g, 'l'],
  [/(?<=[a-z]{3}) s(?=[,.] |\.$)/g, 's'],
  [/(?<=[\p{L}\d]) (?=[,!?]|\.(?: |$))/gu, ''],
  // "March 1lat 9:30"
  [/(?<=\b[12]l|\d)(?=at \d)/g, ' '],
  // "Tues13th", "on5 May", "Parents'Evening", "day-wear a hat"
  [
    pattern`
      (?=\d)(?<=[a-z.])(?<=${NAME}|\b(?:on|by|at|from|until))|
      (?<=\d${ORDINAL_ENDING}?)(?=${NAME})|(?<=day,?)(?=${MONTH_NAMES.join('|')})`,
    ' ',
  ],
  [/(?<=[a-z]s')(?=\p{L}{3})/gu, ' '],
  // "PEon"
  [/(?<=\b[A-Z]{2,4})(?=(?:on|is|at|in|and|for)\b)/g, ' '],
  [/(?<=[a-z])-(?=(?:bring|wear|please) [a-z£$€\d])/g, ' - '],
];

const CHARACTERS: Repair[] = [
  // "1O:3Oam", "2ist", "1/i2"
  [
    pattern`(?<![a-z\d])${DIGIT}{1,2}(?:(?::\s(?=\d?o)|[:./])${DIGIT}{1,2})?(?=(?:${ORDINAL_ENDING}|\s?[ap]\.?m)?(?![a-z\d]))`,
    toNumber,
  ],
  [/\b20\d\d-[\dOoIilg]{2}-[\dOoIilg]{2}\b/g, toDigits],
  // "50ct" for "5 Oct"
  [/(?<=\b(?:[1-9]|[12]\d|3[01]))0ct(?=ober|\b)(?! (?:box|pack|bag))/g, ' Oct'],
  // "Year l", and "GI" or "Al" alone in a cell
  [/(?<=\b(?:Year|Yr|Grade) )l\b|(?<=\b(?:Year|Yr) )I\b(?! [a-z']+ )|(?<=^[GYP])[Il]$/g, '1'],
  [/^A[Il]{1,2}$(?<!^AI$)/g, 'All'],
  // "17+h", "Zth", "1 lam"
  [/(?<=\d)\+h\b/g, 'th'],
  [/\b[12]?Z(?=th\b)/g, (day) => day.replace('Z', '7')],
  [/\b1 ?l(?=[ap]m\b)/g, '11'],
  // "3.305.00pm" has lost its dash.
  [/\b\d\d?[.:][0-5][05]\.?(?=\d\d?[.:]\d\d ?[ap]m)/g, (start) => `${start.replace(/\.$/, '')}-`],
  // "l st February", "March ll"
  [pattern`\b[Il1]{1,2}\s?(?=(?:st|th)\s${MONTH})|(?<=${MONTH}\s)(?:[Il12]l|l[IOo]|IO)\b`, toDigits],
  // "13th ctober", "0ct 5"
  [/(?<=\d(?:st|nd|rd|th)?,? )[a-z\d]{3,10}\b|\b[a-z\d]{3,10}(?=[.,]? (?:\d|[A-Z][a-z]+\.? \d))/gi, toName],
  // A blurred comma loses its tail: "togs. a towel", "Tuesdays 4.11 and 18 May", "Friday. March 5.2027".
  [/\b\p{L}{2,}\.(?= [a-z])/gu, toComma],
  [/(?<=days \d\d?)\.(?=\d\d?(?:,| and| &) \d)/g, ', '],
  [
    pattern`(?<=${WEEKDAY_NAMES.join('|')})\.(?=\s?(?:${MONTH}\s?\d|\d\d?${ORDINAL_ENDING}?\s${MONTH}))|(?<=${MONTH}\s\d\d?)\.(?=\s?20\d\d\b)`,
    ',',
  ],
];

const REPAIRS = [...TYPOGRAPHY, ...SPACES, ...CHARACTERS];

/** Evens out typography, and repairs the slips that OCR makes, above all in dates and times. */
export const mend = remembered((text: string): string =>
  REPAIRS.reduce(
    (mended, [slip, repair]) => mended.replace(slip, typeof repair === 'string' ? () => repair : repair),
    text.normalize('NFKC'),
  ).trim(),
);

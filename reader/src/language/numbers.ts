const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

export const CARDINAL_WORD = `(?:${CARDINALS.join('|')})`;
export const ORDINAL_WORD = String.raw`(?:thirtieth|(?:twenty[-\s]|thirty[-\s])?(?:${ORDINALS.join('|')}))`;
export const ORDINAL_ENDING = '(?:st|nd|rd|th)';

/** Reads "3", "3rd", "three", "third" and "twenty-third". */
export function numberOf(text: string): number {
  const word = text.toLowerCase();
  const tens =
    word.startsWith('thirt') && !word.startsWith('thirteen') ? 30 : word.startsWith('twenty') ? 20 : 0;
  const units = word.split(/[-\s]/).at(-1) ?? '';
  return /\d/.test(word)
    ? parseInt(word, 10)
    : tens + Math.max(CARDINALS.indexOf(units), ORDINALS.indexOf(units)) + 1;
}

export const countFrom = (first: number, last: number): number[] =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

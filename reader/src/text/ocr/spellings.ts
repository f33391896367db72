/** Parts a line's characters into words. */
import { isKnownWord } from '../../language/grammar/tagger.ts';
import { median } from '../../pages/statistics.ts';
import { widestGap, type Ink } from './ink.ts';
import { textOf, type Character } from './recognise.ts';
import { spell } from './spell.ts';
import type { Span } from './strip.ts';

/** A word's characters, and the columns of the strip that its ink fills. */
export interface Spelling extends Span {
  characters: Character[];
}

const SPACE = { unlikely: 0.05, likely: 0.5 };
const CLINGS_LEFT = /[.,:;!?)'’@/%-]/;
const CLINGS_RIGHT = /['’@/(£$-]/;

/** The recogniser often ranks a real space second or lower, so a small likelihood counts if the ink agrees. */
function startsWord(previous: Character, character: Character, gapInEms: number, usualGap: number): boolean {
  const pair = previous.text + character.text;
  if (/^[,;]\p{L}|^[:!?]\p{Lu}/u.test(pair)) return true;
  const tight =
    CLINGS_LEFT.test(character.text) || CLINGS_RIGHT.test(previous.text) || /^[\d.:]\d/.test(pair);
  if (tight) return character.space > 0.1 || gapInEms > usualGap + 0.42;
  return character.space > 0.01 || gapInEms > usualGap + (character.space > 0.0003 ? 0.15 : 0.3);
}

export const isWord = (letters: string): boolean =>
  letters.length > 1 ? isKnownWord(letters) || isKnownWord(letters.toLowerCase()) : /[aA-Z]/.test(letters);

/** Its runs of letters, but for those that cling to a digit, a dot or an apostrophe. */
export const wordPartsOf = ({ characters }: Spelling): string[] =>
  spell(characters).text.match(/(?<![\p{L}\d'’.])\p{L}+(?![\p{L}\d'’]|\.\p{L}\b)/gu) ?? [];

/** A doubtful space is none if it cuts a word in two; less readily so when both pieces are words. */
function cutsWord(before: Spelling, after: Spelling): boolean {
  const [head] = /\p{L}+$/u.exec(textOf(before.characters)) ?? [];
  const [tail] = /^\p{L}+/u.exec(textOf(after.characters)) ?? [];
  if (!head || !tail || !isWord(head + tail)) return false;
  return after.characters[0]!.space < (isWord(head) && isWord(tail) ? SPACE.unlikely : SPACE.likely);
}

function mendBreaks(words: Spelling[]): Spelling[] {
  const mended: Spelling[] = [];
  for (const word of words) {
    const last = mended.at(-1);
    if (!last || !cutsWord(last, word)) mended.push(word);
    else Object.assign(last, { to: word.to, characters: [...last.characters, ...word.characters] });
  }
  return mended;
}

export function splitAtSpaces(characters: Character[], ink: Ink, emWidth: number): Spelling[] {
  if (!characters.length) return [];
  const [first, last] = [characters[0]!, characters.at(-1)!];
  const lead = widestGap(ink, first.x - 0.8 * emWidth, first.x - 0.1 * emWidth);
  const words = [{ characters: [first], from: Math.max(0, lead.to), to: 0 }];
  const gaps = characters
    .slice(1)
    .map((character, index) => widestGap(ink, characters[index]!.x, character.x));
  const usualGap = median(gaps.map(({ from, to }) => to - from)) / emWidth;
  characters.slice(1).forEach((character, index) => {
    const [previous, gap] = [characters[index]!, gaps[index]!];
    const word = words.at(-1)!;
    // A narrow last letter is placed late, in the gap that follows it.
    const parts = gap.from > word.from && gap.to < character.x + 0.08 * emWidth;
    if (startsWord(previous, character, parts ? (gap.to - gap.from) / emWidth : 0, usualGap)) {
      word.to = Math.max(gap.from, word.from + 2);
      words.push({ characters: [character], from: Math.max(gap.to, word.to), to: 0 });
    } else word.characters.push(character);
  });
  const tail = widestGap(ink, last.x + 0.1 * emWidth, Math.min(ink.width, last.x + emWidth));
  words.at(-1)!.to = Math.max(Math.min(ink.width, tail.from), words.at(-1)!.from + 2);
  return mendBreaks(words);
}

/** The recogniser has no € and hardly knows £ or $: it takes one for a letter or a digit, or passes over it. */
import { inkedRows, meanInk, type Ink } from './ink.ts';
import { GUESSED, guessed, textOf, type Character } from './recognise.ts';
import type { Spelling } from './spellings.ts';
import type { Span } from './strip.ts';

/** A number, perhaps after a bracket and a letter that looks like a sign. */
const AMOUNT = /^(\(?)([SsEeCfFL]?)\d[\d,]*(\.\d\d)?[).,;!]*$/;
/** The likelihoods from which a sign may be there, and from which it may be what was read as a digit. */
const SIGN = { possible: 0.004, likely: 0.05 };
/** A letter that scores this is what it seems, as in room E12. */
const CLEAR_LETTER = 0.8;
/** In ems: how far before a digit's middle the ink must start to hold another character. */
const UNREAD_LEAD = 0.68;
const SIGN_WIDTH = 0.5;
const BRACKET_REACH = 0.2;
const SOME_INK = 0.12;

const part = ({ from, to }: Span, start: number, end: number): Span => ({
  from: from + start * (to - from),
  to: from + end * (to - from),
});

/** Both signs reach right at the top and the bottom. A pound stands on a bar; a euro curves away from that corner. */
function signByShape(ink: Ink, from: number, emWidth: number): string | undefined {
  const columns = { from, to: from + SIGN_WIDTH * emWidth };
  const rows = inkedRows(ink, { from: Math.round(from), to: Math.round(columns.to) });
  const [left, right] = [part(columns, 0, 0.3), part(columns, 0.55, 1)];
  const inkAt = (side: Span, top: number, bottom: number): number =>
    meanInk(ink, side, part(rows, top, bottom));
  const isFullSize = rows.to - rows.from > ink.height / 3;
  if (!isFullSize || inkAt(right, 0, 0.25) < SOME_INK || inkAt(right, 0.75, 1) < SOME_INK) return undefined;
  return inkAt(left, 0.82, 1) > 0.55 * inkAt(left, 0.3, 0.7) ? '£' : '€';
}

/** A word's characters, with its currency sign put back. A guessed sign never scores well. */
export function withCurrencySign(word: Spelling, ink: Ink, emWidth: number): Character[] {
  const { characters } = word;
  const amount = AMOUNT.exec(textOf(characters));
  if (!amount) return characters;
  const [, bracket = '', letter = '', pence] = amount;
  const first = characters[bracket.length]!;
  const from = bracket ? characters[0]!.x + BRACKET_REACH * emWidth : word.from;
  const isHinted = first.sign.score > SIGN.possible;
  const signed = (text: string | undefined): Character[] =>
    text
      ? characters.toSpliced(bracket.length, letter.length, { ...first, text, score: GUESSED })
      : characters.with(bracket.length, guessed(first));

  if (letter) {
    if (!pence && !isHinted && first.score >= CLEAR_LETTER) return characters;
    return signed(/s/i.test(letter) ? '$' : signByShape(ink, from, emWidth));
  }
  if (first.x - from > UNREAD_LEAD * emWidth)
    return signed(isHinted && first.sign.text === '$' ? '$' : signByShape(ink, from, emWidth));
  return first.sign.score > SIGN.likely ? signed(undefined) : characters;
}

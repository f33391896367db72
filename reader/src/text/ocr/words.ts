import { distance } from '../../pages/points.ts';
import { median } from '../../pages/statistics.ts';
import { inkedRows, inkOf, strokeWidth, widestGap, type Ink, type Span } from './ink.ts';
import type { Character } from './recognise.ts';
import { spell } from './spell.ts';
import type { Strip } from './strip.ts';

/** A word as measured on the page, before its size and weight are compared with the others'. */
export interface SeenWord {
  text: string;
  score: number;
  left: number;
  right: number;
  baseline: number;
  em: number;
  /** The width of its strokes, in ems. */
  weight: number;
}

/** In ems, as most typefaces have them. */
const [CAPITAL_HEIGHT, X_HEIGHT, DESCENT] = [0.73, 0.52, 0.2];
/** A word whose ink starts this far before the middle of its first character has lost one. */
const UNREAD_LEAD = 0.68;
const TALL = /[A-Z0-9bdfhijkl!?/()&%#$£'"‘’“”@À-ÿ]/;
const DESCENDING = /[gjpqy()@]/;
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

function splitAtSpaces(
  characters: Character[],
  ink: Ink,
  emWidth: number,
): (Span & { characters: Character[] })[] {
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
  return words;
}

/** Groups a strip's characters into words, and measures each by its ink. */
export function wordsIn(strip: Strip, characters: Character[]): SeenWord[] {
  if (!characters.length) return [];
  const ink = inkOf(strip);
  const words = splitAtSpaces(characters, ink, strip.emWidth).map((word) => {
    const { text, score } = spell(
      word.characters,
      word.characters[0]!.x - word.from > UNREAD_LEAD * strip.emWidth,
    );
    const rows = inkedRows(ink, word);
    const descent = DESCENDING.test(text) ? DESCENT : 0;
    const em = (rows.to - rows.from) / ((TALL.test(text) ? CAPITAL_HEIGHT : X_HEIGHT) + descent);
    return { ...word, text, score, rows, em, baseline: rows.to - descent * em };
  });
  const measured = words.filter(({ text, em }) => /[a-z0-9]/i.test(text) && em > 0.4 * strip.emHeight);
  const em = median(measured.map((word) => word.em)) || strip.emHeight;
  const baseline = median(measured.map((word) => word.baseline)) || strip.height / 2 + 0.3 * em;
  const emOnPage = distance(strip.toPage({ x: 0, y: 0 }), strip.toPage({ x: 0, y: em }));
  const emWidth = (em / strip.emHeight) * strip.emWidth;

  return words.map((word) => {
    const [start, end] = [
      strip.toPage({ x: word.from, y: baseline }),
      strip.toPage({ x: word.to, y: baseline }),
    ];
    return {
      text: word.text,
      score: word.score,
      left: Math.min(start.x, end.x) - 0.04 * emOnPage,
      right: Math.max(start.x, end.x) + 0.04 * emOnPage,
      baseline: (start.y + end.y) / 2,
      em: emOnPage,
      weight: strokeWidth(ink, word, word.rows) / emWidth,
    };
  });
}

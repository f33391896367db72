/** Every number, and every word that may be misread, is read again at a finer resolution. */
import { INKED, type Ink } from './ink.ts';
import { meanScore, recognise, type Character } from './recognise.ts';
import { isDigit, reconcile } from './reconcile.ts';
import { isWord, splitAtSpaces, wordPartsOf, type Spelling } from './spellings.ts';
import { recutStrip, type Resolution, type Source, type Span, type Strip } from './strip.ts';

const FINE: Resolution = { height: 48, emsHigh: 1.45, pixelsPerEm: 43 };
/** The scores under which these are read again. */
const DOUBTFUL = { line: 0.8, letter: 0.45, mark: 0.6 };
const POSSIBLE_MARK = 0.02;
/** In ems: the print on either side that helps to read a word, and how far a letter reaches from its middle. */
const CONTEXT = 0.6;
const REACH = { usual: 0.52, wide: 0.68 };
const WIDE = /[\p{Lu}mw@&%—]/u;
/** In ems. The recogniser's memory grows with it. */
const LONGEST_SPAN = 20;

/** One lost comma runs two things to bring together. */
function mayLackMark({ characters }: Spelling): boolean {
  const { text, score, lostMark } = characters.at(-1)!;
  return /\p{L}/u.test(text) ? lostMark > POSSIBLE_MARK : score < DOUBTFUL.mark;
}

const mayBeMisread = (word: Spelling): boolean =>
  word.characters.some(
    (each) => isDigit(each) || (each.score < DOUBTFUL.letter && /\p{L}/u.test(each.text)),
  ) ||
  mayLackMark(word) ||
  !wordPartsOf(word).every(isWord);

function hasUnreadInk({ characters }: Spelling, { from, to }: Span, ink: Ink, emWidth: number): boolean {
  const isFar = (column: number): boolean =>
    characters.every(
      ({ text, x }) => Math.abs(x - column) > (WIDE.test(text) ? REACH.wide : REACH.usual) * emWidth,
    );
  return ink.columns.subarray(from, to).some((amount, index) => amount > INKED && isFar(from + index));
}

/** Each begins and ends in the middle of a space. */
function spansToCheck(strip: Strip, ink: Ink, characters: Character[]): Span[] {
  if (!characters.length) return [{ from: 0, to: strip.width }];
  const isClear = meanScore(characters) >= DOUBTFUL.line;
  const ems = (pixels: number): number => pixels / strip.emWidth;
  const spans: Span[] = [];
  splitAtSpaces(characters, ink, strip.emWidth).forEach((word, index, words) => {
    const [before, after, last] = [words[index - 1], words[index + 1], spans.at(-1)];
    const from = before ? (before.to + word.from) / 2 : 0;
    const to = after ? (word.to + after.from) / 2 : strip.width;
    if (isClear && !mayBeMisread(word) && !hasUnreadInk(word, { from, to }, ink, strip.emWidth)) return;
    if (last && ems(from - last.to) < 2 * CONTEXT && ems(to - last.from) < LONGEST_SPAN) last.to = to;
    else spans.push({ from, to });
  });
  return spans;
}

/** The characters of a span, placed in the columns of the first strip. */
async function readFinely(source: Source, strip: Strip, span: Span): Promise<Character[]> {
  const from = Math.max(0, span.from - CONTEXT * strip.emWidth);
  const to = Math.min(strip.width, span.to + CONTEXT * strip.emWidth);
  const finer = recutStrip(source, strip, { from, to }, FINE);
  const characters = await recognise(finer);
  return characters.map((character) => ({
    ...character,
    x: from + (character.x / finer.width) * (to - from),
  }));
}

const within = ({ from, to }: Span, { x }: Character): boolean => x >= from && x < to;

/** Returns the strip's characters, corrected. */
export async function readAgain(
  source: Source,
  strip: Strip,
  ink: Ink,
  first: Character[],
): Promise<Character[]> {
  const spans = spansToCheck(strip, ink, first);
  const check = async (span: Span): Promise<Character[]> => {
    const wordsOf = (all: Character[]): Spelling[] =>
      splitAtSpaces(
        all.filter((character) => within(span, character)),
        ink,
        strip.emWidth,
      );
    const characters = reconcile(
      wordsOf(first),
      wordsOf(await readFinely(source, strip, span)),
      strip.emWidth,
    );
    const opening = first.find((character) => within(span, character))?.space ?? 0;
    // The span starts a word, whatever the scrap of print before it made the second reading think.
    return characters.map((character, index) =>
      index ? character : { ...character, space: Math.max(character.space, opening) },
    );
  };
  const unchecked = first.filter((character) => !spans.some((span) => within(span, character)));
  return [...unchecked, ...(await Promise.all(spans.map(check))).flat()].sort((a, b) => a.x - b.x);
}

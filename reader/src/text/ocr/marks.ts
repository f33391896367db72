/** Ticks, ditto marks and bullets, which the networks hardly know, are told by their size and place. */
import { centreX, centreY, heightOf, overlapX, overlapY, widthOf, type Box } from '../../geometry.ts';
import { grown } from '../../pages/points.ts';
import { emBox } from '../emBox.ts';
import { listMarks } from '../listMarks.ts';
import { boxOfRuling } from '../rulings.ts';
import type { Ruling, Word } from '../types.ts';
import type { Blot } from './looseInk.ts';

const MARK_SCORE = 0.8;

const touches = (a: Box, b: Box): boolean => overlapX(a, b) > 0 && overlapY(a, b) > 0;

const standsAlone = (blot: Blot, others: { box: Box }[], x: number, y: number): boolean =>
  !others.some((other) => other !== blot && touches(grown(blot.box, x, y), other.box));

/** What the recogniser makes of a tick or a ring that stands alone. */
export const isMisreadMark = (words: { text: string }[]): boolean =>
  words.length === 1 && /^[<>.,/\\vo]$/.test(words[0]!.text);

const markAt = (text: string, box: Box, baseline: number, em: number): Word => ({
  text,
  box: emBox(box.left, box.right, baseline, em),
  score: MARK_SCORE,
  bold: false,
});

/** A ditto mark is a speck, taller than a hyphen, with a word above it to repeat. */
function dittoMark({ box, density }: Blot, words: Word[], em: number): Word | undefined {
  const [width, height] = [widthOf(box) / em, heightOf(box) / em];
  if (width < 0.18 || width > 0.65 || height < 0.15 || height > 0.4 || width > 1.8 * height) return undefined;
  const x = centreX(box);
  const above = words.some(
    (word) =>
      word.box.bottom < box.top &&
      box.top - word.box.bottom < 12 * em &&
      word.box.left - em < x &&
      word.box.right + em > x,
  );
  return above && density >= 0.4 ? markAt('"', box, box.top + 0.73 * em, em) : undefined;
}

/** A tick, a ring or a dot is about as large as a capital, in a row that has words. */
function tickMark({ box }: Blot, words: Word[], em: number): Word | undefined {
  const fits = [widthOf(box), heightOf(box)].every((side) => side > 0.4 * em && side < 1.3 * em);
  const inRow = words.some((word) => word.box.right < box.left && overlapY(word.box, box) > -em / 2);
  return fits && inRow ? markAt('✓', box, centreY(box) + 0.3 * em, em) : undefined;
}

/** The marks among the blots that did not read as print. */
export function marksAmong(blots: Blot[], words: Word[], rulings: Ruling[], em: number): Word[] {
  const lines = rulings.map((ruling) => ({ box: grown(boxOfRuling(ruling), 3) }));
  const unread = blots.filter((blot) => !blot.light && standsAlone(blot, words, 0, 0));
  const inCells = unread
    .filter(
      (blot) =>
        standsAlone(blot, unread, 1.5 * em, 0.6 * em) &&
        standsAlone(blot, words, em, 0) &&
        standsAlone(blot, lines, 0.2 * em, 0.2 * em),
    )
    .flatMap((blot) => dittoMark(blot, words, em) ?? tickMark(blot, words, em) ?? []);
  const spots = unread
    .filter((blot) => standsAlone(blot, inCells, 0, 0))
    .map(({ box, density }) => ({ box, hollow: density < 0.7 }));
  return [...inCells, ...listMarks(spots, words)];
}

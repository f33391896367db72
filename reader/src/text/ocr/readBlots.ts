import { centreX, centreY, heightOf, overlapX, overlapY, widthOf, type Box } from '../../geometry.ts';
import { grown } from '../../pages/points.ts';
import type { TextLine } from '../../pages/textLine.ts';
import { emBox } from '../emBox.ts';
import { listMarks } from '../listMarks.ts';
import { boxOfRuling } from '../rulings.ts';
import type { Ruling, Word } from '../types.ts';
import type { Blot } from './looseInk.ts';
import { readLines, type ReadLine } from './readLine.ts';
import type { Source } from './strip.ts';

/** Drawings break into any number of blots; print that the detector skipped does not. */
const MOST_BLOTS_READ = 120;
const SURELY_PRINT = 0.75;

const touches = (a: Box, b: Box): boolean => overlapX(a, b) > 0 && overlapY(a, b) > 0;

const standsAlone = (blot: Blot, others: { box: Box }[], x: number, y: number): boolean =>
  !others.some((other) => other !== blot && touches(grown(blot.box, x, y), other.box));

function toLine({ box }: Blot): TextLine {
  const y = centreY(box);
  return { spine: [box.left, box.right].map((x) => ({ x, y })), em: heightOf(box) / 0.75 };
}

/** Reads the blots that are the size of print. */
export async function readBlots(source: Source, blots: Blot[], em: number): Promise<ReadLine[]> {
  const likely = blots.filter(
    ({ box, density }) =>
      heightOf(box) > 0.45 * em && heightOf(box) < 2.2 * em && widthOf(box) < 15 * em && density > 0.2,
  );
  const lines = await readLines(source, likely.slice(0, MOST_BLOTS_READ).map(toLine));
  return lines.filter(
    ({ words, score }) => score > SURELY_PRINT && words.some(({ text }) => /\d|\p{L}{2}/u.test(text)),
  );
}

/** A ditto mark is a speck on its own, with a word above it to repeat. */
function dittoMarks(blots: Blot[], words: Word[], rulings: Ruling[], em: number): Word[] {
  const lines = rulings.map((ruling) => ({ box: grown(boxOfRuling(ruling), 3) }));
  return blots.flatMap((blot) => {
    const { box } = blot;
    const [width, height] = [widthOf(box) / em, heightOf(box) / em];
    if (width < 0.18 || width > 0.65 || height < 0.15 || height > 0.5 || width > 2.2 * height) return [];
    if (!standsAlone(blot, blots, 1.5 * em, 0.6 * em) || !standsAlone(blot, words, em, 0)) return [];
    if (!standsAlone(blot, lines, 0.2 * em, 0.2 * em) || blot.density < 0.4) return [];
    const x = centreX(box);
    const above = words.some(
      (word) =>
        word.box.bottom < box.top &&
        box.top - word.box.bottom < 12 * em &&
        word.box.left - em < x &&
        word.box.right + em > x,
    );
    return above
      ? [{ text: '"', box: emBox(box.left, box.right, box.top + 0.73 * em, em), score: 0.8, bold: false }]
      : [];
  });
}

/** The bullets, tick boxes and ditto marks among the blots that did not read as print. */
export function marksAmong(blots: Blot[], words: Word[], rulings: Ruling[], em: number): Word[] {
  const unread = blots.filter((blot) => standsAlone(blot, words, 0, 0));
  const dittos = dittoMarks(unread, words, rulings, em);
  const spots = unread
    .filter((blot) => standsAlone(blot, dittos, 0, 0))
    .map(({ box, density }) => ({ box, hollow: density < 0.7 }));
  return [...dittos, ...listMarks(spots, words)];
}

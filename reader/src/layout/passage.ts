import type { Box } from '../geometry.ts';
import type { TextRun, Word } from '../text/types.ts';
import { boxAround, lineText, linesOf, runOf } from './lines.ts';
import type { Block, Passage } from './types.ts';

export const passageOf = (lines: readonly TextRun[], page: number): Passage => ({
  lines: lines.map(({ words }) => words),
  page,
  box: boxAround(lines),
});

export const cellPassage = (runs: readonly TextRun[], page: number, frame: Box): Passage =>
  runs.length > 0 ? passageOf(linesOf(runs), page) : { lines: [], page, box: frame };

export const wordsOf = (passage: Passage): Word[] => passage.lines.flat();
export const runsOf = (passage: Passage): TextRun[] => passage.lines.map(runOf);

/** The text on one line. A word that was broken at a hyphen is closed up, and keeps the hyphen. */
export const textOf = (passage: Passage): string =>
  passage.lines
    .map(lineText)
    .join('\n')
    .replace(/(?<=[\p{L}\p{N}][-–])\n/gu, '')
    .replaceAll('\n', ' ');

/** Every passage of the block that has text. */
export function passagesOf(block: Block): Passage[] {
  if (block.kind === 'list') return block.items;
  if (block.kind !== 'table') return [block.passage];
  return block.cells.map(({ passage }) => passage).filter(({ lines }) => lines.length > 0);
}

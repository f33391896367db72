import { type Box, centreX, centreY, enclose } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { groupBy, neighbours, splitBefore } from '../collections.ts';
import { boxAround, gapBetween } from '../lines.ts';
import { cellPassage } from '../passage.ts';
import type { Cell } from '../types.ts';
import { coverage, crosses, type Grid, trackAt } from './grids.ts';

/** One row of one column. */
interface Slot {
  row: number;
  column: number;
  frame: Box;
  runs: TextRun[];
}

/** Enough to count a ruling as printed, since a photo loses stretches of thin lines. */
const PRINTED = 0.35;

function slotsOf({ verticals, horizontals }: Grid, runs: readonly TextRun[]): Slot[][] {
  const slots = neighbours(horizontals).map(([top, bottom], row) =>
    neighbours(verticals).map(([left, right], column): Slot => {
      const frame = { left: left.at, top: top.at, right: right.at, bottom: bottom.at };
      return { row, column, frame, runs: [] };
    }),
  );
  for (const run of runs) {
    slots[trackAt(horizontals, centreY(run.box))]![trackAt(verticals, centreX(run.box))]!.runs.push(run);
  }
  return slots;
}

const frameAround = (slots: readonly Slot[]): Box => enclose(slots.map(({ frame }) => frame));
const runsIn = (slots: readonly Slot[]): TextRun[] => slots.flatMap(({ runs }) => runs);

/** Slots with no ruling between them are one cell, if their text is set as one cell's would be. */
function joinAcross(row: Slot[], { verticals }: Grid, em: number): Slot[][] {
  const unruled = splitBefore(row, ({ column, frame }) => {
    return coverage(verticals[column]!.pieces, frame.top, frame.bottom) > PRINTED;
  });
  return unruled.flatMap((slots) => {
    const runs = runsIn(slots);
    const parts = splitBefore(slots, ({ frame }) => !runs.some((run) => crosses(run, frame.left, em)));
    const [filled, ...others] = parts.filter((part) => runsIn(part).length > 0);
    const isCentred = Math.abs(centreX(boxAround(runs)) - centreX(frameAround(slots))) < 1.5 * em;
    return filled && others.length === 0 && (filled === parts[0] || isCentred) ? [slots] : parts;
  });
}

/** A stack with no rulings is one cell, unless its texts stand well apart, a row each. */
function lostItsRulings(stack: Slot[][], em: number): boolean {
  const texts = stack.map(runsIn).map((runs) => ({ runs, box: boxAround(runs) }));
  return (
    texts.every(({ runs }) => runs.length > 0) &&
    neighbours(texts).every(([upper, lower]) => gapBetween(upper, lower) > 0.7 * em)
  );
}

function joinDown(stretches: Slot[][], { horizontals }: Grid, em: number): Slot[][] {
  const alike = groupBy(stretches, (slots) => `${slots[0]!.column}+${slots.length}`);
  const stacks = alike.flatMap((column) =>
    splitBefore(column, (slots, above) => {
      const { row } = slots[0]!;
      const { left, right } = frameAround(slots);
      return row > above[0]!.row + 1 || coverage(horizontals[row]!.pieces, left, right) > PRINTED;
    }),
  );
  return stacks.flatMap((stack) => (lostItsRulings(stack, em) ? stack : [stack.flat()]));
}

export function gridToCells(grid: Grid, runs: readonly TextRun[], page: number, em: number): Cell[] {
  const stretches = slotsOf(grid, runs).flatMap((row) => joinAcross(row, grid, em));
  return joinDown(stretches, grid, em)
    .map((slots) => {
      const { row, column } = slots[0]!;
      const last = slots.at(-1)!;
      const frame = frameAround(slots);
      const passage = cellPassage(runsIn(slots), page, frame);
      return {
        row,
        column,
        rowSpan: last.row - row + 1,
        columnSpan: last.column - column + 1,
        frame,
        passage,
      };
    })
    .sort((a, b) => a.row - b.row || a.column - b.column);
}

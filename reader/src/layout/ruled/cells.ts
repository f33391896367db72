import { type Box, centreX, centreY, enclose, heightOf } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { groupBy, neighbours, splitBefore } from '../collections.ts';
import { boxAround, gapBetween, startsInLowerCase } from '../lines.ts';
import { cellPassage } from '../passage.ts';
import type { Cell } from '../types.ts';
import { breaksCleanly, coverage, crosses, type Grid, trackAt } from './grids.ts';

/** One row of one column. */
interface Slot {
  row: number;
  column: number;
  frame: Box;
  runs: TextRun[];
}

/** Enough to count a ruling as printed, since a photo loses stretches of thin lines. */
const PRINTED = 0.35;
/** Enough even where text seems to run across it. */
const SURELY_PRINTED = 0.8;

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

/** Text in a merged cell is centred in it, or starts at its left past a clean break; otherwise a photo has lost a ruling. */
function isSetAcross(slots: Slot[], own: Slot[], { verticals, horizontals }: Grid, em: number): boolean {
  const text = boxAround(runsIn(own));
  const isCentredIn = (some: Slot[]): boolean => Math.abs(centreX(text) - centreX(frameAround(some))) < em;
  const isFlush = text.left - own[0]!.frame.left < em;
  if (own[0] !== slots[0]) return isCentredIn(slots) && (own.length > 1 || isCentredIn(own) || !isFlush);
  const isOpen = slots
    .slice(own.length)
    .every(({ column, frame }) => breaksCleanly(verticals[column]!, centreY(frame), horizontals, em));
  return isCentredIn(slots) || (isOpen && (isFlush || !isCentredIn(own)));
}

/** Slots with no ruling between them are one cell, if they hold one text. */
function joinAcross(row: Slot[], grid: Grid, em: number): Slot[][] {
  const isCrossed = ({ frame }: Slot): boolean => runsIn(row).some((run) => crosses(run, frame.left, em));
  const unruled = splitBefore(row, (slot) => {
    const printed = coverage(grid.verticals[slot.column]!.pieces, slot.frame.top, slot.frame.bottom);
    return printed > (isCrossed(slot) ? SURELY_PRINTED : PRINTED);
  });
  return unruled.flatMap((slots) => {
    const parts = splitBefore(slots, (slot) => !isCrossed(slot));
    const [own, ...others] = parts.filter((part) => runsIn(part).length > 0);
    return own && others.length === 0 && isSetAcross(slots, own, grid, em) ? [slots] : parts;
  });
}

/** A stack with no rulings is one cell, unless each row has a text of its own, well apart or level with its row's. */
function lostItsRulings(stack: Slot[][], slots: Slot[][], em: number): boolean {
  const texts = stack.map(runsIn).map((runs) => ({ runs, box: boxAround(runs) }));
  const startsRow = ({ runs, box }: (typeof texts)[number], index: number): boolean => {
    const beside = runsIn(slots[stack[index]![0]!.row]!).filter((run) => !runs.includes(run));
    return !startsInLowerCase(runs[0]!) && Math.abs(boxAround(beside).top - box.top) < 0.25 * em;
  };
  if (texts.some(({ runs }) => runs.length === 0)) return false;
  return (
    neighbours(texts).every(([upper, lower]) => gapBetween(upper, lower) > 0.7 * em) || texts.every(startsRow)
  );
}

/** Parts a stack at a gap that no cell leaves in its text, or at a ragged break, unless the text is centred over it. */
function splitStack(stack: Slot[][], { verticals, horizontals }: Grid, em: number): Slot[][] {
  const whole = stack.flat();
  const isCentred = Math.abs(centreY(boxAround(runsIn(whole))) - centreY(frameAround(whole))) < 0.5 * em;
  const isApart = (stretch: Slot[], _: Slot[], above: Slot[][]): boolean => {
    const [upper, lower] = [runsIn(above.flat()), runsIn(stretch)];
    if (upper.length > 0 && lower.length > 0) return boxAround(lower).top - boxAround(upper).bottom > 2 * em;
    const line = horizontals[stretch[0]!.row]!;
    return !isCentred && !breaksCleanly(line, centreX(frameAround(stretch)), verticals, em);
  };
  return splitBefore(stack, isApart).map((cell) => cell.flat());
}

function joinDown(slots: Slot[][], grid: Grid, em: number): Slot[][] {
  const stretches = slots.flatMap((row) => joinAcross(row, grid, em));
  const stacks = groupBy(stretches, (stretch) => `${stretch[0]!.column}+${stretch.length}`).flatMap(
    (column) =>
      splitBefore(column, (stretch, above) => {
        const { row } = stretch[0]!;
        const { left, right } = frameAround(stretch);
        const { at, pieces } = grid.horizontals[row]!;
        const runsThroughText = runsIn([...above, ...stretch]).some(
          ({ box }) => Math.abs(centreY(box) - at) < 0.25 * heightOf(box),
        );
        return row > above[0]!.row + 1 || (coverage(pieces, left, right) > PRINTED && !runsThroughText);
      }),
  );
  return stacks.flatMap((stack) => (lostItsRulings(stack, slots, em) ? stack : splitStack(stack, grid, em)));
}

export function gridToCells(grid: Grid, runs: readonly TextRun[], page: number, em: number): Cell[] {
  return joinDown(slotsOf(grid, runs), grid, em)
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

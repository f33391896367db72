import { enclose, overlapX, widthOf } from '../geometry.ts';
import { emOf, endsSentence, gapBetween, startsInLowerCase } from './lines.ts';
import { passagesOf, runsOf, textOf, wordsOf } from './passage.ts';
import type { Block, Cell, Passage, Table } from './types.ts';

const firstPageOf = ({ cells }: Table): number => cells[0]!.passage.page;
const lastPageOf = ({ cells }: Table): number => cells.at(-1)!.passage.page;

/** A sentence that stops short at the foot of one column or page, and goes on at the head of the next. */
function runsOn(start: Passage, rest: Passage): boolean {
  const movesOn = rest.page > start.page || (gapBetween(start, rest) < 0 && rest.box.left > start.box.right);
  if (!movesOn || wordsOf(start).length <= 5 || endsSentence(textOf(start))) return false;
  const fillsLastLine =
    start.lines.length > 1 && widthOf(runsOf(start).at(-1)!.box) > 0.8 * widthOf(start.box);
  return startsInLowerCase(runsOf(rest)[0]!) || (fillsLastLine && endsSentence(textOf(rest)));
}

/** Where each column starts, as a share of the table's width: each photo has a scale of its own. */
function columnStarts(table: Table, page: number): number[] {
  const cells = table.cells.filter(({ passage }) => passage.page === page);
  const whole = enclose(cells.map(({ frame }) => frame));
  const starts: number[] = [];
  for (const { column, frame } of cells) starts[column] = (frame.left - whole.left) / widthOf(whole);
  return starts;
}

/** A margin, or a note such as "continued overleaf". */
const isSlight = (block: Block): boolean =>
  block.kind === 'margin' || passagesOf(block).flatMap(({ lines }) => lines).length === 1;

const topRowOf = ({ cells }: Table): string =>
  cells.flatMap(({ row, passage }) => (row === 0 ? textOf(passage) : [])).join();

function continuesOverleaf(upper: Table, lower: Table, between: Block[]): boolean {
  const page = firstPageOf(lower);
  const starts = columnStarts(upper, page - 1);
  return (
    lastPageOf(upper) === page - 1 &&
    between.every((block) => block.kind === 'margin' || passagesOf(block)[0]!.page < page) &&
    (between.every(isSlight) || topRowOf(upper) === topRowOf(lower)) &&
    columnStarts(lower, page).every((start, column) => Math.abs(start - starts[column]!) < 0.12)
  );
}

/** The last rows of a ruled table can lose their rulings to a shadow or a fold. */
function continuesBelow(upper: Table, lower: Table): boolean {
  const lastRow = upper.cells.filter(({ row, rowSpan }) => row + rowSpan === upper.rowCount);
  const keepsToColumn = ({ column, columnSpan, passage: { lines, box } }: Cell): boolean =>
    lines.length === 0 ||
    columnSpan > 1 ||
    lastRow.some((above) => above.column === column && overlapX(above.frame, box) > 0.8 * widthOf(box));
  const gap = lower.cells[0]!.frame.top - lastRow[0]!.frame.bottom;
  return (
    lastPageOf(upper) === firstPageOf(lower) &&
    Math.abs(gap) < 1.5 * emOf(passagesOf(lower).flatMap(runsOf)) &&
    lower.cells.every((cell) => keepsToColumn(cell) && cell.passage.lines.length <= 2)
  );
}

function joined(earlier: Block, later: Block, between: Block[]): Block | undefined {
  if (earlier.kind === 'paragraph' && later.kind === 'paragraph') {
    if (between.some(({ kind }) => kind !== 'margin') || !runsOn(earlier.passage, later.passage))
      return undefined;
    const lines = [...earlier.passage.lines, ...later.passage.lines];
    return { ...earlier, passage: { ...earlier.passage, lines } };
  }
  if (earlier.kind !== 'table' || later.kind !== 'table' || earlier.columnCount !== later.columnCount)
    return undefined;
  const isAdjacent = between.length === 0 && continuesBelow(earlier, later);
  if (!isAdjacent && !continuesOverleaf(earlier, later, between)) return undefined;
  const cells = later.cells.map((cell) => ({ ...cell, row: cell.row + earlier.rowCount }));
  return { ...earlier, rowCount: earlier.rowCount + later.rowCount, cells: [...earlier.cells, ...cells] };
}

/** Joins paragraphs and tables to their continuations. A repeated header stays, as a row like any other. */
export function joinContinuations(blocks: readonly Block[]): Block[] {
  const result: Block[] = [];
  for (const block of blocks) {
    const index = result.findLastIndex(({ kind }) => kind === block.kind);
    const whole = index < 0 ? undefined : joined(result[index]!, block, result.slice(index + 1));
    if (whole) result[index] = whole;
    else result.push(block);
  }
  return result;
}

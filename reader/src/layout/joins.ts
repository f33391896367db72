import { enclose, overlapX, widthOf } from '../geometry.ts';
import { emOf, gapBetween, runOf, startsInLowerCase } from './lines.ts';
import { passagesOf, runsOf, textOf, wordsOf } from './passage.ts';
import { endsSentence } from './prose.ts';
import type { Block, Cell, Paragraph, Passage, Table } from './types.ts';

const pageOf = (cell: Cell | undefined): number => cell!.passage.page;

/** Where each column starts, as a share of the table's width: each photo has a scale of its own. */
function columnStarts(table: Table, page: number): number[] {
  const cells = table.cells.filter((cell) => pageOf(cell) === page);
  const frame = enclose(cells.map((cell) => cell.frame));
  const starts: number[] = [];
  for (const cell of cells) starts[cell.column] = (cell.frame.left - frame.left) / widthOf(frame);
  return starts;
}

function haveSameColumns(upper: Table, lower: Table): boolean {
  const starts = columnStarts(upper, pageOf(upper.cells.at(-1)));
  return (
    upper.columnCount === lower.columnCount &&
    columnStarts(lower, pageOf(lower.cells[0])).every(
      (start, column) => Math.abs(start - starts[column]!) < 0.12,
    )
  );
}

function stack(upper: Table, lower: Table): Table {
  const cells = lower.cells.map((cell) => ({ ...cell, row: cell.row + upper.rowCount }));
  return { ...upper, rowCount: upper.rowCount + lower.rowCount, cells: [...upper.cells, ...cells] };
}

/** A sentence that stops short at the foot of one column or page, and goes on at the head of the next. */
function runsOn({ passage: start }: Paragraph, { passage: rest }: Paragraph): boolean {
  const movesOn = rest.page > start.page || (gapBetween(start, rest) < 0 && rest.box.left > start.box.right);
  return (
    movesOn &&
    wordsOf(start).length > 5 &&
    !endsSentence(textOf(start)) &&
    (startsInLowerCase(runOf(rest.lines[0]!)) ||
      (start.lines.length > 1 && endsSentence(textOf(rest)) && fillsLastLine(start)))
  );
}

const fillsLastLine = ({ lines, box }: Passage): boolean =>
  widthOf(runOf(lines.at(-1)!).box) > 0.8 * widthOf(box);

/** A margin, or a note such as "continued overleaf". */
const isSlight = (block: Block): boolean =>
  block.kind === 'margin' || passagesOf(block).flatMap(({ lines }) => lines).length === 1;

const topRowOf = ({ cells }: Table): string =>
  cells
    .filter(({ row }) => row === 0)
    .map(({ passage }) => textOf(passage))
    .join();

/** The last rows of a ruled table can lose their rulings to a shadow or a fold. */
function continuesBelow(upper: Table, lower: Table): boolean {
  const last = upper.cells.filter(({ row, rowSpan }) => row + rowSpan === upper.rowCount);
  const sitsUnder = ({ column, columnSpan, passage }: Cell): boolean =>
    passage.lines.length === 0 ||
    columnSpan > 1 ||
    last.some(
      ({ frame, ...cell }) =>
        cell.column === column && overlapX(frame, passage.box) > 0.8 * widthOf(passage.box),
    );
  const [bottom, top] = [last[0]!, lower.cells[0]!];
  const gap = top.frame.top - bottom.frame.bottom;
  return (
    pageOf(top) === pageOf(bottom) &&
    upper.columnCount === lower.columnCount &&
    Math.abs(gap) < 1.5 * emOf(passagesOf(lower).flatMap(runsOf)) &&
    lower.cells.every(sitsUnder) &&
    !lower.cells.some(({ passage }) => passage.lines.length > 2)
  );
}

function continuesOverleaf(upper: Table, lower: Table, between: Block[]): boolean {
  const page = pageOf(lower.cells[0]);
  const opensPage = between.every((block) => block.kind === 'margin' || passagesOf(block)[0]!.page < page);
  const isUninterrupted = between.every(isSlight) || topRowOf(upper) === topRowOf(lower);
  return (
    page === pageOf(upper.cells.at(-1)) + 1 && opensPage && isUninterrupted && haveSameColumns(upper, lower)
  );
}

function joined(earlier: Block, block: Block, between: Block[]): Block | undefined {
  if (earlier.kind === 'paragraph' && block.kind === 'paragraph') {
    if (!between.every(({ kind }) => kind === 'margin') || !runsOn(earlier, block)) return;
    return {
      ...earlier,
      passage: { ...earlier.passage, lines: [...earlier.passage.lines, ...block.passage.lines] },
    };
  }
  if (earlier.kind !== 'table' || block.kind !== 'table') return;
  const continues = between.length === 0 && continuesBelow(earlier, block);
  return continues || continuesOverleaf(earlier, block, between) ? stack(earlier, block) : undefined;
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

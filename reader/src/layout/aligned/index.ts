import { enclose } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { groupBy, range, splitBefore } from '../collections.ts';
import { boxAround } from '../lines.ts';
import { cellPassage } from '../passage.ts';
import { isRuledBetween, type Sheet } from '../sheet.ts';
import type { Cell, Table } from '../types.ts';
import { columnAt, linesToRows } from './rows.ts';

/** One row's cells. A text that runs on past a column's edge spans that column too. */
function rowToCells(runs: TextRun[], row: number, edges: number[], sides: number[], sheet: Sheet): Cell[] {
  const { top, bottom } = boxAround(runs);
  const isCrossed = (x: number): boolean => runs.some(({ box }) => box.left < x && box.right > x + sheet.em);
  return splitBefore(range(0, edges.length + 1), (column) => !isCrossed(edges[column - 1]!)).map(
    (columns) => {
      const column = columns[0]!;
      const frame = { left: sides[column]!, top, right: sides[column + columns.length]!, bottom };
      const inside = runs.filter(({ box }) => columns.includes(columnAt(edges, box.left)));
      const passage = cellPassage(inside, sheet.page, frame);
      return { row, column, rowSpan: 1, columnSpan: columns.length, frame, passage };
    },
  );
}

/** Where the rule between two rows stops short of a column, one cell covers both. */
function withRowSpans(cells: Cell[], sheet: Sheet): Cell[] {
  const rows = groupBy(cells, ({ row }) => row);
  const isRuledAbove = ({ row, frame }: Cell): boolean => {
    const { top, bottom } = rows[row - 1]![0]!.frame;
    return isRuledBetween({ ...frame, top, bottom }, frame, sheet);
  };
  const isText = ({ passage }: Cell): boolean => passage.lines.length > 0;
  const stacks = groupBy(cells, ({ column, columnSpan }) => `${column}+${columnSpan}`).flatMap((column) =>
    splitBefore(column, (cell, above, stack) => {
      if (cell.row > above.row + 1 || (isText(cell) && stack.some(isText))) return true;
      return (
        isRuledAbove(cell) ||
        !rows[cell.row]!.slice(rows[cell.row]!.indexOf(cell)).some(isRuledAbove) ||
        cell.column > 1
      );
    }),
  );
  return stacks
    .map((stack) => ({
      ...stack[0]!,
      rowSpan: stack.length,
      frame: enclose(stack.map(({ frame }) => frame)),
      passage: (stack.find(isText) ?? stack[0]!).passage,
    }))
    .sort((a, b) => a.row - b.row || a.column - b.column);
}

/** A table whose columns show only in how its text lines up. */
export function alignedTable(runs: TextRun[], edges: number[], sheet: Sheet): Table {
  const { left, right } = boxAround(runs);
  const rows = linesToRows(runs, edges, sheet);
  const cells = rows.flatMap((row, index) => rowToCells(row, index, edges, [left, ...edges, right], sheet));
  return {
    kind: 'table',
    rowCount: rows.length,
    columnCount: edges.length + 1,
    cells: withRowSpans(cells, sheet),
  };
}

import { recognise } from '../../language/index.ts';
import { topicOf } from '../../language/tables/index.ts';
import { shareOf, unique } from '../../layout/collections.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage, Table } from '../../layout/types.ts';
import { type Column, headerDepth, readColumns } from './columns.ts';
import { type Entry, rowsToEntries } from './entries.ts';
import { type Field, filledIn, isDate, type Matrix, tableToMatrix } from './fields.ts';
import { monthGridToList } from './monthGrid.ts';
import { isProseRow, matrixToPanels, upright } from './panels.ts';

export interface TableReading {
  entries: Entry[];
  /** The cells that are part of no entry, and are to be read as prose. */
  prose: Field[];
  /** False for a table that only arranges the page, a form or a price list. */
  isSchedule: boolean;
}

function monthNamedIn(texts: string[]): { month: number; year?: number } | undefined {
  const points = texts.flatMap((text) => recognise(text).dates.flatMap((date) => date.points));
  const point = points.find(({ month, day }) => month !== undefined && day === undefined);
  return point && { month: point.month!, year: point.year };
}

/** Whether the columns are those of a schedule: dates and what falls on them, or classes and what each needs. */
function describeEvents(columns: Column[], body: Matrix): boolean {
  const uses = new Set(columns.map(({ use }) => use));
  const isLabelled = columns.some(({ headers }) => headers.length > 0);
  const headsDates = columns.some(({ qualifiers }) => qualifiers.some(isDate));
  if (uses.has('date') || headsDates)
    return uses.size > 1 || isLabelled ? body.length > 1 || isLabelled || columns[0]!.use === 'date' : false;
  const hasLanes = columns.some(({ qualifiers }) => qualifiers.some(({ content }) => content === 'who'));
  const hasDatedRows = shareOf(body, (row) => row.some(({ text }) => recognise(text).dates.length > 0)) > 0.5;
  return (
    (uses.has('who') && (uses.has('time') || uses.has('bring'))) ||
    (uses.has('time') && body.length > 1 && (uses.has('what') || hasLanes)) ||
    (isLabelled && uses.has('what') && (uses.has('bring') || (uses.has('who') && hasDatedRows)))
  );
}

function readPanel(matrix: Matrix, above: string[]): Entry[] | undefined {
  const list = monthGridToList(matrix, (captions) =>
    monthNamedIn([...captions.map(({ text }) => text), ...above]),
  );
  if (list) {
    const columns = (['date', 'what'] as const).map((use) => ({ use, headers: [], qualifiers: [] }));
    return rowsToEntries(list, columns, []);
  }
  const titleRows = Math.max(
    0,
    matrix.findIndex((row) => unique(row).length > 1),
  );
  const panel = upright(matrix.slice(titleRows));
  const depth = headerDepth(panel.rows);
  const columns = readColumns(panel, depth, topicOf(above[0] ?? ''));
  const body = panel.rows.slice(depth);
  const corner = panel.rows
    .slice(0, depth)
    .flatMap((row) =>
      filledIn(row).length === 1
        ? row
        : row.filter((field, index) => columns[index]!.use === 'date' && isDate(field)),
    );
  const titles = filledIn([...corner, ...matrix.slice(0, titleRows).flat()]);
  return describeEvents(columns, body) ? rowsToEntries(body, columns, titles) : undefined;
}

/**
 * Reads any table the same way: cut it into panels, turn each so that its dates run down, give each column a
 * use, and let each cell inherit from its row, its headers and the captions above it.
 */
export function readTable(table: Table, above: Passage[]): TableReading {
  const matrix = tableToMatrix(table);
  const rows = matrix.filter((row) => !isProseRow(row));
  const panels = rows.length > 0 ? matrixToPanels(rows) : [];
  const read = panels.map((panel) => readPanel(panel, above.map(textOf)));
  return {
    entries: read.flatMap((entries) => entries ?? []),
    prose: filledIn(
      [...matrix.filter(isProseRow), ...panels.filter((_, index) => !read[index]).flat()].flat(),
    ),
    isSchedule: read.some(Boolean),
  };
}

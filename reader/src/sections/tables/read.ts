import { type DatePoint, recognise } from '../../language/index.ts';
import { headsAMemo } from '../../language/tables/index.ts';
import { shareOf, unique } from '../../layout/collections.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage, Table } from '../../layout/types.ts';
import { type Column, readColumns, type Use } from './columns.ts';
import { headerDepth } from './headers.ts';
import { datedBoxesToList } from './datedBoxes.ts';
import { rowsToEntries } from './entries.ts';
import type { Entry } from './entry.ts';
import {
  type Field,
  filledIn,
  grainOf,
  isDate,
  isFilled,
  type Matrix,
  namesADay,
  tableToMatrix,
  wordCount,
} from './fields.ts';
import { monthGridToList } from './monthGrid.ts';
import { isProseRow, matrixToPanels, upright } from './panels.ts';

export interface TableReading {
  entries: Entry[];
  /** The cells that are part of no entry, and are to be read as prose. */
  prose: Field[];
  /** False for a table that only arranges the page, a form or a price list. */
  isSchedule: boolean;
}

const monthNamedIn = (texts: string[]): DatePoint | undefined =>
  texts
    .flatMap((text) => recognise(text).dates.flatMap(({ points }) => points))
    .find(({ month, day }) => month !== undefined && day === undefined);

/** Whether the columns are a schedule's: dates and what falls on them, or classes and what each needs. */
function describeEvents(columns: Column[], body: Matrix): boolean {
  const has = (wanted: Use): boolean => columns.some(({ use }) => use === wanted);
  const labels = columns.flatMap(({ headers }) => headers);
  const qualifiers = columns.flatMap((column) => column.qualifiers);
  if (labels.some(({ text }) => headsAMemo(text))) return false;
  if (has('date') || qualifiers.some(isDate)) {
    const dates = filledIn([...qualifiers, ...body.flat()]).filter(isDate);
    const hasMore = qualifiers.length > 0 || columns.some(({ use }) => use !== 'date' && use !== 'unused');
    // One date beside some text may be a letterhead's.
    const isOneLine = body.length === 1 && isDate(body[0]![0]!) && !/\d{4}/.test(body[0]![0]!.text);
    return labels.filter(({ topic }) => topic).length > 1 || (hasMore && (dates.length > 1 || isOneLine));
  }
  const hasDatedRows =
    body.length > 1 &&
    shareOf(body, (row) => row.some((field) => namesADay(field) && wordCount(field.text) < 20)) > 0.6;
  return (
    (has('who') && (has('time') || has('bring'))) ||
    (has('time') && has('what') && body.length > 1) ||
    (has('what') && body.length > 1 && shareOf(body, ([first]) => startsWithDate(first!)) > 0.7) ||
    (labels.length > 0 && has('what') && (has('bring') || hasDatedRows))
  );
}

const startsWithDate = ({ text }: Field): boolean => recognise(text).dates[0]?.start === 0;

const DATE_AND_EVENT: Column[] = [
  { use: 'date', headers: [], qualifiers: [] },
  { use: 'what', headers: [], qualifiers: [] },
];

function readCalendar(matrix: Matrix, above: string[]): TableReading | undefined {
  const titles = filledIn(matrix[0]!).map(({ text }) => text);
  const list = monthGridToList(matrix, monthNamedIn([...titles, ...above])) ?? datedBoxesToList(matrix);
  if (!list) return undefined;
  const dated = list.filter(([date]) => isFilled(date!));
  const prose = filledIn(list.filter((row) => !dated.includes(row)).flat());
  return { entries: rowsToEntries(dated, DATE_AND_EVENT, []), prose, isSchedule: true };
}

function readList(matrix: Matrix, above: string[]): TableReading {
  const titleRows = Math.max(
    0,
    matrix.findIndex((row) => unique(row).length > 1),
  );
  const panel = upright(matrix.slice(titleRows));
  const depth = headerDepth(panel.rows);
  const columns = readColumns(panel, depth, above[0] ?? '');
  const body = panel.rows.slice(depth);
  // Unlabelled columns are cards only when a day heads each. Under months, or above their dates, they are prose.
  const areProse =
    panel.isTurned &&
    depth === 0 &&
    shareOf(body, (row) => row.slice(0, 2).some((field) => isDate(field) && grainOf(field) !== 'month')) <
      0.5;
  if (areProse || !describeEvents(columns, body))
    return { entries: [], prose: filledIn(matrix.flat()), isSchedule: false };

  const isCorner = (field: Field, index: number): boolean =>
    columns[index]!.use === 'date' && isDate(field) && columns[index]!.qualifiers.length === 0;
  const corners = panel.rows
    .slice(0, depth)
    .flatMap((row) => (filledIn(row).length === 1 ? row : row.filter(isCorner)));
  const titles = filledIn([...corners, ...matrix.slice(0, titleRows).flat()]);
  return { entries: rowsToEntries(body, columns, titles), prose: [], isSchedule: true };
}

/**
 * Reads any table the same way: cut it into panels, turn each so that its dates run down, give each column a
 * use, and let each cell inherit from its row, its headers and the captions above it.
 */
export function readTable(table: Table, above: Passage[]): TableReading {
  const matrix = tableToMatrix(table);
  const rows = matrix.filter((row) => !isProseRow(row));
  const panels = rows.length > 0 ? matrixToPanels(rows) : [];
  const headings = above.map(textOf);
  const readings = panels.map((panel) => readCalendar(panel, headings) ?? readList(panel, headings));
  return {
    entries: readings.flatMap(({ entries }) => entries),
    prose: [...readings.flatMap(({ prose }) => prose), ...filledIn(matrix.filter(isProseRow).flat())],
    isSchedule: readings.some(({ isSchedule }) => isSchedule),
  };
}

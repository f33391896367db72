import { type DatePoint, recognise } from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage, Table } from '../../layout/types.ts';
import { datedBoxesToList } from './calendars/datedBoxes.ts';
import { monthGridToList } from './calendars/monthGrid.ts';
import { type Column, isShared } from './columns/column.ts';
import { readColumns } from './columns/index.ts';
import type { Entry } from './entries/entry.ts';
import { rowsToEntries } from './entries/index.ts';
import { type Field, filledIn, isDate, isFilled, type Matrix, tableToMatrix } from './fields.ts';
import { splitIntoPanels } from './panels/split.ts';
import { upright } from './panels/upright.ts';
import { isOfFigures, isProseRow, isSchedule } from './schedule.ts';

interface TableReading {
  entries: Entry[];
  /** The cells that are part of no entry, and are to be read as prose. */
  prose: Field[];
  /** It only arranges the page, or is a form or a price list: all of it is prose. */
  isProse: boolean;
}

const DATE_AND_EVENT: Column[] = [
  { use: 'date', headers: [], qualifiers: [], body: [] },
  { use: 'what', headers: [], qualifiers: [], body: [] },
];

const monthNamedIn = (texts: string[]): DatePoint | undefined =>
  texts
    .flatMap((text) => recognise(text).dates.flatMap(({ points }) => points))
    .find(({ month, day }) => month !== undefined && day === undefined);

/** A calendar is a list of dates and events that has been folded into weeks. */
function readCalendar(matrix: Matrix, headings: string[]): TableReading | undefined {
  const titles = filledIn(matrix[0]!).map(({ text }) => text);
  const list = monthGridToList(matrix, monthNamedIn([...titles, ...headings])) ?? datedBoxesToList(matrix);
  if (!list) return undefined;
  const dated = list.filter(([date]) => isFilled(date!));
  const prose = filledIn(list.filter((row) => !dated.includes(row)).flat());
  return { entries: rowsToEntries(dated, DATE_AND_EVENT, []), prose, isProse: false };
}

function readList(matrix: Matrix, [caption = '']: string[]): TableReading {
  const panel = upright(matrix);
  if (isOfFigures(panel)) return { entries: [], prose: [], isProse: false };
  const columns = readColumns(panel, caption);
  if (!isSchedule(panel, columns)) return { entries: [], prose: filledIn(matrix.flat()), isProse: true };

  const corners = columns
    .filter((column) => column.use === 'date' && isShared(column))
    .flatMap(({ headers }) => headers.filter(isDate));
  const banners = panel.head
    .map(filledIn)
    .filter(({ length }) => length === 1)
    .flat();
  const titles = filledIn([...corners, ...banners, ...panel.titles]);
  return { entries: rowsToEntries(panel.body, columns, titles), prose: [], isProse: false };
}

/**
 * Reads any table the same way: cut it into panels, turn each so that its dates run down, give each column a
 * use, and let each cell inherit from its row, its headers and the captions above it.
 */
export function readTable(table: Table, above: Passage[]): TableReading {
  const matrix = tableToMatrix(table);
  const rows = matrix.filter((row) => !isProseRow(row));
  const panels = rows.length > 0 ? splitIntoPanels(rows) : [];
  const headings = above.map(textOf);
  const readings = panels.map((panel) => readCalendar(panel, headings) ?? readList(panel, headings));
  return {
    entries: readings.flatMap(({ entries }) => entries),
    prose: [...readings.flatMap(({ prose }) => prose), ...filledIn(matrix.filter(isProseRow).flat())],
    isProse: readings.every(({ isProse }) => isProse),
  };
}

import {
  introducesThings,
  namesAnOccasion,
  namesAThing,
  saysNothingMore,
} from '../../../language/tables/index.ts';
import { shareOf, splitBefore } from '../../../layout/collections.ts';
import { type Column, hasUse, holdsDays, isHeaded, isShared, mostly } from './column.ts';

const varietyOf = ({ body }: Column): number =>
  splitBefore(body, (field, above) => field.text !== above.text).length;

/** The event has a column of its own, or a header such as "Costume due" names it. */
function namesTheEvent(columns: Column[]): boolean {
  const shared = columns.filter(isShared);
  const isOccasion = (column: Column): boolean => column.use === 'date' && isHeaded(column, namesAnOccasion);
  return hasUse(shared, 'what') || (hasUse(shared, 'bring') && shared.some(isOccasion));
}

/** Cells that name things, with no column for things to bring, are the things to bring. */
function subjectOf(columns: Column[], caption: string): 'what' | 'bring' {
  const cells = columns.flatMap(({ use, body }) => (use === 'open' ? body : []));
  const areThings = introducesThings(caption) || shareOf(cells, ({ text }) => namesAThing(text)) > 0.6;
  return areThings && !hasUse(columns, 'bring') ? 'bring' : 'what';
}

/** A column that repeats itself groups the rows; the event is in the first that varies. */
function eventColumnOf(open: Column[]): Column | undefined {
  const worded = open.filter((column) => mostly(column, ({ text }) => !saysNothingMore(text)));
  return worded.find((column) => varietyOf(column) > 0.6 * Math.max(...worded.map(varietyOf)));
}

/** Settles the columns of text that no header explains: a lane each, or the event and its notes. */
export function withOpenColumnsTold(columns: Column[], isTurned: boolean, caption: string): Column[] {
  const open = columns.filter((column) => column.use === 'open' && isShared(column));
  const haveOnlyDates = columns.every(({ use }) => ['open', 'date', 'unused'].includes(use));
  const areLanes =
    open.length > 1 && open.every(({ headers }) => headers.length > 0) && (isTurned || haveOnlyDates);
  const [isNamed, subject, event] = [
    namesTheEvent(columns),
    subjectOf(columns, caption),
    eventColumnOf(open),
  ];

  return columns.map((column): Column => {
    if (column.use !== 'open') return column;
    if (isNamed) return { ...column, use: 'note' };
    if (areLanes && isShared(column)) return { ...column, use: subject, qualifiers: column.headers };
    return { ...column, use: column === event || !isShared(column) ? subject : 'note' };
  });
}

/** With no column for the event, remarks stand in for it, or else places that differ on every row. */
export function withStandInForEvent(columns: Column[]): Column[] {
  if (hasUse(columns, 'what')) return columns;
  const notes = columns.filter(({ use }) => use === 'note');
  const isDestination = (column: Column): boolean =>
    column.topic === 'place' && column.body.length > 1 && varietyOf(column) === column.body.length;
  const standIn =
    notes.find(({ topic }) => topic === 'remark' && !hasUse(columns, 'bring')) ??
    notes.find((column) => isDestination(column) && columns.some(holdsDays));
  return columns.map((column) => (column === standIn ? { ...column, use: 'what' } : column));
}

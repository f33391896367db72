import { namesAnOccasion, readsAsEvent, type Topic } from '../../../language/tables/index.ts';
import { best, splitBefore } from '../../../layout/collections.ts';
import { namesADay, wordCount } from '../fields.ts';
import {
  type Column,
  couldName,
  hasUse,
  holdsDays,
  holdsMarks,
  isHeaded,
  isOpen,
  isShared,
  mostly,
  shareThat,
} from './column.ts';

/** How strongly each kind of header says that its column names the event; a header of no known kind is worth 0.5. */
const CLAIMS: Partial<Record<Topic, number>> = { what: 1.2, category: 0.3, remark: -0.1, place: -0.2 };

const readsAsEvents = (column: Column): boolean => shareThat(column, readsAsEvent) > 0.5;
const hasThings = (columns: Column[]): boolean =>
  columns.some((column) => column.use === 'bring' && !holdsMarks(column));

/** The share of the panel's rows on which the column says something new. */
function varietyOf({ body }: Column, columns: Column[]): number {
  const changes = splitBefore(body, (field, above) => field.text !== above.text).length;
  return changes / Math.max(1, ...columns.map((column) => column.body.length));
}

/** Remarks, and places that differ from row to row, name the event when nothing else does. */
function standsIn(column: Column, columns: Column[]): boolean {
  if (column.topic === 'remark') return !hasThings(columns) || readsAsEvents(column);
  const isOuting = columns.some(holdsDays) && (column.body.length > 1 || hasUse(columns, 'time'));
  return column.topic === 'place' && isOuting && varietyOf(column, columns) === 1;
}

function namingColumns(columns: Column[]): Column[] {
  const isOccasion = (column: Column): boolean => column.use === 'date' && isHeaded(column, namesAnOccasion);
  const isNamedElsewhere = columns.some(
    (column) => (column.use === 'what' && !isShared(column)) || (isOccasion(column) && hasThings(columns)),
  );
  // A form that names its event does so first.
  const isForm = columns.length > 4 && columns.every(({ body }) => body.length <= 1);
  return columns.filter((column, index) => {
    if (!isShared(column) || column.use === 'what') return isShared(column);
    const isFree = isOpen(column) ? !isForm || index < 2 : column.use === 'note' && standsIn(column, columns);
    return isFree && !isNamedElsewhere && couldName(column);
  });
}

const claimOf = (column: Column, columns: Column[]): number =>
  ((column.topic && CLAIMS[column.topic]) ?? 0.5) +
  varietyOf(column, columns) +
  0.6 * shareThat(column, readsAsEvent) +
  Number(!hasUse(columns, 'date') && mostly(column, namesADay)) -
  2 * Number(!couldName(column)) -
  // Unlabelled, the event comes before what is said of it.
  (column.headers.length === 0 ? 0.35 * columns.filter(isOpen).indexOf(column) : 0);

/** Whether a short column belongs in the event's name, as "Science" does before "Volcano model". */
function completes(column: Column, event: Column, columns: Column[]): boolean {
  const isShort = (most: number): boolean => mostly(column, ({ text }) => wordCount(text) <= most);
  if (column === event || column.use === 'note' || !couldName(column) || !isShort(6)) return false;
  if (mostly(event, ({ text }) => text.endsWith(':'))) return true;
  if (column.headers.length === 0) return false;
  if (event.topic !== 'what' && (!readsAsEvents(event) || readsAsEvents(column))) return true;
  const comesFirst = columns.indexOf(column) < columns.indexOf(event);
  return column.topic !== undefined && comesFirst && isShort(2) && !event.body.some(namesADay);
}

/** Picks the column that names the event, and one that completes the name; other text is notes. */
export function withEventTold(columns: Column[]): Column[] {
  const likeliest = (some: Column[]): Column | undefined => best(some, (column) => claimOf(column, columns));
  const candidates = namingColumns(columns);
  const event = likeliest(candidates);
  const second = event && likeliest(candidates.filter((column) => completes(column, event, columns)));
  return columns.map((column): Column => {
    if (column === event || column === second) return { ...column, use: 'what' };
    return isShared(column) && (column.use === 'open' || column.use === 'what')
      ? { ...column, use: 'note' }
      : column;
  });
}

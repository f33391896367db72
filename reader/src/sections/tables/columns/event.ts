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

/** The share of the panel's rows on which the column says something new. */
function varietyOf({ body }: Column, columns: Column[]): number {
  const changes = splitBefore(body, (field, above) => field.text !== above.text).length;
  return changes / Math.max(1, ...columns.map((column) => column.body.length));
}

/** The columns that might name the event. Remarks and places do so only when nothing else can. */
function namingColumns(columns: Column[]): Column[] {
  const hasThings = columns.some((column) => column.use === 'bring' && !holdsMarks(column));
  const isOccasion = (column: Column): boolean => column.use === 'date' && isHeaded(column, namesAnOccasion);
  const isNamedElsewhere = columns.some(
    (column) => (column.use === 'what' && !isShared(column)) || (hasThings && isOccasion(column)),
  );
  const standsIn = (column: Column): boolean =>
    column.topic === 'remark'
      ? !hasThings || shareThat(column, readsAsEvent) > 0.5
      : column.topic === 'place' &&
        (column.body.length > 1 || hasUse(columns, 'time')) &&
        varietyOf(column, columns) === 1 &&
        columns.some(holdsDays);
  return columns.filter(isShared).filter((column) => {
    if (column.use === 'what') return true;
    return (
      !isNamedElsewhere &&
      (isOpen(column) || (column.use === 'note' && standsIn(column))) &&
      couldName(column)
    );
  });
}

/** Picks the column that names the event, and a short one that completes the name; other text is notes. */
export function withEventTold(columns: Column[]): Column[] {
  const scoreOf = (column: Column): number =>
    (column.topic ? (CLAIMS[column.topic] ?? 0.5) : 0.5) +
    varietyOf(column, columns) +
    0.6 * shareThat(column, readsAsEvent) +
    Number(!hasUse(columns, 'date') && mostly(column, namesADay)) -
    2 * Number(!couldName(column)) -
    // Unlabelled, the event comes before what is said of it.
    (column.headers.length === 0 ? 0.35 * columns.filter(isOpen).indexOf(column) : 0);
  const candidates = namingColumns(columns);
  const event = best(candidates, scoreOf);
  const leadsIn = event !== undefined && mostly(event, ({ text }) => text.endsWith(':'));
  const isWholeName =
    event !== undefined && !leadsIn && (event.topic === 'what' || shareThat(event, readsAsEvent) > 0.5);
  const isPrefix = (column: Column): boolean =>
    columns.indexOf(column) < columns.indexOf(event!) &&
    column.body.every(({ text }) => wordCount(text) <= 2) &&
    !event!.body.some(namesADay);
  const completes = (column: Column): boolean =>
    column !== event &&
    column.use !== 'note' &&
    (column.headers.length > 0 || leadsIn) &&
    (!isWholeName ||
      (column.topic !== undefined && isPrefix(column)) ||
      (event.topic !== 'what' && shareThat(column, readsAsEvent) > 0.5)) &&
    couldName(column) &&
    mostly(column, ({ text }) => wordCount(text) <= 6);
  const second = best(candidates.filter(completes), scoreOf);
  return columns.map((column): Column => {
    if (column === event || column === second) return { ...column, use: 'what' };
    return isShared(column) && (column.use === 'open' || column.use === 'what')
      ? { ...column, use: 'note' }
      : column;
  });
}

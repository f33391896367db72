import {
  givesAnOrder,
  hintsAtThings,
  introducesThings,
  isPartOfDay,
  namesAnOccasion,
  namesAPerson,
  namesAThing,
  readsAsEvent,
  readsAsThings,
  saysNothingMore,
  type Topic,
} from '../../../language/tables/index.ts';
import { best, shareOf, splitBefore } from '../../../layout/collections.ts';
import { wordCount } from '../fields.ts';
import { type Column, hasUse, holdsDays, isHeaded, isShared, mostly } from './column.ts';

/** How strongly each kind of header says that its column names the event; a header of no known kind is worth 0.5. */
const CLAIMS: Partial<Record<Topic, number>> = { what: 1.2, category: 0.3, remark: -0.1, place: -0.2 };

const shareThat = ({ body }: Column, passes: (text: string) => boolean): number =>
  shareOf(body, ({ text }) => passes(text));
const isOpen = (column: Column): boolean => column.use === 'open' && isShared(column);

/** The share of the panel's rows on which the column says something new. */
function varietyOf({ body }: Column, columns: Column[]): number {
  const changes = splitBefore(body, (field, above) => field.text !== above.text).length;
  return changes / Math.max(1, ...columns.map((column) => column.body.length));
}

/** It has words, and they are neither people's names nor times of day. */
const couldName = (column: Column): boolean =>
  mostly(column, ({ text }) => !saysNothingMore(text) && !namesAPerson(text) && !isPartOfDay(text));

/** Its cells read as lists of things more than as events, or its header leans that way and they don't object. */
function holdsThings(column: Column): boolean {
  const [things, events] = [shareThat(column, readsAsThings), shareThat(column, readsAsEvent)];
  if (isHeaded(column, hintsAtThings)) return events <= Math.max(things, 0.34);
  return column.topic !== 'what' && column.topic !== 'category' && things >= 1 / 3 && things > events;
}

/** Under a header that no list of ours knows, things to bring show in how they are written. */
export function withThingsTold(columns: Column[], caption: string): Column[] {
  const candidates = columns.filter(({ use }) => use === 'open' || use === 'what');
  const lanes = candidates.filter((column) => !isShared(column) && column.use === 'open');
  const laneCells = lanes.flatMap(({ body }) => body);
  const lanesHoldThings =
    !hasUse(columns, 'bring') &&
    (introducesThings(caption) || shareOf(laneCells, ({ text }) => namesAThing(text)) > 0.6);
  const hasOtherName =
    candidates.some((column) => !holdsThings(column)) || columns.some(({ topic }) => topic === 'place');

  return columns.map((column): Column => {
    if (lanes.includes(column)) return lanesHoldThings ? { ...column, use: 'bring' } : column;
    if (!candidates.includes(column)) return column;
    const isThings = hasOtherName ? holdsThings(column) : shareThat(column, namesAThing) > 0.6;
    if (!isThings && !(candidates.length === 1 && !column.topic && introducesThings(caption))) return column;
    // Sentences such as "Wear a hat" are parsed as notes are.
    return { ...column, use: shareThat(column, givesAnOrder) > 0.5 ? 'note' : 'bring' };
  });
}

/** Like columns under names of their own, such as classes or subjects, are a lane each. */
export function withLanesTold(columns: Column[], isTurned: boolean): Column[] {
  const open = columns.filter(isOpen);
  const haveOnlyDates = columns.every(({ use }) => ['open', 'date', 'unused'].includes(use));
  const areAlike = open.every((column) => column.headers.length > 0 && !column.topic && couldName(column));
  const isNamed = hasUse(columns.filter(isShared), 'what');
  const areLanes = open.length > 1 && areAlike && !isNamed && (isTurned || haveOnlyDates);
  return columns.map((column): Column => {
    if (areLanes && isOpen(column)) return { ...column, use: 'what', qualifiers: column.headers };
    return column.use === 'open' && !isShared(column)
      ? { ...column, use: isNamed ? 'note' : 'what' }
      : column;
  });
}

/** A label that comes again after each lane, as "Bring" after each class, belongs to the lane before it. */
export function withRepeatedLabelsInLanes(columns: Column[]): Column[] {
  const labelOf = ({ headers }: Column): string | undefined => headers[0]?.text;
  return columns.map((column, index) => {
    const lane = columns.slice(0, index).findLast((other) => !isShared(other));
    const repeats =
      columns.filter((other) => isShared(other) && labelOf(other) === labelOf(column)).length > 1;
    if (!lane || !repeats || !isShared(column) || !labelOf(column)) return column;
    return { ...column, qualifiers: lane.qualifiers, use: column.use === 'open' ? 'note' : column.use };
  });
}

/** The columns that might name the event. Remarks and places do so only when nothing else can. */
function namingColumns(columns: Column[]): Column[] {
  const hasThings = hasUse(columns, 'bring');
  const isOccasion = (column: Column): boolean => column.use === 'date' && isHeaded(column, namesAnOccasion);
  const isNamedElsewhere = columns.some(
    (column) => (column.use === 'what' && !isShared(column)) || (hasThings && isOccasion(column)),
  );
  const standsIn = (column: Column): boolean =>
    column.topic === 'remark'
      ? !hasThings || shareThat(column, readsAsEvent) > 0.5
      : column.topic === 'place' &&
        column.body.length > 1 &&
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
    0.6 * shareThat(column, readsAsEvent) -
    2 * Number(!couldName(column)) -
    // Unlabelled, the event comes before what is said of it.
    (column.headers.length === 0 ? 0.35 * columns.filter(isOpen).indexOf(column) : 0);
  const candidates = namingColumns(columns);
  const event = best(candidates, scoreOf);
  const isWholeName = event !== undefined && (event.topic === 'what' || shareThat(event, readsAsEvent) > 0.5);
  const completes = (column: Column): boolean =>
    column !== event &&
    column.use !== 'note' &&
    column.headers.length > 0 &&
    (!isWholeName ||
      column.topic !== undefined ||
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

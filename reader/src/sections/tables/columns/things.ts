import {
  givesAnOrder,
  hintsAtThings,
  introducesThings,
  namesAThing,
  readsAsEvent,
  readsAsThings,
} from '../../../language/tables/index.ts';
import { shareOf } from '../../../layout/collections.ts';
import { type Column, hasUse, isHeaded, isShared, shareThat } from './column.ts';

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
    if (!candidates.includes(column) || !isShared(column)) return column;
    const isThings = hasOtherName ? holdsThings(column) : shareThat(column, namesAThing) > 0.6;
    if (!isThings && !(candidates.length === 1 && !column.topic && introducesThings(caption))) return column;
    // Sentences such as "Wear a hat" are parsed as notes are.
    return { ...column, use: shareThat(column, givesAnOrder) > 0.5 ? 'note' : 'bring' };
  });
}

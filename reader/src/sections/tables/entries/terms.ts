import { changesTheDay, writeEnds } from '../../../language/tables/index.ts';
import { roughDaysBetween } from '../dates.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';

/** In days. */
const SHORTEST_TERM = 35;

/** A term is not an event on each of its days: its first and its last are the news. */
export function withTermsAsEnds(entry: Entry): Entry[] {
  const [start, end, ...others] = valuesFor(entry, 'date', 'end-date', 'time', 'bring');
  const [what] = valuesFor(entry, 'what');
  const isPeriod = what && start?.use === 'date' && end?.use === 'end-date' && others.length === 0;
  if (!isPeriod || changesTheDay(what.field.text)) return [entry];
  const [first, last] = [start.field.point, end.field.point];
  if (first?.reversible || last?.reversible || roughDaysBetween(first, last) < SHORTEST_TERM) return [entry];
  const names = writeEnds(what.field.text);
  return [start, end].map(({ field }, index) => {
    const name: Value = { use: 'what', field: { ...what.field, text: names[index]! } };
    const rest = entry.values.filter((value) => ![start, end, what].includes(value));
    return { ...entry, values: [{ field, use: 'date' }, name, ...rest] };
  });
}

import type { Use } from '../columns/column.ts';
import { grainOf, isDayAfter } from '../dates.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';

const newTo = (entry: Entry, values: Value[]): Value[] =>
  values.filter(
    ({ field }) =>
      !entry.values.some((known) => known.field.passage === field.passage && known.field.text === field.text),
  );

/** Both rows as one entry, if the later adds only a class or the next day. */
function extended(earlier: Entry, later: Entry): Entry | undefined {
  const added = (...uses: Use[]): Value[] => newTo(earlier, valuesFor(later, ...uses));
  const [dates, classes] = [added('date'), added('who')];
  if (added('what', 'bring', 'note', 'time').length > 0) return undefined;
  if (dates.length === 0) return { ...earlier, values: [...earlier.values, ...classes] };

  const follows = ({ field }: Value): boolean => {
    const last = valuesFor(earlier, 'date', 'end-date').findLast(
      (known) => grainOf(known.field) === grainOf(field),
    );
    return last !== undefined && isDayAfter(field, last.field);
  };
  if (classes.length > 0 || !dates.every(follows)) return undefined;
  const ends = dates.map((value): Value => ({ ...value, use: 'end-date' }));
  return { ...earlier, values: [...earlier.values.filter(({ use }) => use !== 'end-date'), ...ends] };
}

/** An event that is merged down several rows is one entry, over their days or for their classes. */
export function mergeSpanning(entries: Entry[]): Entry[] {
  const merged: Entry[] = [];
  const placeOfEvent = new Map<unknown, number>();
  for (const entry of entries) {
    const event = valuesFor(entry, 'what')[0]?.field.passage ?? entry;
    const place = placeOfEvent.get(event);
    const whole = place === undefined ? undefined : extended(merged[place]!, entry);
    if (whole) merged[place!] = whole;
    else placeOfEvent.set(event, merged.push(entry) - 1);
  }
  return merged;
}

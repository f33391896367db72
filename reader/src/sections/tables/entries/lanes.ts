import { textAt } from '../../../language/index.ts';
import { changesTheDay, headsWeeks, isRoutine } from '../../../language/tables/index.ts';
import { groupBy, neighbours, unique } from '../../../layout/collections.ts';
import { type Column, isHeaded, isShared, type Use } from '../columns/column.ts';
import type { Entry, Value } from './entry.ts';
import { asWeek, grainOf, isDayAfter } from '../dates.ts';
import { type Field, isDate, isFilled } from '../fields.ts';

interface Slot {
  column: Column;
  field: Field;
}

/** What a qualifying header says of the cells under it, if it says who or when. */
function useOfHeader({ content, said }: Field): Use | undefined {
  if (content === 'date' || content === 'time' || content === 'who') return content;
  return said.audiences.length > 0 ? 'who' : undefined;
}

/** "Year 3" and "Year 3 kit" are one lane. */
function nameOfLane({ said, topic }: Field): string {
  const [audience] = said.audiences;
  return topic && audience ? textAt(said.text, audience) : said.text;
}

/** A cell has its column's use, unless its own words show another. */
function valueOf({ field, column }: Slot): Value | undefined {
  const {
    use,
    headers: [label],
  } = column;
  if (use === 'unused') return undefined;
  if (field.content === 'tick') {
    // A tick says what its header says.
    const text = label?.text.replace(/\s+/g, ' ').replace(/\?$/, '');
    return text && isShared(column) && use !== 'what' ? { field: { ...field, text }, use } : undefined;
  }
  if (use === 'date' && isHeaded(column, headsWeeks)) return { field: asWeek(field), use, label };
  // The "2nd" period is no day, and a "Packed lunch" is not served.
  if (use === 'time' && field.point && field.said.times.length === 0 && /\p{L}/u.test(field.text))
    return { field, use: 'note', label };
  return { field, use: column.topic === 'meal' && field.topic === 'bring' ? 'bring' : use, label };
}

function valuesOf(slots: Slot[]): Value[] {
  const said = slots.filter(({ field }) => isFilled(field) && field.content !== 'cross');
  return groupBy(said, ({ field }) => field).flatMap((covered): Value | Value[] => {
    const { field } = covered[0]!;
    const covers = (use: Use): boolean =>
      covered.length > 1 && covered.some((slot) => slot.column.use === use);
    // A cell that is merged across columns is the date or the event, wherever it starts.
    if (covers('date') && isDate(field)) return { field, use: 'date' };
    if ((covers('date') || covers('what')) && field.content === 'text') return { field, use: 'what' };
    return valueOf(covered[0]!) ?? [];
  });
}

/** Where weekdays run one way and dates the other, each date stands for its week. */
function withWeeksNamed(own: Value[], headers: Value[]): Value[] {
  const hasWeekday = (values: Value[]): boolean =>
    values.some(({ field, use }) => use === 'date' && grainOf(field) === 'weekday');
  const named = (values: Value[]): Value[] =>
    values.map((value) => (value.use === 'date' ? { ...value, field: asWeek(value.field) } : value));
  if (hasWeekday(own) === hasWeekday(headers)) return [...own, ...headers];
  return hasWeekday(own) ? [...own, ...named(headers)] : [...named(own), ...headers];
}

/** A cell that is merged across days in a row runs from the first to the last. */
function withDaysAsRange(headers: Value[]): Value[] {
  const dates = headers.filter(({ use }) => use === 'date');
  const days = dates.filter(({ field }) => grainOf(field) === grainOf(dates[0]!.field));
  if (days.length < 2 || !neighbours(days).every(([day, next]) => isDayAfter(next.field, day.field)))
    return headers;
  return [...headers.filter((value) => !days.slice(1).includes(value)), { ...days.at(-1)!, use: 'end-date' }];
}

/** An entry for each lane of the row that has something in it, or for the row if it has no lanes. */
export function rowToEntries(row: Field[], columns: Column[], captions: Field[]): Entry[] {
  const slots = columns.map((column, index) => ({ column, field: row[index]! }));
  const shared = valuesOf(slots.filter(({ column }) => isShared(column)));
  const lanes = groupBy(
    slots.filter(({ column }) => !isShared(column)),
    ({ column }) => column.qualifiers.map(nameOfLane).join('\n'),
  );
  if (lanes.length === 0) return [{ values: shared, context: captions }];

  // Lanes that share a merged cell, and classes that are told the same, make one entry.
  const sayingOf = (lane: Slot[]): unknown =>
    lane[0]!.column.qualifiers.every((header) => useOfHeader(header) === 'who')
      ? lane.map(({ field }) => field.text).join('\n')
      : lane[0]!.field;
  const saysSomething = (field: Field): boolean =>
    isFilled(field) &&
    field.content !== 'cross' &&
    !isRoutine(field.text) &&
    !shared.some((value) => value.field === field && isDate(field));
  const used = lanes.filter((lane) => lane.some(({ field }) => saysSomething(field)));

  const isEvent = ['date', 'what'].every((use) => shared.some((value) => value.use === use));
  if (used.length === 0 && isEvent) return [{ values: shared, context: captions }];

  return groupBy(used, sayingOf).map((alike) => {
    const closesSchool = alike.length > 1 && changesTheDay(alike[0]![0]!.field.text);
    const isForAll = alike.length === lanes.length && (alike.length > 2 || closesSchool);
    const uses = alike[0]!.map(({ column }) => column.use);
    const headsDates = uses.includes('date') && !uses.includes('what');
    const headers = unique(alike.flat().flatMap(({ column }) => column.qualifiers));
    const told = headers.flatMap((field): Value[] => {
      const use = useOfHeader(field) ?? (headsDates ? 'what' : undefined);
      return use && !(use === 'who' && isForAll) ? [{ field, use }] : [];
    });
    return {
      values: withWeeksNamed([...shared, ...valuesOf(alike[0]!)], withDaysAsRange(told)),
      context: [...headers.filter((field) => !headsDates && !useOfHeader(field)), ...captions],
    };
  });
}

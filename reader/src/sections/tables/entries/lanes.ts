import { isRoutine, writeWeek } from '../../../language/tables/index.ts';
import { groupBy, neighbours, unique } from '../../../layout/collections.ts';
import type { Column, Use } from '../columns/column.ts';
import type { Entry, Value } from './entry.ts';
import { type Field, grainOf, isDate, isDayAfter, isFilled } from '../fields.ts';

interface Slot {
  column: Column;
  field: Field;
}

/** What a qualifying header says of the cells under it, if it says who or when. */
function useOfHeader({ content, said }: Field): Use | undefined {
  if (content === 'date' || content === 'time') return content;
  return said.audiences.length > 0 ? 'who' : undefined;
}

/** "Year 3" and "Year 3 kit" are one lane. */
const laneOf = ({ column }: Slot): string =>
  column.qualifiers
    .map(
      ({
        said: {
          text,
          audiences: [audience],
        },
        topic,
      }) => {
        return topic && audience ? text.slice(audience.start, audience.end) : text;
      },
    )
    .join('\n');

function valuesOf(slots: Slot[]): Value[] {
  const said = slots.filter(({ field }) => isFilled(field) && field.content !== 'cross');
  return groupBy(said, ({ field }) => field).flatMap((covered): Value[] => {
    const { field, column } = covered[0]!;
    const [label] = column.headers;
    const covers = (use: Use): boolean =>
      covered.length > 1 && covered.some((slot) => slot.column.use === use);
    // A cell that is merged across columns is the date or the event, wherever it starts.
    if (covers('date') && isDate(field)) return [{ field, use: 'date' }];
    if ((covers('date') || covers('what')) && field.content === 'text') return [{ field, use: 'what' }];
    if (column.use === 'unused') return [];
    if (field.content !== 'tick') return [{ field, use: column.use, label }];
    // A tick says what its header says.
    const isAsked = label && column.qualifiers.length === 0 && column.use !== 'what';
    return isAsked
      ? [{ field: { ...field, text: label.text.replace(/\s+/g, ' ').replace(/\?$/, '') }, use: column.use }]
      : [];
  });
}

/** Where weekdays run one way and dates the other, each date stands for its week. */
function withWeeksNamed(own: Value[], headers: Value[]): Value[] {
  const hasWeekday = (values: Value[]): boolean =>
    values.some(({ field, use }) => use === 'date' && grainOf(field) === 'weekday');
  const named = (values: Value[]): Value[] =>
    values.map((value) => {
      const { field, use } = value;
      const isDay = use === 'date' && field.point?.month !== undefined && grainOf(field) === 'day';
      return isDay && field.said.dates[0]?.form === 'days'
        ? { ...value, field: { ...field, text: writeWeek(field.text) } }
        : value;
    });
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
  const shared = valuesOf(slots.filter(({ column }) => column.qualifiers.length === 0));
  const lanes = groupBy(
    slots.filter(({ column }) => column.qualifiers.length > 0),
    laneOf,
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

  return groupBy(used, sayingOf).map((alike) => {
    const isForAll = alike.length > 2 && alike.length === lanes.length;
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

import { startsWithDays } from '../../../language/tables/index.ts';
import { splitBefore } from '../../../layout/collections.ts';
import type { Column } from '../columns/column.ts';
import { grainOf } from '../dates.ts';
import { type Field, isDate, loneFieldIn, namesADay } from '../fields.ts';
import { type Entry, valuesFor } from './entry.ts';

/** A lone cell that heads the rows below it: a month, a week, a day, a class, or a title across the table. */
export function captionIn(row: Field[], columns: Column[]): Field | undefined {
  const field = loneFieldIn(row);
  if (!field) return undefined;
  const isInDateColumn = columns[row.indexOf(field)]!.use === 'date';
  const spans = row.indexOf(field) < row.lastIndexOf(field);
  if (isDate(field)) return spans || !isInDateColumn || grainOf(field) === 'month' ? field : undefined;
  if (startsWithDays(field.text) || namesADay(field)) return undefined;
  // Where dates come after their events, none is shared with the row above.
  const precedesDate = columns.findIndex(({ use }) => use === 'date') > row.indexOf(field);
  return isInDateColumn || (row[0] === field && (spans || precedesDate)) ? field : undefined;
}

function kindOf({ content, said }: Field): string {
  const [date] = said.dates;
  if (!date) return content;
  return date.points[0]?.day === undefined && date.points[0]?.weekday === undefined ? 'month' : date.form;
}

/** The captions in force, nearest first. Each lasts until the next of its kind. */
export const under = (caption: Field, captions: Field[]): Field[] => [
  caption,
  ...captions.filter((other) => kindOf(other) !== kindOf(caption)),
];

const monthOver = ({ context }: Entry): Field | undefined =>
  context.find((caption) => grainOf(caption) === 'month');

const dayOf = (entry: Entry): number | undefined =>
  valuesFor(entry, 'date').find(({ field }) => grainOf(field) === 'day')?.field.point?.day;

/** Days that start again under the same month have most likely passed a month heading that went unread. */
export function withRestartsDoubted(entries: Entry[]): Entry[] {
  return splitBefore(entries, (entry, above) => monthOver(entry) !== monthOver(above)).flatMap((month) => {
    const dates = month.flatMap((entry) => valuesFor(entry, 'date'));
    if (dates.some(({ field }) => field.point?.month)) return month;
    const stretches = splitBefore(month, (entry, above) => (dayOf(entry) ?? Infinity) < (dayOf(above) ?? 0));
    return stretches.flatMap((stretch, index) => (index === 0 ? stretch : stretch.map(withMonthDoubted)));
  });
}

const withMonthDoubted = (entry: Entry): Entry => ({
  ...entry,
  values: entry.values.map((value) =>
    grainOf(value.field) === 'day' ? { ...value, field: { ...value.field, doubt: 'month' } } : value,
  ),
});

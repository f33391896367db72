import { addsToEvent, isRoutine } from '../../../language/tables/index.ts';
import { splitBefore } from '../../../layout/collections.ts';
import { type Column, isShared } from '../columns/column.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';
import { splitEvents, splitLeadingDays, splitLines, startsWithDays } from './events.ts';
import { type Field, filledIn, grainOf, isDate, isFilled, type Matrix, namesADay } from '../fields.ts';
import { rowToEntries } from './lanes.ts';
import { mergeSpanning } from './spanning.ts';
import { daysIn, filledFromAbove, withCentredDates, withoutSpecks } from '../rows/blanks.ts';
import { splitStackedEntries } from '../rows/stacked.ts';
import { withWrappedRowsJoined } from '../rows/wrapped.ts';

/** A lone cell that heads the rows below it: a month, a week, a day, a class, or a title across the table. */
function captionIn(row: Field[], columns: Column[]): Field | undefined {
  const [field, ...others] = filledIn(row);
  if (!field || others.length > 0) return undefined;
  const isInDateColumn = columns[row.indexOf(field)]!.use === 'date';
  const spans = row.indexOf(field) < row.lastIndexOf(field);
  if (isDate(field)) return spans || !isInDateColumn || grainOf(field) === 'month' ? field : undefined;
  if (startsWithDays(field.text) || namesADay(field)) return undefined;
  // Where dates come after their events, none is shared with the row above.
  const precedesDate = columns.findIndex(({ use }) => use === 'date') > row.indexOf(field);
  return isInDateColumn || (row[0] === field && (spans || precedesDate)) ? field : undefined;
}

/** A caption lasts until the next of its kind. */
function kindOfCaption({ content, said }: Field): string {
  const [date] = said.dates;
  if (!date) return content;
  return date.points[0]?.day === undefined && date.points[0]?.weekday === undefined ? 'month' : date.form;
}

/** One entry for each event that its cell names; under a month, an event may bring its own day. */
function perEvent(entry: Entry, isDiary: boolean): Entry[] {
  const [what] = valuesFor(entry, 'what');
  if (!what) return [entry];
  const needsDay = valuesFor(entry, 'date').every(({ field }) => grainOf(field) === 'month');
  return splitEvents(what.field, needsDay)
    .flatMap((field) => (isDiary ? splitLines(field) : field))
    .filter(({ text }) => !isRoutine(text))
    .map((field) => {
      const [days, event] = (needsDay && splitLeadingDays(field)) || [undefined, field];
      const values = entry.values.map((value) => (value === what ? { ...what, field: event } : value));
      return { ...entry, values: days ? [{ field: days, use: 'date' as const }, ...values] : values };
    });
}

/** A date under a header such as "Forms due" is an entry of its own, for the same classes. */
function withDeadlines(entry: Entry): Entry[] {
  const about = valuesFor(entry, 'what').map(({ field }): Value => ({ field, use: 'note' }));
  const deadlines = valuesFor(entry, 'deadline').flatMap(({ field, label }): Entry[] => {
    if (!label || !isDate(field)) return [];
    const values: Value[] = [
      { field, use: 'date' },
      { field: label, use: 'what' },
    ];
    return [{ ...entry, values: [...values, ...valuesFor(entry, 'who'), ...about] }];
  });
  return [entry, ...deadlines];
}

/** The lone text of a row that goes on about the event above, as a value of that event. */
function afterwordIn(row: Field[], columns: Column[]): Value | undefined {
  const [field, ...others] = filledIn(row);
  if (!field || others.length > 0) return undefined;
  const { use, qualifiers } = columns[row.indexOf(field)]!;
  if (qualifiers.length > 0 || use === 'date') return undefined;
  if (use !== 'what') return { field, use };
  return addsToEvent(field.text) || field.content === 'time' ? { field, use: 'note' } : undefined;
}

/** Days that start again under the same month have most likely passed a month heading that went unread. */
function withRestartsDoubted(entries: Entry[]): Entry[] {
  const dayOf = ({ values: [first] }: Entry): number | undefined =>
    first?.use === 'date' && first.field.point?.month === undefined ? first.field.point?.day : undefined;
  const monthOf = ({ context }: Entry): Field | undefined =>
    context.find((caption) => grainOf(caption) === 'month');
  const doubted = (entry: Entry): Entry => ({
    ...entry,
    values: entry.values.map((value) =>
      value.use === 'date' ? { ...value, field: { ...value.field, guessed: true } } : value,
    ),
  });
  return splitBefore(entries, (entry, above) => monthOf(entry) !== monthOf(above)).flatMap((month) => {
    const restart = month.findIndex(
      (entry, index) => index > 0 && (dayOf(entry) ?? Infinity) < (dayOf(month[index - 1]!) ?? 0),
    );
    const hasOwnMonths = month.some((entry) =>
      valuesFor(entry, 'date').some(({ field }) => field.point?.month),
    );
    return month.map((entry, index) =>
      restart > 0 && index >= restart && !hasOwnMonths ? doubted(entry) : entry,
    );
  });
}

/** The rows as they were meant: one to an entry or a caption, and none blank. */
function tidied(body: Matrix, columns: Column[]): Matrix {
  const rows = body.map((row) => withoutSpecks(row, columns)).filter((row) => row.some(isFilled));
  return withCentredDates(withWrappedRowsJoined(rows, columns), columns).flatMap((row) =>
    splitStackedEntries(row, columns),
  );
}

/** Reads down a panel's rows, carrying its captions and whatever each row leaves to the one above. */
export function rowsToEntries(body: Matrix, columns: Column[], titles: Field[]): Entry[] {
  const entries: Entry[] = [];
  let captions: Field[] = [];
  let above: Field[] | undefined;
  const rows = tidied(body, columns);
  rows.forEach((row, index) => {
    const caption = captionIn(row, columns);
    const afterword = above && afterwordIn(row, columns);
    if (caption) {
      captions = [caption, ...captions.filter((other) => kindOfCaption(other) !== kindOfCaption(caption))];
      above = undefined;
    } else if (afterword && entries.length > 0) {
      entries.at(-1)!.values.push(afterword);
    } else {
      above = filledFromAbove(row, above ?? daysIn(rows[index + 1] ?? row, columns), columns);
      entries.push(...rowToEntries(above, columns, [...captions, ...titles]));
    }
  });
  const isDiary = columns.every(
    (column) => ['date', 'what', 'unused'].includes(column.use) && isShared(column),
  );
  return withRestartsDoubted(mergeSpanning(entries))
    .flatMap(withDeadlines)
    .flatMap((entry) => perEvent(entry, isDiary));
}

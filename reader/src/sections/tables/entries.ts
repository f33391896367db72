import { recognise } from '../../language/index.ts';
import { addsToEvent, isRoutine } from '../../language/tables/index.ts';
import { groupBy, unique } from '../../layout/collections.ts';
import type { Column, Use } from './columns.ts';
import { splitEvents, splitLeadingDays, startsWithDays } from './events.ts';
import { type Field, fieldOf, filledIn, isDate, isFilled, type Matrix } from './fields.ts';
import { filledFromAbove, splitStackedEntries } from './rows.ts';

/** A field in the use that its column, or its place as a header, gives it. */
export interface Value {
  field: Field;
  use: Use;
  label?: Field;
}

/** What one row says, or one lane of it: its own cells, and the headers and captions that it inherits. */
export interface Entry {
  values: Value[];
  /** Nearest first. */
  context: Field[];
}

const sameValue = (a: Value, b: Value): boolean => a.field === b.field;
const usesOf = ({ values }: Entry, ...uses: Use[]): Value[] => values.filter(({ use }) => uses.includes(use));

/** A header becomes a value where it says who or when; otherwise it is context. */
function headerValue(field: Field): Value[] {
  if (field.content === 'date' || field.content === 'time') return [{ field, use: field.content }];
  return recognise(field.text).audiences.length > 0 ? [{ field, use: 'who' }] : [];
}

const laneOf = ({ qualifiers }: Column): string =>
  qualifiers
    .map(({ text, topic }) => {
      const [audience] = recognise(text).audiences;
      return topic && audience ? text.slice(audience.start, audience.end) : text;
    })
    .join('\n');

function rowToEntries(row: Field[], columns: Column[], captions: Field[]): Entry[] {
  const cells = columns.map((column, index) => ({ column, field: row[index]! }));
  const valuesOf = (some: typeof cells): Value[] =>
    some
      .filter(({ field }, index) => field !== some[index - 1]?.field)
      .filter(({ field, column }) => isFilled(field) && field.content !== 'tick' && column.use !== 'unused')
      .map(({ field, column }) => {
        // A cell merged across columns is the event, whichever columns it covers.
        const covers = cells.filter((cell) => cell.field === field).map((cell) => cell.column.use);
        const use =
          covers.length > 1 &&
          field.content === 'text' &&
          (covers.includes('what') || covers.includes('date'))
            ? 'what'
            : column.use;
        return { field, use, label: covers.length > 1 ? undefined : column.headers[0] };
      });
  const shared = cells.filter(({ column }) => column.qualifiers.length === 0);
  const lanes = groupBy(
    cells.filter((cell) => !shared.includes(cell)),
    ({ column }) => laneOf(column),
  );
  if (lanes.length === 0) return [{ values: valuesOf(shared), context: captions }];

  // Lanes that say the same thing, in one merged cell or side by side, are one entry for them all.
  const used = lanes.filter((lane) => lane.some(({ field }) => isFilled(field) && !isRoutine(field.text)));
  const isOneEvent = (lane: typeof cells): unknown =>
    lane[0]!.column.qualifiers.every((header) => headerValue(header)[0]?.use === 'who')
      ? lane.map(({ field }) => field.text).join('\n')
      : lane[0]!.field;
  return groupBy(used, isOneEvent).map((alike) => {
    const isForAll = alike.length > 2 && alike.length === lanes.length;
    const headers = unique(alike.flat().flatMap(({ column }) => column.qualifiers)).filter(
      (header) => !isForAll || headerValue(header)[0]?.use !== 'who',
    );
    const names =
      alike[0]![0]!.column.use === 'date' ? headers.filter((header) => headerValue(header).length === 0) : [];
    return {
      values: [
        ...valuesOf(shared),
        ...names.map((field): Value => ({ field, use: 'what' })),
        ...valuesOf(alike[0]!),
        ...headers.flatMap(headerValue),
      ],
      context: [
        ...headers.filter((header) => headerValue(header).length === 0 && !names.includes(header)),
        ...captions,
      ],
    };
  });
}

/** An event that is merged down several rows, with nothing else that differs, is one entry over them all. */
function mergeSpanning(entries: Entry[]): Entry[] {
  const merged: Entry[] = [];
  for (const entry of entries) {
    const own = usesOf(entry, 'what', 'bring', 'note');
    const earlier = merged.findLast((other) => {
      const theirs = usesOf(other, 'what', 'bring', 'note');
      const differs = (use: Use): boolean =>
        usesOf(entry, use).some((value) => !other.values.some((known) => sameValue(known, value)));
      const isOneField =
        usesOf(entry, 'what').length > 0 &&
        own.length === theirs.length &&
        own.every((value) => theirs.some((known) => sameValue(known, value)));
      return isOneField && !differs('time') && !(differs('date') && differs('who'));
    });
    if (!earlier) {
      merged.push({ ...entry });
      continue;
    }
    const added = entry.values.filter((value) => !earlier.values.some((known) => sameValue(known, value)));
    const isLater = added.some(({ use }) => use === 'date');
    const ends = isLater ? usesOf(entry, 'date').map((value): Value => ({ ...value, use: 'end-date' })) : [];
    earlier.values = [
      ...earlier.values.filter(({ use }) => !isLater || use !== 'end-date'),
      ...added.filter(({ use }) => use !== 'date'),
      ...ends,
    ];
  }
  return merged;
}

/** One entry for each event that its cell names; under a month, an event may bring its own day. */
function perEvent(entry: Entry): Entry[] {
  const [what] = usesOf(entry, 'what');
  if (!what) return [entry];
  const needsDay = usesOf(entry, 'date').every(
    ({ field }) => field.point?.day === undefined && field.point?.weekday === undefined,
  );
  return splitEvents(what.field, needsDay)
    .filter(({ text }) => !isRoutine(text))
    .map((field) => {
      const [days, event] = (needsDay && splitLeadingDays(field)) || [undefined, field];
      const values = entry.values.map((value) => (value === what ? { ...what, field: event } : value));
      return { ...entry, values: days ? [{ field: days, use: 'date' as const }, ...values] : values };
    });
}

/** A lone cell that heads the rows below it: a month, a week, a class, or a title across the table. */
function captionIn(row: Field[], columns: Column[]): Field | undefined {
  const [field, ...others] = filledIn(row);
  if (!field || others.length > 0) return undefined;
  const isInDateColumn = columns[row.indexOf(field)]!.use === 'date';
  const spans = row.filter((other) => other === field).length > 1;
  if (isDate(field))
    return spans || !isInDateColumn || (field.point?.month !== undefined && field.point.day === undefined)
      ? field
      : undefined;
  const isEvent =
    startsWithDays(field.text) ||
    recognise(field.text).dates.some(({ points }) => points[0]?.day !== undefined);
  return !isEvent && (isInDateColumn || (spans && row[0] === field)) ? field : undefined;
}

const kindOfCaption = ({ content, point, text }: Field): string =>
  point
    ? `${point.day === undefined}`
    : content === 'text' && recognise(text).dates.length > 0
      ? 'true'
      : content;

export function rowsToEntries(rows: Matrix, columns: Column[], titles: Field[]): Entry[] {
  const entries: Entry[] = [];
  let captions = titles;
  let above: Field[] | undefined;
  for (const printed of rows.flatMap((row) => splitStackedEntries(row, columns))) {
    const caption = captionIn(printed, columns);
    if (caption) {
      captions = [
        caption,
        ...captions.filter(
          (other) => titles.includes(other) || kindOfCaption(other) !== kindOfCaption(caption),
        ),
      ];
      above = undefined;
    } else if (printed.some(isFilled)) {
      const row = filledFromAbove(printed, above, columns);
      const found = rowToEntries(row, columns, captions);
      const previous = entries.at(-1);
      const [only, ...others] = filledIn(printed);
      const isAfterword =
        above &&
        others.length === 0 &&
        !isDate(only!) &&
        found.length === 1 &&
        (usesOf(found[0]!, 'what').length === 0 || addsToEvent(only!.text));
      if (isAfterword && previous)
        previous.values.push(
          ...found[0]!.values
            .filter(({ field }) => field === only)
            .map((value): Value => ({ ...value, use: value.use === 'what' ? 'note' : value.use })),
        );
      else entries.push(...found);
      above = row;
    }
  }
  return mergeSpanning(entries).flatMap(perEvent);
}

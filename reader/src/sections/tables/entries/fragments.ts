import { recognise, recogniseWhen, textAt } from '../../../language/index.ts';
import { dayMovedTo, writeMove, writeWeekly } from '../../../language/tables/index.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';
import { datesStackedIn, grainOf, roughDaysBetween } from '../dates.ts';
import { type Field, isScanned, wordCount } from '../fields.ts';

const LONGEST_NAME = 4;

const textIn = (values: Value[]): string => values.map(({ field }) => field.text).join(' ');

/** Puts one value, with new words, in the place of several. */
function replacing(
  entry: Entry,
  several: Value[],
  text: string,
  doubt = several.find(({ field }) => field.doubt)?.field.doubt,
): Entry {
  const first = several[0]!;
  const passages = several.map(({ field }) => field.passage);
  const passage = { ...first.field.passage, lines: passages.flatMap(({ lines }) => lines) };
  const joined = { ...first, field: { ...first.field, text, passage, doubt } };
  return {
    ...entry,
    values: entry.values.flatMap((value) =>
      value === first ? joined : several.includes(value) ? [] : value,
    ),
  };
}

/** A first and a last day make one range. A month or a week that they share stays apart. */
function withRange(entry: Entry): Entry {
  const ends = valuesFor(entry, 'end-date');
  const starts = valuesFor(entry, 'date').filter(({ field }) =>
    ends.some((end) => grainOf(end.field) === grainOf(field)),
  );
  return starts.length > 0
    ? replacing(entry, [...starts, ...ends], `${textIn(starts)} - ${textIn(ends)}`)
    : entry;
}

function spansWeeks({ field }: Value): boolean {
  const [date] = recogniseWhen(field.text).dates;
  const [first, last] = date?.form === 'range' ? date.points : [];
  return roughDaysBetween(first, last) > 6;
}

/** A weekday beside a range of several weeks is a weekly event, if it has a time. */
function withRepeat(entry: Entry): Entry {
  const dates = valuesFor(entry, 'date');
  const weekday = dates.find(({ field }) => grainOf(field) === 'weekday' && wordCount(field.text) === 1);
  const range = weekday && valuesFor(entry, 'time').length > 0 && dates.find(spansWeeks);
  return range
    ? replacing(entry, [range, weekday], writeWeekly(weekday.field.text, range.field.text))
    : entry;
}

/** Two short names make one title, as in "Science - Volcano model". */
function withFullName(entry: Entry): Entry {
  const [kind, name] = valuesFor(entry, 'what');
  if (!kind || !name || kind.field === name.field || wordCount(kind.field.text) > LONGEST_NAME) return entry;
  return replacing(entry, [kind, name], `${kind.field.text.replaceAll('\n', ' ')} - ${name.field.text}`);
}

/** Whole dates one under another are a list, whose days and months must not run together. */
function withDatesListed(entry: Entry): Entry {
  const isWhole = ({ point }: Field): boolean => point?.day !== undefined && point.month !== undefined;
  return valuesFor(entry, 'date').reduce((whole, value) => {
    const dates = datesStackedIn(value.field);
    const isList = dates.length > 1 && dates.every(isWhole);
    // A photo can lose the dash between the ends of a range.
    const doubt = dates.length === 2 && isScanned(value.field) ? 'range' : undefined;
    return isList ? replacing(whole, [value], dates.map(({ text }) => text).join(', '), doubt) : whole;
  }, entry);
}

/** "W/c" or "From", where other rows have a weekday, leads into the date beside it. */
function withLeadIn(entry: Entry): Entry {
  const [lead, date] = valuesFor(entry, 'date');
  const leadsIn =
    lead && date && !lead.field.point && (lead.field.topic === 'date' || lead.field.topic === 'start');
  return leadsIn ? replacing(entry, [date, lead], textIn([lead, date])) : entry;
}

/** A row keeps its old date when another of its cells says that it has moved. */
function withMove(entry: Entry): Entry {
  const dates = valuesFor(entry, 'date');
  const [moved] = valuesFor(entry, 'note', 'what').flatMap(({ field }) => {
    const {
      text,
      dates: [date],
    } = recognise(dayMovedTo(field.text) ?? '');
    return date?.start === 0 && date.points[0]?.day ? textAt(text, date) : [];
  });
  return moved && dates.length > 0 ? replacing(entry, dates, writeMove(textIn(dates), moved)) : entry;
}

/** Joins the cells that only make sense together. */
export const withFragmentsJoined = (entry: Entry): Value[] =>
  [withDatesListed, withLeadIn, withRange, withRepeat, withMove, withFullName].reduce(
    (whole, join) => join(whole),
    entry,
  ).values;

import { namesDeadline, recognise } from '../../language/index.ts';
import {
  introducesThings,
  namesAnOccasion,
  namesAThing,
  saysNothingMore,
  type Topic,
} from '../../language/tables/index.ts';
import { groupBy, shareOf, splitBefore, unique } from '../../layout/collections.ts';
import {
  type Field,
  filledIn,
  grainOf,
  isBareNumber,
  isDate,
  namesADay,
  transpose,
  valuesIn,
} from './fields.ts';
import type { Panel } from './panels.ts';

export type Use =
  'date' | 'end-date' | 'deadline' | 'time' | 'who' | 'what' | 'bring' | 'meal' | 'note' | 'unused';

export interface Column {
  use: Use;
  /** Nearest first. */
  headers: Field[];
  /**
   * The headers that set it apart from columns of the same use: a class, a time of day, a weekday, an event.
   * Columns with the same qualifiers are a lane, and each lane of a row is an entry of its own.
   * A column with none applies to its whole row.
   */
  qualifiers: Field[];
}

/** A column while its use is being settled. */
interface Draft extends Omit<Column, 'use'> {
  use?: Use;
  topic?: Topic;
  body: Field[];
}

const USE_BY_TOPIC: Partial<Record<Topic, Use>> = {
  time: 'time',
  'former-date': 'note',
  week: 'unused',
  who: 'who',
  what: 'what',
  'part-of-day': 'what',
  bring: 'bring',
  meal: 'meal',
  remark: 'note',
  place: 'note',
  cost: 'note',
  note: 'note',
};

const mostly = ({ body }: Draft, passes: (field: Field) => boolean): boolean => shareOf(body, passes) > 0.5;
const varietyOf = ({ body }: Draft): number =>
  splitBefore(body, (field, above) => field.text !== above.text).length;
const holdsDays = (column: Draft): boolean =>
  column.use === 'date' && mostly(column, (field) => grainOf(field) === 'day');

const isAnswer = ({ content }: Field): boolean => content === 'tick' || content === 'cross';

const isQualifier = (header: Field): boolean =>
  header.topic === 'part-of-day' ||
  ['who', 'time', 'date'].includes(header.content) ||
  recognise(header.text).audiences.some(({ loose }) => !loose);

/** Contents decide where they are plain, and the header where they are not. */
function plainUse(column: Draft): Use | undefined {
  const { topic, body, qualifiers } = column;
  if (body.length === 0) return 'unused';
  if (qualifiers.length === 0 && column.headers.length > 0 && mostly(column, isAnswer))
    return topic === 'bring' || topic === 'meal' ? 'bring' : 'note';
  const isNumeric = mostly(column, ({ point, text }) => !/\p{L}{3}|\d\/\d/u.test(text) && !point?.year);
  const labelled = topic && USE_BY_TOPIC[topic];
  if (labelled && (topic === 'former-date' || (isNumeric && topic !== 'what'))) return labelled;
  const hasEvents = shareOf(body, (field) => !isDate(field) && namesADay(field)) > 0.3 && !topic;
  if (hasEvents) return undefined;
  if (mostly(column, isDate)) return 'date';
  if (mostly(column, ({ content }) => content === 'time')) return topic === 'end' ? 'note' : 'time';
  if (topic === 'date' && mostly(column, ({ text }) => recognise(text).dates.length > 0)) return 'date';
  if (topic === 'start' && mostly(column, ({ text }) => recognise(text).times.length > 0)) return 'time';
  if (labelled && topic !== 'week') return labelled;
  return qualifiers.length === 0 && mostly(column, ({ content }) => content === 'who') ? 'who' : undefined;
}

/** Settles the columns of text that no header explains: the event, a lane each, or notes. */
function withTextTold(columns: Draft[], { isTurned }: Panel, caption: string): Draft[] {
  const unexplained = columns.filter(({ use }) => !use);
  const open = unexplained.filter(({ qualifiers }) => qualifiers.length === 0);
  const shared = columns.filter(({ qualifiers }) => qualifiers.length === 0);
  const isNamed =
    shared.some(({ use }) => use === 'what') ||
    (shared.some(({ use }) => use === 'bring') &&
      shared.some(({ use, headers }) => use === 'date' && headers.some(({ text }) => namesAnOccasion(text))));
  const onlyWhen = columns.every(({ use }) => !use || use === 'date' || use === 'unused');
  const areLanes =
    open.length > 1 && open.every(({ headers }) => headers.length > 0) && (isTurned || onlyWhen);
  const areThings =
    shareOf(
      unexplained.flatMap(({ body }) => body),
      ({ text }) => namesAThing(text),
    ) > 0.6;
  const hasBring = columns.some(({ use }) => use === 'bring');
  const subject = !hasBring && (areThings || introducesThings(caption)) ? 'bring' : 'what';
  // A column that repeats itself groups the rows; the event is the first that varies.
  const worded = open.filter((column) => mostly(column, ({ text }) => !saysNothingMore(text)));
  const first = worded.find((column) => varietyOf(column) > 0.6 * Math.max(...worded.map(varietyOf)));

  return columns.map((column): Draft => {
    if (column.use) return column;
    if (isNamed) return { ...column, use: 'note' };
    if (column.qualifiers.length > 0) return { ...column, use: subject };

    if (areLanes) return { ...column, use: subject, qualifiers: column.headers };
    return { ...column, use: column === first ? subject : 'note' };
  });
}

/** With no column for the event, remarks stand in for it, or else places that differ on every row. */
function withEventsNamed(columns: Draft[]): Draft[] {
  if (columns.some(({ use }) => use === 'what')) return columns;
  const notes = columns.filter(({ use }) => use === 'note');
  const differs = (column: Draft): boolean =>
    column.body.length > 1 && varietyOf(column) === column.body.length;
  const remarks = columns.some(({ use }) => use === 'bring')
    ? undefined
    : notes.find(({ topic }) => topic === 'remark');
  const places = columns.some(holdsDays)
    ? notes.find((column) => column.topic === 'place' && differs(column))
    : undefined;
  return columns.map((column) => (column === (remarks ?? places) ? { ...column, use: 'what' } : column));
}

/** Bare numbers are days only if nothing else is, and they neither count up from 1 nor follow their text. */
function withoutCounters(columns: Draft[]): Draft[] {
  const isNumbers = (column: Draft): boolean =>
    column.use === 'date' && shareOf(column.body, isBareNumber) > 0.7;
  const longest = Math.max(...columns.map(({ body }) => body.length));
  const hasDays = columns.some(
    (column) => holdsDays(column) && !isNumbers(column) && column.body.length > longest / 3,
  );
  const isAlone = columns.filter(({ use }) => use === 'date').length === 1;
  return columns.map((column, index) => {
    if (!isNumbers(column)) return column;
    const counts =
      column.body.length < 20 && column.body.every(({ text }, place) => Number(text) === place + 1);
    const trails = columns.slice(0, index).some(({ use }) => use === 'what');
    const isCounter =
      hasDays ||
      (column.topic !== 'date' &&
        isAlone &&
        (counts || trails || column.headers.some((header) => !isDate(header))));
    return isCounter ? { ...column, use: 'unused' } : column;
  });
}

/** Of several columns of days, each is about what its header names, unless one is plainly the row's date. */
function withDatesTold(columns: Draft[]): Draft[] {
  const days = columns.filter(holdsDays);
  const isMain = ({ topic, headers }: Draft): boolean =>
    headers.length === 0 ||
    topic === 'start' ||
    (topic === 'date' && !headers.some(({ text }) => namesAnOccasion(text)));
  const main = days.find((column) => isMain(column) && column.qualifiers.length === 0);
  return columns.map((column) => {
    const isSecond = column.headers.length === 0 && columns[columns.indexOf(column) - 1] === main;
    if (days.indexOf(column) > 0 && (column.topic === 'end' || isSecond))
      return { ...column, use: 'end-date' };
    if (
      days.filter(({ topic }) => topic !== 'end').length < 2 ||
      !days.includes(column) ||
      column === main ||
      column.qualifiers.length > 0
    )
      return column;
    const isDeadline = column.headers.some(({ text }) => namesDeadline(text));
    return main
      ? { ...column, use: isDeadline ? 'deadline' : 'note' }
      : { ...column, qualifiers: column.headers };
  });
}

/** A price beside a deadline is the thing to hand in. */
function withSumsOwed(columns: Draft[]): Draft[] {
  const isDue = columns.some(
    ({ use, headers }) => use === 'date' && headers.some(({ text }) => namesDeadline(text)),
  );
  return columns.map((column) => (isDue && column.topic === 'cost' ? { ...column, use: 'bring' } : column));
}

/** The headers of an upper tier that each stand over the same labels, as two trips over "Date" and "Time". */
function repeatedGroupsIn(tier: Field[], labels: Field[]): Field[] {
  const labelsUnder = (header: Field): string =>
    labels
      .filter((label, index) => tier[index] === header && label !== header)
      .map(({ topic }) => topic)
      .join();
  return groupBy(
    filledIn(tier).filter((header) => labelsUnder(header).includes(',')),
    labelsUnder,
  )
    .filter(({ length }) => length > 1)
    .flat();
}

/** Gives each column its use, from its headers and its contents. */
export function readColumns(panel: Panel, depth: number, caption: string): Column[] {
  const headerRows = panel.rows.slice(0, depth).filter((row) => unique(row).length > 1);
  const entryRows = panel.rows.slice(depth).filter((row) => filledIn(row).length > 1);
  const groups = headerRows.slice(0, -1).flatMap((row) => repeatedGroupsIn(row, headerRows.at(-1)!));
  const drafts = transpose(panel.rows).map((_, index): Draft => {
    const headers = filledIn(headerRows.map((row) => row[index]!)).reverse();
    const body = valuesIn(entryRows.map((row) => row[index]!));
    const topic = headers.find((header) => header.topic)?.topic;
    const isCorner = shareOf(body, isDate) > 0.5 && headers.every(isDate);
    const qualifiers = headers.filter(
      (header) => !isCorner && (isQualifier(header) || groups.includes(header)),
    );
    const draft = { headers, body, topic, qualifiers };
    return { ...draft, use: plainUse(draft) };
  });
  const steps = [withEventsNamed, withoutCounters, withDatesTold, withSumsOwed];
  const told = steps.reduce((columns, step) => step(columns), withTextTold(drafts, panel, caption));
  return told.map(({ use = 'note', headers, qualifiers }) => ({ use, headers, qualifiers }));
}

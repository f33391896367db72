import { recognise } from '../../language/index.ts';
import { namesAThing, type Topic } from '../../language/tables/index.ts';
import { range, shareOf, unique } from '../../layout/collections.ts';
import {
  type Content,
  type Field,
  filledIn,
  isBareNumber,
  isDate,
  type Matrix,
  transpose,
} from './fields.ts';
import type { Panel } from './panels.ts';

export type Use = 'date' | 'end-date' | 'time' | 'who' | 'what' | 'bring' | 'meal' | 'note' | 'unused';

export interface Column {
  use: Use;
  /** Its headers, nearest first. */
  headers: Field[];
  /**
   * The headers that set it apart from columns of the same use: a class, a time of day, a weekday, an event.
   * A column that has any is read as an entry of its own; one that has none applies to its whole row.
   */
  qualifiers: Field[];
}

const MOST_HEADER_ROWS = 3;
const USE_BY_TOPIC: Partial<Record<Topic, Use>> = {
  date: 'date',
  time: 'time',
  'former-date': 'note',
  week: 'unused',
  who: 'who',
  what: 'what',
  'part-of-day': 'what',
  bring: 'bring',
  meal: 'meal',
  note: 'note',
};

const values = (fields: Field[]): Field[] => filledIn(fields).filter(({ content }) => content !== 'ditto');
const mostly = (fields: Field[], content: Content): boolean =>
  shareOf(values(fields), (field) => field.content === content) > 0.5;
const namesADay = (field: Field): boolean =>
  isDate(field) && (field.point?.month === undefined || field.point.day !== undefined);

/** The header is the rows above the first dated one; with no dates, the rows that are labels. */
export function headerDepth(rows: Matrix): number {
  const columns = transpose(rows);
  const dated = range(0, columns.length).filter((index) => shareOf(values(columns[index]!), isDate) >= 0.5);
  const isHeader = (row: Field[], index: number): boolean => {
    const fields = filledIn(row);
    if (
      fields.length === 1 &&
      row.length > 1 &&
      fields[0]!.topic === undefined &&
      (index === 0 || !row.some(isDate))
    )
      return index === 0 && !namesADay(fields[0]!) && isHeader(rows[1] ?? [], 1) && rows.length > 2;
    const qualifies = (field: Field): boolean => field.topic !== undefined || field.content !== 'text';
    const isAcross = fields.filter(isDate).length >= 3 && !mostly(rows[index + 1] ?? [], 'date');
    if (dated.length > 0) {
      const dates = dated.map((column) => row[column]!);
      const isCorner =
        index === 0 &&
        dates.every(
          (field) =>
            field.point?.day !== undefined &&
            columns[dated[0]!]!.slice(1).every((below) => below.point?.day === undefined),
        );
      if (isAcross || (isCorner && shareOf(fields, qualifies) > 0.5 && rows.length > 2)) return true;
      const isMonths = !columns[dated[0]!]!.some(namesADay);
      const hasMonthColumn = dated.length > 1 || isMonths;
      return (
        !dates.some(hasMonthColumn ? isDate : namesADay) &&
        (index === 0 ||
          shareOf(fields, qualifies) > 0.5 ||
          row.some((field, column) => field === rows[index - 1]![column]))
      );
    }
    const isTier = index === 0 || unique(rows[index - 1]!).length < row.length;
    return (
      isTier &&
      (shareOf(fields, ({ topic }) => topic !== undefined) >= 0.5 || (index === 0 && mostly(row, 'who')))
    );
  };
  const depth = rows
    .slice(0, Math.min(MOST_HEADER_ROWS, rows.length - 1))
    .findIndex((row, index) => !isHeader(row, index));
  return depth < 0 ? Math.min(MOST_HEADER_ROWS, rows.length - 1) : depth;
}

/** Contents decide where they are plain, and the header where they are not. */
function useOf(headers: Field[], body: Field[]): Use | undefined {
  const topic = headers.find((header) => header.topic)?.topic;
  const isNumbers = shareOf(values(body), ({ text }) => /^[\d\W]{1,5}$/.test(text)) > 0.5;
  if (values(body).length === 0) return 'unused';
  if (topic === 'former-date' || (isNumbers && topic && ['who', 'week', 'note', 'time'].includes(topic)))
    return USE_BY_TOPIC[topic];
  if (mostly(body, 'date')) return topic === 'end' ? 'end-date' : 'date';
  if (mostly(body, 'time')) return topic === 'end' ? 'note' : 'time';
  if (topic === 'week' || topic === 'start' || topic === 'end') return topic === 'start' ? 'time' : undefined;
  if (topic)
    return topic === 'date' &&
      values(body).length > 2 &&
      !body.some(({ text }) => recognise(text).dates.length > 0)
      ? undefined
      : USE_BY_TOPIC[topic];
  return mostly(body, 'who') && !headers.some(({ content }) => content === 'who') ? 'who' : undefined;
}

const isQualifier = (header: Field): boolean =>
  header.topic === 'part-of-day' ||
  ['who', 'time', 'date'].includes(header.content) ||
  (header.content === 'text' && recognise(header.text).audiences.some(({ loose }) => !loose));

/** Bare numbers beside real dates, or counting up from 1, number the weeks or the rows. */
function withoutCounters(columns: Column[], bodies: Field[][]): Column[] {
  const isNumbers = (index: number): boolean => shareOf(values(bodies[index]!), isBareNumber) > 0.8;
  const hasDays = columns.some(
    ({ use }, index) =>
      use === 'date' &&
      !isNumbers(index) &&
      shareOf(values(bodies[index]!), ({ point }) => point?.day !== undefined) > 0.5,
  );
  return columns.map((column, index) => {
    if (column.use !== 'date' || !isNumbers(index)) return column;
    const numbers = values(bodies[index]!);
    const counts = numbers.every(({ text }, place) => Number(text) === place + 1) && numbers.length < 20;
    const isLabelled = column.headers.some(({ topic }) => topic === 'date');
    const isAlone = columns.filter(({ use }) => use === 'date').length === 1;
    const trails = columns.slice(0, index).some(({ use }) => use === 'what');
    return hasDays || (!isLabelled && isAlone && (counts || trails)) ? { ...column, use: 'unused' } : column;
  });
}

/** With several columns of full dates, each is about what its header names, unless one is plainly the date. */
function withDatesTold(columns: Column[], bodies: Field[][]): Column[] {
  const full = columns.filter(
    ({ use }, index) =>
      use === 'date' && shareOf(values(bodies[index]!), ({ point }) => point?.day !== undefined) > 0.5,
  );
  if (full.length < 2) return columns;
  const main = full.find(
    ({ headers }) =>
      headers.some(({ topic }) => topic === 'date' || topic === 'start') && !headers.some(isQualifier),
  );
  return columns.map((column) => {
    if (!full.includes(column) || column === main) return column;
    return main || column.headers.length === 0
      ? { ...column, use: column === full[0] && !main ? 'date' : 'note' }
      : { ...column, qualifiers: column.headers };
  });
}

/** Gives each column its use, from its headers and its contents. */
export function readColumns({ rows, isTurned }: Panel, depth: number, captionTopic?: Topic): Column[] {
  const isEntry = (row: Field[]): boolean => filledIn(row).length > 1;
  const bodies = transpose(rows).map((column) =>
    column.filter((_, index) => index >= depth && isEntry(rows[index]!)),
  );
  const headerRows = rows.slice(0, depth).filter((row) => unique(row).length > 1);
  const headers = bodies.map((_, index) => filledIn(headerRows.map((row) => row[index]!)).reverse());
  const uses = bodies.map((body, index) => useOf(headers[index]!, body));

  const open = range(0, uses.length).filter((index) => !uses[index] && !headers[index]!.some(isQualifier));
  const isNamed = uses.some((use, index) => use === 'what' && !headers[index]!.some(isQualifier));
  const hasLanes = uses.some((use, index) => use !== 'date' && headers[index]!.some(isQualifier));
  const onlyWhen = uses.every((use) => !use || ['date', 'time', 'unused'].includes(use));
  const areLanes = open.length > 1 && !isNamed && (isTurned || (onlyWhen && depth > 0));
  const things =
    shareOf(values(bodies.filter((_, index) => !uses[index]).flat()), ({ text }) => namesAThing(text)) > 0.6;
  const subject: Use = !isNamed && (things || captionTopic === 'bring') ? 'bring' : 'what';

  const columns = uses.map((use, index): Column => {
    const above = headers[index]!;
    const qualifiers =
      use === 'date' && !above.some(({ content }) => content === 'who') ? [] : above.filter(isQualifier);
    if (use) return { use, headers: above, qualifiers };
    if (qualifiers.length > 0) return { use: isNamed ? 'note' : subject, headers: above, qualifiers };
    if (areLanes)
      return {
        use: subject,
        headers: above,
        qualifiers:
          above.length > 0
            ? above
            : [rows[0]![index]!].map((field) => ({ ...field, text: `${index}`, content: 'nothing' })),
      };
    return {
      use: index === open[0] && !isNamed ? (hasLanes ? 'what' : subject) : 'note',
      headers: above,
      qualifiers,
    };
  });
  const named = columns.some(({ use }) => use === 'what' || use === 'bring');
  const stand = named
    ? undefined
    : columns.find(({ use, headers }) => use === 'note' && /^$/.test('') && headers.length >= 0);
  return withDatesTold(
    withoutCounters(
      columns.map((column) =>
        column === stand && depth > 0 && rows.length > 2 ? { ...column, use: 'what' } : column,
      ),
      bodies,
    ),
    bodies,
  );
}

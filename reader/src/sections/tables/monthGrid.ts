import { recogniseWhen } from '../../language/index.ts';
import { isInitialOf, writeDate } from '../../language/tables/index.ts';
import { best, groupBy, range, unique } from '../../layout/collections.ts';
import { runOf } from '../../layout/lines.ts';
import { runsOf } from '../../layout/passage.ts';
import { type Field, fieldOf, filledIn, isFilled, type Matrix, partOf } from './fields.ts';

const WEEK = 7;

/** A day's box: the number printed in its corner, and what else it says. */
interface DayBox {
  field: Field;
  number?: number;
  rest: Field;
}

function readBox(field: Field): DayBox {
  const lines = runsOf(field.passage);
  const corners = [
    lines[0]?.words[0],
    lines[0]?.words.at(-1),
    lines.at(-1)?.words.length === 1 ? lines.at(-1)!.words[0] : undefined,
  ];
  const word = corners.find(
    (corner) =>
      corner && /^\d{1,2}(?:\p{Ll}{2}|\/[23]\d|\.)?$/u.test(corner.text) && !/[ap]m$/.test(corner.text),
  );
  if (!word) return { field, rest: field };
  const others = lines
    .map(({ words }) => words.filter((other) => other !== word))
    .filter((words) => words.length > 0);
  return { field, number: parseInt(word.text, 10), rest: partOf(field, others.map(runOf)) };
}

/** The weekday of each column, if the row names them in order; a name or two may be unreadable. */
function weekdaysOf(row: Field[]): number[] | undefined {
  const names = (field: Field, weekday: number): boolean =>
    (field.point?.weekday === weekday && field.point.day === undefined) || isInitialOf(field.text, weekday);
  const orders = range(0, WEEK).map((first) => row.map((_, column) => (first + column) % WEEK));
  const matches = (order: number[]): number =>
    row.filter((field, column) => names(field, order[column]!)).length;
  const order = best(orders, matches)!;
  return matches(order) >= 3 ? order : undefined;
}

/** The rows of each week: some calendars print a row of numbers, then a row of events. */
function weeksOf(rows: Matrix): DayBox[][][] {
  const boxes = new Map(unique(rows.flat()).map((field) => [field, readBox(field)]));
  const read = rows.map((row) => row.map((field) => boxes.get(field)!));
  const isNumbersOnly = (row: DayBox[]): boolean =>
    row.some(({ number }) => number) && row.every(({ rest }) => !isFilled(rest));
  const isUnnumbered = (row: DayBox[]): boolean => row.filter(({ number }) => number).length < 2;
  const paired =
    read.filter((row, index) => index > 0 && isUnnumbered(row) && isNumbersOnly(read[index - 1]!)).length > 1;
  const weeks: DayBox[][][] = [];
  for (const row of read) {
    if (paired && weeks.length > 0 && !isNumbersOnly(row)) weeks.at(-1)!.push(row);
    else weeks.push([row]);
  }
  return weeks;
}

/**
 * Rewrites a month grid as a list of dates and events. Days are counted from the grid's shape, anchored by the
 * numbers that agree with it, so an unread or misread number costs nothing.
 */
export function monthGridToList(
  matrix: Matrix,
  monthAbove: (captions: Field[]) => { month: number; year?: number } | undefined,
): Matrix | undefined {
  const width = matrix[0]?.length ?? 0;
  if (width < 5 || width > WEEK + 1) return undefined;
  const top = matrix.slice(0, 3).findIndex(weekdaysOf) + 1;
  const weeks = weeksOf(matrix.slice(top));
  const places = weeks.flatMap((rows, week) =>
    rows.flatMap((row, line) => row.map((box, column) => ({ box, line, place: week * WEEK + column }))),
  );
  const numbered = places.filter(({ box, line }) => box.number !== undefined && line === 0);
  const agreeing =
    best(
      groupBy(numbered, ({ box, place }) => box.number! - place),
      (group) => group.length,
    ) ?? [];
  const weekCount = unique(agreeing.map(({ place }) => Math.floor(place / WEEK))).length;
  if (agreeing.length < (top > 0 ? 4 : 8) || weekCount < 2 || agreeing.length < 0.4 * numbered.length)
    return undefined;

  const offset = agreeing[0]!.box.number! - agreeing[0]!.place;
  const captions = filledIn(matrix.slice(0, Math.max(0, top - 1)).flat());
  const month = monthAbove([
    ...captions,
    ...places
      .map(({ box }) => box.field)
      .filter((field) => field.content === 'date' && field.point?.day === undefined),
  ]);
  const weekdays = top > 0 ? weekdaysOf(matrix[top - 1]!) : undefined;

  const entries = groupBy(places, ({ box }) => box).flatMap((covered): Matrix => {
    const { box } = covered[0]!;
    const days = covered.map(({ place }) => place + offset);
    const isOwn = (day: number): boolean => day >= 1 && day <= lengthOf(month);
    const dates = unique([days[0]!, days.at(-1)!]).map((day) =>
      dayText(day, month, weekdays?.[(day - offset) % WEEK]),
    );
    const isNumbered =
      box.number !== undefined &&
      dates.some((date) => recogniseWhen(date).dates[0]?.points[0]?.day === box.number);
    const event =
      isNumbered || (box.number !== undefined && box.field.passage.lines[0]!.length === 1)
        ? box.rest
        : box.field;
    if (!isFilled(event) || event.content === 'date') return [];
    if (!isNumbered && !days.every(isOwn) && covered[0]!.line === 0) return [[event, event]];
    return [[fieldOf(event.passage, box.field.frame, dates.join(' - ')), event]];
  });
  return [...captions.map((caption) => [caption, caption]), ...entries];
}

type Month = { month: number; year?: number } | undefined;

/** A leap year stands in for an unknown one. */
const dateIn = (month: NonNullable<Month>, day: number): Date =>
  new Date(Date.UTC(month.year ?? 2001, month.month - 1, day));
const lengthOf = (month: Month): number =>
  month ? dateIn({ ...month, month: month.month + 1 }, 0).getUTCDate() : 31;

function dayText(day: number, month: Month, weekday: number | undefined): string {
  if (!month) return writeDate({ weekday, day });
  const date = dateIn(month, day);
  return writeDate({
    weekday,
    day: date.getUTCDate(),
    month: date.getUTCMonth() + 1,
    year: month.year && date.getUTCFullYear(),
  });
}

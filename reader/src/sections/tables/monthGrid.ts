import { centreX, enclose } from '../../geometry.ts';
import type { DatePoint } from '../../language/index.ts';
import { isInitialOf, isMonthName, writeDate } from '../../language/tables/index.ts';
import { best, groupBy, range, splitBefore, unique } from '../../layout/collections.ts';
import { boxAround, linesOf, runOf } from '../../layout/lines.ts';
import { cellPassage, runsOf } from '../../layout/passage.ts';
import type { Word } from '../../text/types.ts';
import {
  type Field,
  fieldOf,
  filledIn,
  grainOf,
  isDate,
  isFilled,
  type Matrix,
  partOf,
  transpose,
} from './fields.ts';

const WEEK = 7;
const DAY_NUMBER = /^\d{1,2}(?:(?![ap]m)\p{Ll}{2}|\/[23]\d|\.)?$/u;

/** The number in a corner of a day's box. */
function numberIn({ passage: { lines } }: Field): Word | undefined {
  const [first = [], last = []] = [lines[0], lines.at(-1)];
  return [first[0], first.at(-1), ...(last.length === 1 ? last : [])].find(
    (word) => word && DAY_NUMBER.test(word.text),
  );
}

/** The weekday of each column, if the row names them in order; a few names may be unreadable. */
function weekdaysOf(row: Field[]): number[] | undefined {
  const names = (field: Field, weekday: number): boolean =>
    (grainOf(field) === 'weekday' && field.point?.weekday === weekday) || isInitialOf(field.text, weekday);
  const orders = range(0, WEEK).map((first) => row.map((_, column) => (first + column) % WEEK));
  const matches = (order: number[]): number =>
    row.filter((field, column) => names(field, order[column]!)).length;
  const order = best(orders, matches)!;
  return matches(order) >= 3 ? order : undefined;
}

function merge(fields: Field[]): Field {
  const filled = unique(fields).filter(({ passage }) => passage.lines.length > 0);
  if (filled.length === 0 || unique(fields).length === 1) return fields[0]!;
  const frame = enclose(fields.map((field) => field.frame));
  const lines = linesOf(filled.flatMap(({ passage }) => runsOf(passage)));
  return fieldOf(cellPassage(lines, filled[0]!.passage.page, frame), frame);
}

/** With no rulings, numbers set right and events set left look like two columns to a weekday. */
function withColumnPerWeekday(matrix: Matrix): Matrix {
  const header = matrix
    .slice(0, 3)
    .find((row) => row.filter((field) => grainOf(field) === 'weekday').length >= 5);
  const names = filledIn(header ?? []);
  if (!header || header.length <= WEEK + 1 || names.length > WEEK) return matrix;
  const nearest = (column: Field[]): Field | undefined => {
    const x = centreX(boxAround(filledIn(column).map(({ passage }) => passage)));
    return best(names, ({ passage }) => -Math.abs(centreX(passage.box) - x));
  };
  return transpose(groupBy(transpose(matrix), nearest).map((columns) => transpose(columns).map(merge)));
}

/** Some calendars give each week a row of numbers and then rows of events. */
const withRowPerWeek = (rows: Matrix): Matrix =>
  splitBefore(rows, (row) =>
    row.some((field) => numberIn(field) && field.passage.lines[0]!.length === 1),
  ).map((week) => transpose(week).map((day) => (day.slice(1).some(isFilled) ? merge(day) : day[0]!)));

/** A day's box, and how many days after the grid's first box it comes. */
interface Place {
  field: Field;
  index: number;
}

const placesIn = (weeks: Matrix): Place[] =>
  weeks.flatMap((row, week) => row.map((field, column) => ({ field, index: week * WEEK + column })));
const offsetOf = ({ field, index }: Place): number => parseInt(numberIn(field)!.text, 10) - index;

/** The most boxes whose numbers count on from one another. */
function agreeingIn(weeks: Matrix): Place[] {
  const numbered = placesIn(weeks).filter(({ field }) => numberIn(field));
  return best(groupBy(numbered, offsetOf), ({ length }) => length) ?? [];
}

/** Days before the 1st and past the month's end fall in its neighbours. */
function dateOf(day: number, { month, year }: DatePoint): DatePoint {
  if (month === undefined) return { day: day > 0 && day <= 31 ? day : undefined };
  const date = new Date(Date.UTC(year ?? 2001, month - 1, day));
  return { day: date.getUTCDate(), month: date.getUTCMonth() + 1, year: year && date.getUTCFullYear() };
}

/** What a box says besides its number, be that right or misread, and a month's name beside it. */
function eventIn(field: Field, days: DatePoint[]): Field {
  const number = numberIn(field);
  const isCorner = (line: Word[]): boolean =>
    line.includes(number!) &&
    (line.length === 1 || days.some(({ day }) => day === parseInt(number!.text, 10)));
  const lines = field.passage.lines.map((line, index) => {
    if (isCorner(line))
      return line.filter((word) => word !== number && !(line.length === 2 && isMonthName(word.text)));
    return index === 0 && line.length === 1 && line[0]!.text.length <= 2 && !/^\p{Lu}{2}/u.test(line[0]!.text)
      ? []
      : line;
  });
  return partOf(field, lines.filter(({ length }) => length > 0).map(runOf));
}

/**
 * Rewrites a month grid as a list of dates and events. Days are counted from the grid's shape, anchored by the
 * numbers that agree with it, so an unread or misread number costs nothing.
 */
export function monthGridToList(printed: Matrix, monthAbove: DatePoint | undefined): Matrix | undefined {
  const matrix = withColumnPerWeekday(printed);
  const width = matrix[0]?.length ?? 0;
  if (width < 5 || width > WEEK + 1) return undefined;
  const top = matrix.slice(0, 3).findIndex(weekdaysOf) + 1;
  const weeks = best(
    [matrix.slice(top), withRowPerWeek(matrix.slice(top))],
    (rows) => agreeingIn(rows).length,
  )!;
  const agreeing = agreeingIn(weeks);
  const spread = (keyOf: (index: number) => number): number =>
    unique(agreeing.map(({ index }) => keyOf(index))).length;
  const isGrid = spread((index) => index % WEEK) >= 3 && spread((index) => Math.floor(index / WEEK)) >= 2;
  if (!isGrid || agreeing.length < (top > 0 ? 4 : 8)) return undefined;

  const offset = offsetOf(agreeing[0]!);
  const weekdays = top > 0 ? weekdaysOf(matrix[top - 1]!) : undefined;
  const captions = filledIn(matrix.slice(0, Math.max(0, top - 1)).flat());
  const month =
    matrix.flat().find((field) => isDate(field) && grainOf(field) === 'month')?.point ?? monthAbove ?? {};

  const rows = groupBy(placesIn(weeks), ({ field }) => field).flatMap((places): Matrix => {
    const { field } = places[0]!;
    const days = places.map(({ index }) => ({
      ...dateOf(index + offset, month),
      weekday: weekdays?.[index % WEEK],
    }));
    const event = eventIn(field, days);
    if (!isFilled(event) || isDate(event) || event.content === 'tick') return [];
    // The spare boxes around the month hold notes, unless they are numbered as a neighbouring month's days.
    const isSpare = !numberIn(field) && days.some(({ day, month: own }) => !day || own !== month.month);
    if (isSpare) return [[partOf(event, []), event]];
    const text = unique([days[0]!, days.at(-1)!])
      .map(writeDate)
      .join(' - ');
    return [[fieldOf(event.passage, field.frame, text), event]];
  });
  return [...captions.map((caption) => [caption, caption]), ...rows];
}

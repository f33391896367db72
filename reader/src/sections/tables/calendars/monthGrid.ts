import { centreX } from '../../../geometry.ts';
import type { DatePoint } from '../../../language/index.ts';
import { isInitialOf } from '../../../language/tables/index.ts';
import { best, groupBy, range, splitBefore, unique } from '../../../layout/collections.ts';
import { boxAround } from '../../../layout/lines.ts';
import { grainOf } from '../dates.ts';
import { type Field, filledIn, isFilled, linesIn, type Matrix, mergeFields, transpose } from '../fields.ts';
import { type DayBox, dayBoxesToList, numberIn } from './dayBoxes.ts';

const WEEK = 7;
/** Columns at the sides, for the weeks' numbers, themes or notes. */
const MOST_SIDE_COLUMNS = 2;

interface Place {
  box: Field;
  week: number;
  column: number;
}

const names = (field: Field, weekday: number): boolean =>
  (grainOf(field) === 'weekday' && field.point?.weekday === weekday) || isInitialOf(field.text, weekday);

/** The weekday of each column, if the row names them in order; a few names may be unreadable. */
function weekdaysOf(row: Field[]): number[] | undefined {
  const orders = range(0, WEEK).map((first) => row.map((_, column) => (first + column) % WEEK));
  const matches = (order: number[]): number =>
    row.filter((field, column) => names(field, order[column]!)).length;
  const order = best(orders, matches)!;
  return matches(order) >= 3 ? order : undefined;
}

/** With no rulings, numbers set right and events set left look like two columns to a weekday. */
function withColumnPerWeekday(matrix: Matrix): Matrix {
  const header = matrix
    .slice(0, 3)
    .find((row) => row.filter((field) => grainOf(field) === 'weekday').length >= 5);
  const titles = filledIn(header ?? []);
  if (!header || header.length <= WEEK + 1 || titles.length > WEEK) return matrix;
  const nearest = (column: Field[]): Field | undefined => {
    const x = centreX(boxAround(filledIn(column).map(({ passage }) => passage)));
    return best(titles, ({ passage }) => -Math.abs(centreX(passage.box) - x));
  };
  return transpose(groupBy(transpose(matrix), nearest).map((columns) => transpose(columns).map(mergeFields)));
}

/** Some calendars give each week a row of numbers and then rows of events. */
const withRowPerWeek = (rows: Matrix): Matrix =>
  splitBefore(rows, (row) => row.some((box) => numberIn(box) && box.passage.lines[0]!.length === 1)).map(
    (week) => transpose(week).map((day) => (day.slice(1).some(isFilled) ? mergeFields(day) : day[0]!)),
  );

const placesIn = (weeks: Matrix): Place[] =>
  weeks.flatMap((row, week) => row.map((box, column) => ({ box, week, column })));

/** The day of the grid's first box, going by the number in this one. */
const offsetOf = ({ box, week, column }: Place): number => numberIn(box) - week * WEEK - column;

/** The sets of boxes whose numbers count on from one another, largest first. */
const agreeingIn = (weeks: Matrix): Place[][] =>
  groupBy(
    placesIn(weeks).filter(({ box }) => numberIn(box)),
    offsetOf,
  ).sort((a, b) => b.length - a.length);

/** Days before the 1st and past the month's end fall in its neighbours. */
function dateOf(day: number, { month, year }: DatePoint): DatePoint {
  if (month === undefined) return { day: day > 0 && day <= 31 ? day : undefined };
  const date = new Date(Date.UTC(year ?? 2001, month - 1, day));
  return { day: date.getUTCDate(), month: date.getUTCMonth() + 1, year: year && date.getUTCFullYear() };
}

/** The first box that prints its month beside its number, as term planners do, and the day that it names. */
function anchorAmong(agreeing: Place[][]): { offset: number; month: DatePoint } | undefined {
  const places = agreeing.filter(({ length }) => length > 2).flat();
  return places
    .sort((a, b) => a.week - b.week || a.column - b.column)
    .flatMap((place) => {
      const { point } = linesIn(place.box)[0]!;
      return point?.day && point.month ? { offset: offsetOf(place), month: point } : [];
    })[0];
}

/** Counts on from week to week, and skips whole weeks where the numbers show that the grid does. */
function datesOf(weeks: Matrix, offset: number, month: DatePoint): DatePoint[][] {
  let first = offset - WEEK;
  return weeks.map((row) => {
    const matches = (start: number): number =>
      row.filter((box, column) => numberIn(box) === dateOf(start + column, month).day).length;
    const starts = [1, 2, 3, 4, 0].map((count) => first + count * WEEK);
    first = best(starts, (start) => matches(start) + (start === starts[0] ? 1.5 : 0))!;
    return row.map((_, column) => dateOf(first + column, month));
  });
}

/**
 * Rewrites a month grid as a list of dates and events. Days are counted from the grid's shape, anchored by the
 * numbers that agree with it, so an unread or misread number costs nothing.
 */
export function monthGridToList(printed: Matrix, monthAbove: DatePoint | undefined): Matrix | undefined {
  const matrix = withColumnPerWeekday(printed);
  const width = matrix[0]?.length ?? 0;
  if (width < 5 || width > WEEK + MOST_SIDE_COLUMNS) return undefined;
  const top = matrix.slice(0, 3).findIndex(weekdaysOf) + 1;
  const body = matrix.slice(top);
  const weeks = best([body, withRowPerWeek(body)], (rows) => agreeingIn(rows)[0]?.length ?? 0)!;
  const agreeing = agreeingIn(weeks);
  const [counted = []] = agreeing;
  const spread = (axis: 'week' | 'column'): number => unique(counted.map((place) => place[axis])).length;
  if (spread('column') < 3 || spread('week') < 2 || counted.length < (top > 0 ? 4 : 8)) return undefined;

  const header = matrix[top - 1];
  const weekdays = header && weekdaysOf(header);
  const isAtSide = (column: number): boolean =>
    weekdays !== undefined &&
    !names(header![column]!, weekdays[column]!) &&
    counted.filter((place) => place.column === column).length < 2 &&
    (column === 0 || column === width - 1);
  const anchor = anchorAmong(agreeing);
  const title = matrix.flat().find((field) => grainOf(field) === 'month')?.point ?? monthAbove;
  const month = anchor
    ? { ...anchor.month, year: title?.month === anchor.month.month ? title?.year : undefined }
    : (title ?? {});
  const dates = datesOf(weeks, anchor?.offset ?? offsetOf(counted[0]!), month);

  const days = placesIn(weeks).map(({ box, week, column }): DayBox => {
    const date = { ...dates[week]![column], weekday: weekdays?.[column] };
    // Boxes around the month are spare, unless they are numbered as a neighbouring month's days.
    const isSpare = !numberIn(box) && (!date.day || (!anchor && date.month !== month.month));
    return isSpare || isAtSide(column) ? { box, week } : { box, week, date };
  });
  const captions = filledIn(matrix.slice(0, Math.max(0, top - 1)).flat());
  return [...captions.map((caption) => [caption, caption]), ...dayBoxesToList(days)];
}

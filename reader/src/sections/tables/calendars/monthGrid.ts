import { centreX } from '../../../geometry.ts';
import { type DatePoint, recognise } from '../../../language/index.ts';
import { isInitialOf, isMonthName, saysNothingMore, writeDate } from '../../../language/tables/index.ts';
import { best, groupBy, range, splitBefore, unique } from '../../../layout/collections.ts';
import { boxAround, lineText, runOf } from '../../../layout/lines.ts';
import { wordsOf } from '../../../layout/passage.ts';
import type { Word } from '../../../text/types.ts';
import { grainOf } from '../dates.ts';
import {
  blankAt,
  type Field,
  fieldOf,
  filledIn,
  isDate,
  isFilled,
  linesIn,
  type Matrix,
  mergeFields,
  partOf,
  transpose,
} from '../fields.ts';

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

/** A column of week numbers would pass for days. */
function withoutWeekColumn(matrix: Matrix): Matrix {
  const hasOne = matrix.slice(0, 3).some(([first]) => first?.topic === 'week' || first?.topic === 'date');
  return hasOne ? matrix.map((row) => row.slice(1)) : matrix;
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
  return transpose(groupBy(transpose(matrix), nearest).map((columns) => transpose(columns).map(mergeFields)));
}

/** Some calendars give each week a row of numbers and then rows of events. */
const withRowPerWeek = (rows: Matrix): Matrix =>
  splitBefore(rows, (row) =>
    row.some((field) => numberIn(field) && field.passage.lines[0]!.length === 1),
  ).map((week) => transpose(week).map((day) => (day.slice(1).some(isFilled) ? mergeFields(day) : day[0]!)));

interface Place {
  field: Field;
  week: number;
  column: number;
}

const placesIn = (weeks: Matrix): Place[] =>
  weeks.flatMap((row, week) => row.map((field, column) => ({ field, week, column })));

/** The day of the grid's first box, going by the number in this one. */
const offsetOf = ({ field, week, column }: Place): number =>
  parseInt(numberIn(field)!.text, 10) - week * WEEK - column;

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

/** A misread number, or the day's place in a rota, such as "B" or "Day 2". */
function isLabelOfDay(line: Word[]): boolean {
  const { rest, times, audiences } = recognise(lineText(line));
  return (
    times.length + audiences.length === 0 &&
    /^(?:\S{0,2}|\p{L}{3} \d)$/u.test(lineText(line)) &&
    saysNothingMore(rest)
  );
}

/** What a box says besides its number, be that right or misread, and a month's name beside it. */
function eventIn(field: Field, days: DatePoint[]): Field {
  const number = numberIn(field);
  const isCorner = (line: Word[]): boolean =>
    line.includes(number!) &&
    (line.length === 1 || days.some(({ day }) => day === parseInt(number!.text, 10)));
  const lines = field.passage.lines.map((line) =>
    isCorner(line)
      ? line.filter((word) => word !== number && !(line.length === 2 && isMonthName(word.text)))
      : line,
  );
  const start = lines.findIndex((line) => !isLabelOfDay(line));
  return partOf(
    field,
    lines
      .slice(start < 0 ? lines.length : start)
      .filter(({ length }) => length > 0)
      .map(runOf),
  );
}

interface Day {
  box: Field;
  week: number;
  date: DatePoint;
  isSpare: boolean;
}

/** A row of date and event for each text in the grid. One that lies across several days runs from the first to the last. */
function daysToRows(days: Day[]): Matrix {
  const told = groupBy(days, ({ box }) => box).flatMap((covered) => {
    const event = eventIn(
      covered[0]!.box,
      covered.map(({ date }) => date),
    );
    return isFilled(event) && !isDate(event) && event.content !== 'tick'
      ? covered.map((day) => ({ ...day, event }))
      : [];
  });
  const isSameText = (a: Field, b: Field): boolean =>
    a.text === b.text && wordsOf(a.passage)[0] === wordsOf(b.passage)[0];
  return groupBy(told, ({ event }) => told.find((other) => isSameText(other.event, event))).map((covered) => {
    const { event, box } = covered[0]!;
    if (covered.some(({ isSpare }) => isSpare)) return [blankAt(event), event];
    // No box is merged down the weeks: there, a photo has lost a ruling.
    const last = covered.findLast(({ week }) => week === covered[0]!.week)!;
    const text = unique([covered[0]!.date, last.date]).map(writeDate).join(' - ');
    return [fieldOf(event.passage, box.frame, text), event];
  });
}

/** A box that prints its month beside its number, as term planners do, and the day that it names. */
function anchorIn(weeks: Matrix): { offset: number; month: DatePoint } | undefined {
  const numbered = placesIn(weeks).filter(({ field }) => numberIn(field));
  const anchors = numbered.flatMap((place) => {
    const { point } = linesIn(place.field)[0]!;
    const isBorneOut = numbered.filter((other) => offsetOf(other) === offsetOf(place)).length > 2;
    return point?.day && point.month && isBorneOut ? [{ offset: offsetOf(place), month: point }] : [];
  });
  return anchors[0];
}

/** Counts on from week to week, and skips whole weeks where the numbers show that the grid does. */
function datesOf(weeks: Matrix, offset: number, month: DatePoint): DatePoint[][] {
  let first = offset - WEEK;
  return weeks.map((row) => {
    const matches = (start: number): number =>
      row.filter(
        (field, column) => parseInt(numberIn(field)?.text ?? '', 10) === dateOf(start + column, month).day,
      ).length;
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
  const matrix = withColumnPerWeekday(withoutWeekColumn(printed));
  const width = matrix[0]?.length ?? 0;
  if (width < 5 || width > WEEK + 1) return undefined;
  const top = matrix.slice(0, 3).findIndex(weekdaysOf) + 1;
  const weeks = best(
    [matrix.slice(top), withRowPerWeek(matrix.slice(top))],
    (rows) => agreeingIn(rows).length,
  )!;
  const agreeing = agreeingIn(weeks);
  const spread = (axis: 'week' | 'column'): number => unique(agreeing.map((place) => place[axis])).length;
  const isGrid = spread('column') >= 3 && spread('week') >= 2;
  if (!isGrid || agreeing.length < (top > 0 ? 4 : 8)) return undefined;

  const anchor = anchorIn(weeks);
  const weekdays = top > 0 ? weekdaysOf(matrix[top - 1]!) : undefined;
  const captions = filledIn(matrix.slice(0, Math.max(0, top - 1)).flat());
  const title =
    matrix.flat().find((field) => isDate(field) && grainOf(field) === 'month')?.point ?? monthAbove;
  const month = anchor
    ? { ...anchor.month, year: title?.month === anchor.month.month ? title?.year : undefined }
    : (title ?? {});
  const dates = datesOf(weeks, anchor?.offset ?? offsetOf(agreeing[0]!), month);

  const days = placesIn(weeks).map(({ field, week, column }): Day => {
    const date = { ...dates[week]![column], weekday: weekdays?.[column] };
    // The spare boxes around the month hold notes, unless they are numbered as a neighbouring month's days.
    const isSpare = !numberIn(field) && (!date.day || (!anchor && date.month !== month.month));
    return { box: field, week, date, isSpare };
  });
  return [...captions.map((caption) => [caption, caption]), ...daysToRows(days)];
}

import { heightOf } from '../../../geometry.ts';

import { neighbours, shareOf } from '../../../layout/collections.ts';
import { type Column, hasUse, isShared, mostly, type Use } from '../columns/column.ts';
import { grainOf } from '../dates.ts';
import {
  blankAt,
  type Field,
  fieldOf,
  isBareNumber,
  isEmpty,
  isFilled,
  isScanned,
  type Matrix,
} from '../fields.ts';

/** Whether a date sits halfway down the lines beside it, in a row with no ruling or padding. */
function isCentredIn(row: Field[], { passage: { lines, box }, frame }: Field): boolean {
  const isInset = Math.min(box.top - frame.top, frame.bottom - box.bottom) > 0.4 * heightOf(box);
  return (
    lines.length === 1 &&
    isInset &&
    row.some(({ passage }) => passage.lines.length > 1 && passage.box.top <= frame.top)
  );
}

/** Spreads each date over as many blank rows below as above it, in a table that centres dates on their rows. */
export function withCentredDates(rows: Matrix, columns: Column[]): Matrix {
  const column = columns.findIndex(({ use }) => use === 'date');
  const dates = rows.flatMap((row) => row[column] ?? []);
  if (!dates.some((date, index) => (index === 0 && !isFilled(date)) || isCentredIn(rows[index]!, date)))
    return rows;

  const spread: Field[] = [];
  dates.forEach((date, index) => {
    const blanks = index - spread.length;
    if (isFilled(date) && blanks >= 0) spread.push(...Array<Field>(2 * blanks + 1).fill(date));
  });
  const fits =
    spread.length === rows.length && dates.every((date, index) => !isFilled(date) || date === spread[index]);
  return fits ? rows.map((row, index) => row.with(column, spread[index]!)) : rows;
}

/** In a list of every day, a number that a photo has lost or misread is the one between its neighbours. */
export function withDaysCounted(rows: Matrix, columns: Column[]): Matrix {
  const column = columns.findIndex((each) => each.use === 'date' && mostly(each, isBareNumber));
  const days = rows.map((row) => Number(row[column]?.text || NaN));
  if (shareOf(neighbours(days), ([day, next]) => next === day + 1) < 0.6) return rows;
  return rows.map((row, index) => {
    const day = (days[index - 1] ?? NaN) + 1;
    if (days[index] === day || days[index + 1] !== day + 1) return row;
    const { passage } = rows[index - 1]![column]!;
    return row.with(column, fieldOf(passage, row[column]!.frame, String(day)));
  });
}

/** The same words said again, which is not the same as one merged cell. */
const repeated = (upper: Field, { frame, doubt }: Field): Field => ({
  ...upper,
  frame,
  doubt: doubt ?? upper.doubt,
  passage: { ...upper.passage },
});

/** A photo can lose a lone digit, and then its row only looks as if it shared the day above. */
const mayHaveLostDigit = (upper: Field): boolean => isBareNumber(upper) && isScanned(upper);

/** In a column that shares its dates by merging cells, a blank is half of a merged cell that a fold has cut. */
const mergesItsCells = ({ body }: Column): boolean => body.some(({ isMergedDown }) => isMergedDown);

/** Fills each ditto mark from the row above, and each blank that stands for "the same". */
export function filledFromAbove(row: Field[], above: Field[], columns: Column[]): Field[] {
  const says = (...uses: Use[]): boolean =>
    row.some(
      (field, index) => isFilled(field) && field.content !== 'ditto' && uses.includes(columns[index]!.use),
    );

  return row.map((field, index): Field => {
    const [upper, column] = [above[index]!, columns[index]!];
    if (field.content === 'ditto') return repeated(upper, field);
    if (!isEmpty(field) || !isFilled(upper) || !isShared(column)) return field;

    const leadsRow = !row.slice(0, index).some(isFilled);
    if (column.use === 'date' && (!says('date') || (leadsRow && grainOf(upper) === 'month'))) {
      const isDoubtful =
        mayHaveLostDigit(upper) ||
        hasUse(columns.slice(0, index), 'what') ||
        (isScanned(upper) && mergesItsCells(column));
      return isDoubtful ? { ...upper, doubt: 'neighbour' } : upper;
    }
    if (leadsRow && (column.use === 'who' || column.use === 'what')) return upper;
    const lacksEvent = column.use === 'what' && says('time', 'who') && !says('what', 'note');
    return lacksEvent ? { ...repeated(upper, field), doubt: 'neighbour' } : field;
  });
}

/** A row's day numbers alone: the best guess for the row before it, if that one's has been lost. */
export const daysIn = (row: Field[], columns: Column[]): Field[] =>
  row.map((field, index) =>
    columns[index]!.use === 'date' && mayHaveLostDigit(field) ? field : blankAt(field),
  );

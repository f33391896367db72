import { shareOf } from '../../../layout/collections.ts';
import { runsOf } from '../../../layout/passage.ts';
import { grainOf, startsWithItsDay } from '../dates.ts';
import {
  blankAt,
  type Field,
  filledIn,
  isDate,
  isFilled,
  type Matrix,
  partOf,
  transpose,
} from '../fields.ts';

const boxesIn = (fields: Field[]): Field[] =>
  filledIn(fields).filter((field) => grainOf(field) !== 'weekday');

/** Parts a box into the day on its first line, if it has one there, and what follows. */
function splitBox(field: Field): [day: Field, rest: Field] {
  const lines = runsOf(field.passage);
  const [day, rest] = [partOf(field, lines.slice(0, 1)), partOf(field, lines.slice(1))];
  const isMisread = day.content === 'text' && /^(?=.*\d)\S{1,6}$/.test(day.text);
  return (grainOf(day) === 'day' || grainOf(day) === 'weekday' || isMisread) && !isDate(rest)
    ? [day, rest]
    : [blankAt(field), field];
}

/** Rewrites a grid whose every box starts with its own date as a list of dates and events. */
export function datedBoxesToList(matrix: Matrix): Matrix | undefined {
  const isDated = (column: Field[]): boolean =>
    shareOf(boxesIn(column), ({ text }) => startsWithItsDay(text)) > 0.7;
  if (shareOf(transpose(matrix), isDated) < 0.8) return undefined;
  const list = boxesIn(matrix.flat()).map(splitBox);
  return list.filter((row) => row.every(isFilled)).length > 1 ? list : undefined;
}

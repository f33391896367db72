import { shareOf } from '../../../layout/collections.ts';
import { runsOf } from '../../../layout/passage.ts';
import {
  type Field,
  filledIn,
  grainOf,
  isDate,
  isFilled,
  type Matrix,
  partOf,
  transpose,
} from '../fields.ts';

/** Parts a box into the day on its first line and what follows. */
function splitBox(field: Field): [day: Field, rest: Field] | undefined {
  const lines = runsOf(field.passage);
  const [day, rest] = [partOf(field, lines.slice(0, 1)), partOf(field, lines.slice(1))];
  return isDate(day) && grainOf(day) === 'day' && !isDate(rest) ? [day, rest] : undefined;
}

/** Rewrites a grid whose every box starts with its own date as a list of dates and events. */
export function datedBoxesToList(matrix: Matrix): Matrix | undefined {
  const isDated = (column: Field[]): boolean =>
    shareOf(
      filledIn(column).filter((field) => grainOf(field) !== 'weekday'),
      (field) => !!splitBox(field),
    ) > 0.7;
  const boxes = filledIn(matrix.flat()).filter((field) => grainOf(field) !== 'weekday');
  const withEvents = boxes.filter((field) => isFilled(splitBox(field)?.[1] ?? partOf(field, [])));
  if (withEvents.length < 2 || shareOf(transpose(matrix), isDated) < 0.8) return undefined;
  return boxes.map((field) => splitBox(field) ?? [partOf(field, []), field]);
}

import { heightOf } from '../../../geometry.ts';
import { shareOf, splitBefore } from '../../../layout/collections.ts';
import { endsSentence, startsInLowerCase } from '../../../layout/lines.ts';
import { runsOf, wordsOf } from '../../../layout/passage.ts';
import type { Column } from '../columns/column.ts';
import { areTwoDates } from '../dates.ts';
import {
  breaksBetween,
  type Field,
  filledIn,
  isDate,
  isFilled,
  type Matrix,
  mergeFields,
  transpose,
} from '../fields.ts';

/** Padding above its text shows that a cell starts afresh. */
function isInOwnBox({ passage, frame }: Field, upper: Field): boolean {
  const [word] = wordsOf(passage);
  return (
    passage.page === upper.passage.page &&
    word !== undefined &&
    word.box.top - frame.top > 0.3 * heightOf(word.box)
  );
}

const joined = (groups: Matrix[]): Matrix => groups.map((rows) => transpose(rows).map(mergeFields));

/** Whether a field only finishes the text above it, overleaf or in a table with no rulings. */
function finishes(field: Field, upper: Field, { use }: Column): boolean {
  const [line, next] = [runsOf(upper.passage).at(-1), runsOf(field.passage)[0]];
  if (!next || field === upper) return true;
  if (!line || use === 'date' || use === 'time' || line.words.length < 3) return false;
  const isOverflow =
    line.words.length > 5 &&
    next.words.length < 3 &&
    !endsSentence(upper.text) &&
    !breaksBetween(line, next, upper.frame);
  return !isInOwnBox(field, upper) && (startsInLowerCase(next) || isOverflow);
}

export function withWrappedRowsJoined(rows: Matrix, columns: Column[]): Matrix {
  const isWrap = (row: Field[], above: Field[]): boolean =>
    row.some((field, index) => field !== above[index] && isFilled(field)) &&
    row.every((field, index) => finishes(field, above[index]!, columns[index]!));
  return joined(splitBefore(rows, (row, above) => !isWrap(row, above)));
}

/** With no rulings, a date that wraps beside a text that wraps looks like two rows, each with half a date. */
export function withWrappedDatesJoined(rows: Matrix): Matrix {
  const column = transpose(rows).findIndex((fields) => shareOf(filledIn(fields), isDate) > 0.5);
  const dates = filledIn(rows.flatMap((row) => row[column] ?? []));
  // Bare days under a month in the corner are whole.
  if (shareOf(dates, ({ point }) => point?.month !== undefined) < 0.4) return rows;
  const isWrap = (row: Field[], above: Matrix): boolean => {
    const [upper, lower] = [mergeFields(above.map((fields) => fields[column]!)), row[column]!];
    const hasText = (fields: Field[]): boolean => fields.some((field) => isFilled(field) && !isDate(field));
    return (
      [upper, lower].every(({ point }) => point !== undefined) &&
      [above[0]!, row].every(hasText) &&
      !areTwoDates(upper, lower) &&
      !isInOwnBox(lower, upper)
    );
  };
  return joined(splitBefore(rows, (row, _, above) => !isWrap(row, above)));
}

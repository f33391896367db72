import { heightOf } from '../../../geometry.ts';
import { splitBefore } from '../../../layout/collections.ts';
import { endsSentence, startsInLowerCase } from '../../../layout/lines.ts';
import { runsOf } from '../../../layout/passage.ts';
import type { Column } from '../columns/column.ts';
import { breaksBetween, type Field, isFilled, type Matrix, mergeFields, transpose } from '../fields.ts';

/** Whether a field only finishes the text above it, overleaf or in a table with no rulings. */
function finishes(field: Field, upper: Field, { use }: Column): boolean {
  const [line, next] = [runsOf(upper.passage).at(-1), runsOf(field.passage)[0]];
  if (!next || field === upper) return true;
  if (!line || use === 'date' || use === 'time' || line.words.length < 3) return false;
  const isInOwnBox =
    field.passage.page === upper.passage.page && next.box.top - field.frame.top > 0.3 * heightOf(next.box);
  const isOverflow =
    line.words.length > 5 &&
    next.words.length < 3 &&
    !endsSentence(upper.text) &&
    !breaksBetween(line, next, upper.frame);
  return !isInOwnBox && (startsInLowerCase(next) || isOverflow);
}

export function withWrappedRowsJoined(rows: Matrix, columns: Column[]): Matrix {
  const isWrap = (row: Field[], above: Field[]): boolean =>
    row.some((field, index) => field !== above[index] && isFilled(field)) &&
    row.every((field, index) => finishes(field, above[index]!, columns[index]!));
  return splitBefore(rows, (row, above) => !isWrap(row, above)).map((group) =>
    transpose(group).map(mergeFields),
  );
}

/** Repairs to a table's cells, rows and columns that only their words can show the need of. */
import { inSetsOf, shareOf, splitBefore, unique } from '../../../layout/collections.ts';
import { runsOf } from '../../../layout/passage.ts';
import {
  type Field,
  filledIn,
  isDate,
  isEmpty,
  isLabel,
  linesIn,
  loneFieldIn,
  type Matrix,
  namesADay,
  partOf,
  transpose,
} from '../fields.ts';
import { splitBeside } from '../rows/stacked.ts';
import { withWrappedDatesJoined } from '../rows/wrapped.ts';
import { isLabelRow } from './headers.ts';

/** Drops a column that is only the other half of its neighbour's merged cells. */
export function withoutSplitColumns(matrix: Matrix): Matrix {
  const differs = (column: Field[], left: Field[]): boolean =>
    column.some((field, row) => field !== left[row]);
  return transpose(splitBefore(transpose(matrix), differs).map(([column]) => column!));
}

/** Rewrites a form that sets two labels and their values on each row, with one to a row. */
function withPairsStacked(matrix: Matrix): Matrix {
  const labelled = transpose(matrix).map((column) => shareOf(filledIn(column), isLabel) > 0.5);
  if (labelled.length !== 4 || labelled.some((isLabels, index) => isLabels !== (index % 2 === 0)))
    return matrix;
  return matrix.flatMap((row) => (row[2] === row[1] ? [row.slice(0, 2)] : [row.slice(0, 2), row.slice(2)]));
}

/** After a header such as "Grade", a bare "2" or "K-1" is a class, and no day. */
function withClassesKnown(matrix: Matrix): Matrix {
  const isCode = ({ text }: Field): boolean => /^(?:K|\d{1,2})(?: ?[,&–-] ?\d{1,2})*$/.test(text);
  const classes = new Map(
    [...matrix.slice(0, 2), ...transpose(matrix)]
      .map(filledIn)
      .filter(([label, ...values]) => label?.topic === 'who' && shareOf(values, isCode) > 0.7)
      .flatMap((line) => line.filter(isCode))
      .map((field): [Field, Field] => [field, { ...field, content: 'who', point: undefined }]),
  );
  return matrix.map((row) => row.map((field) => classes.get(field) ?? field));
}

/** Gives each label of a form its own row, and lets a title that is centred over the values span its row. */
function withLabelsParted(matrix: Matrix): Matrix {
  if (matrix[0]?.length !== 2) return matrix;
  const rows = matrix.flatMap((row) => {
    const labels = linesIn(row[0]!);
    const areLabels = labels.every(isLabel) && labels.some(({ topic }) => topic === 'date');
    return labels.length > 1 && areLabels ? splitBeside(row, labels) : [row];
  });
  const firstLabel = rows.find(([label]) => isLabel(label!))?.[0]!.text;
  if (firstLabel === undefined) return rows;
  return rows.map((row, index) => {
    const title = rows[index + 1]?.[0]!.text === firstLabel ? loneFieldIn(row) : undefined;
    return title ? [title, title] : row;
  });
}

/** Rewrites columns that each go name, date, name, date as one list, so that no date heads the name below it. */
function withNamedDatesListed(matrix: Matrix): Matrix {
  const top = matrix.length % 2;
  const pairs = inSetsOf(2, matrix.slice(top));
  const isNamedDates = ([names = [], dates = []]: Matrix): boolean =>
    !names.some(namesADay) && dates.some(isDate) && filledIn(dates).every(namesADay);
  if (pairs.length < 2 || !pairs.every(isNamedDates) || matrix[0]!.some(namesADay)) return matrix;
  return transpose(matrix).flatMap((column) => [
    ...column.slice(0, top).map((title) => [title, title]),
    ...inSetsOf(2, column.slice(top)),
  ]);
}

/** Parts the header from the first entry, where a photo has lost the ruling between them. */
function withHeaderParted(matrix: Matrix): Matrix {
  const [top = [], ...others] = matrix;
  if (top.some(isEmpty) || unique(top).length < top.length) return matrix;
  if (shareOf(top, ({ passage }) => passage.lines.length > 1) < 0.6) return matrix;
  const labels = top.map((field) => partOf(field, runsOf(field.passage).slice(0, 1)));
  const values = top.map((field) => partOf(field, runsOf(field.passage).slice(1)));
  return isLabelRow(labels) && values.some(namesADay) ? [labels, values, ...others] : matrix;
}

export const mended = (matrix: Matrix): Matrix =>
  [
    withClassesKnown,
    withWrappedDatesJoined,
    withHeaderParted,
    withNamedDatesListed,
    withPairsStacked,
    withLabelsParted,
  ].reduce((rows, mend) => mend(rows), matrix);

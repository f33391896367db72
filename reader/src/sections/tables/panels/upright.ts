import { unique } from '../../../layout/collections.ts';
import { blankAt, type Field, filledIn, isDate, isLabel, type Matrix, transpose } from '../fields.ts';
import { headerDepth, withMisreadingsDoubted } from './headers.ts';

/** A part of a table with one set of headers, which run across it while its dates run down. */
export interface Panel {
  /** Cells above it that span its whole width. */
  titles: Field[];
  head: Matrix;
  body: Matrix;
  /** It was printed the other way round. */
  isTurned: boolean;
}

/** The largest share of any one line that passes, less for a short line, which proves little. */
const bestShare = (lines: Matrix, passes: (field: Field) => boolean): number =>
  Math.max(
    0,
    ...lines
      .map(filledIn)
      .map((fields) => Math.max(0, fields.filter(passes).length - 0.5) / Math.max(2, fields.length)),
  );

/** How well a matrix reads as labels across the top, with one kind of thing down each column. */
function fitAsList(rows: Matrix): number {
  const columns = transpose(rows);
  const classes = bestShare(columns, ({ content }) => content === 'who');
  const areLabelled = rows[0]?.[0]?.topic === 'who' && rows[1]?.[0]?.content === 'who';
  return (
    1.5 * bestShare(columns, isDate) +
    bestShare(rows.slice(0, 2), isLabel) +
    (areLabelled ? 1 : 0.4) * classes
  );
}

export function upright(matrix: Matrix): Panel {
  const top = Math.max(
    0,
    matrix.findIndex((row) => unique(row).length > 1),
  );
  const printed = matrix.slice(top);
  // A band across the table says nothing of which way it runs.
  const divided = printed.filter((row) => unique(row).length > 1);
  const isTurned = fitAsList(transpose(divided)) > fitAsList(divided);
  const rows = isTurned ? transpose(printed) : printed;
  const depth = headerDepth(rows);
  const head = rows.slice(0, depth);
  // A header that is merged with the blank below it is no value.
  const body = rows
    .slice(depth)
    .map((row) => row.map((field, column) => (field === head.at(-1)?.[column] ? blankAt(field) : field)));
  return {
    titles: filledIn(matrix.slice(0, top).flat()),
    head: head.map(withMisreadingsDoubted),
    body,
    isTurned,
  };
}

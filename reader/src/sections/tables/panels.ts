import { recognise } from '../../language/index.ts';
import { range, shareOf, splitBefore, unique } from '../../layout/collections.ts';
import {
  type Field,
  filledIn,
  grainOf,
  isBareNumber,
  isDate,
  isFilled,
  type Matrix,
  transpose,
  wordCount,
} from './fields.ts';

const LONGEST_ENTRY = 30;

const isLabel = (field: Field): boolean => field.topic !== undefined && !isDate(field);

/** A row that names the columns. */
export function isLabelRow(row: Field[]): boolean {
  const fields = filledIn(row);
  return fields.filter(isLabel).length >= 2 && shareOf(fields, isLabel) > 0.5 && !fields.some(isDate);
}

/** A row that gives each column its date. */
function isDateRow(row: Field[]): boolean {
  const fields = filledIn(row);
  const dates = fields.filter((field) => isDate(field) && !isBareNumber(field));
  const areAlike = unique(dates.map(grainOf)).length < dates.length;
  return areAlike && dates.length >= Math.max(fields.length - 1, Math.min(3, fields.length));
}

/** Notes and announcements that are set in a row of the table, but are not part of it. */
export function isProseRow(row: Field[]): boolean {
  return (
    !row.some(isDate) &&
    filledIn(row).some((field) => {
      const spansTable = row.filter((other) => other === field).length > Math.max(1, 0.6 * row.length);
      const isSentence =
        wordCount(field.text) > 12 && (recognise(field.text).dates.length > 0 || /\.$/.test(field.text));
      return spansTable && (isSentence || wordCount(field.text) > LONGEST_ENTRY);
    })
  );
}

/** Cuts where the columns get new headers. A title just above a header goes with it. */
function splitAtHeaders(matrix: Matrix): Matrix[] {
  const dateRows = matrix.map(isDateRow);
  const hasDatesAcross = dateRows.includes(true) && shareOf(dateRows, Boolean) <= 0.5;
  const entryRows = range(0, matrix.length).filter(
    (row) => matrix[row]!.some(isDate) && filledIn(matrix[row]!).length > 1,
  );
  const isHeader = (index: number): boolean =>
    hasDatesAcross
      ? dateRows[index]! &&
        dateRows.slice(0, index - 1).includes(true) &&
        matrix[index - 1]!.filter(
          (field) => isDate(field) && grainOf(field) === grainOf(matrix[index]!.findLast(isDate)!),
        ).length < 2
      : isLabelRow(matrix[index]!) &&
        entryRows.some((row) => row < index) &&
        entryRows.some((row) => row > index);
  const isTitle = (row: Field[]): boolean =>
    unique(row).length < row.length &&
    (filledIn(row).length === 1 || (hasDatesAcross && row.some((field) => grainOf(field) === 'month')));
  const cuts = range(1, matrix.length)
    .filter(isHeader)
    .map((index) => matrix[isTitle(matrix[index - 1]!) ? index - 1 : index]);
  return splitBefore(matrix, (row) => cuts.includes(row));
}

/** Cuts a run of label-and-value cards, at each title between them or where their first label comes again. */
function splitCards(matrix: Matrix): Matrix[] {
  const labels = matrix.filter((row) => unique(row).length > 1).map(([first]) => first!);
  if (shareOf(labels, isLabel) < 0.7 || labels.filter(({ topic }) => topic === 'date').length < 2)
    return [matrix];
  return splitBefore(matrix, (row, _, card) => {
    const started = card.filter((other) => unique(other).length > 1).map(([first]) => first!);
    return started.length > 1 && (unique(row).length === 1 || row[0]!.text === started[0]!.text);
  });
}

/** Drops a column that is only the other half of its neighbour's merged cells. */
const withoutSplitColumns = (matrix: Matrix): Matrix =>
  transpose(
    splitBefore(transpose(matrix), (column, left) => column.some((field, row) => field !== left[row])).map(
      ([column]) => column!,
    ),
  );

/** Cuts two lists that share a frame: dates and their events, then dates and their events again. */
function splitSideBySide(matrix: Matrix): Matrix[] {
  const columns = transpose(matrix);
  const holdsDates = columns.map((column) => shareOf(filledIn(column), isDate) > 0.6);
  const holdsText = columns.map(
    (column) => shareOf(filledIn(column), ({ content }) => content === 'text') > 0.5,
  );
  const used = range(0, columns.length).filter((index) => columns[index]!.some(isFilled));
  const period = range(2, Math.floor(used.length / 2) + 1).find(
    (size) =>
      used.length % size === 0 &&
      used.slice(0, size).some((index) => holdsDates[index]) &&
      used.every((index, place) => holdsDates[index] === holdsDates[used[place % size]!]) &&
      range(0, used.length / size).every((part) =>
        used.slice(part * size, (part + 1) * size).some((index) => holdsText[index]),
      ) &&
      (!isLabelRow(matrix[0]!) ||
        used.every((index, place) => matrix[0]![index]!.topic === matrix[0]![used[place % size]!]!.topic)),
  );
  if (!period) return [matrix];
  return splitBefore(used, (_, __, part) => part.length === period).map((part) =>
    transpose(part.map((index) => columns[index]!)),
  );
}

/** Rewrites a form that sets two labels and their values on each row, with one to a row. */
function withPairsStacked(matrix: Matrix): Matrix {
  const labelled = transpose(matrix).map((column) => shareOf(filledIn(column), isLabel) > 0.5);
  if (labelled.length !== 4 || labelled.some((isLabels, index) => isLabels !== (index % 2 === 0)))
    return matrix;
  return matrix.flatMap((row) => (row[2] === row[1] ? [row.slice(0, 2)] : [row.slice(0, 2), row.slice(2)]));
}

/** How well a matrix reads as labels across the top, with one kind of thing down each column. */
function fitAsList(matrix: Matrix): number {
  const columns = transpose(matrix).map(filledIn);
  const bestColumn = (passes: (field: Field) => boolean): number =>
    Math.max(
      0,
      ...columns.map(
        (column) =>
          (column.filter(passes).length / Math.max(2, column.length)) *
          (column.filter(passes).length > 1 ? 1 : 0.5),
      ),
    );
  const labels = Math.max(
    0,
    ...matrix
      .slice(0, 2)
      .map(
        (row) =>
          (filledIn(row).filter(isLabel).length / Math.max(2, filledIn(row).length)) *
          (filledIn(row).filter(isLabel).length > 1 ? 1 : 0.5),
      ),
  );
  return 1.5 * bestColumn(isDate) + labels + 0.4 * bestColumn(({ content }) => content === 'who');
}

/** A part of a table with one set of headers. */
export interface Panel {
  rows: Matrix;
  /** It was printed with its dates or its labels running the other way. */
  isTurned: boolean;
}

export const matrixToPanels = (matrix: Matrix): Matrix[] =>
  splitSideBySide(withPairsStacked(matrix))
    .flatMap(splitAtHeaders)
    .flatMap(splitCards)
    .map(withoutSplitColumns)
    .flatMap(splitSideBySide);

/** Turns a panel so that its dates run down and its labels across. */
export function upright(matrix: Matrix): Panel {
  const turned = transpose(matrix);
  const isTurned = fitAsList(turned) > fitAsList(matrix);
  return { rows: isTurned ? turned : matrix, isTurned };
}

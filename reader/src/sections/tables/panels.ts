import { recognise } from '../../language/index.ts';
import { range, shareOf, splitBefore, unique } from '../../layout/collections.ts';
import {
  type Field,
  filledIn,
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

function isDateRow(row: Field[]): boolean {
  const fields = filledIn(row);
  const sameForm = (field: Field): string =>
    Object.entries(field.point ?? {})
      .filter(([, value]) => value !== undefined)
      .map(([key]) => key)
      .sort()
      .join();
  const dates = fields.filter((field) => isDate(field) && !isBareNumber(field));
  return (
    dates.length >= 2 &&
    dates.length >= fields.length - 1 &&
    unique(dates.map(sameForm)).length < dates.length &&
    (dates.length >= 3 || dates.length === fields.length)
  );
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

/** Cuts where the columns get new headers. A caption just above a header goes with it. */
function splitAtHeaders(matrix: Matrix): Matrix[] {
  const isCaption = (row: Field[] | undefined): boolean =>
    !!row && filledIn(row).length === 1 && unique(row).length < row.length;
  const starts = range(1, matrix.length).filter((index) => {
    const [row, above] = [matrix[index]!, matrix[index - 1]!];
    const earlier = matrix.slice(0, index);
    if (isDateRow(row))
      return !isDateRow(above) && earlier.some(isDateRow) && earlier.filter(isDateRow).length < 0.6 * index;
    return (
      isLabelRow(row) &&
      earlier.some((other) => other.some(isDate) && filledIn(other).length > 1) &&
      !earlier.some(isDateRow)
    );
  });
  const cuts = starts.map((index) =>
    isCaption(matrix[index - 1]) || matrix[index - 1]!.some(isMonthTitle) ? index - 1 : index,
  );
  return splitBefore(matrix, (row) => cuts.includes(matrix.indexOf(row)));
}

export const isMonthTitle = ({ content, point }: Field): boolean =>
  content === 'date' && point?.month !== undefined && point.day === undefined;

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

export const matrixToPanels = (matrix: Matrix): Matrix[] => splitAtHeaders(matrix).flatMap(splitSideBySide);

/** Turns a panel so that its dates run down and its labels across. */
export function upright(matrix: Matrix): Panel {
  const turned = transpose(matrix);
  const isTurned = fitAsList(turned) > fitAsList(matrix);
  return { rows: isTurned ? turned : matrix, isTurned };
}

import { inSetsOf, range, shareOf, splitBefore, unique } from '../../../layout/collections.ts';
import { grainOf } from '../dates.ts';
import { type Field, filledIn, isDate, isFilled, isLabel, type Matrix, transpose } from '../fields.ts';
import { isLabelRow } from './headers.ts';
import { mended, withoutSplitColumns } from './mend.ts';

const isDivided = (row: Field[]): boolean => unique(row).length > 1;

/** A row that gives each column its date. */
function isDateRow(row: Field[]): boolean {
  const fields = filledIn(row);
  const dates = fields.filter(
    (field) => isDate(field) && (field.point?.month ?? field.point?.weekday) !== undefined,
  );
  const areAlike = unique(dates.map(grainOf)).length < dates.length;
  return areAlike && dates.length >= Math.max(fields.length - 1, Math.min(3, fields.length));
}

/** The rows that head a second week or month, in a table whose dates run across. */
function laterDateRows(matrix: Matrix): number[] {
  const dateRows = range(0, matrix.length).filter((index) => isDateRow(matrix[index]!));
  if (dateRows.length > matrix.length / 2) return [];
  return dateRows.slice(1).filter((index) => {
    const grain = grainOf(matrix[index]!.findLast(isDate)!);
    const datesAbove = matrix[index - 1]!.filter((field) => isDate(field) && grainOf(field) === grain);
    return index - 1 > dateRows[0]! && datesAbove.length < 2;
  });
}

/** The rows of labels that stand between dated rows. */
function laterLabelRows(matrix: Matrix): number[] {
  const isDated = (row: Field[]): boolean => row.some(isDate) && filledIn(row).length > 1 && !isDateRow(row);
  return range(matrix.findIndex(isDated) + 1, matrix.findLastIndex(isDated)).filter(
    (index) =>
      isLabelRow(matrix[index]!) && matrix[index]!.some(({ topic }) => topic === 'date' || topic === 'start'),
  );
}

/** Cuts where the columns get new headers. A title just above a header goes with it. */
function splitAtHeaders(matrix: Matrix): Matrix[] {
  const isTitle = (row: Field[]): boolean =>
    unique(row).length < row.length &&
    (filledIn(row).length === 1 || row.every((field) => row.indexOf(field) < row.lastIndexOf(field)));
  const cuts = [...laterDateRows(matrix), ...laterLabelRows(matrix)].map(
    (index) => matrix[isTitle(matrix[index - 1]!) ? index - 1 : index],
  );
  return splitBefore(matrix, (row) => cuts.includes(row));
}

/** Cuts a run of label-and-value cards, at each title between them or where their first label comes again. */
function splitCards(matrix: Matrix): Matrix[] {
  const labelsIn = (rows: Matrix): Field[] => rows.filter(isDivided).map(([first]) => first!);
  const labels = labelsIn(matrix);
  if (shareOf(labels, isLabel) < 0.7 || labels.filter(({ topic }) => topic === 'date').length < 2)
    return [matrix];
  return splitBefore(matrix, (row, _, card) => {
    const [first, second] = labelsIn(card);
    return second !== undefined && (!isDivided(row) || row[0]!.text === first!.text);
  });
}

/** Cuts lists that share a frame: dates and their events, then dates and their events again. */
function splitSideBySide(matrix: Matrix): Matrix[] {
  const columns = transpose(matrix).filter((column) => column.some(isFilled));
  const holdsDates = (column: Field[]): boolean => shareOf(filledIn(column), isDate) > 0.6;
  const holdsText = (column: Field[]): boolean =>
    shareOf(filledIn(column), ({ content }) => content === 'text') > 0.5;
  const hasLabels = isLabelRow(matrix[0]!);
  const patternOf = (list: Matrix): string =>
    list.map((column) => [holdsDates(column), hasLabels && column[0]!.topic]).join();

  const lists = range(2, Math.floor(columns.length / 2) + 1)
    .map((width) => inSetsOf(width, columns))
    .find(
      (parts) =>
        unique(parts.map(patternOf)).length === 1 &&
        parts.every((part) => part.some(holdsDates) && part.some(holdsText)),
    );
  return lists?.map(transpose) ?? [matrix];
}

/** Cuts a table into the parts that each have one set of headers. */
export const splitIntoPanels = (matrix: Matrix): Matrix[] =>
  splitSideBySide(mended(matrix))
    .flatMap(splitAtHeaders)
    .flatMap(splitCards)
    .map(withoutSplitColumns)
    .flatMap(splitSideBySide);

import { best, groupBy, range, shareOf, unique } from '../../../layout/collections.ts';
import { grainOf } from '../dates.ts';
import {
  type Field,
  filledIn,
  isDate,
  isLabel,
  isScanned,
  type Matrix,
  transpose,
  valuesIn,
  wordCount,
} from '../fields.ts';

const MOST_HEADER_ROWS = 3;

const canHead = ({ topic, content }: Field): boolean => topic !== undefined || content === 'who';

/** A row that names the columns. */
export function isLabelRow(row: Field[]): boolean {
  const fields = filledIn(row);
  return fields.filter(isLabel).length >= 2 && shareOf(fields, isLabel) > 0.5 && !fields.some(isDate);
}

/** Whether a field is one of its column's dates, even misread; a month or a week in the corner is coarser. */
function isAmongDates(field: Field, column: Field[]): boolean {
  if (shareOf(column, isDate) <= 0.5) return false;
  if (!isDate(field))
    return field.content === 'text' && !field.topic && /^(?=.*\d).{1,15}$/s.test(field.text);
  const usual = grainOf(best(groupBy(column.filter(isDate), grainOf), ({ length }) => length)![0]!);
  const isCoarser = grainOf(field) === 'month' || (grainOf(field) === 'day' && usual === 'weekday');
  return grainOf(field) === usual || !isCoarser;
}

/** A time over times, or a class over classes. */
const isAmongItsKind = ({ content }: Field, column: Field[]): boolean =>
  (content === 'time' || content === 'who') && shareOf(column, (field) => field.content === content) > 0.6;

/** How many rows at the top are headers: those above the first date, or with no dates, those that are labels. */
export function headerDepth(rows: Matrix): number {
  const columns = transpose(rows.slice(1)).map(valuesIn);
  const hasDates = columns.some((column) => shareOf(column, isDate) > 0.5);

  function isHeader(index: number): boolean {
    const [row = [], above] = [rows[index], rows[index - 1]];
    const fields = filledIn(row);
    if (index >= Math.min(MOST_HEADER_ROWS, rows.length - 1)) return false;
    if (row.some((field, column) => isAmongDates(field, columns[column]!))) return false;
    if (fields.length < 2 && !fields[0]?.topic) return !above && isHeader(1);

    const isLikeBody = row.some((field, column) => isAmongItsKind(field, columns[column]!));
    const labels = shareOf(fields, canHead);
    if (!above)
      return isLikeBody ? labels >= 0.5 && fields.some(({ topic }) => topic) : labels >= 0.5 || hasDates;
    const isUnderTier = unique(above).length < row.length || filledIn(above).length < 2;
    const sharesCell = row.some((field, column) => field === above[column]);
    return (isUnderTier || hasDates) && (sharesCell || (labels > 0.5 && !isLikeBody));
  }
  return range(0, rows.length).find((index) => !isHeader(index)) ?? 0;
}

/** In a photo, a header that looks like its fellows, as "Year l" does, is a misread class or day like them. */
export function withMisreadingsDoubted(row: Field[]): Field[] {
  const fellows = filledIn(row).filter(({ content }) => content === 'who' || content === 'date');
  if (fellows.length < Math.max(2, filledIn(row).length / 2)) return row;
  const startOf = ({ text }: Field): string => text.slice(0, 3);
  return row.map((header, index) => {
    const isAlike = /\d/.test(header.text) || fellows.some((fellow) => startOf(fellow) === startOf(header));
    const isUnread =
      header.content === 'text' && header.said.audiences.length === 0 && wordCount(header.text) <= 3;
    return index > 0 && isAlike && isUnread && isScanned(header)
      ? { ...header, content: fellows[0]!.content, doubt: 'header' }
      : header;
  });
}

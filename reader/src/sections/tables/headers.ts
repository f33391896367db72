import { best, groupBy, range, shareOf, unique } from '../../layout/collections.ts';
import { type Field, filledIn, grainOf, isDate, type Matrix, transpose, valuesIn } from './fields.ts';

const MOST_HEADER_ROWS = 3;

const isLabel = ({ topic, content }: Field): boolean => topic !== undefined || content === 'who';

/** Whether a field is one of its column's dates; a month or a week in the corner is coarser than they are. */
function isDatedLike(field: Field, column: Field[]): boolean {
  const [usual] = best(groupBy(column.filter(isDate), grainOf), ({ length }) => length)!;
  const isCoarser = grainOf(field) === 'month' || (grainOf(field) === 'day' && grainOf(usual!) === 'weekday');
  const isMisread =
    field.content === 'text' && !field.topic && /\d/.test(field.text) && field.text.length < 16;
  return isDate(field) ? grainOf(field) === grainOf(usual!) || !isCoarser : isMisread;
}

/** How many rows at the top are headers: those above the first date, or with no dates, those that are labels. */
export function headerDepth(rows: Matrix): number {
  const bodies = transpose(rows.slice(1)).map(valuesIn);
  const dated = range(0, bodies.length).filter((index) => shareOf(bodies[index]!, isDate) > 0.5);

  const isHeader = (index: number): boolean => {
    const row = rows[index]!;
    const fields = filledIn(row);
    if (index >= Math.min(MOST_HEADER_ROWS, rows.length - 1)) return false;
    if (dated.some((column) => isDatedLike(row[column]!, bodies[column]!))) return false;
    if (fields.length < 2 && !fields[0]?.topic)
      return index === 0 && filledIn(rows[1]!).length > 1 && isHeader(1);

    const isLikeBody = row.some(
      ({ content }, column) =>
        ['time', 'who'].includes(content) &&
        shareOf(bodies[column]!, (field) => field.content === content) > 0.6,
    );
    if (index === 0)
      return shareOf(fields, isLabel) >= 0.5
        ? !isLikeBody || fields.some(({ topic }) => topic)
        : dated.length > 0 && !isLikeBody;
    const isUnderTier = unique(rows[index - 1]!).length < row.length || filledIn(rows[index - 1]!).length < 2;
    const sharesCell = row.some((field, column) => field === rows[index - 1]![column]);
    return (
      (isUnderTier || dated.length > 0) && (sharesCell || (shareOf(fields, isLabel) > 0.5 && !isLikeBody))
    );
  };
  return range(0, rows.length).find((index) => !isHeader(index)) ?? 0;
}

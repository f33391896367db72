import { heightOf, overlapY } from '../../../geometry.ts';
import type { Column } from '../columns/column.ts';
import { datesStackedIn } from '../dates.ts';
import { type Field, filledIn, isScanned } from '../fields.ts';

/** Each reaches past the other, as cells that a writer merged hardly ever do. */
const areStaggered = ({ frame: a }: Field, { frame: b }: Field): boolean =>
  overlapY(a, b) < 0.9 * Math.min(heightOf(a), heightOf(b));

/** Doubts a row whose merged cells are likelier rulings that the photo lost: they are staggered, or hold several dates. */
export function withLostRulingsDoubted(row: Field[], columns: Column[]): Field[] {
  const told = row.filter((_, index) => ['date', 'what'].includes(columns[index]!.use));
  const merged = filledIn(told).filter((field) => field.isMergedDown && isScanned(field));
  const isSuspect = (field: Field): boolean =>
    merged.some((other) => areStaggered(field, other)) ||
    (columns[row.indexOf(field)]!.use === 'date' && datesStackedIn(field).length > 1);
  return merged.some(isSuspect) ? row.map((field) => ({ ...field, doubt: 'ruling' })) : row;
}

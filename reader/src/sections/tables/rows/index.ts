import type { Column } from '../columns/column.ts';
import { isFilled, type Matrix } from '../fields.ts';
import { withCentredDates, withDaysCounted } from './blanks.ts';
import { withMarksJudged } from './marks.ts';
import { withLostRulingsDoubted } from './rulings.ts';
import { splitStackedEntries } from './stacked.ts';
import { withWrappedRowsJoined } from './wrapped.ts';

/** The rows as they were meant: one to an entry or a caption, and none blank. */
export function rowsAsMeant(body: Matrix, columns: Column[]): Matrix {
  const rows = withMarksJudged(withDaysCounted(body, columns), columns).filter((row) => row.some(isFilled));
  return withCentredDates(withWrappedRowsJoined(rows, columns), columns).flatMap((row) =>
    splitStackedEntries(withLostRulingsDoubted(row, columns), columns),
  );
}

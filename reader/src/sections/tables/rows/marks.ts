/** Ticks, crosses and ditto marks are what a photo loses or invents first, so each is judged by its company. */
import { isExShaped } from '../../../language/tables/index.ts';
import { shareOf } from '../../../layout/collections.ts';
import { type Column, holdsMarks, isShared } from '../columns/column.ts';
import { blankAt, type Field, isEmpty, isFilled, isScanned, type Matrix } from '../fields.ts';

const isDitto = (field?: Field): boolean => field?.content === 'ditto';
const isTick = ({ content }: Field): boolean => content === 'tick';

/** One character is no event, time or thing to bring, and a tick among words is none: it is a dash or a speck. */
function isSpeck(field: Field, column: Column): boolean {
  if (field.text.length > 1 || isDitto(field) || holdsMarks(column)) return false;
  return isTick(field) || ['what', 'time', 'bring'].includes(column.use);
}

/** An X is a tick, unless the table has ticks of another shape. */
function withCrosses(rows: Matrix): Matrix {
  if (shareOf(rows.flat().filter(isTick), ({ text }) => isExShaped(text)) > 0.75) return rows;
  return rows.map((row) =>
    row.map((field): Field => (isExShaped(field.text) ? { ...field, content: 'cross' } : field)),
  );
}

/** In a photo, one or two ditto marks may be dashes, and a blank among many a lost one. */
function withDittos(rows: Matrix): Matrix {
  const marks = rows.flat().filter((field) => isDitto(field) && field.text.length <= 2 && isScanned(field));
  if (marks.length < 3)
    return rows.map((row) =>
      row.map((field) => (marks.includes(field) ? { ...field, doubt: 'neighbour' } : field)),
    );
  return rows.map((row, y) =>
    row.map((field, x): Field => {
      const isAmongThem =
        [row[x - 1], row[x + 1]].some(isDitto) || [rows[y - 1]?.[x], rows[y + 1]?.[x]].every(isDitto);
      const isLost =
        isAmongThem &&
        !isFilled(field) &&
        !/[-–—\p{L}]/u.test(field.text) &&
        isFilled(rows[y - 1]?.[x] ?? field);
      return isLost ? { ...field, content: 'ditto', doubt: isEmpty(field) ? 'neighbour' : undefined } : field;
    }),
  );
}

/** Where ticks say whom a row is for, a blank beside them may be a tick that the photo lost. */
function withTicksDoubted(row: Field[], columns: Column[]): Field[] {
  const marks = row.filter((_, index) => holdsMarks(columns[index]!) && !isShared(columns[index]!));
  const isGlyph = (field: Field): boolean => field.text.length === 1 && isScanned(field);
  if (!marks.some(isEmpty) || !(marks.some(isGlyph) || marks.every(isEmpty))) return row;
  return row.map((field) => (isScanned(field) ? { ...field, doubt: 'ticks' } : field));
}

export function withMarksJudged(body: Matrix, columns: Column[]): Matrix {
  const rows = body.map((row) =>
    row.map((field, index) => (isSpeck(field, columns[index]!) ? blankAt(field) : field)),
  );
  return withDittos(withCrosses(rows)).map((row) => withTicksDoubted(row, columns));
}

import { isPartOfDay, namesAPerson, saysNothingMore, type Topic } from '../../../language/tables/index.ts';
import { shareOf } from '../../../layout/collections.ts';
import { grainOf } from '../dates.ts';
import { type Field } from '../fields.ts';

export type Use =
  | 'date'
  | 'end-date'
  /** A second event in each row, with a date of its own: a deadline, a rehearsal. */
  | 'other-event'
  | 'time'
  | 'who'
  | 'what'
  | 'bring'
  | 'meal'
  | 'note'
  | 'unused'
  /** Text that neither its header nor its contents explain; only a column that is still being read has this use. */
  | 'open';

export interface Column {
  use: Use;
  /** Nearest first. */
  headers: Field[];
  /** What the headers say that it holds. */
  topic?: Topic;
  /**
   * The headers that set it apart from columns of the same use: a class, a time of day, a weekday, an event.
   * Columns with the same qualifiers are a lane, and each lane of a row is an entry of its own.
   * A column with none applies to its whole row.
   */
  qualifiers: Field[];
  /** The values below the headers. */
  body: Field[];
}

/** Enough cells to judge a column by. */
const SAMPLE = 40;

export const mostly = ({ body }: Column, passes: (field: Field) => boolean): boolean =>
  shareOf(body.slice(0, SAMPLE), passes) > 0.5;

export const isShared = ({ qualifiers }: Column): boolean => qualifiers.length === 0;

export const holdsDays = (column: Column): boolean =>
  column.use === 'date' && mostly(column, (field) => grainOf(field) === 'day');

export const isHeaded = ({ headers }: Column, says: (text: string) => boolean): boolean =>
  headers.some(({ text }) => says(text));

export const hasUse = (columns: readonly Column[], ...uses: Use[]): boolean =>
  columns.some(({ use }) => uses.includes(use));

export const shareThat = ({ body }: Column, passes: (text: string) => boolean): number =>
  shareOf(body.slice(0, SAMPLE), ({ text }) => passes(text));

export const isOpen = (column: Column): boolean => column.use === 'open' && isShared(column);

/** It has words, and they are neither people's names nor times of day. */
export const couldName = (column: Column): boolean =>
  mostly(column, ({ text }) => !saysNothingMore(text) && !namesAPerson(text) && !isPartOfDay(text));

export const holdsMarks = (column: Column): boolean =>
  mostly(column, ({ content }) => content === 'tick' || content === 'cross');

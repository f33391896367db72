import type { Span } from '../spans.ts';

/** A day that is counted from the notice's own date. */
export type Relative =
  | { unit: 'day'; count: number }
  /** With a weekday: "this Friday" is 0, "Friday next week" 1, "last Friday" -1. */
  | { unit: 'week'; count: number }
  /** "Next Friday", which people use for the coming one and for the one after. */
  | { unit: 'next' }
  /** "The following Friday" and "the day after", counted from the date named before. */
  | { unit: 'following' }
  /** "The Friday before" and "the Monday of that week", counted back from the date named before. */
  | { unit: 'preceding' }
  | { unit: 'same-week' }
  | { unit: 'same-day' }
  /** "The second Monday of the month"; -1 is the last. */
  | { unit: 'place-in-month'; count: number };

/** As much of one day as was printed. */
export interface DatePoint {
  /** 0 is Sunday. */
  weekday?: number;
  day?: number;
  /** 1 is January. */
  month?: number;
  year?: number;
  /** It was all digits, and has been read month first; the notice may mean day first. */
  reversible?: boolean;
  relative?: Relative;
}

export interface DateMention extends Span {
  /**
   * `days` is one day or a list, `range` runs from the first point to the second, `week` is the school week
   * of its point, and `weekly` repeats on `weekdays`, between its points if it has any.
   */
  form: 'days' | 'range' | 'week' | 'weekly';
  points: DatePoint[];
  /** Nothing could be read between the two ends of its range. */
  lacksDash?: boolean;
  weekdays?: number[];
  /** Weeks from one repeat to the next. */
  interval?: number;
  /** How many weeks the repeat lasts, as in "for six weeks". */
  weeks?: number;
}

/** A point that may be something else, such as a count or a fraction, until a date beside it says otherwise. */
export type Candidate = DatePoint & { tentative?: boolean };

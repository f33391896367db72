import { splitBefore } from '../../../layout/collections.ts';
import { runOf, runsByLine } from '../../../layout/lines.ts';
import type { PageText, TextRun, Word } from '../../../text/types.ts';

const DAYS_IN_MONTH = 30;
/** Of a week's seven numbers, those that a fair photo gives. */
const FEWEST_IN_WEEK = 3;

/** The numbers that count on along a line, as the days of a week do. */
export function calendarDaysIn(runs: readonly TextRun[]): Word[] {
  const numbers = runs.flatMap(({ words }) => words.filter(({ text }) => /^(?:[12]?\d|3[01])$/.test(text)));
  const countsOn = (day: Word, previous: Word): boolean =>
    [1, 2].includes(Number(day.text) - Number(previous.text));
  return runsByLine(numbers.map((number) => runOf([number])))
    .flatMap((line) =>
      splitBefore(
        line.flatMap(({ words }) => words),
        (day, previous) => !countsOn(day, previous),
      ),
    )
    .filter(({ length }) => length >= FEWEST_IN_WEEK)
    .flat();
}

/** Whether a page shows calendars and says next to nothing of them in words, so that it must say it in colour. */
export const isColourCoded = ({ runs }: PageText, entryCount: number): boolean =>
  entryCount < Math.round(calendarDaysIn(runs).length / DAYS_IN_MONTH) / 2;

import { splitBefore, sum } from '../../../layout/collections.ts';
import { lineText, runOf, runsByLine } from '../../../layout/lines.ts';
import type { PageText } from '../../../text/types.ts';

const DAYS_IN_MONTH = 30;
/** Day numbers on one baseline that a calendar's week would hold, allowing for unread ones. */
const FEWEST_IN_WEEK = 4;

/** About how many months of day numbers the page prints, going by numbers that count on along a line. */
function monthsShownOn({ runs }: PageText): number {
  const days = runs.flatMap(({ words }) => words.filter(({ text }) => /^(?:[12]?\d|3[01])$/.test(text)));
  const weeks = runsByLine(days.map((day) => runOf([day]))).flatMap((line) =>
    splitBefore(
      line.map(({ words }) => Number(lineText(words))),
      (day, previous) => day <= previous || day > previous + 2,
    ),
  );
  return Math.round(sum(weeks.map(({ length }) => (length >= FEWEST_IN_WEEK ? length : 0))) / DAYS_IN_MONTH);
}

/** Whether a page shows calendars and says next to nothing of them in words, so that it must say it in colour. */
export const isColourCoded = (page: PageText, entryCount: number): boolean =>
  entryCount < monthsShownOn(page) / 2;

import type { TextRun } from '../../text/types.ts';
import { best, countUpTo, neighbours, splitBefore, unique } from '../collections.ts';
import {
  boxAround,
  clearance,
  endsEarly,
  isBold,
  startsInLowerCase,
  type Strip,
  stripsOf,
} from '../lines.ts';
import { isRuledBetween, type Sheet } from '../sheet.ts';

type Line = Strip<TextRun>;

/** More full lines than a wrapped row is likely to have. */
const CROWDED = 4;

export const columnAt = (edges: readonly number[], x: number): number => countUpTo(edges, x);

/** The gap above which lines are in different rows, when the table spaces its rows wider than its lines. */
function rowGap(lines: Line[], em: number): number {
  const gaps = neighbours(lines).map(([upper, lower]) => clearance(upper, lower));
  const steps = neighbours(gaps.sort((a, b) => a - b)).filter(([narrow]) => narrow < 0.65 * em);
  const [narrow, wide] = best(steps, ([narrow, wide]) => Math.min(wide, 1.2 * em) - narrow) ?? [0, 0];
  return wide - narrow > 0.22 * em ? Math.min((narrow + wide) / 2, 0.9 * em) : -Infinity;
}

/** Groups a table's lines into rows: by rulings, failing that by spacing, failing that line by line. */
export function linesToRows(runs: TextRun[], edges: number[], sheet: Sheet): TextRun[][] {
  const { em } = sheet;
  const lines = stripsOf(runs, em);
  const columnOf = ({ box }: TextRun): number => columnAt(edges, box.left);
  const isFull = ({ items }: Line): boolean =>
    columnOf(items[0]!) === 0 && unique(items.map(columnOf)).length > 1;
  const isCrowded = (group: Line[]): boolean => group.filter(isFull).length >= CROWDED;
  const columnBoxes = [0, ...edges].map((_, column) =>
    boxAround(runs.filter((run) => columnOf(run) === column)),
  );

  const wraps = (line: Line, above: Line): boolean =>
    !isFull(line) &&
    clearance(above, line) < 0.75 * em &&
    line.items.every((run) => {
      const start = above.items.findLast((other) => columnOf(other) === columnOf(run));
      const { left, right } = columnBoxes[columnOf(run)]!;
      const isNewHeading = start && isBold(run.words) && !start.words.some(({ bold }) => bold);
      return start && (startsInLowerCase(run) || !(isNewHeading || endsEarly(start, run, right - left)));
    });
  const byLine = (group: Line[]): Line[][] => splitBefore(group, (line, above) => !wraps(line, above));
  const bySpacing = (group: Line[]): Line[][] => {
    const gap = rowGap(group, em);
    const rows = splitBefore(group, (line, above) => clearance(above, line) > gap);
    return gap === -Infinity || rows.some(isCrowded) ? byLine(group) : rows;
  };

  const ruled = splitBefore(lines, (line, above) => isRuledBetween(above.box, line.box, sheet));
  const holdsRows = (group: Line[]): boolean =>
    isCrowded(group) ||
    neighbours(group).some(
      ([above, line], index) =>
        isFull(line) && clearance(above, line) > 0.7 * em && group.slice(0, index + 1).some(isFull),
    );
  const rows = ruled.flatMap((group) => (ruled.length < 3 || holdsRows(group) ? bySpacing(group) : [group]));
  // A lone text across the columns is a title, however close it stands to the lines that keep to them.
  const isTitle = ({ items, box }: Line): boolean =>
    items.length === 1 && columnAt(edges, box.right - em) > columnAt(edges, box.left);
  const meetAtTitle = (line: Line, above: Line): boolean =>
    (isTitle(above) && isFull(line)) || (isTitle(line) && isFull(above));
  return rows.flatMap((row) => splitBefore(row, meetAtTitle)).map((row) => row.flatMap(({ items }) => items));
}

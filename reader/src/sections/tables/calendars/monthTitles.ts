/** The months of a year at a glance are set out evenly, so one whose title went unread is known by its place. */
import { type Box, centreX, heightOf, overlapX, overlapY } from '../../../geometry.ts';
import { recognise } from '../../../language/index.ts';
import { writeDate } from '../../../language/tables/index.ts';
import { best, median, neighbours, range, splitBefore } from '../../../layout/collections.ts';
import { boxAround, lineText, runOf } from '../../../layout/lines.ts';
import type { TextRun } from '../../../text/types.ts';

export interface Title extends TextRun {
  month: number;
}

export const monthsBetween = (earlier: Title, later: Title): number =>
  (later.month - earlier.month + 12) % 12;

export function titlesAmong(runs: TextRun[]): Title[] {
  return runs.flatMap((run) => {
    if (run.words.length > 3 || !/\p{L}{3}/u.test(lineText(run.words))) return [];
    const { dates, rest } = recognise(lineText(run.words));
    const { month, day } = dates[0]?.points[0] ?? {};
    return dates.length === 1 && month && !day && !/\p{L}/u.test(rest) ? [{ ...run, month }] : [];
  });
}

/** A title where one should be, with a score that says that it was never read. */
function supplied({ box, month: known }: Title, months: number, drop: number): Title {
  const month = ((known + months + 11) % 12) + 1;
  const place = { ...box, top: box.top + drop, bottom: box.bottom + drop };
  return { ...runOf([{ text: writeDate({ month }), box: place, score: 0, bold: false }]), month };
}

/** The titles in columns, each from the top, with the unread ones supplied as far as the months' `area` reaches. */
export function titlesInColumns(titles: Title[], area: Box): Title[][] {
  const fromLeft = titles.toSorted((a, b) => centreX(a.box) - centreX(b.box));
  const columns = splitBefore(fromLeft, (title, left) => overlapX(title.box, left.box) < 0).map((column) =>
    column.sort((a, b) => a.box.top - b.box.top),
  );
  const runsAcross = titles.some((a) =>
    titles.some((b) => overlapY(a.box, b.box) > 0 && monthsBetween(a, b) === 1),
  );
  const step = runsAcross ? columns.length : 1;
  const pitches = columns
    .flatMap(neighbours)
    .map(([upper, lower]) => ((lower.box.top - upper.box.top) * step) / monthsBetween(upper, lower));
  const pitch = median(pitches.filter(Number.isFinite));
  if (pitch < 3 * heightOf(titles[0]!.box)) return columns;

  const rowsIn = (height: number): number => Math.max(0, Math.min(12, Math.round(height / pitch)));
  return columns.map((column) =>
    column.flatMap((title, index) => {
      const next = column[index + 1];
      const height = (next?.box.top ?? area.bottom) - title.box.top;
      const rows = Math.max(
        1,
        Math.min(rowsIn(height), next ? Math.floor(monthsBetween(title, next) / step) : 12),
      );
      return range(index === 0 ? -rowsIn(title.box.top - area.top) : 0, rows).map((row) =>
        row === 0 ? title : supplied(title, row * step, row * (next && row > 0 ? height / rows : pitch)),
      );
    }),
  );
}

/** The last title above a note in the nearest column. */
export function titleOver({ box }: TextRun, columns: Title[][]): Title | undefined {
  const x = Math.min(centreX(box), box.left + 5 * heightOf(box));
  const column = best(columns, (titles) => -Math.abs(centreX(boxAround(titles)) - x))!;
  const title = column.findLast((other) => other.box.top < box.bottom + heightOf(box) / 2);
  const pitch = median(columns.flatMap(neighbours).map(([upper, lower]) => lower.box.top - upper.box.top));
  return title && (pitch === 0 || box.top - title.box.top < 1.25 * pitch) ? title : undefined;
}

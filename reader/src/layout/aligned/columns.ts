import { heightOf, overlapY } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { best, countUpTo, median, neighbours, range, shareOf, splitBefore, unique } from '../collections.ts';
import { gapBetween, joinRuns, runOf, runsByLine, startsInLowerCase, type Strip } from '../lines.ts';

type Stretch = [from: number, to: number];

/** For each place, from left to right, how many of the stretches it lies in. */
function tally(places: number[], stretches: Stretch[]): number[] {
  const changes = places.map(() => 0);
  for (const [from, to] of stretches) {
    const [first, end] = [countUpTo(places, from), countUpTo(places, to)];
    if (first < end) changes[first]!++;
    if (first < end && end < places.length) changes[end]!--;
  }
  let count = 0;
  return changes.map((change) => (count += change));
}

/** The fewest places that part the runs of each line, where more lines have a gap than have print. */
export function columnEdges(lines: readonly TextRun[][]): number[] {
  const runs = lines.flat();
  const places = unique(runs.map(({ box }) => Math.floor(box.left) - 1)).sort((a, b) => a - b);
  const crossings = tally(
    places,
    runs.map(({ box }) => [box.left, box.right]),
  );
  let gaps = lines.flatMap((line) => neighbours(line).map(([a, b]): Stretch => [a.box.right, b.box.left]));

  const edges: number[] = [];
  while (gaps.length > 0) {
    const gains = tally(places, gaps).map((count, index) => count - 1.5 * crossings[index]!);
    const index = best(range(0, places.length), (place) => gains[place]!)!;
    if (gains[index]! <= 0) break;
    const x = places[index]!;
    edges.push(x);
    gaps = gaps.filter(([from, to]) => x <= from || x > to);
  }
  return edges.sort((a, b) => a - b);
}

/** Parts a run at a word that starts a column in the lines around it: a long entry can fill its gap. */
export function splitAtTabStops(runs: readonly TextRun[], em: number): TextRun[] {
  const lines = runsByLine(runs);
  const stops = lines.map((line) => line.slice(1).map(({ box }) => box.left));
  const stopsAt = (x: number, nearby: number[][]): number =>
    nearby.filter((lefts) => lefts.some((left) => Math.abs(left - x) < 0.4 * em)).length;

  return lines.flatMap((line, index) =>
    line.flatMap((run) =>
      splitBefore(run.words, ({ box }, previous) => {
        const above = stopsAt(box.left, stops.slice(Math.max(0, index - 3), index));
        const below = stopsAt(box.left, stops.slice(index + 1, index + 4));
        const isWide = box.left - previous.box.right > 0.45 * heightOf(box);
        return isWide ? above + below > 0 : above > 0 && below > 0 && above + below > 2;
      }).map(runOf),
    ),
  );
}

/** Rejoins runs that only a space parts: at the edge of a highlight, or stretched in justified text. */
export function withSpacesClosed(runs: readonly TextRun[], em: number): TextRun[] {
  const isSpace = (left: TextRun, right: TextRun): boolean => {
    const gap = right.box.left - left.box.right;
    if (gap < 0.45 * em || gap > 3 * em) return gap < 0.45 * em;
    const bridges = runs.filter(
      (run) =>
        run.box.left < left.box.right &&
        run.box.right > right.box.left &&
        overlapY(run.box, right.box) > -0.9 * em,
    );
    return bridges.length >= (startsInLowerCase(right) ? 1 : 2);
  };
  return runsByLine(runs)
    .flatMap((line) => splitBefore(line, (run, previous) => !isSpace(previous, run)))
    .map(joinRuns);
}

/** Where one table ends and another with other columns begins, at a lone line or a wide gap. */
export function changeOfColumns(lines: Strip<TextRun>[], em: number): number | undefined {
  const usualGap = median(neighbours(lines).map((pair) => gapBetween(...pair)));
  const divided = (some: Strip<TextRun>[]): TextRun[][] =>
    runsByLine(some.flatMap(({ items }) => items)).filter(({ length }) => length > 1);
  const clashes = (upper: TextRun[][], lower: TextRun[][]): boolean => {
    const edges = columnEdges(upper);
    return (
      shareOf(lower, (line) =>
        line.some(({ box }) => edges.some((x) => box.left < x - em && box.right > x + em)),
      ) > 0.6
    );
  };
  return range(1, lines.length).find((index) => {
    const gap = gapBetween(lines[index - 1]!, lines[index]!);
    if (gap < usualGap + (lines[index]!.items.length > 1 ? 0.8 : 0.1) * em) return false;
    const [upper, lower] = [
      divided(lines.slice(Math.max(0, index - 8), index)),
      divided(lines.slice(index, index + 4)),
    ];
    return upper.length > 1 && lower.length > 1 && (clashes(upper, lower) || clashes(lower, upper));
  });
}

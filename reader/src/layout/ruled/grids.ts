import { type Box, centreY, heightOf } from '../../geometry.ts';
import type { PageText, Ruling, TextRun } from '../../text/types.ts';
import { connectedGroups, median, splitBefore, sum } from '../collections.ts';

/** The rulings that lie along one line of a grid. */
export interface GridLine {
  at: number;
  pieces: Ruling[];
}

export interface Grid {
  verticals: GridLine[];
  horizontals: GridLine[];
}

export const isHorizontal = ({ direction }: Ruling): boolean => direction === 'horizontal';

/** Leaves out folds, which cross the whole sheet or run through print. */
export function printedRulings({ rulings, runs, width, height }: PageText): Ruling[] {
  return rulings.filter((ruling) => {
    const length = ruling.to - ruling.from;
    if (length > 0.98 * (isHorizontal(ruling) ? width : height)) return false;
    return !isHorizontal(ruling) || sum(runs.map(({ box }) => struckLength(ruling, box))) < 0.3 * length;
  });
}

function struckLength({ at, from, to }: Ruling, box: Box): number {
  const strikes = Math.abs(at - centreY(box)) < 0.3 * heightOf(box);
  return strikes ? Math.max(0, Math.min(to, box.right) - Math.max(from, box.left)) : 0;
}

/** How much of a stretch of the line is really printed, from 0 to 1. */
export function coverage(pieces: readonly Ruling[], from: number, to: number): number {
  let reached = from;
  let covered = 0;
  for (const piece of pieces.toSorted((a, b) => a.from - b.from)) {
    const end = Math.min(piece.to, to);
    covered += Math.max(0, end - Math.max(piece.from, reached));
    reached = Math.max(reached, end);
  }
  return covered / (to - from);
}

/** Whether the line's break at a place was printed so: it then stops and starts again at the lines across it. */
export function breaksCleanly({ pieces }: GridLine, place: number, across: GridLine[], em: number): boolean {
  const start = Math.max(across[0]!.at, ...pieces.map(({ to }) => to).filter((end) => end < place));
  const end = Math.min(across.at(-1)!.at, ...pieces.map(({ from }) => from).filter((from) => from > place));
  return pieces.length > 0 && [start, end].every((edge) => across.some(({ at }) => Math.abs(at - edge) < em));
}

export function meet(a: Ruling, b: Ruling, slack: number): boolean {
  if (a.direction === b.direction) {
    return Math.abs(a.at - b.at) < slack / 2 && a.from < b.to + slack && b.from < a.to + slack;
  }
  return a.at > b.from - slack && a.at < b.to + slack && b.at > a.from - slack && b.at < a.to + slack;
}

/** Close rulings are one line: a double rule, the gap between two tiles, or a bend in the paper. */
function toLines(rulings: Ruling[], em: number): GridLine[] {
  const sorted = rulings.toSorted((a, b) => a.at - b.at);
  const lines = splitBefore(
    sorted,
    ({ at }, previous, [first]) => at - previous.at > 0.75 * em || at - first!.at > em,
  );
  return lines.map((pieces) => ({ at: median(pieces.map(({ at }) => at)), pieces }));
}

/** From where to where most of the lines run. */
const reachOf = (lines: GridLine[]): [number, number] => [
  median(lines.map(({ pieces }) => Math.min(...pieces.map(({ from }) => from)))),
  -median(lines.map(({ pieces }) => -Math.max(...pieces.map(({ to }) => to)))),
];

/** An open side is closed where the lines across it end. */
function closed(lines: GridLine[], across: GridLine[], em: number): GridLine[] {
  const [start, end] = reachOf(across);
  return [
    ...(start < lines[0]!.at - em ? [{ at: start, pieces: [] }] : []),
    ...lines,
    ...(end > lines.at(-1)!.at + em ? [{ at: end, pieces: [] }] : []),
  ];
}

/** A fold runs on past both sides of the table that it crosses. */
function withoutFolds(horizontals: Ruling[], verticals: GridLine[], em: number): Ruling[] {
  const [start, end] = reachOf(toLines(horizontals, em));
  const [left, right] = [Math.min(start, verticals[0]!.at) - em, Math.max(end, verticals.at(-1)!.at) + em];
  return horizontals.filter(({ from, to }) => from > left || to < right);
}

/** Each network of rulings that cross or touch, as the lines of a grid. */
export function rulingsToGrids(rulings: readonly Ruling[], em: number): Grid[] {
  const networks = connectedGroups(rulings, (a) => rulings.filter((b) => meet(a, b, 0.7 * em)));
  return networks.flatMap((network) => {
    const verticals = toLines(
      network.filter((ruling) => !isHorizontal(ruling)),
      em,
    );
    if (verticals.length === 0) return [];
    const horizontals = toLines(withoutFolds(network.filter(isHorizontal), verticals, em), em);
    if (horizontals.length === 0) return [];
    return { verticals: closed(verticals, horizontals, em), horizontals: closed(horizontals, verticals, em) };
  });
}

export const frameOf = ({ verticals, horizontals }: Grid): Box => ({
  left: verticals[0]!.at,
  top: horizontals[0]!.at,
  right: verticals.at(-1)!.at,
  bottom: horizontals.at(-1)!.at,
});

/** The index of the row or column that holds a position. */
export const trackAt = (lines: readonly GridLine[], position: number): number =>
  Math.max(
    0,
    lines.slice(0, -1).findLastIndex(({ at }) => at <= position),
  );

export const crosses = ({ box }: TextRun, x: number, em: number): boolean =>
  box.left < x - 0.4 * em && box.right > x + 0.4 * em;

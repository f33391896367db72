import { centreX, centreY, contains } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { columnEdges } from '../aligned/columns.ts';
import { neighbours, shareOf, unique } from '../collections.ts';
import { boxAround, runsByLine, stripsOf } from '../lines.ts';
import { coverage, crosses, frameOf, type Grid, type GridLine, trackAt } from './grids.ts';

export const runsInside = (grid: Grid, runs: readonly TextRun[]): TextRun[] => {
  const frame = frameOf(grid);
  return runs.filter(({ box }) => contains(frame, centreX(box), centreY(box)));
};

/** Drops the outer rows or columns that `isMargin` picks, working inwards from both ends. */
function trim(lines: GridLine[], isMargin: (from: number, to: number) => boolean): GridLine[] {
  const kept = neighbours(lines).map(([from, to]) => !isMargin(from.at, to.at));
  return kept.includes(true) ? lines.slice(kept.indexOf(true), kept.lastIndexOf(true) + 2) : [];
}

/** Gives back a page border, a title bar or a box of prose that happens to touch the table. */
export function withoutSurroundings(grid: Grid, runs: readonly TextRun[], em: number): Grid {
  const inside = runsInside(grid, runs);
  const { left, right } = boxAround(inside);
  const dividers = grid.verticals.slice(1, -1).filter(({ at }) => at > left && at < right);
  const horizontals = trim(grid.horizontals, (top, bottom) =>
    dividers.every(({ pieces }) => coverage(pieces, top, bottom) < 0.5),
  );
  const verticals = trim(
    grid.verticals,
    (from, to) =>
      (to < left + em || from > right - em) &&
      shareOf(horizontals, ({ pieces }) => coverage(pieces, from, to) > 0.5) < 0.5,
  );
  return { verticals, horizontals };
}

/** Drops lines that divide no cell: the edge of a highlight, a badge or a picture inside one. */
export function withoutStrayLines({ verticals, horizontals }: Grid): Grid {
  const dividing = (lines: GridLine[], across: GridLine[]): GridLine[] => {
    const isWall = ({ pieces }: GridLine, from: GridLine, to: GridLine): boolean =>
      coverage(pieces, from.at, to.at) > 0.85;
    const length = across.at(-1)!.at - across[0]!.at;
    const main = across.filter(
      ({ pieces }, index) =>
        index === 0 || index === across.length - 1 || coverage(pieces, lines[0]!.at, lines.at(-1)!.at) > 0.3,
    );
    return lines.filter(
      (line, index) =>
        index === 0 ||
        index === lines.length - 1 ||
        coverage(line.pieces, across[0]!.at, across[0]!.at + length) > 0.3 ||
        neighbours(main).some(([from, to]) => isWall(line, from, to)),
    );
  };
  return { verticals: dividing(verticals, horizontals), horizontals: dividing(horizontals, verticals) };
}

/** Adds a column wherever most rows of a ruled column hold two texts side by side. */
export function withUnruledColumns(grid: Grid, runs: readonly TextRun[]): Grid {
  const inside = runsInside(grid, runs);
  const rowOf = ([run]: TextRun[]): number => trackAt(grid.horizontals, centreY(run!.box));
  const added = neighbours(grid.verticals).flatMap(([from, to]) => {
    const lines = runsByLine(inside.filter(({ box }) => box.left > from.at && box.right < to.at));
    const rows = unique(lines.map(rowOf)).length;
    const dividedRows = unique(lines.filter((line) => line.length > 1).map(rowOf)).length;
    return dividedRows >= Math.max(3, 0.6 * rows) ? columnEdges(lines) : [];
  });
  const lines = added.map((at) => ({ at, pieces: [] }));
  return { ...grid, verticals: [...grid.verticals, ...lines].sort((a, b) => a.at - b.at) };
}

/** Takes in a header that is printed above the rulings, one text to a column. */
export function withOuterHeader(grid: Grid, runs: readonly TextRun[], em: number): Grid {
  const { left, top, right } = frameOf(grid);
  const above = runs.filter(({ box }) => centreY(box) < top && box.right > left && box.left < right);
  const strips = stripsOf(above, em);
  const fitsColumns = (items: TextRun[]): boolean =>
    unique(items.map(({ box }) => trackAt(grid.verticals, centreX(box)))).length >=
      Math.max(2, 0.6 * (grid.verticals.length - 1)) &&
    shareOf(items, (run) => grid.verticals.some(({ at }) => crosses(run, at, em))) < 0.25;

  let reached = top;
  for (const { items, box } of strips.slice(-2).reverse()) {
    if (reached - box.bottom > (reached === top ? 1.5 : 0.6) * em || !fitsColumns(items)) break;
    reached = box.top;
  }
  if (reached === top) return grid;
  const rest = grid.horizontals.slice(1);
  const rule = { at: top, pieces: [{ direction: 'horizontal' as const, at: top, from: left, to: right }] };
  return { ...grid, horizontals: [{ at: reached, pieces: [] }, rule, ...rest] };
}

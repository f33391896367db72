import { type Box, centreX, centreY, isCentredIn } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { columnEdges } from '../aligned/columns.ts';
import { groupBy, median, neighbours, shareOf, splitBefore, unique } from '../collections.ts';
import {
  boxAround,
  clearance,
  joinRuns,
  leftToRight,
  lineText,
  type Placed,
  runsByLine,
  type Strip,
  stripsOf,
} from '../lines.ts';
import { coverage, crosses, frameOf, type Grid, type GridLine, trackAt } from './grids.ts';

export const runsInside = (grid: Grid, runs: readonly TextRun[]): TextRun[] => {
  const frame = frameOf(grid);
  return runs.filter(({ box }) => isCentredIn(box, frame));
};

/** Drops the outer rows or columns that `isMargin` picks, working inwards from both ends. */
function trim(lines: GridLine[], isMargin: (from: number, to: number) => boolean): GridLine[] {
  const kept = neighbours(lines).map(([from, to]) => !isMargin(from.at, to.at));
  return kept.includes(true) ? lines.slice(kept.indexOf(true), kept.lastIndexOf(true) + 2) : [];
}

/** Parts tables that stand so close that their rulings meet, at a blank channel or a spacer column between them. */
export function splitAtChannels(grid: Grid, runs: readonly TextRun[], em: number): Grid[] {
  const inside = runsInside(grid, runs);
  const isBlank = (from: GridLine, to: GridLine, centre: (box: Box) => number): boolean =>
    !inside.some(({ box }) => centre(box) > from.at && centre(box) < to.at);
  const isOpen = (from: GridLine, to: GridLine, across: GridLine[]): boolean =>
    shareOf(across, ({ pieces }) => coverage(pieces, from.at, to.at) > 0.9) < 0.3;
  const isSpacer = (from: GridLine, to: GridLine): boolean =>
    to.at - from.at < 2.2 * em &&
    grid.verticals.slice(2, -2).filter((line) => line === from || line === to).length === 2;

  const sides = splitBefore(
    grid.verticals,
    (to, from) => isBlank(from, to, centreX) && (isOpen(from, to, grid.horizontals) || isSpacer(from, to)),
  );
  return sides.flatMap((verticals) =>
    splitBefore(
      grid.horizontals,
      (to, from) => isBlank(from, to, centreY) && isOpen(from, to, verticals),
    ).map((horizontals) => ({ verticals, horizontals })),
  );
}

/** Gives back a page border, a title bar or a box of prose that happens to touch the table. */
export function withoutSurroundings(grid: Grid, runs: readonly TextRun[], em: number): Grid {
  const inside = runsInside(grid, runs);
  const { left, right } = boxAround(inside);
  const dividers = grid.verticals.slice(1, -1).filter(({ at }) => at > left && at < right);
  const isUndivided = (top: number, bottom: number): boolean =>
    dividers.every(({ pieces }) => coverage(pieces, top, bottom) < 0.5);
  const divided = trim(grid.horizontals, isUndivided);
  // A band across the top is the table's own if it has more of them further down.
  const band = grid.horizontals[grid.horizontals.indexOf(divided[0]!) - 1];
  const hasBands = neighbours(divided).some(([top, bottom]) => isUndivided(top.at, bottom.at));
  const horizontals = band && hasBands && divided[0]!.at - band.at < 3 * em ? [band, ...divided] : divided;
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

const withLinesAt = (lines: GridLine[], added: GridLine[]): GridLine[] =>
  [...lines, ...added].sort((a, b) => a.at - b.at);

/** Whether a row or a column is as large as two of its fellows, as it is when a photo has lost the line between them. */
function isDouble(lines: GridLine[], track: number): boolean {
  const sizes = neighbours(lines).map(([from, to]) => to.at - from.at);
  return sizes[track]! > 1.8 * median(sizes);
}

/** A row's texts from left to right, however many lines each has. A day number in its corner is no text. */
function textsAcross(row: TextRun[]): TextRun[] {
  const runs = runsByLine(row).flatMap((line) => (/^\d+$/.test(lineText(joinRuns(line).words)) ? [] : line));
  const texts = splitBefore(leftToRight(runs), ({ box }, _, text) => box.left > boxAround(text).right);
  return texts.map(joinRuns);
}

/** Adds a column wherever a ruled one holds two texts side by side, in most rows or from its headers down. */
export function withUnruledColumns(grid: Grid, runs: readonly TextRun[]): Grid {
  const inside = runsInside(grid, runs);
  const rowOf = ({ box }: Placed): number => trackAt(grid.horizontals, centreY(box));
  const added = neighbours(grid.verticals).flatMap(([from, to], track) => {
    const column = inside.filter(({ box }) => box.left > from.at && box.right < to.at);
    const rows = groupBy(column, rowOf).map(textsAcross);
    const divided = rows.filter(({ length }) => length > 1);
    const isHeaded = divided.some(([text]) => rowOf(text!) < 2);
    const fewest = isHeaded ? 2 - Number(isDouble(grid.verticals, track)) : Math.max(3, 0.6 * rows.length);
    return divided.length >= fewest ? columnEdges(rows) : [];
  });
  return {
    ...grid,
    verticals: withLinesAt(
      grid.verticals,
      added.map((at) => ({ at, pieces: [] })),
    ),
  };
}

/** Adds a row wherever a ruled one holds two, as far apart as the ruled rows are, in its first or in several columns. */
export function withUnruledRows(grid: Grid, runs: readonly TextRun[], em: number): Grid {
  const rowOf = ({ box }: Placed): number => trackAt(grid.horizontals, centreY(box));
  const strips = stripsOf(runsInside(grid, runs), em);
  const ruledGaps = neighbours(strips).flatMap(([upper, lower]) =>
    rowOf(upper) === rowOf(lower) ? [] : clearance(upper, lower),
  );
  const rowGap = Math.max(0.6 * em, 0.8 * Math.min(...ruledGaps));
  const columnsOf = (part: Strip<TextRun>[]): number[] =>
    unique(part.flatMap(({ items }) => items.map(({ box }) => trackAt(grid.verticals, centreX(box)))));

  const added = groupBy(strips, rowOf).flatMap((row) => {
    const parts = splitBefore(row, (lower, upper) => clearance(upper, lower) > rowGap);
    return neighbours(parts).flatMap(([upper, lower]) => {
      const shared = columnsOf(upper).filter((column) => columnsOf(lower).includes(column));
      const isRow =
        shared.length >= (grid.verticals.length > 5 ? 3 : 2) ||
        (shared.includes(0) && isDouble(grid.horizontals, rowOf(lower[0]!)));
      return isRow ? ruleAcross(grid, lower[0]!.box.top - rowGap / 2) : [];
    });
  });
  return { ...grid, horizontals: withLinesAt(grid.horizontals, added) };
}

function ruleAcross(grid: Grid, at: number): GridLine {
  const { left, right } = frameOf(grid);
  return { at, pieces: [{ direction: 'horizontal', at, from: left, to: right }] };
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
  return {
    ...grid,
    horizontals: [ruleAcross(grid, reached), ruleAcross(grid, top), ...grid.horizontals.slice(1)],
  };
}

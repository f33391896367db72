import { centreX, heightOf, widthOf } from '../../geometry.ts';
import type { TextRun } from '../../text/types.ts';
import { neighbours, unique } from '../collections.ts';
import { runsByLine } from '../lines.ts';
import type { Sheet } from '../sheet.ts';
import type { LaidOut } from '../types.ts';
import { gridToCells } from './cells.ts';
import { frameOf, type Grid, rulingsToGrids, trackAt } from './grids.ts';
import {
  runsInside,
  splitAtChannels,
  withOuterHeader,
  withoutStrayLines,
  withoutSurroundings,
  withUnruledColumns,
  withUnruledRows,
} from './repairs.ts';

const hasRowsAndColumns = ({ verticals, horizontals }: Grid): boolean =>
  verticals.length > 2 && horizontals.length > 2;

/** False for a frame, and for columns whose rows are not ruled, which are read by their alignment. */
function rulesItsRows(grid: Grid, runs: TextRun[]): boolean {
  const columnsIn = (line: TextRun[]): number =>
    unique(line.map(({ box }) => trackAt(grid.verticals, centreX(box)))).length;
  const tallest = Math.max(...neighbours(grid.horizontals).map(([top, bottom]) => bottom.at - top.at));
  const sharedLines = runsByLine(runs).filter((line) => columnsIn(line) > 1).length;
  return columnsIn(runs) > 1 && (tallest < 0.6 * heightOf(frameOf(grid)) || sharedLines < 5);
}

/** The tables whose rows and columns are both printed, and the text that lies outside them. */
export function ruledTables(runs: TextRun[], { page, rulings, em }: Sheet): [LaidOut[], TextRun[]] {
  const area = (grid: Grid): number => widthOf(frameOf(grid)) * heightOf(frameOf(grid));
  const tables: LaidOut[] = [];
  let free = runs;
  const networks = rulingsToGrids(rulings, em).flatMap((grid) => splitAtChannels(grid, runs, em));
  for (const network of networks.sort((a, b) => area(b) - area(a))) {
    if (!hasRowsAndColumns(network)) continue;
    const bare = withoutSurroundings(withoutStrayLines(network), free, em);
    if (!hasRowsAndColumns(bare) || !rulesItsRows(bare, runsInside(bare, free))) continue;

    const grid = withOuterHeader(withUnruledRows(withUnruledColumns(bare, free), free, em), free, em);
    const inside = new Set(runsInside(grid, free));
    const cells = gridToCells(grid, [...inside], page, em);
    const size = { rowCount: grid.horizontals.length - 1, columnCount: grid.verticals.length - 1 };
    tables.push({ blocks: [{ kind: 'table', ...size, cells }], box: frameOf(grid) });
    free = free.filter((run) => !inside.has(run));
  }
  return [tables, free];
}

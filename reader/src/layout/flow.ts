import type { TextRun } from '../text/types.ts';
import { changeOfColumns, columnEdges } from './aligned/columns.ts';
import { alignedTable } from './aligned/index.ts';
import { splitBefore } from './collections.ts';
import { type Extent, extentOfColumns, extentOfTable } from './extents.ts';
import { mainGutter } from './gutters.ts';
import { linesOf, runsByLine, type Strip, stripsOf } from './lines.ts';
import { linesToProse } from './prose.ts';
import type { Sheet } from './sheet.ts';
import { edgeBetweenTexts } from './textColumns.ts';
import type { Block, LaidOut } from './types.ts';

export type Item = TextRun | LaidOut;

export const isRun = (item: Item): item is TextRun => 'words' in item;
const itemsOf = (strips: Strip<Item>[]): Item[] => strips.flatMap(({ items }) => items);

function singleColumn(items: Item[], sheet: Sheet): Block[] {
  return splitBefore(items, (item, previous) => !isRun(item) || !isRun(previous)).flatMap((group) => {
    const first = group[0]!;
    return isRun(first) ? linesToProse(linesOf(group.filter(isRun)), sheet) : first.blocks;
  });
}

/** Puts a region in reading order: what lies along its main gutter is a table or two columns, and so on inwards. */
export function flow(items: Item[], sheet: Sheet): Block[] {
  const { em } = sheet;
  const strips = stripsOf(items, em);
  const gutter = mainGutter(strips, em);
  if (!gutter) return singleColumn(itemsOf(strips), sheet);

  const within = ([start, end]: Extent, blocks: Block[]): Block[] => [
    ...flow(itemsOf(strips.slice(0, start)), sheet),
    ...blocks,
    ...flow(itemsOf(strips.slice(end)), sheet),
  ];
  const twoColumns = (extent: Extent, x: number): Block[] => {
    const beside = itemsOf(strips.slice(...extent));
    const sides = [beside.filter(({ box }) => box.left < x), beside.filter(({ box }) => box.left >= x)];
    return within(
      extent,
      sides.flatMap((side) => flow(side, sheet)),
    );
  };
  const splitAtGutter = (): Block[] => twoColumns(extentOfColumns(gutter, strips, em), gutter.right);

  const extent = extentOfTable(gutter, strips, em);
  const runs = itemsOf(strips.slice(...extent));
  if (!runs.every(isRun)) return splitAtGutter();
  const edges = columnEdges(runsByLine(runs));
  if (edges.length === 0) return splitAtGutter();

  const x = edgeBetweenTexts(runs, edges, sheet);
  if (x !== undefined)
    return x >= gutter.left && x <= gutter.right + em ? splitAtGutter() : twoColumns(extent, x);

  const change = changeOfColumns(stripsOf(runs, em), em);
  if (change === undefined) return within(extent, [alignedTable(runs, edges, sheet)]);
  return within([extent[0] + change, extent[0] + change], []);
}

import { centreX, centreY } from '../geometry.ts';
import type { TextRun } from '../text/types.ts';
import { changeOfColumns, columnEdges } from './aligned/columns.ts';
import { alignedTable } from './aligned/index.ts';
import { columnAt } from './aligned/rows.ts';
import { best, neighbours, range, shareOf, splitBefore } from './collections.ts';
import { flanks, type Gutter, mainGutter } from './gutters.ts';
import {
  boxAround,
  gapBetween,
  linesOf,
  runsByLine,
  startsInLowerCase,
  type Strip,
  stripsOf,
} from './lines.ts';
import { linesToProse } from './prose.ts';
import type { RuledTable } from './ruled/index.ts';
import { isRuledBetween, type Sheet } from './sheet.ts';
import type { Block } from './types.ts';

export type Item = TextRun | RuledTable;

const isRun = (item: Item): item is TextRun => 'words' in item;
const itemsOf = (strips: Strip<Item>[]): Item[] => strips.flatMap(({ items }) => items);

/** Whether most of the lines belong to sentences that wrap. */
function isRunningText(runs: TextRun[], em: number): boolean {
  const lines = linesOf(runs);
  const carriesOn = ([line, next]: [TextRun, TextRun]): boolean =>
    gapBetween(line, next) < 0.9 * em && line.words.length >= (startsInLowerCase(next) ? 3 : 8);
  return neighbours(lines).filter(carriesOn).length >= Math.max(1.5, 0.3 * (lines.length - 1));
}

/** Whether the chunks of text on one side each start, or are centred, level with a chunk on the other. */
function formRows(left: TextRun[], right: TextRun[], em: number): boolean {
  const [fewer, more] = [linesOf(left), linesOf(right)].sort((a, b) => a.length - b.length) as [
    TextRun[],
    TextRun[],
  ];
  const chunks = (lines: TextRun[]): TextRun[][] =>
    splitBefore(lines, (line, above) => gapBetween(above, line) > 0.7 * em);
  const anchors = [...more.map(({ box }) => box), ...chunks(more).map(boxAround)];
  const isLevel = (y: number): boolean => anchors.some((box) => Math.abs(centreY(box) - y) < 0.3 * em);
  const level = chunks(fewer).flatMap((chunk) =>
    chunk.map(({ box }) => isLevel(centreY(box)) || isLevel(centreY(boxAround(chunk)))),
  );
  return shareOf(level, Boolean) >= 0.7;
}

/** Whether text is read down each side of `x` in turn, and not across it. */
function partsColumns(runs: TextRun[], edges: number[], index: number, sheet: Sheet): boolean {
  const { em } = sheet;
  const x = edges[index]!;
  if (runs.some(({ box }) => box.left < x && box.right > x)) return false;
  const inColumn = (column: number): TextRun[] =>
    runs.filter(({ box }) => columnAt(edges, box.left) === column);
  const [left, right] = [runs.filter(({ box }) => box.left < x), runs.filter(({ box }) => box.left > x)];
  const strips = stripsOf(runs, em);
  const rules = neighbours(strips).filter(([upper, lower]) => isRuledBetween(upper.box, lower.box, sheet));
  const isProse = (column: number): boolean => isRunningText(inColumn(column), em);
  if (rules.length >= 3 && !(isProse(0) && isProse(edges.length))) return false;
  return (index === 0 && isProse(0)) || !formRows(left, right, em);
}

/** The strips of a gutter that belong to its columns, less the lines above and below that merely miss it. */
function extentOf(gutter: Gutter, strips: Strip<Item>[], isTable: boolean, em: number): [number, number] {
  const flanked = range(gutter.first, gutter.last + 1).filter((index) => flanks(strips[index]!, gutter));
  const gapAbove = (index: number): number =>
    strips[index - 1] && strips[index] ? gapBetween(strips[index - 1]!, strips[index]) : Infinity;
  let [start, end] = [flanked[0]!, flanked.at(-1)! + 1];
  if (!isTable) {
    const cut = (places: number[]): number => best(places, (index) => Math.min(gapAbove(index), 3 * em))!;
    return [cut(range(gutter.first, start + 1).reverse()), cut(range(end, gutter.last + 2))];
  }
  const body = itemsOf(strips.slice(start, end));
  const linesUp = ({ box }: Item): boolean =>
    body.some(({ box: other }) =>
      [other.left - box.left, centreX(other) - centreX(box), other.right - box.right].some(
        (offset) => Math.abs(offset) < em / 2,
      ),
    );
  const belongs = (index: number, gap: number, reach: number): boolean => {
    const { items, box } = strips[index]!;
    if (!items.every(linesUp)) return false;
    const isIndented = box.left > boxAround(body).left + 2 * em;
    return items.length > 1 || gap < (isIndented ? reach : index >= end ? 0.5 : 0) * em;
  };
  while (start > gutter.first && belongs(start - 1, gapAbove(start), 0.5)) start--;
  while (end <= gutter.last && belongs(end, gapAbove(end), 1.5)) end++;
  return [start, end];
}

function stacked(strips: Strip<Item>[], sheet: Sheet): Block[] {
  return splitBefore(itemsOf(strips), (item, previous) => !isRun(item) || !isRun(previous)).flatMap(
    (items) => {
      const first = items[0]!;
      return isRun(first) ? linesToProse(linesOf(items.filter(isRun)), sheet) : [first.table];
    },
  );
}

/** Puts a region in reading order: cut at its main gutter into columns or a table, then above and below. */
export function flow(items: Item[], sheet: Sheet): Block[] {
  const { em } = sheet;
  const strips = stripsOf(items, em);
  const gutter = mainGutter(strips, em);
  if (!gutter) return stacked(strips, sheet);

  const around = ([start, end]: [number, number], blocks: Block[]): Block[] => [
    ...flow(itemsOf(strips.slice(0, start)), sheet),
    ...blocks,
    ...flow(itemsOf(strips.slice(end)), sheet),
  ];
  const asTable = extentOf(gutter, strips, true, em);
  const inside = itemsOf(strips.slice(...asTable));
  const runs = inside.filter(isRun);
  const edges = columnEdges(runsByLine(runs));
  const divides = runs.length < inside.length || edges.length === 0;
  const parting = divides ? undefined : edges.find((_, index) => partsColumns(runs, edges, index, sheet));
  if (!divides && parting === undefined) {
    const rows = stripsOf(runs, em);
    const cut = changeOfColumns(rows, em);
    if (cut === undefined) return around(asTable, [alignedTable(runs, edges, sheet)]);
    const index = asTable[0] + cut;
    return [strips.slice(0, index), strips.slice(index)].flatMap((part) => flow(itemsOf(part), sheet));
  }

  const x = parting ?? gutter.right;
  const isMain = x >= gutter.left && x <= gutter.right + em;
  const extent = isMain ? extentOf(gutter, strips, false, em) : asTable;
  const beside = itemsOf(strips.slice(...extent));
  const at = isMain ? gutter.right : x;
  const sides = [beside.filter(({ box }) => box.left < at), beside.filter(({ box }) => box.left >= at)];
  return around(
    extent,
    sides.flatMap((side) => flow(side, sheet)),
  );
}

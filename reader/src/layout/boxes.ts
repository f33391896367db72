/** Class newsletters set each topic in a box of its own, whose lines have nothing to do with those beside them. */
import { type Box, centreX, centreY, isCentredIn } from '../geometry.ts';
import type { Ruling } from '../text/types.ts';
import { best, connectedGroups, median, shareOf } from './collections.ts';
import { flow, isRun, type Item } from './flow.ts';
import { boxAround, emOf, isBold, leftToRight, stripsOf } from './lines.ts';
import { coverage, isHorizontal, meet } from './ruled/grids.ts';
import { isRuledBetween, type Sheet } from './sheet.ts';
import type { Block } from './types.ts';

/** In ems. Anything narrower is a tile of a table. */
const NARROWEST = 8;
/** In ems: how far a rounded corner may keep two sides apart. */
const CORNER = 2;

interface Boxed {
  box: Box;
  items: Item[];
}

function wholeSides({ rulings, em }: Sheet): Ruling[] {
  const pieces = rulings.filter((ruling) => !isHorizontal(ruling));
  return connectedGroups(pieces, (a) => pieces.filter((b) => meet(a, b, em / 2))).map((side) => ({
    direction: 'vertical',
    at: median(side.map(({ at }) => at)),
    from: Math.min(...side.map(({ from }) => from)),
    to: Math.max(...side.map(({ to }) => to)),
  }));
}

/** The frame between a side and the one that faces it, if a line closes them above or below. */
function frameBetween(side: Ruling, facing: Ruling, { rulings, em }: Sheet): Box | undefined {
  const [left, right] = [Math.min(side.at, facing.at), Math.max(side.at, facing.at)];
  const across = rulings.filter((ruling) => isHorizontal(ruling) && coverage([ruling], left, right) > 0.5);
  const [top, bottom] = [side.from, side.to].map((y) =>
    best(
      across.filter(({ at }) => Math.abs(at - y) < CORNER * em),
      ({ at }) => -Math.abs(at - y),
    ),
  );
  const isFrame = right - left > NARROWEST * em && (top ?? bottom);
  return isFrame ? { left, right, top: top?.at ?? side.from, bottom: bottom?.at ?? side.to } : undefined;
}

/** A side may face a longer one, since a photo can run the sides of stacked boxes together. */
function framesOn(sheet: Sheet): Box[] {
  const sides = wholeSides(sheet)
    .filter(({ from, to }) => to - from > sheet.em)
    .sort((a, b) => a.at - b.at);
  return sides.flatMap((side, index) => {
    const faces = ({ from, to }: Ruling): boolean => from < side.from + sheet.em && to > side.to - sheet.em;
    return [sides.slice(0, index).findLast(faces), sides.slice(index + 1).find(faces)].flatMap(
      (facing) => (facing && frameBetween(side, facing, sheet)) ?? [],
    );
  });
}

/** It opens with a line that stands out, set over the rest and not beside it. */
function isHeaded({ box, items }: Boxed, sheet: Sheet): boolean {
  const [first, second] = stripsOf(items, sheet.em);
  const [title, ...beside] = first!.items;
  if (!second || beside.length > 0 || !isRun(title!)) return false;
  const isOverAll =
    title.box.left < boxAround(items).left + 3 * sheet.em ||
    Math.abs(centreX(title.box) - centreX(box)) < 2 * sheet.em;
  const standsOut =
    isBold(title.words) || emOf([title]) > 1.15 * sheet.em || isRuledBetween(title.box, second.box, sheet);
  return isOverAll && standsOut;
}

/** The innermost frames that hold text, but not a border round the page. */
function boxesAround(items: Item[], sheet: Sheet): Boxed[] {
  return framesOn(sheet)
    .map((box) => ({ box, items: items.filter((item) => isCentredIn(item.box, box)) }))
    .filter((boxed) => boxed.items.length > 0 && boxed.items.length < 0.9 * items.length)
    .sort((a, b) => a.items.length - b.items.length)
    .filter(
      ({ box }, index, all) => !all.slice(0, index).some((inner) => isCentredIn(inner.items[0]!.box, box)),
    );
}

function blocksIn({ box, items }: Boxed, sheet: Sheet): Block[] {
  return flow(items, sheet).map((block, index) =>
    index === 0 && block.kind === 'paragraph'
      ? { ...block, passage: { ...block.passage, frame: box } }
      : block,
  );
}

/** Lays out each row of headed boxes by itself. Boxes that share a side, or have text beside them, may be a table's cells. */
export function withBoxesLaidOut(items: Item[], sheet: Sheet): Item[] {
  const rows = stripsOf(boxesAround(items, sheet), sheet.em).filter(({ box: row, items: boxes }) => {
    const level = items.filter(({ box }) => centreY(box) > row.top && centreY(box) < row.bottom);
    return (
      level.length === boxes.flatMap((boxed) => boxed.items).length &&
      boxes.every((a) => boxes.every((b) => a.box.right !== b.box.left)) &&
      shareOf(boxes, (boxed) => isHeaded(boxed, sheet)) > 0.5
    );
  });
  const taken = new Set(rows.flatMap((row) => row.items.flatMap((boxed) => boxed.items)));
  return [
    ...items.filter((item) => !taken.has(item)),
    ...rows.map(({ box, items: boxes }) => ({
      box,
      blocks: leftToRight(boxes).flatMap((boxed) => blocksIn(boxed, sheet)),
    })),
  ];
}

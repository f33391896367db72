import { centreX } from '../geometry.ts';
import { best, range } from './collections.ts';
import { flanks, type Gutter } from './gutters.ts';
import { boxAround, gapBetween, type Placed, type Strip } from './lines.ts';

/** The first strip, and the one after the last. A gutter runs on past these, through lines that merely miss it. */
export type Extent = [start: number, end: number];

function flankingExtent(gutter: Gutter, strips: Strip<Placed>[]): Extent {
  const flanking = range(gutter.first, gutter.last + 1).filter((index) => flanks(strips[index]!, gutter));
  return [flanking[0]!, flanking.at(-1)! + 1];
}

function gapAbove(index: number, strips: Strip<Placed>[]): number {
  const [upper, lower] = [strips[index - 1], strips[index]];
  return upper && lower ? gapBetween(upper, lower) : Infinity;
}

/** Columns of text may differ in length, so they reach to the widest gap above and below. */
export function extentOfColumns(gutter: Gutter, strips: Strip<Placed>[], em: number): Extent {
  const [start, end] = flankingExtent(gutter, strips);
  const widest = (places: number[]): number =>
    best(places, (index) => Math.min(gapAbove(index, strips), 3 * em))!;
  return [widest(range(gutter.first, start + 1).reverse()), widest(range(end, gutter.last + 2))];
}

/** A table takes in the lines next to it that keep to its columns: short rows, and the ends of wrapped cells. */
export function extentOfTable(gutter: Gutter, strips: Strip<Placed>[], em: number): Extent {
  let [start, end] = flankingExtent(gutter, strips);
  const body = strips.slice(start, end).flatMap(({ items }) => items);
  const linesUp = ({ box }: Placed): boolean =>
    body.some(({ box: other }) =>
      [other.left - box.left, centreX(other) - centreX(box), other.right - box.right].some(
        (offset) => Math.abs(offset) < em / 2,
      ),
    );
  const belongs = (
    { items, box }: Strip<Placed>,
    gap: number,
    reach: { flush: number; indented: number },
  ): boolean => {
    const isIndented = box.left > boxAround(body).left + 2 * em;
    return (
      items.every(linesUp) && (items.length > 1 || gap < (isIndented ? reach.indented : reach.flush) * em)
    );
  };
  while (
    start > gutter.first &&
    belongs(strips[start - 1]!, gapAbove(start, strips), { flush: 0, indented: 0.5 })
  )
    start--;
  while (end <= gutter.last && belongs(strips[end]!, gapAbove(end, strips), { flush: 0.5, indented: 1.5 }))
    end++;
  return [start, end];
}

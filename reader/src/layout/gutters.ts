import { heightOf } from '../geometry.ts';
import { best, sum } from './collections.ts';
import type { Placed, Strip } from './lines.ts';

/** A clear channel down the page, through the strips `first` to `last`. */
export interface Gutter {
  left: number;
  right: number;
  first: number;
  last: number;
}

type Opening = Pick<Gutter, 'left' | 'right'>;

/** The clear stretches of a strip, its two margins included. */
function openingsIn({ items }: Strip<Placed>): Opening[] {
  let left = -Infinity;
  const openings = items.map(({ box }) => {
    const opening = { left, right: box.left };
    left = Math.max(left, box.right);
    return opening;
  });
  return [...openings, { left, right: Infinity }].filter((opening) => opening.right > opening.left);
}

const isInner = ({ left, right }: Opening): boolean => Number.isFinite(right - left);

export const flanks = ({ box }: Placed, gutter: Opening): boolean =>
  box.left < gutter.left && box.right > gutter.right;

/** Follows a gap up and down for as long as some of it stays clear. */
function follow(seed: Opening, index: number, openings: Opening[][], least: number): Gutter {
  const gutter = { ...seed, first: index, last: index };
  const narrowTo = (next: Opening[] | undefined): boolean => {
    const shared = (next ?? [])
      .map((opening) => ({
        left: Math.max(opening.left, gutter.left),
        right: Math.min(opening.right, gutter.right),
      }))
      .filter(({ left, right }) => right - left >= least);
    Object.assign(gutter, shared.at(-1));
    return shared.length > 0;
  };
  while (narrowTo(openings[gutter.last + 1])) gutter.last++;
  while (narrowTo(openings[gutter.first - 1])) gutter.first--;
  return gutter;
}

/** The gutter that has the most print on both sides of it. */
export function mainGutter(strips: Strip<Placed>[], em: number): Gutter | undefined {
  const least = 0.15 * em;
  const openings = strips.map(openingsIn);
  const gutters: Gutter[] = [];
  openings.forEach((row, index) => {
    for (const seed of row.filter((opening) => isInner(opening) && opening.right - opening.left >= least)) {
      const isKnown = gutters.some(
        ({ left, right, last }) => last >= index && left >= seed.left && right <= seed.right,
      );
      if (!isKnown) gutters.push(follow(seed, index, openings, least));
    }
  });
  return best(gutters, (gutter) => {
    const flanking = strips.slice(gutter.first, gutter.last + 1).filter((strip) => flanks(strip, gutter));
    return sum(flanking.map(({ box }) => heightOf(box)));
  });
}

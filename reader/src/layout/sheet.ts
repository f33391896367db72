import { type Box, enclose } from '../geometry.ts';
import type { Ruling } from '../text/types.ts';
import { coverage, isHorizontal } from './ruled/grids.ts';

/** What every step needs to know of the page that it is laying out. */
export interface Sheet {
  page: number;
  rulings: Ruling[];
  /** The size of the body text. */
  em: number;
}

export function isRuledBetween(upper: Box, lower: Box, { rulings, em }: Sheet): boolean {
  const { left, right } = enclose([upper, lower]);
  const between = rulings.filter(
    (ruling) => isHorizontal(ruling) && ruling.at > upper.bottom - em / 3 && ruling.at < lower.top + em / 3,
  );
  return coverage(between, left, right) > 0.6;
}

import type { PageProblem } from '@newsletter/shared';
import type { Raster, Size } from '../pages/raster.ts';
import type { Ruling, Word } from './types.ts';

/** What either source of text finds on one page. */
export interface SheetText extends Size {
  words: Word[];
  rulings: Ruling[];
  problem: PageProblem | null;
  /** Draws the page in colour, in the coordinates of its words. */
  draw: () => Promise<Raster>;
}

import type { PageProblem } from '@newsletter/shared';
import type { Box } from '../geometry.ts';

export interface Word {
  text: string;
  /** About one em high, whether it came from OCR or a text layer. */
  box: Box;
  /** The OCR score of its weakest character; 1 from a text layer. */
  score: number;
  bold: boolean;
}

/** Words on one baseline, left to right, with no ruling or column-wide gap between them. */
export interface TextRun {
  words: Word[];
  box: Box;
}

/** A printed line, or the edge of a shaded area. */
export interface Ruling {
  direction: 'horizontal' | 'vertical';
  /** Its y when horizontal, its x when vertical. */
  at: number;
  from: number;
  to: number;
}

/** One page, upright and straightened, so that rows are level and columns plumb. */
export interface PageText {
  /** Counted from 1 across all of a notice's files. */
  number: number;
  file: number;
  width: number;
  height: number;
  runs: TextRun[];
  rulings: Ruling[];
  problem: PageProblem | null;
}

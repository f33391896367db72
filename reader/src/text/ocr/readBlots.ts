import { centreY, heightOf, widthOf } from '../../geometry.ts';
import type { TextLine } from '../../pages/textLine.ts';
import { SOLID, TALLEST_PRINT, type Blot } from './looseInk.ts';
import { readLines, type ReadLine } from './readLine.ts';
import type { Source } from './strip.ts';

/** Drawings break into any number of blots; print that the detector skipped does not. */
const MOST_BLOTS_READ = 120;
const SURELY_PRINT = 0.75;

function toLine({ box }: Blot): TextLine {
  const y = centreY(box);
  return { spine: [box.left, box.right].map((x) => ({ x, y })), em: heightOf(box) / 0.75 };
}

/** Reads the blots that are the size of print. */
export async function readBlots(source: Source, blots: Blot[], em: number): Promise<ReadLine[]> {
  const likely = blots.filter(
    ({ box, density }) =>
      heightOf(box) > 0.45 * em &&
      heightOf(box) < TALLEST_PRINT * em &&
      widthOf(box) < 15 * em &&
      density > SOLID,
  );
  const lines = await readLines(source, likely.slice(0, MOST_BLOTS_READ).map(toLine));
  return lines.filter(
    ({ words, score }) => score > SURELY_PRINT && words.some(({ text }) => /\d|\p{L}{2}/u.test(text)),
  );
}

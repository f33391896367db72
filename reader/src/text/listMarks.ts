import { centreY, heightOf, widthOf, type Box } from '../geometry.ts';
import type { Word } from './types.ts';

/** A small drawn shape, which may be a bullet or a tick box. */
export interface Spot {
  box: Box;
  hollow: boolean;
}

/** In ems of the word that follows. */
const SIZES = { least: 0.18, mostForBullet: 0.6, most: 1.3 };
const FURTHEST = 2;

/** Turns the spots that stand just before a word into the characters that they draw. */
export function listMarks(spots: Spot[], words: Word[]): Word[] {
  const marked = new Set<Word>();
  return spots.flatMap(({ box, hollow }) => {
    const size = Math.max(widthOf(box), heightOf(box));
    if (Math.min(widthOf(box), heightOf(box)) < 0.6 * size) return [];
    const beside = words.filter(
      (word) => Math.abs(centreY(word.box) - centreY(box)) < 0.3 * heightOf(word.box),
    );
    const [next] = beside
      .filter((word) => word.box.right > box.left - size)
      .sort((a, b) => a.box.left - b.box.left);
    if (!next || marked.has(next)) return [];
    const em = heightOf(next.box);
    const gap = next.box.left - box.right;
    if (gap < 0 || gap > FURTHEST * em || size < SIZES.least * em || size > SIZES.most * em) return [];
    marked.add(next);
    const text = hollow && size > SIZES.mostForBullet * em ? '☐' : '•';
    return [{ text, box: { ...next.box, left: box.left, right: box.right }, score: 1, bold: false }];
  });
}

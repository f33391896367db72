import { median, quantile, sum } from '../../pages/statistics.ts';
import { emBox } from '../emBox.ts';
import type { Word } from '../types.ts';
import type { SeenWord } from './words.ts';

/** Sizes within this ratio of a commoner one are that size, measured roughly. */
const SAME_SIZE = 1.11;
/** Strokes this much wider than the page's usual are bold. */
const BOLD = 1.3;

const letters = (words: SeenWord[]): number => sum(words.map(({ text }) => text.length));

/** A page uses a few type sizes. Takes the commonest first, and gives it to every line near it. */
function steadySizes(lines: SeenWord[][]): Map<SeenWord[], number> {
  const sizes = new Map<SeenWord[], number>();
  let open = lines.map((words) => ({ words, em: words[0]!.em, letters: letters(words) }));
  const near = (em: number, ratio: number) =>
    open.filter((line) => line.em <= em * ratio && line.em >= em / ratio);
  while (open.length) {
    const support = open.map(({ em }) => sum(near(em, 1.05).map((line) => line.letters)));
    const size = median(near(open[support.indexOf(Math.max(...support))]!.em, 1.05).map(({ em }) => em));
    for (const { words } of near(size, SAME_SIZE)) sizes.set(words, size);
    open = open.filter(({ words }) => !sizes.has(words));
  }
  return sizes;
}

/** A short word has too few strokes to judge alone, so its neighbours have a say. */
function weightAround(words: SeenWord[], index: number): number {
  const own = words[index]!;
  if (own.text.length > 3) return own.weight;
  return median(words.slice(Math.max(0, index - 1), index + 2).map(({ weight }) => weight));
}

/** Settles each word's size and weight by comparing it with the rest of the page. */
export function styleWords(lines: SeenWord[][]): Word[] {
  const sizes = steadySizes(lines);
  const usual = quantile(
    lines.flat().flatMap(({ text, weight }) => (text.length > 2 ? [weight] : [])),
    0.4,
  );
  return lines.flatMap((words) =>
    words.map(({ text, score, left, right, baseline }, index) => ({
      text,
      score,
      box: emBox(left, right, baseline, sizes.get(words)!),
      bold: weightAround(words, index) > BOLD * usual,
    })),
  );
}

import { centreX, centreY, enclose, heightOf, overlapY } from '../geometry.ts';
import type { Ruling, TextRun, Word } from './types.ts';

/** In ems. */
const COLUMN_GAP = 0.95;

function ruledApart(left: Word, right: Word, uprights: Ruling[]): boolean {
  const y = centreY(right.box);
  const slack = 0.3 * heightOf(right.box);
  const [from, to] = [
    Math.max(centreX(left.box), left.box.right - slack),
    Math.min(centreX(right.box), right.box.left + slack),
  ];
  return uprights.some((ruling) => ruling.at > from && ruling.at < to && ruling.from < y && ruling.to > y);
}

function continues(last: Word, word: Word, uprights: Ruling[]): boolean {
  const smaller = Math.min(heightOf(last.box), heightOf(word.box));
  const larger = Math.max(heightOf(last.box), heightOf(word.box));
  const gap = word.box.left - last.box.right;
  return (
    gap < (COLUMN_GAP * (smaller + larger)) / 2 &&
    gap > -0.5 * smaller &&
    larger < 2 * smaller &&
    overlapY(last.box, word.box) > 0.6 * smaller &&
    !ruledApart(last, word, uprights)
  );
}

/** Chains words into runs, returned top to bottom. */
export function wordsToRuns(words: Word[], rulings: Ruling[]): TextRun[] {
  const uprights = rulings.filter(({ direction }) => direction === 'vertical');
  const chains: Word[][] = [];
  for (const word of words.toSorted((a, b) => a.box.left - b.box.left)) {
    const chain = chains.findLast((earlier) => continues(earlier.at(-1)!, word, uprights));
    if (chain) chain.push(word);
    else chains.push([word]);
  }
  return chains
    .map((chain) => ({ words: chain, box: enclose(chain.map(({ box }) => box)) }))
    .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left);
}

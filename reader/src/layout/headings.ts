import { groupBy, splitBefore } from './collections.ts';
import { emOf, gapBetween, isBold } from './lines.ts';
import { passagesOf, runsOf, textOf, wordsOf } from './passage.ts';
import type { Block, Heading, Paragraph, Passage } from './types.ts';

const LONGEST = 14;
/** Sizes closer than this are one rank. A photo measures them less well than a text layer states them. */
const SIZE_STEP = { exact: 1.12, measured: 1.2 };

const isShortText = (block: Block): block is Heading | Paragraph =>
  (block.kind === 'heading' || block.kind === 'paragraph') && wordsOf(block.passage).length <= LONGEST;

/** A line in the body's type is a heading only if it sits closer to what it introduces than to what it follows. */
function leadsIn(
  passage: Passage,
  previous: Block | undefined,
  next: Block | undefined,
  em: number,
): boolean {
  const text = textOf(passage);
  const [above, below] = [previous && passagesOf(previous).at(-1), next && passagesOf(next)[0]];
  if (!below || passage.lines.length > 1 || wordsOf(passage).length > 7 || /^\p{Ll}/u.test(text))
    return false;
  const gap = gapBetween(passage, below);
  if (gap < -em / 2 || gap > 2 * em) return false;
  if (next?.kind === 'table' || next?.kind === 'list' || !/\p{Ll}/u.test(text)) return true;
  const gapAbove = above ? gapBetween(above, passage) : -Infinity;
  return wordsOf(below).length > 7 && !/: /.test(text) && (gapAbove < -em || gapAbove > gap + 0.1 * em);
}

/** A heading's size, as a multiple of the body text's; undefined for a passage that is no heading. */
function prominenceOf(blocks: Block[], index: number, ems: Map<number, number>): number | undefined {
  const block = blocks[index]!;
  if (!isShortText(block)) return undefined;
  const { passage } = block;
  const em = ems.get(passage.page)!;
  const text = textOf(passage);
  const size = emOf(runsOf(passage)) / em;
  if (passage.lines.length > 3 || !/\p{L}[\p{L}\d&]/u.test(text) || /[,;]$/.test(text)) return undefined;
  if (size > 1.45) return size;
  if (/\p{Ll}{3}\.$/u.test(text) || size < 0.85) return undefined;
  if (size > 1.15 || isBold(wordsOf(passage))) return Math.max(size, 1);
  return leadsIn(passage, blocks[index - 1], blocks[index + 1], em) ? 1 : undefined;
}

/** Turns short paragraphs that stand out, or that lead into a table, list or paragraph, into ranked headings. */
export function withHeadings(blocks: Block[]): Block[] {
  const pages = groupBy(blocks.flatMap(passagesOf), ({ page }) => page);
  const ems = new Map(pages.map((passages) => [passages[0]!.page, emOf(passages.flatMap(runsOf))]));
  const prominences = blocks.map((_, index) => prominenceOf(blocks, index, ems));
  const sizes = prominences.filter((size) => size !== undefined).sort((a, b) => b - a);
  const isExact = pages
    .flat()
    .flatMap(wordsOf)
    .every(({ score }) => score === 1);
  const step = isExact ? SIZE_STEP.exact : SIZE_STEP.measured;
  const ranks = splitBefore(
    sizes,
    (size, larger, [largest]) => larger > step * size || largest! > step ** 2.3 * size,
  );
  return blocks.map((block, index): Block => {
    if (!isShortText(block)) return block;
    const size = prominences[index];
    if (size === undefined) return { kind: 'paragraph', passage: block.passage };
    return {
      kind: 'heading',
      passage: block.passage,
      level: ranks.findIndex((rank) => rank.includes(size)) + 1,
    };
  });
}

import { groupBy, splitBefore } from './collections.ts';
import { emOf, gapBetween, isBold } from './lines.ts';
import { passagesOf, runsOf, textOf, wordsOf } from './passage.ts';
import type { Block, Heading, Paragraph, Passage } from './types.ts';

const LONGEST = 14;
/** Sizes closer than this are one size, as a photo measures them. */
const SIZE_STEP = 1.12;

/** How much larger than its page's body text the passage is, with a little added for bold. */
type Prominence = number;

const isShortText = (block: Block): block is Heading | Paragraph =>
  (block.kind === 'heading' || block.kind === 'paragraph') && wordsOf(block.passage).length <= LONGEST;

function prominenceOf(passage: Passage, next: Block | undefined, em: number): Prominence | undefined {
  const words = wordsOf(passage);
  const text = textOf(passage);
  const size = emOf(runsOf(passage)) / em;
  if (passage.lines.length > 3 || !/\p{L}{2}/u.test(text) || /[,;]$/.test(text)) return;
  if (size > 1.45) return size;
  if (/\p{Ll}{3}\.$/u.test(text) || size < 0.85) return;
  if (size > 1.15 || isBold(words)) return Math.max(size, 1);

  const [below] = next ? passagesOf(next) : [];
  if (!below || passage.lines.length > 1 || words.length > 7 || /^\p{Ll}/u.test(text)) return;
  const gap = gapBetween(passage, below) / em;
  const leadsIn =
    next!.kind !== 'paragraph' || (wordsOf(below).length > 7 && !/[:\d]/.test(text.slice(0, -1)));
  return gap > -0.5 && gap < 2 && (leadsIn || !/\p{Ll}/u.test(text)) ? 1 : undefined;
}

/** Turns short paragraphs that stand out, or that lead into a table, list or paragraph, into ranked headings. */
export function withHeadings(blocks: Block[]): Block[] {
  const pages = groupBy(blocks.flatMap(passagesOf), ({ page }) => page);
  const ems = new Map(pages.map((passages) => [passages[0]!.page, emOf(passages.flatMap(runsOf))]));
  const prominences = blocks.map((block, index) =>
    isShortText(block)
      ? prominenceOf(block.passage, blocks[index + 1], ems.get(block.passage.page)!)
      : undefined,
  );
  const sizes = prominences.filter((size) => size !== undefined).sort((a, b) => b - a);
  const ranks = splitBefore(
    sizes,
    (size, larger, [largest]) => larger > SIZE_STEP * size || largest! > 1.3 * size,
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

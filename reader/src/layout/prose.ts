import type { TextRun } from '../text/types.ts';
import { neighbours, splitBefore } from './collections.ts';
import { emOf, isBold } from './lines.ts';
import { bulletOf, isBulleted, isNumbered, withoutBullet } from './markers.ts';
import { linesToParagraphs } from './paragraphs.ts';
import { passageOf } from './passage.ts';
import type { Sheet } from './sheet.ts';
import type { Block } from './types.ts';

const isProminent = ([first]: TextRun[], em: number): boolean =>
  isBold(first!.words.slice(-2)) || emOf([first!]) > 1.15 * em;

/** A photo often loses its bullets, and then only the items' shared indent is left. */
function indentedItems(paragraphs: TextRun[][], em: number): TextRun[][] {
  const indentOf = (lines: TextRun[], above: TextRun[]): number =>
    (lines[0]!.box.left - above[0]!.box.left) / em;
  const groups = splitBefore(paragraphs, (lines, above) => Math.abs(indentOf(lines, above)) > 0.4);
  return neighbours(groups).flatMap(([above, group]) => {
    const indent = indentOf(group[0]!, above.at(-1)!);
    const isList = indent > 1 && indent < 4 && group.length > 1 && group.every(({ length }) => length <= 2);
    return isList && !isProminent(group[0]!, em) ? group : [];
  });
}

/** One column's lines as paragraphs and lists. Which paragraphs are headings is settled for the whole notice. */
export function linesToProse(lines: TextRun[], sheet: Sheet): Block[] {
  const paragraphs = linesToParagraphs(lines, sheet);
  const indented = indentedItems(paragraphs, sheet.em);
  const isItem = (paragraph: TextRun[]): boolean => {
    const first = paragraph[0]!;
    return (
      !isProminent(paragraph, sheet.em) &&
      (isBulleted(first) || isNumbered(first) || indented.includes(paragraph))
    );
  };

  return splitBefore(paragraphs, (next, above) => !isItem(next) || !isItem(above)).map((group): Block => {
    const items = group.map((paragraph) => passageOf(withoutBullet(paragraph), sheet.page));
    if (!isItem(group[0]!)) return { kind: 'paragraph', passage: items[0]! };
    return { kind: 'list', items, bullets: group.map(([first]) => bulletOf(first!)) };
  });
}

import { textOf } from '../../layout/passage.ts';
import type { Block, Footnote, Table } from '../../layout/types.ts';

const MARK = /[*†‡★☆※]+/gu;
/** How many blocks below its table a footnote may be. */
const REACH = 3;

export const marksIn = (text: string): string[] => text.match(MARK) ?? [];

function footnotesIn(block: Block): Footnote[] {
  if (block.kind === 'table') return [];
  const passages = block.kind === 'list' ? block.items : [block.passage];
  return passages.flatMap((passage, index) => {
    const text = (block.kind === 'list' ? block.bullets[index] : undefined) ?? textOf(passage);
    const [mark] = marksIn(text);
    return mark && text.startsWith(mark) ? [{ mark, passage }] : [];
  });
}

/** Gives a table the marked lines below it. A mark that starts several lines is only a bullet. */
export function withFootnotes(table: Table, below: Block[]): Table {
  const marked = below.slice(0, REACH).flatMap(footnotesIn);
  const footnotes = marked.filter(({ mark }) => marked.filter((other) => other.mark === mark).length === 1);
  return { ...table, footnotes };
}

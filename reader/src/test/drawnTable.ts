import { layOut } from '../layout/index.ts';
import { drawnPage } from './drawnPage.ts';
import type { Statement } from '../sections/statement.ts';
import { tableStatements, untangleTables } from '../sections/tables/index.ts';

/** Draws the rulings around rows that are typed as "a | b". */
export function ruled(...rows: string[]) {
  const cells = rows.map((row) => row.split('|').map((cell) => cell.trim().split(' / ')));
  const widths = cells[0].map((_, column) =>
    Math.max(...cells.flatMap((row) => row[column].map(({ length }) => length))),
  );
  const rule = `+${widths.map((width) => '-'.repeat(width + 12)).join('+')}+`;
  const linesOf = (row: string[][]) =>
    Array.from(
      { length: Math.max(...row.map(({ length }) => length)) },
      (_, line) =>
        `| ${row.map((cell, column) => (cell[line] ?? '').padEnd(widths[column] + 10)).join(' | ')} |`,
    );
  return [rule, ...cells.flatMap((row) => [...linesOf(row), rule])].join('\n');
}

/** `score` is 1 for a text layer, and less for a photo. */
export function blocksOf(drawing: string, score = 1) {
  const page = { ...drawnPage(drawing), width: 3000 };
  for (const word of page.runs.flatMap(({ words }) => words)) word.score = score;
  return untangleTables(layOut([page]));
}

export function statementsOf(drawing: string, score = 1) {
  const blocks = blocksOf(drawing, score);
  const above = blocks.flatMap((block) => (block.kind === 'heading' ? [block.passage] : []));
  return blocks.flatMap((block) => (block.kind === 'table' ? tableStatements(block, above) : []));
}

function summary({ parts, doubts = [] }: Statement) {
  const isDoubted = doubts.length > 0 || parts.some(({ guessed }) => guessed);
  return parts.map(({ role, text }) => `${role}: ${text}`).join('; ') + (isDoubted ? ' (doubted)' : '');
}

export const read = (drawing: string) => statementsOf(drawing).map(summary);
export const readPhoto = (drawing: string) => statementsOf(drawing, 0.95).map(summary);

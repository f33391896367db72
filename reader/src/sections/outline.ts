import { splitBefore } from '../layout/collections.ts';
import type { Block, Passage } from '../layout/types.ts';
import { parse, splitSentences, standingOf, isExact } from '../language/index.ts';
import type { Notice } from './notice.ts';
import { linesOf, PLAIN_LEVEL, type Line } from './prose/lines.ts';
import { proseStatements } from './prose/statements.ts';
import type { Statement } from './statement.ts';
import { tableStatements } from './tables/index.ts';

/** A table's cells that are only prose come as lone notes. */
const isProseCell = ({ parts }: Statement): boolean => parts.length === 1 && parts[0]?.role === 'note';

/** A row's remark such as "Slips due 26 February" is an entry of its own. */
function withDeadlinesApart(row: Statement): Statement[] {
  const isDeadline = (text: string): boolean => {
    const standing = /\d/.test(text) && standingOf(parse(text));
    return standing && standing.isDeadline && standing.dates.some(isExact);
  };
  const deadlines: Statement[] = [];
  const parts = row.parts.map((part) => {
    const sentences = splitSentences(part.text);
    const isDated = row.parts.some(({ role }) => role === 'when');
    const due = sentences.filter(
      (text, index) =>
        isDated &&
        (part.role === 'note' || part.role === 'bring' || (part.role === 'what' && index > 0)) &&
        isDeadline(text),
    );
    const who = row.parts.filter(({ role }) => role === 'who');
    const topic = row.parts.find(({ role }) => role === 'what')?.text;
    deadlines.push(
      ...due.map((text): Statement => ({
        ...row,
        parts: [{ ...part, role: 'what', text }, ...who],
        prose: { topic },
      })),
    );
    return due.length > 0
      ? { ...part, text: sentences.filter((text) => !due.includes(text)).join('\n') }
      : part;
  });
  return [{ ...row, parts }, ...deadlines];
}

/** Walks the notice from the top, keeping track of the headings in force, and gathers what each table and stretch of prose says. */
export function statementsOf(blocks: Block[], notice: Notice): Statement[] {
  const statements: Statement[] = [];
  let headings: Line[] = [];
  let month: Line | undefined;
  let stretch: Line[] = [];
  const inherited = (): Passage[] =>
    [...headings, ...(month ? [month] : [])]
      .toSorted((a, b) => order.indexOf(b) - order.indexOf(a))
      .map(({ passage }) => passage);
  const order: Line[] = [];

  function closeStretch(): void {
    statements.push(...proseStatements(stretch, inherited(), notice));
    stretch = [];
  }

  function readLines(prose: Block[]): void {
    for (const line of linesOf(prose, notice.datelines)) {
      const list = stretch.findLast(({ label }) => label);
      // A short item of a packing list can pass for a heading.
      const isListed =
        line.kind === 'heading' &&
        list?.text === '' &&
        list.label?.introduces === 'bring' &&
        line.level > list.level;
      const isDatedHeading =
        line.kind === 'text' && line.level < PLAIN_LEVEL && !line.label && line.read.dates.length > 0;
      if ((line.kind === 'text' && !isDatedHeading) || isListed) {
        stretch.push(line);
        continue;
      }
      closeStretch();
      order.push(line);
      if (line.kind === 'month') month = line;
      else if (line.kind !== 'break')
        headings = [...headings.filter(({ level }) => level < line.level), line];
      if (isDatedHeading) stretch.push(line);
    }
  }

  const runs = splitBefore(
    blocks.filter(({ kind }) => kind !== 'margin'),
    (block, previous) => block.kind === 'table' || previous.kind === 'table',
  );
  for (const run of runs) {
    const [table] = run;
    if (table?.kind !== 'table') {
      readLines(run);
      continue;
    }
    const labels = stretch.filter(({ label, text }) => label && text === '').map(({ passage }) => passage);
    closeStretch();
    const rows = tableStatements(table, [...labels.slice(-1), ...inherited()]);
    statements.push(...rows.filter((row) => !isProseCell(row)).flatMap(withDeadlinesApart));
    readLines(
      rows
        .filter(isProseCell)
        .flatMap(({ parts }) => parts.map(({ passage }): Block => ({ kind: 'paragraph', passage }))),
    );
  }
  closeStretch();
  return statements;
}

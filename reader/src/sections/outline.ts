import { isCentredIn } from '../geometry.ts';
import { isExact, isReplyChoice, recognise } from '../language/index.ts';
import { splitBefore } from '../layout/collections.ts';
import type { Block, Passage, Table } from '../layout/types.ts';
import type { Notice } from './notice/index.ts';
import { withDatesPlaced } from './prose/dateLines.ts';
import { linesOf, type Line } from './prose/lines.ts';
import { proseStatements } from './prose/statements.ts';
import type { Statement } from './statement.ts';
import { tableStatements, withDatedRemarksApart } from './tables/index.ts';

/** A table's cells that are only prose come as lone notes. */
const isProseCell = ({ parts }: Statement): boolean => parts.length === 1 && parts[0]?.role === 'note';

const weekdaysIn = ({ parts }: Statement): number[] =>
  parts
    .flatMap(({ text }) => recognise(text).dates.filter(isExact))
    .flatMap(({ points }) => points.flatMap(({ weekday }) => weekday ?? []));

/** A heading ends those of its rank and below. A month's name holds until the next month's, however it is printed. */
const under = (heading: Line, above: Line[]): Line[] => [
  heading,
  ...above.filter(({ kind, level }) =>
    kind === 'month' ? heading.kind !== 'month' : heading.kind === 'month' || level < heading.level,
  ),
];

/** A box's heading may go on over the plain text below, unless it names a class: what follows is not theirs alone. */
function endsBefore({ passage: { frame, page }, read, text }: Line, next: Passage, notice: Notice): boolean {
  const isOutside = frame && (next.page !== page || !isCentredIn(next.box, frame));
  return Boolean(isOutside && !notice.isTitle(text) && (next.frame ?? read.audiences.length > 0));
}

/** A short item of a packing list can pass for a heading. */
function continuesList(line: Line, stretch: Line[]): boolean {
  const lead = stretch.findLast(({ label }) => label);
  return (
    line.kind === 'heading' &&
    lead?.text === '' &&
    lead.label?.introduces === 'bring' &&
    line.level > lead.level
  );
}

/** Walks the notice from the top, keeping track of the headings in force, and gathers what each table and stretch of prose says. */
export function statementsOf(blocks: Block[], notice: Notice): Statement[] {
  const statements: Statement[] = [];
  const weekdays = new Set<number>();
  let headings: Line[] = [];
  let stretch: Line[] = [];
  const inherited = (): Passage[] => headings.map(({ passage }) => passage);

  function keep(made: Statement[]): void {
    statements.push(...made);
    made.flatMap(weekdaysIn).forEach((weekday) => weekdays.add(weekday));
  }

  function closeStretch(): void {
    keep(proseStatements(stretch, inherited(), notice, weekdays));
    stretch = [];
  }

  function leaveBoxesFor(next: Passage): void {
    const ended = headings.findIndex((heading) => endsBefore(heading, next, notice));
    if (ended >= 0 || next.frame) closeStretch();
    headings = headings.slice(ended + 1);
  }

  function readProse(prose: Block[]): void {
    for (const line of withDatesPlaced(linesOf(prose, notice.datelines))) {
      leaveBoxesFor(line.passage);
      const isText = line.kind === 'text' || continuesList(line, stretch);
      const isDatedHeading = isText && line.isProminent && !line.label && line.read.dates.length > 0;
      if (!isText || isDatedHeading) {
        closeStretch();
        if (line.kind !== 'break') headings = under(line, headings);
      }
      if (isText) stretch.push(line);
    }
  }

  function readTable(table: Table): void {
    leaveBoxesFor(table.cells[0]!.passage);
    const caption = stretch.filter(({ label, text }) => label && text === '').slice(-1);
    closeStretch();
    const rows = tableStatements(table, [...caption.map(({ passage }) => passage), ...inherited()]);
    keep(
      rows
        .filter((row) => !isProseCell(row) && !row.parts.some(({ text }) => isReplyChoice(text)))
        .flatMap(withDatedRemarksApart),
    );
    readProse(
      rows
        .filter(isProseCell)
        .flatMap(({ parts }) => parts.map(({ passage }): Block => ({ kind: 'paragraph', passage }))),
    );
  }

  const content = blocks.filter(({ kind }) => kind !== 'margin');
  for (const run of splitBefore(
    content,
    (block, previous) => block.kind === 'table' || previous.kind === 'table',
  )) {
    if (run[0]?.kind === 'table') readTable(run[0]);
    else readProse(run);
  }
  closeStretch();
  return statements;
}

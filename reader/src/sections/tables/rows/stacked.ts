import { centreY, heightOf, overlapY } from '../../../geometry.ts';
import { neighbours } from '../../../layout/collections.ts';
import { areLevel, startsInLowerCase } from '../../../layout/lines.ts';
import { runsOf } from '../../../layout/passage.ts';
import type { TextRun } from '../../../text/types.ts';
import type { Column } from '../columns/column.ts';
import { type Field, partOf } from '../fields.ts';

/** A line that leads into the next, or follows from the last: "3 May –" or "and 9 June". */
const LINKED = /^[-–~&(]|(?:[-–~,&]|\s\p{Ll}{2,3}(?<![ap]m))$/u;

/** Two dates each have a day, a month or a weekday; the halves of one date share none. */
function areTwoDates([upper, lower]: [Field, Field]): boolean {
  const [first, second] = [upper, lower].map(({ point, said }) => point ?? said.dates[0]?.points[0]);
  return (['day', 'month', 'weekday'] as const).some(
    (part) => first?.[part] !== undefined && second?.[part] !== undefined,
  );
}

/** Whether each of a field's lines is a date, a time or a class by itself. */
function holdsSeveral(field: Field, { use }: Column): boolean {
  if (field.passage.lines.length < 2 || !['date', 'time', 'who'].includes(use)) return false;
  const lines = runsOf(field.passage).map((line) => partOf(field, [line]));
  if (lines.some(({ text }) => LINKED.test(text))) return false;
  return use === 'date'
    ? neighbours(lines).every(areTwoDates)
    : lines.every(({ content }) => content === use);
}

/** Where a photo has lost a ruling, a cell holds its neighbour's value too: keep the one beside this event. */
function ownPartOf(field: Field, column: Column, event: Field): Field {
  const lines = runsOf(field.passage).filter(({ box }) => overlapY(box, event.frame) > heightOf(box) / 2);
  const isMerged = heightOf(field.frame) > 1.3 * heightOf(event.frame) && column.use !== 'who';
  return isMerged && lines.length === 1 && holdsSeveral(field, column) ? partOf(field, lines) : field;
}

/** Parts a row that holds several entries, one under another, with no ruling between them. */
export function splitStackedEntries(printed: Field[], columns: Column[]): Field[][] {
  const event = printed[columns.findIndex(({ use }) => use === 'what')];
  if (!event) return [printed];
  const row = printed.map((field, index) => ownPartOf(field, columns[index]!, event));
  const titles = runsOf(event.passage).filter((line) => !startsInLowerCase(line));
  const hasTitle = (line: TextRun): boolean => titles.some(({ box }) => areLevel(box, line.box));
  const key = row.find(
    (field, index) => holdsSeveral(field, columns[index]!) && runsOf(field.passage).every(hasTitle),
  );
  if (!key) return [row];

  const starts = runsOf(key.passage);
  const startOf = (line: TextRun): TextRun =>
    starts.findLast(({ box }) => box.top < centreY(line.box)) ?? starts[0]!;
  return starts.map((start) =>
    row.map((field, index) => {
      const column = columns[index]!;
      const isCommon = (column.use === 'date' || column.use === 'who') && !holdsSeveral(field, column);
      const lines = runsOf(field.passage).filter((line) => startOf(line) === start);
      return isCommon ? field : partOf(field, lines);
    }),
  );
}

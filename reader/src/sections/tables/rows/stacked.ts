import { centreY, heightOf, overlapY } from '../../../geometry.ts';
import { linksDates } from '../../../language/tables/index.ts';
import { neighbours } from '../../../layout/collections.ts';
import { areLevel, startsInLowerCase } from '../../../layout/lines.ts';
import { runsOf } from '../../../layout/passage.ts';
import type { TextRun } from '../../../text/types.ts';
import type { Column } from '../columns/column.ts';
import { hasDatePerLine } from '../dates.ts';
import { type Field, linesIn, partOf } from '../fields.ts';

/** Whether each of a field's lines is a date, a time or a class by itself. */
function holdsSeveral(field: Field, { use }: Column): boolean {
  if (use === 'date') return hasDatePerLine(field);
  if (field.passage.lines.length < 2 || (use !== 'time' && use !== 'who')) return false;
  const lines = linesIn(field);
  const areLinked = neighbours(lines).some(([upper, lower]) => linksDates(upper.text, lower.text));
  return !areLinked && lines.every(({ content }) => content === use);
}

/** Where a photo has lost a ruling, a cell holds its neighbour's value too: keep the one beside this event. */
function ownPartOf(field: Field, column: Column, event: Field): Field {
  const lines = runsOf(field.passage).filter(({ box }) => overlapY(box, event.frame) > heightOf(box) / 2);
  const isMerged = heightOf(field.frame) > 1.3 * heightOf(event.frame) && column.use !== 'who';
  return isMerged && lines.length === 1 && holdsSeveral(field, column) ? partOf(field, lines) : field;
}

/** Parts a row at each line of one of its fields. */
export function splitAtLines(row: Field[], key: Field): Field[][] {
  const starts = runsOf(key.passage);
  const startOf = (line: TextRun): TextRun =>
    starts.findLast(({ box }) => box.top < centreY(line.box)) ?? starts[0]!;
  return starts.map((start) =>
    row.map((field) =>
      partOf(
        field,
        runsOf(field.passage).filter((line) => startOf(line) === start),
      ),
    ),
  );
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

  const isCommon = (field: Field, column: Column): boolean =>
    (column.use === 'date' || column.use === 'who') && !holdsSeveral(field, column);
  return splitAtLines(row, key).map((part) =>
    part.map((own, index) => (isCommon(row[index]!, columns[index]!) ? row[index]! : own)),
  );
}

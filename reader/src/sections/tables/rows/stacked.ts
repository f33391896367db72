import { centreY, heightOf, overlapY } from '../../../geometry.ts';
import { linksDates } from '../../../language/tables/index.ts';
import { best, splitBefore } from '../../../layout/collections.ts';
import { areLevel, startsInLowerCase } from '../../../layout/lines.ts';
import { runsOf } from '../../../layout/passage.ts';
import type { TextRun } from '../../../text/types.ts';
import { type Column, isShared } from '../columns/column.ts';
import { datesStackedIn } from '../dates.ts';
import { type Field, linesIn, mergeFields, partOf } from '../fields.ts';

/** The dates, times or classes that a cell holds one under another; for any other cell, itself. */
function stackedIn(field: Field, { use }: Column): Field[] {
  if (field.passage.lines.length < 2 || !['date', 'time', 'who'].includes(use)) return [field];
  if (use === 'date') return datesStackedIn(field);
  const values = splitBefore(linesIn(field), (line, above) => !linksDates(above.text, line.text)).map(
    mergeFields,
  );
  return values.every(({ content }) => content === use) ? values : [field];
}

/** Where a photo has lost a ruling, a cell holds its neighbour's value too: keep the one beside this event. */
function ownPartOf(field: Field, column: Column, event: Field): Field {
  if (heightOf(field.frame) < 1.3 * heightOf(event.frame) || column.use === 'who') return field;
  const beside = stackedIn(field, column).filter(
    ({ passage: { box } }) => overlapY(box, event.frame) > heightOf(box) / 2,
  );
  return beside.length === 1 ? beside[0]! : field;
}

/** Parts a row at the top of each of some fields, which are one under another. */
export function splitBeside(row: Field[], keys: Field[]): Field[][] {
  const keyOf = (line: TextRun): Field =>
    keys.findLast(({ passage }) => passage.box.top < centreY(line.box)) ?? keys[0]!;
  return keys.map((key) =>
    row.map((field) =>
      partOf(
        field,
        runsOf(field.passage).filter((line) => keyOf(line) === key),
      ),
    ),
  );
}

/** Parts a row that holds several entries, one under another, with no ruling between them. */
export function splitStackedEntries(printed: Field[], columns: Column[]): Field[][] {
  const names = printed.filter((_, index) => columns[index]!.use === 'what' && isShared(columns[index]!));
  const event = best(names, ({ passage }) => passage.lines.length);
  if (!event) return [printed];
  const row = printed.map((field, index) => ownPartOf(field, columns[index]!, event));
  const stacks = row.map((field, index) => stackedIn(field, columns[index]!));
  const titles = runsOf(event.passage).filter((line) => !startsInLowerCase(line));
  const hasTitle = ({ passage }: Field): boolean =>
    titles.some(({ box }) => areLevel(box, runsOf(passage)[0]!.box));
  const keys = stacks.find((stack) => stack.length > 1 && stack.every(hasTitle));
  if (!keys) return [row];

  const isCommon = (index: number): boolean =>
    columns[index]!.use === 'what'
      ? row[index]!.passage.lines.length === 1
      : ['date', 'who'].includes(columns[index]!.use) && stacks[index]!.length === 1;
  return splitBeside(row, keys).map((part) =>
    part.map((own, index) => (isCommon(index) ? row[index]! : own)),
  );
}

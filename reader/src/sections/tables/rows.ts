import { centreY, heightOf, overlapY } from '../../geometry.ts';
import { areLevel, startsInLowerCase } from '../../layout/lines.ts';
import { runsOf, wordsOf } from '../../layout/passage.ts';
import type { TextRun } from '../../text/types.ts';
import type { Column } from './columns.ts';
import { type Field, grainOf, isBareNumber, isFilled, partOf } from './fields.ts';

/** A line that leads into the next, or follows from the last: "3 May –" or "and 9 June". */
const LINKED = /^[-–~&(]|(?:[-–~,&]|\s\p{Ll}{2,3}(?<![ap]m))$/u;

/** Whether each of a field's lines is a whole date, time or class by itself. */
function holdsSeveral(field: Field, { use }: Column): boolean {
  const lines = runsOf(field.passage);
  if (lines.length < 2 || !['date', 'time', 'who'].includes(use)) return false;
  return lines
    .map((line) => partOf(field, [line]))
    .every(
      (line) =>
        line.content === use && (use !== 'date' || grainOf(line) === 'day') && !LINKED.test(line.text),
    );
}

/** Where a photo has lost a ruling, a cell holds its neighbour's value too: keep the one beside this row. */
function withOwnLines(row: Field[], what: Field, columns: Column[]): Field[] {
  return row.map((field, index) => {
    const lines = runsOf(field.passage).filter(({ box }) => overlapY(box, what.frame) > heightOf(box) / 2);
    const isMerged = heightOf(field.frame) > 1.3 * heightOf(what.frame) && columns[index]!.use !== 'who';
    return isMerged && lines.length === 1 && holdsSeveral(field, columns[index]!)
      ? partOf(field, lines)
      : field;
  });
}

/** Parts a row that holds several entries, one under another, with no ruling between them. */
export function splitStackedEntries(printed: Field[], columns: Column[]): Field[][] {
  const what = printed[columns.findIndex(({ use }) => use === 'what')];
  if (!what) return [printed];
  const row = withOwnLines(printed, what, columns);
  const titles = runsOf(what.passage).filter((line) => !startsInLowerCase(line));
  const startsEntries = (field: Field, index: number): boolean =>
    holdsSeveral(field, columns[index]!) &&
    runsOf(field.passage).every((line) => titles.some(({ box }) => areLevel(box, line.box)));
  const key = row.find(startsEntries);
  if (!key) return [row];

  const tops = runsOf(key.passage).map(({ box }) => box.top);
  const entryAt = ({ box }: TextRun): number =>
    Math.max(
      0,
      tops.findLastIndex((top) => top < centreY(box)),
    );
  return tops.map((_, entry) =>
    row.map((field, index) => {
      const lines = runsOf(field.passage);
      const isShared = ['date', 'who'].includes(columns[index]!.use) && !holdsSeveral(field, columns[index]!);
      return isShared
        ? field
        : partOf(
            field,
            lines.filter((line) => entryAt(line) === entry),
          );
    }),
  );
}

const isFromPhoto = ({ passage }: Field): boolean => wordsOf(passage).some(({ score }) => score < 1);

/** The same words said again, which is not the same as one merged cell. */
const repeated = (upper: Field, { frame }: Field): Field => ({
  ...upper,
  frame,
  passage: { ...upper.passage },
});

/** Fills each ditto mark from the row above, and each blank that stands for "the same". */
export function filledFromAbove(row: Field[], above: Field[] | undefined, columns: Column[]): Field[] {
  if (!above) return row;
  const has = (...uses: Column['use'][]): boolean =>
    row.some((field, index) => isFilled(field) && uses.includes(columns[index]!.use));
  const hasDay = row.some(
    (field, index) => columns[index]!.use === 'date' && isFilled(field) && field.content !== 'ditto',
  );
  return row.map((field, index) => {
    const upper = above[index]!;
    if (field.content === 'ditto') return repeated(upper, field);
    if (isFilled(field) || field.passage.lines.length > 0 || !isFilled(upper)) return field;
    const { use, qualifiers } = columns[index]!;
    const leads = row.slice(0, index).every((other) => !isFilled(other));
    if (qualifiers.length > 0) return field;
    if (
      use === 'date' &&
      (!hasDay || (leads && upper.point?.day === undefined && upper.point?.month !== undefined))
    ) {
      // A photo can lose a lone digit, and then the row only looks as if it shared the day above.
      return isBareNumber(upper) && isFromPhoto(upper) ? { ...upper, guessed: true } : upper;
    }
    if (use === 'what' && has('time', 'who') && !has('what', 'note')) return repeated(upper, field);
    return leads && (use === 'who' || use === 'what') ? upper : field;
  });
}

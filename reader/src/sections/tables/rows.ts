import { centreY, heightOf, overlapY } from '../../geometry.ts';
import { splitBefore } from '../../layout/collections.ts';
import { endsSentence } from '../../layout/prose.ts';
import { areLevel, startsInLowerCase } from '../../layout/lines.ts';
import { runsOf, wordsOf } from '../../layout/passage.ts';
import type { TextRun } from '../../text/types.ts';
import type { Column } from './columns.ts';
import {
  breaksBetween,
  type Field,
  grainOf,
  isBareNumber,
  isFilled,
  type Matrix,
  mergeFields,
  partOf,
  transpose,
} from './fields.ts';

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

/** Joins a row to the one above when its texts only finish that row's sentences. */
export function withWrapsJoined(rows: Matrix, columns: Column[]): Matrix {
  const finishes = (field: Field, upper: Field, { use }: Column): boolean => {
    const [line, next] = [runsOf(upper.passage).at(-1), runsOf(field.passage)[0]];
    if (!next || field === upper) return true;
    if (!line || use === 'date' || use === 'time' || line.words.length < 3) return false;
    const isTight = field.passage.page > upper.passage.page || field.frame.top >= next.box.top - 1;
    return (
      isTight &&
      (startsInLowerCase(next) ||
        (line.words.length > 5 &&
          !breaksBetween(line, next, upper.frame) &&
          !endsSentence(upper.text) &&
          next.words.length < 3))
    );
  };
  const isWrap = (row: Field[], above: Field[]): boolean =>
    row.some((field, index) => field !== above[index] && isFilled(field)) &&
    row.every((field, index) => finishes(field, above[index]!, columns[index]!));
  return splitBefore(rows, (row, above) => !isWrap(row, above)).map((group) =>
    group.length > 1 ? transpose(group).map(mergeFields) : group[0]!,
  );
}

/** Spreads each date over as many blank rows below as above it, in a table that centres dates on their rows. */
export function withCentredDates(rows: Matrix, columns: Column[]): Matrix {
  const column = columns.findIndex(({ use }) => use === 'date');
  const dates = rows.map((row) => row[column]);
  const isCentred = ({ passage, frame }: Field): boolean =>
    passage.lines.length === 1 &&
    Math.min(passage.box.top - frame.top, frame.bottom - passage.box.bottom) > 0.4 * heightOf(passage.box);
  if (
    !dates[0] ||
    (isFilled(dates[0]) &&
      !dates.some(
        (date, index) =>
          isCentred(date!) &&
          rows[index]!.some(
            ({ passage, frame }) => passage.lines.length > 1 && passage.box.top <= frame.top + 1,
          ),
      ))
  )
    return rows;

  const spread: Field[] = [];
  dates.forEach((date, index) => {
    const blanks = index - spread.length;
    if (isFilled(date!) && blanks >= 0) spread.push(...Array<Field>(2 * blanks + 1).fill(date!));
  });
  const fits =
    spread.length === rows.length && dates.every((date, index) => !isFilled(date!) || date === spread[index]);
  return fits ? rows.map((row, index) => row.with(column, spread[index]!)) : rows;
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
      const isDoubtful =
        (isBareNumber(upper) && isFromPhoto(upper)) ||
        columns.slice(0, index).some((other) => other.use === 'what');
      return isDoubtful ? { ...upper, guessed: true } : upper;
    }
    if (use === 'what' && has('time', 'who') && !has('what', 'note')) return repeated(upper, field);
    return leads && (use === 'who' || use === 'what') ? upper : field;
  });
}

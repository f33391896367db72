import { centreY } from '../../geometry.ts';
import { areLevel, startsInLowerCase } from '../../layout/lines.ts';
import { runsOf, wordsOf } from '../../layout/passage.ts';
import type { Column } from './columns.ts';
import { type Field, isBareNumber, isFilled, partOf } from './fields.ts';

/** Parts a row that holds several entries, a line each, with no ruling between them. */
export function splitStackedEntries(row: Field[], columns: Column[]): Field[][] {
  const what = row[columns.findIndex(({ use }) => use === 'what')];
  const startsEntries = (field: Field, index: number): boolean => {
    const { use } = columns[index]!;
    const lines = runsOf(field.passage);
    if (!what || lines.length < 2 || !['date', 'time', 'who'].includes(use)) return false;
    return lines.every((line) => {
      const { content, point, text } = partOf(field, [line]);
      const isWhole =
        content === use &&
        (use !== 'date' || point?.day !== undefined) &&
        !/^[-–~&(]|(?:[-–~,&]|\s\p{Ll}{2,3}(?<![ap]m))$/u.test(text);
      return (
        isWhole &&
        runsOf(what.passage).some((other) => areLevel(other.box, line.box) && !startsInLowerCase(other))
      );
    });
  };
  const key = row.find(startsEntries);
  if (!key) return [row];

  const tops = runsOf(key.passage).map(({ box }) => box.top);
  return tops.map((_, entry) =>
    row.map((field, index) => {
      const lines = runsOf(field.passage);
      const entryOf = (y: number): number =>
        Math.max(
          0,
          tops.findLastIndex((top) => top < y),
        );
      const { use } = columns[index]!;
      const isShared =
        field !== key &&
        ['date', 'who'].includes(use) &&
        (lines.length === 1 || (use === 'date' && !startsEntries(field, index)));
      return isShared
        ? field
        : partOf(
            field,
            lines.filter(({ box }) => entryOf(centreY(box)) === entry),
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

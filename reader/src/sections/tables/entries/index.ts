import { addsToEvent } from '../../../language/tables/index.ts';
import { endsSentence } from '../../../layout/lines.ts';
import type { Column } from '../columns/column.ts';
import { type Field, isDate, loneFieldIn, type Matrix, namesADay, wordCount } from '../fields.ts';
import { daysIn, filledFromAbove } from '../rows/blanks.ts';
import { rowsAsMeant } from '../rows/index.ts';
import { captionIn, under, withRestartsDoubted } from './captions.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';
import { perEvent } from './events.ts';
import { rowToEntries } from './lanes.ts';
import { mergeSpanning } from './spanning.ts';
import { withTermsAsEnds } from './terms.ts';

/** A date under a header such as "Forms due", or a cell with its own date, is another entry for the same classes. */
function withOtherEvents(entry: Entry): Entry[] {
  const about = valuesFor(entry, 'what').map(({ field }): Value => ({ field, use: 'note' }));
  const others = valuesFor(entry, 'other-event').flatMap(({ field, label }): Entry[] => {
    if (!label || !(isDate(field) || namesADay(field))) return [];
    const values: Value[] = isDate(field)
      ? [
          { field, use: 'date' },
          { field: label, use: 'what' },
        ]
      : [{ field, use: 'what', label }];
    return [{ ...entry, values: [...values, ...valuesFor(entry, 'who'), ...about] }];
  });
  return [entry, ...others];
}

/** The lone text of a row that goes on about the event above, as a value of that event. */
function afterwordIn(row: Field[], above: Field[], columns: Column[]): Value | undefined {
  const field = loneFieldIn(row);
  if (!field) return undefined;
  const { use, qualifiers } = columns[row.indexOf(field)]!;
  if (qualifiers.length > 0 || use === 'date') return undefined;
  if (use !== 'what') return { field, use };
  const isSentenceUnderName =
    endsSentence(field.text) && wordCount(field.text) > 4 && !endsSentence(above[row.indexOf(field)]!.text);
  return isSentenceUnderName || addsToEvent(field.text) || field.content === 'time'
    ? { field, use: 'note' }
    : undefined;
}

/** Reads down a panel's rows, carrying its captions and whatever each row leaves to the one above. */
export function rowsToEntries(body: Matrix, columns: Column[], titles: Field[]): Entry[] {
  const entries: Entry[] = [];
  let captions: Field[] = [];
  let above: Field[] | undefined;
  const rows = rowsAsMeant(body, columns);
  rows.forEach((row, index) => {
    const caption = captionIn(row, columns);
    const afterword = above && afterwordIn(row, above, columns);
    if (caption) {
      captions = under(caption, captions);
      above = undefined;
    } else if (afterword && entries.length > 0) {
      entries.at(-1)!.values.push(afterword);
    } else {
      above = filledFromAbove(row, above ?? daysIn(rows[index + 1] ?? row, columns), columns);
      entries.push(...rowToEntries(above, columns, [...captions, ...titles]));
    }
  });
  return withRestartsDoubted(mergeSpanning(entries))
    .flatMap(withOtherEvents)
    .flatMap((entry) => perEvent(entry, columns))
    .flatMap(withTermsAsEnds);
}

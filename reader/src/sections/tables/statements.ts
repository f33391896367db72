import { TABLE_DOUBTS } from '../../language/tables/index.ts';
import { unique } from '../../layout/collections.ts';
import { passagesOf, textOf } from '../../layout/passage.ts';
import type { Passage, Table } from '../../layout/types.ts';
import type { Part, Role, Statement } from '../statement.ts';
import type { Use } from './columns/column.ts';
import { grainOf } from './dates.ts';
import type { Entry, Value } from './entries/entry.ts';
import { withFragmentsJoined } from './entries/fragments.ts';
import { eventsAmong } from './entries/routine.ts';
import { marksIn } from './footnotes.ts';
import { readTable } from './read.ts';
import { cellsToProse } from './untangle.ts';

/** Any other use makes a note. */
const ROLES: Partial<Record<Use, Role>> = {
  date: 'when',
  'end-date': 'when',
  time: 'when',
  who: 'who',
  what: 'what',
  bring: 'bring',
};

/** A day with no weekday of its own can still be borne out by one in another cell. */
const isGuessedDay = ({ field, use }: Value): boolean =>
  use === 'date' &&
  (field.doubt === 'neighbour' || field.doubt === 'month') &&
  grainOf(field) === 'day' &&
  field.point?.weekday === undefined;

function valueToPart(value: Value): Part {
  const { field, use, label } = value;
  return {
    role: ROLES[use] ?? 'note',
    text: field.content === 'who' ? field.said.text : field.text,
    passage: field.passage,
    ...(label && { label: label.text.replaceAll('\n', ' ') }),
    ...(isGuessedDay(value) && { guessed: true }),
  };
}

function doubtsAbout(values: Value[]): string[] {
  const doubts = values.flatMap((value) => (isGuessedDay(value) ? [] : (value.field.doubt ?? [])));
  return unique(doubts).map((doubt) => TABLE_DOUBTS[doubt]);
}

const noteOf = (passage: Passage): Part => ({ role: 'note', text: textOf(passage), passage });

function entryToStatement(entry: Entry, { footnotes = [] }: Table, above: Passage[]): Statement {
  const marks = entry.values.flatMap(({ field }) => marksIn(field.text));
  const notes = footnotes.filter(({ mark }) => marks.includes(mark)).map(({ passage }) => noteOf(passage));
  const values = withFragmentsJoined(entry);
  return {
    parts: [...values.map(valueToPart), ...notes],
    inherited: unique([...entry.context.map(({ passage }) => passage), ...above]),
    doubts: doubtsAbout(values),
  };
}

/** What a table says, one statement to an event. `above` is the headings over it, nearest first. */
export function tableStatements(table: Table, above: Passage[]): Statement[] {
  const { entries, prose } = readTable(table, above);
  const paragraphs = prose.flatMap(({ passage }) => cellsToProse([passage])).flatMap(passagesOf);
  return [
    ...eventsAmong(entries, above.slice(0, 2).map(textOf)).map((entry) =>
      entryToStatement(entry, table, above),
    ),
    ...paragraphs.map((passage) => ({ parts: [noteOf(passage)], inherited: above })),
  ];
}

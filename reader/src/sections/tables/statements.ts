import { changesTheDay, namesAMenu } from '../../language/tables/index.ts';
import { unique } from '../../layout/collections.ts';
import { passagesOf, textOf } from '../../layout/passage.ts';
import type { Passage, Table } from '../../layout/types.ts';
import type { Part, Role, Statement } from '../statement.ts';
import type { Use } from './columns/column.ts';
import { type Entry, type Value, valuesFor } from './entries/entry.ts';

import { marksIn } from './footnotes.ts';
import { withFragmentsJoined } from './entries/fragments.ts';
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

const valueToPart = ({ field: { text, passage, guessed }, use, label }: Value): Part => ({
  role: ROLES[use] ?? 'note',
  text,
  passage,
  ...(label && { label: label.text.replaceAll('\n', ' ') }),
  ...(guessed && { guessed }),
});

const noteOf = (passage: Passage): Part => ({ role: 'note', text: textOf(passage), passage });

/** A date with nothing on it is no event, and neither is a meal. */
function isEvent(entry: Entry, above: Passage[]): boolean {
  const said = valuesFor(entry, 'what', 'bring', 'note', 'meal', 'who', 'time');
  const titles = [...entry.context.map(({ text }) => text), ...above.slice(0, 2).map(textOf)];
  const isMeal = valuesFor(entry, 'meal').length > 0 && valuesFor(entry, 'what', 'bring').length === 0;
  return isMeal || titles.some(namesAMenu)
    ? said.some(({ field }) => changesTheDay(field.text))
    : said.length > 0;
}

function entryToStatement(entry: Entry, { footnotes = [] }: Table, above: Passage[]): Statement {
  const marks = entry.values.flatMap(({ field }) => marksIn(field.text));
  const notes = footnotes.filter(({ mark }) => marks.includes(mark)).map(({ passage }) => noteOf(passage));
  return {
    parts: [...withFragmentsJoined(entry).map(valueToPart), ...notes],
    inherited: unique([...entry.context.map(({ passage }) => passage), ...above]),
  };
}

/** What a table says, one statement to an event. `above` is the headings over it, nearest first. */
export function tableStatements(table: Table, above: Passage[]): Statement[] {
  const { entries, prose } = readTable(table, above);
  const paragraphs = prose.flatMap(({ passage }) => cellsToProse([passage])).flatMap(passagesOf);
  return [
    ...entries.filter((entry) => isEvent(entry, above)).map((entry) => entryToStatement(entry, table, above)),
    ...paragraphs.map((passage) => ({ parts: [noteOf(passage)], inherited: above })),
  ];
}

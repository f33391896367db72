import { namesAClosure, namesAMenu } from '../../language/tables/index.ts';
import { unique } from '../../layout/collections.ts';
import { passagesOf, textOf } from '../../layout/passage.ts';
import type { Passage, Table } from '../../layout/types.ts';
import type { Part, Role, Statement } from '../statement.ts';
import type { Use } from './columns.ts';
import type { Entry, Value } from './entries.ts';
import { readTable } from './read.ts';
import { cellsToProse } from './untangle.ts';

const ROLES: Record<Use, Role> = {
  date: 'when',
  'end-date': 'when',
  time: 'when',
  who: 'who',
  what: 'what',
  bring: 'bring',
  meal: 'note',
  note: 'note',
  unused: 'note',
};

function partOf({ field: { text, passage, guessed }, use, label }: Value): Part {
  return {
    role: ROLES[use],
    text,
    passage,
    ...(label && { label: label.text.replaceAll('\n', ' ') }),
    ...(guessed && { guessed }),
  };
}

function entryToStatement({ values, context }: Entry, above: Passage[]): Statement {
  const own = values.filter(
    (value, index) =>
      values.findIndex(({ field, use }) => field === value.field && use === value.use) === index,
  );
  const [starts, ends] = [
    own.filter(({ use }) => use === 'date'),
    own.filter(({ use }) => use === 'end-date'),
  ];
  const textIn = (some: Value[]): string => some.map(({ field }) => field.text).join(' ');
  const parts =
    starts[0] && ends.length > 0
      ? [
          { ...partOf(starts[0]), text: `${textIn(starts)} - ${textIn(ends)}` },
          ...own.filter((value) => !starts.includes(value) && !ends.includes(value)).map(partOf),
        ]
      : own.map(partOf);
  return { parts, inherited: unique([...context.map(({ passage }) => passage), ...above]) };
}

/** What a table says, one statement to an event. `above` is the headings over it, nearest first. */
export function tableStatements(table: Table, above: Passage[]): Statement[] {
  const { entries, prose } = readTable(table, above);
  const isEvent = ({ values, context }: Entry): boolean => {
    const said = values.filter(({ use }) => use !== 'date' && use !== 'end-date');
    const onMenu =
      [...context.map(({ text }) => text), ...above.slice(0, 2).map(textOf)].some(namesAMenu) ||
      (said.some(({ use }) => use === 'meal') && !said.some(({ use }) => use === 'what' || use === 'bring'));
    return onMenu ? said.some(({ field }) => namesAClosure(field.text)) : said.length > 0;
  };
  const notes = prose.flatMap(({ passage }) => cellsToProse([passage])).flatMap(passagesOf);
  return [
    ...entries.filter(isEvent).map((entry) => entryToStatement(entry, above)),
    ...notes.map((passage): Statement => ({
      parts: [{ role: 'note', text: textOf(passage), passage }],
      inherited: above,
    })),
  ];
}

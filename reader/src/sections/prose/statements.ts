import {
  goesOnAboutThem,
  isDefinite,
  isExact,
  isGenericHeading,
  isWholeName,
  recogniseWho,
  textAt,
  titleOfHeading,
  titleOfSentence,
} from '../../language/index.ts';
import { listsBirthdays } from '../../language/tables/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage } from '../../layout/types.ts';
import type { Notice } from '../notice/index.ts';
import type { Statement } from '../statement.ts';
import type { Line } from './lines.ts';
import { settleOpeners } from './openers.ts';
import { isOfRoutine, isPractical, ownersOf } from './owners.ts';
import { remarksOf, type Remark } from './remarks.ts';

/** How many sentences back the name of an event is looked for. */
const LEAD_UP = 4;

const isEvent = ({ isDeadline, isHistory }: Remark): boolean => !isDeadline && !isHistory;

/** The opener that the heading is about. A letter's title is that of none of its events, unless it is a name that they lack. */
function headedOpener(openers: Remark[], heading: string, notice: Notice): Remark | undefined {
  const events = openers.filter(isEvent);
  const name = titleOfHeading(heading, notice.letterhead);
  const namesFirst =
    name && isWholeName(name) && events[0] && titleOfSentence(events[0].read)?.kind !== 'name';
  return events.length > 1 && notice.isTitle(heading) && !namesFirst ? undefined : (events[0] ?? openers[0]);
}

/** The nearest heading, unless that says nothing and the one over it is the name of an event. */
function headingOver(inherited: Passage[], notice: Notice): string | undefined {
  const [nearest, outer] = inherited.map(textOf);
  const name = nearest && outer && isGenericHeading(nearest) && titleOfHeading(outer, notice.letterhead);
  return name && isWholeName(name) ? outer : nearest;
}

/** The earlier sentences of its paragraph. One that opens a paragraph with no name of its own goes on from the last. */
function leadUpTo(opener: Remark, earlier: Remark[]): Remark[] {
  const near = earlier.slice(-LEAD_UP).filter(({ part }) => !part.label);
  const beside = near.filter(({ line }) => line === opener.line);
  const above = near.filter(({ line }) => line === near.at(-1)?.line);
  const isNameless = (titleOfSentence(opener.read)?.kind ?? 'vague') === 'vague';
  const readsOn = isNameless && !opener.line.isListItem && !opener.topic && !above.some(({ opens }) => opens);
  return (beside.length === 0 && readsOn ? above : beside).reverse();
}

/** The earlier opener that this one goes on from: in its paragraph, or as a deadline of the one event under a heading. */
function predecessorOf(opener: Remark, openers: Remark[], isHeaded: boolean): Remark | undefined {
  const before = openers.slice(0, openers.indexOf(opener)).findLast(({ isHistory }) => !isHistory);
  if (before?.line === opener.line)
    return opener.isDeadline ||
      opener.topic ||
      goesOnAboutThem(opener.read.text) ||
      (isHeaded && isDefinite(opener.read.text))
      ? before
      : undefined;
  const [only, ...others] = openers.filter(isEvent);
  return opener.isDeadline && isHeaded && others.length === 0 && before && only ? before : undefined;
}

/** "Book Week is 8–12 March. On Monday ...": the days of that week are the ones meant. */
function weekBefore({ line, read }: Remark, earlier: Remark[]): string | undefined {
  const last = earlier.findLast((remark) =>
    remark.read.dates.some((date) => isExact(date) || date.form === 'week'),
  );
  const week = last?.read.dates.find(({ form }) => form === 'range' || form === 'week');
  const leadsWithDay = read.tokens.slice(0, 2).some(({ tag }) => tag === 'DATE');
  return last && week && (last.line === line || leadsWithDay) ? textAt(last.read.text, week) : undefined;
}

/** Requests with no date near them, for an event named elsewhere. Labelled values stay together. */
function strayStatements(strays: Remark[], inherited: Passage[], topic: string | undefined): Statement[] {
  const parts = strays.filter(isPractical).map(({ part }) => part);
  return [
    parts.filter(({ role }) => role !== 'note'),
    ...parts.filter(({ role }) => role === 'note').map((part) => [part]),
  ]
    .filter((group) => group.length > 0)
    .map((group) => ({ parts: group, inherited, prose: { topic } }));
}

/** What the lines under one heading say: a statement for each date, holding the sentences that are about it. */
export function proseStatements(
  lines: Line[],
  inherited: Passage[],
  notice: Notice,
  weekdaysAbove: Set<number>,
): Statement[] {
  const remarks = remarksOf(lines);
  settleOpeners(remarks, notice.setting, weekdaysAbove);

  const openers = remarks.filter(({ opens }) => opens);
  const heading = headingOver(inherited, notice);
  const owners = ownersOf(remarks, heading);
  const headed = headedOpener(openers, heading ?? '', notice);

  const dated = new Map<Remark | undefined, Statement>();
  for (const opener of openers) {
    const { line, part, topic, sentence } = opener;
    const earlier = remarks.slice(0, remarks.indexOf(opener));
    const parts = remarks
      .filter((remark) => owners.get(remark)?.includes(opener))
      .map((remark) => remark.part);
    const sharesSentence = line === headed?.line && sentence === headed.sentence;
    const isHeaded = part.role === 'when' || (sharesSentence && !line.day);
    const prose = {
      topic:
        topic && (!isGenericHeading(topic) || recogniseWho(topic)) ? topic : isHeaded ? heading : undefined,
      before: leadUpTo(opener, earlier).map(({ read }) => read.text),
      follows: dated.get(predecessorOf(opener, openers, heading !== undefined && !isGenericHeading(heading))),
      week: weekBefore(opener, earlier),
    };
    dated.set(opener, { parts: line.day ? [line.day, ...parts] : parts, inherited, prose });
  }
  const strays = remarks.filter((remark) => !owners.get(remark)?.length && !isOfRoutine(remark, remarks));
  const events = listsBirthdays(heading ?? '')
    ? openers.filter(({ read }) => read.clauses.some(({ verb }) => verb >= 0))
    : openers;
  return [
    ...events.flatMap((opener) => dated.get(opener) ?? []),
    ...strayStatements(strays, inherited, heading),
  ];
}

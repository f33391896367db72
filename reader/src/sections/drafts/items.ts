import {
  isPaperwork,
  itemsAskedIn,
  itemsIfBareList,
  itemsListedIn,
  itemsOwedIn,
  labelledListIn,
  labelOf,
  labelsRemark,
  labelsReminder,
  onlySignsUp,
  parse,
  standingOf,
  withoutSum,
  withSumFrom,
} from '../../language/index.ts';
import { isFaint } from '../doubts.ts';
import type { Notice } from '../notice/index.ts';
import type { Statement } from '../statement.ts';
import type { Said } from './said.ts';

/** A cell can list things with no word of asking: under "Notes", on a line below the event's name, or in brackets. */
function itemsInCell({ part, read, isFirst }: Said, notice: Notice): string[] {
  const [, bracketed] = /\(([^)]+)/.exec(read.text) ?? [];
  if (bracketed && notice.hasItemsInBrackets) return itemsListedIn(bracketed);
  const asked = itemsAskedIn(read);
  if (asked.length > 0) return asked;
  const isRemark = part.role === 'note' ? labelsRemark(part.label) : part.role === 'what' && !isFirst;
  const isReminder =
    labelsReminder(part.label) && read.tokens.every(({ tag }) => tag === 'NOUN' || tag === 'ADJ');
  const listed = isReminder ? itemsListedIn(read.text) : isRemark ? itemsIfBareList(read) : [];
  return listed.length === 0 && bracketed ? itemsIfBareList(parse(bracketed)) : listed;
}

/** A note may end in a bare list: "Mon 21st: trip. Packed lunch + coat". */
function itemsInProse({ part, read }: Said): string[] {
  const asked = itemsAskedIn(read);
  const isJotting = part.role === 'note' && !part.label && read.text.includes(' + ');
  return asked.length === 0 && isJotting ? itemsIfBareList(read) : asked;
}

function itemsIn(said: Said, isProse: boolean, notice: Notice): string[] {
  const { part, read } = said;
  if (part.role === 'who' || (part.label && labelOf(part.label) === 'leave')) return [];
  const list = part.role === 'bring' ? read.text : labelledListIn(read.text);
  const items = list ? itemsListedIn(list) : isProse ? itemsInProse(said) : itemsInCell(said, notice);
  return items.map((item) => (isFaint(item, part.passage) ? withoutSum(item) : item));
}

export const itemsOfEvent = (said: Said[], { prose }: Statement, notice: Notice): string[] =>
  said.flatMap((each) => itemsIn(each, prose !== undefined, notice));

/** What is due: the things in the deadline's own sentence, and any paperwork that the others add. */
export function itemsOfDeadline(said: Said[], statement: Statement, notice: Notice): string[] {
  const isProse = statement.prose !== undefined;
  const all = itemsOfEvent(said, statement, notice);
  const main = said.find(({ part }) => part.role === 'what');
  if (!main) return all;
  const namesWhatIsDue =
    all.length === 0 && (standingOf(main.read).isDeadline || isPaperwork(main.read.text));
  if (!isProse && !namesWhatIsDue) return all;
  const before =
    statement.prose?.before?.slice(0, 2).map(parse) ??
    said
      .slice(0, said.indexOf(main))
      .map(({ read }) => read)
      .reverse();
  const owed = [...itemsOwedIn(main.read, before), ...itemsIn(main, isProse, notice)].map((item) =>
    withSumFrom(main.read.text, item),
  );
  return owed.length > 0
    ? [...new Set([...owed, ...all.filter(isPaperwork)])]
    : all.filter((item) => isPaperwork(item) || !onlySignsUp(main.read.text));
}

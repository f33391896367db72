import {
  isPaperwork,
  itemsAskedIn,
  itemsIfBareList,
  itemsListedIn,
  itemsReferredTo,
  labelledListIn,
  labelOf,
  labelsRemark,
  labelsReminder,
  parse,
  standingOf,
  withoutSum,
} from '../../language/index.ts';
import { isFaint } from '../doubts.ts';
import type { Notice } from '../notice.ts';
import type { Said } from './draft.ts';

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

function itemsIn(said: Said, isProse: boolean, notice: Notice): string[] {
  const { part, read } = said;
  if (part.role === 'who' || (part.label && labelOf(part.label) === 'leave')) return [];
  const list = part.role === 'bring' ? read.text : labelledListIn(read.text);
  const items = list ? itemsListedIn(list) : isProse ? itemsAskedIn(read) : itemsInCell(said, notice);
  return items.map((item) => (isFaint(item, part.passage) ? withoutSum(item) : item));
}

export const itemsOfEvent = (said: Said[], isProse: boolean, notice: Notice): string[] =>
  said.flatMap((each) => itemsIn(each, isProse, notice));

/** What is due: the things in the deadline's own sentence, and any paperwork that the others add. */
export function itemsOfDeadline(said: Said[], isProse: boolean, notice: Notice): string[] {
  const all = itemsOfEvent(said, isProse, notice);
  const main = said.find(({ part }) => part.role === 'what');
  if (!main) return all;
  const namesWhatIsDue =
    all.length === 0 && (standingOf(main.read).isDeadline || isPaperwork(main.read.text));
  if (!isProse && !namesWhatIsDue) return all;
  const earlier = said.slice(0, said.indexOf(main)).map(({ read }) => read);
  const owed = [...itemsReferredTo(main.read, earlier), ...itemsIn(main, isProse, notice)];
  return owed.length > 0 ? [...new Set([...owed, ...all.filter(isPaperwork)])] : all;
}

import {
  asksPlainly,
  isGenericHeading,
  isHabit,
  isPaperwork,
  itemsAskedIn,
  keywordsOf,
  namesItsOccasion,
  speaksOfChildren,
  speaksOfEachDay,
  speaksOfThatDay,
  startTimesIn,
  tellsOfStart,
  titleOfSentence,
} from '../../language/index.ts';
import type { Remark } from './remarks.ts';

/** How many of the nearest events a sentence can pick out by name. */
const NAMING_REACH = 12;

/** Away from an event's own paragraph, only what a parent has to act on is taken to be about it. */
export function isPractical({ part, read }: Remark): boolean {
  if (part.role !== 'note' || part.label !== undefined || asksPlainly(read) || speaksOfThatDay(read.text))
    return true;
  const isTimetable =
    tellsOfStart(read.text) || read.audiences.length > 0 || read.clauses.every(({ verb }) => verb < 0);
  return isTimetable && startTimesIn(read).length > 0;
}

/** "PE is on Tuesdays. Children come in their kit.": the second sentence is about the habit too. */
export const isOfRoutine = (remark: Remark, remarks: Remark[]): boolean =>
  remarks
    .slice(0, remarks.indexOf(remark) + 1)
    .some(({ line, read }) => line === remark.line && isHabit(read));

function isNamedBy(remark: Remark, opener: Remark): boolean {
  const name = [...keywordsOf(titleOfSentence(opener.read)?.text ?? '')];
  const words = keywordsOf(remark.read.text);
  return !opener.isDeadline && name.length > 0 && name.every((word) => words.has(word));
}

/** A paragraph straight under a dated heading or line describes it. */
function describes({ line }: Remark, opener: Remark | undefined, remarks: Remark[]): boolean {
  const above = remarks.findLast((other, index) => other.line !== line && remarks[index + 1]?.line === line);
  return (
    opener !== undefined &&
    above?.line === opener.line &&
    (opener.line.day !== undefined || opener.part.role === 'when' || opener.line.isProminent)
  );
}

/** In a list of dated news, a bullet with no date is other news, and not a note on its neighbour. */
const isOtherBullet = ({ line, read }: Remark, openers: Remark[]): boolean =>
  line.isListItem &&
  !speaksOfChildren(read) &&
  !line.label &&
  openers.filter((opener) => opener.line.isListItem && !opener.isDeadline).length > 1;

/** The dated remark that an undated one is about: the one that it names, else the nearest. Forms and money go to a deadline. */
function ownerOf(remark: Remark, remarks: Remark[], subject: Remark | undefined): Remark | undefined {
  const index = remarks.indexOf(remark);
  const nearestFirst = [...remarks.slice(0, index).reverse(), ...remarks.slice(index + 1)].filter(
    ({ opens, isHistory }) => opens && !isHistory,
  );
  const beside = nearestFirst.filter(({ line }) => line === remark.line);
  if (beside.length === 0 && isOfRoutine(remark, remarks)) return undefined;
  // In a paragraph that says what to bring, even a hint is meant.
  const isHint =
    itemsAskedIn(remark.read).length > 0 &&
    remarks.some(({ line, read }) => line === remark.line && asksPlainly(read));
  if (beside.length === 0 && !isPractical(remark) && !isHint)
    return describes(remark, nearestFirst[0], remarks) ? nearestFirst[0] : undefined;

  const items = remark.part.role === 'bring' ? [remark.part.text] : itemsAskedIn(remark.read);
  if (beside.length > 0 && items.length === 0 && remark.read.times.length === 0) return beside[0];
  // A paragraph with a heading of its own is other news.
  if (
    beside.length === 0 &&
    remark.topic &&
    !isGenericHeading(remark.topic) &&
    nearestFirst.some(({ topic }) => topic)
  )
    return nearestFirst.find((opener) => isNamedBy(remark, opener));
  const wantsDeadline = items.length > 0 && items.every(isPaperwork);
  const suits = ({ isDeadline }: Remark): boolean => isDeadline === wantsDeadline;
  const closest =
    nearestFirst.slice(0, NAMING_REACH).find((opener) => isNamedBy(remark, opener)) ?? beside.find(suits);
  if (closest) return closest;
  if (beside.length > 0) {
    // A letter about one event tells what to bring to it, even in the paragraph of a deadline.
    const [only, ...others] = nearestFirst.filter(suits);
    const isForEvent =
      !wantsDeadline && items.length > 0 && others.length === 0 && speaksOfChildren(remark.read);
    return isForEvent ? (only ?? beside[0]) : beside[0];
  }
  if (
    namesItsOccasion(remark.read.text) ||
    (remark.part.role === 'note' && isOtherBullet(remark, nearestFirst))
  )
    return undefined;
  return (
    (wantsDeadline ? undefined : subject) ??
    nearestFirst.find(suits) ??
    (wantsDeadline ? nearestFirst[0] : undefined)
  );
}

/** "Year 1 have their party on Monday and Year 2 on Tuesday. Bring a hat.": what follows holds for both. */
function withTwins(remark: Remark, owner: Remark, remarks: Remark[]): Remark[] {
  const beside = remarks.filter(
    ({ opens, line, isDeadline, isHistory }) => opens && line === owner.line && !isDeadline && !isHistory,
  );
  const together = beside.filter(({ sentence }) => sentence === owner.sentence);
  const isElided = together.slice(1).every(({ read }) => read.clauses.every(({ verb }) => verb < 0));
  const takeTurns = beside.every(
    ({ read }, index) => read.audiences.length > 0 && (index === 0 || titleOfSentence(read)?.kind !== 'name'),
  );
  const isAfterAll =
    remark.read.audiences.length === 0 && remarks.indexOf(remark) > remarks.indexOf(beside.at(-1) ?? owner);
  const twins =
    isAfterAll && (takeTurns || speaksOfEachDay(remark.read.text)) ? beside : isElided ? together : [];
  return twins.includes(owner) ? twins : [owner];
}

/** The one event that the heading names, if the others are only dates that go with it. */
function subjectOf(remarks: Remark[], heading: string): Remark | undefined {
  const words = [...keywordsOf(heading)];
  const named = remarks.filter(
    ({ opens, isDeadline, isHistory, read }) =>
      opens &&
      !isDeadline &&
      !isHistory &&
      words.length > 0 &&
      words.every((word) => keywordsOf(read.text).has(word)),
  );
  return named.length === 1 ? named[0] : undefined;
}

/** The openers that each remark is about. An opener is about itself. */
export function ownersOf(remarks: Remark[], heading = ''): Map<Remark, Remark[]> {
  const subject = subjectOf(remarks, heading);
  return new Map(
    remarks.map((remark) => {
      if (remark.opens) return [remark, [remark]];
      const owner = remark.isAbout ?? ownerOf(remark, remarks, subject);
      return [remark, owner ? withTwins(remark, owner, remarks) : []];
    }),
  );
}

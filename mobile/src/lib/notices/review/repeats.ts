/**
 * Finds the entries that are already on the calendar. Taking a new entry for an old one would lose it, so a
 * likeness that is less than sure is only put to the parent, and the entry is added unless they say otherwise.
 */
import { type Entry, isUndated, isUnmatched, shiftDay } from '@newsletter/shared';
import {
  cancellationOf,
  childrenLeftOut,
  type Difference,
  differencesBetween,
  isAtSameTime,
  possibleDates,
} from './differences';
import type { EntryValue, Proposal, ScannedNotice } from './proposals';
import { likeness, saysCancelled, saysMoved, withoutCancelled } from './wording';

/** An entry without a date sits on the day of its scan, which may be this long ago and still be news. */
const UNDATED_DAYS = 60;

export interface Repeat {
  entry: Entry;
  differences: Difference[];
  sure: boolean;
}

export interface Calendar {
  childIds: readonly string[];
  entries: readonly Entry[];
  labelsOf: (entryId: string) => string[];
  /** Whether an entry has this id and is not the reviewed notice's. */
  isAnothers: (entryId: string) => boolean;
}

const audienceOf = (entry: Pick<Entry, 'doubts'>): string | undefined =>
  entry.doubts.find(({ kind }) => kind === 'unmatched')?.reason;

function sharesAudience(value: EntryValue, entry: Entry): boolean {
  if (isUnmatched(value) || isUnmatched(entry)) return audienceOf(value) === audienceOf(entry);
  const isForEveryone = value.childIds.length === 0 || entry.childIds.length === 0;
  return isForEveryone || value.childIds.some((id) => entry.childIds.includes(id));
}

/** How the days agree, from the most convincing to the least. */
const LINKS = ['same-time', 'moved', 'same-day', 'was-undated', 'guessed'] as const;
type Link = (typeof LINKS)[number];

function linkBetween({ value, movedFrom }: Proposal, entry: Entry, notice: ScannedNotice): Link | null {
  if (isUndated(entry)) {
    if (entry.date < shiftDay(notice.scannedOn, -UNDATED_DAYS)) return null;
    return isUndated(value) ? 'same-time' : 'was-undated';
  }
  if (entry.date === movedFrom) return 'moved';
  if (!isUndated(value) && possibleDates(value).includes(entry.date)) {
    return isAtSameTime(value, entry) ? 'same-time' : 'same-day';
  }
  return needsGuess({ value, movedFrom }) && entry.date >= notice.scannedOn ? 'guessed' : null;
}

/** It may well be about an entry on another day, but does not say which. */
const needsGuess = ({ value, movedFrom }: Pick<Proposal, 'value' | 'movedFrom'>): boolean =>
  movedFrom === null && (isUndated(value) || saysMoved(`${value.title} ${value.details}`));

interface Pairing {
  proposal: Proposal;
  entry: Entry;
  link: Link;
  isSameTitle: boolean;
  cancels: boolean;
}

function pair(proposal: Proposal, entry: Entry, notice: ScannedNotice): Pairing[] {
  const { value } = proposal;
  const isOff = saysCancelled(value.title);
  const cancels = proposal.cancelled && isOff && !saysCancelled(entry.title);
  if (!cancels && isOff !== saysCancelled(entry.title)) return [];
  const titles = likeness(withoutCancelled(value.title), withoutCancelled(entry.title));
  if (titles === 'different' || !sharesAudience(value, entry)) return [];
  const link = linkBetween(proposal, entry, notice);
  return link ? [{ proposal, entry, link, isSameTitle: titles === 'same', cancels }] : [];
}

function repeatOf({ proposal, entry, link, isSameTitle, cancels }: Pairing, calendar: Calendar): Repeat {
  const { value } = proposal;
  const sure = isSameTitle && link !== 'guessed';
  if (cancels) {
    const isWhole = value.endDate === entry.endDate && (value.time === null || value.time === entry.time);
    const differences = [cancellationOf(value, entry)];
    return { entry, differences, sure: sure && isWhole && value.kind !== 'needs_check' };
  }
  const differences = differencesBetween(proposal, entry, calendar.labelsOf(entry.id));
  // One child's new time or kit may not be her brother's.
  const reachesOthers = differences.length > 0 && childrenLeftOut(value, entry).length > 0;
  // The time that a parent typed may be their own slot in what the notice announces.
  const isOwnTime =
    entry.kind === 'user_added' && entry.time !== null && link === 'same-day' && value.time !== null;
  return { entry, differences, sure: sure && !reachesOthers && !isOwnTime };
}

const rank = ({ link, isSameTitle }: Pairing): number =>
  LINKS.indexOf(link) + (isSameTitle && link !== 'guessed' ? 0 : LINKS.length);

/** By proposal id. Each calendar entry answers for one proposal at most: two performances stay two. */
export function findRepeats(
  proposals: readonly Proposal[],
  calendar: Calendar,
  notice: ScannedNotice,
): Map<string, Repeat> {
  const others = calendar.entries.filter(({ noticeId }) => noticeId !== notice.id);
  const undated = others.filter(isUndated);
  const byDay = new Map<string | null, Entry[]>();
  for (const entry of others) {
    if (!byDay.get(entry.date)?.push(entry)) byDay.set(entry.date, [entry]);
  }

  const pairings = proposals.flatMap((proposal) => {
    if (proposal.origin === 'saved') return [];
    const days = [...possibleDates(proposal.value), proposal.movedFrom];
    const near = needsGuess(proposal) ? others : [...undated, ...days.flatMap((day) => byDay.get(day) ?? [])];
    const found = [...new Set(near)].flatMap((entry) => pair(proposal, entry, notice));
    const guesses = found.filter(({ link }) => link === 'guessed');
    return guesses.length > 1 ? found.filter(({ link }) => link !== 'guessed') : found;
  });

  const repeats = new Map<string, Repeat>();
  const claimed = new Set<Entry>();
  const distanceOf = ({ proposal, entry }: Pairing): number =>
    childrenLeftOut(proposal.value, entry).length + Number(proposal.value.details !== entry.details);
  for (const pairing of pairings.sort((a, b) => rank(a) - rank(b) || distanceOf(a) - distanceOf(b))) {
    if (repeats.has(pairing.proposal.id) || claimed.has(pairing.entry)) continue;
    claimed.add(pairing.entry);
    repeats.set(pairing.proposal.id, repeatOf(pairing, calendar));
  }
  return repeats;
}

/** An entry needs a check for as long as it has doubts. These are the ways in which a parent settles them. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { type Band, bandLabel } from './bands.ts';
import { shiftDay } from './days.ts';
import type { Fix } from './reading.ts';
import type { Doubt, EntryFields, GradeDoubt } from './schemas/entry.ts';

type Doubtful = Pick<EntryFields, 'kind' | 'doubts' | 'date' | 'endDate' | 'time' | 'childIds'>;

const DATE_DOUBTS: readonly Doubt['kind'][] = ['no-date', 'weekday-mismatch', 'ambiguous-date'];

const hasDoubt = (entry: Pick<Doubtful, 'kind' | 'doubts'>, kind: Doubt['kind']): boolean =>
  entry.kind === 'needs_check' && entry.doubts.some((doubt) => doubt.kind === kind);

/** It sits on the day it was scanned, only because it has no date of its own. */
export const isUndated = (entry: Pick<Doubtful, 'kind' | 'doubts'>): boolean => hasDoubt(entry, 'no-date');

/** It is for an age that none of the children has, so it stays out of the bags and reminders. */
export const isUnmatched = (entry: Pick<Doubtful, 'kind' | 'doubts'>): boolean =>
  hasDoubt(entry, 'unmatched');

export function withoutDoubts<T extends Doubtful>(entry: T, isSettled: (doubt: Doubt) => boolean): T {
  const doubts = entry.doubts.filter((doubt) => !isSettled(doubt));
  if (doubts.length === entry.doubts.length) return entry;
  const kind = doubts.length === 0 && entry.kind === 'needs_check' ? 'announcement' : entry.kind;
  return { ...entry, doubts, kind };
}

export function markChecked<T extends Doubtful>(entry: T): T {
  return entry.kind === 'needs_check' ? { ...entry, kind: 'announcement', doubts: [] } : entry;
}

/** Applies an edit, which also answers the doubts about the fields that it changes. */
export function editEntry<T extends Doubtful>(entry: T, edit: Partial<T>): T {
  const edited = { ...entry, ...edit };
  return withoutDoubts(edited, (doubt) => {
    if (doubt.kind === 'grade') return !edited.childIds.includes(doubt.childId);
    if (doubt.kind === 'unmatched') return edited.childIds.length > 0;
    if (doubt.kind === 'ambiguous-time') return edited.time !== entry.time;
    return DATE_DOUBTS.includes(doubt.kind) && edited.date !== entry.date;
  });
}

/** The end of a range whose first day moves to `date`, keeping its length. */
export function endDateAfterMove(entry: Pick<Doubtful, 'date' | 'endDate'>, date: string): string | null {
  const days = differenceInCalendarDays(parseISO(date), parseISO(entry.date));
  return entry.endDate && shiftDay(entry.endDate, days);
}

export function applyFix<T extends Doubtful>(entry: T, doubt: Doubt, fix: Fix): T {
  const { date = entry.date, time = entry.time } = fix;
  const endStillFits = entry.endDate === null || entry.endDate > date;
  const { endDate = endStillFits ? entry.endDate : endDateAfterMove(entry, date) } = fix;
  const fixed = { ...entry, date, endDate, time };
  return withoutDoubts(fixed, (other) => other.kind === doubt.kind && other.reason === doubt.reason);
}

export function withoutChild<T extends Doubtful>(entry: T, childId: string): T {
  const childIds = entry.childIds.filter((id) => id !== childId);
  return withoutDoubts(
    { ...entry, childIds },
    (doubt) => doubt.kind === 'grade' && doubt.childId === childId,
  );
}

/** Answers "Is (name) in Grade 2?" on one entry. An entry that did not ask it comes back as it was. */
export function answerGrade<T extends Doubtful>(entry: T, question: GradeDoubt, yes: boolean): T {
  const isQuestion = (doubt: Doubt): boolean =>
    doubt.kind === 'grade' && doubt.childId === question.childId && doubt.band === question.band;
  if (!entry.doubts.some(isQuestion)) return entry;
  if (yes) return withoutDoubts(entry, isQuestion);
  const unassigned = withoutChild(entry, question.childId);
  if (unassigned.childIds.length > 0) return unassigned;
  return {
    ...unassigned,
    kind: 'needs_check',
    doubts: [...unassigned.doubts, unmatchedDoubt([question.band])],
  };
}

export function unmatchedDoubt(targets: readonly Band[]): Doubt {
  const audience = targets.map(bandLabel).join(', ');
  return { kind: 'unmatched', reason: `This is for ${audience}, which matches none of your children.` };
}

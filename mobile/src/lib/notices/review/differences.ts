/** What a notice would change about an entry that is already on the calendar. */
import {
  type Doubt,
  endDateAfterMove,
  type Entry,
  type EntryFields,
  isUndated,
  isUnmatched,
  LIMITS,
} from '@newsletter/shared';
import type { EntryValue, Proposal } from './proposals';
import { likeness, newSentences } from './wording';

export type Difference =
  | { kind: 'cancelled' }
  | { kind: 'cancelled-for'; childIds: string[] }
  | { kind: 'days'; date: string; endDate: string | null }
  | { kind: 'time'; time: string }
  | { kind: 'children'; childIds: string[] }
  | { kind: 'items'; labels: string[] }
  | { kind: 'details'; text: string };

const fixesOf = (value: EntryValue): { date?: string; time?: string | null }[] =>
  value.doubts.flatMap((doubt) => ('fixes' in doubt ? doubt.fixes : []));

/** Its date, and the others that a parent might have settled on. */
export const possibleDates = (value: EntryValue): string[] => [
  value.date,
  ...fixesOf(value).flatMap(({ date }) => date ?? []),
];

export const isAtSameTime = (value: EntryValue, entry: Entry): boolean =>
  value.time === entry.time || fixesOf(value).some(({ time }) => time === entry.time);

/** The entry's children that the notice says nothing about. */
export const childrenLeftOut = (value: EntryValue, entry: Entry): string[] =>
  value.childIds.length === 0 ? [] : entry.childIds.filter((id) => !value.childIds.includes(id));

function newDays({ value, movedFrom }: Proposal, entry: Entry): Difference[] {
  if (isUndated(value) && movedFrom === null) return [];
  const stays = !isUndated(entry) && movedFrom !== entry.date && possibleDates(value).includes(entry.date);
  const date = stays ? entry.date : value.date;
  const endDate = value.endDate && value.endDate > date ? value.endDate : endDateAfterMove(entry, date);
  const getsFirstDate = isUndated(entry) && !isUndated(value);
  return date !== entry.date || endDate !== entry.endDate || getsFirstDate
    ? [{ kind: 'days', date, endDate }]
    : [];
}

export function differencesBetween(
  proposal: Proposal,
  entry: Entry,
  labels: readonly string[],
): Difference[] {
  const { value } = proposal;
  const differences = newDays(proposal, entry);
  if (value.time !== null && !isAtSameTime(value, entry))
    differences.push({ kind: 'time', time: value.time });

  const isForEveryone = entry.childIds.length === 0 && !isUnmatched(entry);
  const childIds = value.childIds.filter((id) => !entry.childIds.includes(id));
  if (childIds.length > 0 && !isForEveryone) differences.push({ kind: 'children', childIds });

  const newLabels = value.lines
    .map(({ label }) => label.trim())
    .filter((label) => label !== '' && labels.every((known) => likeness(label, known) !== 'same'));
  if (newLabels.length > 0) differences.push({ kind: 'items', labels: newLabels });

  const text = newSentences(value.details, [entry.title, entry.details, ...labels].join('\n')).join(' ');
  if (text !== '') differences.push({ kind: 'details', text });
  return differences;
}

export function cancellationOf(value: EntryValue, entry: Entry): Difference {
  if (childrenLeftOut(value, entry).length === 0) return { kind: 'cancelled' };
  return { kind: 'cancelled-for', childIds: entry.childIds.filter((id) => value.childIds.includes(id)) };
}

function withDifference(entry: EntryFields, difference: Difference): EntryFields {
  switch (difference.kind) {
    case 'days':
      return { ...entry, date: difference.date, endDate: difference.endDate };
    case 'time':
      return { ...entry, time: difference.time };
    case 'children':
      return { ...entry, childIds: [...entry.childIds, ...difference.childIds] };
    case 'cancelled-for':
      return { ...entry, childIds: entry.childIds.filter((id) => !difference.childIds.includes(id)) };
    case 'details': {
      const details = `${entry.details}\n${difference.text}`.trim();
      return { ...entry, details: details.slice(0, LIMITS.detailsLength) };
    }
    default:
      return entry;
  }
}

const DOUBTS_ABOUT: Partial<Record<Difference['kind'], Doubt['kind'][]>> = {
  days: ['no-date', 'unconfirmed', 'weekday-mismatch', 'ambiguous-date'],
  time: ['ambiguous-time'],
  children: ['grade', 'unmatched'],
};
const DOUBTS_ABOUT_ANYTHING: Doubt['kind'][] = ['unclear-print', 'unclear-meaning'];

/** The changed fields bring their doubts with them, so that an unsure reading never passes as a sure one. */
export function withDifferences(
  entry: EntryFields,
  differences: readonly Difference[],
  value: EntryValue,
): EntryFields {
  const changed = differences.reduce(withDifference, entry);
  const about = differences.flatMap(({ kind }) => DOUBTS_ABOUT[kind] ?? []);
  const kept = entry.doubts.filter(({ kind }) => kind === 'grade' || !about.includes(kind));
  const brought = value.doubts.filter(
    ({ kind, reason }) =>
      [...about, ...DOUBTS_ABOUT_ANYTHING].includes(kind) && kept.every((doubt) => doubt.reason !== reason),
  );
  const doubts = [...kept, ...brought].slice(0, LIMITS.doubtsPerEntry);
  const settledKind = entry.kind === 'needs_check' ? 'announcement' : entry.kind;
  const isRescheduled = differences.some(({ kind }) => kind === 'days' || kind === 'time');
  return {
    ...changed,
    doubts,
    kind: doubts.length > 0 ? 'needs_check' : settledKind,
    ...(isRescheduled && { noticeId: value.noticeId, source: value.source }),
  };
}

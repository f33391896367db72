/**
 * Two members may each scan one sheet, and confirm before either hears of the other's Confirm. The later scan
 * always knows of the earlier, so it saves the rows that they share under the earlier one's ids, and they make one entry.
 */
import { derivedId, type Notice, type Section } from '@newsletter/shared';
import { isEqual } from '../../isEqual';
import { newSentences } from './wording';

export interface EarlierScan {
  noticeId: string;
  sections: readonly Section[];
}

/** The other members' earlier notices that still await their Confirm, oldest first. */
export const awaitingBefore = (notice: Notice, newestFirst: readonly Notice[]): Notice[] =>
  newestFirst
    .filter(({ status, confirmedAt }) => status === 'ready' && !confirmedAt)
    .filter(({ uploaderId, createdAt }) => uploaderId !== notice.uploaderId && createdAt < notice.createdAt)
    .reverse();

const restOf = ({ endDate, items, daily, movedFrom, cancelled }: Section): unknown => [
  endDate,
  items,
  daily,
  movedFrom,
  cancelled,
];

/** The later row takes the earlier one's place, so it must say all of it. An id covers the day, time, title and ages. */
const saysAllOf = (later: Section, earlier: Section): boolean =>
  later.id === earlier.id &&
  isEqual(restOf(later), restOf(earlier)) &&
  newSentences(earlier.details, later.details).length === 0;

export function twinIdOf(section: Section, scans: readonly EarlierScan[]): string | undefined {
  const twin = scans.find(({ sections }) => sections.some((earlier) => saysAllOf(section, earlier)));
  return twin && derivedId(twin.noticeId, section.id);
}

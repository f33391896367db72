import { linesOf, type Notice, type Reading } from '@newsletter/shared';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readingQuery } from '../../../lib/notices/readings';
import type { Review } from '../../../lib/notices/review/confirmation';
import { EMPTY_DRAFT } from '../../../lib/notices/review/draft';
import { outcomesOf } from '../../../lib/notices/review/outcomes';
import { proposalFromEntry, proposalsFromSections } from '../../../lib/notices/review/proposals';
import { reviewDrafts } from '../../../lib/notices/review/storedDrafts';
import { awaitingBefore, type EarlierScan } from '../../../lib/notices/review/twins';
import {
  currentRecords,
  stampNow,
  useChildren,
  useEntriesOfNotice,
  useRecords,
  useSchoolYearStart,
} from '../../../store/records';

const itemsOf: Review['itemsOf'] = (entryId) => currentRecords().itemsOf(entryId);
const labelsOf = (entryId: string): string[] => linesOf(itemsOf(entryId)).map(({ label }) => label);

function useEarlierScans(notice: Notice): EarlierScan[] {
  const earlier = useRecords((view) => awaitingBefore(notice, view.notices()));
  return useQueries({
    queries: earlier.map(({ id }) => readingQuery(id)),
    combine: (readings) =>
      earlier.map(({ id }, at) => ({ noticeId: id, sections: readings[at]?.data?.sections ?? [] })),
  });
}

/** A notice's review, following the draft, the children and the calendar as they change. */
export function useReview(notice: Notice, reading: Reading | undefined): Review {
  const children = useChildren();
  const schoolYearStartMonth = useSchoolYearStart();
  const draft = reviewDrafts.use(({ values }) => values[notice.id] ?? EMPTY_DRAFT);
  const entries = useRecords((view) => view.allEntries());
  const saved = useEntriesOfNotice(notice.id);
  const savedItems = useRecords((view) => saved.map(({ id }) => view.itemsOf(id)));
  const earlierScans = useEarlierScans(notice);

  const proposals = useMemo(
    () =>
      notice.confirmedAt
        ? saved.map((entry, at) => proposalFromEntry(entry, savedItems[at] ?? []))
        : proposalsFromSections(
            reading?.sections ?? [],
            notice,
            { children, schoolYearStartMonth },
            earlierScans,
          ),
    [notice, reading, children, schoolYearStartMonth, earlierScans, saved, savedItems],
  );
  return useMemo(() => {
    const isAnothers = (id: string): boolean => {
      const entry = currentRecords().entry(id);
      return entry !== undefined && entry.noticeId !== notice.id;
    };
    const calendar = { childIds: children.map(({ id }) => id), entries, labelsOf, isAnothers };
    const outcomes = outcomesOf(proposals, draft, calendar, notice);
    return { notice, proposals, draft, outcomes, itemsOf, isAnothers, stamp: stampNow };
  }, [notice, proposals, draft, children, entries]);
}

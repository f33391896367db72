import { DEFAULT_SCHOOL_YEAR_START, linesOf, type Notice, type Reading } from '@newsletter/shared';
import { useMemo } from 'react';
import type { Review } from '../../../lib/notices/review/confirmation';
import { EMPTY_DRAFT } from '../../../lib/notices/review/draft';
import { reviewDrafts } from '../../../lib/notices/review/drafts';
import { outcomesOf } from '../../../lib/notices/review/outcomes';
import { proposalFromEntry, proposalsFromSections } from '../../../lib/notices/review/proposals';
import { useFamily } from '../../../store/family';
import {
  currentRecords,
  stampNow,
  useChildren,
  useEntriesOfNotice,
  useRecords,
} from '../../../store/records';

const itemsOf: Review['itemsOf'] = (entryId) => currentRecords().itemsOf(entryId);
const labelsOf = (entryId: string): string[] => linesOf(itemsOf(entryId)).map(({ label }) => label);

/** A notice's review, following the draft, the children and the calendar as they change. */
export function useReview(notice: Notice, reading: Reading | undefined): Review {
  const children = useChildren();
  const schoolYearStartMonth = useFamily()?.schoolYearStartMonth ?? DEFAULT_SCHOOL_YEAR_START;
  const draft = reviewDrafts.use(({ values }) => values[notice.id] ?? EMPTY_DRAFT);
  const entries = useRecords((view) => view.allEntries());
  const saved = useEntriesOfNotice(notice.id);
  const savedItems = useRecords((view) => saved.map(({ id }) => view.itemsOf(id)));

  const proposals = useMemo(
    () =>
      notice.confirmedAt
        ? saved.map((entry, at) => proposalFromEntry(entry, savedItems[at] ?? []))
        : proposalsFromSections(reading?.sections ?? [], notice, { children, schoolYearStartMonth }),
    [notice, reading, children, schoolYearStartMonth, saved, savedItems],
  );
  return useMemo(() => {
    const calendar = { childIds: children.map(({ id }) => id), entries, labelsOf };
    const outcomes = outcomesOf(proposals, draft, calendar, notice);
    return { notice, proposals, draft, outcomes, itemsOf, stamp: stampNow };
  }, [notice, proposals, draft, children, entries]);
}

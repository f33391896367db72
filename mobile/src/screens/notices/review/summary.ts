import { isUnmatched } from '@newsletter/shared';
import type { Review } from '../../../lib/notices/review/confirmation';
import { isBlank, isEmptyDraft } from '../../../lib/notices/review/draft';
import { changesCalendar } from '../../../lib/notices/review/outcomes';

/** What Confirm will do, in one line. */
export function summaryOf({ outcomes, draft }: Review, isConfirmed: boolean): string {
  if (isConfirmed)
    return isEmptyDraft(draft) ? 'This notice is on the calendar' : 'Your changes are saved when you confirm';
  const added = outcomes.flatMap(({ saves }) => saves).filter((card) => !isBlank(card));
  const changed = outcomes.filter(changesCalendar).length;
  const toCheck = added.filter(({ value }) => value.kind === 'needs_check' && !isUnmatched(value)).length;
  const parts = [
    added.length > 0 && `${added.length} to add`,
    toCheck > 0 && `${toCheck} to check`,
    changed > 0 && `${changed} to change`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Nothing new to add';
}

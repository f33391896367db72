import { dayOf, LIMITS } from '@newsletter/shared';
import { showToast } from '../../../components';
import { countOf } from '../../../lib/format';
import { confirmationOf, firstDayOf, type Review } from '../../../lib/notices/review/confirmation';
import { reviewDrafts } from '../../../lib/notices/review/storedDrafts';
import { openTab } from '../../../navigation/navigationRef';
import { confirmNotice, currentRecords } from '../../../store/records';

const TOO_MUCH = `A notice can add at most ${LIMITS.entriesPerNotice} entries and ${LIMITS.itemsPerNotice} items. Remove some, or shorten a daily range.`;

/** Saves the review on the device, to be sent as one write, and shows the result on the calendar. */
export async function confirmReview(review: Review): Promise<void> {
  const confirmation = confirmationOf(review);
  const { entry } = currentRecords();
  const added = confirmation.entries.filter(({ id }) => !entry(id));
  const changed =
    confirmation.entries.length - added.length + confirmation.removedEntryIds.filter(entry).length;
  try {
    await confirmNotice(review.notice.id, confirmation);
  } catch {
    return showToast({ message: TOO_MUCH });
  }
  const candidates = [added, confirmation.entries, review.outcomes.map(({ card }) => card.value)];
  const day = firstDayOf(candidates.find((entries) => entries.length > 0) ?? [], dayOf(new Date()));
  openTab('Calendar', { day });
  const news = [
    added.length > 0 && `${countOf(added.length, 'entry', 'entries')} added`,
    changed > 0 && `${countOf(changed, 'entry', 'entries')} changed`,
  ];
  showToast({ message: news.filter(Boolean).join(', ') || 'The calendar is up to date' });
  await reviewDrafts.remove(review.notice.id);
}

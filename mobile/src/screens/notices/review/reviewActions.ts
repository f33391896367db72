/** What the parent can do in Review. Each is a change to the notice's draft, stored at once. */
import type { Notice, UnusedLine } from '@newsletter/shared';
import { showToast } from '../../../components';
import { countOf } from '../../../lib/format';
import { newId } from '../../../lib/ids';
import { type Card, type ReviewDraft, withRemoved, withRestored } from '../../../lib/notices/review/draft';
import { updateDraft } from '../../../lib/notices/review/storedDrafts';
import { addedProposal } from '../../../lib/notices/review/proposals';
import { currentRecords } from '../../../store/records';

export function changeDraft(noticeId: string, update: (draft: ReviewDraft) => ReviewDraft): void {
  updateDraft(noticeId, update).catch(() =>
    showToast({ message: 'This device could not store your edits. Confirm before closing the app.' }),
  );
}

/** Returns the new card's id. */
export function addEntry(notice: Notice, line?: UnusedLine): string {
  const childIds = currentRecords()
    .children()
    .map(({ id }) => id);
  const proposal = addedProposal(newId(), notice, childIds, line);
  changeDraft(notice.id, (draft) => ({ ...draft, added: [...draft.added, proposal] }));
  return proposal.id;
}

export function removeCards(noticeId: string, cards: readonly Card[]): void {
  const ids = cards.map(({ id }) => id);
  const title = cards.length === 1 && cards[0]?.value.title;
  changeDraft(noticeId, (draft) => withRemoved(draft, ids));
  showToast({
    message: `Removed ${title ? `“${title}”` : countOf(ids.length, 'entry', 'entries')}`,
    action: { label: 'Undo', onPress: () => changeDraft(noticeId, (draft) => withRestored(draft, ids)) },
  });
}

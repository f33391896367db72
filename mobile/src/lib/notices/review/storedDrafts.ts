import { createShelf } from '../shelf';
import { EMPTY_DRAFT, isEmptyDraft, type ReviewDraft } from './draft';

/** By notice. A draft lasts until its notice is confirmed or deleted. */
export const reviewDrafts = createShelf<ReviewDraft>('reviews');

export function updateDraft(noticeId: string, update: (draft: ReviewDraft) => ReviewDraft): Promise<void> {
  const draft = update(reviewDrafts.get(noticeId) ?? EMPTY_DRAFT);
  return isEmptyDraft(draft) ? reviewDrafts.remove(noticeId) : reviewDrafts.put(noticeId, draft);
}

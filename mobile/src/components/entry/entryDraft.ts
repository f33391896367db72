import {
  type ChecklistLine,
  type EntryFields,
  entrySchema,
  itemLabelSchema,
  LIMITS,
} from '@newsletter/shared';
import { type FieldErrors, fieldErrors } from '../../lib/fieldErrors';

/** An entry as a form holds it. */
export type EntryDraft = EntryFields & { lines: ChecklistLine[] };

export const blankEntryDraft = (date: string, noticeId: string | null = null): EntryDraft => ({
  noticeId,
  kind: 'user_added',
  title: '',
  details: '',
  date,
  endDate: null,
  time: null,
  childIds: [],
  remindEvening: true,
  remindMorning: true,
  doubts: [],
  source: null,
  updatedAt: new Date(0).toISOString(),
  lines: [],
});

/** Empty when the draft can be saved. Blank lines are no fault: saving drops them. */
export function entryDraftErrors(draft: EntryDraft): FieldErrors<EntryDraft> {
  const labels = draft.lines.map(({ label }) => label.trim()).filter(Boolean);
  const tooMany = labels.length * Math.max(1, draft.childIds.length) > LIMITS.itemsPerEntry;
  const lines = tooMany
    ? `An entry can hold at most ${LIMITS.itemsPerEntry} items, counting each child's.`
    : labels.map((label) => itemLabelSchema.safeParse(label).error?.issues[0]?.message).find(Boolean);
  return { ...fieldErrors(entrySchema.safeParse(draft)), ...(lines && { lines }) };
}

import {
  type ChecklistLine,
  type EntryFields,
  entrySchema,
  itemLabelSchema,
  LIMITS,
} from '@newsletter/shared';
import { type FieldErrors, fieldErrors } from '../fieldErrors';

/** An entry as a form holds it. */
export type EntryForm = EntryFields & { lines: ChecklistLine[] };

export const blankEntryForm = (date: string): EntryForm => ({
  noticeId: null,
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

/** Empty when the form can be saved. Blank lines are no fault: saving drops them. */
export function entryFormErrors(form: EntryForm): FieldErrors<EntryForm> {
  const labels = form.lines.map(({ label }) => label.trim()).filter(Boolean);
  const tooMany = labels.length * Math.max(1, form.childIds.length) > LIMITS.itemsPerEntry;
  const lines = tooMany
    ? `An entry can hold at most ${LIMITS.itemsPerEntry} items, counting each child's.`
    : labels.map((label) => itemLabelSchema.safeParse(label).error?.issues[0]?.message).find(Boolean);
  return { ...fieldErrors(entrySchema.safeParse(form)), ...(lines && { lines }) };
}

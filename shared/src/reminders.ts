/** When reminders fire and what they say, the same on a phone, in a browser and in the mail. */
import { inListOrder } from './checklist.ts';
import { shiftDay } from './days.ts';
import { isUndated, isUnmatched } from './doubts.ts';
import type { Preferences, REMINDER_SLOTS } from './schemas/account.ts';
import type { Child } from './schemas/child.ts';
import type { Entry } from './schemas/entry.ts';
import type { Item } from './schemas/item.ts';

export type ReminderSlot = (typeof REMINDER_SLOTS)[number];
export type ReminderTimes = Pick<Preferences, 'eveningTime' | 'morningTime'>;
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getToken(): Promise<string | null>;
  schedule(entry: Entry, when: Date): Promise<void>;
  cancel(entryId: string): Promise<void>;
  permissionStatus(): Promise<PushPermission>;
}

/** One notification, for all the entries of one day. */
export interface Reminder {
  key: string;
  day: string;
  slot: ReminderSlot;
  entryIds: string[];
  title: string;
  body: string;
}

export function slotsOf(entry: Entry): ReminderSlot[] {
  if (isUndated(entry) || isUnmatched(entry)) return [];
  return [
    ...(entry.remindEvening ? ['evening' as const] : []),
    ...(entry.remindMorning ? ['morning' as const] : []),
  ];
}

/** YYYY-MM-DDTHH:mm on the member's own wall clock. Turned into an instant only in their zone, it survives DST. */
export const reminderClockTime = (day: string, slot: ReminderSlot, times: ReminderTimes): string =>
  slot === 'evening' ? `${shiftDay(day, -1)}T${times.eveningTime}` : `${day}T${times.morningTime}`;

/** All-day entries first, then by time. */
export const inDayOrder = (a: Pick<Entry, 'time' | 'title'>, b: Pick<Entry, 'time' | 'title'>): number =>
  (a.time ?? '').localeCompare(b.time ?? '') || a.title.localeCompare(b.title);

export function composeReminder(
  day: string,
  slot: ReminderSlot,
  records: { entries: readonly Entry[]; items: readonly Item[]; children: readonly Child[] },
): Reminder {
  const entries = [...records.entries].sort(inDayOrder);
  const lines = entries.map((entry) => {
    const names = records.children.filter(({ id }) => entry.childIds.includes(id)).map(({ name }) => name);
    const unticked = records.items
      .filter((item) => item.entryId === entry.id && !item.checked)
      .sort(inListOrder);
    const labels = [...new Set(unticked.map(({ label }) => label))];
    return [
      entry.time ? `${entry.time} ${entry.title}` : entry.title,
      names.length > 0 ? ` (${names.join(', ')})` : '',
      entry.kind === 'needs_check' ? ', needs a check' : '',
      labels.length > 0 ? `. To pack: ${labels.join(', ')}` : '',
    ].join('');
  });
  const more = entries.length > 1 ? ` and ${entries.length - 1} more` : '';
  return {
    key: `${day}/${slot}`,
    day,
    slot,
    entryIds: entries.map(({ id }) => id),
    title: `${slot === 'evening' ? 'Tomorrow' : 'Today'}: ${entries[0]?.title ?? ''}${more}`,
    body: lines.join('\n'),
  };
}

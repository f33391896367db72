/** Keeps the device's reminders in step with the family's records. */
import { dayOf } from '@newsletter/shared';
import { accountCalls } from '../api/account';
import { sessionToken } from '../api/client';
import { dismissReminder } from '../lib/reminders/arrivals';
import { notifier } from '../lib/reminders/notifier';
import { permissionAnswered, readPermission } from '../lib/reminders/permission';
import { ReminderScheduler } from '../lib/reminders/scheduler';
import { onConnection } from '../lib/session/events';
import { Lane } from '../lib/lane';
import { openTab } from '../navigation/navigationRef';
import { usePreferences } from '../store/preferences';
import { currentRecords, onRecordsChange } from '../store/records';
import { sessionChanged, storageScope } from '../store/session';

const scheduler = new ReminderScheduler(notifier.pushService);

let registeredFor: string | null = null;
let remindingFor: string | null = null;

const registration = new Lane(async () => {
  const token = sessionToken();
  if (!token || token === registeredFor) return;
  await accountCalls.putPushToken(await notifier.pushService.getToken());
  registeredFor = token;
});

function follow(): Promise<void> {
  const now = new Date();
  return scheduler.follow(currentRecords().entriesFrom(dayOf(now)), usePreferences.getState(), now);
}

/** With no copy open it leaves the armed ones alone: the device may only be locked. */
export async function updateReminders(): Promise<void> {
  if (!storageScope()) return;
  await follow();
  await notifier.rearm();
}

async function withdrawAfterLeaving(): Promise<void> {
  const hasLeft = remindingFor !== null && remindingFor !== storageScope();
  remindingFor = storageScope();
  if (!hasLeft) return;
  dismissReminder();
  await follow();
  await notifier.clear();
}

export function startReminders(): void {
  onRecordsChange(updateReminders);
  usePreferences.subscribe(updateReminders);
  permissionAnswered.listen(updateReminders);
  sessionChanged.listen(withdrawAfterLeaving);
  onConnection(() => Promise.all([registration.run(), readPermission(), updateReminders()]));
  notifier.onTap(() => openTab('Home'));
}

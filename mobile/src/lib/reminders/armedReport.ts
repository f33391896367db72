/** Tells the server which reminders this phone will show by itself, so that none comes twice. */
import type { ArmedReminder } from '@newsletter/shared';
import { accountCalls } from '../../api/account';
import { sessionToken } from '../../api/client';
import { Lane } from '../lane';

let armed: ArmedReminder[] = [];
let lastReport = '';

const reporting = new Lane(async () => {
  const report = JSON.stringify([sessionToken(), armed]);
  if (!sessionToken() || report === lastReport) return;
  await accountCalls.putArmedReminders(armed);
  lastReport = report;
});

export function reportArmed(reminders: ArmedReminder[] = armed): Promise<boolean> {
  armed = reminders;
  return reporting.run();
}

import { restoreSession } from '../store/session';
import { startNotices } from './notices';
import { startReminders } from './reminders';
import { startSync } from './sync';

let started: Promise<void> | undefined;

/** Once in the app's life, whether a screen or a background task asks first. */
export function startRuntime(): Promise<void> {
  if (started) return started;
  startSync();
  startReminders();
  startNotices();
  return (started = restoreSession());
}

/** Reminders that the server sends to the open app. */
import type { Reminder } from '@newsletter/shared';
import { create } from 'zustand';
import { isForeground } from '../device/network';
import { notifier } from './notifier';

export const useArrivedReminder = create<{ reminder: Reminder | null }>(() => ({ reminder: null }));

export const dismissReminder = (): void => useArrivedReminder.setState({ reminder: null });

/** Resolves to whether the user can see it. If not, it is left to the server's e-mail, and not shown twice. */
export async function showReminder(reminder: Reminder): Promise<boolean> {
  const inSight = isForeground();
  if (inSight) useArrivedReminder.setState({ reminder });
  return (await notifier.notify(reminder).catch(() => false)) || inSight;
}

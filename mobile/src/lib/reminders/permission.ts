import type { PushPermission } from '@newsletter/shared';
import { create } from 'zustand';
import { createSignal } from '../signal';
import { notifier } from './notifier';

interface NotificationPermission {
  /** `unavailable` is a browser without notifications, as on plain HTTP. Null until it has been read. */
  status: PushPermission | 'unavailable' | null;
  request(): Promise<void>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => void) | null;
}

export const permissionAnswered = createSignal();

export const useNotificationPermission = create<NotificationPermission>(() => ({
  status: null,
  openSettings: notifier.openSettings,
  async request() {
    await notifier.requestPermission();
    await readPermission();
    void permissionAnswered.emit();
  },
}));

/** The user can change it outside the app, so it is read again on each return. */
export async function readPermission(): Promise<void> {
  const status = notifier.available ? await notifier.pushService.permissionStatus() : 'unavailable';
  useNotificationPermission.setState({ status });
}

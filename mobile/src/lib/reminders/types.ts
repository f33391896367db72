import type { PushService, Reminder } from '@newsletter/shared';
import type { Unsubscribe } from '../signal';

/** What a phone and a browser each do about reminders. */
export interface Notifier {
  pushService: PushService;
  /** False in a browser that has no notifications, as on plain HTTP. */
  available: boolean;
  requestPermission(): Promise<unknown>;
  /** Null where an app cannot open them. */
  openSettings: (() => void) | null;
  /** Brings what is armed up to date with ticks, permission and the time. */
  rearm(): Promise<unknown>;
  /** Withdraws everything, shown or still to come. */
  clear(): Promise<unknown>;
  /** Shows a notification now. Resolves to whether it could. */
  notify(reminder: Reminder): Promise<boolean>;
  onTap(listener: () => void): Unsubscribe;
}

/** Local notifications: one for each evening and morning, whatever number of entries it covers. */
import {
  type ArmedReminder,
  composeReminder,
  dayOf,
  type Entry,
  MAX_ARMED_REMINDERS,
  type PushPermission,
  type Reminder,
} from '@newsletter/shared';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { storage } from '../storage';
import { Lane } from '../lane';
import type { FamilyView } from '../sync/view';
import { MemoryPush } from './memoryPush';

type Armed = ArmedReminder & { key: string; at: number };

const CHANNEL = 'reminders';
const ARMED_KEY = 'armed-reminders';
/** How long after its time a reminder may still be on its way, from Android's inexact alarms or from the server. */
const LATE_MS = 60 * 60_000;

async function permission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android says "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows nothing, and from version 13 asks nothing, until a channel exists. */
export async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance });
}

/** A second notification with the same key replaces the first. Without a time it shows at once. */
export async function post({ key, title, body }: Reminder, at?: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, sound: true },
    trigger: at
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
      : { channelId: CHANNEL },
  });
}

export class PhonePush extends MemoryPush {
  private readonly arming = new Lane(() => this.arm());
  /** Not read back from the system, which on Android still lists alarms that a forced stop has dropped. */
  private readonly posted = new Map<string, string>();

  constructor(
    private readonly records: () => FamilyView,
    private readonly report: (armed: ArmedReminder[]) => void,
  ) {
    super(permission);
  }

  override async schedule(entry: Entry, when: Date): Promise<void> {
    await Promise.all([super.schedule(entry, when), this.rearm()]);
  }

  override async cancel(entryId: string): Promise<void> {
    await Promise.all([super.cancel(entryId), this.rearm()]);
  }

  rearm(): Promise<boolean> {
    return this.arming.run();
  }

  private async arm(): Promise<void> {
    const allowed = (await this.permissionStatus()) === 'granted';
    const before = (await storage.get<Armed[]>(ARMED_KEY)) ?? [];
    const now = Date.now();
    const isJustDue = ({ at, entryIds }: Armed): boolean =>
      at <= now && now - at < LATE_MS && entryIds.some(this.records().entry);
    const justDue = allowed ? before.filter(isJustDue) : [];
    const coming = (allowed ? this.soonest(now) : [])
      .filter(({ key }) => !justDue.some((due) => due.key === key))
      .slice(0, MAX_ARMED_REMINDERS - justDue.length);
    const armed: Armed[] = [...justDue];
    try {
      await this.withdrawAllBut([...justDue, ...coming]);
      if (this.posted.size === 0 && coming.length > 0) await createChannel();
      for (const { at, ...reminder } of coming) {
        const wording = JSON.stringify([at, reminder.title, reminder.body]);
        if (this.posted.get(reminder.key) !== wording) await post(reminder, at);
        this.posted.set(reminder.key, wording);
        const { key, day, slot, entryIds } = reminder;
        armed.push({ key, day, slot, entryIds, at });
      }
    } finally {
      // Whatever is not named here, the server sends itself.
      this.report(armed.map(({ day, slot, entryIds }) => ({ day, slot, entryIds })));
      if (JSON.stringify(armed) !== JSON.stringify(before)) await storage.set(ARMED_KEY, armed);
    }
  }

  private async withdrawAllBut(kept: readonly { key: string }[]): Promise<void> {
    const keys = new Set(kept.map(({ key }) => key));
    for (const key of this.posted.keys()) if (!keys.has(key)) this.posted.delete(key);
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!keys.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }

  private soonest(now: number): (Reminder & { at: number })[] {
    const view = this.records();
    const groups = new Map<string, Pick<Reminder, 'day' | 'slot'> & { at: number; entries: Entry[] }>();
    for (const { entry, when } of this.scheduled()) {
      if (when.getTime() <= now) continue;
      const slot = dayOf(when) < entry.date ? 'evening' : 'morning';
      const group = groups.get(entry.date + slot);
      if (group) group.entries.push(entry);
      else if (groups.size === MAX_ARMED_REMINDERS) break;
      else groups.set(entry.date + slot, { day: entry.date, slot, at: when.getTime(), entries: [entry] });
    }
    return [...groups.values()].map(({ day, slot, at, entries }) => {
      const items = entries.flatMap(({ id }) => view.itemsOf(id));
      return { ...composeReminder(day, slot, { entries, items, children: view.children() }), at };
    });
  }
}

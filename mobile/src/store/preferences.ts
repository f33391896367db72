/** Kept on the device, so that they apply before any network, and mirrored to the server, which sends reminders by them. */
import { DEFAULT_PREFERENCES, type Preferences, stampAfter, type User } from '@newsletter/shared';
import { create } from 'zustand';
import { accountCalls } from '../api/account';
import { sessionToken } from '../api/client';
import { failureOf } from '../api/errors';
import { tellOtherTabs } from '../lib/device/tabs';
import { storage } from '../lib/storage';
import { Lane } from '../lib/lane';
import { activeEngine } from './copy';

type PreferenceEdit = Partial<Omit<Preferences, 'updatedAt'>>;

interface Stored {
  userId: string | null;
  values: Preferences;
  unsent: PreferenceEdit;
}

const KEY = 'preferences';

let stored: Stored = { userId: null, values: DEFAULT_PREFERENCES, unsent: {} };

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

function apply(next: Stored): void {
  stored = next;
  usePreferences.setState(next.values);
}

/** A device that will not store them still mirrors them, and gets them back from the server. */
async function keep(next: Stored): Promise<void> {
  apply(next);
  await storage.set(KEY, next).catch(() => {});
  tellOtherTabs('preferences');
}

export async function loadPreferences(): Promise<void> {
  apply((await storage.get<Stored>(KEY)) ?? stored);
}

const mirror = new Lane(async () => {
  const sent = stored;
  if (!sessionToken() || Object.keys(sent.unsent).length === 0) return;
  const values = await accountCalls
    .putPreferences({ ...sent.unsent, updatedAt: sent.values.updatedAt })
    .catch((error: unknown) => (failureOf(error) === 'refused' ? sent.values : Promise.reject(error)));
  if (stored === sent) await keep({ ...sent, values, unsent: {} });
});

export async function setPreferences(edit: PreferenceEdit): Promise<void> {
  const previous = stored.values.updatedAt;
  const updatedAt = activeEngine()?.stamp(previous) ?? stampAfter(Date.now(), previous);
  await keep({
    ...stored,
    values: { ...stored.values, ...edit, updatedAt },
    unsent: { ...stored.unsent, ...edit },
  });
  void mirror.run();
}

/** Takes what the user chose on other devices, and tells the server this device's time zone. */
export async function reconcilePreferences({ id, preferences }: User): Promise<void> {
  if (stored.userId !== id || preferences.updatedAt > stored.values.updatedAt) {
    const unsent = stored.userId === id ? stored.unsent : {};
    await keep({ userId: id, values: { ...preferences, ...unsent }, unsent });
  }
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const needsSending = timeZone !== preferences.timeZone || Object.keys(stored.unsent).length > 0;
  if (needsSending) await setPreferences({ timeZone });
}

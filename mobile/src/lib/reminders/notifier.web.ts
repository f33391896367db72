/** A page cannot set an alarm, so here the server keeps the time and sends each reminder over the live socket. */
import { createSignal } from '../signal';
import { MemoryPush } from './memoryPush';
import type { Notifier } from './types';

const available = window.isSecureContext && 'Notification' in window && 'serviceWorker' in navigator;
const taps = createSignal();

// The service worker hears the click, and passes it on.
navigator.serviceWorker?.addEventListener('message', ({ data }) => data === 'reminder-tapped' && taps.emit());

export const notifier: Notifier = {
  pushService: new MemoryPush(async () => {
    if (!available) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }),
  available,
  requestPermission: async () => available && Notification.requestPermission(),
  openSettings: null,
  rearm: async () => {},
  async clear() {
    const worker = available ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
  },
  async notify({ key, title, body }) {
    if (!available || Notification.permission !== 'granted') return false;
    // Phones' browsers show notifications only through a service worker. The tag merges those of several tabs.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, { body, tag: key, icon: '/icon-192.png' });
    return worker !== undefined;
  },
  onTap: taps.listen,
};

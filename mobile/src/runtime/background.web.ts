import { onForeground } from '../lib/device/network';

/** The service worker keeps the app's files, so that it opens offline. Plain HTTP has none. */
export async function startBackgroundWork(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  // An app on a home screen can go weeks without a page load, which is when a browser would look.
  onForeground(() => registration.update().catch(() => {}));
}

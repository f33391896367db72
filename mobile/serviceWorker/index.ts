/** Answers for the app's own files and addresses, and nothing else: an API call never passes through a cache. */
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { allowlist: [/^\/(?:app(?:[/?]|$)|\?|$)/] }),
);

// The handwriting fonts are kept once chosen. Their names change with their content.
registerRoute(/\/assets\/.*\.ttf$/, new CacheFirst({ cacheName: 'fonts' }));

// A new version takes over only once all its files are stored. Open pages run on, and get it when next loaded.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function openHome(): Promise<unknown> {
  const [page] = await self.clients.matchAll({ type: 'window' });
  page?.postMessage('reminder-tapped');
  return page ? page.focus() : self.clients.openWindow('/');
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openHome());
});

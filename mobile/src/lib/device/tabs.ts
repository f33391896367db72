import type { Unsubscribe } from '../signal';

export type TabNews = 'queue' | 'session' | 'preferences' | 'notices';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function tellOtherTabs(_news: TabNews): void {}

export function onTabNews(_news: TabNews, _listener: () => unknown): Unsubscribe {
  return () => {};
}

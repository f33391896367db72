import type { Unsubscribe } from '../signal';
import type { TabNews } from './tabs';

const channel = new BroadcastChannel('newsletter');

export function tellOtherTabs(news: TabNews): void {
  channel.postMessage(news);
}

export function onTabNews(news: TabNews, listener: () => unknown): Unsubscribe {
  const hear = ({ data }: MessageEvent): unknown => data === news && listener();
  channel.addEventListener('message', hear);
  return () => channel.removeEventListener('message', hear);
}

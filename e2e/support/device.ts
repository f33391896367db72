/** A phone or a tab without its screens: the app's own sync engine and HTTP client, on a line that can fail. */
import { randomUUID } from 'node:crypto';
import { AxiosError, getAdapter } from 'axios';
import { createHttp } from '../../mobile/src/api/http.ts';
import { syncCallsOn } from '../../mobile/src/api/syncCalls.ts';
import { SyncEngine } from '../../mobile/src/lib/sync/engine.ts';
import { memoryStorage } from '../../mobile/src/test/memoryStorage.ts';

export const LINES = ['good', 'offline', 'loses replies', 'server fault', 'Wi-Fi sign-in page'] as const;

const overHttp = getAdapter('http');

export class Device {
  line: (typeof LINES)[number] = 'good';
  engine: SyncEngine;

  /** Tabs of one browser share its `hardware`. `written` hears of each change that the user makes. */
  constructor(
    readonly place: { url: string; familyId: string; written(change, userId: string): void },
    readonly member,
    readonly hardware = { disk: memoryStorage(), skew: 0 },
  ) {}

  async restart() {
    const { place, member, hardware } = this;
    const http = createHttp({
      baseURL: place.url,
      proxy: false,
      timeout: 120_000,
      headers: { Authorization: `Bearer ${member.token}` },
      adapter: (request) => this.carry(request),
    });
    this.engine?.close();
    this.engine = await SyncEngine.open({
      author: { userId: member.user.id, familyId: place.familyId },
      scope: 'family/',
      storage: hardware.disk,
      calls: syncCallsOn(http, place.familyId),
      // A retry happens when the script says so.
      clock: { now: () => Date.now() + hardware.skew, after: () => () => {} },
      newId: randomUUID,
      onChange() {},
      onQueueStored() {},
    });
    const write = this.engine.write.bind(this.engine);
    this.engine.write = (summary, changes) => {
      for (const change of changes) place.written(change, member.user.id);
      return write(summary, changes);
    };
    return this;
  }

  private async carry(config) {
    const { line } = this;
    const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (line === 'offline') throw lost;
    if (line === 'Wi-Fi sign-in page') return { status: 200, headers: {}, data: '<p>Log in', config };
    if (line === 'server fault') {
      const data = { error: { code: 'fault', message: 'Try again.' } };
      throw new AxiosError('failed', undefined, config, null, { status: 500, headers: {}, data });
    }
    const reply = await overHttp(config);
    if (line === 'loses replies') throw lost;
    return reply;
  }

  copy() {
    const { view } = this.engine;
    const entries = view.allEntries();
    return sortedById({
      children: view.children(),
      entries,
      items: entries.flatMap(({ id }) => view.itemsOf(id)),
    });
  }
}

export function sortedById({ children, entries, items }) {
  const sorted = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
  return { children: sorted(children), entries: sorted(entries), items: sorted(items) };
}

import { applyChange, childSchema, entrySchema, isGone, ledgerOf } from '@newsletter/shared';
import { AxiosError } from 'axios';
import { v4 as uuid } from 'uuid';
import { SyncEngine } from '../lib/sync/engine';
import { memoryStorage } from './memoryStorage';

export const FAMILY_ID = uuid();
export const START = Date.parse('2027-03-12T07:50:00Z');

export const entryDraft = (fields = {}) =>
  entrySchema.parse({
    title: 'Sports Day',
    date: '2027-03-12',
    updatedAt: new Date(0).toISOString(),
    ...fields,
  });
export const childDraft = (fields = {}) =>
  childSchema.parse({
    name: 'Mia',
    birthDate: '2019-05-01',
    updatedAt: new Date(0).toISOString(),
    ...fields,
  });
export const lines = (...labels: string[]) => labels.map((label) => ({ label, was: null }));

export const httpError = (
  status: number,
  data: unknown = { error: { code: 'x', message: 'No.' } },
  headers = {},
) => new AxiosError('failed', undefined, undefined, undefined, { status, data, headers } as never);
export const networkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** Lets everything that is not waiting on a timer or a held reply finish. */
export async function settle() {
  for (let turns = 0; turns < 300; turns++) await Promise.resolve();
}

/** The shared rules behind the two sync calls, for timings and faults that a real server cannot be told to have. */
export function fakeServer() {
  const ledger = ledgerOf();
  const changedAt = new WeakMap<object, number>();
  const server = { now: START, version: 0, ledger, keys: [] as string[] };
  const cursor = (version: number) => new Date(version).toISOString();
  const kinds = () =>
    [
      ['child', ledger.children],
      ['entry', ledger.entries],
      ['item', ledger.items],
    ] as const;

  function changesSince(since: string | null) {
    const fresh = kinds().map(([kind, records]) => ({
      kind,
      records: [...records.values()].filter((record) => cursor(changedAt.get(record)) > (since ?? '')),
    }));
    const [children, entries, items] = fresh.map(({ records }) =>
      records.filter((record) => !isGone(record)),
    );
    const deleted = fresh.flatMap(({ kind, records }) =>
      records.filter(isGone).map(({ id }) => ({ kind, id })),
    );
    const page = { children, entries, items, deleted, notices: [], family: null, familyId: FAMILY_ID };
    return JSON.parse(
      JSON.stringify({ ...page, until: cursor(server.version), more: false, now: cursor(server.now) }),
    );
  }

  function apply(change, userId) {
    applyChange(ledger, change, { userId, familyId: FAMILY_ID });
    server.version++;
    for (const [, records] of kinds()) {
      for (const record of records.values())
        if (!changedAt.has(record)) changedAt.set(record, server.version);
    }
  }

  async function device({ userId = uuid(), disk = memoryStorage(), skew = 0 } = {}) {
    const timers = new Set<{ ms: number; run: () => void }>();
    const link = {
      beforeSend: async (_change) => {},
      afterSend: async () => {},
      beforePull: async () => {},
      afterPull: async () => {},
    };
    const engine = await SyncEngine.open({
      author: { userId, familyId: FAMILY_ID },
      scope: 'family/',
      storage: disk,
      newId: uuid,
      onChange() {},
      onQueueStored() {},
      clock: {
        now: () => server.now + skew,
        after(ms, run) {
          const timer = { ms, run };
          timers.add(timer);
          return () => void timers.delete(timer);
        },
      },
      calls: {
        async send(change, key) {
          await link.beforeSend(change);
          server.keys.push(key);
          apply(change, userId);
          await link.afterSend();
        },
        async changesSince(since) {
          await link.beforePull();
          const page = changesSince(since);
          await link.afterPull();
          return page;
        },
      },
    });
    return {
      engine,
      view: engine.view,
      userId,
      disk,
      link,
      timers,
      setOnline(online: boolean) {
        link.beforeSend = link.beforePull = async () => (online ? undefined : Promise.reject(networkError()));
      },
      /** Holds back the next reply at this point, until the returned function is called. */
      hold(point: keyof typeof link) {
        let release;
        link[point] = () => {
          link[point] = async () => {};
          return new Promise((resolve) => (release = resolve));
        };
        return async () => {
          release();
          await settle();
        };
      },
      async runTimers() {
        for (const timer of [...timers]) if (timers.delete(timer)) timer.run();
        await settle();
      },
      another: () => device({ userId, disk, skew }),
    };
  }

  return Object.assign(server, { device });
}

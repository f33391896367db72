/** IndexedDB, because AsyncStorage in a browser is localStorage: too small, and without transactions. */
import { createStore, promisifyRequest } from 'idb-keyval';
import { type DeviceStorage, FORMAT_PREFIX } from './types';

const withStore = createStore('newsletter', 'values');

const under = (prefix: string): IDBKeyRange =>
  IDBKeyRange.bound(FORMAT_PREFIX + prefix, `${FORMAT_PREFIX}${prefix}\uffff`);

/** Commits at once, so that closing the tab straight after a tick does not abort its write. */
const write = (change: (store: IDBObjectStore) => void): Promise<void> =>
  withStore('readwrite', (store) => {
    change(store);
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });

export const storage: DeviceStorage = {
  get: (key) =>
    withStore('readonly', async (store) =>
      JSON.parse((await promisifyRequest(store.get(FORMAT_PREFIX + key))) ?? 'null'),
    ),
  set: (key, value) => write((store) => store.put(JSON.stringify(value), FORMAT_PREFIX + key)),
  remove: (key) => write((store) => store.delete(FORMAT_PREFIX + key)),
  clear: (prefix) => write((store) => store.delete(under(prefix))),
  list: (prefix) =>
    withStore('readonly', async (store) => {
      const [keys, texts] = await Promise.all([
        promisifyRequest(store.getAllKeys(under(prefix))),
        promisifyRequest(store.getAll(under(prefix))),
      ]);
      return new Map(keys.map((key, at) => [String(key).slice(FORMAT_PREFIX.length), JSON.parse(texts[at])]));
    }),
  setGuarded(guard, values) {
    const texts = [...values, [guard.key, guard.value]].map(([key, value]) => ({
      key: FORMAT_PREFIX + key,
      text: JSON.stringify(value),
    }));
    return withStore('readwrite', (store) => {
      const held = store.get(FORMAT_PREFIX + guard.key);
      held.onsuccess = () => {
        if (guard.allows(JSON.parse(held.result ?? 'null')))
          texts.forEach(({ key, text }) => store.put(text, key));
      };
      return promisifyRequest(store.transaction);
    });
  },
};

/** Values by id that are drawn from memory and kept on the device, under the signed-in member's scope. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { storageScope } from '../../store/session';
import { tellOtherTabs } from '../device/tabs';
import { storage } from '../storage';

interface ShelfState<T> {
  /** The scope that the values were read from; null until then. */
  scope: string | null;
  values: Record<string, T>;
}

interface Shelf<T> {
  use: UseBoundStore<StoreApi<ShelfState<T>>>;
  get(id: string): T | undefined;
  all(): T[];
  /** Shows at once; rejects if the device will not store it. */
  put(id: string, value: T): Promise<void>;
  remove(id: string): Promise<void>;
  load(): Promise<void>;
}

export function createShelf<T>(name: string): Shelf<T> {
  const use = create<ShelfState<T>>(() => ({ scope: null, values: {} }));
  const prefixIn = (scope: string): string => `${scope}${name}/`;
  let writes = 0;

  async function write(id: string, value?: T): Promise<void> {
    const scope = storageScope();
    if (!scope) return;
    writes++;
    const { [id]: replaced, ...others } = use.getState().values;
    use.setState({ values: value === undefined ? others : { ...others, [id]: value } });
    const key = prefixIn(scope) + id;
    await (value === undefined ? storage.remove(key) : storage.set(key, value));
    tellOtherTabs('notices');
  }

  async function load(): Promise<void> {
    const scope = storageScope();
    if (scope !== use.getState().scope) use.setState({ scope: null, values: {} });
    if (!scope) return;
    const writesBefore = writes;
    const stored = await storage.list<T>(prefixIn(scope));
    if (writes !== writesBefore || scope !== storageScope()) return load();
    const pairs = [...stored].map(([key, value]) => [key.slice(prefixIn(scope).length), value]);
    use.setState({ scope, values: Object.fromEntries(pairs) });
  }

  return {
    use,
    get: (id) => use.getState().values[id],
    all: () => Object.values(use.getState().values),
    put: write,
    remove: (id) => write(id),
    load,
  };
}

import type { DeviceStorage } from '../lib/storage/types';

/** A device's storage. Pass the same `values` to model a restart or a second tab. */
export function memoryStorage(values = new Map<string, string>()) {
  const read = (key: string) => JSON.parse(values.get(key) ?? 'null');
  const keysUnder = (prefix: string) => [...values.keys()].filter((key) => key.startsWith(prefix));
  const put = (key: string, value: unknown) => {
    if (disk.full) throw new Error('The disk is full.');
    values.set(key, JSON.stringify(value));
    disk.bytesWritten += values.get(key)!.length;
  };
  const storage: DeviceStorage = {
    get: async (key) => read(key),
    set: async (key, value) => put(key, value),
    remove: async (key) => void values.delete(key),
    list: async (prefix) => new Map(keysUnder(prefix).map((key) => [key, read(key)])),
    clear: async (prefix) => keysUnder(prefix).forEach((key) => values.delete(key)),
    async setGuarded(guard, guarded) {
      if (!guard.allows(read(guard.key))) return;
      for (const [key, value] of [...guarded, [guard.key, guard.value] as const]) put(key, value);
    },
  };
  const disk = { ...storage, values, keysUnder, full: false, bytesWritten: 0 };
  return disk;
}

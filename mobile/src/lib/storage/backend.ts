import AsyncStorage from '@react-native-async-storage/async-storage';
import { type DeviceStorage, FORMAT_PREFIX, type Guard } from './types';

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(FORMAT_PREFIX + prefix));
}

export const storage: DeviceStorage = {
  get: async (key) => JSON.parse((await AsyncStorage.getItem(FORMAT_PREFIX + key)) ?? 'null'),
  set: (key, value) => AsyncStorage.setItem(FORMAT_PREFIX + key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(FORMAT_PREFIX + key),
  async list(prefix) {
    const keys = await keysUnder(prefix);
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return new Map(
      pairs.flatMap(([key, text]) => (text ? [[key.slice(FORMAT_PREFIX.length), JSON.parse(text)]] : [])),
    );
  },
  async clear(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  // A phone runs one copy of the app, so order is enough. The guard goes alone, as iOS has no transactions.
  async setGuarded<T>(guard: Guard<T>, values: Map<string, unknown>) {
    const pairs = [...values].map(([key, value]) => [FORMAT_PREFIX + key, JSON.stringify(value)] as const);
    if (!guard.allows(await storage.get<T>(guard.key))) return;
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
    await storage.set(guard.key, guard.value);
  },
};

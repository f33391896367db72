import { storage } from '../storage';

const KEY = 'session/token';

/** A browser has no keychain. */
export const tokenVault = {
  read: (): Promise<string | null> => storage.get<string>(KEY),
  write: (token: string): Promise<void> => storage.set(KEY, token),
  erase: (): Promise<void> => storage.remove(KEY),
};

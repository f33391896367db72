import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
/** A background refresh runs while the phone is locked, when the default setting would refuse the read. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

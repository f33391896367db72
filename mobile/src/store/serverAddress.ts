import { create } from 'zustand';
import { canChangeServer, defaultServerAddress } from '../api/address';
import { http } from '../api/client';
import { storage } from '../lib/storage';

const KEY = 'server-address';

export const useServerAddress = create<string>(() => defaultServerAddress);

function apply(address: string): void {
  http.defaults.baseURL = address;
  useServerAddress.setState(address, true);
}

export async function loadServerAddress(): Promise<void> {
  if (canChangeServer) apply((await storage.get<string>(KEY)) ?? defaultServerAddress);
}

/** An address typed without a scheme is HTTPS, unless it can only be on a home network. */
export function parseServerAddress(typed: string): string | null {
  const match = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i.exec(
    typed.trim(),
  );
  if (!match) return null;
  const [, scheme, host = '', port = '', path = ''] = match;
  const isAtHome =
    /^(?:(?:10|127|192\.168|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+){2,3}|localhost|.+\.local)$/i.test(host);
  return `${scheme ?? (isAtHome ? 'http' : 'https')}://${host}${port}`.toLowerCase() + path;
}

/** Only while signed out. Rejects with a sentence for the user. An empty address goes back to the build's own. */
export async function setServerAddress(typed: string): Promise<void> {
  const address = parseServerAddress(typed.trim() || defaultServerAddress);
  if (!address) throw new Error('Enter the server’s address, such as https://notices.example.org.');
  await (address === defaultServerAddress ? storage.remove(KEY) : storage.set(KEY, address));
  apply(address);
}

import { createSignal } from '../lib/signal';
import { defaultServerAddress } from './address';
import { type Failure, failureOf } from './errors';
import { createHttp } from './http';

/** Sends the bearer token with every call. */
export const http = createHttp({ baseURL: defaultServerAddress });

let token: string | null = null;

export const sessionToken = (): string | null => token;

export function setSessionToken(next: string | null): void {
  token = next;
}

const authHeaders = (): Record<string, string> => (token ? { Authorization: `Bearer ${token}` } : {});
export const apiUrl = (path: string): string => `${http.defaults.baseURL}${path}`;

/** Fires when any call shows that the token is no longer good, or the user no longer in the family. */
export const accessLost = createSignal<Extract<Failure, 'signed-out' | 'no-family'>>();

http.interceptors.request.use(
  (request) => {
    request.headers.set(authHeaders(), false);
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (error) => {
  const failure = failureOf(error);
  // A late answer to an earlier session's call says nothing about this one.
  const isThisSession = token !== null && error.config?.headers.Authorization === authHeaders().Authorization;
  if (isThisSession && (failure === 'signed-out' || failure === 'no-family')) void accessLost.emit(failure);
  throw error;
});

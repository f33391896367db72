import { AxiosError, type AxiosInstance, create, type CreateAxiosDefaults } from 'axios';

export const TIMEOUT_MS = 15_000;

export const foreignReply = (): AxiosError =>
  new AxiosError('The reply is not from our server.', AxiosError.ERR_BAD_RESPONSE);

/** A client that takes only our server's word for success: a Wi-Fi sign-in page answers 200 to anything. */
export function createHttp(defaults: CreateAxiosDefaults = {}): AxiosInstance {
  const http = create({ timeout: TIMEOUT_MS, ...defaults });
  http.interceptors.response.use((response) => {
    const isOurs = response.status === 204 || (typeof response.data === 'object' && response.data !== null);
    if (isOurs && !String(response.headers['content-type']).startsWith('text/html')) return response;
    throw foreignReply();
  });
  return http;
}

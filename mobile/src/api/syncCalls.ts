import { type ChangesPage, FAMILY_HEADER, IDEMPOTENCY_HEADER } from '@newsletter/shared';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { QueuedChange, SyncCalls } from '../lib/sync/types';
import { isTimeout } from './errors';
import { foreignReply } from './http';

function requestFor(change: QueuedChange): AxiosRequestConfig {
  const { id } = change;
  switch (change.type) {
    case 'put-child':
      return { method: 'put', url: `/children/${id}`, data: change.fields };
    case 'put-entry':
      return { method: 'put', url: `/entries/${id}`, data: change.fields };
    case 'put-item':
      return { method: 'put', url: `/items/${id}`, data: change.fields };
    case 'tick':
      return { method: 'patch', url: `/items/${id}`, data: change.fields };
    case 'delete-child':
      return { method: 'delete', url: `/children/${id}`, params: change.fields };
    case 'delete-entry':
      return { method: 'delete', url: `/entries/${id}`, params: change.fields };
    case 'delete-item':
      return { method: 'delete', url: `/items/${id}`, params: change.fields };
    case 'delete-notice':
      return { method: 'delete', url: `/notices/${id}` };
    case 'confirm':
      return { method: 'post', url: `/notices/${id}/confirm`, data: change.fields };
  }
}

const LONGEST_TIMEOUT_MS = 120_000;

/** Waits twice as long after each timeout, or a large page on a slow line would never get through. */
function patientCaller(http: AxiosInstance): <T>(request: AxiosRequestConfig) => Promise<T> {
  let timeout = http.defaults.timeout ?? 0;
  return async <T>(request: AxiosRequestConfig) => {
    try {
      const { data } = await http.request<T>({ ...request, timeout });
      timeout = http.defaults.timeout ?? 0;
      return data;
    } catch (error) {
      if (isTimeout(error)) timeout = Math.min(timeout * 2, LONGEST_TIMEOUT_MS);
      throw error;
    }
  };
}

export function syncCallsOn(http: AxiosInstance, familyId: string): SyncCalls {
  const headers = { [FAMILY_HEADER]: familyId };
  const send = patientCaller(http);
  const pull = patientCaller(http);
  return {
    async send(change, key) {
      const request = { ...requestFor(change), headers: { ...headers, [IDEMPOTENCY_HEADER]: key } };
      const record = await send<{ id?: string } | ''>(request);
      // A change leaves the queue on this answer, so it must be about that record, or empty for a deleted one.
      if (record && record.id !== change.id) throw foreignReply();
    },
    async changesSince(since) {
      const page = await pull<ChangesPage>({ url: '/changes', params: { since }, headers });
      if (page.familyId !== familyId) throw foreignReply();
      return page;
    },
  };
}

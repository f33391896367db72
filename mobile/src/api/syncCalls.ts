import { type ChangesPage, FAMILY_HEADER, IDEMPOTENCY_HEADER } from '@newsletter/shared';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { QueuedChange, SyncCalls } from '../lib/sync/types';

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

export function syncCallsOn(http: AxiosInstance, familyId: string): SyncCalls {
  const headers = { [FAMILY_HEADER]: familyId };
  return {
    async send(change, key) {
      await http.request({ ...requestFor(change), headers: { ...headers, [IDEMPOTENCY_HEADER]: key } });
    },
    async changesSince(since) {
      return (await http.get<ChangesPage>('/changes', { params: { since }, headers })).data;
    },
  };
}

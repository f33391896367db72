import { QueryClient } from '@tanstack/react-query';
import { failureOf } from './errors';

const MAX_RETRIES = 3;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A family's own server can be in reach when the internet is not, so every call is tried.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < MAX_RETRIES && ['unreachable', 'busy'].includes(failureOf(error)),
    },
  },
});

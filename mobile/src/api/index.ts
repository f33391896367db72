export { canChangeServer } from './address';
export { apiUrl, authHeaders, http } from './client';
export {
  errorMessage,
  type Failure,
  failureOf,
  isTimeout,
  retryAfterMs,
  serverError,
  statusOf,
} from './errors';
export { queryClient } from './queryClient';

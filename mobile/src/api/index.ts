export { canChangeServer } from './address';
export { errorMessage, failureOf, serverError, statusOf } from './errors';
export { queryClient } from './queryClient';

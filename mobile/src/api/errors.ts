import { type ErrorReply, NO_FAMILY } from '@newsletter/shared';
import { isAxiosError } from 'axios';

/** What a failed call means for the work behind it. */
export type Failure =
  | 'unreachable' // No answer from our server: keep the work and try again.
  | 'busy' // Our server cannot take it now: the same.
  | 'signed-out'
  | 'no-family'
  | 'refused'; // Trying again would change nothing.

const TOO_LARGE = 413;

/** The server's own account of an error. A Wi-Fi sign-in page or a proxy gives none, whatever its status. */
export function serverError(error: unknown): ErrorReply['error'] | null {
  const reply = isAxiosError<Partial<ErrorReply> | null>(error) ? error.response?.data?.error : undefined;
  return typeof reply?.code === 'string' && typeof reply.message === 'string' ? reply : null;
}

export const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

export function failureOf(error: unknown): Failure {
  const reply = serverError(error);
  const status = statusOf(error);
  // A proxy in front of the server words this one itself, and would give it for ever.
  if (status === TOO_LARGE) return 'refused';
  if (!reply || !status) return 'unreachable';
  if (status === 401) return 'signed-out';
  if (reply.code === NO_FAMILY) return 'no-family';
  return status >= 500 || status === 408 || status === 429 ? 'busy' : 'refused';
}

export function retryAfterMs(error: unknown): number {
  return (isAxiosError(error) && Number(error.response?.headers['retry-after']) * 1000) || 0;
}

export const isTimeout = (error: unknown): boolean =>
  isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');

/** A sentence for the user. */
export function errorMessage(error: unknown): string {
  const reply = serverError(error);
  if (reply) return reply.message;
  if (statusOf(error) === TOO_LARGE) return 'That is too large for the server to take.';
  if (isTimeout(error)) return 'The server took too long to answer. Try again.';
  if (isAxiosError(error)) return 'The server cannot be reached. Check your connection and try again.';
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}

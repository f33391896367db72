import { NO_FAMILY } from '@newsletter/shared';

/** Something that the person starting the server can put right; its message is the whole report. */
export class StartupError extends Error {}

/** A call that is turned down. Its message is shown to a parent as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fileName?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not-found', `That ${what} could not be found.`);

export const noFamily = (): Refusal => new Refusal(404, NO_FAMILY, 'You are not in this family.');

export const signedOut = (): Refusal => new Refusal(401, 'signed-out', 'Please sign in again.');

export const overLimit = (message: string): Refusal => new Refusal(409, 'over-limit', message);

/** A 503, because a device drops a queued change on any 4xx. */
export const busy = (message: string, retryAfterSeconds: number): Refusal =>
  new Refusal(503, 'busy', message, { retryAfterSeconds });

/** Logs only the error's name, code and call stack: a database error's message can quote a family's data. */
export function logFailure(doing: string, error: unknown): void {
  if (!(error instanceof Error)) return console.error(`Failed while ${doing}.`);
  const code = 'code' in error ? ` (${String(error.code)})` : '';
  const calls = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  console.error([`Failed while ${doing}: ${error.name}${code}`, ...calls].join('\n'));
}

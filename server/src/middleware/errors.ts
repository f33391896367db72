import { finished } from 'node:stream/promises';
import type { ErrorReply } from '@newsletter/shared';
import type { ErrorRequestHandler, Request } from 'express';
import { mongo } from 'mongoose';
import { ZodError } from 'zod';
import { busy, logFailure, Refusal } from '../lib/errors.ts';
import { SERVER_LIMITS } from '../limits.ts';

function refusalFor(error: unknown, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return new Refusal(400, 'invalid', describe(error));
  // Express and its body parser mark the request's own faults with a 4xx status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal(413, 'too-large', 'That is too much to send at once.');
  if (status < 500) return new Refusal(status, 'invalid', 'The request could not be understood.');

  logFailure(`answering ${request.method} ${request.route?.path ?? 'a request'}`, error);
  if (error instanceof mongo.MongoError) return busy('The server cannot reach its database just now.', 2);
  return new Refusal(500, 'server-error', 'Something went wrong on the server. Try again.');
}

/** The schemas' own messages are whole sentences; zod's stock ones need the field's name to make sense. */
function describe({ issues: [issue] }: ZodError): string {
  if (!issue || issue.message.endsWith('.')) return issue?.message ?? '';
  return `${issue.path.join('.') || 'The request'}: ${issue.message}.`;
}

export const replyWithError: ErrorRequestHandler = async (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = refusalFor(error, request);

  // A phone that is answered while it is still sending sees a network error, and never the reason.
  if (Number(request.get('Content-Length')) <= SERVER_LIMITS.uploadBytes && !request.complete) {
    await finished(request.resume()).catch(() => {});
  }
  if (details.retryAfterSeconds !== undefined) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ error: { code, message, fileName: details.fileName } } satisfies ErrorReply);
};

import { promisify } from 'node:util';
import { idSchema } from '@newsletter/shared';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { notFound } from '../lib/errors.ts';
import { SERVER_LIMITS } from '../limits.ts';

const parserOf = (limit: number): ((request: Request, response: Response) => Promise<void>) =>
  promisify(express.json({ limit, inflate: false }));

const PARSERS = {
  usual: parserOf(SERVER_LIMITS.bodyBytes),
  signIn: parserOf(SERVER_LIMITS.signInBodyBytes),
  confirmation: parserOf(SERVER_LIMITS.confirmationBytes),
};
export type BodyKind = keyof typeof PARSERS;

/** Reads the JSON body and checks it. Routes call this once they know the caller, so strangers cost no memory. */
export async function bodyOf<Schema extends z.ZodType>(
  request: Request,
  schema: Schema,
  kind: BodyKind = 'usual',
): Promise<z.output<Schema>> {
  if (request.res) await PARSERS[kind](request, request.res);
  return schema.parse(request.body ?? {});
}

/** The `:id` of the path. What is not an id names nothing. */
export function idIn(request: Request, noun: string): string {
  const { data } = idSchema.safeParse(request.params.id);
  if (!data) throw notFound(noun);
  return data;
}

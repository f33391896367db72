/** The building blocks of every input schema. Their messages are shown to parents as they are. */
import { z } from 'zod';

export const idSchema = z.uuid('That is not a valid id.').toLowerCase();

export const daySchema = z.iso
  .date('Choose a date.')
  .refine((day) => day >= '1990' && day < '2100', 'Choose a date between 1990 and 2099.');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time as HH:mm.');

/** Normalised to UTC with milliseconds, so that timestamps compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Give an ISO 8601 timestamp.' })
  .transform((text) => new Date(text).toISOString());

export function textSchema(what: string, max: number): z.ZodString {
  return z
    .string(`Enter ${what}.`)
    .trim()
    .refine((text) => [...text].length <= max, `Use at most ${max} characters for ${what}.`);
}

export const requiredTextSchema = (what: string, max: number): z.ZodString =>
  textSchema(what, max).min(1, `Enter ${what}.`);

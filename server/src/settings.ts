import path from 'node:path';
import { fileURLToPath } from 'node:url';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { StartupError } from './lib/errors.ts';

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const folder = z.string().transform((dir) => path.resolve(dir));

const isProxyAddress = (text: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) ||
  (/[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)));

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: folder.prefault('data'),
    WEB_DIR: folder.prefault(fileURLToPath(new URL('../../dist/web', import.meta.url))),
    MONGODB_URI: z
      .string()
      .regex(/^mongodb(\+srv)?:\/\/./, 'must start with mongodb:// or mongodb+srv://')
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host:465' })
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/^.*\S@\S.*$/, 'must be an e-mail address')
      .default('School Newsletter Organizer <no-reply@localhost>'),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .refine((list) => list.every(isProxyAddress), 'must be "loopback" or a list of addresses and subnets')
      .default([]),
    READERS: wholeNumber(1, 64).default(1),
  })
  .readonly();

export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. A message never repeats the value, which may hold a password. */
export function settingsFrom(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new StartupError(`The setting ${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}.`);
}

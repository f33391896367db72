import { createHash, randomBytes, randomInt } from 'node:crypto';

export const digestOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

export const randomSecret = (): string => randomBytes(32).toString('hex');

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');

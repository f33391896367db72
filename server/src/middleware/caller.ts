/** Who a request comes from. A route calls one of these before it reads a body or does anything else. */
import { FAMILY_HEADER } from '@newsletter/shared';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { noFamily, signedOut } from '../lib/errors.ts';
import { type Caller, callerOf } from '../services/accounts/sessions.ts';
import type { Membership } from '../services/family/commit.ts';
import { countCall } from '../services/rates.ts';

export async function signedIn(request: Request): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const caller = token && (await callerOf(token));
  if (!caller) throw signedOut();
  await countCall(caller.userId);
  return caller;
}

export async function inFamily(request: Request): Promise<Membership> {
  const { userId, familyId } = await signedIn(request);
  if (!familyId || (request.get(FAMILY_HEADER) ?? familyId) !== familyId) throw noFamily();
  return { userId, familyId };
}

/** What per-address limits count by. One IPv6 customer holds a whole /64. */
export function addressOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Everything of one member's family is stored under one prefix, to be parked or wiped as a whole. */
import type { User } from '@newsletter/shared';
import { storage } from '../storage';
import { COPY_PREFIX } from '../sync/serverCopy';
import { wipe } from './events';

export const scopeOf = (user: User | null): string | null =>
  user?.familyId ? `families/${user.id}/${user.familyId}/` : null;

const heldScopeKey = (user: User): string => `scopes/${user.id}`;

/** Wipes what the device holds, or parked, for this user in any family but their present one. */
export async function keepOnlyScopeOf(user: User): Promise<void> {
  const scope = scopeOf(user);
  const held = await storage.get<string>(heldScopeKey(user));
  if (held === scope) return;
  if (held) {
    await wipe.emit(held);
    await storage.clear(held);
  }
  await (scope ? storage.set(heldScopeKey(user), scope) : storage.remove(heldScopeKey(user)));
}

export const wipeScopeOf = (user: User): Promise<void> => keepOnlyScopeOf({ ...user, familyId: null });

/** Keeps unsent work for the user's return. The copy goes, as the server has it. */
export async function parkScopeOf(user: User): Promise<void> {
  const scope = scopeOf(user);
  if (scope) await storage.clear(scope + COPY_PREFIX);
}

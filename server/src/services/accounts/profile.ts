import type { Preferences, User } from '@newsletter/shared';
import type { ClientSession } from 'mongoose';
import { inTransaction } from '../../database/connection.ts';
import { signedOut } from '../../lib/errors.ts';
import { digestOf } from '../../lib/secrets.ts';
import { Sessions } from '../../models/Session.ts';
import { SignInCodes } from '../../models/SignInCode.ts';
import { type UserRow, Users } from '../../models/User.ts';
import { openCommit } from '../family/commit.ts';
import { withdrawMember } from '../family/membership.ts';
import { eraseLoosePages } from '../notices/pageStore.ts';
import { planMemberReminders } from '../reminders/planning.ts';
import { type Caller, pushTokenOf } from './sessions.ts';

const REMINDER_SETTINGS = ['eveningTime', 'morningTime', 'timeZone'] as const;

export async function userOf(row: UserRow, sessionId?: string): Promise<User> {
  const { _id: id, email, displayName, familyId, preferences } = row;
  const pushToken = await pushTokenOf(id, sessionId);
  return { id, email, displayName, familyId, pushToken, createdAt: row.createdAt.toISOString(), preferences };
}

async function loadUser(userId: string, session?: ClientSession): Promise<UserRow> {
  const user = await Users.findById(userId, null, { session }).lean();
  if (!user) throw signedOut();
  return user;
}

export const profileOf = async ({ userId, sessionId }: Caller): Promise<User> =>
  userOf(await loadUser(userId), sessionId);

export async function rename(caller: Caller, displayName: string): Promise<User> {
  await inTransaction(async (session) => {
    const { _id, familyId } = await loadUser(caller.userId, session);
    if (familyId) await openCommit(session, { familyId }, ['family']);
    await Users.updateOne({ _id }, { displayName }, { session });
  });
  return profileOf(caller);
}

/** The newest `updatedAt` wins, and one from the future counts as now. */
export function savePreferences({ userId }: Caller, update: Partial<Preferences>): Promise<Preferences> {
  return inTransaction(async (session) => {
    const user = await loadUser(userId, session);
    const held = user.preferences;
    const now = new Date(Math.max(Date.now(), Date.parse(held.updatedAt))).toISOString();
    const updatedAt = update.updatedAt && update.updatedAt < now ? update.updatedAt : now;
    if (updatedAt < held.updatedAt) return held;

    const preferences = { ...held, ...update, updatedAt };
    await Users.updateOne({ _id: userId }, { preferences }, { session });
    if (user.familyId && REMINDER_SETTINGS.some((name) => preferences[name] !== held[name])) {
      const commit = await openCommit(session, { familyId: user.familyId }, []);
      await planMemberReminders(commit, { ...user, preferences });
    }
    return preferences;
  });
}

/** The user's entries stay with the family. */
export async function deleteAccount({ userId }: Caller): Promise<void> {
  await inTransaction(async (session) => {
    const { familyId, email } = await loadUser(userId, session);
    if (familyId) await withdrawMember(await openCommit(session, { familyId }, ['family']), userId);
    await Users.deleteOne({ _id: userId }, { session });
    await Sessions.deleteMany({ userId }, { session });
    await SignInCodes.deleteOne({ _id: digestOf(email) }, { session });
  });
  await eraseLoosePages();
}

import { addDays } from 'date-fns/addDays';
import type { ClientSession } from 'mongoose';
import { gathered } from '../../lib/gathered.ts';
import { digestOf, randomSecret } from '../../lib/secrets.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { rowsById } from '../../models/collectionOf.ts';
import { Sessions } from '../../models/Session.ts';
import type { UserRow } from '../../models/User.ts';

const GATHER_MS = 2;

/** Who is making a call. */
export interface Caller {
  sessionId: string;
  userId: string;
  familyId: string | null;
}

const freshExpiry = (): Date => addDays(new Date(), SERVER_LIMITS.sessionIdleDays);

/** Signs a device in, and the user's least recently used devices out if there are too many. */
export async function openSession(
  { _id: userId, familyId }: UserRow,
  session: ClientSession,
): Promise<string> {
  const surplus = await Sessions.find({ userId }, { _id: 1 }, { session })
    .sort({ expiresAt: -1 })
    .skip(SERVER_LIMITS.sessionsPerUser - 1)
    .lean();
  if (surplus.length > 0) await Sessions.deleteMany({ _id: surplus.map(({ _id }) => _id) }, { session });
  const token = randomSecret();
  await Sessions.insertOne(
    { _id: digestOf(token), userId, familyId, pushToken: null, armed: [], expiresAt: freshExpiry() },
    { session },
  );
  return token;
}

// A look-up always starts after the call that it serves has arrived, so a sign-out is never missed.
const lookUp = gathered(GATHER_MS, (ids: string[]) => rowsById(Sessions, ids, { projection: { armed: 0 } }));

export async function callerOf(token: string): Promise<Caller | null> {
  const sessionId = digestOf(token);
  const found = (await lookUp(sessionId)).get(sessionId);
  if (!found || found.expiresAt <= new Date()) return null;

  const expiresAt = freshExpiry();
  if (addDays(found.expiresAt, 1) < expiresAt) await Sessions.updateOne({ _id: sessionId }, { expiresAt });
  return { sessionId, userId: found.userId, familyId: found.familyId };
}

export async function closeSession({ sessionId }: Caller): Promise<void> {
  await Sessions.deleteOne({ _id: sessionId });
}

/** A token names one install, so an older session with the same token is that install's past, with nothing armed. */
export async function setPushToken({ sessionId, userId }: Caller, pushToken: string | null): Promise<void> {
  await Sessions.updateOne({ _id: sessionId }, { pushToken });
  if (pushToken === null) return;
  await Sessions.updateMany({ userId, pushToken, _id: { $ne: sessionId } }, { pushToken: null, armed: [] });
}

/** That of the given session if it has one, or else of any other of the user's devices. */
export async function pushTokenOf(userId: string, sessionId?: string): Promise<string | null> {
  const holders = await Sessions.find({ userId, pushToken: { $ne: null } }, { pushToken: 1 }).lean();
  return (holders.find(({ _id }) => _id === sessionId) ?? holders[0])?.pushToken ?? null;
}

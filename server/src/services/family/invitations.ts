import { INVITE_ALPHABET, INVITE_CODE_LENGTH, INVITE_REFUSAL, LIMITS } from '@newsletter/shared';
import { addHours } from 'date-fns/addHours';
import type { ClientSession } from 'mongoose';
import { Refusal } from '../../lib/errors.ts';
import { randomCode } from '../../lib/secrets.ts';
import { Families, type FamilyRow } from '../../models/Family.ts';
import { refund, spend } from '../rates.ts';

const TOO_MANY_GUESSES = 'Too many wrong codes have been tried.';

export const unknownInvitation = (): Refusal => new Refusal(404, 'wrong-invitation', INVITE_REFUSAL);

export async function newInvitation(
  session: ClientSession,
): Promise<Pick<FamilyRow, 'inviteCode' | 'inviteExpiresAt'>> {
  const inviteCode = randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
  if (await Families.exists({ inviteCode }).session(session)) return newInvitation(session);
  return { inviteCode, inviteExpiresAt: addHours(new Date(), 24 * LIMITS.inviteDays) };
}

/** The id of the family that a code invites to. A wrong and an expired code are refused alike, and counted. */
export async function invitingFamilyId(inviteCode: string, userId: string, address: string): Promise<string> {
  await spend('inviteGuessesPerUser', userId, TOO_MANY_GUESSES);
  await spend('inviteGuessesPerAddress', address, TOO_MANY_GUESSES);
  const family = await Families.exists({ inviteCode, inviteExpiresAt: { $gt: new Date() } });
  if (!family) throw unknownInvitation();
  await Promise.all([refund('inviteGuessesPerUser', userId), refund('inviteGuessesPerAddress', address)]);
  return family._id;
}

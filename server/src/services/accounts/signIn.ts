import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES, LIMITS, type SignedIn } from '@newsletter/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { inTransaction } from '../../database/connection.ts';
import { logFailure, Refusal } from '../../lib/errors.ts';
import { digestOf, randomCode } from '../../lib/secrets.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { SignInCodes } from '../../models/SignInCode.ts';
import { type UserRow, Users } from '../../models/User.ts';
import { isRejectedRecipient, type Mailer } from '../mail.ts';
import { refund, spend } from '../rates.ts';
import { userOf } from './profile.ts';
import { openSession } from './sessions.ts';

const TOO_MANY_CODES = 'Too many codes have been asked for.';

const wrongCode = (): Refusal =>
  new Refusal(401, 'wrong-code', 'That code is wrong or has expired. Check it, or ask for a new one.');

const codeDigest = (email: string, code: string): string => digestOf(`${email} ${code}`);

/** Answers alike for known and unknown addresses. A new code replaces the last one. */
export async function sendCode(email: string, address: string, mailer: Mailer | null): Promise<void> {
  await spend('codesPerAddress', address, TOO_MANY_CODES);
  await spend('codesPerEmail', email, TOO_MANY_CODES);
  await spend('codesPerEmailDaily', email, TOO_MANY_CODES);
  const code = randomCode('0123456789', 6);
  await SignInCodes.replaceOne(
    { _id: digestOf(email) },
    {
      digest: codeDigest(email, code),
      guessesLeft: SERVER_LIMITS.codeGuesses,
      expiresAt: addMinutes(new Date(), SERVER_LIMITS.codeMinutes),
    },
    { upsert: true },
  );
  if (mailer) await mailCode(mailer, email, code);
  else console.log(`Sign-in code for ${email}: ${code}`);
}

async function mailCode(mailer: Mailer, to: string, code: string): Promise<void> {
  const text = [
    `Your sign-in code for School Newsletter Organizer is ${code}.`,
    `It works once, for ${SERVER_LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this mail.`,
  ].join('\n\n');
  try {
    await mailer.send({ to, subject: `Your sign-in code: ${code}`, text });
  } catch (error) {
    logFailure('mailing a sign-in code', error);
    if (isRejectedRecipient(error)) {
      throw new Refusal(400, 'mail-rejected', 'Mail cannot be sent to that address. Check its spelling.');
    }
    throw new Refusal(503, 'mail-failed', 'The code could not be mailed just now. Try again in a minute.');
  }
}

export async function signIn(email: string, code: string, address: string): Promise<SignedIn> {
  await spend('signInsPerAddress', address, 'Too many wrong codes have been tried.');
  // The guess is paid for before it is judged, so that parallel guesses get no extra tries.
  const issued = await SignInCodes.findOneAndUpdate(
    { _id: digestOf(email), guessesLeft: { $gt: 0 }, expiresAt: { $gt: new Date() } },
    { $inc: { guessesLeft: -1 } },
  ).lean();
  if (issued?.digest !== codeDigest(email, code)) throw wrongCode();
  await refund('signInsPerAddress', address);

  const { token, user } = await inTransaction(async (session) => {
    const { deletedCount } = await SignInCodes.deleteOne(
      { _id: issued._id, digest: issued.digest },
      { session },
    );
    if (deletedCount === 0) throw wrongCode();
    // Writing the user makes this conflict with a join, a removal or a deletion, so the session is never stale.
    const known = await Users.findOneAndUpdate({ email }, { $inc: { signIns: 1 } }, { session }).lean();
    const row = known ?? newUser(email);
    if (!known) await Users.insertOne(row, { session });
    return { user: row, token: await openSession(row, session) };
  });
  return { token, user: await userOf(user) };
}

function newUser(email: string): UserRow {
  const words = email.replace(/[+@].*/, '').split(/[._-]+/);
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return {
    _id: randomUUID(),
    email,
    displayName: (name.trim() || email).slice(0, LIMITS.displayNameLength).trim(),
    familyId: null,
    preferences: DEFAULT_PREFERENCES,
    createdAt: new Date(),
    signIns: 1,
  };
}

import { randomUUID } from 'node:crypto';
import { DEFAULT_SCHOOL_YEAR_START, type Family } from '@newsletter/shared';
import type { ClientSession } from 'mongoose';
import { inSnapshot, inTransaction } from '../../database/connection.ts';
import { Refusal, signedOut } from '../../lib/errors.ts';
import { collectionOf } from '../../models/collectionOf.ts';
import { Families, type FamilyRow, memberIdsOf } from '../../models/Family.ts';
import { Sessions } from '../../models/Session.ts';
import { type UserRow, Users } from '../../models/User.ts';
import { type Commit, commitTo, type Membership, openTo } from './commit.ts';
import { newInvitation } from './invitations.ts';

export async function familyOf(row: FamilyRow, session: ClientSession): Promise<Family> {
  const memberIds = memberIdsOf(row);
  const users = await Users.find({ _id: memberIds }, { displayName: 1, email: 1 }, { session }).lean();
  return {
    id: row._id,
    name: row.name,
    ownerId: row.ownerId,
    inviteCode: row.inviteCode,
    inviteExpiresAt: row.inviteExpiresAt.toISOString(),
    memberIds,
    members: row.members.flatMap(({ userId: id, joinedAt }) =>
      users
        .filter(({ _id }) => _id === id)
        .map(({ displayName, email }) => ({ id, displayName, email, joinedAt: joinedAt.toISOString() })),
    ),
    schoolYearStartMonth: row.schoolYearStartMonth,
  };
}

export const ownFamily = async (member: Membership, session: ClientSession): Promise<FamilyRow> =>
  openTo(member, await collectionOf(Families).findOne({ _id: member.familyId }, { session }));

export const currentFamily = (member: Membership): Promise<Family> =>
  inSnapshot(async (session) => familyOf(await ownFamily(member, session), session));

/** Points the user at the family. Writing the user's row keeps two calls at once from making two memberships. */
export async function enrol(userId: string, familyId: string, session: ClientSession): Promise<UserRow> {
  const user = await Users.findByIdAndUpdate(userId, { familyId }, { session }).lean();
  if (!user) throw signedOut();
  if (user.familyId) throw new Refusal(409, 'in-a-family', 'You are already in a family. Leave it first.');
  await Sessions.updateMany({ userId }, { familyId }, { session });
  return user;
}

export function createFamily(userId: string, name: string): Promise<Family> {
  return inTransaction(async (session) => {
    const now = new Date();
    const row: FamilyRow = {
      _id: randomUUID(),
      name,
      ownerId: userId,
      members: [{ userId, joinedAt: now }],
      ...(await newInvitation(session)),
      schoolYearStartMonth: DEFAULT_SCHOOL_YEAR_START,
      clock: now.getTime(),
      revisions: { family: now.getTime() },
    };
    await enrol(userId, row._id, session);
    await Families.insertOne(row, { session });
    return familyOf(row, session);
  });
}

export async function amendFamily({ family, session }: Commit, fields: Partial<FamilyRow>): Promise<Family> {
  await Families.updateOne({ _id: family._id }, { $set: fields }, { session });
  return familyOf(Object.assign(family, fields), session);
}

export const updateFamily = (
  member: Membership,
  fields: Partial<Pick<Family, 'name' | 'schoolYearStartMonth'>>,
): Promise<Family> => commitTo(member, ['family'], (commit) => amendFamily(commit, fields));

export function assertOwner({ family }: Commit, userId: string, action: string): void {
  if (family.ownerId !== userId)
    throw new Refusal(403, 'not-owner', `Only the family's owner can ${action}.`);
}

export function renewCode(member: Membership): Promise<Family> {
  return commitTo(member, ['family'], async (commit) => {
    assertOwner(commit, member.userId, 'make a new code');
    return amendFamily(commit, await newInvitation(commit.session));
  });
}

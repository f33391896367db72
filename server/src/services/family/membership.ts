import { type Family, LIMITS } from '@newsletter/shared';
import { notFound, Refusal } from '../../lib/errors.ts';
import { Families, memberIdsOf } from '../../models/Family.ts';
import { idsUnder } from '../../models/idRange.ts';
import { Notices } from '../../models/Notice.ts';
import { Receipts } from '../../models/Receipt.ts';
import { Children, Entries, Items } from '../../models/records.ts';
import { Sessions } from '../../models/Session.ts';
import { Users } from '../../models/User.ts';
import { eraseLoosePages, releasePages } from '../notices/pageStore.ts';
import { dropMemberReminders, planMemberReminders } from '../reminders/planning.ts';
import { type Commit, commitTo, type Membership } from './commit.ts';
import { amendFamily, assertOwner, enrol, familyOf } from './families.ts';
import { invitingFamilyId, newInvitation, unknownInvitation } from './invitations.ts';

/** Joining again is harmless, so a call whose reply was lost can be repeated. */
export async function joinFamily(userId: string, code: string, address: string): Promise<Family> {
  const familyId = await invitingFamilyId(code, userId, address);
  return commitTo({ familyId }, ['family'], async (commit) => {
    const { family, session, revision } = commit;
    if (family.inviteCode !== code) throw unknownInvitation();
    if (memberIdsOf(family).includes(userId)) return familyOf(family, session);
    const user = await enrol(userId, familyId, session);
    if (family.members.length >= LIMITS.membersPerFamily) {
      const message = `This family is full: it already has ${LIMITS.membersPerFamily} members.`;
      throw new Refusal(409, 'family-full', message);
    }
    await planMemberReminders(commit, user);
    return amendFamily(commit, { members: [...family.members, { userId, joinedAt: new Date(revision) }] });
  });
}

export async function leaveFamily(member: Membership): Promise<void> {
  await commitTo(member, ['family'], (commit) => withdrawMember(commit, member.userId));
  await eraseLoosePages();
}

/** Also renews the code, which the removed member knows. */
export function removeMember(owner: Membership, userId: string): Promise<Family> {
  return commitTo(owner, ['family'], async (commit) => {
    if (!memberIdsOf(commit.family).includes(userId)) throw notFound('member');
    assertOwner(commit, owner.userId, 'remove a member');
    if (userId === owner.userId) throw new Refusal(400, 'invalid', 'To remove yourself, leave the family.');
    await withdrawMember(commit, userId);
    return amendFamily(commit, await newInvitation(commit.session));
  });
}

/** An owner's place goes to the longest-standing member, and the last one out takes the family with them. */
export async function withdrawMember(commit: Commit, userId: string): Promise<void> {
  const { family, session } = commit;
  await Users.updateOne({ _id: userId }, { familyId: null }, { session });
  await Sessions.updateMany({ userId }, { familyId: null, armed: [] }, { session });
  await dropMemberReminders(userId, session);
  const members = family.members.filter((member) => member.userId !== userId);
  const [senior] = members;
  if (!senior) return eraseFamily(commit);
  await amendFamily(commit, { members, ownerId: family.ownerId === userId ? senior.userId : family.ownerId });
}

async function eraseFamily({ family: { _id: familyId }, session }: Commit): Promise<void> {
  const notices = await Notices.find({ familyId }, { pageKeys: 1, pictureKeys: 1 }, { session }).lean();
  await releasePages(
    notices.flatMap(({ pageKeys = [], pictureKeys = [] }) => [...pageKeys, ...pictureKeys]),
    session,
  );
  for (const { collection } of [Notices, Children, Entries, Items]) {
    await collection.deleteMany({ familyId }, { session });
  }
  await Receipts.deleteMany({ _id: idsUnder(familyId) }, { session });
  await Families.deleteOne({ _id: familyId }, { session });
}

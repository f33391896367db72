/** The durable queue of readings. A job lives on its notice, so queueing it is part of the notice's commit. */
import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { HAS_JOB, type NoticeRow, Notices, type ReadingJob, WITHOUT_READING } from '../../models/Notice.ts';
import type { Commit } from '../family/commit.ts';
import { spend } from '../rates.ts';

export const LEASE_MS = 6000;

export type LeasedNotice = NoticeRow & { job: ReadingJob };

export const spendReading = (familyId: string): Promise<void> =>
  spend('readingsPerFamily', familyId, 'Your family has sent too many notices today.', 503);

/** Each notice that a family already has waiting puts its next one a minute back, behind other families' first. */
export async function newJob({ family, session }: Commit): Promise<ReadingJob> {
  const waiting = await Notices.countDocuments({ familyId: family._id, ...HAS_JOB }, { session });
  return { turn: addMinutes(new Date(), waiting), attempts: 0, leaseId: null, leasedUntil: new Date(0) };
}

const leaseEnd = (): Date => new Date(Date.now() + LEASE_MS);

export function leaseNextNotice(): Promise<LeasedNotice | null> {
  return Notices.findOneAndUpdate(
    { ...HAS_JOB, 'job.leasedUntil': { $lte: new Date() } },
    { $set: { 'job.leaseId': randomUUID(), 'job.leasedUntil': leaseEnd() }, $inc: { 'job.attempts': 1 } },
    { sort: { 'job.turn': 1 }, projection: WITHOUT_READING, returnDocument: 'after' },
  ).lean<LeasedNotice>();
}

/** Matches the notice only while this lease holds it: not once it is deleted, or another server has taken over. */
export const whileLeased = ({ _id, job }: LeasedNotice): object => ({ _id, 'job.leaseId': job.leaseId });

/** Resolves to whether the lease was still held. */
export async function renewLease(notice: LeasedNotice): Promise<boolean> {
  const { matchedCount } = await Notices.updateOne(whileLeased(notice), { 'job.leasedUntil': leaseEnd() });
  return matchedCount > 0;
}

/** Hands the job back. Only an attempt that the notice itself may have ended counts against it. */
export async function releaseLease(notice: LeasedNotice, { counts }: { counts: boolean }): Promise<void> {
  await Notices.updateOne(whileLeased(notice), {
    $set: { 'job.leaseId': null, 'job.leasedUntil': new Date(0) },
    $inc: { 'job.attempts': counts ? 0 : -1 },
  });
}

import type { Notice, Reading } from '@newsletter/shared';
import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';
import { BY_REVISION } from './records.ts';

/** A reading that is waiting or running. */
export interface ReadingJob {
  /** Its place in the queue: the earliest goes first. */
  turn: Date;
  attempts: number;
  /** Whoever holds the lease renews it; once it runs out, any server may take the job. */
  leaseId: string | null;
  leasedUntil: Date;
}

export interface NoticeRow extends Omit<Notice, 'id'> {
  _id: string;
  revision: number;
  /** The straightened pages, once it has been read. */
  pictureKeys: string[];
  /** When a parent last gave it a title. */
  titledAt: string | null;
  reading?: Partial<Omit<Reading, 'title'>>;
  job?: ReadingJob;
  /** A deleted notice keeps only this, its id, its family and its revision. */
  deleted?: true;
}

const schema = new Schema<NoticeRow>(
  {
    _id: String,
    familyId: String,
    revision: Number,
    uploaderId: String,
    scannedOn: String,
    locale: String,
    title: String,
    titledAt: String,
    pageKeys: Object,
    pictureKeys: Object,
    pageCount: Number,
    status: String,
    error: String,
    failures: Number,
    readingPage: Number,
    confirmedAt: String,
    createdAt: String,
    reading: Object,
    job: Object,
    deleted: Boolean,
  },
  MODEL_OPTIONS,
)
  .index(BY_REVISION)
  .index({ 'job.turn': 1 }, { sparse: true });

export const Notices = model('Notice', schema, 'notices');

export const HAS_JOB = { 'job.turn': { $exists: true } } as const;
export const WITHOUT_READING = { reading: 0 } as const;

export const noticeOf = (row: NoticeRow): Notice => ({
  id: row._id,
  familyId: row.familyId,
  uploaderId: row.uploaderId,
  scannedOn: row.scannedOn,
  locale: row.locale,
  title: row.title,
  pageKeys: row.pageKeys,
  pageCount: row.pageCount,
  status: row.status,
  error: row.error,
  failures: row.failures,
  readingPage: row.readingPage,
  confirmedAt: row.confirmedAt,
  createdAt: row.createdAt,
});

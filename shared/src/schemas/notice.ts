import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Reading } from '../reading.ts';
import { entrySchema } from './entry.ts';
import { daySchema, idSchema, textSchema, timestampSchema } from './fields.ts';
import { itemSchema } from './item.ts';

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

/** The text fields of an upload. */
export const noticeUploadSchema = z.object({
  id: idSchema,
  scannedOn: daySchema,
  locale: z.string().max(64).refine(isLocale, 'Give a locale such as en-GB.').default('en-US'),
});
export type NoticeUpload = z.output<typeof noticeUploadSchema>;

export const sampleQuerySchema = z.object({ day: daySchema });

export const confirmationSchema = z.object({
  title: textSchema('the title', LIMITS.titleLength).optional(),
  /** New entries, and entries already on the calendar that this notice changes. */
  entries: z.array(entrySchema.safeExtend({ id: idSchema })).max(LIMITS.entriesPerNotice),
  items: z
    .array(itemSchema.extend({ id: idSchema }))
    .max(LIMITS.itemsPerNotice)
    .default([]),
  removedEntryIds: z.array(idSchema).max(LIMITS.entriesPerNotice).default([]),
  removedItemIds: z.array(idSchema).max(LIMITS.itemsPerNotice).default([]),
  /** A record that was deleted before this moment comes back; one deleted since stays deleted. */
  noticeCreatedAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type Confirmation = z.output<typeof confirmationSchema>;

export interface Notice extends NoticeUpload {
  familyId: string;
  uploaderId: string;
  title: string;
  /** One for each uploaded file, in order. */
  pageKeys: string[];
  pageCount: number;
  status: 'queued' | 'processing' | 'ready' | 'failed';
  error: string | null;
  failures: number;
  /** The page being read, while the status is `processing`. */
  readingPage: number | null;
  confirmedAt: string | null;
  createdAt: string;
}

/** A notice with what was read from it, once it is ready. */
export type NoticeWithReading = Notice & Partial<Omit<Reading, 'title'>>;

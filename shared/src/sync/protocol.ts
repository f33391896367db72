/** What travels between a device and the server to keep their copies equal. */
import { z } from 'zod';
import type { Reminder } from '../reminders.ts';
import type { Child, ChildFields } from '../schemas/child.ts';
import type { Entry, EntryFields } from '../schemas/entry.ts';
import type { Family } from '../schemas/family.ts';
import { timestampSchema } from '../schemas/fields.ts';
import type { Item, ItemFields, Tick } from '../schemas/item.ts';
import type { Confirmation, Notice } from '../schemas/notice.ts';

export type RecordKind = 'child' | 'entry' | 'item';

/** One write to a family's records: one row of a device's queue, and one API call. */
export type Change =
  | { type: 'put-child'; id: string; fields: ChildFields }
  | { type: 'put-entry'; id: string; fields: EntryFields }
  | { type: 'put-item'; id: string; fields: ItemFields }
  | { type: 'tick'; id: string; fields: Tick }
  | { type: `delete-${RecordKind}`; id: string; fields: { updatedAt: string } }
  | { type: 'confirm'; id: string; fields: Confirmation };

/** In the body or the query of a DELETE; without it, the deletion is as new as its arrival. */
export const deletionSchema = z.object({ updatedAt: timestampSchema.optional() });

export const changesQuerySchema = z.object({ since: timestampSchema.optional() });

export interface ChangesPage {
  familyId: string;
  /** Null when neither it nor its members changed. */
  family: Family | null;
  children: Child[];
  entries: Entry[];
  items: Item[];
  notices: Notice[];
  deleted: { kind: RecordKind | 'notice'; id: string }[];
  /** The next call's `since`. */
  until: string;
  more: boolean;
  /** The server's clock, by which a device corrects its own timestamps. */
  now: string;
}

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
/** Names the family that a queued write was made in, so that it never lands in another. */
export const FAMILY_HEADER = 'Family-Id';
/** The error code of the 404 that a user outside the family gets. */
export const NO_FAMILY = 'no-family';

export interface ErrorReply {
  error: { code: string; message: string; fileName?: string };
}

export const liveRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  z.object({ type: z.literal('reminder-shown'), key: z.string().max(200) }),
]);
export type LiveRequest = z.output<typeof liveRequestSchema>;

export type LiveMessage = { type: 'ready' } | { type: 'changed' } | { type: 'reminder'; reminder: Reminder };

/** The close code of a socket whose token is not, or no longer, good. */
export const LIVE_SIGNED_OUT = 4401;

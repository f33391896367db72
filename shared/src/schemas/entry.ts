import { z } from 'zod';
import { BANDS } from '../bands.ts';
import { shiftDay } from '../days.ts';
import { LIMITS } from '../limits.ts';
import { READING_DOUBT_KINDS } from '../reading.ts';
import {
  daySchema,
  idSchema,
  requiredTextSchema,
  textSchema,
  timeSchema,
  timestampSchema,
} from './fields.ts';

export const ENTRY_KINDS = ['announcement', 'needs_check', 'user_added'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

const fixSchema = z.object({
  label: z.string().max(LIMITS.titleLength),
  date: daySchema.optional(),
  endDate: daySchema.nullable().optional(),
  time: timeSchema.nullable().optional(),
});

const reason = z.string().max(LIMITS.detailsLength);

const doubtSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(READING_DOUBT_KINDS), reason, fixes: z.array(fixSchema).max(12) }),
  z.object({ kind: z.literal('grade'), reason, childId: idSchema, band: z.enum(BANDS) }),
  z.object({ kind: z.literal('unmatched'), reason }),
]);
export type Doubt = z.output<typeof doubtSchema>;
export type GradeDoubt = Extract<Doubt, { kind: 'grade' }>;

const sourceSchema = z.object({
  page: z.int().min(1).max(LIMITS.pagesPerNotice),
  region: z.object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() }),
});

export const entrySchema = z
  .object({
    noticeId: idSchema.nullable().default(null),
    kind: z.enum(ENTRY_KINDS).default('user_added'),
    title: requiredTextSchema('a title', LIMITS.titleLength),
    details: textSchema('the details', LIMITS.detailsLength).default(''),
    date: daySchema,
    endDate: daySchema.nullable().default(null),
    time: timeSchema.nullable().default(null),
    childIds: z
      .array(idSchema)
      .max(LIMITS.childrenPerFamily)
      .overwrite((ids) => [...new Set(ids)])
      .default([]),
    remindEvening: z.boolean().default(true),
    remindMorning: z.boolean().default(true),
    doubts: z.array(doubtSchema).max(LIMITS.doubtsPerEntry).default([]),
    source: sourceSchema.nullable().default(null),
    updatedAt: timestampSchema,
  })
  .refine(({ date, endDate }) => endDate === null || endDate >= date, {
    path: ['endDate'],
    error: 'The last day cannot come before the first.',
  })
  .refine(({ date, endDate }) => endDate === null || endDate <= shiftDay(date, LIMITS.rangeDays), {
    path: ['endDate'],
    error: 'An entry can last at most a year.',
    when: ({ issues }) => issues.length === 0,
  });
export type EntryFields = z.output<typeof entrySchema>;

export interface Entry extends EntryFields {
  id: string;
  familyId: string;
  createdBy: string;
}

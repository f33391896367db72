import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, requiredTextSchema, timestampSchema } from './fields.ts';

export const itemLabelSchema = requiredTextSchema('the item', LIMITS.itemLabelLength);

export const itemSchema = z.object({
  entryId: idSchema,
  label: itemLabelSchema,
  childId: idSchema.nullable().default(null),
  /** Its place in the entry's list. */
  position: z.int().min(0).max(LIMITS.itemsPerEntry).default(0),
  /** Counts only for a new item; after that only a tick changes it, so an edit never undoes one. */
  checked: z.boolean().default(false),
  updatedAt: timestampSchema,
});
export type ItemFields = z.output<typeof itemSchema>;

export const tickSchema = z.object({ checked: z.boolean(), updatedAt: timestampSchema });
export type Tick = z.output<typeof tickSchema>;

export interface Item extends ItemFields {
  id: string;
  familyId: string;
  checkedBy: string | null;
  checkedAt: string | null;
  /** When it was last ticked or unticked. */
  tickUpdatedAt: string | null;
}

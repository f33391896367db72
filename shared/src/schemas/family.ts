import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { requiredTextSchema } from './fields.ts';

/** No O, 0, I or 1, which are easily mistaken for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;
export const INVITE_REFUSAL = 'Code not found or expired';

export const createFamilySchema = z.object({
  name: requiredTextSchema('a family name', LIMITS.familyNameLength),
});

export const updateFamilySchema = createFamilySchema
  .extend({ schoolYearStartMonth: z.int().min(1).max(12) })
  .partial();

export const joinFamilySchema = z.object({
  code: z
    .string('Enter the invitation code.')
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH, `An invitation code has ${INVITE_CODE_LENGTH} characters.`),
});

export interface Member {
  id: string;
  displayName: string;
  email: string;
  joinedAt: string;
}

export interface Family {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  inviteExpiresAt: string;
  memberIds: string[];
  /** Longest-standing first. */
  members: Member[];
  /** 1 is January. */
  schoolYearStartMonth: number;
}

import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** The parts of a family's data that change, and are pulled, separately. */
export const PARTS = ['family', 'children', 'entries', 'items', 'notices'] as const;
export type Part = (typeof PARTS)[number];

export interface FamilyRow {
  _id: string;
  name: string;
  ownerId: string;
  /** Longest-standing first. */
  members: { userId: string; joinedAt: Date }[];
  inviteCode: string;
  inviteExpiresAt: Date;
  schoolYearStartMonth: number;
  /** The time of its last commit, in milliseconds. It rises with every commit, whatever the wall clock does. */
  clock: number;
  /** The clock when each part last may have changed, so that a pull skips the others. */
  revisions: Partial<Record<Part, number>>;
}

const schema = new Schema<FamilyRow>(
  {
    _id: String,
    name: String,
    ownerId: String,
    members: [{ _id: false, userId: String, joinedAt: Date }],
    inviteCode: { type: String, unique: true },
    inviteExpiresAt: Date,
    schoolYearStartMonth: Number,
    clock: Number,
    revisions: Object,
  },
  MODEL_OPTIONS,
);

export const Families = model('Family', schema, 'families');

export const memberIdsOf = ({ members }: FamilyRow): string[] => members.map(({ userId }) => userId);

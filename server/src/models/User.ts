import type { Preferences } from '@newsletter/shared';
import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

export interface UserRow {
  _id: string;
  email: string;
  displayName: string;
  familyId: string | null;
  preferences: Preferences;
  createdAt: Date;
  signIns: number;
}

const schema = new Schema<UserRow>(
  {
    _id: String,
    email: { type: String, unique: true },
    displayName: String,
    familyId: String,
    preferences: Object,
    createdAt: Date,
    signIns: Number,
  },
  MODEL_OPTIONS,
);

export const Users = model('User', schema, 'users');

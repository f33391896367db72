import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

export interface SignInCodeRow {
  /** The digest of the e-mail address. */
  _id: string;
  digest: string;
  guessesLeft: number;
  expiresAt: Date;
}

const schema = new Schema<SignInCodeRow>(
  { _id: String, digest: String, guessesLeft: Number, expiresAt: { type: Date, index: true } },
  MODEL_OPTIONS,
);

export const SignInCodes = model('SignInCode', schema, 'signInCodes');

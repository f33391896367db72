import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** Proof that a write with some Idempotency-Key was made. */
export interface ReceiptRow {
  /** The family's id, then a digest of the user and the key. */
  _id: string;
  expiresAt: Date;
}

const schema = new Schema<ReceiptRow>({ _id: String, expiresAt: { type: Date, index: true } }, MODEL_OPTIONS);

export const Receipts = model('Receipt', schema, 'receipts');

import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** A GridFS file that no notice holds: not yet, or no longer. It is erased once `eraseAt` has passed. */
export interface LoosePageRow {
  _id: string;
  eraseAt: Date;
}

const schema = new Schema<LoosePageRow>({ _id: String, eraseAt: { type: Date, index: true } }, MODEL_OPTIONS);

export const LoosePages = model('LoosePage', schema, 'loosePages');

import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** Written by rate-limiter-flexible. Declared here for its indexes and so that old counts can be swept. */
const schema = new Schema(
  { key: { type: String, unique: true }, points: Number, expire: { type: Date, index: true } },
  MODEL_OPTIONS,
);

export const RateCounts = model('RateCount', schema, 'rateCounts');

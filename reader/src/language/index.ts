export { recogniseWho, type AudienceMention } from './audiences/index.ts';
export type { DateMention, DatePoint } from './dates/types.ts';
export { recognise, recogniseWhen, type Recognised } from './recognise.ts';
export type { Span } from './spans.ts';
export { isUnconfirmed } from './status.ts';
export type { TimeMention } from './times.ts';

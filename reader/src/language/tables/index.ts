export * from './cells.ts';
export * from './dates.ts';
export * from './topics.ts';
export * from './likeness.ts';
export * from './doubts.ts';

export { namesFallback } from '../standing/certainty.ts';
export { namesDeadline } from '../standing/deadlines.ts';

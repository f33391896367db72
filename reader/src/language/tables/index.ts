export * from './cells.ts';
export { type Topic, topicOf } from './topics.ts';
export { writeDate } from './dates.ts';

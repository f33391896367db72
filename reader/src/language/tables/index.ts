export * from './cells.ts';
export { headsAMemo, namesAnOccasion, type Topic, topicOf } from './topics.ts';
export { isMonthName, writeDate } from './dates.ts';

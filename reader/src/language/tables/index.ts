export * from './cells.ts';
export { headsAMemo, namesAnOccasion, type Topic, topicOf } from './topics.ts';
export { isMonthName, writeDate, writeWeek } from './dates.ts';

export * from './cells.ts';
export { headsAMemo, introducesThings, namesAnOccasion, type Topic, topicOf } from './topics.ts';
export { isMonthName, writeDate, writeWeek } from './dates.ts';

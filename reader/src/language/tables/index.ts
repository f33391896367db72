export * from './cells.ts';
export * from './dates.ts';
export * from './topics.ts';

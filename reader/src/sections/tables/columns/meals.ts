import { type Column, isOpen } from './column.ts';

/** A table that starts with a meal is a menu, and its other choices are meals too. Elsewhere a meal is a detail. */
export function withMealsTold(columns: Column[]): Column[] {
  const first = columns.find(
    ({ use, topic }) => ['meal', 'what', 'open', 'time'].includes(use) || topic === 'place',
  );
  const longest = Math.max(...columns.map(({ body }) => body.length));
  return columns.map((column): Column => {
    if (first?.use !== 'meal') return column.use === 'meal' ? { ...column, use: 'note' } : column;
    return isOpen(column) && column.body.length > 0.7 * longest ? { ...column, use: 'meal' } : column;
  });
}

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const range = (from: number, to: number): number[] =>
  Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);

export const unique = <T>(items: readonly T[]): T[] => [...new Set(items)];

/** The lower of the middle two when the count is even; 0 for no values. */
export const median = (values: readonly number[]): number =>
  values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;

/** 0 for no items. */
export const shareOf = <T>(items: readonly T[], passes: (item: T) => boolean): number =>
  items.filter(passes).length / (items.length || 1);

/** The first of the highest-scoring items. */
export function best<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(scores.reduce((top, score) => Math.max(top, score), -Infinity))];
}

/** How many of the numbers, which are in order, are no more than the limit. */
export function countUpTo(sorted: readonly number[], limit: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Each item with the one after it. */
export const neighbours = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index]!, item]);

/** Cuts a sequence before each item that starts a new group. */
export function splitBefore<T>(
  items: readonly T[],
  startsGroup: (item: T, previous: T, group: T[]) => boolean,
): T[][] {
  const groups: T[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && !startsGroup(item, group.at(-1)!, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

export const inSetsOf = <T>(size: number, items: readonly T[]): T[][] =>
  splitBefore(items, (_, __, set) => set.length === size);

export function groupBy<T>(items: readonly T[], keyOf: (item: T) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** The groups of items that links join, directly or through others, in the order of their first items. */
export function connectedGroups<T>(items: readonly T[], linksOf: (item: T) => T[]): T[][] {
  const seen = new Set<T>();
  return items.flatMap((first) => {
    if (seen.has(first)) return [];
    const group = new Set([first]);
    for (const item of group) linksOf(item).forEach((linked) => seen.has(linked) || group.add(linked));
    group.forEach((item) => seen.add(item));
    return [[...group]];
  });
}

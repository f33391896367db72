export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index]!;
  return total;
}

export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** NaN when there are no values. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))] ?? NaN;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

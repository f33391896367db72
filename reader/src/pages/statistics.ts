export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** NaN when there are no values. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))] ?? NaN;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

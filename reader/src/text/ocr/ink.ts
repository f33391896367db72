import { mean, quantile } from '../../pages/statistics.ts';
import type { Span, Strip } from './strip.ts';

/** How much ink each pixel of a strip holds, from 0 to 1, whatever the shade and whether it is dark or light. */
export interface Ink {
  amounts: Float32Array;
  width: number;
  height: number;
  /** The fullest ink's difference from its ground, as a share of the lighter of the two. */
  contrast: number;
  /** For each column, the most ink in the line's own rows. */
  columns: Float32Array;
}

export const INKED = 0.42;

/** Ink is the rarer of a strip's two tones, so it skews the greys its own way. */
function isLightOnDark({ data, width }: Strip, top: number, bottom: number): boolean {
  let skew = 0;
  for (let left = 0; left < width; left += 64) {
    let [count, first, second, third] = [0, 0, 0, 0];
    for (let y = top; y < bottom; y += 2)
      for (let x = left; x < Math.min(width, left + 64); x += 2) {
        const value = data[y * width + x]!;
        count++;
        first += value;
        second += value * value;
        third += value * value * value;
      }
    skew += third - (3 * first * second) / count + (2 * first * first * first) / (count * count);
  }
  return skew > 0;
}

export function inkOf(strip: Strip): Ink {
  const { data, width, height, emWidth, emHeight } = strip;
  const top = Math.max(0, Math.round(height / 2 - 0.42 * emHeight));
  const bottom = height - top;
  const inversion = isLightOnDark(strip, top >> 1, height - (top >> 1)) ? 255 : 0;
  const [lightest, darkest] = [new Uint8Array(width), new Uint8Array(width).fill(255)];
  for (let y = top; y < bottom; y++)
    for (let x = 0; x < width; x++) {
      const grey = data[y * width + x]! ^ inversion;
      if (grey > lightest[x]!) lightest[x] = grey;
      if (grey < darkest[x]!) darkest[x] = grey;
    }

  const [grounds, columns] = [new Float32Array(width), new Float32Array(width)];
  const reach = Math.ceil(emWidth / 2);
  let contrast = 0.05;
  for (let x = 0; x < width; x++) {
    let ground = 1;
    const end = Math.min(width, x + reach);
    for (let near = Math.max(0, x - reach); near < end; near++)
      if (lightest[near]! > ground) ground = lightest[near]!;
    grounds[x] = ground;
    columns[x] = 1 - darkest[x]! / ground;
    contrast = Math.max(contrast, columns[x]!);
  }

  const amounts = new Float32Array(data.length);
  const gains = grounds.map((ground) => 1 / (ground * contrast));
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const depth = grounds[x]! - (data[y * width + x]! ^ inversion);
      if (depth > 0) amounts[y * width + x] = depth * gains[x]!;
    }
  return { amounts, width, height, contrast, columns: columns.map((amount) => amount / contrast) };
}

/** The widest stretch without ink that reaches in between two positions; an empty one if there is none. */
export function widestGap({ columns }: Ink, after: number, before: number): Span {
  const middle = Math.round((after + before) / 2);
  let widest = { from: middle, to: middle };
  for (let x = Math.max(0, Math.ceil(after)); x < before; x++) {
    if (!(columns[x]! < INKED)) continue;
    let from = x;
    while (columns[from - 1]! < INKED) from--;
    while (columns[x]! < INKED) x++;
    if (x - from > widest.to - widest.from) widest = { from, to: x };
  }
  return widest;
}

/** The rows that a word's ink fills, followed outwards from the middle so as to miss neighbouring lines. */
export function inkedRows({ amounts, width, height }: Ink, { from, to }: Span): Span {
  const rows = new Float32Array(height);
  for (let y = 0; y < height; y++) {
    let most = 0;
    for (let at = y * width + from; at < y * width + Math.min(to, width); at += 2)
      if (amounts[at]! > most) most = amounts[at]!;
    rows[y] = most;
  }
  const threshold = INKED * Math.max(...rows);
  let [top, bottom] = [height >> 1, height >> 1];
  while (rows[top - 1]! > threshold) top--;
  while (rows[bottom + 1]! > threshold) bottom++;
  const fraction = (inside: number, outside = 0): number =>
    Math.max(0, (inside - threshold) / (inside - outside) || 0);
  return {
    from: top + 0.5 - Math.min(1, fraction(rows[top]!, rows[top - 1])),
    to: bottom + 0.5 + Math.min(1, fraction(rows[bottom]!, rows[bottom + 1])),
  };
}

export function meanInk({ amounts, width }: Ink, columns: Span, rows: Span): number {
  const values: number[] = [];
  for (let y = Math.round(rows.from); y < Math.round(rows.to); y++)
    values.push(
      ...amounts.subarray(y * width + Math.round(columns.from), y * width + Math.round(columns.to)),
    );
  return mean(values) || 0;
}

/** The mean ink in one crossing of a stroke, in pixels of full black. Blur spreads a stroke but keeps its ink. */
export function strokeWidth({ amounts, width, contrast }: Ink, columns: Span, rows: Span): number {
  const crossings: number[] = [];
  const end = Math.min(width - 1, columns.to + 3);
  for (let y = Math.ceil(rows.from + 1); y < rows.to - 1; y += 2) {
    let total = 0;
    let peak = 0;
    for (let x = Math.max(1, columns.from - 2); x < end; x++) {
      const amount = amounts[y * width + x]!;
      if (amount > 0.08) total += amount - 0.08;
      if (amount > peak) peak = amount;
      if (amount < amounts[y * width + x + 1]! && amount < 0.7 * peak) {
        if (peak > INKED) crossings.push(total);
        total = peak = 0;
      }
    }
  }
  return contrast * (quantile(crossings, 0.4) || 0);
}

/** How many ems it takes to get from the strip's lightest grey to its darkest, where that is steepest. */
export function blurOf({ data, width, height, emHeight }: Strip): number {
  let [darkest, lightest, steepest] = [255, 0, 1];
  for (let y = 2; y < height; y++)
    for (let at = y * width; at < y * width + Math.min(width, 300); at += 2) {
      darkest = Math.min(darkest, data[at]!);
      lightest = Math.max(lightest, data[at]!);
      steepest = Math.max(steepest, Math.abs(data[at]! - data[at - 2 * width]!) / 2);
    }
  return (lightest - darkest) / steepest / emHeight;
}

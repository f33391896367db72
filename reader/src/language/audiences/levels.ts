import type { Band } from '@newsletter/shared';
import { countFrom } from '../numbers.ts';

/** Bands as numbers, so that ranges can be counted: 1 to 12 are the grades. */
export const INFANT = -1;
export const KINDERGARTEN = 0;
const LAST_GRADE = 12;

export const bandsOf = (levels: readonly number[]): Band[] =>
  [...new Set(levels)]
    .filter((level) => level <= LAST_GRADE)
    .sort((a, b) => a - b)
    .map((level) =>
      level === INFANT ? 'infant' : level === KINDERGARTEN ? 'kindergarten' : (`grade-${level}` as Band),
    );

const levelAtAge = (years: number): number =>
  years < 3 ? INFANT : Math.max(KINDERGARTEN, Math.floor(years) - 5);

/** A room for ages "2-3" is left on the third birthday, so a range that ends where a band begins stops short of it. */
export const levelsBetweenAges = (youngest: number, oldest: number): number[] =>
  countFrom(
    levelAtAge(youngest),
    levelAtAge(oldest > youngest && (oldest === 3 || oldest === 6) ? oldest - 1 : oldest),
  );

export const RANGE_MARK = String.raw`(?:[-–—~]|to\b|through\b|thru\b)`;
export const LINK = String.raw`\s?(?:${RANGE_MARK}|,\s?and\b|,\s?&|[,&/+]|and\b|or\b)\s?`;

/** Reads "1, 3-5" as runs of [first, last]. */
export function runsIn(text: string, value: RegExp, read: (text: string) => number): [number, number][] {
  const runs: [number, number][] = [];
  let end = 0;
  for (const match of text.matchAll(value)) {
    const open = runs.at(-1);
    const number = read(match[0]);
    if (open && new RegExp(RANGE_MARK, 'i').test(text.slice(end, match.index))) open[1] = number;
    else runs.push([number, number]);
    end = match.index + match[0].length;
  }
  return runs;
}

export interface Levels {
  /** Empty for everyone. */
  levels: number[];
  /** The word is also used of a whole school, or in everyday senses: "nursery", "reception", "baby". */
  loose?: boolean;
}

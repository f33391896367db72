import { type Box, centreY, enclose, heightOf, overlapX, overlapY, widthOf } from '../geometry.ts';
import type { TextRun, Word } from '../text/types.ts';
import { median, splitBefore } from './collections.ts';

export interface Placed {
  box: Box;
}

export const boxAround = (items: readonly Placed[]): Box => enclose(items.map(({ box }) => box));
export const runOf = (words: Word[]): TextRun => ({ words, box: boxAround(words) });
export const joinRuns = (runs: readonly TextRun[]): TextRun => runOf(runs.flatMap(({ words }) => words));
export const lineText = (words: readonly Word[]): string => words.map(({ text }) => text).join(' ');
export const leftToRight = <T extends Placed>(items: readonly T[]): T[] =>
  items.toSorted((a, b) => a.box.left - b.box.left);
export const gapBetween = (upper: Placed, lower: Placed): number => lower.box.top - upper.box.bottom;

/** The usual type size, which is the unit of every distance in the layout. */
export const emOf = (runs: readonly TextRun[]): number =>
  median(runs.flatMap(({ words }) => words.map(({ box }) => heightOf(box)))) || 1;

export const isBold = (words: readonly Word[]): boolean => words.every(({ bold }) => bold);

export const areLevel = (a: Box, b: Box): boolean =>
  overlapY(a, b) > 0.55 * Math.min(heightOf(a), heightOf(b));

/** Runs that share a baseline, left to right, for each baseline from the top. */
export function runsByLine(runs: readonly TextRun[]): TextRun[][] {
  const fromTop = runs.toSorted((a, b) => centreY(a.box) - centreY(b.box));
  return splitBefore(fromTop, (run, _, line) => !areLevel(run.box, line[0]!.box)).map(leftToRight);
}

export const linesOf = (runs: readonly TextRun[]): TextRun[] => runsByLine(runs).map(joinRuns);

/** A full-width strip of the page that no level cut can divide. */
export interface Strip<T extends Placed> extends Placed {
  items: T[];
}

export function stripsOf<T extends Placed>(items: readonly T[], em: number): Strip<T>[] {
  let bottom = -Infinity;
  const fromTop = items.toSorted((a, b) => a.box.top - b.box.top);
  return splitBefore(fromTop, ({ box }, previous) => {
    bottom = Math.max(bottom, previous.box.bottom);
    return box.top > bottom - 0.25 * em;
  }).map((strip) => ({ items: leftToRight(strip), box: boxAround(strip) }));
}

/** The gap between two strips, measured between texts that face each other so that a bent page does not close it. */
export function clearance(upper: Strip<Placed>, lower: Strip<Placed>): number {
  const isOneLine = ({ items }: Strip<Placed>): boolean =>
    items.every(({ box }) => areLevel(box, items[0]!.box));
  const gaps = lower.items.flatMap((item) =>
    upper.items.filter(({ box }) => overlapX(box, item.box) > 0).map((facing) => gapBetween(facing, item)),
  );
  return gaps.length > 0 && isOneLine(upper) && isOneLine(lower) ? median(gaps) : gapBetween(upper, lower);
}

/** Whether the next line's first word had room on this one, so that the break was the writer's own. */
export function endsEarly(line: TextRun, next: TextRun, measure: number): boolean {
  const { box } = next.words[0]!;
  return widthOf(line.box) + widthOf(box) + heightOf(box) < measure;
}

export const startsInLowerCase = ({ words }: TextRun): boolean => /^\p{Ll}/u.test(words[0]!.text);

export const endsSentence = (text: string): boolean => /[.!?]["'’”)]?$/.test(text);

import type { Box } from '../geometry.ts';
import { between, boxAround, distance, grown, type Mapping, type Point } from './points.ts';
import { clamp } from './statistics.ts';

/** Where a line of print lies, before it is read. */
export interface TextLine {
  /** Evenly spaced points along its middle, from its first letter to its last. */
  spine: Point[];
  /** An estimate of its type size. */
  em: number;
}

export const startOf = (line: TextLine): Point => line.spine[0]!;
export const endOf = (line: TextLine): Point => line.spine.at(-1)!;
export const lengthOf = (line: TextLine): number => distance(startOf(line), endOf(line));
export const angleOf = (line: TextLine): number =>
  Math.atan2(endOf(line).y - startOf(line).y, endOf(line).x - startOf(line).x);

export const reversed = (line: TextLine): TextLine => ({ ...line, spine: line.spine.toReversed() });

/** The point at a share of the line's length, which may lie beyond either end. */
export function pointAlong({ spine }: TextLine, share: number): Point {
  const position = share * (spine.length - 1);
  const index = clamp(Math.floor(position), 0, spine.length - 2);
  return between(spine[index]!, spine[index + 1]!, position - index);
}

export function partOf(line: TextLine, from: number, to: number): TextLine {
  const steps = Math.max(1, Math.round((line.spine.length - 1) * (to - from)));
  const spine = Array.from({ length: steps + 1 }, (_, step) =>
    pointAlong(line, from + ((to - from) * step) / steps),
  );
  return { ...line, spine };
}

export function mappedLine(line: TextLine, mapping: Mapping): TextLine {
  const spine = line.spine.map(mapping);
  return { spine, em: (line.em * distance(spine[0]!, spine.at(-1)!)) / lengthOf(line) };
}

export function boxOf(line: TextLine): Box {
  const angle = angleOf(line);
  return grown(
    boxAround(line.spine),
    (Math.abs(Math.sin(angle)) * line.em) / 2,
    (Math.abs(Math.cos(angle)) * line.em) / 2,
  );
}

/** Boxes that hug the line even where it slopes or bends. */
export function stretchesOf(line: TextLine): Box[] {
  const count = Math.ceil(lengthOf(line) / (3 * line.em));
  return Array.from({ length: count }, (_, index) => boxOf(partOf(line, index / count, (index + 1) / count)));
}

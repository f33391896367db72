import { angleOf, endOf, partOf, pointAlong, startOf, type TextLine } from '../../pages/textLine.ts';
import type { Ruling } from '../types.ts';

/** In ems: the clearance that keeps a ruling out of the strips on either side, and the shortest piece worth reading. */
const CLEARANCE = 0.3;
const SHORTEST = 0.25;

/** The detector runs tight cells together, and the recogniser would read the ruling between them as a 1. */
export function splitAtRulings(line: TextLine, rulings: Ruling[]): TextLine[] {
  if (Math.cos(angleOf(line)) < 0.9) return [line];
  const [left, right] = [startOf(line).x, endOf(line).x];
  const { y } = pointAlong(line, 0.5);
  const clearance = CLEARANCE * line.em;
  const cuts = rulings
    .filter(
      ({ direction, from, to }) => direction === 'vertical' && from < y - line.em / 2 && to > y + line.em / 2,
    )
    .flatMap(({ at }) => (at > left - clearance && at < right + clearance ? [at] : []))
    .sort((a, b) => a - b);
  if (!cuts.length) return [line];
  const shareAt = (x: number): number => (x - left) / (right - left);
  return [left - clearance, ...cuts].flatMap((cut, index) => {
    const [from, to] = [cut + clearance, (cuts[index] ?? right + clearance) - clearance];
    return to - from > SHORTEST * line.em ? [partOf(line, shareAt(from), shareAt(to))] : [];
  });
}

/** Where an upright ruling and a line of print seem to cross, one of them has to give way. */
import type { Raster } from '../../pages/raster.ts';
import { median } from '../../pages/statistics.ts';
import { angleOf, endOf, partOf, pointAlong, startOf, type TextLine } from '../../pages/textLine.ts';
import type { Ruling } from '../types.ts';

/** In ems: the clearance that keeps a ruling out of the strips on either side, and the shortest piece worth reading. */
const CLEARANCE = 0.3;
const SHORTEST = 0.25;
/** In ems from a line's middle: the bands, above it and below, of which one is clear of its letters. */
const BAND_STARTS = [0.3, 0.45, 0.6];
const BAND = 0.15;
const REACH = 0.75;
/** A ruling shows where it has this share of its usual strength. */
const SHOWING = 0.3;
/** Pixels. */
const WANDER = 4;

function crosses({ direction, at, from, to }: Ruling, line: TextLine, margin: number): boolean {
  const { y } = pointAlong(line, 0.5);
  return (
    direction === 'vertical' &&
    Math.cos(angleOf(line)) > 0.9 &&
    from < y - line.em / 2 &&
    to > y + line.em / 2 &&
    at > startOf(line).x - margin * line.em &&
    at < endOf(line).x + margin * line.em
  );
}

/** The steepest change of grey from left to right, near `x`, in a band of the given height around `y`. */
function strengthAt({ data, width }: Raster, x: number, y: number, height: number): number {
  const [first, last] = [Math.round(y - height / 2), Math.round(y + height / 2)];
  let steepest = 0;
  for (let column = Math.round(x) - WANDER; column <= x + WANDER; column++) {
    let change = 0;
    for (let row = first; row <= last; row++)
      change += data[row * width + column + 2]! - data[row * width + column - 2]!;
    steepest = Math.max(steepest, Math.abs(change) / (last - first + 1));
  }
  return steepest;
}

/** The stem of a letter can carry a ruling across a merged cell. Just above and below the letter, it does not show. */
export function breakAtPrint(rulings: Ruling[], lines: TextLine[], flat: Raster): Ruling[] {
  return rulings.flatMap((ruling) => {
    const crossed = lines.filter((line) => crosses(ruling, line, -CLEARANCE));
    if (!crossed.length) return [ruling];
    const { at, from, to } = ruling;
    const usual = median(
      [0.1, 0.3, 0.5, 0.7, 0.9]
        .map((share) => from + share * (to - from))
        .map((y) => strengthAt(flat, at, y, 2 * WANDER)),
    );
    const breaks = crossed
      .map((line) => ({ y: pointAlong(line, 0.5).y, em: line.em }))
      .filter(({ y, em }) =>
        [-em, em].every((side) =>
          BAND_STARTS.some(
            (start) => strengthAt(flat, at, y + side * (start + BAND / 2), BAND * em) < SHOWING * usual,
          ),
        ),
      )
      .sort((a, b) => a.y - b.y);
    const ends = [...breaks.map(({ y, em }) => y - REACH * em), to];
    return [from, ...breaks.map(({ y, em }) => y + REACH * em)]
      .map((start, index) => ({ ...ruling, from: start, to: ends[index]! }))
      .filter((piece) => piece.to - piece.from > crossed[0]!.em);
  });
}

/** The detector runs tight cells together, and the recogniser would read the ruling between them as a 1. */
export function splitAtRulings(line: TextLine, rulings: Ruling[]): TextLine[] {
  const cuts = rulings
    .flatMap((ruling) => (crosses(ruling, line, CLEARANCE) ? [ruling.at] : []))
    .sort((a, b) => a - b);
  if (!cuts.length) return [line];
  const [left, right] = [startOf(line).x, endOf(line).x];
  const clearance = CLEARANCE * line.em;
  const shareAt = (x: number): number => (x - left) / (right - left);
  return [left - clearance, ...cuts].flatMap((cut, index) => {
    const [from, to] = [cut + clearance, (cuts[index] ?? right + clearance) - clearance];
    return to - from > SHORTEST * line.em ? [partOf(line, shareAt(from), shareAt(to))] : [];
  });
}

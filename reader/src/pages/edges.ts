import type { Point } from './points.ts';
import type { Raster } from './raster.ts';
import { median } from './statistics.ts';

export type Direction = 'horizontal' | 'vertical';

export interface EdgePoint extends Point {
  /** The step in brightness, as a share of the brighter side; negative when it darkens downwards or rightwards. */
  contrast: number;
}

/** One side of a printed line, of a shaded area or of the paper; or the flank of a letter. */
export interface Edge {
  direction: Direction;
  points: EdgePoint[];
}

/** Averaging this many pixels along an edge lifts a faint or dotted line out of the noise. */
export const STRIP = 8;
/** A step counts when it is this many grey levels, and this many times the usual grain. */
const FAINTEST_STEP = 2.5;
const OVER_GRAIN = 3.6;
const MOST_DRIFT = 1.7;
const MOST_STRIPS_SKIPPED = 1;
const FEWEST_POINTS = 5;
const REACH = 6;

/** The mean brightness across one strip, at each position. */
function profileOf(
  { data, width }: Raster,
  direction: Direction,
  strip: number,
  profile: Float32Array,
): void {
  const along = direction === 'horizontal' ? 1 : width;
  const across = direction === 'horizontal' ? width : 1;
  for (let position = 0; position < profile.length; position++) {
    const start = position * across + strip * STRIP * along;
    let total = 0;
    for (let step = 0; step < STRIP; step++) total += data[start + step * along]!;
    profile[position] = total / STRIP;
  }
}

const stepAt = (profile: Float32Array, y: number): number =>
  (profile[y + 1]! + profile[y + 2]! - profile[y - 1]! - profile[y - 2]!) / 2;

/** The size of the steps that noise alone makes; most of any page is blank. */
function grainOf(picture: Raster, direction: Direction, strips: number, profile: Float32Array): number {
  const steps: number[] = [];
  for (let strip = strips >> 3; strip < strips; strip += 12) {
    profileOf(picture, direction, strip, profile);
    for (let y = REACH; y < profile.length - REACH; y += 3) steps.push(Math.abs(stepAt(profile, y)));
  }
  return median(steps) || 0;
}

/** The wide term cancels slow changes, such as the rim of a shadow. */
function isSharp(profile: Float32Array, y: number, step: number, faintest: number): boolean {
  const left = step - ((profile[y + REACH]! - profile[y - REACH]!) * 1.5) / REACH;
  return step * left > 0 && Math.abs(left) > 0.7 * faintest;
}

/** The sharp steps in a profile. */
function stepsIn(profile: Float32Array, x: number, faintest: number): EdgePoint[] {
  const steps: EdgePoint[] = [];
  let [before, here] = [0, 0];
  for (let y = REACH; y < profile.length - REACH; y++) {
    const narrow = stepAt(profile, y);
    const after = Math.abs(narrow) > faintest && isSharp(profile, y, narrow, faintest) ? narrow : 0;
    if (here > 0 ? here >= before && here > after : here < 0 && here <= before && here < after) {
      const peak = y - 0.5 + (before - after) / (2 * (before - 2 * here + after));
      steps.push({ x, y: peak, contrast: here / Math.max(profile[y - 3]!, profile[y + 1]!, 40) });
    }
    before = here;
    here = after;
  }
  return steps;
}

/** Follows every edge that runs within about ten degrees of the direction. */
export function traceEdges(picture: Raster, direction: Direction): Edge[] {
  const horizontal = direction === 'horizontal';
  const strips = Math.floor((horizontal ? picture.width : picture.height) / STRIP);
  const profile = new Float32Array(horizontal ? picture.height : picture.width);
  const faintest = Math.max(FAINTEST_STEP, OVER_GRAIN * grainOf(picture, direction, strips, profile));
  const chains: EdgePoint[][] = [];
  // The chains that can still grow, by the position and sign of their last step.
  const open = new Array<EdgePoint[] | undefined>(2 * profile.length).fill(undefined);
  const slot = (y: number, { contrast }: EdgePoint): number => 2 * Math.round(y) + Number(contrast > 0);

  for (let strip = 0; strip < strips; strip++) {
    profileOf(picture, direction, strip, profile);
    for (const step of stepsIn(profile, (strip + 0.5) * STRIP, faintest)) {
      let best: EdgePoint[] | undefined;
      for (let y = step.y - 2; y <= step.y + 2.01; y++) {
        const chain = open[slot(y, step)];
        const last = chain?.[chain.length - 1];
        if (!chain || !last || last.x === step.x || step.x - last.x > (MOST_STRIPS_SKIPPED + 1) * STRIP)
          continue;
        if (Math.abs(last.y - step.y) <= MOST_DRIFT && chain.length > (best?.length ?? 0)) best = chain;
      }
      best ??= [];
      if (best.push(step) === FEWEST_POINTS) chains.push(best);
      open[slot(step.y, step)] = best;
    }
  }
  return chains.map((points) => ({
    direction,
    points: horizontal ? points : points.map(({ x, y, contrast }) => ({ x: y, y: x, contrast })),
  }));
}

import type { Mapping } from '../../pages/points.ts';
import type { Raster } from '../../pages/raster.ts';
import { clamp } from '../../pages/statistics.ts';
import { angleOf, lengthOf, pointAlong, type TextLine } from '../../pages/textLine.ts';
import { warped } from '../../pages/warp.ts';

/** A photo, and how to find in it the points of the page that lines are given on. */
export interface Source {
  photo: Raster;
  toPhoto: Mapping;
}

/** How finely a line is cut out. The recogniser's cost grows with both. */
export interface Resolution {
  /** Pixels in all, and the ems that they span. */
  height: number;
  emsHigh: number;
  pixelsPerEm: number;
}

/** One line of print, cut out and laid straight. */
export interface Strip extends Raster {
  toPage: Mapping;
  /** The line's estimated em, in the strip's pixels along it and across it. */
  emWidth: number;
  emHeight: number;
}

/** Rows or columns of a strip. */
export interface Span {
  from: number;
  to: number;
}

/** The recogniser reads one character, or none, from each step of this many pixels. */
export const STEP = 8;
const END_MARGIN_EMS = 0.35;
const WIDEST = 4000;

const inSteps = (pixels: number): number => clamp(Math.round(pixels / STEP) * STEP, 2 * STEP, WIDEST);

/** `locate` finds on the page a point given in ems from the middle of the strip's left end. */
function sample(source: Source, ems: number, resolution: Resolution, locate: Mapping): Strip {
  const { height, emsHigh, pixelsPerEm } = resolution;
  const width = inSteps(ems * pixelsPerEm);
  const [emWidth, emHeight] = [width / ems, height / emsHigh];
  const toPage: Mapping = ({ x, y }) => locate({ x: x / emWidth, y: (y - height / 2) / emHeight });
  const raster = warped(source.photo, { width, height }, (point) => source.toPhoto(toPage(point)));
  return { ...raster, toPage, emWidth, emHeight };
}

export function cutStrip(source: Source, line: TextLine, resolution: Resolution): Strip {
  const ems = lengthOf(line) / line.em;
  const [sin, cos] = [Math.sin(angleOf(line)), Math.cos(angleOf(line))];
  return sample(source, ems + 2 * END_MARGIN_EMS, resolution, ({ x, y }) => {
    const middle = pointAlong(line, (x - END_MARGIN_EMS) / ems);
    return { x: middle.x - y * line.em * sin, y: middle.y + y * line.em * cos };
  });
}

/** Some columns of a strip, cut again from the photo. */
export function recutStrip(source: Source, strip: Strip, { from, to }: Span, resolution: Resolution): Strip {
  return sample(source, (to - from) / strip.emWidth, resolution, ({ x, y }) =>
    strip.toPage({ x: from + x * strip.emWidth, y: strip.height / 2 + y * strip.emHeight }),
  );
}

import type { Mapping } from '../../pages/points.ts';
import { warped, type Raster } from '../../pages/raster.ts';
import { clamp } from '../../pages/statistics.ts';
import { angleOf, lengthOf, pointAlong, type TextLine } from '../../pages/textLine.ts';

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

/** The recogniser reads one character, or none, from each step of this many pixels. */
export const STEP = 8;
const END_MARGIN_EMS = 0.35;
const WIDEST = 4000;

export function cutStrip({ photo, toPhoto }: Source, line: TextLine, resolution: Resolution): Strip {
  const { height, emsHigh, pixelsPerEm } = resolution;
  const length = lengthOf(line);
  const margin = END_MARGIN_EMS * line.em;
  const ems = (length + 2 * margin) / line.em;
  const width = clamp(Math.round((ems * pixelsPerEm) / STEP) * STEP, 2 * STEP, WIDEST);
  const [sin, cos] = [Math.sin(angleOf(line)), Math.cos(angleOf(line))];
  const toPage: Mapping = ({ x, y }) => {
    const middle = pointAlong(line, ((x / width) * (length + 2 * margin) - margin) / length);
    const below = (y / height - 0.5) * emsHigh * line.em;
    return { x: middle.x - below * sin, y: middle.y + below * cos };
  };
  const raster = warped(photo, { width, height }, (point) => toPhoto(toPage(point)));
  return { ...raster, toPage, emWidth: width / ems, emHeight: height / emsHigh };
}

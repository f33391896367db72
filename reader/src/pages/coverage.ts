import type { Box } from '../geometry.ts';
import type { Point } from './points.ts';
import type { Size } from './raster.ts';
import { clamp } from './statistics.ts';

/** Pixels. */
export const CELL = 2;

export const inCells = ({ width, height }: Size): Size => ({
  width: Math.ceil(width / CELL),
  height: Math.ceil(height / CELL),
});

/** The cells of a page, row by row, with 1 for each that lies in a box. */
export function maskOf(boxes: Box[], size: Size): Uint8Array {
  const { width, height } = inCells(size);
  const covered = new Uint8Array(width * height);
  const cell = (pixels: number, most: number): number => clamp(Math.round(pixels / CELL), 0, most);
  for (const { left, top, right, bottom } of boxes) {
    const [from, to, end] = [cell(left, width), cell(right, width), cell(bottom, height)];
    for (let y = cell(top, height); y < end; y++) covered.fill(1, y * width + from, y * width + to);
  }
  return covered;
}

/** A quick test of whether a point lies in any of many boxes. */
export function coverageOf(boxes: Box[], size: Size): (point: Point) => boolean {
  const [covered, { width }] = [maskOf(boxes, size), inCells(size)];
  return ({ x, y }) => covered[Math.floor(y / CELL) * width + Math.floor(x / CELL)] === 1;
}

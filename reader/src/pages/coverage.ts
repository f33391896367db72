import type { Box } from '../geometry.ts';
import type { Point } from './points.ts';
import type { Size } from './raster.ts';

/** Pixels. */
const CELL = 2;

/** A quick test of whether a point lies in any of many boxes. */
export function coverageOf(boxes: Box[], size: Size): (point: Point) => boolean {
  const [width, height] = [Math.ceil(size.width / CELL), Math.ceil(size.height / CELL)];
  const covered = new Uint8Array(width * height);
  for (const { left, top, right, bottom } of boxes) {
    const [from, to] = [
      Math.max(0, Math.round(left / CELL)),
      Math.min(width, Math.max(0, Math.round(right / CELL))),
    ];
    for (let y = Math.max(0, Math.round(top / CELL)); y < Math.min(height, Math.round(bottom / CELL)); y++)
      covered.fill(1, y * width + from, y * width + to);
  }
  return ({ x, y }) => covered[Math.floor(y / CELL) * width + Math.floor(x / CELL)] === 1;
}

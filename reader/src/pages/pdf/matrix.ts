import type { Box } from '../../geometry.ts';
import { boxAround, type Point } from '../points.ts';

/** An affine transform, in the order that PDF writes it. */
export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** Applies `inner` first. */
export const compose = (outer: Matrix, inner: Matrix): Matrix => [
  outer[0] * inner[0] + outer[2] * inner[1],
  outer[1] * inner[0] + outer[3] * inner[1],
  outer[0] * inner[2] + outer[2] * inner[3],
  outer[1] * inner[2] + outer[3] * inner[3],
  outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
  outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
];

export const shifted = (matrix: Matrix, x: number, y: number): Matrix => compose(matrix, [1, 0, 0, 1, x, y]);

export const project = (matrix: Matrix, x: number, y: number): Point => ({
  x: matrix[0] * x + matrix[2] * y + matrix[4],
  y: matrix[1] * x + matrix[3] * y + matrix[5],
});

export type Rectangle = readonly [number, number, number, number];

export const projectRectangle = (matrix: Matrix, [x0, y0, x1, y1]: Rectangle): Box =>
  boxAround([
    project(matrix, x0, y0),
    project(matrix, x1, y0),
    project(matrix, x1, y1),
    project(matrix, x0, y1),
  ]);

import type { Box } from '../../geometry.ts';
import { boxAround, type Point } from '../points.ts';
import { project, type Matrix } from './matrix.ts';

/** One connected piece of a path. */
export interface Outline {
  box: Box;
  straightSides: [Point, Point][];
  curved: boolean;
}

const [MOVE, LINE, CURVE] = [0, 1, 2];

/** Decodes pdf.js's packed path: each step is a code followed by its coordinates. */
export function outlinesOf(steps: ArrayLike<number>, matrix: Matrix): Outline[] {
  const pieces: (Omit<Outline, 'box'> & { points: Point[] })[] = [];
  let index = 0;
  const nextPoint = (): Point => project(matrix, steps[index++]!, steps[index++]!);
  while (index < steps.length) {
    const code = steps[index++];
    const piece = pieces.at(-1);
    if (code === MOVE) pieces.push({ points: [nextPoint()], straightSides: [], curved: false });
    else if (!piece) break;
    else if (code === CURVE) {
      piece.points.push(nextPoint(), nextPoint(), nextPoint());
      piece.curved = true;
    } else {
      const end = code === LINE ? nextPoint() : piece.points[0]!;
      piece.straightSides.push([piece.points.at(-1)!, end]);
      piece.points.push(end);
    }
  }
  return pieces
    .filter(({ points }) => points.length > 1)
    .map(({ points, ...piece }) => ({ ...piece, box: boxAround(points) }));
}

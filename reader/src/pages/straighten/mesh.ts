import type { Box } from '../../geometry.ts';
import { transposed, type Mapping, type Point } from '../points.ts';
import { clamp } from '../statistics.ts';
import type { SlopeField } from './slopes.ts';

/** Pixels between the mesh's knots. */
export const MESH_STEP = 20;

/** Follows a row from the centre. The far side of a tilted page is foreshortened, so steps there are shorter. */
function knotsAlong(field: SlopeField, centre: Point, direction: number, count: number): Point[] {
  const knots = [centre];
  while (knots.length <= count) {
    const { x, y } = knots.at(-1)!;
    const step = direction * MESH_STEP * clamp(1 + field.fanning * (x - centre.x), 0.7, 1.4) ** 2;
    knots.push({ x: x + step, y: y + step * field.at({ x: x + step / 2, y }) });
  }
  return knots;
}

export interface Mesh {
  /** From the flat page, whose origin is the centre, to the draft. */
  toDraft: Mapping;
  /** The knots that the test accepts, on the flat page. */
  knotsWhere: (test: (inDraft: Point) => boolean) => Point[];
}

/** Weaves rows and columns outwards from the centre, far enough to cover the area. `columns` is transposed. */
export function weaveMesh(rows: SlopeField, columns: SlopeField, centre: Point, area: Box): Mesh {
  const reach = (pixels: number): number => Math.ceil((1.25 * Math.max(0, pixels)) / MESH_STEP) + 1;
  const [left, right] = [reach(centre.x - area.left), reach(area.right - centre.x)];
  const [up, down] = [reach(centre.y - area.top), reach(area.bottom - centre.y)];
  const [width, height] = [left + right + 1, up + down + 1];
  const knots = new Array<Point>(width * height);
  const indexOf = (column: number, row: number): number => (up + row) * width + left + column;

  for (const [acrossSign, acrossCount] of [
    [-1, left],
    [1, right],
  ] as const)
    for (const [downSign, downCount] of [
      [-1, up],
      [1, down],
    ] as const) {
      let previous = knotsAlong(rows, centre, acrossSign, acrossCount);
      knotsAlong(columns, transposed(centre), downSign, downCount).forEach((start, row) => {
        const current = [transposed(start)];
        for (let column = 1; column <= acrossCount; column++)
          current.push(
            row ? crossing(current[column - 1]!, previous[column]!, rows, columns) : previous[column]!,
          );
        current.forEach((knot, column) => (knots[indexOf(column * acrossSign, row * downSign)] = knot));
        previous = current;
      });
    }

  return {
    toDraft: ({ x, y }) => {
      const column = clamp(Math.floor(x / MESH_STEP), -left, right - 1);
      const row = clamp(Math.floor(y / MESH_STEP), -up, down - 1);
      const u = x / MESH_STEP - column;
      const v = y / MESH_STEP - row;
      const index = indexOf(column, row);
      const a = knots[index]!;
      const b = knots[index + 1]!;
      const c = knots[index + width]!;
      const d = knots[index + width + 1]!;
      return {
        x: (a.x + (b.x - a.x) * u) * (1 - v) + (c.x + (d.x - c.x) * u) * v,
        y: (a.y + (b.y - a.y) * u) * (1 - v) + (c.y + (d.y - c.y) * u) * v,
      };
    },
    knotsWhere: (test) =>
      knots.flatMap((knot, index) =>
        test(knot)
          ? [{ x: ((index % width) - left) * MESH_STEP, y: (Math.floor(index / width) - up) * MESH_STEP }]
          : [],
      ),
  };
}

/** Where the row through one knot meets the column through another. */
function crossing(inRow: Point, inColumn: Point, rows: SlopeField, columns: SlopeField): Point {
  const rowSlope = rows.at({ x: (inRow.x + inColumn.x) / 2, y: inRow.y });
  const columnSlope = columns.at({ x: (inRow.y + inColumn.y) / 2, y: inColumn.x });
  const run = (inColumn.x - inRow.x + columnSlope * (inRow.y - inColumn.y)) / (1 - rowSlope * columnSlope);
  return { x: inRow.x + run, y: inRow.y + run * rowSlope };
}

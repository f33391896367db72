import { coverageOf } from '../coverage.ts';
import { traceEdges, type Direction } from '../edges.ts';
import { grown, transposed, type Point } from '../points.ts';
import type { Raster } from '../raster.ts';
import { angleOf, lengthOf, startOf, stretchesOf, type TextLine } from '../textLine.ts';
import type { Guide } from './slopes.ts';

/** Text gives a rougher direction than a ruled line does, and a margin a rougher one still. */
const WEIGHTS = { edge: 1, text: 0.8, margin: 0.4 };
const FEWEST_EDGE_POINTS = 9;
const FEWEST_LINES_IN_MARGIN = 4;

function edgeGuides(
  draft: Raster,
  direction: Direction,
  lines: TextLine[],
  belongs: (point: Point) => boolean,
): Guide[] {
  const inText = coverageOf(
    lines.flatMap(stretchesOf).map((box) => grown(box, 2, 0)),
    draft,
  );
  return traceEdges(draft, direction)
    .filter(({ points }) => points.filter((point) => !inText(point)).length >= FEWEST_EDGE_POINTS)
    .map(({ points }) => ({ points: points.slice(1, -1).filter(belongs), weight: WEIGHTS.edge }))
    .filter(({ points }) => points.length);
}

/** Lines that start one under another mark a left margin. */
function marginGuides(lines: TextLine[]): Guide[] {
  const margins: Point[][] = [];
  for (const line of lines.toSorted((a, b) => startOf(a).y - startOf(b).y)) {
    const start = startOf(line);
    const margin = margins.findLast((points) => {
      const [first, last] = [points[0]!, points.at(-1)!];
      const drop = start.y - last.y;
      if (drop < 0.8 * line.em || drop > 6 * line.em) return false;
      if (points.length === 1) return Math.abs(start.x - last.x) < 0.25 * drop && drop < 3 * line.em;
      return Math.abs(start.x - last.x - (drop * (last.x - first.x)) / (last.y - first.y)) < 0.4 * line.em;
    });
    if (margin) margin.push(start);
    else margins.push([start]);
  }
  return margins
    .filter((points) => points.length >= FEWEST_LINES_IN_MARGIN)
    .map((points) => ({ points: points.filter((_, index) => index % 3 === 0), weight: WEIGHTS.margin }));
}

/** What shows the direction of rows and of columns (transposed) in a roughly upright draft. */
export function guidesIn(
  draft: Raster,
  lines: TextLine[],
  belongs: (point: Point) => boolean,
): { rows: Guide[]; columns: Guide[] } {
  const longLines = lines.filter((line) => lengthOf(line) > 5 * line.em && Math.abs(angleOf(line)) < 0.4);
  return {
    rows: [
      ...longLines.map(({ spine }) => ({ points: spine, weight: WEIGHTS.text })),
      ...edgeGuides(draft, 'horizontal', lines, belongs),
    ],
    columns: [...marginGuides(longLines), ...edgeGuides(draft, 'vertical', lines, belongs)].map((guide) => ({
      ...guide,
      points: guide.points.map(transposed),
    })),
  };
}

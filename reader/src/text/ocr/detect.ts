import { turning, type Point } from '../../pages/points.ts';
import { resized, type Raster } from '../../pages/raster.ts';
import { regionsOf } from '../../pages/regions.ts';
import { mean } from '../../pages/statistics.ts';
import type { TextLine } from '../../pages/textLine.ts';
import { infer } from '../models/threads.ts';

/** The detector marks the core of each line of print: the line's box, shrunk on every side. */
interface Core {
  points: Point[];
  angle: number;
  elongation: number;
}

const MARKED = 0.3;
const LEAST_MEAN_SCORE = 0.5;
const FEWEST_PIXELS = 6;
/** A core this elongated has a direction of its own. */
const DIRECTED = 3.5;
/** The network halves its input five times. */
const GRID = 32;
/** It runs on bands of about this many pixels, which keeps its feature maps small. */
const BAND_PIXELS = 160_000;
const BAND_OVERLAP = 16;
const TRAINED_GREYS = { middle: 114.5, reach: 57.6 };

async function likelihoods({ data, width, height }: Raster): Promise<Float32Array> {
  const count = Math.min(Math.ceil((width * height) / BAND_PIXELS), Math.ceil(height / (4 * GRID)));
  const rows = Math.min(height, Math.ceil((height + 2 * BAND_OVERLAP * (count - 1)) / count / GRID) * GRID);
  const tops = Array.from({ length: count }, (_, band) =>
    Math.round((band * (height - rows)) / Math.max(1, count - 1)),
  );
  const bands = await Promise.all(
    tops.map((top) => {
      const greys = data.slice(top * width, (top + rows) * width);
      return infer({ network: 'detector', greys, width, height: rows, ...TRAINED_GREYS });
    }),
  );
  const whole = new Float32Array(width * height);
  tops.forEach((top, band) => {
    const skipped = band ? (tops[band - 1]! + rows - top) >> 1 : 0;
    whole.set(bands[band]!.subarray(skipped * width), (top + skipped) * width);
  });
  return whole;
}

function markedIn(scores: Float32Array): Uint8Array {
  const marked = new Uint8Array(scores.length);
  for (let index = 0; index < scores.length; index++) if (scores[index]! > MARKED) marked[index] = 1;
  return marked;
}

function toCore(points: Point[]): Core {
  const [x0, y0] = [mean(points.map(({ x }) => x)), mean(points.map(({ y }) => y))];
  let [xx, xy, yy] = [0, 0, 0];
  for (const { x, y } of points) {
    xx += (x - x0) ** 2;
    xy += (x - x0) * (y - y0);
    yy += (y - y0) ** 2;
  }
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / Math.max(xx + yy - spread, points.length));
  return { points, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation };
}

/** The direction that most of the print runs in, give or take half a turn. */
function prevailingAngle(cores: Core[]): number {
  const directed = cores.filter(({ elongation }) => elongation > DIRECTED);
  const total = (part: (angle: number) => number): number =>
    directed.reduce((sum, { angle, elongation }) => sum + elongation * part(2 * angle), 0);
  return Math.atan2(total(Math.sin), total(Math.cos)) / 2;
}

function toLine(core: Core, prevailing: number, pixel: number): TextLine {
  const own = core.elongation > DIRECTED ? core.angle : prevailing;
  const angle = Math.cos(own - prevailing) < 0 ? own + Math.PI : own;
  const points = core.points.map(turning(-angle));
  let [from, to] = [Infinity, -Infinity];
  for (const { x } of points) {
    from = Math.min(from, x - pixel / 2);
    to = Math.max(to, x + pixel / 2);
  }
  const length = to - from;
  const thickness = (points.length * pixel ** 2) / length + pixel / 2;
  // How far the detector shrank the line's box.
  const inset = (0.9 * length * thickness) / (length + thickness);
  const em = 0.86 * (thickness + 2 * inset);

  const slices = Math.max(1, Math.round(length / (4 * em)));
  const [totals, counts] = [new Float64Array(slices), new Float64Array(slices)];
  for (const { x, y } of points) {
    const slice = Math.floor(((x - from) / length) * slices);
    totals[slice]! += y;
    counts[slice]!++;
  }
  const middles = totals.map((total, slice) => total / counts[slice]!);
  const middleAt = (x: number): number => {
    const position = ((x - from) / length) * slices - 0.5;
    const slice = Math.max(0, Math.min(slices - 2, Math.floor(position)));
    return middles[slice]! + ((middles[slice + 1] ?? middles[slice]!) - middles[slice]!) * (position - slice);
  };
  const overhang = 0.6 * inset;
  const spine = Array.from({ length: slices + 1 }, (_, index) => {
    const x = from - overhang + ((length + 2 * overhang) * index) / slices;
    return turning(angle)({ x, y: middleAt(x) });
  });
  return { spine, em };
}

/** Finds the lines of print in a picture, looked at under the given scale. */
export async function detectLines(
  picture: Raster,
  scale: number,
): Promise<{ lines: TextLine[]; angle: number }> {
  const onGrid = (side: number): number => Math.max(1, Math.round((side * scale) / GRID)) * GRID;
  const [width, height] = [onGrid(picture.width), onGrid(picture.height)];
  const scores = await likelihoods(await resized(picture, { width, height }));
  const [stepX, stepY] = [picture.width / width, picture.height / height];
  const toPoint = (index: number): Point => ({
    x: ((index % width) + 0.5) * stepX,
    y: (Math.floor(index / width) + 0.5) * stepY,
  });
  const cores = regionsOf(markedIn(scores), width)
    .filter(
      (region) =>
        region.length >= FEWEST_PIXELS && mean(region.map((index) => scores[index]!)) >= LEAST_MEAN_SCORE,
    )
    .map((region) => toCore(region.map(toPoint)));
  const angle = prevailingAngle(cores);
  return { lines: cores.map((core) => toLine(core, angle, Math.sqrt(stepX * stepY))), angle };
}

import { between, type Point } from '../points.ts';
import { clamp, median } from '../statistics.ts';

/** Something that was printed level, as it lies in the photo. */
export interface Guide {
  points: Point[];
  weight: number;
}

export interface SlopeField {
  /** The slope of a printed row that passes through the point. */
  at: (point: Point) => number;
  /** How fast rows fan out, per pixel along them. */
  fanning: number;
}

interface Sample extends Point {
  slope: number;
  weight: number;
}

/** Pixels of the draft picture. */
const SAMPLE_LENGTH = 40;
const BEND_REACH = 150;
/** Slopes this far from the fit count half; the fit tightens round by round. */
const TOLERANCES = [0.08, 0.04, 0.025, 0.02];
/** The weight of the belief that the page is flat and square to the camera. */
const CAUTION = 0.6;
const STEEPEST = 0.6;

function samplesOf({ points, weight }: Guide): Sample[] {
  const samples: Sample[] = [];
  let from = points[0]!;
  for (const to of points) {
    const length = to.x - from.x;
    if (length < SAMPLE_LENGTH) continue;
    samples.push({
      ...between(from, to, 0.5),
      slope: (to.y - from.y) / length,
      weight: (weight * length) / SAMPLE_LENGTH,
    });
    from = to;
  }
  return samples;
}

const trust = (error: number, tolerance: number): number => 1 / (1 + (error / tolerance) ** 4);

/** Perspective makes the slope change evenly over the page: a weighted least-squares plane. */
function fitPlane(samples: Sample[]): SlopeField {
  const weighted = (value: (sample: Sample) => number): number =>
    samples.reduce((total, sample) => total + sample.weight * value(sample), 0);
  const total = weighted(() => 1);
  const [x0, y0] = [weighted(({ x }) => x) / total, weighted(({ y }) => y) / total];
  const level = weighted(({ slope }) => slope) / (total + CAUTION);
  const stiffness = CAUTION * BEND_REACH ** 2;
  // Perspective alone leaves each row straight, so change along a row has to be better attested.
  const xx = weighted(({ x }) => (x - x0) ** 2) + 20 * stiffness;
  const yy = weighted(({ y }) => (y - y0) ** 2) + stiffness;
  const xy = weighted(({ x, y }) => (x - x0) * (y - y0));
  const [xs, ys] = [
    weighted(({ x, slope }) => (x - x0) * slope),
    weighted(({ y, slope }) => (y - y0) * slope),
  ];
  const determinant = xx * yy - xy * xy;
  const [curving, fanning] = [(xs * yy - ys * xy) / determinant, (ys * xx - xs * xy) / determinant];
  return { fanning, at: ({ x, y }) => level + curving * (x - x0) + fanning * (y - y0) };
}

/** Folds and curls bend the page locally: a weighted mean of what the plane leaves over nearby. */
function bendAt(point: Point, leftovers: Sample[]): number {
  let [total, weights] = [0, CAUTION];
  for (const { x, y, slope, weight } of leftovers) {
    const nearness = 1 - ((x - point.x) ** 2 * 2 + (y - point.y) ** 2 * 0.5) / BEND_REACH ** 2;
    if (nearness <= 0) continue;
    const say = weight * nearness * nearness * nearness;
    total += say * slope;
    weights += say;
  }
  return total / weights;
}

/** Fits the slope of rows. For columns, pass the guides transposed. */
export function fitSlopes(guides: Guide[]): SlopeField {
  const samples = guides.flatMap(samplesOf);
  if (!samples.length) return { at: () => 0, fanning: 0 };
  const trusted = (expected: SlopeField['at'], tolerance: number): Sample[] =>
    samples.map((sample) => ({
      ...sample,
      weight: sample.weight * trust(sample.slope - expected(sample), tolerance),
    }));
  const typical = median(samples.map(({ slope }) => slope));
  const plane = TOLERANCES.reduce<SlopeField>((fit, tolerance) => fitPlane(trusted(fit.at, tolerance)), {
    at: () => typical,
    fanning: 0,
  });
  const leftovers = trusted(plane.at, 0.05).map((sample) => ({
    ...sample,
    slope: sample.slope - plane.at(sample),
  }));
  return { ...plane, at: (point) => clamp(plane.at(point) + bendAt(point, leftovers), -STEEPEST, STEEPEST) };
}

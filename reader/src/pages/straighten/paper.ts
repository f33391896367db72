import { covers, type Point } from '../points.ts';
import {
  frameOf,
  resized,
  scaledSize,
  scaleToArea,
  toRaster,
  toSharp,
  type Raster,
  type Size,
} from '../raster.ts';
import { flood } from '../regions.ts';
import { lengthOf, type TextLine } from '../textLine.ts';

/** Whether a point of the photo is on the sheet. Where no edge of it shows, the whole photo is. */
export type Paper = (point: Point) => boolean;

const THUMBNAIL_PIXELS = 110_000;
/** A change in brightness over two thumbnail pixels that blank paper does not make. */
const edgeStep = (brightness: number): number => 4 + 0.015 * brightness;

function blankPixels({ data, width, height }: Raster): Uint8Array {
  const blank = new Uint8Array(data.length);
  const change = (at: number, by: number): number =>
    data[at + by < data.length ? at + by : at]! - data[at >= by ? at - by : at]!;
  // The wider change cancels the slope at the rim of a shadow.
  const step = (at: number, by: number): number =>
    Math.min(Math.abs(change(at, by)), 1.5 * Math.abs(change(at, by) - change(at, 3 * by) / 3));
  for (let y = 1; y < height - 1; y++)
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++)
      blank[at] = Number(step(at, 1) + step(at, width) < edgeStep(data[at]!));
  return blank;
}

function extentsByRow(pixels: number[], { width, height }: Size): Record<'lefts' | 'rights', number[]> {
  const lefts = new Array<number>(height).fill(Infinity);
  const rights = new Array<number>(height).fill(-Infinity);
  for (const index of pixels) {
    const y = Math.floor(index / width);
    lefts[y] = Math.min(lefts[y]!, index % width);
    rights[y] = Math.max(rights[y]!, index % width);
  }
  return { lefts, rights };
}

/** Spreads over blank paper from around the print, until it meets the sheet's edge. */
export async function findPaper(photo: Raster, lines: TextLine[]): Promise<Paper> {
  const scale = scaleToArea(photo, THUMBNAIL_PIXELS);
  // The median wipes out print, frames and creases, but keeps the sheet's edge.
  const thumbnail = await toRaster(toSharp(await resized(photo, scaledSize(photo, scale))).median(5), 1);
  const { width, height } = thumbnail;
  const indexOf = ({ x, y }: Point): number => Math.floor(y * scale) * width + Math.floor(x * scale);
  const seeds = lines
    .filter((line) => lengthOf(line) > 3 * line.em)
    .flatMap(({ spine, em }) =>
      spine.flatMap(({ x, y }) =>
        [-em, 0, em].flatMap((offset) => [indexOf({ x: x + offset, y }), indexOf({ x, y: y + offset })]),
      ),
    );
  const { lefts, rights } = extentsByRow(flood(blankPixels(thumbnail), width, seeds), thumbnail);
  const rows = lefts.flatMap((left, y) => (left < Infinity ? [y] : []));
  if (rows.length < height / 5) return (point) => covers(frameOf(photo), point);
  const leftEdge = hullSide(rows.map((y) => ({ x: lefts[y]!, y })));
  const rightEdge = hullSide(rows.map((y) => ({ x: -rights[y]!, y })));
  return ({ x, y }) => {
    const row = Math.floor(y * scale);
    return x * scale >= (leftEdge.get(row) ?? Infinity) && x * scale <= 1 - (rightEdge.get(row) ?? Infinity);
  };
}

/** The left side of the convex hull of points that are ordered by y, as an x for each row. */
function hullSide(points: Point[]): Map<number, number> {
  const corners: Point[] = [];
  const slope = (a: Point, b: Point): number => (b.x - a.x) / (b.y - a.y);
  for (const point of points) {
    while (corners.length > 1 && slope(corners.at(-2)!, corners.at(-1)!) >= slope(corners.at(-1)!, point))
      corners.pop();
    corners.push(point);
  }
  const side = new Map<number, number>();
  corners.slice(1).forEach((to, index) => {
    const from = corners[index]!;
    for (let y = from.y; y <= to.y; y++) side.set(y, from.x + (y - from.y) * slope(from, to));
  });
  return side;
}

import { enclose, heightOf, overlapY, widthOf, type Box } from '../../geometry.ts';
import { coverageOf } from '../../pages/coverage.ts';
import { grown, middleOf } from '../../pages/points.ts';
import { resized, scaledSize, type Raster } from '../../pages/raster.ts';
import { regionsOf } from '../../pages/regions.ts';
import { boxOfRuling } from '../rulings.ts';
import type { Ruling } from '../types.ts';

/** Ink that belongs to no word or ruling found so far. */
export interface Blot {
  box: Box;
  /** The share of its box that is inked. */
  density: number;
}

/** The page is searched at half size, against a ground averaged over blocks of this many of those pixels. */
const BLOCK = 12;
const DARKER = 0.84;

function darkPixels({ data, width, height }: Raster, ground: Raster): Uint8Array {
  const dark = new Uint8Array(data.length);
  for (let index = 0; index < width * height; index++)
    if (data[index]! < DARKER * ground.data[index]! - 3) dark[index] = 1;
  return dark;
}

/** Finds what the detector skips: lone digits, ditto marks, bullets and tick boxes. */
export async function findBlots(flat: Raster, text: Box[], rulings: Ruling[], em: number): Promise<Blot[]> {
  const half = await resized(flat, scaledSize(flat, 0.5));
  const dark = darkPixels(half, await resized(await resized(half, scaledSize(half, 1 / BLOCK)), half));
  const ruled = coverageOf(
    rulings.map((ruling) => grown(boxOfRuling(ruling), 5)),
    flat,
  );
  const inText = coverageOf(text, flat);
  const pointOf = (index: number) => ({
    x: 2 * (index % half.width) + 1,
    y: 2 * Math.floor(index / half.width) + 1,
  });
  for (let index = dark.indexOf(1); index >= 0; index = dark.indexOf(1, index + 1))
    if (ruled(pointOf(index))) dark[index] = 0;

  const blots: { box: Box; pixels: number }[] = [];
  const pieces = regionsOf(dark, half.width).flatMap((region) => {
    if (region.length < 2 || region.some((index) => inText(pointOf(index)))) return [];
    const box = enclose(
      region.map(pointOf).map(({ x, y }) => ({ left: x - 1, top: y - 1, right: x + 1, bottom: y + 1 })),
    );
    return [{ box, pixels: region.length }];
  });
  for (const piece of pieces.sort((a, b) => a.box.left - b.box.left)) {
    const blot = blots.findLast(
      ({ box }) => piece.box.left - box.right < 0.4 * em && overlapY(box, piece.box) > -0.2 * em,
    );
    if (!blot) blots.push(piece);
    else Object.assign(blot, { box: enclose([blot.box, piece.box]), pixels: blot.pixels + piece.pixels });
  }
  return blots
    .filter(({ box }) => !inText(middleOf(box)))
    .map(({ box, pixels }) => ({ box, density: (4 * pixels) / (widthOf(box) * heightOf(box)) }));
}

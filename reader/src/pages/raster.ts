import sharp, { type Sharp } from 'sharp';
import type { Box } from '../geometry.ts';
import type { Mapping, Point } from './points.ts';

export interface Size {
  width: number;
  height: number;
}

/** Pixels in memory, row by row. Reading needs only grey; colour is for showing. */
export interface Raster extends Size {
  data: Uint8Array;
  channels: 1 | 3;
}

export const WHITE = 255;

export const frameOf = ({ width, height }: Size): Box => ({ left: 0, top: 0, right: width, bottom: height });

export const toSharp = ({ data, ...raw }: Raster): Sharp => sharp(data, { raw });

export async function toRaster(image: Sharp, channels: Raster['channels']): Promise<Raster> {
  const { data, info } = await image
    .removeAlpha()
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels };
}

export const toGrey = async (raster: Raster): Promise<Raster> =>
  raster.channels === 1 ? raster : toRaster(toSharp(raster), 1);

export const resized = (raster: Raster, { width, height }: Size): Promise<Raster> =>
  toRaster(toSharp(raster).resize(width, height, { fit: 'fill' }), raster.channels);

export const scaledSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export const scaleToArea = ({ width, height }: Size, pixels: number): number =>
  Math.sqrt(pixels / (width * height));

/** Writes `count` pixels sampled along a straight stretch of the source; beyond its frame they stay as they were. */
function sampleStretch(
  source: Raster,
  from: Point,
  to: Point,
  count: number,
  target: Uint8Array,
  offset: number,
): void {
  const { data, width, height, channels } = source;
  const stepX = (to.x - from.x) / count;
  const stepY = (to.y - from.y) / count;
  const row = width * channels;
  for (let step = 0; step < count; step++) {
    const x = from.x + stepX * step - 0.5;
    const y = from.y + stepY * step - 0.5;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
    const column = x | 0;
    const line = y | 0;
    const right = x - column;
    const down = y - line;
    for (let channel = 0; channel < channels; channel++) {
      const at = line * row + column * channels + channel;
      const upper = data[at]! + (data[at + channels]! - data[at]!) * right;
      const lower = data[at + row]! + (data[at + row + channels]! - data[at + row]!) * right;
      target[(offset + step) * channels + channel] = upper + (lower - upper) * down + 0.5;
    }
  }
}

/** Pixels over which a mapping is taken to be straight. */
const STRETCH = 32;

/** Draws a new raster, each pixel taken from where `toSource` says. */
export function warped(source: Raster, { width, height }: Size, toSource: Mapping): Raster {
  const data = new Uint8Array(width * height * source.channels).fill(WHITE);
  for (let y = 0; y < height; y++) {
    let from = toSource({ x: 0.5, y: y + 0.5 });
    for (let x = 0; x < width; x += STRETCH) {
      const count = Math.min(STRETCH, width - x);
      const to = toSource({ x: x + count + 0.5, y: y + 0.5 });
      sampleStretch(source, from, to, count, data, y * width + x);
      from = to;
    }
  }
  return { data, width, height, channels: source.channels };
}

import sharp, { type Sharp } from 'sharp';
import type { Box } from '../geometry.ts';

export interface Size {
  width: number;
  height: number;
}

/** Pixels in memory, row by row. Reading needs only grey; colour is for showing. */
export interface Raster extends Size {
  data: Uint8Array;
  channels: 1 | 3;
}

export const frameOf = ({ width, height }: Size): Box => ({ left: 0, top: 0, right: width, bottom: height });

export const toSharp = ({ data, ...raw }: Raster): Sharp => sharp(data, { raw });

export async function toRaster(image: Sharp, channels: Raster['channels']): Promise<Raster> {
  const { data, info } = await image
    .removeAlpha()
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  // A plain array, as every other raster has: loops that meet only one kind run faster.
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { data: pixels, width: info.width, height: info.height, channels };
}

export const toGrey = async (raster: Raster): Promise<Raster> =>
  raster.channels === 1 ? raster : toRaster(toSharp(raster), 1);

export const resized = (raster: Raster, { width, height }: Size): Promise<Raster> =>
  toRaster(toSharp(raster).resize(width, height, { fit: 'fill', kernel: 'linear' }), raster.channels);

export const scaledSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export const scaleToArea = ({ width, height }: Size, pixels: number): number =>
  Math.sqrt(pixels / (width * height));

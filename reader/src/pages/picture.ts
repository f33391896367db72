import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@newsletter/shared';
import { decoding } from '../refusedFile.ts';
import type { CheckedFile } from './files.ts';
import { scaleToArea, toRaster, type Raster, type Size } from './raster.ts';

// Each picture is opened once or twice, so a cache would only hold memory.
sharp.cache(false);

/** More than this adds nothing that the recogniser can use. */
const MOST_PIXELS_READ = 6_000_000;

/** HEIC needs a decoder of its own, which sharp is built without. */
const heicDecoder = async () => (await import('heic-decode')).default;

export async function countPixels({ kind, bytes }: CheckedFile): Promise<number> {
  if (kind !== 'heic') {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    return width * height;
  }
  const images = (await (await heicDecoder()).all({ buffer: bytes })) as unknown as Size[] & {
    dispose(): void;
  };
  images.dispose();
  return Math.max(...images.map(({ width, height }) => width * height));
}

/** Light lettering on a transparent ground was made for a dark one. */
async function groundFor(image: Sharp): Promise<'white' | 'black'> {
  const inkOn = async (background: string): Promise<number> => {
    const { data } = await toRaster(
      image.clone().resize(200, 200, { fit: 'inside' }).flatten({ background }),
      1,
    );
    return data.reduce((total, value, index) => total + Math.abs(value - (data[index - 1] ?? value)), 0);
  };
  return (await inkOn('black')) > 8 * (await inkOn('white')) ? 'black' : 'white';
}

/** The picture the way up that its camera noted, opaque, and no larger than is useful. */
async function open({ kind, bytes }: CheckedFile): Promise<Sharp> {
  const heic = kind === 'heic' && (await (await heicDecoder())({ buffer: bytes }));
  const image = heic
    ? sharp(heic.data, { raw: { width: heic.width, height: heic.height, channels: 4 } }).removeAlpha()
    : sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.pagePixels });
  const { autoOrient: size, hasAlpha } = await image.metadata();
  if (hasAlpha && !heic) image.flatten({ background: await groundFor(image) });
  const scale = scaleToArea(size, MOST_PIXELS_READ);
  return scale < 1 ? image.resize(Math.ceil(size.width * scale)) : image;
}

export const decodePicture = (file: CheckedFile, channels: Raster['channels']): Promise<Raster> =>
  decoding(file.name, async () => toRaster(await open(file), channels));

export const toCleanJpeg = (file: CheckedFile): Promise<Uint8Array> =>
  decoding(file.name, async () => (await open(file)).jpeg({ quality: 92, optimiseCoding: false }).toBuffer());

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, uploadSize } from './pageSize';
import type { Picked } from './types';

/** Redraws a picture upright and small enough, which also drops its location. Rejects if it is no picture. */
export async function shrink(picked: Picked): Promise<Picked> {
  const context = ImageManipulator.manipulate(picked.uri);
  try {
    // A picker's own width and height may be those before the picture is turned upright.
    const upright = await context.renderAsync();
    const image = await context.resize(uploadSize(upright)).renderAsync();
    // JPEG would turn a transparent background black.
    const format = picked.type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    upright.release();
    image.release();
    return { ...picked, uri, type: `image/${format}` };
  } finally {
    context.release();
  }
}

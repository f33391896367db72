/** On a canvas, because expo-image-manipulator resizes in JavaScript here, and encodes a PNG at each step. */
import { JPEG_QUALITY, uploadSize } from './pageSize';
import type { Picked } from './types';

export async function shrink(picked: Picked): Promise<Picked> {
  const bitmap = await createImageBitmap(await (await fetch(picked.uri)).blob());
  const { width, height } = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw the picture.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { ...picked, uri: URL.createObjectURL(jpeg), type: jpeg.type };
}

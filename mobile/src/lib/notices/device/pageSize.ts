import { LIMITS } from '@newsletter/shared';

export interface Size {
  width: number;
  height: number;
}

/** High, because small print is the first thing that compression smears. */
export const JPEG_QUALITY = 0.9;

/** The size at which a picture is uploaded: never larger than it was. */
export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.pageLongEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

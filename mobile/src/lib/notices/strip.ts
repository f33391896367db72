/** Which part of a page picture shows a region, and how large. */
import type { Region } from '@newsletter/shared';
import type { Size } from './device/pageSize';

export interface Box extends Size {
  left: number;
  top: number;
}

/** How long the page's long edge is drawn, in points: from where print is just legible to where it is shouting. */
const LEAST_LONG_EDGE = 500;
const MOST_LONG_EDGE = 900;
const MARGIN = 10;
const LEAST_HEIGHT = 44;
const MOST_HEIGHT = 150;

const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));

export const boxOf = (region: Region, page: Size): Box => ({
  left: region.left * page.width,
  top: region.top * page.height,
  width: (region.right - region.left) * page.width,
  height: (region.bottom - region.top) * page.height,
});

interface Strip {
  /** Wider than the space given only where the print would otherwise be too small. */
  frame: Size;
  picture: Box;
  mark: Box;
}

export function stripOf(region: Region, page: Size, space: number, textScale = 1): Strip {
  const wanted = boxOf(region, page);
  const longEdge = Math.max(page.width, page.height);
  const mostHeight = MOST_HEIGHT * textScale;
  const fitting = Math.min((space - 2 * MARGIN) / wanted.width, (mostHeight - 2 * MARGIN) / wanted.height);
  const legible =
    clamp(fitting * longEdge, LEAST_LONG_EDGE * textScale, MOST_LONG_EDGE * textScale) / longEdge;
  const scale = Math.max(legible, space / page.width);

  const size = { width: page.width * scale, height: page.height * scale };
  const mark = boxOf(region, size);
  const width = clamp(mark.width + 2 * MARGIN, space, size.width);
  const height = Math.min(clamp(mark.height + 2 * MARGIN, LEAST_HEIGHT, mostHeight), size.height);
  const left = clamp(mark.left - MARGIN, 0, size.width - width);
  const top = clamp(mark.top - Math.max(MARGIN, (height - mark.height) / 2), 0, size.height - height);
  return {
    frame: { width, height },
    picture: { ...size, left: -left, top: -top },
    mark: { ...mark, left: mark.left - left, top: mark.top - top },
  };
}

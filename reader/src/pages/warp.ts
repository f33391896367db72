import type { Mapping, Point } from './points.ts';
import type { Raster, Size } from './raster.ts';

const WHITE = 255;
/** The side of the squares within which a mapping is taken to be straight. */
const TILE = 32;
/** Positions in the source are whole numbers of this fraction of a pixel, which is quicker than floating point. */
const FRACTION_BITS = 12;
const UNIT = 1 << FRACTION_BITS;

/** Where a tile's top left, top right, bottom left and bottom right corners lie in the source. */
type Corners = [Point, Point, Point, Point];

/** Fills one channel of a tile by bilinear sampling. Pixels from beyond the source's frame stay as they were. */
function fillTile(source: Raster, corners: Corners, target: Raster, tile: Point, channel: number): void {
  const { data, channels } = source;
  const [a, b, c, d] = corners;
  const pixels = target.data;
  const row = source.width * channels;
  const [lastX, lastY] = [(source.width - 1) * UNIT, (source.height - 1) * UNIT];
  const [width, height] = [Math.min(TILE, target.width - tile.x), Math.min(TILE, target.height - tile.y)];
  for (let line = 0; line < height; line++) {
    const share = line / TILE;
    const fromX = a.x + (c.x - a.x) * share;
    const fromY = a.y + (c.y - a.y) * share;
    const stepX = (((b.x + (d.x - b.x) * share - fromX) / TILE) * UNIT) | 0;
    const stepY = (((b.y + (d.y - b.y) * share - fromY) / TILE) * UNIT) | 0;
    let x = ((fromX - 0.5) * UNIT) | 0;
    let y = ((fromY - 0.5) * UNIT) | 0;
    let written = ((tile.y + line) * target.width + tile.x) * channels + channel;
    for (let step = 0; step < width; step++, x += stepX, y += stepY, written += channels) {
      if (x < 0 || y < 0 || x >= lastX || y >= lastY) continue;
      const at = (y >> FRACTION_BITS) * row + (x >> FRACTION_BITS) * channels + channel;
      const right = (x >> (FRACTION_BITS - 8)) & 255;
      const down = (y >> (FRACTION_BITS - 8)) & 255;
      const upper = data[at]! * (256 - right) + data[at + channels]! * right;
      const lower = data[at + row]! * (256 - right) + data[at + row + channels]! * right;
      pixels[written] = (upper * (256 - down) + lower * down + 32768) >> 16;
    }
  }
}

/** Draws a new raster, each pixel taken from where `toSource` says. */
export function warped(source: Raster, { width, height }: Size, toSource: Mapping): Raster {
  const { channels } = source;
  const target = { data: new Uint8Array(width * height * channels).fill(WHITE), width, height, channels };
  const cornersAlong = (y: number): Point[] =>
    Array.from({ length: Math.ceil(width / TILE) + 1 }, (_, column) =>
      toSource({ x: column * TILE + 0.5, y: y + 0.5 }),
    );
  let above = cornersAlong(0);
  for (let y = 0; y < height; y += TILE) {
    const below = cornersAlong(y + TILE);
    for (let column = 0; column * TILE < width; column++) {
      const corners: Corners = [above[column]!, above[column + 1]!, below[column]!, below[column + 1]!];
      for (let channel = 0; channel < channels; channel++)
        fillTile(source, corners, target, { x: column * TILE, y }, channel);
    }
    above = below;
  }
  return target;
}

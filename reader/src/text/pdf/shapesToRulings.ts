import { centreX, centreY, heightOf, widthOf, type Box } from '../../geometry.ts';
import type { Shape } from '../../pages/pdf/marks.ts';
import { commonPart, covers, type Point } from '../../pages/points.ts';
import type { Ruling } from '../types.ts';

/** Pixels. A fill this thin is a line. */
const THICKEST_LINE = 12;
const PAPER = '#ffffff';

function sideToRuling([a, b]: [Point, Point], clip: Box): Ruling[] {
  const level = Math.abs(a.y - b.y) < 1;
  if (!level && Math.abs(a.x - b.x) >= 1) return [];
  const { left, top, right, bottom } = commonPart(
    {
      left: Math.min(a.x, b.x),
      top: Math.min(a.y, b.y),
      right: Math.max(a.x, b.x),
      bottom: Math.max(a.y, b.y),
    },
    { left: clip.left - 2, top: clip.top - 2, right: clip.right + 2, bottom: clip.bottom + 2 },
  );
  if (right < left || bottom < top) return [];
  return level
    ? [{ direction: 'horizontal', at: top, from: left, to: right }]
    : [{ direction: 'vertical', at: left, from: top, to: bottom }];
}

const centreLine = (box: Box): Ruling =>
  widthOf(box) > heightOf(box)
    ? { direction: 'horizontal', at: centreY(box), from: box.left, to: box.right }
    : { direction: 'vertical', at: centreX(box), from: box.top, to: box.bottom };

function beside({ direction, at, from, to }: Ruling, offset: number): Point {
  const middle = (from + to) / 2;
  return direction === 'horizontal' ? { x: middle, y: at + offset } : { x: at + offset, y: middle };
}

/** The level and plumb lines that a reader would see: strokes, thin fills, and edges where the colour changes. */
export function shapesToRulings(shapes: Shape[]): Ruling[] {
  const shown = shapes
    .map((shape) => ({ ...shape, box: commonPart(shape.box, shape.clip) }))
    .filter(({ box, paint }) => paint === 'stroke' || (widthOf(box) > 0 && heightOf(box) > 0));
  const isThin = ({ box }: Shape): boolean => Math.min(widthOf(box), heightOf(box)) <= THICKEST_LINE;
  const areas = shown.filter(
    (shape) => shape.paint === 'fill' && !isThin(shape) && shape.straightSides.length > 1,
  );
  const colourAt = (point: Point): string => areas.findLast(({ box }) => covers(box, point))?.colour ?? PAPER;
  const coloursBeside = (ruling: Ruling): string[] =>
    [-5, 5].map((offset) => colourAt(beside(ruling, offset)));

  return shown.flatMap((shape) => {
    const sides = (): Ruling[] => shape.straightSides.flatMap((side) => sideToRuling(side, shape.clip));
    const standsOut = (ruling: Ruling): boolean =>
      coloursBeside(ruling).some((colour) => colour !== shape.colour);
    if (shape.paint === 'stroke') return sides().filter(standsOut);
    if (isThin(shape)) return shape.curved ? [] : [centreLine(shape.box)].filter(standsOut);
    return sides().filter((ruling) => new Set(coloursBeside(ruling)).size > 1);
  });
}

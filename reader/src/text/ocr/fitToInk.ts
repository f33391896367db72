import { clamp } from '../../pages/statistics.ts';
import { pointAlong, type TextLine } from '../../pages/textLine.ts';
import { cutStrip, type Resolution, type Source, type Strip } from './strip.ts';

const GLANCE: Resolution = { height: 36, emsHigh: 1.8, pixelsPerEm: 10 };
/** Rows with this share of the busiest row's change hold at least the tips of letters. */
const BUSY = 0.1;
/** A line's ink is this many ems high, between one with descenders and one without. */
const INK_HEIGHT = 0.9;

/** Letters make a row's greys change; blank paper, shading and level rulings do not. */
function changeByRow({ data, width, height }: Strip): number[] {
  return Array.from({ length: height }, (_, y) => {
    let change = 0;
    for (let at = y * width + 1; at < (y + 1) * width; at++) change += Math.abs(data[at]! - data[at - 1]!);
    return change;
  });
}

/** The detector's idea of a line's height can be out by half, and the recogniser drops letters that come too small. */
export function fitToInk(source: Source, line: TextLine): TextLine {
  const strip = cutStrip(source, line, GLANCE);
  const changes = changeByRow(strip);
  const central = changes.slice(GLANCE.height / 3, (2 * GLANCE.height) / 3);
  const [calmest, busiest] = [Math.min(...changes), Math.max(...central)];
  const threshold = calmest + BUSY * (busiest - calmest);
  let top = changes.indexOf(busiest, GLANCE.height / 3);
  let bottom = top;
  while (changes[top - 1]! > threshold) top--;
  while (changes[bottom + 1]! > threshold) bottom++;
  // Ink that runs on into the next line says nothing of this one.
  if (top === 0 || bottom === GLANCE.height - 1) return line;

  const middle = pointAlong(line, 0.5);
  const inkMiddle = strip.toPage({ x: strip.width / 2, y: (top + bottom + 1) / 2 });
  return {
    spine: line.spine.map(({ x, y }) => ({ x: x + inkMiddle.x - middle.x, y: y + inkMiddle.y - middle.y })),
    em: line.em * clamp((bottom + 1 - top) / strip.emHeight / INK_HEIGHT, 0.6, 1.25),
  };
}

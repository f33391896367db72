import { scaleToArea, toRaster, toSharp, type Raster } from '../../pages/raster.ts';
import { sum } from '../../pages/statistics.ts';
import { lengthOf, mappedLine, partOf, reversed, type TextLine } from '../../pages/textLine.ts';
import { detectLines } from './detect.ts';
import { recognise } from './recognise.ts';
import { cutStrip, type Resolution } from './strip.ts';

/** A first look at a photo: where its print is, and the direction in which it reads. */
export interface Survey {
  lines: TextLine[];
  angle: number;
}

const SURVEY_PIXELS = 440_000;
const PROBE: Resolution = { height: 32, emsHigh: 1.3, pixelsPerEm: 36 };
const PROBE_EMS = 6;
const MOST_PROBES = 8;
/** A lead of this many clearly read characters settles which way is up. */
const DECISIVE = 8;
/** In ems. Less may be only scraps of lines that run the other way. */
const ENOUGH_PRINT = 100;

async function legibility(photo: Raster, line: TextLine): Promise<number> {
  const characters = await recognise(cutStrip({ photo, toPhoto: (point) => point }, line, PROBE));
  return sum(characters.map(({ score }) => score ** 4));
}

async function isUpsideDown(photo: Raster, lines: TextLine[]): Promise<boolean> {
  let lead = 0;
  for (const line of lines.toSorted((a, b) => lengthOf(b) - lengthOf(a)).slice(0, MOST_PROBES)) {
    const probe = partOf(line, 0, Math.min(1, (PROBE_EMS * line.em) / lengthOf(line)));
    const [upright, turned] = await Promise.all([
      legibility(photo, probe),
      legibility(photo, reversed(probe)),
    ]);
    lead += upright - turned;
    if (Math.abs(lead) > DECISIVE) break;
  }
  return lead < 0;
}

const glance = (picture: Raster): Promise<Survey> =>
  detectLines(picture, scaleToArea(picture, SURVEY_PIXELS));

/** The length, in ems, of the lines that run across the picture. */
const levelPrintIn = ({ lines, angle }: Survey): number =>
  Math.abs(angle) < Math.PI / 4 ? sum(lines.map((line) => lengthOf(line) / line.em)) : 0;

/** The detector misses much of a page that lies on its side, so such a page is turned and looked at again. */
async function findPrint(photo: Raster): Promise<Survey> {
  const asTaken = await glance(photo);
  if (levelPrintIn(asTaken) > ENOUGH_PRINT) return asTaken;
  const turned = await glance(await toRaster(toSharp(photo).rotate(90), 1));
  if (levelPrintIn(asTaken) > levelPrintIn(turned)) return asTaken;
  const lines = turned.lines.map((line) => mappedLine(line, ({ x, y }) => ({ x: y, y: photo.height - x })));
  return { lines, angle: turned.angle - Math.PI / 2 };
}

export async function survey(photo: Raster): Promise<Survey> {
  const { lines, angle } = await findPrint(photo);
  return (await isUpsideDown(photo, lines))
    ? { lines: lines.map(reversed), angle: angle + Math.PI }
    : { lines, angle };
}

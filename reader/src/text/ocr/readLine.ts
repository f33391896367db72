import pLimit from 'p-limit';
import { angleOf, lengthOf, reversed, type TextLine } from '../../pages/textLine.ts';
import { fitToInk } from './fitToInk.ts';
import { blurOf, inkOf } from './ink.ts';
import { meanScore, recognise } from './recognise.ts';
import { merit } from './reconcile.ts';
import { readAgain } from './secondReading.ts';
import { cutStrip, type Resolution, type Source } from './strip.ts';
import { wordsIn, type SeenWord } from './words.ts';

export interface ReadLine {
  line: TextLine;
  words: SeenWord[];
  /** The mean score of its characters; 0 when it has none. */
  score: number;
  /** The width of its letters' edges, in ems. */
  blur: number;
}

/** Narrow letters need a step each, so strips are stretched; their height matters much less. */
const QUICK: Resolution = { height: 32, emsHigh: 1.25, pixelsPerEm: 37 };

async function readQuickly(source: Source, line: TextLine) {
  const strip = cutStrip(source, line, QUICK);
  return { line, strip, first: await recognise(strip) };
}

async function readLine(source: Source, found: TextLine): Promise<ReadLine> {
  const fitted = fitToInk(source, found);
  const standsOnEnd = Math.abs(Math.cos(angleOf(fitted))) < 0.5;
  const ways = standsOnEnd ? [fitted, reversed(fitted)] : [fitted];
  const readings = await Promise.all(ways.map((way) => readQuickly(source, way)));
  const { line, strip, first } = readings.reduce((a, b) => (merit(b.first) > merit(a.first) ? b : a));
  const ink = inkOf(strip);
  const characters = await readAgain(source, strip, ink, first);
  return { line, blur: blurOf(strip), words: wordsIn(strip, ink, characters), score: meanScore(characters) };
}

/** Enough to keep every thread busy, without a whole page of strips waiting in memory. */
const inTurn = pLimit(24);

/** Reads the longest first, so that the threads finish together. */
export function readLines(source: Source, lines: TextLine[]): Promise<ReadLine[]> {
  const ems = (line: TextLine): number => lengthOf(line) / line.em;
  return inTurn.map(
    lines.toSorted((a, b) => ems(b) - ems(a)),
    (line) => readLine(source, line),
  );
}

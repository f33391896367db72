import { angleOf, reversed, type TextLine } from '../../pages/textLine.ts';
import { mean } from '../../pages/statistics.ts';
import { blurOf } from './ink.ts';
import { recognise } from './recognise.ts';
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

const E = (k: string, d: number) => Number(process.env[k] ?? d);
const QUICK: Resolution = { height: E('H', 48), emsHigh: E('EH', 1.2), pixelsPerEm: E('PE', 50) };

async function readAt(source: Source, line: TextLine, resolution: Resolution): Promise<ReadLine> {
  const strip = cutStrip(source, line, resolution);
  const characters = await recognise(strip);
  return {
    line,
    blur: blurOf(strip),
    words: wordsIn(strip, characters),
    score: mean(characters.map(({ score }) => score)) || 0,
  };
}

export async function readLine(source: Source, line: TextLine): Promise<ReadLine> {
  const first = await readAt(source, line, QUICK);
  if (Math.abs(Math.cos(angleOf(line))) > 0.5) return first;
  const second = await readAt(source, reversed(line), QUICK);
  return second.score > first.score ? second : first;
}

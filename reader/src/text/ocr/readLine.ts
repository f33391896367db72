import pLimit from 'p-limit';
import { mean } from '../../pages/statistics.ts';
import { angleOf, lengthOf, reversed, type TextLine } from '../../pages/textLine.ts';
import { fitToInk } from './fitToInk.ts';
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

/** Narrow letters need a step each, so strips are stretched. The second reading, being rare, can afford more. */
const FIRST: Resolution = { height: 48, emsHigh: 1.35, pixelsPerEm: 37 };
const SECOND: Resolution = { height: 48, emsHigh: 1.5, pixelsPerEm: 52 };
/** A line is read again when it, or a number in it, scores under these; under the last it is not print at all. */
const DOUBTFUL = { line: 0.88, number: 0.6, hopeless: 0.6 };

async function readAt(source: Source, line: TextLine, resolution: Resolution): Promise<ReadLine> {
  const strip = cutStrip(source, line, resolution);
  const [blur, characters] = [blurOf(strip), await recognise(strip)];
  return {
    line,
    blur,
    words: wordsIn(strip, characters),
    score: mean(characters.map(({ score }) => score)) || 0,
  };
}

const isDoubtful = ({ score, words }: ReadLine): boolean =>
  score > DOUBTFUL.hopeless &&
  (score < DOUBTFUL.line || words.some((word) => word.score < DOUBTFUL.number && /\d/.test(word.text)));

/** A reading that leaves out its hard letters must not win by that. */
const merit = ({ score, words }: ReadLine): number =>
  score ** 2 * words.map(({ text }) => text).join('').length ** 0.7;

const better = (a: ReadLine, b: ReadLine): ReadLine => (merit(b) > merit(a) ? b : a);

async function readLine(source: Source, found: TextLine): Promise<ReadLine> {
  const line = fitToInk(source, found);
  const first = await readAt(source, line, FIRST);
  const standsOnEnd = Math.abs(Math.cos(angleOf(line))) < 0.5;
  if (standsOnEnd) return better(first, await readAt(source, reversed(line), FIRST));
  return isDoubtful(first) ? better(first, await readAt(source, line, SECOND)) : first;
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

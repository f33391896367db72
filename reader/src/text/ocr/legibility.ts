import type { PageProblem } from '@newsletter/shared';
import { median, sum } from '../../pages/statistics.ts';
import { lengthOf } from '../../pages/textLine.ts';
import type { ReadLine } from './readLine.ts';

/** A line of Latin print has at least this many characters in an em, even in a wide typeface. */
const FEWEST_CHARACTERS_PER_EM = 0.8;
const CLEAR_SCORE = 0.88;
/** A page with less of its print clearly read than this is not to be trusted. */
const LEAST_CLEAR_SHARE = 0.55;
/** Print whose edges are wider than this, in ems, is out of focus. */
const MOST_BLUR = 0.13;

const emsOf = ({ line }: ReadLine): number => lengthOf(line) / line.em;

const isClear = (line: ReadLine): boolean =>
  line.score >= CLEAR_SCORE &&
  sum(line.words.map(({ text }) => text.length)) >= FEWEST_CHARACTERS_PER_EM * emsOf(line);

/** The recogniser reads only Latin letters, so print that is sharp and still unreadable is in another script. */
export function problemWith(lines: ReadLine[]): PageProblem | null {
  const long = lines.filter((line) => emsOf(line) > 3);
  if (!long.length) return lines.some(isClear) ? null : 'no-text';
  const unclear = long.filter((line) => !isClear(line));
  if (sum(unclear.map(emsOf)) <= (1 - LEAST_CLEAR_SHARE) * sum(long.map(emsOf))) return null;
  return median(unclear.map(({ blur }) => blur)) > MOST_BLUR ? 'blurred' : 'not-english';
}

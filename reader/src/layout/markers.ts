import type { TextRun } from '../text/types.ts';
import { splitBefore } from './collections.ts';
import { joinRuns, lineText, runOf } from './lines.ts';

const BULLET = /^[•·●○◦▪■□☐‣⁃▸►▶➢➤→✓✔★☆◆◇♦❖*※\uE000-\uF8FF]$/u;
const DASH = /^[-–—]$/;
const NUMBERING = /^(\(?(\d{1,2}|[a-z])[.)]|[①-⑳])$/u;

export function bulletOf({ words: [first, second] }: TextRun): string | undefined {
  return first && second && (BULLET.test(first.text) || DASH.test(first.text)) ? first.text : undefined;
}

export const isBulleted = (line: TextRun): boolean => bulletOf(line) !== undefined;
export const isNumbered = ({ words }: TextRun): boolean => words.length > 1 && NUMBERING.test(words[0]!.text);

export const withoutBullet = (lines: TextRun[]): TextRun[] =>
  lines.map((line, index) => (index === 0 && isBulleted(line) ? runOf(line.words.slice(1)) : line));

/** Joins each bullet or item number to its text, so that a list is not taken for a table. */
export function withMarkersAttached(line: TextRun[], em: number): TextRun[] {
  return splitBefore(line, ({ box }, previous) => {
    const text = lineText(previous.words);
    // Further along a line, a dash is an empty cell.
    const isMarker = BULLET.test(text) || NUMBERING.test(text) || (previous === line[0] && DASH.test(text));
    return !isMarker || box.left - previous.box.right > 2.5 * em;
  }).map(joinRuns);
}

import type { PageText, Ruling, Word } from '../text/types.ts';
import { wordsToRuns } from '../text/runs.ts';

const EM = 20;
const CHARACTER = EM / 2;
const LINE = 1.25 * EM;
const MARGIN = 100;

const xOf = (column: number) => MARGIN + column * CHARACTER;
const yOf = (row: number) => MARGIN + row * LINE;

/**
 * A page from a drawing of it in monospaced text. `|`, `-` and `+` draw rulings, two spaces part columns,
 * a line that starts with `#` is set larger, and a word between asterisks is bold.
 */
export function drawnPage(drawing: string, number = 1): PageText {
  const lines = drawing.split('\n');
  const words: Word[] = [];
  const rulings: Ruling[] = [];
  lines.forEach((line, row) => {
    const middle = yOf(row) + EM / 2;
    for (const { index, 0: dashes } of line.matchAll(/[-+]{3,}/g)) {
      rulings.push({
        direction: 'horizontal',
        at: middle,
        from: xOf(index + 0.5),
        to: xOf(index + dashes.length - 0.5),
      });
    }
    for (const { index } of line.matchAll(/\|/g)) {
      rulings.push({ direction: 'vertical', at: xOf(index + 0.5), from: middle - LINE, to: middle + LINE });
    }
    const size = line.trim().startsWith('#') ? 1.3 * EM : EM;
    const print = line.replace(/[-+]{3,}|[|#]/g, (mark) => ' '.repeat(mark.length));
    for (const { index, 0: token } of print.matchAll(/\S+/g)) {
      const box = {
        left: xOf(index),
        right: xOf(index + token.length) + 0.5,
        top: middle - size / 2,
        bottom: middle + size / 2,
      };
      const bold = /^\*.+\*$/.test(token);
      words.push({ text: bold ? token.slice(1, -1) : token, box, score: 1, bold });
    }
  });
  const height = yOf(lines.length) + MARGIN / 2;
  return { number, file: 1, width: 1600, height, runs: wordsToRuns(words, rulings), rulings, problem: null };
}

import { enclose } from '../geometry.ts';
import type { PageText, TextRun } from '../text/types.ts';

const EM = 20;
const MARGIN = 100;
const LINE_CHARACTERS = 90;
const SIZES: Record<string, number> = { '#': 1.8, '##': 1.35, '###': 1 };

function runAt(text: string, left: number, top: number, size: number, bold: boolean): TextRun {
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    // A word written "~word" is printed too faintly to trust.
    text: word.replace(/^~(?=\w)/, ''),
    score: /^~\w/.test(word) ? 0.4 : 1,
    bold,
    box: {
      left: left + (index * size) / 2,
      right: left + ((index + word.length) * size) / 2,
      top,
      bottom: top + size,
    },
  }));
  return { words, box: enclose(words.map(({ box }) => box)) };
}

/** Sets plain text as one page: a line is a paragraph, "#" to "###" a heading, "-" a bullet and "|a|b|" a ruled row. */
export function typeset(source: string): PageText {
  const page: PageText = { number: 1, file: 1, width: 1400, height: 0, runs: [], rulings: [], problem: null };
  let top = MARGIN;
  for (const line of source
    .split('\n')
    .map((each) => each.trim())
    .filter(Boolean)) {
    if (line.startsWith('|')) {
      const cells = line.split('|').slice(1, -1);
      const width = 1200 / cells.length;
      const wrapped = cells.map((cell) =>
        cell
          .trim()
          .split('\\')
          .flatMap(
            (part) => part.match(new RegExp(`\\S.{0,${Math.floor(width / 10) - 4}}(?=\\s|$)`, 'g')) ?? [],
          ),
      );
      const bottom = top + (Math.max(1, ...wrapped.map(({ length }) => length)) * 1.3 + 1) * EM;
      wrapped.forEach((lines, column) =>
        lines.forEach((text, row) =>
          page.runs.push(runAt(text, MARGIN + column * width + 10, top + (0.6 + row * 1.3) * EM, EM, false)),
        ),
      );
      for (const at of [top, bottom])
        page.rulings.push({ direction: 'horizontal', at, from: MARGIN, to: MARGIN + 1200 });
      for (let column = 0; column <= cells.length; column++) {
        page.rulings.push({ direction: 'vertical', at: MARGIN + column * width, from: top, to: bottom });
      }
      top = bottom;
      continue;
    }
    const mark = /^#+/.exec(line)?.[0] ?? '';
    const size = EM * (SIZES[mark] ?? 1);
    top += line.startsWith('- ') ? 0.3 * EM : EM;
    const text = line.slice(mark.length).replace(/^- /, '• ');
    for (const [row, wrapped] of (
      text.match(new RegExp(`\\S.{0,${LINE_CHARACTERS}}(?=\\s|$)`, 'g')) ?? []
    ).entries()) {
      page.runs.push(
        runAt(wrapped, MARGIN + (row > 0 && line.startsWith('- ') ? EM : 0), top, size, mark !== ''),
      );
      top += 1.3 * size;
    }
  }
  return { ...page, height: top + MARGIN };
}

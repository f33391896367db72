import { centreY } from '../geometry.ts';
import type { TextRun } from '../text/types.ts';
import { columnAt } from './aligned/rows.ts';
import { neighbours, range, shareOf, splitBefore } from './collections.ts';
import {
  boxAround,
  endsSentence,
  gapBetween,
  linesOf,
  lineText,
  startsInLowerCase,
  stripsOf,
} from './lines.ts';
import { isHorizontal } from './ruled/grids.ts';
import { isRuledBetween, type Sheet } from './sheet.ts';

const isLastLine = (line: TextRun, above: TextRun): boolean =>
  endsSentence(lineText(line.words)) && !endsSentence(lineText(above.words));

/** Whether many of the lines belong to sentences that wrap. */
function isRunningText(runs: TextRun[], em: number): boolean {
  const pairs = neighbours(linesOf(runs));
  const carriesOn = ([line, next]: [TextRun, TextRun]): boolean =>
    gapBetween(line, next) < 0.9 * em &&
    line.words.length >= (startsInLowerCase(next) ? 3 : isLastLine(next, line) ? 6 : 8);
  return pairs.filter(carriesOn).length >= Math.max(2, 0.3 * pairs.length);
}

const chunksOf = (lines: TextRun[], gap: number): TextRun[][] =>
  splitBefore(lines, (line, above) => gapBetween(above, line) > gap);

/** Whether each text on one side starts level with one on the other, as wrapped cells do and paragraphs do not. */
function startTogether(left: TextRun[], right: TextRun[], em: number): boolean {
  const [ours = [], theirs = []] = [left, right].map((runs) =>
    chunksOf(linesOf(runs), 0.5 * em).map(([line]) => line!.box.top),
  );
  return (
    ours.length >= 3 &&
    ours.length === theirs.length &&
    ours.every((top, index) => Math.abs(top - theirs[index]!) < 0.3 * em)
  );
}

/** Whether the lines on the sparser side are each level, or centred, with text on the other. */
function formRows(left: TextRun[], right: TextRun[], slack: number, em: number): boolean {
  const [fewer = [], more = []] = [linesOf(left), linesOf(right)].sort((a, b) => a.length - b.length);

  const chunks = chunksOf(more, 0.7 * em);
  const spans = [...more.map((line) => [line]), ...chunks, ...neighbours(chunks).map((pair) => pair.flat())];
  const middles = spans.map(boxAround).map(centreY);
  const isLevel = (lines: TextRun[]): boolean =>
    middles.some((y) => Math.abs(centreY(boxAround(lines)) - y) < slack);
  const level = chunksOf(fewer, 0.7 * em).flatMap((chunk) =>
    chunk.map((line) => isLevel([line]) || isLevel(chunk)),
  );
  return shareOf(level, Boolean) >= 0.7;
}

/** Whether two upright lines run down the gap before a column, as the sides of two boxes do. */
function isBetweenBoxes(x: number, runs: TextRun[], { rulings, em }: Sheet): boolean {
  const left = boxAround(runs.filter(({ box }) => box.left < x));
  const sides = rulings.filter(
    (ruling) =>
      !isHorizontal(ruling) &&
      ruling.at > left.right &&
      ruling.at < x &&
      Math.min(ruling.to, left.bottom) - Math.max(ruling.from, left.top) > 3 * em,
  );
  return sides.some(({ at }) => at > sides[0]!.at + em / 2 || at < sides[0]!.at - em / 2);
}

/** The first column edge whose sides are read one after the other; none if all are read across, as a table. */
export function edgeBetweenTexts(runs: TextRun[], edges: number[], sheet: Sheet): number | undefined {
  const { em } = sheet;
  const isProse = (column: number): boolean =>
    isRunningText(
      runs.filter(({ box }) => columnAt(edges, box.left) === column),
      em,
    );
  // Tiles also stand side by side, but only a table in a box has columns of its own.
  const betweenTables = edges.slice(1, -1).find((x) => isBetweenBoxes(x, runs, sheet));
  if (betweenTables !== undefined) return betweenTables;
  const rules = neighbours(stripsOf(runs, em)).filter(([upper, lower]) =>
    isRuledBetween(upper.box, lower.box, sheet),
  );
  if (rules.length >= 3 && !(isProse(0) && isProse(edges.length))) return undefined;

  // With no prose about, a table on a bent page is likelier than two lists that are out of step.
  const slack = (range(0, edges.length + 1).some(isProse) ? 0.3 : 0.42) * em;
  return edges.find((x, index) => {
    const [left, right] = [runs.filter(({ box }) => box.right <= x), runs.filter(({ box }) => box.left >= x)];
    const isClear = left.length + right.length === runs.length;
    return (
      isClear &&
      !startTogether(left, right, em) &&
      ((index === 0 && isProse(0)) || !formRows(left, right, slack, em))
    );
  });
}

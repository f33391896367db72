import { widthOf } from '../geometry.ts';
import type { TextRun } from '../text/types.ts';
import { median, neighbours, shareOf, splitBefore } from './collections.ts';
import {
  boxAround,
  emOf,
  endsEarly,
  gapBetween,
  isBold,
  lineText,
  runOf,
  startsInLowerCase,
} from './lines.ts';
import { passageOf } from './passage.ts';
import { isRuledBetween, type Sheet } from './sheet.ts';
import type { Block } from './types.ts';

const BULLET = /^[•·●○◦▪■□‣⁃▸►▶➢➤→✓✔★☆◆◇♦❖*※\-–—\uE000-\uF8FF]$/u;
const NUMBERING = /^(\(?(\d{1,2}|[a-z])[.)]|[①-⑳])$/u;

/** Dots or a rule that fill a line out. */
const LEADER = /(?:[._…] ?){6}/;

export const isBulleted = ({ words }: TextRun): boolean => words.length > 1 && BULLET.test(words[0]!.text);
const isNumbered = ({ words }: TextRun): boolean => words.length > 1 && NUMBERING.test(words[0]!.text);
export const endsSentence = (text: string): boolean => /[.!?]["'’”)]?$/.test(text);

/** Joins each bullet or item number to its text, so that a list is not taken for a table. */
export function withMarkersAttached(line: TextRun[], em: number): TextRun[] {
  return splitBefore(line, ({ box }, previous) => {
    const marker = lineText(previous.words);
    const isMarker =
      (BULLET.test(marker) && !/[-–—]/.test(marker)) ||
      NUMBERING.test(marker) ||
      (previous === line[0] && BULLET.test(marker));
    return !isMarker || box.left - previous.box.right > 2.5 * em;
  }).map((runs) => runOf(runs.flatMap(({ words }) => words)));
}

/** Both open with a short label and then a colon or a dash, as the lines of a list do. */
const areParallel = (...lines: TextRun[]): boolean =>
  lines.every(
    (line) =>
      !startsInLowerCase(line) && /^(?:\S+ ){0,3}\S*(?::|\d\S* ?[-–—]) \D/u.test(lineText(line.words)),
  );

function differInStyle(line: TextRun, next: TextRun): boolean {
  const sizes = [emOf([line]), emOf([next])];
  if (Math.max(...sizes) > (startsInLowerCase(next) ? 1.4 : 1.18) * Math.min(...sizes)) return true;
  return (
    isBold(line.words) !== isBold(next.words) &&
    line.words.at(-1)!.bold !== next.words[0]!.bold &&
    !startsInLowerCase(next)
  );
}

/** Lines in one style, with nothing but leading between them. */
function stanzasOf(lines: TextRun[], sheet: Sheet): TextRun[][] {
  const gapOf = (line: TextRun, next: TextRun): number => gapBetween(line, next) / emOf([line, next]);
  const wrapped = neighbours(lines).filter(
    ([line, next]) => line.words.length >= 3 && startsInLowerCase(next),
  );
  const leading = wrapped.length > 0 ? Math.min(1.2, median(wrapped.map((pair) => gapOf(...pair)))) : 0.4;
  return splitBefore(lines, (next, line) => {
    const allowed = startsInLowerCase(next) && !endsSentence(lineText(line.words)) ? 0.7 : 0.25;
    return (
      gapOf(line, next) > leading + allowed ||
      differInStyle(line, next) ||
      isRuledBetween(line.box, next.box, sheet)
    );
  });
}

function paragraphsOf(stanza: TextRun[], columnWidth: number, em: number): TextRun[][] {
  const widest = Math.max(...stanza.map(({ box }) => widthOf(box)));
  const wraps = stanza.slice(1).some(startsInLowerCase);
  const isStack =
    stanza.length >= 3 &&
    shareOf(stanza, startsInLowerCase) < 0.3 &&
    stanza.every(({ words }) => words.length <= 5);
  if (isStack && emOf(stanza) < 1.3 * em) return splitBefore(stanza, (next) => !startsInLowerCase(next));
  const measure = wraps || widest > 0.8 * columnWidth ? widest : columnWidth;
  return splitBefore(stanza, (next, line, [first]) => {
    if (isBulleted(next) || LEADER.test(lineText(line.words))) return true;
    if (areParallel(first!, next)) return true;
    if (isNumbered(next) && (isNumbered(first!) || endsEarly(line, next, measure))) return true;
    if (startsInLowerCase(next) && widthOf(line.box) > 0.6 * measure) return false;
    return endsEarly(line, next, measure - (isBulleted(first!) ? 2 * em : 0));
  });
}

/** One column's lines as paragraphs and lists. Which paragraphs are headings is settled for the whole notice. */
export function linesToProse(lines: TextRun[], sheet: Sheet): Block[] {
  const { page, em } = sheet;
  const column = boxAround(lines);
  const paragraphs = stanzasOf(lines, sheet).flatMap((stanza) => paragraphsOf(stanza, widthOf(column), em));

  // A photo often loses its bullets, and then only the items' shared indent is left.
  const leftOf = ([first]: TextRun[]): number => first!.box.left;
  const indents = splitBefore(paragraphs, (next, above) => Math.abs(leftOf(next) - leftOf(above)) > 0.4 * em);
  const indented = neighbours(indents).flatMap(([above, group]) => {
    const indent = (leftOf(group[0]!) - leftOf(above.at(-1)!)) / em;
    return indent > 1 && indent < 4 && group.length > 1 && group.every(({ length }) => length <= 2)
      ? group
      : [];
  });
  const marked = paragraphs.map((lines) => {
    const first = lines[0]!;
    const isProminent = isBold(first.words.slice(-2)) || emOf([first]) > 1.15 * em;
    return {
      lines,
      isItem: !isProminent && (isBulleted(first) || isNumbered(first) || indented.includes(lines)),
    };
  });

  return splitBefore(marked, ({ isItem }, previous) => !isItem || !previous.isItem).map((group): Block => {
    const passages = group.map(({ lines: [first, ...rest] }) =>
      passageOf([isBulleted(first!) ? runOf(first!.words.slice(1)) : first!, ...rest], page),
    );
    const bullets = group.map(({ lines: [first] }) =>
      isBulleted(first!) ? first!.words[0]!.text : undefined,
    );
    return group[0]!.isItem
      ? { kind: 'list', items: passages, bullets }
      : { kind: 'paragraph', passage: passages[0]! };
  });
}

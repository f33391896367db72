import { widthOf } from '../geometry.ts';
import type { TextRun } from '../text/types.ts';
import { median, neighbours, shareOf, splitBefore } from './collections.ts';
import {
  boxAround,
  emOf,
  endsEarly,
  endsSentence,
  gapBetween,
  isBold,
  lineText,
  startsInLowerCase,
} from './lines.ts';
import { isBulleted, isNumbered } from './markers.ts';
import { isRuledBetween, type Sheet } from './sheet.ts';

/** Dots or a rule that fill a line out. */
const LEADER = /(?:[._…] ?){6}/;
/** A few words, then a colon, or a figure and a dash. */
const LABELLED = /^(?!\p{Ll})(?:\S+ ){0,3}\S*(?::|\d\S* ?[-–—]) \D/u;

function isMidSentence(line: TextRun, next: TextRun): boolean {
  const endsOpen =
    line.words.length > 7 && /^\p{Ll}+$|,$/u.test(line.words.at(-1)!.text) && !isBold(line.words);
  return endsOpen || startsInLowerCase(next);
}

function differInStyle(line: TextRun, next: TextRun): boolean {
  const sizes = [emOf([line]), emOf([next])];
  const ratio = Math.max(...sizes) / Math.min(...sizes);
  if (isMidSentence(line, next)) return ratio > 1.4;
  return (
    ratio > 1.18 ||
    (isBold(line.words) !== isBold(next.words) && line.words.at(-1)!.bold !== next.words[0]!.bold)
  );
}

/** Lines in one style, with nothing but leading between them. */
function linesToStanzas(lines: TextRun[], sheet: Sheet): TextRun[][] {
  const gapOf = (line: TextRun, next: TextRun): number => gapBetween(line, next) / emOf([line, next]);
  const wraps = neighbours(lines).filter(([line, next]) => line.words.length >= 3 && startsInLowerCase(next));
  const leading = wraps.length > 0 ? Math.min(1.2, median(wraps.map((pair) => gapOf(...pair)))) : 0.4;
  return splitBefore(lines, (next, line) => {
    const slack = startsInLowerCase(next) && !endsSentence(lineText(line.words)) ? 0.7 : 0.25;
    // A line through a sentence is a fold.
    const isRuledOff = isRuledBetween(line.box, next.box, sheet) && !isMidSentence(line, next);
    return gapOf(line, next) > leading + slack || differInStyle(line, next) || isRuledOff;
  });
}

/** Short lines one under another, as in an address or a list with no bullets. */
const isStack = (stanza: TextRun[], em: number): boolean =>
  stanza.length >= 3 &&
  emOf(stanza) < 1.3 * em &&
  shareOf(stanza, startsInLowerCase) < 0.3 &&
  stanza.every(({ words }) => words.length <= 5);

function stanzaToParagraphs(stanza: TextRun[], columnWidth: number, em: number): TextRun[][] {
  if (isStack(stanza, em)) return splitBefore(stanza, (next) => !startsInLowerCase(next));
  const widest = Math.max(...stanza.map(({ box }) => widthOf(box)));
  const fillsItsRoom = stanza.slice(1).some(startsInLowerCase) || widest > 0.8 * columnWidth;
  const measure = fillsItsRoom ? widest : columnWidth;

  return splitBefore(stanza, (next, line, [first = line]) => {
    const areAlike = (test: (run: TextRun) => boolean): boolean => test(first) && test(next);
    if (isBulleted(next) || LEADER.test(lineText(line.words))) return true;
    if (areAlike(isNumbered) || areAlike(({ words }) => LABELLED.test(lineText(words)))) return true;
    if (startsInLowerCase(next) && !isNumbered(next) && widthOf(line.box) > 0.6 * measure) return false;
    return endsEarly(line, next, measure - (isBulleted(first) ? 2 * em : 0));
  });
}

/** Groups one column's lines, breaking at gaps, changes of style and lines that stop short. */
export function linesToParagraphs(lines: TextRun[], sheet: Sheet): TextRun[][] {
  const columnWidth = widthOf(boxAround(lines));
  return linesToStanzas(lines, sheet).flatMap((stanza) => stanzaToParagraphs(stanza, columnWidth, sheet.em));
}

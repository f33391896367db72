import { centreX, centreY, enclose, heightOf, overlapX, overlapY, widthOf } from '../../geometry.ts';
import type { Glyph } from '../../pages/pdf/typesetting.ts';
import { boxAround, distance, type Point } from '../../pages/points.ts';
import { emBox } from '../emBox.ts';
import type { Word } from '../types.ts';

/** In ems. */
const WORD_GAP = 0.16;
const STRING_GAP = 1;
/** Radians; a string tilted by less counts as level. */
const LEVEL = 0.01;

/** Where a point lies from a glyph's end, along its baseline and across it. */
function offsetFrom(glyph: Glyph, point: Point): Point {
  const [x, y] = [point.x - glyph.end.x, point.y - glyph.end.y];
  const [cos, sin] = [Math.cos(glyph.angle), Math.sin(glyph.angle)];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

function follows(previous: Glyph, glyph: Glyph, widestGap: number): boolean {
  const em = Math.max(previous.em, glyph.em);
  const { x, y } = offsetFrom(previous, glyph.start);
  return (
    x > -0.4 * em &&
    x < widestGap * em &&
    Math.abs(y) < 0.6 * em &&
    Math.cos(previous.angle - glyph.angle) > 0.9
  );
}

function splitWhere(glyphs: Glyph[], breaks: (previous: Glyph, glyph: Glyph) => boolean): Glyph[][] {
  const groups: Glyph[][] = [];
  glyphs.forEach((glyph, index) => {
    if (index === 0 || breaks(glyphs[index - 1]!, glyph)) groups.push([]);
    groups.at(-1)!.push(glyph);
  });
  return groups;
}

/** Lays a tilted, curved or vertical string level through its own middle, no wider than it stood. */
function levelled(string: Glyph[]): Glyph[] {
  const first = string[0]!;
  if (string.every(({ angle }) => Math.abs(angle) < LEVEL)) return string;
  let length = 0;
  const spans = string.map((glyph, index) => {
    const from = length + (index ? Math.max(0, offsetFrom(string[index - 1]!, glyph.start).x) : 0);
    length = from + distance(glyph.start, glyph.end);
    return { glyph, from, to: length };
  });
  const stood = boxAround(string.flatMap(({ start, end }) => [start, end]));
  const width = Math.max(widthOf(stood), first.em);
  const left = centreX(stood) - width / 2 + 0.3 * first.em * Math.sin(first.angle);
  const y = centreY(stood) + 0.3 * first.em * (1 - Math.cos(first.angle));
  const at = (along: number): Point => ({ x: left + (along / (length || 1)) * width, y });
  return spans.map(({ glyph, from, to }) => ({ ...glyph, angle: 0, start: at(from), end: at(to) }));
}

const isBlank = ({ text }: Glyph): boolean => !text.trim();

/** Letter-spaced headings set every glyph apart, so a word gap is one that is wider than the usual. */
function stringToWords(string: Glyph[]): Glyph[][] {
  const gaps = string.slice(1).map((glyph, index) => (glyph.start.x - string[index]!.end.x) / glyph.em);
  const tracking = gaps.length > 2 ? gaps.sort((a, b) => a - b)[gaps.length >> 2]! : 0;
  const widest = WORD_GAP + (tracking > 0 && tracking < 0.45 ? tracking : 0);
  return splitWhere(
    string,
    (previous, glyph) =>
      isBlank(previous) || isBlank(glyph) || glyph.start.x - previous.end.x > widest * glyph.em,
  ).filter((glyphs) => !isBlank(glyphs[0]!));
}

function toWord(glyphs: Glyph[]): Word {
  // The largest glyph sets the baseline, not the raised "th" of an ordinal.
  const main = glyphs.reduce((largest, glyph) => (glyph.em > largest.em * 1.01 ? glyph : largest));
  const { left, right } = boxAround(glyphs.flatMap(({ start, end }) => [start, end]));
  return {
    text: glyphs
      .map(({ text }) => text)
      .join('')
      .replace(/[ﬀ-ﬆ\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
      .replace(/^\p{Co}$/u, '•'),
    box: emBox(left, right, main.start.y, main.em),
    score: 1,
    bold: main.bold,
  };
}

/** Shadowed and outlined lettering prints each word twice. */
function withoutOverprints(words: Word[]): Word[] {
  const byText = new Map<string, Word[]>();
  return words.filter((word) => {
    const earlier = byText.get(word.text) ?? [];
    const repeated = earlier.some(({ box }) => {
      const both = enclose([box, word.box]);
      return overlapX(box, word.box) > 0.6 * widthOf(both) && overlapY(box, word.box) > 0.6 * heightOf(both);
    });
    if (!repeated) byText.set(word.text, [...earlier, word]);
    return !repeated;
  });
}

export function glyphsToWords(glyphs: Glyph[]): Word[] {
  const printed = glyphs.filter(({ text, em }) => em > 0 && !/^[\u200b-\u200d\ufe0f\ufeff]$/.test(text));
  const strings = splitWhere(printed, (previous, glyph) => !follows(previous, glyph, STRING_GAP));
  return withoutOverprints(strings.map(levelled).flatMap(stringToWords).map(toWord));
}

import { heightOf, widthOf } from '../../geometry.ts';
import type { Marks } from '../../pages/pdf/marks.ts';
import type { Font, Glyph } from '../../pages/pdf/typesetting.ts';
import { areaOf } from '../../pages/points.ts';
import { sum } from '../../pages/statistics.ts';
import type { Word } from '../types.ts';

/** What a font gives in place of a character that it has no name for. */
const UNNAMED = /[\p{Co}\p{Cn}\ufffd]|(?!\s)\p{Cc}/u;
/** What ligatures such as "ti" come out as from some word processors. */
const MISNAMED_LIGATURE = /[ƟƩƫƞŌĸ]/;

/** Pictures that fill less of the page than this are logos and clip art. */
const LEAST_PICTURE_SHARE = 0.05;
/** Lettering drawn as outlines is many small curved shapes, of many sizes. */
const FEWEST_LETTER_SHAPES = 24;

/** A font with a scrambled map prints real words but names them wrongly, and the names have too few vowels. */
function isScrambled(text: string): boolean {
  const characters = [...text.replace(/\s/g, '')];
  const unnamed = characters.filter((character) => UNNAMED.test(character));
  if (new Set(unnamed).size > 5 && unnamed.length > 0.2 * characters.length) return true;
  const letters = text.normalize('NFD').match(/\p{Script=Latin}/gu) ?? [];
  const vowels = letters.filter((letter) => /[aeiouy]/i.test(letter));
  return letters.length > 30 && new Set(letters).size > 15 && vowels.length < 0.22 * letters.length;
}

export function withoutScrambledFonts(glyphs: Glyph[]): Glyph[] {
  const texts = new Map<Font, string>();
  for (const { font, text } of glyphs) texts.set(font, (texts.get(font) ?? '') + text);
  const scrambled = new Set([...texts].flatMap(([font, text]) => (isScrambled(text) ? [font] : [])));
  return glyphs.filter(({ font }) => !scrambled.has(font));
}

export const isGarbled = ({ text }: Word): boolean => UNNAMED.test(text) || MISNAMED_LIGATURE.test(text);

/** Whether the page may show print that is not text: a scan, a pasted poster, or lettering drawn as outlines. */
export function mayHoldDrawnText({ pictures, shapes }: Marks, pageArea: number): boolean {
  if (sum(pictures.map(areaOf)) > LEAST_PICTURE_SHARE * pageArea) return true;
  const sizes = shapes
    .filter(
      ({ curved, paint, box }) => curved && paint === 'fill' && heightOf(box) > 8 && heightOf(box) < 150,
    )
    .map(({ box }) => `${Math.round(widthOf(box) * 2)}x${Math.round(heightOf(box) * 2)}`);
  return new Set(sizes).size >= FEWEST_LETTER_SHAPES;
}

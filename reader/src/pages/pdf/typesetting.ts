import type { Point } from '../points.ts';
import { compose, IDENTITY, project, shifted, type Matrix } from './matrix.ts';

/** One printed character, from where it starts on its baseline to where the next would. */
export interface Glyph {
  text: string;
  start: Point;
  end: Point;
  /** The direction of its baseline, clockwise in radians. */
  angle: number;
  em: number;
  bold: boolean;
  font: Font;
}

export interface Font {
  name?: string;
  fontMatrix?: Matrix;
}

export interface TypeState {
  font: Font;
  size: number;
  letterSpacing: number;
  wordSpacing: number;
  stretch: number;
  leading: number;
  rise: number;
  renderMode: number;
  lineStart: Matrix;
  pen: Matrix;
}

export const INITIAL_TYPE_STATE: TypeState = {
  font: {},
  size: 0,
  letterSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
  renderMode: 0,
  lineStart: IDENTITY,
  pen: IDENTITY,
};

/** A number moves the pen back by that many thousandths of an em. */
export type Shown = number | { unicode: string; width: number; isSpace: boolean };

const BOLD_NAME = /bold|black|heavy|demi|extrab/i;
/** Word processors embolden a font that has no bold face by stroking its outline too. */
const FILLED_AND_STROKED = 2;
const SYMBOL_FONT = /wingdings|webdings|dingbats/i;

/** Places a string's glyphs on the page, and moves the pen past them. */
export function typeset(shown: Shown[], state: TypeState, toPage: Matrix): Glyph[] {
  const { font, size, stretch, rise } = state;
  const matrix = compose(toPage, state.pen);
  const style = {
    font,
    angle: Math.atan2(matrix[1] * size, matrix[0] * size),
    em: Math.abs(size) * Math.hypot(matrix[2], matrix[3]),
    bold: BOLD_NAME.test(font.name ?? '') || state.renderMode === FILLED_AND_STROKED,
  };
  const symbols = SYMBOL_FONT.test(font.name ?? '');
  const glyphs: Glyph[] = [];
  let x = 0;
  for (const glyph of shown) {
    if (typeof glyph === 'number') {
      x -= (glyph / 1000) * size * stretch;
      continue;
    }
    const start = project(matrix, x, rise);
    x += (glyph.width * (font.fontMatrix?.[0] ?? 0.001) * size + state.letterSpacing) * stretch;
    const text = symbols ? glyph.unicode.replace(/[!-ÿ]/, '•') : glyph.unicode;
    glyphs.push({ text, start, end: project(matrix, x, rise), ...style });
    if (glyph.isSpace) x += state.wordSpacing * stretch;
  }
  state.pen = shifted(state.pen, x, 0);
  return glyphs;
}

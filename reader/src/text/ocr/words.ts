import { distance } from '../../pages/points.ts';
import { median } from '../../pages/statistics.ts';
import { withCurrencySign } from './currency.ts';
import { inkedRows, strokeWidth, type Ink } from './ink.ts';
import type { Character } from './recognise.ts';
import { spell } from './spell.ts';
import { splitAtSpaces } from './spellings.ts';
import type { Strip } from './strip.ts';

/** A word as measured on the page, before its size and weight are compared with the others'. */
export interface SeenWord {
  text: string;
  score: number;
  left: number;
  right: number;
  baseline: number;
  em: number;
  /** The width of its strokes, in ems. */
  weight: number;
}

/** In ems, as most typefaces have them. */
const [CAPITAL_HEIGHT, X_HEIGHT, DESCENT] = [0.73, 0.52, 0.2];
const TALL = /[A-Z0-9bdfhijkl!?/()&%#$£'"‘’“”@À-ÿ]/;
const DESCENDING = /[gjpqy()@]/;

/** Groups a strip's characters into words, and measures each by its ink. */
export function wordsIn(strip: Strip, ink: Ink, characters: Character[]): SeenWord[] {
  const words = splitAtSpaces(characters, ink, strip.emWidth).map((word) => {
    const { text, score } = spell(withCurrencySign(word, ink, strip.emWidth));
    const rows = inkedRows(ink, word);
    const descent = DESCENDING.test(text) ? DESCENT : 0;
    const em = (rows.to - rows.from) / ((TALL.test(text) ? CAPITAL_HEIGHT : X_HEIGHT) + descent);
    return { ...word, text, score, rows, em, baseline: rows.to - descent * em };
  });
  const measured = words.filter(({ text, em }) => /[a-z0-9]/i.test(text) && em > 0.4 * strip.emHeight);
  const em = median(measured.map((word) => word.em)) || strip.emHeight;
  const baseline = median(measured.map((word) => word.baseline)) || strip.height / 2 + 0.3 * em;
  const emOnPage = distance(strip.toPage({ x: 0, y: 0 }), strip.toPage({ x: 0, y: em }));
  const emWidth = (em / strip.emHeight) * strip.emWidth;

  return words.map((word) => {
    const [start, end] = [
      strip.toPage({ x: word.from, y: baseline }),
      strip.toPage({ x: word.to, y: baseline }),
    ];
    return {
      text: word.text,
      score: word.score,
      left: Math.min(start.x, end.x) - 0.04 * emOnPage,
      right: Math.max(start.x, end.x) + 0.04 * emOnPage,
      baseline: (start.y + end.y) / 2,
      em: emOnPage,
      weight: strokeWidth(ink, word, word.rows) / emWidth,
    };
  });
}

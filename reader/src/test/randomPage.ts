import { wordsToRuns } from '../text/runs.ts';
import type { PageText, Ruling, Word } from '../text/types.ts';

const VOCABULARY =
  `Date Event Bring Time Who Monday Tuesday Wednesday Thursday Friday May October Year Grade 1 2 3 14 28
  5-9 3/4 9am TBC " • 1. – X Sports fair the and lunch. (hat) Menu ...... From: <b> $3`.split(/\s+/);

/** Numbers from 0 to 1 that are the same for the same seed. */
export function seeded(seed: number) {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A jittered grid of words and broken rulings, under a scatter of stray ones. */
export function randomPage(random: () => number, number: number, mostRows = 14): PageText {
  const below = (limit: number) => Math.floor(random() * limit);
  const words: Word[] = [];
  const rulings: Ruling[] = [];
  const [rows, columns, ruledShare, jitter] = [below(mostRows), 1 + below(8), random() * 1.5, below(10)];
  const [width, height] = [1400 / columns, 24 + below(60)];

  function write(left: number, top: number, count: number, from = 0, size = 20) {
    for (let x = left; count-- > 0;) {
      const text = VOCABULARY[(from + below(from ? 5 : VOCABULARY.length)) % VOCABULARY.length];
      const y = top + random() * jitter;
      const box = { left: x, top: y, right: x + text.length * 9, bottom: y + size };
      words.push({ text, box, score: random(), bold: random() < 0.2 });
      x = box.right + 6;
    }
  }

  for (let column = 0; column < columns; column++) {
    const kind = below(2) * below(VOCABULARY.length);
    for (let row = 0; row < rows; row++) {
      const [x, y] = [50 + column * width + random() * jitter, 200 + row * height + random() * jitter];
      for (let line = 0; line < Math.floor(height / 24); line++)
        write(x + 8, y + 2 + line * 24, below(3), kind);
      if (random() < ruledShare) rulings.push({ direction: 'horizontal', at: y, from: x, to: x + width });
      if (random() < ruledShare) rulings.push({ direction: 'vertical', at: x, from: y, to: y + height });
    }
  }
  for (let count = below(12); count > 0; count--) {
    write(below(1400), below(1900), below(9), 0, 8 + below(50));
    const from = below(1000);
    rulings.push({
      direction: random() < 0.5 ? 'horizontal' : 'vertical',
      at: below(1500),
      from,
      to: from + below(1000),
    });
  }
  return {
    number,
    file: 1,
    width: 1500,
    height: 2000,
    runs: wordsToRuns(words, rulings),
    rulings,
    problem: null,
  };
}

export function randomNotice(seed: number) {
  const random = seeded(seed);
  return Array.from({ length: 1 + (seed % 3) }, (_, index) => randomPage(random, index + 1));
}

import { ALPHABET } from '../models/networks.ts';
import { infer } from '../models/threads.ts';
import { STEP, type Strip } from './strip.ts';

export interface Character {
  text: string;
  score: number;
  /** Roughly its middle, in the strip's pixels. */
  x: number;
  /** How likely a space before it is. */
  space: number;
  /** The likeliest currency sign at it or just before it. The recogniser seldom ranks one first. */
  sign: { text: string; score: number };
}

const NOTHING = 0;
const NO_SIGN = { text: '', score: 0 };
const SIGNS = ['$', '£'].map((sign) => ALPHABET.indexOf(sign));
const SPACE = ALPHABET.indexOf(' ');

/** Stretches the strip's greys over the full range, so that shade and pale ink read like black on white. */
function normalised({ data }: Strip): Float32Array<ArrayBuffer> {
  let [darkest, lightest] = [255, 0];
  for (const value of data) {
    if (value < darkest) darkest = value;
    if (value > lightest) lightest = value;
  }
  const [middle, reach] = [(darkest + lightest) / 2, Math.max(20, (lightest - darkest) / 2)];
  const pixels = new Float32Array(data.length);
  for (let index = 0; index < data.length; index++) pixels[index] = (data[index]! - middle) / reach;
  return pixels;
}

/** Takes the likeliest class at each step, and collapses repeats (CTC decoding). */
export function decode(likelihoods: Float32Array): Character[] {
  const characters: Character[] = [];
  let [previous, space, sign] = ['', 0, NO_SIGN];
  for (let step = 0; step * ALPHABET.length < likelihoods.length; step++) {
    const classes = likelihoods.subarray(step * ALPHABET.length, (step + 1) * ALPHABET.length);
    let best = NOTHING;
    for (let index = 1; index < classes.length; index++) if (classes[index]! > classes[best]!) best = index;
    for (const index of SIGNS)
      if (classes[index]! > sign.score) sign = { text: ALPHABET[index]!, score: classes[index]! };
    const text = ALPHABET[best]!;
    const last = characters.at(-1);
    if (best === NOTHING || best === SPACE) space = Math.max(space, classes[SPACE]!);
    else if (text === previous && last) {
      last.score = Math.max(last.score, classes[best]!);
      last.x += STEP / 2;
    } else {
      characters.push({ text, score: classes[best]!, x: (step + 0.5) * STEP, space, sign });
      [space, sign] = [0, NO_SIGN];
    }
    previous = text;
  }
  return characters;
}

export async function recognise(strip: Strip): Promise<Character[]> {
  const { width, height } = strip;
  return decode(await infer({ network: 'recogniser', pixels: normalised(strip), width, height }));
}

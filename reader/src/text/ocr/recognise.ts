import { mean, sum } from '../../pages/statistics.ts';
import { ALPHABET } from '../models/networks.ts';
import { infer, type Job } from '../models/threads.ts';
import { STEP, type Strip } from './strip.ts';

export interface Character {
  text: string;
  score: number;
  /** Roughly its middle, in the strip's pixels. */
  x: number;
  /** How likely a space before it is. */
  space: number;
  /** How likely it is that a comma or a dash after it was passed over. */
  lostMark: number;
  /** The likeliest currency sign at it or just before it. The recogniser seldom ranks one first. */
  sign: { text: string; score: number };
}

/** The score of a character that is a guess. */
export const GUESSED = 0.5;

const NOTHING = 0;
const NO_SIGN = { text: '', score: 0 };
const SIGNS = ['$', '£'].map((sign) => ALPHABET.indexOf(sign));
const MARKS = ALPHABET.flatMap((text, index) => (/^[,.:;~-]$/.test(text) ? [index] : []));
const SPACE = ALPHABET.indexOf(' ');

export const guessed = (character: Character): Character => ({
  ...character,
  score: Math.min(character.score, GUESSED),
});

export const meanScore = (characters: Character[]): number => mean(characters.map(({ score }) => score)) || 0;

export const textOf = (characters: Character[]): string => characters.map(({ text }) => text).join('');

/** The strip's greys are stretched over the full range, so that shade and pale ink read like black on white. */
function rangeOf(greys: Uint8Array): Pick<Job, 'middle' | 'reach'> {
  let darkest = 255;
  let lightest = 0;
  for (let index = 0; index < greys.length; index++) {
    darkest = Math.min(darkest, greys[index]!);
    lightest = Math.max(lightest, greys[index]!);
  }
  return { middle: (darkest + lightest) / 2, reach: Math.max(20, (lightest - darkest) / 2) };
}

/** Takes the likeliest class at each step, and collapses repeats (CTC decoding). */
function decode(likelihoods: Float32Array): Character[] {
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
    if (best === NOTHING || best === SPACE) {
      space = Math.max(space, classes[SPACE]!);
      if (last) last.lostMark = Math.max(last.lostMark, sum(MARKS.map((mark) => classes[mark]!)));
    } else if (text === previous && last) {
      last.score = Math.max(last.score, classes[best]!);
      last.x += STEP / 2;
    } else {
      characters.push({ text, score: classes[best]!, x: (step + 0.5) * STEP, space, lostMark: 0, sign });
      [space, sign] = [0, NO_SIGN];
    }
    previous = text;
  }
  return characters;
}

export async function recognise({ data: greys, width, height }: Strip): Promise<Character[]> {
  return decode(await infer({ network: 'recogniser', greys, width, height, ...rangeOf(greys) }));
}

import type { Character } from './recognise.ts';

/** A currency sign this likely before a number is taken to be there. */
const POSSIBLE_SIGN = 0.004;
/** The score of an amount whose sign or first digit is a guess. */
const GUESSED = 0.5;

/** A word's text and score, with the slips mended that come from the recogniser's training on Chinese. */
export function spell(characters: Character[]): { text: string; score: number } {
  const text = characters.map((character) => character.text).join('');
  const score = Math.min(...characters.map((character) => character.score));
  const { sign } = characters[text.startsWith('(') ? 1 : 0] ?? characters[0]!;
  const amount = /^(\(?)([SsEfF]?)(\d[\d,]*(?:\.\d\d)?[).,;!]*)$/.exec(text);
  if (amount && sign.score > POSSIBLE_SIGN) {
    const [, bracket, lookalike, number] = amount;
    // A sign can also have been read as the first digit, so a bare number is doubted but left as it is.
    if (!lookalike && !/\.\d\d/.test(number!))
      return { text, score: sign.score > 0.05 ? Math.min(score, GUESSED) : score };
    return { text: `${bracket}${sign.text}${number}`, score: Math.min(score, GUESSED) };
  }
  // Most typefaces draw I and l alike.
  return {
    text: text.replace(/(?<=\p{Ll})I(?!\p{Ll}{2})|(?<=^\p{Lu})I(?=l$)/gu, 'l').replace(/^l(?=[fnst]$)/, 'I'),
    score,
  };
}

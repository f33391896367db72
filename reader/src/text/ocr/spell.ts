import type { Character } from './recognise.ts';

/** A currency sign this likely before a number is taken to be there. */
const POSSIBLE_SIGN = 0.004;
/** The score of a number whose sign or first digit is a guess. */
const GUESSED = 0.5;

const LEADER_DOTS = /^[.…]{2,}(?=\w)|(?<=\w)[.…]{3,}$/g;

/** Characters that most typefaces draw alike, told apart by their neighbours. */
const LOOKALIKES: [RegExp, (match: string) => string][] = [
  [
    /(?<![\p{L}\d])(?=[\doOl:./]*\d)[\doOl][\doOl:./]+(?=(?:[ap]m|[AP]M|st|nd|rd|th)?(?![\p{L}\d]))/gu,
    (number) => number.replace(/o/gi, '0').replaceAll('l', '1'),
  ],
  [/(?<![\p{L}\d:.])0(?=\p{Ll}{2})(?![ap]m|th)/gu, () => 'O'],
  [/(?<=\p{Ll})I(?!\p{Ll}{2})|(?<=^\p{Lu})I(?=l$)/gu, () => 'l'],
  [
    /\b(?=\p{L}+\p{Lu}\p{L}*\p{Lu}|\p{Lu}{2}\p{L}*\p{Lu})[\p{Lu}cosuvwxz]{3,}\b(?<!\p{Lu}s)/gu,
    (word) => word.toUpperCase(),
  ],
  [/^l(?=[fnt]|s\b)/g, () => 'I'],
];

/**
 * A word's text and score. The recogniser hardly knows currency signs: it takes one for a letter or a digit, or
 * skips it and leaves ink unread before the word. Such an amount never scores well.
 */
export function spell(
  characters: Character[],
  startsWithUnreadInk: boolean,
): { text: string; score: number } {
  const read = characters
    .map((character) => character.text)
    .join('')
    .replace(LEADER_DOTS, '');
  const text = LOOKALIKES.reduce((mended, [pattern, mend]) => mended.replace(pattern, mend), read);
  // Whether a word ends in a comma or a full stop says nothing of how well it was read.
  const last = characters.findLastIndex((character) => !/[.,;:…]/.test(character.text));
  const first = characters.findIndex((character) => character.text !== '.');
  const core = last < 0 ? characters : characters.slice(first, last + 1);
  const score = Math.min(...core.map((character) => character.score));
  const amount = /^(\(?)([SsEfF]?)(\d[\d,]*(\.\d\d)?[).,;!]*)$/.exec(text);
  if (!amount) return { text, score };

  const [, bracket, letter, number, pence] = amount;
  const { sign } = characters[bracket ? 1 : 0]!;
  const guessed = Math.min(score, GUESSED);
  const signed = (symbol: string) => ({ text: `${bracket}${symbol}${number}`, score: guessed });
  if (sign.score > POSSIBLE_SIGN && (letter || pence)) return signed(sign.text);
  if (letter ? pence : startsWithUnreadInk && pence) return signed(/s/i.test(letter!) ? '$' : '£');
  return { text, score: !letter && (startsWithUnreadInk || sign.score > 0.05) ? guessed : score };
}

import { textOf, type Character } from './recognise.ts';

const LEADER_DOTS = /^[.…]{2,}(?=\w)|(?<=\w)[.…]{3,}$/g;

/** Characters that most typefaces draw alike, told apart by their neighbours. */
const LOOKALIKES: [RegExp, (match: string) => string][] = [
  [
    /(?<![\p{L}\d])(?=[\doOlI:./]*\d)[\doOlI][\doOlI:./]+(?=(?:[ap]m|[AP]M|st|nd|rd|th)?(?![\p{L}\d]))/gu,
    (number) => number.replace(/o/gi, '0').replace(/[lI]/g, '1'),
  ],
  [/(?<![\p{L}\d:.])0(?=\p{Ll}{2})(?![ap]m|th)/gu, () => 'O'],
  [/(?<=\p{Ll})I(?!\p{Ll}{2})|(?<=^\p{Lu})I(?=l$)/gu, () => 'l'],
  [
    /\b(?=\p{L}+\p{Lu}\p{L}*\p{Lu}|\p{Lu}{2}\p{L}*\p{Lu})[\p{Lu}cosuvwxz]{3,}\b(?<!\p{Lu}s)/gu,
    (word) => word.toUpperCase(),
  ],
  [/(?<=\b[A-HJ-U])II\b/g, () => 'll'],
  [/\b[lI](?=st\b)/g, () => '1'],
  [/(?<![\p{L}\d'’])l(?=[cdfgmnrst'’])/gu, () => 'I'],
];

/** A word's text, with look-alike characters mended, and its score. */
export function spell(characters: Character[]): { text: string; score: number } {
  const read = textOf(characters).replace(LEADER_DOTS, '');
  const text = LOOKALIKES.reduce((mended, [pattern, mend]) => mended.replace(pattern, mend), read);
  // Whether a word ends in a comma or a full stop says nothing of how well it was read.
  const last = characters.findLastIndex((character) => !/[.,;:…]/.test(character.text));
  const first = characters.findIndex((character) => character.text !== '.');
  const core = last < 0 ? characters : characters.slice(first, last + 1);
  return { text, score: Math.min(...core.map((character) => character.score)) };
}

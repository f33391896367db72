import { isKnownWord } from './grammar/tagger.ts';
import { words } from './grammar/vocabulary.ts';

/** Hardly a line of English is without one of these, and no neighbouring language shares them. */
const TELLTALES = words('the and of for with your our you please this that from have are be');
const FEWEST_WORDS = 4;
const FEWEST_PAGE_WORDS = 12;

/** Words that are long enough to belong to one language, addresses aside. */
const wordsIn = (text: string): string[] =>
  text.split(/\s+/).flatMap((word) => (/[@/.]\w/.test(word) ? [] : (word.match(/\p{L}{3,}/gu) ?? [])));
const isKnown = (word: string): boolean => isKnownWord(word.toLowerCase());

/** Capitalised words are left out, since names are in no dictionary. */
export function isForeignSentence(text: string): boolean {
  const plain = wordsIn(text).filter((word) => !/^\p{Lu}/u.test(word));
  return (
    plain.length >= FEWEST_WORDS &&
    plain.filter(isKnown).length < plain.length / 2 &&
    !plain.some((word) => TELLTALES.has(word))
  );
}

/** Whether a page can be read as English. A short page, or one in two languages, is given the benefit of the doubt. */
export function isEnglish(text: string): boolean {
  const all = wordsIn(text);
  const telltales = all.filter((word) => TELLTALES.has(word.toLowerCase()));
  return (
    all.length < FEWEST_PAGE_WORDS ||
    all.filter(isKnown).length > all.length * 0.55 ||
    telltales.length > Math.max(1, all.length / 40)
  );
}

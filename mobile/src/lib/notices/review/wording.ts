/** Whether two notices are saying the same thing, allowing for a misread letter or a changed "the". */
import { distance } from 'fastest-levenshtein';

const FILLER = new Set(['the', 'to', 'of', 'for', 'at', 'in', 'on', 'and', 'our', 'your', 'is', 'reminder']);
const CANCELLED = /\b(?:cancell?ed|cancellation|called off)\b|^no\b(?!\.)/gi;
const MOVED = /\b(?:moved|rescheduled|postponed|new date|brought forward)\b/gi;
/** Shorter words that differ by a letter are usually different words: "show" and "shop". */
const MISREADABLE_LENGTH = 6;
const NEW_WORDS_SHARE = 0.25;

export const saysCancelled = (title: string): boolean => title.search(CANCELLED) >= 0;
export const saysMoved = (text: string): boolean => text.search(MOVED) >= 0;
export const withoutCancelled = (title: string): string => title.replace(CANCELLED, '');

function wordsOf(text: string): string[] {
  const plain = text.replace(MOVED, '').normalize('NFD').toLowerCase();
  const words = plain.replace(/['’\u0300-\u036f]/g, '').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter((word) => !FILLER.has(word));
}

const hasDigit = (word: string): boolean => /\d/.test(word);

function isSameWord(a: string, b: string): boolean {
  if (a === b) return true;
  if (hasDigit(a + b)) return false;
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  if (shorter.length > 2 && longer === `${shorter}s`) return true;
  return shorter.length >= MISREADABLE_LENGTH && distance(a, b) <= 1;
}

const missingFrom = (known: readonly string[], words: readonly string[]): string[] =>
  words.filter((word) => !known.some((other) => isSameWord(word, other)));

type Likeness = 'same' | 'similar' | 'different';

/** "Zoo trip" is only similar to "Field trip to the zoo", because "Book fair" is not "Book fair helpers". */
export function likeness(a: string, b: string): Likeness {
  const [first, second] = [wordsOf(a), wordsOf(b)];
  if (first.length === 0 || second.length === 0) return a.trim() === b.trim() ? 'same' : 'different';
  const strays = [missingFrom(first, second).length, missingFrom(second, first).length];
  const differsInSpacesOnly = first.join('') === second.join('') && !hasDigit(first.join(''));
  if (differsInSpacesOnly || Math.max(...strays) === 0) return 'same';
  return Math.min(...strays) === 0 ? 'similar' : 'different';
}

/** The sentences of `text` that say something which `known` does not. */
export function newSentences(text: string, known: string): string[] {
  const knownWords = wordsOf(known);
  const sentences = text.replace(/([.!?])\s+/g, '$1\n').split('\n');
  return sentences.filter((sentence) => {
    const words = wordsOf(sentence);
    const unknown = missingFrom(knownWords, words);
    return unknown.some(hasDigit) || unknown.length > words.length * NEW_WORDS_SHARE;
  });
}

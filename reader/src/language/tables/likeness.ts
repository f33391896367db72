/** How a cell reads, by its grammar, for telling what its column holds when the header does not say. */
import { is, isNamedPerson } from '../grammar/phrases.ts';
import { parse } from '../grammar/sentences.ts';
import type { Token } from '../grammar/tokens.ts';
import { TIME_NOUNS } from '../grammar/vocabulary.ts';
import { recognise } from '../recognise.ts';
import { givesAnOrder } from './cells.ts';

/** A cell's opening words tell its kind. */
const OPENING = /^[^\n(:.!]{0,80}/;

const tokensIn = (text: string): Token[] => parse(OPENING.exec(text)![0]).tokens;
const isLowerCase = (token?: Token): boolean => /^\p{Ll}/u.test(token?.text ?? '');
const isCapitalised = (token?: Token): boolean => /^\p{Lu}\p{Ll}/u.test(token?.text ?? '');

/** Starts as the name of a thing does, with an article or a count: "A baby picture", "2 apples". */
export function namesAThing(text: string): boolean {
  const [first, second] = tokensIn(text);
  return is(first, 'DET', 'NUM', 'PRON') && isLowerCase(second) && !/^(?:the|no|our|we)$/.test(first!.word);
}

/** Something is done or begins: it has a verb, an "-ing" at its head, or somewhere to go. */
const tellsOfDoing = (tokens: Token[]): boolean =>
  tokens.some(
    (token, index) =>
      (is(token, 'VERB') && !is(tokens[index + 1], 'NOUN')) ||
      (is(token, 'VERB') && index === 0 && !token.word.endsWith('ed')) ||
      (/\w{3}ing$/.test(token.word) && index === tokens.length - 1) ||
      /^(?:to|at)$/.test(token.word),
  );

/** "Hat, coat" and "Brushes and rollers" go on in lower case. */
const isList = (tokens: Token[]): boolean =>
  tokens.some(
    (token, index) => (is(token, 'CCONJ') || /^[,;]$/.test(token.text)) && isLowerCase(tokens[index + 1]),
  );

export function readsAsThings(text: string): boolean {
  const tokens = tokensIn(text);
  const isTimed = recognise(text).times.length > 0;
  return namesAThing(text) || givesAnOrder(text) || (isList(tokens) && !isTimed && !tellsOfDoing(tokens));
}

/** Tells of doing, is a stretch of time, says when or for whom, or is capitalised as a name is. */
export function readsAsEvent(text: string): boolean {
  if (readsAsThings(text)) return false;
  const tokens = tokensIn(text);
  return (
    tellsOfDoing(tokens) ||
    tokens.some((token) => is(token, 'TIME', 'WHO') || TIME_NOUNS.has(token.word)) ||
    (isCapitalised(tokens[0]) && tokens.slice(1, 3).some(isCapitalised))
  );
}

export const namesAPerson = (text: string): boolean => isNamedPerson(tokensIn(text));

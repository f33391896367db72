import type { Tag, Token } from './tokens.ts';
import { FAMILY, PEOPLE, SCHOOL } from './vocabulary.ts';

const IN_NOUN_PHRASE: Tag[] = ['NOUN', 'PROPN', 'ADJ', 'NUM', 'WHO', 'MONEY'];
const HONORIFIC =
  /^(?:mrs?|ms|miss|dr|mx|mme|mdm|fr|sr|rev|coach|principal|nurse|officer|constable|pc|whaea|matua)\.?$/;

export const is = (token: Token | undefined, ...tags: Tag[]): boolean =>
  token !== undefined && tags.includes(token.tag);
export const isCapitalised = (token?: Token): boolean => /^\p{Lu}/u.test(token?.text ?? '');
export const isNoun = (token?: Token): boolean => is(token, 'NOUN', 'PROPN');
export const isVerb = (token?: Token): boolean => is(token, 'VERB', 'AUX');
export const says = (token: Token | undefined, choices: RegExp): boolean => choices.test(token?.word ?? '');
export const wordsOf = (tokens: readonly Token[]): string => tokens.map(({ word }) => word).join(' ');

/** The tokens that follow the first words to match; none if no words do. */
export function tokensAfter(tokens: readonly Token[], lead: RegExp): Token[] {
  const match = lead.exec(wordsOf(tokens));
  let left = match ? match.index + match[0].length : Infinity;
  return tokens.filter(({ word }) => (left -= word.length + 1) < -word.length);
}

/** The tokens as they were printed, closed up where some have been left out. */
export const print = (tokens: readonly Token[]): string =>
  tokens
    .map((token, index) => {
      const previous = tokens[index - 1];
      const touches =
        !previous || previous.end === token.start || /^[,.;:!?)]/.test(token.text) || previous.text === '(';
      return (touches ? '' : ' ') + token.text.replaceAll('\n', ' ');
    })
    .join('');

/** Where the noun phrase that starts at `start` ends; `start` itself if there is none. */
export function endOfNounPhrase(tokens: readonly Token[], start: number): number {
  let end = start;
  while (is(tokens[end], 'DET')) end++;
  const first = end;
  for (; end < tokens.length; end++) {
    const [token, next] = [tokens[end], tokens[end + 1]];
    const modifiesNext = is(next, 'NOUN', 'PROPN', 'ADJ') && !says(next, /^due$/);
    const isModifier =
      is(token, 'VERB') &&
      ((says(token, /(?:ed|en|ing)$/) && modifiesNext) ||
        (end > first && says(token, /ing$/) && !is(next, 'DET', 'PRON')));
    const isDegree =
      is(token, 'ADV') && is(next, 'ADJ', 'VERB') && end === first && says(token, /ly$|^very$/);
    const joinsAdjectives =
      says(token, /^(?:,|and|or)$/) &&
      is(tokens[end - 1], 'ADJ') &&
      end === first + 1 &&
      is(next, 'ADJ') &&
      is(tokens[end + 2], 'NOUN', 'ADJ');
    const isQuote = says(token, /^["']$/) && (is(next, 'PROPN', 'NOUN', 'ADJ') || end > first);
    if (says(token, /^(?:due|next|last)$/) && end > first) break;
    if (says(token, HONORIFIC) && is(next, 'PROPN') && end > first) break;
    if (!(is(token, ...IN_NOUN_PHRASE) || isModifier || isDegree || joinsAdjectives || isQuote)) break;
  }
  return end === first ? start : end;
}

export const phraseAt = (tokens: readonly Token[], start: number): Token[] =>
  tokens.slice(start, endOfNounPhrase(tokens, start));

/** The word that a noun phrase is about: "trip" in "our trip to the farm". */
export function headOf(tokens: readonly Token[]): Token | undefined {
  const end = endOfNounPhrase(tokens, 0);
  return tokens[Math.max(0, end - 1)];
}

export const isFamily = (token?: Token): boolean => is(token, 'WHO') || FAMILY.has(token?.word ?? '');
export const isPerson = (token?: Token): boolean => is(token, 'WHO') || PEOPLE.has(token?.word ?? '');
export const isSchool = (token?: Token): boolean => SCHOOL.has(token?.word ?? '');
export const isNamedPerson = (tokens: readonly Token[]): boolean =>
  says(tokens[0], HONORIFIC) && isCapitalised(tokens[1]);

export function trim(
  tokens: readonly Token[],
  leading: (token: Token) => boolean,
  trailing = leading,
): Token[] {
  const first = tokens.findIndex((token) => !leading(token));
  return first < 0 ? [] : tokens.slice(first, tokens.findLastIndex((token) => !trailing(token)) + 1);
}

export function takeUntil(
  tokens: readonly Token[],
  stops: (token: Token, index: number) => boolean,
): Token[] {
  const end = tokens.findIndex(stops);
  return tokens.slice(0, end < 0 ? undefined : end);
}

import type { Clause } from '../grammar/clauses.ts';
import { is, says, wordsOf } from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import { remembered } from '../remembered.ts';
import { needIn } from './needs.ts';
import { plain, type Request } from './request.ts';
import { requestsIn } from './requests.ts';
import { thingsAlongside, thingsFrom } from './things.ts';

const DENIES = /\b(?:not|no|cannot|unable)\b|n't\b/i;
const HANDS_IT_OVER = /\b(?:(?:send|return|bring|hand) (?:it|them|this|these)|reach us)\b/;

function requestsOfClause(clause: Clause, isDenied: boolean): Request[] {
  const asked = requestsIn(clause);
  const requests = asked.length > 0 ? asked : needIn(clause, isDenied);
  const handsOver = requests.some(({ isPlain }) => isPlain) || HANDS_IT_OVER.test(wordsOf(clause.tokens));
  return handsOver ? [...requests, plain(thingsAlongside(clause.tokens))] : requests;
}

const requestsOf = remembered(({ clauses, text }: Sentence): Request[] =>
  clauses.flatMap((clause, index) => {
    // "Full uniform please" is one request, though it is cut in two.
    const isPleaded =
      clause.verb < 0 &&
      clause.link !== '(' &&
      /^please(?: ,|$)/.test(wordsOf(clauses[index + 1]?.tokens ?? []));
    const last = clause.tokens.findLastIndex((token) => is(token, 'DATE') || says(token, /^[-–—:]$/));
    const comma = last < 0 ? -1 : clause.tokens.findLastIndex((token, at) => at > last && token.word === ',');
    return isPleaded
      ? [plain(thingsFrom(clause.tokens.slice(Math.max(comma, last) + 1)))]
      : requestsOfClause(clause, DENIES.test(text));
  }),
);

/** The things that a sentence asks for. */
export const itemsAskedIn = (sentence: Sentence): string[] => [
  ...new Set(requestsOf(sentence).flatMap(({ things }) => things)),
];

/** It asks in so many words, and would mean the same anywhere in a letter. */
export const asksPlainly = (sentence: Sentence): boolean =>
  requestsOf(sentence).some(({ things, isPlain }) => isPlain && things.length > 0);

export const isDaily = (text: string): boolean =>
  /\b(?:daily|(?:each|every) (?:day|morning)|everyday|all week)\b/i.test(text);

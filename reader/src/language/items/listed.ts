import { is, says, takeUntil } from '../grammar/phrases.ts';
import { parse, splitSentences, type Sentence } from '../grammar/sentences.ts';
import type { Token } from '../grammar/tokens.ts';
import { tellsOfStart } from '../starts.ts';
import { itemsAskedIn } from './asked.ts';
import { labelOf, thingsFrom } from './things.ts';

const NOT_A_LIST =
  /^\W*(?:no|none|nil|nothing|n\/a|not|see|as above|provided|supplied|tb[acd])\b|\b(?:provided|supplied|not (?:needed|required|allowed))\W*$/i;
const ENDS_THING = /^(?:[,;•·+&]|and|plus)$/;
const QUALIFIES =
  /^(?:for|to|if|that|which|so|in|on|at|from|by|as|needed|required|please|daily|each|every|[-–—:.!])$/;
const OPENS_WITH_REQUEST = /^(?:please|bring|wear|send|come|dress|remember|don't|do not)\b/i;
const OPENS_THING =
  /^(?:an?|own|your|\d|one|two|three|old|spare|empty|small|large|named|packed|warm|clean|white|pe)$/;

function splitList(tokens: readonly Token[]): Token[][] {
  const things: Token[][] = [[]];
  let depth = 0;
  tokens.forEach((token, index) => {
    depth += Number(token.text === '(');
    const joinsColours =
      says(token, /^(?:and|&)$/) &&
      is(tokens[index - 1], 'ADJ') &&
      things.at(-1)?.length === 1 &&
      is(tokens[index + 1], 'ADJ', 'NOUN') &&
      is(tokens[index + 2], 'NOUN') &&
      !says(tokens[index - 1], /s$/);
    if (depth === 0 && says(token, ENDS_THING) && !joinsColours) things.push([]);
    else if (depth === 0) things.at(-1)?.push(token);
    depth = Math.max(0, depth - Number(token.text === ')'));
  });
  return things;
}

function listedThing(tokens: Token[], position: number): string[] {
  const [first] = tokens;
  const isRemark =
    position > 0 &&
    (says(first, /^(?:any|if|not|no|all|please|etc|e\.g\.|with|in|for)$/) ||
      (says(first, /[^b]ed$/) && (tokens.length === 1 || is(tokens[1], 'ADP'))));
  if (!first || isRemark || is(first, 'DATE', 'TIME', 'WHO')) return [];
  const kept = says(first, /^something$/)
    ? tokens
    : takeUntil(tokens, (token, index) => index > 0 && (says(token, QUALIFIES) || is(token, 'TIME', 'DATE')));
  return [labelOf(kept)].filter((label) => /\p{L}{2}|[$£€¥]\d|\d[pc]/u.test(label));
}

function itemsInListing(sentence: Sentence): string[] {
  const {
    text,
    tokens,
    times,
    clauses: [main],
  } = sentence;
  const givesHour = times.length > 0 && tellsOfStart(text) && splitList(tokens).length === 1;
  if (!main || NOT_A_LIST.test(text) || (givesHour && !OPENS_WITH_REQUEST.test(text))) return [];
  if (says(tokens[0], /^something$/)) return listedThing(tokens, 0);
  const asked = itemsAskedIn(sentence);
  const isProse =
    (is(main.tokens[main.verb], 'AUX') && !says(main.tokens[main.verb - 1], /^that$/)) ||
    main.subject.some((token) => says(token, /^(?:we|i|you|they|it)$/));
  const isSentence = isProse || OPENS_WITH_REQUEST.test(text) || (asked.length > 0 && main.verb >= 0);
  return isSentence ? asked : splitList(tokens).flatMap(listedThing);
}

/** The things in text that is known to list them, such as a cell under "Bring" or a bullet of a packing list. */
export const itemsListedIn = (text: string): string[] =>
  splitSentences(text).map(parse).flatMap(itemsInListing);

/** A remark that is only a list of things, such as "Gumboots, raincoat". Places and people are no such list. */
export function itemsIfBareList({ clauses, tokens }: Sentence): string[] {
  const isSomethingElse = (token: Token, index: number): boolean =>
    is(token, 'TIME', 'DATE', 'WHO') ||
    says(token, /^(?:no|not|only|welcome|closed|online|all|everyone)$/) ||
    (index > 0 && is(token, 'PROPN') && /^[^-]*[a-z][^-]*$/.test(token.text));
  if (tokens.some(isSomethingElse) || clauses.some((clause) => is(clause.tokens[clause.verb], 'AUX')))
    return [];
  const things = splitList(tokens);
  const isList = things.length > 1 || says(tokens[0], OPENS_THING);
  return isList && thingsFrom(things[0] ?? []).length > 0 ? things.flatMap(listedThing) : [];
}

import { is, says, takeUntil } from '../grammar/phrases.ts';
import { parse, splitSentences, type Sentence } from '../grammar/sentences.ts';
import { MONEY, type Token } from '../grammar/tokens.ts';
import { thingsAskedIn } from './requests.ts';
import { labelOf, thingsFrom } from './things.ts';

const NOT_A_LIST =
  /^\W*(?:no|none|nil|nothing|n\/a|not|see|as above|provided|supplied|tb[acd])\b|\b(?:provided|supplied|not (?:needed|required|allowed))\W*$/i;
const ENDS_THING = /^(?:[,;•·+&]|and|plus)$/;
const QUALIFIES =
  /^(?:for|to|if|that|which|so|in|on|at|from|by|as|needed|required|please|daily|each|every|[-–—:.!])$/;
const EVERY_DAY = /\b(?:daily|(?:each|every) (?:day|morning)|everyday|all week)\b/i;

/** The things that a sentence asks for. */
export const itemsAskedIn = (sentence: Sentence): string[] => sentence.clauses.flatMap(thingsAskedIn);

export const isDaily = (text: string): boolean => EVERY_DAY.test(text);

function splitList(tokens: readonly Token[]): Token[][] {
  const things: Token[][] = [[]];
  let depth = 0;
  tokens.forEach((token, index) => {
    depth += Number(token.text === '(');
    const joinsColours =
      says(token, /^(?:and|&)$/) &&
      is(tokens[index - 1], 'ADJ') &&
      things.at(-1)?.length === 1 &&
      is(tokens[index + 1], 'ADJ');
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
      (tokens.length === 1 && says(first, /[^b]ed$/)));
  if (!first || isRemark || is(first, 'DATE', 'TIME', 'WHO')) return [];
  const kept = says(first, /^something$/)
    ? tokens
    : takeUntil(tokens, (token, index) => index > 0 && (says(token, QUALIFIES) || is(token, 'TIME', 'DATE')));
  return [labelOf(kept)].filter((label) => /[\p{L}\d]/u.test(label));
}

/** The things in text that is known to list them, such as a cell under "Bring" or a bullet of a packing list. */
export function itemsListedIn(text: string): string[] {
  return splitSentences(text).flatMap((printed) => {
    const sentence = parse(printed);
    if (NOT_A_LIST.test(sentence.text)) return [];
    const asked = itemsAskedIn(sentence);
    const [main] = sentence.clauses;
    const opensWithRequest = /^(?:please|bring|wear|send|come|dress|remember|don't|do not)\b/i.test(
      sentence.text,
    );
    const isProse =
      main !== undefined &&
      (is(main.tokens[main.verb], 'AUX') ||
        main.subject.some((token) => is(token, 'PRON') && token.word !== 'something'));
    if (opensWithRequest || isProse || (asked.length > 0 && main?.verb !== -1)) return asked;
    return splitList(sentence.tokens).flatMap(listedThing);
  });
}

/** A remark that is only a list of things, such as "Gumboots, raincoat". Places and people are no such list. */
export function itemsIfBareList({ clauses, tokens, audiences }: Sentence): string[] {
  const isBare =
    clauses.every(({ verb, tokens: words }) => verb < 0 || !is(words[verb], 'AUX')) && audiences.length === 0;
  const hasName = tokens
    .slice(1)
    .some((token) => is(token, 'PROPN') && /[a-z]/.test(token.text) && !token.text.includes('-'));
  const things = splitList(tokens);
  if (
    !isBare ||
    hasName ||
    tokens.some(
      (token) => is(token, 'TIME', 'DATE') || says(token, /^(?:no|not|only|welcome|closed|online)$/),
    )
  )
    return [];
  const isList = things.length > 1 || says(tokens[0], /^(?:an?|own|your|\d|one|two|three)$/);
  return isList && things.every((thing) => thingsFrom(thing).length > 0) ? things.flatMap(listedThing) : [];
}

const PAPERWORK = new RegExp(
  String.raw`${MONEY}|\b(?:forms?|slips?|payment|money|fees?|deposit|contribution)\b`,
  'iu',
);

/** It goes to the office by a deadline, rather than in the bag on the day. */
export const isPaperwork = (item: string): boolean => PAPERWORK.test(item);

/** What "it" or "this" stands for in "Please return it by Friday": a thing that the sentences before were about. */
export function itemsReferredTo(sentence: Sentence, earlier: readonly Sentence[]): string[] {
  const refersBack = sentence.tokens.some(
    (token, index) =>
      says(token, /^(?:it|them|this|these|they|one)$/) &&
      !is(sentence.tokens[index + 1], 'NOUN', 'PROPN', 'ADJ', 'DATE'),
  );
  if (!refersBack) return [];
  const clauses = [sentence, ...earlier.toReversed()].flatMap((before) => before.clauses);
  const own = new Set(itemsAskedIn(sentence));
  const named = clauses
    .flatMap((clause) => [...thingsAskedIn(clause), ...(clause.verb < 0 ? [] : thingsFrom(clause.subject))])
    .filter((thing) => !own.has(thing));
  const mentioned = clauses
    .flatMap(({ tokens }) =>
      tokens.flatMap((token, index) =>
        is(token, 'DET', 'MONEY') ? thingsFrom(tokens.slice(index)).slice(0, 1) : [],
      ),
    )
    .filter((thing) => !own.has(thing));
  const thing =
    named.find(isPaperwork) ??
    mentioned.find(isPaperwork) ??
    earlier.flatMap(({ clauses: [main] }) => thingsFrom(main?.subject ?? []))[0] ??
    named[0];
  return thing ? [thing] : [];
}

import { is, says, takeUntil } from '../grammar/phrases.ts';
import { parse, splitSentences, type Sentence } from '../grammar/sentences.ts';
import { MONEY, type Token } from '../grammar/tokens.ts';
import { needIn } from './needs.ts';
import { requestsIn, type Request } from './requests.ts';
import { labelOf, thingsFrom } from './things.ts';

const NOT_A_LIST =
  /^\W*(?:no|none|nil|nothing|n\/a|not|see|as above|provided|supplied|tb[acd])\b|\b(?:provided|supplied|not (?:needed|required|allowed))\W*$/i;
const ENDS_THING = /^(?:[,;•·+&]|and|plus)$/;
const QUALIFIES =
  /^(?:for|to|if|that|which|so|in|on|at|from|by|as|needed|required|please|daily|each|every|[-–—:.!])$/;
const EVERY_DAY = /\b(?:daily|(?:each|every) (?:day|morning)|everyday|all week)\b/i;

function requestsOf({ clauses, text }: Sentence): Request[] {
  return clauses.flatMap((clause) => {
    const requests = requestsIn(clause);
    return requests.length > 0 ? requests : needIn(clause, /\b(?:not|no|cannot|unable)\b|n't\b/.test(text));
  });
}

/** The things that a sentence asks for. */
export const itemsAskedIn = (sentence: Sentence): string[] => [
  ...new Set(requestsOf(sentence).flatMap(({ things }) => things)),
];

/** It asks in so many words, and would mean the same anywhere in a letter. */
export const asksPlainly = (sentence: Sentence): boolean =>
  requestsOf(sentence).some(({ things, isPlain }) => isPlain && things.length > 0);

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
      (tokens.length === 1 && says(first, /[^b]ed$/)));
  if (!first || isRemark || is(first, 'DATE', 'TIME', 'WHO')) return [];
  const kept = says(first, /^something$/)
    ? tokens
    : takeUntil(tokens, (token, index) => index > 0 && (says(token, QUALIFIES) || is(token, 'TIME', 'DATE')));
  return [labelOf(kept)].filter((label) => /\p{L}{2}|[$£€¥]\d|\d[pc]/u.test(label));
}

/** The things in text that is known to list them, such as a cell under "Bring" or a bullet of a packing list. */
export function itemsListedIn(text: string): string[] {
  return splitSentences(text).flatMap((printed) => {
    const sentence = parse(printed);
    if (NOT_A_LIST.test(sentence.text)) return [];
    const asked = itemsAskedIn(sentence);
    const [main] = sentence.clauses;
    if (/^something\b/i.test(sentence.text)) return listedThing(sentence.tokens, 0);
    const opensWithRequest = /^(?:please|bring|wear|send|come|dress|remember|don't|do not)\b/i.test(
      sentence.text,
    );
    const isProse =
      main !== undefined &&
      (is(main.tokens[main.verb], 'AUX') ||
        main.subject.some((token) => says(token, /^(?:we|i|you|they|it)$/)));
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
  const isList =
    things.length > 1 ||
    says(
      tokens[0],
      /^(?:an?|own|your|\d|one|two|three|old|spare|empty|small|large|named|packed|warm|clean|white|pe)$/,
    );
  return isList && thingsFrom(things[0] ?? []).length > 0 ? things.flatMap(listedThing) : [];
}

const PAPERWORK = new RegExp(
  String.raw`${MONEY}|\b(?:forms?|slips?|payment|money|fees?|deposit|contribution)\b`,
  'iu',
);

/** It goes to the office by a deadline, rather than in the bag on the day. */
export const isPaperwork = (item: string): boolean => PAPERWORK.test(item);

/** What "it" or "this" stands for in "Please return it by Friday": a thing that the sentences before were about. */
export function itemsReferredTo(sentence: Sentence, earlier: readonly Sentence[]): string[] {
  const own = itemsAskedIn(sentence);
  const refersBack = sentence.tokens.some(
    (token, index) =>
      says(token, /^(?:it|them|this|these|they|one|yours)$/) &&
      !is(sentence.tokens[index + 1], 'NOUN', 'PROPN', 'ADJ', 'DATE'),
  );
  if (own.length > 0 && !(refersBack && says(sentence.tokens[0], /^(?:this|these)$/))) return [];
  const nearestFirst = [sentence, ...earlier.toReversed()];
  const mentioned = nearestFirst.flatMap(({ tokens }) =>
    tokens.flatMap((token, index) =>
      index === 0 || is(token, 'DET', 'MONEY') ? thingsFrom(tokens.slice(index)).slice(0, 1) : [],
    ),
  );
  const subjects = earlier.flatMap(({ clauses: [main] }) =>
    main && main.verb >= 0 ? thingsFrom(main.subject) : [],
  );
  const isOpen = refersBack || /\bthe (?:\w+ )?(?:deadline|cut-off|closing date) is/i.test(sentence.text);
  const others = (things: string[]): string[] => things.filter((thing) => !own.includes(thing));
  const thing =
    others([...earlier.flatMap(itemsAskedIn), ...mentioned]).find(isPaperwork) ??
    (isOpen ? others([...earlier.flatMap(itemsAskedIn), ...subjects, ...mentioned])[0] : undefined);
  if (thing && isOpen) return [thing];
  // With no verb of asking, as in "Photo orders to Sue by Friday", the thing is what the sentence opens with.
  const [main] = sentence.clauses;
  const closes =
    /\b(?:clos|end|open|start|begin|rsvp|arriv|registration|last day)/i.test(sentence.text) &&
    !/^payment/i.test(sentence.text);
  const isDoer =
    main && is(main.tokens[main.verb], 'VERB') && is(main.tokens[main.verb + 1], 'DET', 'NOUN', 'PRON');
  return main && !closes && !isDoer && own.length === 0
    ? thingsFrom(main.verb < 0 ? main.tokens : main.subject)
    : [];
}

/** "Payment" says nothing more where another item gives the sum. */
export function withoutRepeatedPayment(items: string[]): string[] {
  const hasSum = items.some((item) => new RegExp(MONEY, 'u').test(item));
  return items.filter((item) => !(hasSum && /^(?:payment|money|cost)$/.test(item)));
}

/** An item without a sum that may have been misread: "$85 deposit" becomes "deposit". */
export const withoutSum = (item: string): string =>
  item.replace(new RegExp(`(?:of )?${MONEY}`, 'u'), '').trim() || 'payment';

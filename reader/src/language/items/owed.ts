/** What a deadline wants, where its own sentence does not ask for it by name. */
import { is, says } from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import { itemsAskedIn } from './asked.ts';
import { isPaperwork } from './paperwork.ts';
import { thingsFrom } from './things.ts';

const STANDS_FOR_THING = /^(?:it|them|this|these|they|one|yours)$/;
const NAMES_NO_THING = /\bthe (?:\w+ )?(?:deadline|cut-off|closing date) is|\blink\b.*\bclose/i;
const NAMES_IT_AFTER = /\b(?:last|closing) date for (?:\w+ of )?(?:the )?(.{3,40}?) is\b/i;
const OWES_NOTHING = /^(?!payment).*\b(?:clos|end|open|start|begin|rsvp|arriv|registration|last day)/i;

const mentionedIn = ({ tokens }: Sentence): string[] =>
  tokens.flatMap((token, index) =>
    index === 0 || is(token, 'DET', 'MONEY', 'NUM') || (is(token, 'NOUN') && is(tokens[index - 1], 'VERB'))
      ? thingsFrom(tokens.slice(index)).slice(0, 1)
      : [],
  );

const subjectOf = ({ clauses: [main] }: Sentence): string[] =>
  main && main.verb >= 0 ? thingsFrom(main.subject) : [];

/** What "it" stands for in "Please return it by Friday". Paperwork is likeliest, and then whatever was asked for. */
function thingReferredTo(
  sentence: Sentence,
  pronoun: number,
  before: readonly Sentence[],
): string | undefined {
  const own = itemsAskedIn(sentence);
  const isNew = (thing: string): boolean => !own.some((other) => other.includes(thing));
  const asked = before.flatMap(itemsAskedIn).filter(isNew);
  const beside = mentionedIn({ ...sentence, tokens: sentence.tokens.slice(0, Math.max(0, pronoun)) }).filter(
    isNew,
  );
  const mentioned = [...beside, ...before.flatMap(mentionedIn).filter(isNew)];
  return (
    [...asked, ...mentioned].find(isPaperwork) ??
    [...asked, ...beside, ...before.flatMap(subjectOf), ...mentioned][0]
  );
}

/** With no verb of asking, as in "Photo orders to Sue by Friday", the thing is what the sentence opens with. */
function openingThings({ text, clauses: [main] }: Sentence): string[] {
  const [, named] = NAMES_IT_AFTER.exec(text) ?? [];
  if (named) return [named];
  if (/^\p{L}+ due$/u.test(text)) return [text.toLowerCase().replace(/ due$/, '')];
  if (!main || OWES_NOTHING.test(text)) return [];
  const isDoer = is(main.tokens[main.verb], 'VERB') && is(main.tokens[main.verb + 1], 'DET', 'NOUN', 'PRON');
  return isDoer ? [] : thingsFrom(main.verb < 0 ? main.tokens : main.subject);
}

/** `before` holds the sentences that lead up to it, nearest first. */
export function itemsOwedIn(sentence: Sentence, before: readonly Sentence[]): string[] {
  const { text, tokens } = sentence;
  const asksByName = itemsAskedIn(sentence).length > 0;
  const pronoun = tokens.findIndex(
    (token, index) => says(token, STANDS_FOR_THING) && !is(tokens[index + 1], 'NOUN', 'PROPN', 'ADJ', 'DATE'),
  );
  if ((asksByName && pronoun !== 0) || /\blet (?:the )?\w+ know\b/.test(text)) return [];
  const thing = (pronoun >= 0 || NAMES_NO_THING.test(text)) && thingReferredTo(sentence, pronoun, before);
  return thing ? [thing] : asksByName ? [] : openingThings(sentence);
}

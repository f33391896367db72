import type { DateMention } from './dates/types.ts';
import { eventDatesIn } from './events.ts';
import type { Clause } from './grammar/clauses.ts';
import { is, print, says } from './grammar/phrases.ts';
import type { Sentence } from './grammar/sentences.ts';
import { textAfter } from './spans.ts';
import { standingOf } from './standing/index.ts';

/** The part of a sentence that tells of one date. */
interface Piece {
  printed: string;
  /** With the subject that it shares with the piece before: "We reopen on 4 January". */
  text: string;
}

const JOINT = /^(?:[,;(|•·]|and|or|but|then|with|while|followed|before)$/;
const LEADING_JOINTS = /^(?:[\s,;(]|and\b|or\b|but\b|then\b|with\b|followed by\b)+/;
const TRAILING_JOINTS = /(?<![\s,;(])(?:[\s,;(]|\b(?:and|but|so)\b){1,8}$/;

/** Where the words about one date give way to those about the next; nowhere in a plain list of dates. */
function cutBetween({ tokens, clauses }: Sentence, first: DateMention, second: DateMention): number[] {
  // A bracket that closes before the second date is about the first.
  const bracket = tokens.findLast(
    ({ text, start }) => text === ')' && start > first.end && start < second.start,
  );
  const between = tokens.filter(({ start }) => start >= (bracket?.end ?? first.end) && start < second.start);
  if (bracket) return [between.find((token) => says(token, JOINT))?.start ?? bracket.end];
  if (
    between.every((token) => is(token, 'PUNCT', 'CCONJ')) &&
    !clauses.some((clause) => clause.subject[0]?.start === second.start)
  )
    return [];
  const joints = between.filter((token) => says(token, JOINT));
  const joint =
    joints.find(({ word }) => word === ';') ??
    between.find((token) => clauses.some((clause) => clause.tokens[0] === token)) ??
    [between.at(-1), ...joints].find((token) => says(token, /^(?:and|or)$/)) ??
    joints.at(-1);
  const ownTime = between.slice(0, 2).find((token) => is(token, 'TIME'));
  return [joint?.start ?? ownTime?.end ?? first.end];
}

/** "Talks run from 3pm, and booking closes on Monday": the hour is the event's, and only the date is the deadline's. */
function cutBeforeDeadline(sentence: Sentence, date: DateMention): number[] {
  const [first, second] = sentence.clauses;
  const isDue = standingOf(sentence).isDeadline || /\bcloses?\b/.test(sentence.text);
  const standsApart = second?.link === 'and' && !second.continues && second.subject.length > 0;
  const isDated = second?.tokens.some(({ start }) => start === date.start);
  return isDue &&
    standsApart &&
    isDated &&
    first?.tokens.some((token) => is(token, 'TIME')) &&
    second.tokens[0]
    ? [second.tokens[0].start]
    : [];
}

function cutsIn(sentence: Sentence): number[] {
  const [first, ...others] = eventDatesIn(sentence);
  if (!first) return [];
  if (others.length === 0) return cutBeforeDeadline(sentence, first);
  const isDiary =
    [first, ...others].every((date) => /^ ?[-–—:] \p{L}/u.test(textAfter(sentence.text, date))) ||
    (sentence.tokens.slice(0, 2).some(({ start }) => start === first.start) &&
      sentence.clauses.every(({ verb }) => verb < 0));
  return others.flatMap((date, index) =>
    isDiary ? [date.start] : cutBetween(sentence, others[index - 1] ?? first, date),
  );
}

/** The subject, and any "will", that a clause takes from the one before it. */
function sharedLead({ tokens, verb, subject, continues }: Clause): string {
  if (subject !== continues?.subject) return '';
  const modal = continues.tokens.filter(
    (token, at) => at === continues.verb && says(token, /^(?:will|'ll)$/),
  );
  return print([...subject, ...(is(tokens[verb], 'AUX') ? [] : modal)]);
}

/** Cuts a sentence that dates several things into one piece for each. */
export function splitByDate(sentence: Sentence): Piece[] {
  const cuts = cutsIn(sentence);
  return [0, ...cuts].map((start, index) => {
    const end = cuts[index] ?? sentence.text.length;
    const printed = sentence.text.slice(start, end).replace(LEADING_JOINTS, '').replace(TRAILING_JOINTS, '');
    const clause = sentence.clauses.find(
      ({ tokens: [first] }) => first && first.start >= start && first.start < end,
    );
    const lead =
      index > 0 && clause && printed.startsWith(clause.tokens[0]?.text ?? '') ? sharedLead(clause) : '';
    const stop = index < cuts.length && sentence.text.endsWith('.') && !printed.endsWith('.') ? '.' : '';
    return { printed, text: `${lead} ${printed}${stop}`.trim() };
  });
}

import type { DateMention } from '../dates/types.ts';
import { anyOf, textBefore } from '../spans.ts';

const SETS_LIMIT = anyOf(
  /\b(?:by|until|up to|(?<!\b(?:day|night|week) )before|not? later than|due(?: back| in)?(?: on)?)\W*$/,
  /\b(?:deadline\b[^.]{0,25}|(?:closing|last) date\b[^.]{0,38}|(?:dropped|left|accepted|brought)\b.{0,30}(?:through|after))\W*$/,
);
/** As in "by noon on the 5th". */
const HOUR_OF_LIMIT =
  /(?: the)?(?: (?:end of (?:the )?(?:school )?day|morning of|noon|[\d.:]+ ?[ap]\.?m\.?),?(?: on)?)? $/i;
const NAMES_DEADLINE = anyOf(
  /\b(?:due(?! to (?!m[rsi]|your|the office))|deadline|cut-off|closing date|payable|last day to|(?:need|drop) (?:it|them|this|these))\b/,
  /\b(?:payment|booking|order|registration|application|sign-up|link|entrie)s?\b.{0,30}\bcloses?\b/,
  /\b(?:to be paid|(?:be|please) (?:return|submit|hand|turn)(?:ed|ted)?)\b/,
);

export const namesDeadline = (label: string): boolean =>
  NAMES_DEADLINE.test(label) || /\b(?:by|before)(?: when)?$/i.test(label);

export const setsDeadline = (text: string, dates: DateMention[]): boolean =>
  NAMES_DEADLINE.test(text) ||
  dates.some(
    (date) => date.form === 'days' && SETS_LIMIT.test(textBefore(text, date).replace(HOUR_OF_LIMIT, '')),
  );

import { isPast } from './grammar/clauses.ts';
import type { Sentence } from './grammar/sentences.ts';

import { anyOf } from './spans.ts';

const NEWS = anyOf(
  /\b(?:will|going to|off to|are \w+ing|look(?:ing)? forward|invited?|join us|with an?)\b|'ll\b|'re\b|!$/,
  /\b(?:planning|putting on|hosting|holding|having|booked|arranged|organi[sz]ed|offered|promised|agreed)\b/,
  /\b(?:coming|approaching|(?:almost|nearly) here|on (?:their|its) way|is back|there is|time (?:for|to)|is our|our turn)\b/,
);
const PLEASANTRY =
  /\b(?:thank(?!sgiving)|congrat|well done|hope|hello|welcome back|happy new|apolog|sorry|believe|greetings)/i;

/** It greets, thanks or looks back. */
export const isChat = ({ text, clauses }: Sentence): boolean =>
  PLEASANTRY.test(text) || clauses.every(isPast);

/** It announces something. */
export const looksAhead = (sentence: Sentence): boolean => NEWS.test(sentence.text) && !isChat(sentence);

import { isPast } from './grammar/clauses.ts';
import type { Sentence } from './grammar/sentences.ts';

const NEWS =
  /\b(?:will|going to|off to|planning|putting on|hosting|holding|having|booked|arranged|organi[sz]ed|offered|promised|agreed|coming|invited?|join us|look(?:ing)? forward|there is|time (?:for|to)|with an?|is our|our turn|(?:almost|nearly) here|is back|approaching|on (?:their|its) way|are \w+ing)\b|'ll\b|'re\b|!$/i;
const PLEASANTRY =
  /\b(?:thank|congrat|well done|hope|hello|welcome back|happy new|apolog|sorry|believe|greetings)/i;

/** It greets, thanks or looks back. */
export const isChat = ({ text, clauses }: Sentence): boolean =>
  PLEASANTRY.test(text) || clauses.every(isPast);

/** It announces something. */
export const looksAhead = (sentence: Sentence): boolean => NEWS.test(sentence.text) && !isChat(sentence);

/** Small turns of phrase that tie a sentence to the ones around it. */

import { headOf, isFamily } from './grammar/phrases.ts';
import type { Sentence } from './grammar/sentences.ts';

export const speaksOfChildren = ({ clauses }: Sentence): boolean =>
  clauses.some(({ subject }) => isFamily(headOf(subject)));
/** "For the concert, ..." says for itself which event it is about. */
export const namesItsOccasion = (text: string): boolean => /^(?:for|at|during) (?:the|our)\b/i.test(text);
export const goesOnAboutThem = (text: string): boolean =>
  /^(?:[\w']+,? ){0,8}(?:they|their|she|he|it)\b|^(?:this|these) (?:is|are|will|has|take)/i.test(text);
export const speaksOfThatDay = (text: string): boolean =>
  /\b(?:on|for) th(?:at|e) day\b(?! of)|\bthat (?:day|morning)\b/i.test(text);
export const speaksOfEachDay = (text: string): boolean =>
  /\b(?:both|each)(?: of th\w+)? (?:day|morning|night|evening|date)/i.test(text);
export const givesNewDate = (text: string): boolean =>
  /\b(?:instead|now|new date|re-?(?:book|schedul|arrang)\w*|moved)\b/i.test(text);
export const speaksOfDate = (text: string): boolean => /\b(?:date|day)\b/i.test(text);
export const limitsAudience = (text: string): boolean =>
  /\bonly\b|^for\b|\b(?:open|closed|offered) to\b|\b(?:is|are) for\b|\b(?:to|will) (?:attend|take part|be taking part)\b/i.test(
    text,
  );
export const setsLimit = (text: string): boolean => /\b(?:by|before)\b/i.test(text);
/** A list of things that says more than their names. */
export const qualifiesThings = (text: string): boolean => /[(.]|\b(?:for|if|no|with)\b/i.test(text);
export const spansTime = (printed: string): boolean => /\d.*(?:[-–~]|to).*\w/.test(printed);
/** A heading that asks for something is a sentence in large print. */
export const isRequest = (text: string): boolean =>
  /^(?:.*[.!] )?(?:please )?(?:bring|wear)\b.{8}/i.test(text) && !/ (?:Day|Week)$/.test(text);
export const isDateToCome = (text: string): boolean =>
  /^(?:dates? )?\W*(?:tb[acd]|to be \w+)\W*$/i.test(text);
export const mayHoldDate = (text: string): boolean => /\d|days?\b|tomorrow/i.test(text);
export const numbersWeek = (text: string): boolean =>
  /\bweek \d|^week (?:of|commencing|beginning)\b[^a-z]*(?:\w+\W+){0,5}\w*$/i.test(text);

const BARE_DAY =
  /^(?<day>\d\d?(?:st|nd|rd|th)?(?:\s?[-–&,]\s?\d\d?(?:st|nd|rd|th)?)*)(?:\s*[-–—:]\s*|\s+)(?<rest>\p{Lu}.*)$/u;

/** "19th - Skate Night", as it stands under a month's name. */
export function splitBareDay(text: string): { day: string; rest: string } | undefined {
  const { day, rest } = BARE_DAY.exec(text)?.groups ?? {};
  return day && rest ? { day, rest } : undefined;
}
export const endsInTurningPoint = (title: string): boolean => / (?:begin|start)s?$/.test(title);
/** On such a day, the hour that matters is the one at which school ends. */
export const namesShortDay = (text: string): boolean =>
  /\b(?:(?:last|half|minimum|short)[- ]day|early (?:dismissal|release|finish|closure)|end of term|term ends|break up)\b/i.test(
    text,
  );
/** A deadline with nothing to hand in. */
export const onlySignsUp = (text: string): boolean =>
  /\b(?:sign[- ]up|register|rsvp|book(?:ing)?|let \w+ know)\b/i.test(text);
/** It speaks to the reader, where another sentence would only state a rule. */
export const tellsReaderToBring = (text: string): boolean => /\b(?:please|bring|wear|send)\b/i.test(text);

/** Small turns of phrase that tie a sentence to the ones around it, or tell what job it does. */
import { headOf, isFamily } from './grammar/phrases.ts';
import type { Sentence } from './grammar/sentences.ts';

const cue =
  (pattern: RegExp) =>
  (text: string): boolean =>
    pattern.test(text);

/** "For the concert, ..." says for itself which event it is about. */
export const namesItsOccasion = cue(/^(?:for|at|during) (?:the|our)\b/i);
export const goesOnAboutThem = cue(
  /^(?:[\w']+,? ){0,8}(?:they|their|she|he|it)\b|^(?:this|these) (?:is|are|will|has|take)/i,
);
/** It is about "the" something, which has come up before. */
export const isDefinite = cue(/^The (?!school|nursery|cent|last|first)[a-z]+ (?:is|will)\b/);
export const speaksOfChildren = ({ clauses }: Sentence): boolean =>
  clauses.some(({ subject }) => isFamily(headOf(subject)));
export const speaksOfThatDay = cue(/\b(?:on|for) th(?:at|e) day\b(?! of)|\bthat (?:day|morning)\b/i);
export const speaksOfEachDay = cue(
  /\b(?:both|each)(?: of th\w+| \w+(?<!school))? (?:day|morning|night|evening|date)/i,
);
export const speaksOfDate = cue(/\b(?:date|day)\b/i);
export const givesEnd = cue(/\b(?:until|till|through|thru)\b/i);
export const givesNewDate = cue(
  /\b(?:instead|now|(?:new|correct) date|re-?(?:book|schedul|arrang)\w*|moved)\b/i,
);

export const limitsAudience = cue(
  /\bonly\b|^for\b|\b(?:open|closed|offered) to\b|\b(?:is|are) for\b|\b(?:to|will) (?:attend|take part|be taking part)\b/i,
);
export const setsLimit = cue(/\b(?:by|before)\b/i);
/** A deadline with nothing to hand in. */
export const onlySignsUp = cue(/\b(?:sign[- ]up|register|rsvp|book(?:ing)?|let (?:the )?\w+ know)\b/i);
/** A list of things that says more than their names. */
export const qualifiesThings = cue(/[(.]|\b(?:for|if|no|with)\b/i);
/** A heading that asks for something is a sentence in large print. */
export const isRequest = cue(/^(?!.* (?:Day|Week)$)(?:.*[.!] )?(?:please )?(?:bring|wear)\b.{8}/i);
/** It speaks to the reader, where another sentence would only state a rule. */
export const tellsReaderToBring = cue(/\b(?:please|bring|wear|send)\b/i);

export const mayHoldDate = cue(/\d|days?\b|tomorrow/i);
export const recursMonthly = cue(/(?:\d(?:st|nd|rd|th)|day) of (?:each|every) month\b/i);
export const leadsIntoDate = cue(/(?:[-–—,&(]|\b(?:on|by|from|to|until|and|or|is|due|the))$/i);
export const isDateToCome = cue(/^(?:dates? )?\W*(?:tb[acd]|to be \w+)\W*$/i);
export const spansTime = cue(/(?:[-–~]|to|till?) ?\w/);
/** "Week 3", "Week of October 11-15". */
export const namesWeek = cue(/\bweek \d|^week (?:of|commencing|beginning) .{0,30}$/i);
/** On such a day, the hour that matters is the one at which school ends. */
export const namesShortDay = cue(
  /\b(?:(?:last|half|minimum|short)[- ]day|early (?:dismissal|release|finish|closure)|end of term|term ends|break up)\b/i,
);
export const endsInTurningPoint = cue(/ (?:begin|start)s?$/);

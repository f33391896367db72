/** Wording that leaves a date open, withdraws it, or holds it in reserve. */
import { anyOf } from '../spans.ts';

const UNCONFIRMED = anyOf(
  /\bT\.?B\.?[ACD]\b|\b(?:provisional|tentative)(?:ly)?\b|\bpencill?ed in\b|\bsubject to confirmation\b/,
  /\bto be (?:confirmed|announced|determined|decided|advised|arranged|scheduled|finali[sz]ed)\b/,
  // "The date will follow"
  /\b(?:date|day)s?\b[^.]{0,30}\b(?:to follow|to come|coming soon|will follow|yet to be|pending|undecided)/,
  /\b(?:date|day)s?\b[^.]{0,30}\bnot (?:yet )?(?:been )?(?:set|fixed|known|decided|confirmed)/,
  /\b(?:date|day)s?\b[^.]{0,30}\b(?:will|to) be (?:\w+ )?(?:informed|announced|confirmed|shared|sent|notified|given|set|communicated|advised|fixed)/,
  // "We have yet to fix a date"
  /(?:n't|\bnot|\byet to|\bstill to|waiting)\b[^.]{0,25}\b(?:a|the|new|exact|firm) (?:date|day(?= yet))/,
  /\b(?:(?:once|when|as soon as) we|let you know|will (?:confirm|announce|send|share|advise))\b[^.]{0,25}\b(?:a|the|new|exact|firm) date/,
  /\bno date (?:yet|has)\b/,
);
const OPEN_DETAIL = /\b(?:venue|location|place|cost|price|theme|menu)\W+(?:is )?(?:tb[acd]|to be)/i;
const CANCELS = anyOf(
  /\b(?:cancell?ed|call(?:ed)? off|(?:to|must) cancel)\b/,
  /\b(?:(?<!could )not|cannot|can't|won't|no longer|unable) (?:now |be |to )?(?:go(?:ing)? ahead|tak(?:e|ing) place|running|happening|hold)\b/,
);
const HEDGES_WHAT_FOLLOWS = /\b(?:not|never|n't|if|may (?:be|have|need)|might|could|unless)\b[^.,]{0,25}$/i;
const POSTPONES = /\b(?:postponed|put off|will be re-?(?:scheduled|arranged))\b/i;
const FALLBACK = anyOf(
  /\b(?:rain(?:-?out)?|snow|reserve|back-?up|postponement|alternat(?:e|ive)|contingency|wet[- ]weather|fall-?back)[- ](?:date|day)\b(?! make)/,
  /\((?:reserve|back-?up|rain)\b|(?<=on the )make-?up (?:date|day)\b|\bin (?:the )?(?:case|event) of\b/,
  /\b(?:if|should) (?:it|the (?:weather|field|ground)|wet|rain\w*|there is (?:rain|snow)|we (?:have|need) to)\b/,
);

/** The notice says that something is not settled. */
export const isUnconfirmed = (text: string): boolean => UNCONFIRMED.test(text);
/** It is the day that is open, and not just the place or the price. */
export const isDayUnconfirmed = (text: string): boolean => isUnconfirmed(text) && !OPEN_DETAIL.test(text);

/** Where the words about a reserve date begin. */
export const startOfFallback = (text: string): number => FALLBACK.exec(text)?.index ?? Infinity;
export const namesFallback = (text: string): boolean => FALLBACK.test(text);

export function cancels(text: string): boolean {
  const cue = CANCELS.exec(text);
  return (
    cue !== null &&
    !HEDGES_WHAT_FOLLOWS.test(text.slice(0, cue.index)) &&
    !namesFallback(text) &&
    !/\bwill be held\b/.test(text)
  );
}

export const postpones = (text: string): boolean =>
  POSTPONES.test(text) && !namesFallback(text) && !/\b(?:may (?:be|have|need)|might|could|if)\b/i.test(text);

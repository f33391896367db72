import type { DateMention } from './dates/types.ts';
import { isPast, type Clause } from './grammar/clauses.ts';
import type { Sentence } from './grammar/sentences.ts';
import { textAfter, textBefore } from './spans.ts';

const UNCONFIRMED =
  /\bT\.?B\.?[ACD]\b|\bto be (?:confirmed|announced|determined|decided|advised|arranged|scheduled|finali[sz]ed)\b|\b(?:provisional|tentative)(?:ly)?\b|\bpencill?ed in\b|\bsubject to confirmation\b/i;
const DATE_TO_COME =
  /\b(?:date|day)s?\b[^.]{0,30}\b(?:to follow|to come|coming soon|(?:will|to) be (?:\w+ )?(?:informed|announced|confirmed|shared|sent|notified|given|set|communicated|advised|fixed)|will follow|not (?:yet )?(?:been )?(?:set|fixed|known|decided|confirmed)|yet to be|pending|undecided)|\b(?:n't|not|yet to|still to|waiting|awaiting|once we|when we|as soon as we|let you know|will (?:confirm|announce|send|share|advise))\b[^.]{0,25}\b(?:a|the|new|exact|firm) (?:date|day\b(?= yet))|n't[^.]{0,25}\ba (?:date|day) yet|\bno date (?:yet|has)\b/i;
const MOVES =
  /\b(?:moved?|moving|re-?schedul\w+|re-?arranged|postponed|changed?|brought forward|put back|pushed back|switched|delayed|shifted|extended|re-?booked|now(?! confirm))\b/i;
const POSTPONED = /\b(?:postponed|put off|will be re-?(?:scheduled|arranged))\b/i;
const CANCELLED =
  /(?<!\b(?:not|never|n't|if|may(?= be| have| need)|might|could|unless)\b[^.,]{0,25})\b(?:cancell?ed|called off|(?:to|must) cancel|(?:(?<!could )not|cannot|can't|won't|no longer|unable) (?:now |be |to )?(?:go(?:ing)? ahead|tak(?:e|ing) place|running|happening|hold))\b/i;
const FORMER =
  /\b(?:originally|previously|formerly|instead of|rather than|in place of|(?:old|original|previous) date|(?:was|were|had been) (?:\w+ )?(?:due(?= to)|scheduled|planned|booked|set|going|meant|supposed|to)|cancell?ed on|(?:cannot|can't|no longer) (?:make|do|come))\b[^,;.()]{0,32}$|\b(?:not|was)(?: on)?:? $/i;
const FALLBACK =
  /\b(?:rain|snow|reserve|back-?up|postponement|alternat(?:e|ive)|contingency|wet[- ]weather|fall-?back|rain-?out|(?<=on the )make-?up)[- ](?:date|day)\b(?! make)|\((?:reserve|back-?up|rain)\b|\bin (?:the )?(?:case|event) of\b|\b(?:if|should) (?:it|the (?:weather|field|ground)|wet|rain\w*|there is (?:rain|snow)|we (?:have|need) to)\b/i;
const DEADLINE_LEAD =
  /\b(?:by|(?<!\b(?:day|night|week) )before|no later than|not later than|due(?: back| in)?(?: on)?|deadline\b[^.]{0,25}|(?:closing|last) date\b[^.]{0,38}|until|up to|(?<=(?:dropped|left|accepted|brought)\b.{0,30})through)(?: the)?(?: (?:end of (?:the )?(?:school )?day|morning of|noon|[\d.:]+ ?[ap]\.?m\.?),?(?: on)?)?\W*$/i;
const DEADLINE_WORD =
  /\b(?:(?:payment|booking|order|registration|application|sign-up|link|entrie)s?\b.{0,30}\bcloses?|(?:need|drop) (?:it|them|this|these)|last day to|due(?! to)|deadline|cut-off|closing date|payable|to be (?:returned|handed in|paid|submitted)|(?:be|please) (?:return|submit|hand|turn)(?:ed|ted)?)\b/i;
const BACKGROUND =
  /\b(?:since|born(?: on)?(?: or \w+)?(?: between)?|as (?:of|at)|dated|printed|issued|updated|revised|reviewed|review date|valid until|letter of|after|ahead of|expires?(?: on)?):? $/i;
const NOT_THE_START =
  /\b(?:back|return\w*|finish\w*|end\w*|until|till|over|collect\w*|pick(?:ed)?[- ]?up|home|clos\w+|dismiss\w*)\b[^,;.]{0,28}$/i;
const STARTS =
  /\b(?:arriv|leav|depart|start|begin|commenc|open|meet|drop|kick|gather|assembl|board|set(?:ting|s)? off|be (?:at|in)|underway|register|bus|coach|load|call time|curtain|here at)/i;

/** The notice says that the date is not settled. */
export const isUnconfirmed = (text: string): boolean => UNCONFIRMED.test(text) || DATE_TO_COME.test(text);
/** It is a detail that is open, such as the place, and not the day. */
const isOnlyDetailOpen = (text: string): boolean =>
  /\b(?:venue|location|place|cost|price|theme|menu)\W+(?:is )?(?:tb[acd]|to be)/i.test(text);

export const namesDeadline = (text: string): boolean =>
  DEADLINE_WORD.test(text) || /\b(?:by|before)$/i.test(text);
export const namesFallback = (text: string): boolean => FALLBACK.test(text);
export const tellsOfStart = (text: string): boolean => STARTS.test(text);

/** What a sentence says about its dates, beyond naming them. */
export interface Standing {
  /** The dates on which something will happen. */
  dates: DateMention[];
  /** The date that no longer holds. */
  former: DateMention | undefined;
  isPast: boolean;
  isDeadline: boolean;
  isCancelled: boolean;
  isUnconfirmed: boolean;
}

/** "Moved from the 12th to the 19th" only looks like a range. */
function withMoveUndone({ text, dates }: Sentence): { dates: DateMention[]; former?: DateMention } {
  if (!MOVES.test(text)) return { dates };
  const range = dates.find(
    (date) =>
      date.form === 'range' &&
      /(?:mov|schedul|arrang|postpon|chang|forward|back|switch|shift|extend)\w*\b(?:(?!\bto\b|run).)* from $/i.test(
        textBefore(text, date),
      ),
  );
  if (range) {
    const [former, next] = range.points.map((point): DateMention => ({
      ...range,
      form: 'days',
      points: [point],
    }));
    return { dates: dates.map((date) => (date === range ? (next ?? date) : date)), former };
  }
  const arrival = dates.findLast(
    (date) =>
      /\b(?:to|until|for|now\b.{0,30}|new date\b.{0,12})\W*$/i.test(textBefore(text, date)) &&
      MOVES.test(text.slice(0, date.start)) &&
      !FORMER.test(textBefore(text, date)),
  );
  const former = dates.find((date) => date !== arrival && date.points[0]?.day !== undefined);
  return arrival && former && former.start < arrival.start
    ? { dates: dates.filter((date) => date !== former), former }
    : { dates };
}

const clauseAt = ({ clauses }: Sentence, date: DateMention): Clause | undefined =>
  clauses.find(({ tokens }) => tokens.some(({ start }) => start === date.start));

export function standingOf(sentence: Sentence): Standing {
  const { text } = sentence;
  const moved = withMoveUndone(sentence);
  const fallback = FALLBACK.exec(text)?.index ?? Infinity;
  const isFormer = (date: DateMention): boolean =>
    FORMER.test(textBefore(text, date)) &&
    (sentence.dates.length > 1 || !/\bwas(?: on)? $/.test(textBefore(text, date)) || /^\(?was\b/i.test(text));
  const isAside = (date: DateMention): boolean =>
    date.points.length === 0 ||
    (/\blast (?:year|term)\b(?!')/i.test(textBefore(text, date)) && sentence.clauses.some(isPast)) ||
    date.start > fallback ||
    BACKGROUND.test(textBefore(text, date)) ||
    /^'s\b/.test(textAfter(text, date));
  const isCancelled = CANCELLED.test(text) && fallback === Infinity && !/\bwill be held\b/.test(text);
  const isRecalled = (date: DateMention): boolean => {
    const clause = clauseAt(sentence, date);
    return moved.dates.length > 1 && clause?.link === 'which' && isPast(clause) && !isFormer(date);
  };
  const named = moved.dates.filter((date) => !isAside(date) && !isRecalled(date));
  const standing = named.filter((date) => isCancelled || !isFormer(date));
  const isPutOff =
    POSTPONED.test(text) &&
    fallback === Infinity &&
    !/\b(?:may (?:be|have|need)|might|could|if)\b/i.test(text) &&
    !standing.some((date) => /\b(?:to|until|now\b.*|new date.*)\W*$/i.test(textBefore(text, date)));
  const dates = isPutOff && !moved.former ? [] : standing;
  const clause = dates[0] && clauseAt(sentence, dates[0]);
  return {
    dates,
    former: moved.former ?? named.find((date) => !dates.includes(date) && date.points[0]?.day !== undefined),
    isPast:
      clause !== undefined &&
      !isCancelled &&
      (isPast(clause) || /^(?:a (?:big|huge) )?(?:thank|well done|congrat)/i.test(text)),
    isDeadline:
      dates.some((date) => date.form === 'days' && DEADLINE_LEAD.test(textBefore(text, date))) ||
      DEADLINE_WORD.test(text),
    isCancelled,
    isUnconfirmed: isPutOff || (isUnconfirmed(text) && !isOnlyDetailOpen(text)),
  };
}

/** The times in a sentence that are not the end of something. */
export function startTimesIn({ text, times }: Sentence): Sentence['times'] {
  const starts = times.filter((time) => !NOT_THE_START.test(textBefore(text, time)));
  const cued = starts.filter((time) => STARTS.test(textBefore(text, time).slice(-25)));
  return [...new Set([...cued, ...starts])];
}

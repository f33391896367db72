/** Telling the old date of a moved event from the new. */
import type { DateMention } from '../dates/types.ts';
import type { Sentence } from '../grammar/sentences.ts';
import { anyOf, textBefore } from '../spans.ts';

const MOVES = anyOf(
  /\b(?:moved?|moving|changed?|postponed|switched|delayed|shifted|extended|now(?! confirm))\b/,
  /\b(?:re-?(?:schedul\w+|arranged|booked)|brought forward|(?:put|pushed) back)\b/,
);
const MOVED_FROM = anyOf(
  /(?:mov|reschedul|rearrang|postpon|chang|forward|back|switch|shift|extend)\w*\b(?:(?!\bto\b|run).)* from $/,
  // Whatever has been done to an event "from" one date to another has moved it, unless that was to book it.
  /\bbeen (?!book|schedul|plann|arrang|clos|reserv|hir|confirm|fix|organi)\w+ed from $/,
);
const LEADS_TO_NEW = /\b(?:to|until|for|now\b.{0,30}|new date\b.{0,12})\W*$/i;
const LEADS_TO_OLD = anyOf(
  /\b(?:originally|previously|formerly|instead of|rather than|in place of|(?:old|original|previous) date)\b[^,;.()]{0,32}$/,
  /\b(?:was|were|had been) (?:\w+ )?(?:scheduled|planned|booked|set|going|meant|supposed|to)\b[^,;.()]{0,32}$/,
  /\b(?:cancell?ed on|(?:cannot|can't|no longer) (?:make|do|come)|no longer be)\b[^,;.()]{0,32}$/,
  /\b(?:not|was)(?: on)?:? $|(?:\bnot|n't) (?:now )?be (?:held )?on $/,
);

/** "Was on 3 May" tells of a move only beside another date, or as a note by itself. */
export function isFormer(date: DateMention, { text, dates }: Sentence): boolean {
  const before = textBefore(text, date);
  return (
    LEADS_TO_OLD.test(before) &&
    (dates.length > 1 || !/\bwas(?: on)? $/.test(before) || /^\(?was\b/i.test(text))
  );
}

export const isNew = (date: DateMention, { text }: Sentence): boolean =>
  /\b(?:to|until|now\b.*|new date.*)\W*$/i.test(textBefore(text, date));

/** The dates without the one that was moved from. "Moved from the 12th to the 19th" only looks like a range. */
export function withMoveUndone(sentence: Sentence): { dates: DateMention[]; former?: DateMention } {
  const { text, dates } = sentence;
  const range = dates.find((date) => date.form === 'range' && MOVED_FROM.test(textBefore(text, date)));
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
      LEADS_TO_NEW.test(textBefore(text, date)) &&
      MOVES.test(text.slice(0, date.start)) &&
      !isFormer(date, sentence),
  );
  const former = dates.find((date) => date !== arrival && date.points[0]?.day !== undefined);
  return arrival && former && former.start < arrival.start
    ? { dates: dates.filter((date) => date !== former), former }
    : { dates };
}

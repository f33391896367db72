import type { DateMention } from '../dates/types.ts';
import { isExcepted } from '../dates/weeks.ts';
import { isPast, type Clause } from '../grammar/clauses.ts';
import type { Sentence } from '../grammar/sentences.ts';
import { remembered } from '../remembered.ts';
import { anyOf, textAfter, textBefore } from '../spans.ts';
import { cancels, isDayUnconfirmed, postpones, startOfFallback } from './certainty.ts';
import { setsDeadline } from './deadlines.ts';
import { isFormer, isNew, withMoveUndone } from './moves.ts';

/** What a sentence says about its dates, beyond naming them. */
interface Standing {
  /** The dates on which something will happen. */
  dates: DateMention[];
  /** The date that no longer holds. */
  former: DateMention | undefined;
  isPast: boolean;
  isDeadline: boolean;
  isCancelled: boolean;
  isUnconfirmed: boolean;
}

const BACKGROUND = anyOf(
  /\b(?:since|(?<!(?:not|n't) be \w+ )after|ahead of|as (?:of|at)|born(?: on)?(?: or \w+)?(?: between)?):? $/,
  /\b(?:dated|printed|issued|updated|revised|reviewed|review date|valid until|letter of):? $/,
);
const THANKS = /^(?:a (?:big|huge) )?(?:thank(?!sgiving)|well done|congrat)/i;

const clauseAt = ({ clauses }: Sentence, date: DateMention): Clause | undefined =>
  clauses.find(({ tokens }) => tokens.some(({ start }) => start === date.start));

/** Nothing is planned for it: it is in reserve, in the background, only recalled, or left out of a repeat. */
function isAside(date: DateMention, sentence: Sentence): boolean {
  const { text, dates, clauses } = sentence;
  const [before, clause] = [textBefore(text, date), clauseAt(sentence, date)];
  const isRecalled =
    (/\blast (?:year|term)\b(?!')/i.test(before) && clauses.some(isPast)) ||
    (dates.length > 1 && clause?.link === 'which' && isPast(clause) && !isFormer(date, sentence));
  return (
    date.points.length === 0 ||
    date.start > startOfFallback(text) ||
    BACKGROUND.test(before) ||
    /^'s\b/.test(textAfter(text, date)) ||
    isRecalled ||
    (dates.some(({ form }) => form === 'weekly') && isExcepted(date, text))
  );
}

export const standingOf = remembered((sentence: Sentence): Standing => {
  const { text } = sentence;
  const moved = withMoveUndone(sentence);
  const isCancelled = cancels(text);
  const named = moved.dates.filter((date) => !isAside(date, sentence));
  const holding = named.filter((date) => isCancelled || !isFormer(date, sentence));
  const isPutOff = postpones(text) && !holding.some((date) => isNew(date, sentence));
  const dates = isPutOff && !moved.former ? [] : holding;
  const clause = dates[0] && clauseAt(sentence, dates[0]);
  return {
    dates,
    former: moved.former ?? named.find((date) => !dates.includes(date) && date.points[0]?.day !== undefined),
    isPast: clause !== undefined && !isCancelled && (isPast(clause) || THANKS.test(text)),
    isDeadline: setsDeadline(text, dates),
    isCancelled,
    isUnconfirmed: (isPutOff && !moved.former) || isDayUnconfirmed(text),
  };
});

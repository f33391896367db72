import { isPast } from './grammar/clauses.ts';
import { textAfter } from './spans.ts';
import { WEEKDAY } from './dates/names.ts';
import type { DateMention } from './dates/types.ts';
import { is, says } from './grammar/phrases.ts';
import type { Sentence } from './grammar/sentences.ts';
import { standingOf } from './status.ts';
import { titleOfSentence } from './titles/index.ts';

const HABIT = /\b(?:as (?:usual|normal|always)|every|each|usually|always|weekly|normally|regular)\b/i;
const AHEAD =
  /\b(?:will|shall|going to|please|due|bring|wear|remember|forget|no school|closed|must|should|need)\b|'ll\b/i;

export const isExact = ({ points }: DateMention): boolean => points.some(({ day }) => day !== undefined);

/** "In May", "this week" and "on Mondays" place nothing on a calendar, where "this Friday" does. */
function fixesDay(date: DateMention, sentence: Sentence): boolean {
  const { relative, weekday } = date.points[0] ?? {};
  if (date.form === 'week')
    return (
      relative?.unit === 'week' &&
      relative.count === 1 &&
      /\bweek$/i.test(titleOfSentence(sentence)?.text ?? '')
    );
  if (relative?.unit === 'day' && relative.count === 0 && date.form === 'days')
    return sentence.times.length > 0 || /\bdue\b/i.test(sentence.text);
  if (relative) return true;
  if (weekday === undefined || HABIT.test(sentence.text)) return false;
  const index = sentence.tokens.findIndex(({ start }) => start === date.start);
  const describesNoun =
    is(sentence.tokens[index + 1], 'NOUN', 'PROPN') &&
    !says(sentence.tokens[index + 1], /^(?:morning|afternoon|evening|night)$/);
  return (
    !describesNoun &&
    (index === 0
      ? date.form === 'days'
      : date.form === 'days' && (AHEAD.test(sentence.text) || sentence.times.length > 0))
  );
}

/** The dates in a sentence of prose that deserve an entry. Beside an exact date, vaguer ones only repeat it. */
export function eventDatesIn(sentence: Sentence): DateMention[] {
  const { dates } = standingOf(sentence);
  const hasExact = dates.some(isExact);
  return dates.filter(
    (date) =>
      isExact(date) || (fixesDay(date, sentence) && (!hasExact || date.points[0]?.relative?.unit === 'next')),
  );
}

/** Cuts a sentence that dates several things into one piece for each. */
export function splitByDate(sentence: Sentence): string[] {
  const { text, tokens, clauses } = sentence;
  const dates = eventDatesIn(sentence);
  const starts = new Set(clauses.map((clause) => clause.tokens[0]?.start));
  const opensWithDate =
    tokens.slice(0, 2).some(({ start }) => start === dates[0]?.start) &&
    clauses.every(({ verb }) => verb < 0);
  const cuts = dates.slice(1).flatMap((date, index) => {
    const between = tokens.filter(({ start }) => start >= (dates[index]?.end ?? 0) && start < date.start);
    const joints = between.filter((token) =>
      says(token, /^(?:[,;(|•·]|and|but|then|with|while|followed|before)$/),
    );
    const clauseStart = between.find(({ start }) => starts.has(start));
    const joint =
      joints.find(({ word }) => word === ';') ??
      clauseStart ??
      joints.find(({ word }) => word === 'and') ??
      joints.at(-1);
    return opensWithDate
      ? [date.start]
      : between.every((token) => is(token, 'PUNCT', 'CCONJ'))
        ? []
        : [joint?.start ?? dates[index]?.end ?? 0];
  });
  return [0, ...cuts].map((start, index) =>
    text
      .slice(start, cuts[index])
      .replace(/^(?:[\s,;(]|and\b|but\b|then\b|with\b|followed by\b)+|(?:[\s,;(]|\band|\bbut)+$/g, ''),
  );
}

const BROKEN_OFF = new RegExp(
  String.raw`^(?:\s?(?:[-–—~]|to|through|until)\s?${WEEKDAY}|(?<bare>))[,\s]+(?:[^\s\d]{1,10}\s){0,2}[^\s\d]{0,10}(?=\d)`,
  'i',
);

/** Digits follow that could not be read as part of the date, as in "Friday, Axril 9": some of it has been lost. */
export function isBrokenOff({ text, dates, times, audiences, tokens }: Sentence, date: DateMention): boolean {
  const match = BROKEN_OFF.exec(textAfter(text, date));
  if (!match || (match.groups?.bare !== undefined && (isExact(date) || !/^,? [A-Z\d]/.test(match[0] + '0'))))
    return false;
  const digit = date.end + match[0].length;
  const sums = tokens.filter((token) => is(token, 'MONEY'));
  return ![...dates, ...times, ...audiences, ...sums].some(({ start, end }) => start <= digit && digit < end);
}

/** It announces something, where another sentence would only chat or look back. */
export function looksAhead({ text, clauses }: Sentence): boolean {
  const isNews =
    /\b(?:will|going to|off to|planning|putting on|hosting|holding|having|booked|arranged|offered|promised|agreed|coming|invited|look(?:ing)? forward|there is|time (?:for|to)|with an?|is our|almost here|on (?:their|its) way|are \w+ing)\b|'ll\b|'re\b|!$/i;
  return (
    isNews.test(text) &&
    !clauses.every(isPast) &&
    !/\b(?:thank|congrat|well done|hope|hello|welcome back)/i.test(text)
  );
}

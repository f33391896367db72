import { WEEKDAY } from './dates/names.ts';
import type { DateMention } from './dates/types.ts';
import { isPast } from './grammar/clauses.ts';
import { is, isNoun, says } from './grammar/phrases.ts';
import type { Sentence } from './grammar/sentences.ts';
import { recognise } from './recognise.ts';
import { textAfter } from './spans.ts';
import { standingOf } from './standing/index.ts';
import { titleOfSentence } from './titles/index.ts';
import { isName } from './titles/lines.ts';

const HABIT =
  /\b(?:as (?:usual|normal|always)|(?:every|each) (?:day|week|morning|afternoon|month)|usually|always|weekly|normally|regular)\b/i;
const AHEAD =
  /\b(?:will|shall|please|due|bring|wear|remember|forget|no school|closed|must|should|need|(?:am|is|are) \w+ing)\b|'ll\b|'(?:re|m) \w+ing\b|day is (?:the|our|an?) /i;

/** It tells of what happens week after week, with no first or last day. */
export function isHabit({ text, dates, clauses }: Sentence): boolean {
  const weekdays = dates.filter(({ points }) => points[0]?.weekday !== undefined && !points[0].relative);
  const isTimetable = weekdays.length > 2 && clauses.every(({ verb }) => verb < 0) && !/\bweek\b/i.test(text);
  return (
    !dates.some(isExact) &&
    (dates.some(({ form, points }) => form === 'weekly' && points.length === 0) ||
      isTimetable ||
      (weekdays.length > 0 && /\bon a \w+day/i.test(text)))
  );
}

export const isExact = ({ points }: DateMention): boolean => points.some(({ day }) => day !== undefined);

/** "Spelling test Friday!", but not "Happy Friday!". */
const isNameThenDay = (date: DateMention, sentence: Sentence): boolean =>
  isName(sentence) &&
  sentence.dates.length === 1 &&
  sentence.tokens.some((token) => isNoun(token) && token.word !== 'happy') &&
  !/\w/.test(textAfter(sentence.text, date));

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
  if (isHabit(sentence)) return false;
  // "... and pick-up is the next morning" only goes on about the event before.
  if (relative?.unit === 'following' && weekday === undefined)
    return !/\b(?:pick|collect|return|back|home)/i.test(sentence.text);
  if (relative?.unit === 'same-day')
    return sentence.times.length > 0 && titleOfSentence(sentence)?.kind === 'name';
  if (relative) return true;
  if (weekday === undefined || HABIT.test(sentence.text)) return false;
  const index = sentence.tokens.findIndex(({ start }) => start === date.start);
  const describesNoun =
    isNoun(sentence.tokens[index + 1]) &&
    !says(sentence.tokens[index + 1], /^(?:morning|afternoon|evening|night)$/);
  return (
    !describesNoun &&
    date.form === 'days' &&
    (index === 0 ||
      AHEAD.test(sentence.text) ||
      sentence.times.length > 0 ||
      isNameThenDay(date, sentence) ||
      (index === 1 && says(sentence.tokens[0], /^on$/) && !sentence.clauses.some(isPast)))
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

/** "12 May – Disco", where "12 May is the disco" is a sentence. */
export function opensWithDay(line: string): boolean {
  const { text, dates } = recognise(line);
  const [date] = dates;
  return date?.start === 0 && isExact(date) && /^ ?[-–—:] ?\S|^ \p{Lu}/u.test(textAfter(text, date));
}

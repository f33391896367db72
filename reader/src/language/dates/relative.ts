import { CARDINAL_WORD, numberOf } from '../numbers.ts';
import { pattern, type Recogniser } from '../spans.ts';
import { MONTH, monthOf, WEEKDAY, weekdayOf } from './names.ts';
import type { Candidate, Relative } from './types.ts';

const WEEKS: Partial<Record<string, Relative>> = {
  this: { unit: 'week', count: 0 },
  last: { unit: 'week', count: -1 },
  next: { unit: 'week', count: 1 },
  following: { unit: 'following' },
  after: { unit: 'following' },
  previous: { unit: 'preceding' },
  before: { unit: 'preceding' },
  that: { unit: 'same-week' },
  same: { unit: 'same-week' },
};

/** "today", "tomorrow", "the day after tomorrow". */
export const nearDay: Recogniser<Candidate> = {
  pattern: pattern`\b(?<word>(?:the\s)?day\safter\stomorrow|tomorrow|today|tonight|yesterday|this\s(?:morning|afternoon|evening))\b`,
  read: ({ word = '' }) => {
    const count = /after\s/i.test(word) ? 2 : /tomorrow/i.test(word) ? 1 : /yesterday/i.test(word) ? -1 : 0;
    return { relative: { unit: 'day', count } };
  },
};

/** "in two weeks", "a week from today". */
export const daysAhead: Recogniser<Candidate> = {
  pattern: pattern`
    \b(?<lead>in\s)?(?<count>an?|\d|${CARDINAL_WORD})\s(?<unit>day|week|fortnight)s?'?(?<tail>\stime|\s(?:from\s)?(?:today|tomorrow))\b`,
  read: ({ count = '', unit = '', tail = '' }) => {
    const days =
      (/^an?$/i.test(count) ? 1 : numberOf(count)) * (/day/i.test(unit) ? 1 : /week/i.test(unit) ? 7 : 14);
    return { relative: { unit: 'day', count: days + Number(/tomorrow/i.test(tail)) } };
  },
};

/** "the following day", "the next morning", "The day before,". */
export const dayAfter: Recogniser<Candidate> = {
  pattern: pattern`\bthe\s(?:(?:following|next)\s(?:day|morning)|day\s(?:after(?=[,.])|(?<back>before)(?=,)(?<=^the\sday\sbefore)))\b`,
  read: ({ back }) => ({ relative: { unit: back ? 'preceding' : 'following' } }),
};

/** "the same evening". */
export const sameDay: Recogniser<Candidate> = {
  pattern: pattern`\b(?:th(?:e|at)\ssame|later\sthat)\s(?:day|afternoon|evening|night)\b|\bthat\s(?:evening|night)\b`,
  read: () => ({ relative: { unit: 'same-day' } }),
};

/** "the first Monday in March", "the last day of the month", "the end of October". */
export const placeInMonth: Recogniser<Candidate> = {
  pattern: pattern`
    \b(?:the\s)?(?:(?<place>first|second|third|fourth|last|1st|2nd|3rd|4th)\s(?:day|(?<weekday>${WEEKDAY}))|(?<=by\sthe\s)end)
    \s(?:of|in)\s(?:(?<month>${MONTH})|th(?:e|is)\smonth)`,
  read: ({ place = 'last', weekday, month }) => ({
    weekday: weekday ? weekdayOf(weekday) : undefined,
    month: month ? monthOf(month) : undefined,
    relative: { unit: 'place-in-month', count: /last/i.test(place) ? -1 : numberOf(place) },
  }),
};

/** "Friday", "next Friday", "Friday of next week", "next week on Friday". */
export const weekday: Recogniser<Candidate> = {
  pattern: pattern`
    (?:\b(?<weekBefore>this|next|last)\sweek,?\s(?:on\s)?|\b(?:the\s)?(?<which>this\scoming|coming|this\spast|this|next|last|following|previous)\s)?
    (?<name>${WEEKDAY})(?:,?\s(?:of\s)?(?:the\s)?(?<weekAfter>this|next|last|following|that|same)\sweek\b|\s(?<side>before|after)(?=[,.]|$))?`,
  read: ({ weekBefore, which = '', name = '', side, weekAfter = side }, { before, after }) => {
    const isFeastDay = /\b(Good|Easter|Shrove|Ash|Maundy|Palm|Mothering|Holy|Black)\s$/i.test(before);
    if (isFeastDay || /^(sun|sat|wed|mon)\.?$/.test(name)) return null;
    const isThatWeek = /\b(?:that|the same) week,? (?:on )?(?:the )?$/i.test(before);
    const word = isThatWeek ? 'same' : (weekBefore ?? weekAfter ?? which).toLowerCase();
    const relative: Relative | undefined = /^next$/i.test(which)
      ? { unit: 'next' }
      : WEEKS[word.endsWith('past') ? 'last' : word.endsWith('coming') ? 'this' : word];
    return {
      weekday: weekdayOf(name),
      relative,
      tentative: /^sun$|^sat$/i.test(name) && /^[\s-]+[a-z]/i.test(after),
    };
  },
};

/** "next week", as the days of an event. */
export const wholeWeek: Recogniser<Candidate> = {
  pattern: pattern`\b(?<which>this|next|last)\sweek\b(?!')`,
  read: ({ which = '' }) => ({ relative: WEEKS[which.toLowerCase()] }),
};

import { CARDINAL_WORD, numberOf } from '../numbers.ts';
import { byPosition, findAll, pattern, textBefore, type Recogniser } from '../spans.ts';
import { WEEKDAY, WEEKDAY_NAMES, weekdayOf } from './names.ts';
import type { DateMention, DatePoint } from './types.ts';

const WEEK_LEAD =
  /(?:\bthe\s)?\b(?:w\/?[cb]\.?|w\.[cb]\.?|(?:week|wk)\s(?:commencing|beginning|starting|of|comm\.?|beg\.?|(ending)))[\s:]*$/i;
const PLURAL_WEEKDAY = String.raw`(?:${WEEKDAY_NAMES.join('|')})s\b`;
const LENGTH = new RegExp(
  String.raw`\b(\d\d?|${CARDINAL_WORD})[-\s](?:consecutive\s|weekly\s)?(?:weeks?|sessions|lessons|${PLURAL_WEEKDAY})`,
  'i',
);
const OPENS = /\b(?:from|start(?:s|ing)?|begin(?:s|ning)?|commenc(?:es?|ing))(?:\s\w+)?(?:\son)?\W*$/i;
const CLOSES = /\b(?:until|till|through|thru|to|end(?:s|ing)?|finish(?:es|ing)?)(?:\son)?\W*$/i;
const EXCEPTS =
  /\b(?:except(?:ing)?|excl(?:uding|\.)?|apart\sfrom|other\sthan|not|skipping|no(?:\s\w+){1,2})(?:\s(?:on|for|in|during|over|the|half[-\s]term))*\W*$/i;

/** "except 12 May", "(no lesson on 12 May)": a weekly repeat leaves that date out. */
export const isExcepted = (date: DateMention, text: string): boolean =>
  date.form !== 'weekly' && EXCEPTS.test(textBefore(text, date));

/** "every Tuesday", "Mondays and Wednesdays", "every other Friday". */
const repeat: Recogniser<Pick<DateMention, 'form' | 'points' | 'weekdays' | 'interval'>> = {
  pattern: pattern`
    \b(?<all>(?:(?:every|each)\s(?:other\s|second\s)?${WEEKDAY}|(?:alternate\s)?${PLURAL_WEEKDAY})
    (?:(?:,\s|,?\s(?:and|&)\s|\s?/\s?)(?:${PLURAL_WEEKDAY}|${WEEKDAY}(?!,?\s\d)))*|weekly(?=\s(?:from|until|starting|for)))`,
  read: ({ all = '' }) => ({
    form: 'weekly',
    points: [],
    weekdays: (all.match(new RegExp(`${PLURAL_WEEKDAY}|${WEEKDAY}`, 'gi')) ?? []).map(weekdayOf),
    interval: /other|second|alternate/i.test(all) ? 2 : 1,
  }),
};

/** "Lessons start on 22 April and run for four weeks": those are four lessons, on the weekday of the first. */
const course: typeof repeat = {
  pattern: pattern`(?<=\b(?:lessons|sessions|classes|coaching|club)\b[^.]{0,120})\bfor\s(?=(?:\d\d?|${CARDINAL_WORD})\sweeks)`,
  read: () => ({ form: 'weekly', points: [], weekdays: [] }),
};

export function findRepeats(text: string): DateMention[] {
  const named = findAll(text, [repeat]);
  return named.length > 0 || !text.includes(' weeks') || /\b(?:daily|e(?:very|ach) ?day)\b/i.test(text)
    ? named
    : findAll(text, [course]);
}

/** "w/c 12th October", "the week of March 5" and "next week" mean five days. */
export function widenToWeek(mention: DateMention, text: string): DateMention {
  const [point] = mention.points;
  const lead = WEEK_LEAD.exec(textBefore(text, mention));
  const start = mention.start - (lead?.[0].length ?? 0);
  const isWeek =
    point?.day === undefined ? point?.relative?.unit === 'week' && point.weekday === undefined : lead;
  return isWeek ? { ...mention, start, form: mention.form === 'days' ? 'week' : mention.form } : mention;
}

/** It keeps its words out of titles, and dates nothing. */
const spent = (bound: DateMention): DateMention => ({ ...bound, form: 'days', points: [] });

const isWholeMonth = (date: DateMention, text: string): boolean =>
  date.form === 'days' &&
  date.points.length === 1 &&
  date.points[0]?.month !== undefined &&
  /days?\s(?:in|during|throughout|of)\s$/i.test(textBefore(text, date));

const endsOfMonth = ({ points: [month] }: DateMention): DatePoint[] => [
  { ...month, day: 1 },
  { ...month, relative: { unit: 'place-in-month', count: -1 } },
];

/** Gives each weekly repeat the dates that bound it: "every Tuesday from 9 February to 2 March". */
export function boundRepeats(repeats: DateMention[], dates: DateMention[], text: string): DateMention[] {
  let left = dates;
  const bounded = repeats.flatMap((weekly) => {
    const dated = left.filter((date) => date.points[0]?.day !== undefined && !isExcepted(date, text));
    const range = dated.find(({ form }) => form === 'range');
    const first = dated.find((date) => OPENS.test(textBefore(text, date)) && date.points.length === 1);
    const last = dated.find((date) => CLOSES.test(textBefore(text, date)));
    const length = LENGTH.exec(text)?.[1];
    const bounds = range
      ? [range]
      : first && last
        ? [first, last]
        : first && length
          ? [first]
          : last
            ? [last]
            : [];
    const month = dated.length === 0 ? left.find((date) => isWholeMonth(date, text)) : undefined;
    if (month) {
      left = left.filter((date) => date !== month);
      return [{ ...weekly, points: endsOfMonth(month) }, spent(month)];
    }
    // Beside a list or a lone first date, the weekday only describes them.
    if (bounds.length === 0) return dated.length > 0 ? [] : [weekly];
    left = left.filter((date) => !bounds.includes(date));
    const points = bounds.flatMap((bound) => bound.points);
    const fromNow =
      bounds[0] === last && points.length === 1 ? [{ relative: { unit: 'day', count: 0 } as const }] : [];
    return [
      { ...weekly, points: [...fromNow, ...points], weeks: length ? numberOf(length) : undefined },
      ...bounds.map(spent),
    ];
  });
  return [...left, ...bounded].sort(byPosition);
}

import {
  isExact,
  recognise,
  yearOfCalendar,
  type DateMention,
  type DatePoint,
} from '../../language/index.ts';
import { sum } from '../../layout/collections.ts';
import { rolledDay, weekdayOf, type Day } from './days.ts';
import { occurrencesOf } from './occurrences.ts';
import { inLikelyYear, isWithinReach, swapped, type Setting } from './resolve.ts';

const YEAR_DAYS = 365;

function localeIsDayFirst(locale: string): boolean {
  const order = new Intl.DateTimeFormat(locale).formatToParts(0).map(({ type }) => type);
  return order.indexOf('day') < order.indexOf('month');
}

/** Day first or month first: by what the notice's dates allow, then their weekdays, then their nearness, then the locale. */
export function orderOf(points: readonly DatePoint[], now: Day, locale: string): Setting['order'] {
  const setting: Setting = { now, hasOwnDate: false, order: { dayFirst: false, isProven: false } };
  const fit = (point: DatePoint): number => {
    const day = inLikelyYear(point, setting);
    return day === undefined
      ? -4
      : 3 * Number(weekdayOf(day) === point.weekday) + Number(isWithinReach(day, now));
  };
  const lead = sum(
    points.filter(({ reversible }) => reversible).map((point) => fit(swapped(point)) - fit(point)),
  );
  const usual = localeIsDayFirst(locale);
  const againstLocale = usual ? -lead : lead;
  return { dayFirst: againstLocale > 1 ? !usual : usual, isProven: againstLocale < 0 || againstLocale > 1 };
}

/** An undated notice from another year gives itself away: nearly all of its weekdays fit that year. */
export function yearByWeekdays(points: readonly DatePoint[], setting: Setting): Day {
  const testable = points.filter(
    (point) => point.weekday !== undefined && point.day && point.month && !point.year && !point.reversible,
  );
  const agreeing = (now: Day): number =>
    testable.filter(
      (point) =>
        weekdayOf(inLikelyYear({ ...point, weekday: undefined }, { ...setting, now }) ?? NaN) ===
        point.weekday,
    ).length;
  const shifted = [setting.now, setting.now - YEAR_DAYS, setting.now + YEAR_DAYS].find(
    (now) => agreeing(now) >= Math.max(3, 0.75 * testable.length),
  );
  return shifted ?? setting.now;
}

/** The school year in a title such as "Calendar 2026-27" or, where that is the calendar's, "2028 Term Dates". */
export function schoolYearIn(text: string): Setting['span'] {
  const [, first, second] = /\b(20\d\d)\s?[-–/]\s?(?:20)?(\d\d)\b(?![-/.]\d)/.exec(text) ?? [];
  const [year, whole] = [Number(first), yearOfCalendar(text)];
  if (Number(second) === (year + 1) % 100)
    return { from: rolledDay(year, 7, 1), to: rolledDay(year + 1, 8, 31) };
  return whole ? { from: rolledDay(whole, 1, 1), to: rolledDay(whole, 12, 31) } : undefined;
}

/** The first day of the week that a mention such as "w/c 17 May" or "October 26 – 30" covers. */
export function weekOf(mention: DateMention, setting: Setting): Day | undefined {
  if (mention.form === 'days' || mention.form === 'weekly' || (mention.form === 'range' && !isExact(mention)))
    return undefined;
  const [found] = occurrencesOf(mention, setting);
  return found?.day && found.lastDay && found.lastDay - found.day < 7 ? found.day : undefined;
}

export const isThisWeek = ({ form, points: [point] }: DateMention): boolean =>
  form === 'week' && point?.relative?.unit === 'week' && point.relative.count === 0;

/** The setting under some headings, nearest first. */
export function settingUnder(headings: readonly string[], setting: Setting): Setting {
  const mentions = headings.flatMap((heading) => recognise(heading).dates);
  const months = mentions.filter(
    (mention) => !isExact(mention) && mention.points[0]?.month && !mention.points[0].relative,
  );
  const [named] = months[0]?.points.length === 1 ? months[0].points : [];
  return {
    ...setting,
    month: named?.month ? { month: named.month, year: named.year } : undefined,
    // "This week" is whichever week the notice has named.
    week:
      mentions
        .map((mention) => (isThisWeek(mention) && setting.week) || weekOf(mention, setting))
        .find(Boolean) ?? setting.week,
  };
}

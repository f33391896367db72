import { REASONS, type DateMention } from '../../language/index.ts';
import { range } from '../../layout/collections.ts';
import { doubtBetween, type Doubt } from '../doubts.ts';
import { mondayOf, onOrAfter, partsOf, toIso, weekdayOf, type Day } from './days.ts';
import { resolvePoint, type Resolved, type Setting } from './resolve.ts';

/** One calendar entry's worth of days. */
export interface Occurrence extends Resolved {
  lastDay: Day | null;
  /** It is one week of a repeat, and so was not printed itself. */
  isRepeat?: boolean;
}

export const covers = ({ day, lastDay }: Pick<Occurrence, 'day' | 'lastDay'>, other: Day | null): boolean =>
  day !== null && other !== null && day <= other && other <= (lastDay ?? day);

const LONGEST_RANGE = 300;
const FRIDAY = 5;

function doubtAboutDash(first: Day, last: Day): Doubt {
  const { fixes, ...doubt } = doubtBetween('unclear-print', REASONS.lostDash, [first, last]);
  const whole = {
    label: fixes.map(({ label }) => label).join(' – '),
    date: toIso(first),
    endDate: toIso(last),
  };
  return { ...doubt, fixes: [whole, ...fixes.map((fix) => ({ ...fix, endDate: null }))] };
}

function rangeOf({ points: [from = {}, to = {}], lacksDash }: DateMention, setting: Setting): Occurrence {
  const crossesYear = (from.month ?? 0) > (to.month ?? 12) && !from.reversible;
  const start = resolvePoint(
    { ...from, year: from.year ?? (to.year && to.year - Number(crossesYear)) },
    setting,
  );
  if (start.day === null) return { ...start, lastDay: null };
  const end = resolvePoint(to, {
    ...setting,
    now: to.relative ? setting.now : start.day,
    week: to.day ? undefined : start.day,
    previous: start.day,
    month: undefined,
    span: undefined,
    looksBack: false,
  });
  const length = (end.day ?? -Infinity) - start.day;
  if (length < 0 || length > LONGEST_RANGE) {
    return {
      day: start.day,
      lastDay: null,
      doubts: [...start.doubts, doubtBetween('ambiguous-date', REASONS.oddRange, [])],
    };
  }
  const aboutEnd = end.doubts
    .filter(({ kind }) => kind === 'weekday-mismatch')
    .map((doubt) => ({ ...doubt, fixes: doubt.fixes.map(({ label, date }) => ({ label, endDate: date })) }));
  const aboutDash = lacksDash && end.day !== null ? [doubtAboutDash(start.day, end.day)] : [];
  return {
    ...start,
    lastDay: length > 0 ? end.day : null,
    doubts: [...start.doubts, ...aboutEnd, ...aboutDash],
  };
}

function repeatsOf(mention: DateMention, setting: Setting): Occurrence[] {
  const { points, weekdays = [], interval = 1, weeks = 1 } = mention;
  const bounds =
    points.length > 1
      ? rangeOf(mention, setting)
      : { ...resolvePoint(points[0] ?? {}, setting), lastDay: null };
  const { day: first } = bounds;
  if (first === null) return [bounds];
  const wanted = weekdays.length > 0 ? weekdays : [weekdayOf(first)];
  const start = Math.min(...wanted.map((weekday) => onOrAfter(first, weekday)));
  return range(start, (bounds.lastDay ?? start + 7 * weeks * interval - 1) + 1)
    .filter(
      (day) => wanted.includes(weekdayOf(day)) && (mondayOf(day) - mondayOf(start)) % (7 * interval) === 0,
    )
    .map((day) => ({
      day,
      lastDay: null,
      isConfirmed: true,
      isRepeat: true,
      doubts: bounds.doubts.map((doubt) => ({ ...doubt, fixes: [] })),
    }));
}

/** A range is one occurrence; a list of days or a weekly repeat is one for each day. */
export function occurrencesOf(mention: DateMention, setting: Setting): Occurrence[] {
  if (mention.form === 'range') return [rangeOf(mention, setting)];
  if (mention.form === 'weekly') return repeatsOf(mention, setting);
  const year = mention.points.findLast((point) => point.year)?.year;
  const lastMonth = mention.points.at(-1)?.month ?? 12;
  let { previous } = setting;
  return mention.points.map((point) => {
    const shared =
      point.year ??
      (year && mention.points.at(-1)?.year && (point.month ?? 0) <= lastMonth ? year : undefined);
    const resolved = resolvePoint({ ...point, year: shared }, { ...setting, previous });
    previous = resolved.day ?? previous;
    if (mention.form !== 'week' || resolved.day === null) return { ...resolved, lastDay: null };
    const day = partsOf(resolved.day).weekday === FRIDAY ? mondayOf(resolved.day) : resolved.day;
    return { ...resolved, day, lastDay: onOrAfter(day, FRIDAY) };
  });
}

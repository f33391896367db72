import { REASONS, type DatePoint } from '../../language/index.ts';
import { best } from '../../layout/collections.ts';
import { doubtBetween, slight, type Doubt } from '../doubts.ts';
import { dayIfReal, mondayOf, onOrAfter, partsOf, rolledDay, weekdayOf, type Day } from './days.ts';

/** Everything outside a printed date that helps to place it. */
export interface Setting {
  /** The day that the notice speaks from: its own date, or else the day of the scan. */
  now: Day;
  hasOwnDate: boolean;
  order: { dayFirst: boolean; isProven: boolean };
  /** The school year or calendar year that the notice names. */
  span?: { from: Day; to: Day };
  /** The month of the heading above. */
  month?: { month: number; year?: number };
  /** The first day of the week that a heading or the notice is about. */
  week?: Day;
  /** The date named just before this one. */
  previous?: Day;
  /** The sentence is in the past tense. */
  looksBack?: boolean;
}

export interface Resolved {
  day: Day | null;
  doubts: Doubt[];
  /** A printed weekday bears the date out. */
  isConfirmed?: boolean;
}

/** A notice looks further ahead than back, so a day gone by counts as this many days to come. */
const PAST_WEIGHT = 2.7;
const USUAL_REACH = 150;
const FURTHEST_UNVOUCHED = 220;
/** The longest step from one date of a calendar to the next. */
const CALENDAR_STEP = 100;

export const swapped = (point: DatePoint): DatePoint => ({ ...point, day: point.month, month: point.day });

/** The day in the likeliest year. */
export function inLikelyYear(
  { day = 1, month = 1, year, weekday }: DatePoint,
  setting: Setting,
): Day | undefined {
  const { now, span, previous, looksBack } = setting;
  if (month > 12) return undefined;
  if (year !== undefined) return dayIfReal(year, month, day)[0];
  const headed =
    setting.month?.year === undefined ? undefined : rolledDay(setting.month.year, setting.month.month, 1);
  const from = headed ?? now;
  const candidates = [-1, 0, 1, 2].flatMap((shift) => dayIfReal(partsOf(from).year + shift, month, day));
  const inSpan = candidates.filter(
    (candidate) => span && headed === undefined && candidate >= span.from && candidate <= span.to,
  );
  const cost = (candidate: Day): number => {
    const runsOn =
      !looksBack &&
      previous !== undefined &&
      previous > now &&
      candidate >= previous &&
      candidate - previous < CALENDAR_STEP;
    const distance =
      candidate >= from
        ? runsOn
          ? Math.min(candidate - from, CALENDAR_STEP / 2)
          : candidate - from
        : (from - candidate) * (looksBack ? 1 : PAST_WEIGHT);
    return distance - (weekday === weekdayOf(candidate) ? CALENDAR_STEP : 0);
  };
  return best(inSpan.length > 0 && !looksBack ? inSpan : candidates, (candidate) => -cost(candidate));
}

export const isWithinReach = (day: Day | undefined, now: Day): boolean =>
  day !== undefined && day >= now - 20 && day <= now + USUAL_REACH;

function checked(day: Day, weekday: number | undefined, doubts: Doubt[] = []): Resolved {
  if (weekday === weekdayOf(day)) return { day, doubts: [], isConfirmed: true };
  if (weekday === undefined)
    return {
      day,
      doubts: [...doubts, slight('noWeekday', doubtBetween('ambiguous-date', REASONS.noWeekday))],
    };
  const nearest = onOrAfter(day - 3, weekday);
  return {
    day,
    doubts: [doubtBetween('weekday-mismatch', REASONS.wrongWeekday(weekday, partsOf(day)), [day, nearest])],
  };
}

/** A lone date most of a year away, with no year or weekday to vouch for it, is as likely one that has passed. */
function doubtsAboutDistance(
  day: Day,
  { year, weekday }: DatePoint,
  { now, previous = now, span, month }: Setting,
): Doubt[] {
  const isVouchedFor =
    (year ?? weekday ?? span ?? month?.year) !== undefined || Math.abs(day - previous) < CALENDAR_STEP;
  return day - now > FURTHEST_UNVOUCHED && !isVouchedFor
    ? [doubtBetween('ambiguous-date', REASONS.farAhead)]
    : [];
}

function withMonth(point: DatePoint, setting: Setting): Resolved {
  const readings = !point.reversible
    ? [point]
    : setting.order.dayFirst
      ? [swapped(point), point]
      : [point, swapped(point)];
  const days = [...new Set(readings.flatMap((reading) => inLikelyYear(reading, setting) ?? []))];
  const [usual, other] = days;
  if (usual === undefined) {
    const [{ day = 0, month = 0 } = {}] = readings.filter((reading) => (reading.month ?? 0) <= 12);
    return { day: null, doubts: [doubtBetween('no-date', REASONS.noSuchDay(day, month), [])] };
  }
  if (other === undefined || weekdayOf(usual) === point.weekday)
    return checked(usual, point.weekday, doubtsAboutDistance(usual, point, setting));
  const otherIsNear = isWithinReach(other, setting.now);
  if (weekdayOf(other) === point.weekday && (otherIsNear || !isWithinReach(usual, setting.now)))
    return checked(other, point.weekday);
  const either = doubtBetween('ambiguous-date', REASONS.dayOrMonthFirst, days);
  return checked(
    usual,
    point.weekday,
    setting.order.isProven ? [] : [otherIsNear ? either : slight('localeOrder', either)],
  );
}

/** "Friday 30th" and "the 24th". */
function withoutMonth(point: DatePoint & { day: number }, setting: Setting): Resolved {
  const { now, previous, looksBack } = setting;
  const { year, month } = partsOf(setting.week ?? now);
  const nearby = [-1, 0, 1, 2].flatMap((shift) => dayIfReal(year, month + shift, point.day));
  const { week = NaN, month: headed } = setting;
  const isOtherMonth = headed && [week, week + 6].every((day) => partsOf(day).month !== headed.month);
  const inWeek = isOtherMonth ? undefined : nearby.find((day) => day >= week && day < week + 7);
  if (inWeek !== undefined) return checked(inWeek, point.weekday);
  if (setting.month) return withMonth({ ...point, ...setting.month }, setting);
  if (looksBack) return { day: nearby.findLast((day) => day <= now) ?? null, doubts: [] };
  const coming = nearby.filter((day) => day >= now);
  const beside =
    previous === undefined
      ? []
      : dayIfReal(partsOf(previous).year, partsOf(previous).month, point.day).filter((day) => day >= now);
  const choices = [...new Set([...beside, ...coming])];
  const agreeing = choices.find((day) => weekdayOf(day) === point.weekday);
  const [first = now] = choices;
  if (agreeing !== undefined || point.weekday !== undefined) return checked(agreeing ?? first, point.weekday);
  const isOpen = first !== coming[0] || (beside.length === 0 && !setting.hasOwnDate);
  const either = doubtBetween('ambiguous-date', REASONS.noMonth, choices.slice(0, 2));
  return { day: first, doubts: [isOpen ? either : slight('borrowedMonth', either)] };
}

function placedInMonth({ weekday, month }: DatePoint, place: number, setting: Setting): Day {
  const first =
    inLikelyYear({ day: 28, month: month ?? setting.month?.month ?? partsOf(setting.now).month }, setting) ??
    setting.now;
  const { year, month: named } = partsOf(first);
  const start =
    place < 0
      ? rolledDay(year, named + 1, weekday === undefined ? 0 : -6)
      : rolledDay(year, named, 1 + (place - 1) * (weekday === undefined ? 1 : 7));
  return weekday === undefined ? start : onOrAfter(start, weekday);
}

/** "The following Friday", "the Friday before" and "the Monday of that week". */
function countedFromPrevious({ relative, weekday }: DatePoint, previous: Day): Day | undefined {
  if (relative?.unit === 'same-day') return previous;
  if (relative?.unit === 'following')
    return weekday === undefined ? previous + 1 : onOrAfter(previous + 1, weekday);
  if (relative?.unit === 'preceding')
    return weekday === undefined ? previous - 1 : onOrAfter(previous - 7, weekday);
  return relative?.unit === 'same-week' ? onOrAfter(mondayOf(previous), weekday ?? 1) : undefined;
}

/** "Tomorrow", "next Friday", or a weekday alone. */
function counted(point: DatePoint, setting: Setting): Resolved {
  const { now, week, previous = now, hasOwnDate } = setting;
  const { relative, weekday = 1 } = point;
  const choice = (reason: string, isLikely: boolean, day: Day, alternative: Day): Resolved => {
    const doubt = doubtBetween('ambiguous-date', reason, [day, alternative]);
    return { day, doubts: [isLikely ? slight('countedDay', doubt) : doubt] };
  };
  const whichWeek = REASONS.whichWeek(weekday);
  const fromNow = (day: Day, alternative: Day): Resolved =>
    choice(hasOwnDate ? REASONS.counted : REASONS.countedFromScan, hasOwnDate, day, alternative);
  const coming = onOrAfter(now + 1, weekday);
  const beside = countedFromPrevious(point, previous);
  if (beside !== undefined) return choice(REASONS.counted, true, beside, beside + 7);
  if (relative?.unit === 'day') return fromNow(now + relative.count, now + relative.count - 1);
  if (relative?.unit === 'place-in-month')
    return { day: placedInMonth(point, relative.count, setting), doubts: [] };
  if (relative?.unit === 'next')
    return mondayOf(coming) > now
      ? fromNow(coming, coming + 7)
      : choice(whichWeek, false, coming + 7, coming);
  if (relative?.unit === 'week' && relative.count !== 0) {
    const day = onOrAfter(mondayOf(now) + 7 * relative.count, weekday);
    return fromNow(day, day - 7);
  }
  // "This week", said from Friday on, is the one about to begin.
  if (point.weekday === undefined) return fromNow(mondayOf(now + 3), mondayOf(now + 3) + 7);
  if (setting.looksBack) return { day: coming - 7, doubts: [] };
  if (week !== undefined && week + 6 >= now) return { day: onOrAfter(week, weekday), doubts: [] };
  if (relative) return fromNow(onOrAfter(now, weekday), onOrAfter(now, weekday) + 7);
  return choice(whichWeek, hasOwnDate, coming, coming + 7);
}

/** The calendar day that a printed date means, and any doubt about it. */
export function resolvePoint(point: DatePoint, setting: Setting): Resolved {
  const { day, month } = point;
  if (day !== undefined)
    return month === undefined ? withoutMonth({ ...point, day }, setting) : withMonth(point, setting);
  if (point.weekday !== undefined || point.relative) return counted(point, setting);
  return {
    day: null,
    doubts: [doubtBetween('no-date', month ? REASONS.onlyMonth(month) : REASONS.noDate, [])],
  };
}

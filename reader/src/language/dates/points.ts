import { findAll, type Span } from '../spans.ts';
import { dayAlone } from './dayAlone.ts';
import { dayThenMonth, fixedFeast, monthAlone, monthThenDay } from './namedMonth.ts';
import { dottedOrDashed, slashed, yearFirst, yearLast } from './numeric.ts';
import { dayAfter, daysAhead, nearDay, placeInMonth, sameDay, weekday, wholeWeek } from './relative.ts';
import type { Candidate } from './types.ts';

export type PlacedPoint = Candidate & Span;

/** Days with their months. These are found before times, which would take the 5 of "March 5 - 6pm". */
export const findFullDates = (text: string): PlacedPoint[] =>
  findAll(text, [
    yearFirst,
    yearLast,
    placeInMonth,
    dayThenMonth,
    monthThenDay,
    slashed,
    dottedOrDashed,
    fixedFeast,
  ]);

/** These are found after times, so that the 6 of "Friday 6-8pm" is no day. */
export const findDateParts = (text: string): PlacedPoint[] =>
  findAll(text, [daysAhead, nearDay, dayAfter, sameDay, weekday, wholeWeek, dayAlone, monthAlone]);

const isName = (point: PlacedPoint): boolean =>
  point.day === undefined && (point.weekday !== undefined || point.relative !== undefined);

/** Makes one point of "Friday" and "March 5", of "3/5" and "(Fri)", and of "tomorrow" and "Friday". */
export function attachWeekdays(points: PlacedPoint[], text: string): PlacedPoint[] {
  const joined: PlacedPoint[] = [];
  points.forEach((point, index) => {
    const previous = joined.at(-1);
    const next = points[index + 1];
    const gap = previous ? text.slice(previous.end, point.start) : '';
    const isFree = previous?.weekday === undefined || point.weekday === undefined;
    const leads = (name: PlacedPoint, day: PlacedPoint | undefined): boolean =>
      day !== undefined &&
      isName(name) &&
      (day.day !== undefined || (day.weekday !== undefined && name.weekday === undefined)) &&
      /^(?:\s(?:morning|afternoon|evening|night))?[\s,(:]*$/i.test(text.slice(name.end, day.start));
    // In "5 – 7 Apr (Mon – Wed)", the weekdays are those of the whole range.
    const startsRun =
      next !== undefined && isName(next) && /^\s*[-–~&,/]\s*$/.test(text.slice(point.end, next.start));
    const trails =
      !(startsRun && gap.includes('(')) &&
      previous?.day !== undefined &&
      isName(point) &&
      (/^\s*\(\s*$/.test(gap) || (/^[\s,]*$/.test(gap) && !leads(point, next)));
    if (!previous || !isFree || !(leads(previous, point) || trails)) return void joined.push(point);
    const [name, day] = trails ? [point, previous] : [previous, point];
    const bracket = gap.includes('(') ? (/^\s*\)/.exec(text.slice(point.end))?.[0].length ?? 0) : 0;
    joined[joined.length - 1] = {
      ...day,
      weekday: name.weekday ?? day.weekday,
      relative: day.day === undefined ? name.relative : undefined,
      tentative: false,
      start: previous.start,
      end: point.end + bracket,
    };
  });
  return joined;
}

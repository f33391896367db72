import { findAudiences, type AudienceMention } from './audiences/index.ts';
import { chainPoints } from './dates/chains.ts';
import { weekdayOf } from './dates/names.ts';
import { findDateParts, findFullDates } from './dates/points.ts';
import type { DateMention } from './dates/types.ts';
import { boundRepeats, findRepeats, widenToWeek } from './dates/weeks.ts';
import { mend } from './mend.ts';
import { remembered } from './remembered.ts';
import { blankOut, byPosition } from './spans.ts';
import { findTimes, type TimeMention } from './times.ts';

export interface Recognised {
  /** The text after mending, which the mentions' offsets refer to. */
  text: string;
  dates: DateMention[];
  times: TimeMention[];
  audiences: AudienceMention[];
  /** The words that belong to no mention. */
  rest: string;
}

function read(printed: string, isDateCell: boolean): Recognised {
  const text = mend(printed);
  const line = text.replaceAll('\n', ' ');
  const audiences = findAudiences(line);
  let left = blankOut(line, audiences);
  const fullDates = findFullDates(left);
  left = blankOut(left, fullDates);
  const times = findTimes(left);
  left = blankOut(left, times);
  const repeats = findRepeats(left);
  left = blankOut(left, repeats);
  const points = [...fullDates, ...findDateParts(left)].sort(byPosition);
  const chained = chainPoints(points, line, isDateCell).map((mention) => widenToWeek(mention, line));
  const dates = boundRepeats(repeats, chained, line);
  const words = blankOut(line, [...audiences, ...times, ...repeats, ...dates], ' ');
  const rest = words.split(' ').filter((word) => /[\p{L}\d]/u.test(word));
  return { text, dates, times, audiences, rest: rest.join(' ') };
}

/** The dates, times and audiences in any text. */
export const recognise = remembered((text: string): Recognised => read(text, false));

/** As `recognise`, for text that says when: there a bare "24–26", "10.22" or "Th" is a date too. */
export function recogniseWhen(text: string): Recognised {
  const cell = text.trim();
  if (/^(?:M|Mo|Tu|W|We|Th|F|Fr|Sa|Su)\.?$/i.test(cell)) {
    const date: DateMention = {
      form: 'days',
      points: [{ weekday: weekdayOf(cell) }],
      start: 0,
      end: cell.length,
    };
    return { text: cell, dates: [date], times: [], audiences: [], rest: '' };
  }
  return read(cell.replace(/^(\d\d?)\.\s?(\d[1-46-9]|\d)\.?$/, '$1/$2'), true);
}

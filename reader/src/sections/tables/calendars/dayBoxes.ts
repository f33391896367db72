/** What the boxes of a month grid say, once their days are known. */
import { type DatePoint, recognise } from '../../../language/index.ts';
import { isMonthName, saysNothingMore, writeDate } from '../../../language/tables/index.ts';
import { groupBy, unique } from '../../../layout/collections.ts';
import { lineText, runOf } from '../../../layout/lines.ts';
import { wordsOf } from '../../../layout/passage.ts';
import type { Word } from '../../../text/types.ts';
import { blankAt, type Field, fieldOf, isDate, isFilled, type Matrix, partOf } from '../fields.ts';

const DAY_NUMBER = /^\d{1,2}(?:(?![ap]m)\p{Ll}{2}|\/[23]\d|\.)?$/u;

export interface DayBox {
  box: Field;
  week: number;
  /** Undefined for a spare box around the month, which may hold a note. */
  date?: DatePoint;
}

/** The word in a corner of a box that is its number. */
function cornerOf({ passage: { lines } }: Field): Word | undefined {
  const [first = [], last = []] = [lines[0], lines.at(-1)];
  return [first[0], first.at(-1), ...(last.length === 1 ? last : [])].find(
    (word) => word && DAY_NUMBER.test(word.text),
  );
}

/** NaN for a box with no number. */
export const numberIn = (box: Field): number => parseInt(cornerOf(box)?.text ?? '', 10);

/** A misread number, or the day's place in a rota, such as "B" or "Day 2". */
function isLabelOfDay(line: Word[]): boolean {
  const { text, rest, times, audiences } = recognise(lineText(line));
  return (
    times.length + audiences.length === 0 && /^(?:\S{0,2}|\p{L}{3} \d)$/u.test(text) && saysNothingMore(rest)
  );
}

/** What a box says besides its number, be that right or misread, and a month's name beside it. */
function eventIn(box: Field, days: DayBox[]): Field {
  const corner = cornerOf(box);
  const isItsDay = days.some(({ date }) => date?.day === numberIn(box));
  const lines = box.passage.lines.map((line) => {
    if (!corner || !line.includes(corner) || (line.length > 1 && !isItsDay)) return line;
    return line.filter((word) => word !== corner && !(line.length === 2 && isMonthName(word.text)));
  });
  const start = lines.findIndex((line) => !isLabelOfDay(line));
  const said = start < 0 ? [] : lines.slice(start).filter(({ length }) => length > 0);
  return partOf(box, said.map(runOf));
}

/** A row of date and event for each text in the grid. One that lies across several days runs from the first to the last. */
export function dayBoxesToList(days: DayBox[]): Matrix {
  const told = groupBy(days, ({ box }) => box).flatMap((covered) => {
    const event = eventIn(covered[0]!.box, covered);
    const isEvent = isFilled(event) && !isDate(event) && event.content !== 'tick';
    return isEvent ? covered.map((day) => ({ ...day, event })) : [];
  });
  const texts = groupBy(told, ({ event }) => wordsOf(event.passage)[0]).flatMap((alike) =>
    groupBy(alike, ({ event }) => event.text),
  );
  return texts.map((covered) => {
    const { event, box, week, date } = covered[0]!;
    // No box is merged down the weeks: there, a photo has lost a ruling.
    const last = covered.findLast((day) => day.week === week)!.date;
    if (!date || !last) return [blankAt(event), event];
    return [fieldOf(event.passage, box.frame, unique([date, last]).map(writeDate).join(' - ')), event];
  });
}

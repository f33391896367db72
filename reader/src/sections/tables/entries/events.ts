import { recognise } from '../../../language/index.ts';
import {
  addsToEvent,
  headsWeeks,
  isRoutine,
  leadingDaysIn,
  shutsSchool,
  startsWithDays,
} from '../../../language/tables/index.ts';
import { neighbours, shareOf, splitBefore } from '../../../layout/collections.ts';
import {
  areLevel,
  emOf,
  endsSentence,
  gapBetween,
  joinRuns,
  lineText,
  startsInLowerCase,
} from '../../../layout/lines.ts';
import { isBulleted, withoutBullet } from '../../../layout/markers.ts';
import { runsOf, wordsOf } from '../../../layout/passage.ts';
import type { TextRun } from '../../../text/types.ts';
import { type Column, isHeaded, isShared, shareThat } from '../columns/column.ts';
import { asWeek, grainOf, isSpan, startsWithItsDay } from '../dates.ts';
import { breaksBetween, type Field, fieldOf, partOf, wordCount } from '../fields.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';

const textIn = (...lines: TextRun[]): string => lineText(joinRuns(lines).words);
const hasTime = (...lines: TextRun[]): boolean => recognise(textIn(...lines)).times.length > 0;
const hasName = (...lines: TextRun[]): boolean => /\p{L}{3}/u.test(recognise(textIn(...lines)).rest);
const startsWithTime = (line: TextRun): boolean => recognise(textIn(line)).times[0]?.start === 0;
const holdsWeeks = (column: Column): boolean =>
  column.use === 'date' && (isHeaded(column, headsWeeks) || shareOf(column.body, isSpan) > 0.8);
const startsBold = (line: TextRun): boolean => line.words[0]!.bold;

/** Whether the lines ahead have a time of their own, after an event that has one or that needs none. */
function hasSecondTime(event: TextRun[], [line, next]: TextRun[], { frame }: Field): boolean {
  const above = event.at(-1)!;
  if (shutsSchool(textIn(...event)) && hasTime(line!) && hasName(line!)) return true;
  const isNewLine = breaksBetween(above, line!, frame) || hasTime(above) || startsWithTime(line!);
  const opensEvent = hasName(line!) || startsWithTime(event[0]!);
  return isNewLine && opensEvent && hasTime(...event) && hasTime(line!, next ?? line!);
}

/** Parts a cell that names several events: at a day, a bullet, a blank line, a new bold title or a second time. */
function splitEvents(field: Field, needsDay: boolean): Field[] {
  const lines = runsOf(field.passage);
  const em = emOf(lines);
  const leading = Math.max(0, Math.min(0.35 * em, ...neighbours(lines).map((pair) => gapBetween(...pair))));

  const events = splitBefore(lines, (line, above, event) => {
    const ahead = lines.slice(lines.indexOf(line)).slice(0, 2);
    if (needsDay && (startsWithDays(textIn(line)) || startsWithItsDay(textIn(line)))) return true;
    if (addsToEvent(textIn(...withoutBullet([line])))) return false;
    if (isBulleted(line) || isBulleted(event[0]!)) return isBulleted(line) && isBulleted(event[0]!);
    if (startsInLowerCase(line) || !hasName(...event) || !hasName(...ahead)) return false;
    const isNewTitle = startsBold(event[0]!) && !startsBold(above) && startsBold(line);
    return isNewTitle || gapBetween(above, line) > leading + 0.35 * em || hasSecondTime(event, ahead, field);
  });
  return events.length > 1 ? events.map((event) => partOf(field, withoutBullet(event))) : [field];
}

function isEventName(line: TextRun): boolean {
  const text = textIn(line);
  const { rest, audiences } = recognise(text);
  const isBrief = wordCount(rest) + audiences.length >= 2 && wordCount(text) <= 9 && !endsSentence(text);
  return isBrief && /^[\p{Lu}\d]/u.test(text) && !addsToEvent(text) && !shutsSchool(text);
}

/** In a plain diary, each line that the writer broke is most likely an event of its own. */
function splitLines(field: Field): Field[] {
  const events = splitBefore(runsOf(field.passage), (line, above, event) => {
    const isUnderTitle = startsBold(event[0]!) && !startsBold(line);
    const isOpen = /[,:&(–-]$/.test(textIn(above)) || !hasName(...event) || shutsSchool(textIn(...event));
    return !isUnderTitle && !isOpen && breaksBetween(above, line, field.frame) && isEventName(line);
  });
  if (events.length < 2) return [field];
  return events.map((event, index) => ({ ...partOf(field, event), doubt: index > 0 ? 'split' : undefined }));
}

/** Parts "19-21 Book fair" into its days and its event. */
function withLeadingDaysApart(what: Value): Value[] {
  const {
    said: { text },
    passage,
    frame,
  } = what.field;
  const days = leadingDaysIn(text);
  if (!days) return [what];
  const event = text.slice(days.length).replace(/^[\s\-–—:.]+/, '');
  return [
    { field: fieldOf(passage, frame, days), use: 'date' },
    { ...what, field: fieldOf(passage, frame, event) },
  ];
}

/** A time or a thing that starts level with the second of two events is not the first's. */
function isBesideSecond({ field, use }: Value, events: Field[]): boolean {
  const [own, second] = [field, events.at(-1)!].map(({ passage }) => wordsOf(passage)[0]);
  const isOwnLine =
    events.length === 2 &&
    field.passage.lines.length === 1 &&
    events[0]!.passage.lines.length >= events[1]!.passage.lines.length;
  return (use === 'time' || use === 'bring') && isOwnLine && areLevel(own!.box, second!.box);
}

/** One entry for each event that its cell names. Under a month or a week, an event may bring its own day. */
export function perEvent(entry: Entry, columns: Column[]): Entry[] {
  const [what] = valuesFor(entry, 'what');
  if (!what) return [entry];
  const dates = valuesFor(entry, 'date').map(({ field }) => field);
  const givesDays = columns.some(
    (column) => column.use === 'what' && shareThat(column, startsWithDays) > 0.6,
  );
  const isUnderMonth = dates.every(
    (date) => grainOf(date) === 'month' || (givesDays && grainOf(date) === 'weekday'),
  );
  const isUnderWeek = !isUnderMonth && dates.every(isSpan) && columns.some(holdsWeeks);
  const isDiary = columns.every(
    (column) => ['date', 'what', 'unused'].includes(column.use) && isShared(column),
  );
  const events = splitEvents(what.field, isUnderMonth || isUnderWeek).flatMap((field) =>
    isDiary ? splitLines(field) : field,
  );
  return events
    .filter(({ text }) => !isRoutine(text))
    .map((field) => {
      const values = entry.values.flatMap((value) => {
        if (value === what)
          return isUnderMonth ? withLeadingDaysApart({ ...what, field }) : { ...what, field };
        if (field === events[0] && isBesideSecond(value, events)) return [];
        const isWeek = isUnderWeek && value.use === 'date' && startsWithItsDay(field.text);
        return isWeek ? { ...value, field: asWeek(value.field) } : value;
      });
      return { ...entry, values };
    });
}

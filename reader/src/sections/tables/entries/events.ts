import { recognise } from '../../../language/index.ts';
import { addsToEvent, shutsSchool } from '../../../language/tables/index.ts';
import { neighbours, splitBefore } from '../../../layout/collections.ts';
import {
  emOf,
  endsSentence,
  gapBetween,
  joinRuns,
  lineText,
  startsInLowerCase,
} from '../../../layout/lines.ts';
import { isBulleted, withoutBullet } from '../../../layout/markers.ts';
import { runsOf } from '../../../layout/passage.ts';
import type { TextRun } from '../../../text/types.ts';
import { breaksBetween, type Field, fieldOf, partOf, wordCount } from '../fields.ts';

const DAY = String.raw`\d{1,2}(?:\p{Ll}{2})?`;
/** Days, then a capital or a dash; not an hour. */
const LEADING_DAYS = new RegExp(
  String.raw`^${DAY}(?:\s?[-–&,]\s?${DAY})*(?=\s?[:.]?\s?\p{Lu}|\s?[-–—]\s?\p{L})(?!\s?[AP]\.?M\b)(?<![ap]m)`,
  'u',
);

const textIn = (...lines: TextRun[]): string => lineText(joinRuns(lines).words);
const hasTime = (...lines: TextRun[]): boolean => recognise(textIn(...lines)).times.length > 0;
const hasName = (...lines: TextRun[]): boolean => /\p{L}{3}/u.test(recognise(textIn(...lines)).rest);
const startsWith = (kind: 'dates' | 'times', line: TextRun): boolean =>
  recognise(textIn(line))[kind][0]?.start === 0;
const startsBold = (line: TextRun): boolean => line.words[0]!.bold;

export const startsWithDays = (text: string): boolean => LEADING_DAYS.test(text);

/** Parts "19-21 Book fair" into its days and its event. */
export function splitLeadingDays({
  said: { text },
  passage,
  frame,
}: Field): [days: Field, event: Field] | undefined {
  const days = LEADING_DAYS.exec(text)?.[0];
  if (!days) return undefined;
  return [
    fieldOf(passage, frame, days),
    fieldOf(passage, frame, text.slice(days.length).replace(/^[\s\-–—:.]+/, '')),
  ];
}

/** Whether the lines ahead have a time of their own, after an event that has one or that needs none. */
function hasSecondTime(event: TextRun[], [line, next]: TextRun[], { frame }: Field): boolean {
  const above = event.at(-1)!;
  if (shutsSchool(textIn(...event)) && hasTime(line!) && hasName(line!)) return true;
  const isNewLine = breaksBetween(above, line!, frame) || hasTime(above) || startsWith('times', line!);
  const opensEvent = hasName(line!) || startsWith('times', event[0]!);
  return isNewLine && opensEvent && hasTime(...event) && hasTime(line!, next ?? line!);
}

/** Parts a cell that names several events: at a day, a bullet, a blank line, a new bold title or a second time. */
export function splitEvents(field: Field, needsDay: boolean): Field[] {
  const lines = runsOf(field.passage);
  const em = emOf(lines);
  const leading = Math.max(0, Math.min(0.35 * em, ...neighbours(lines).map((pair) => gapBetween(...pair))));

  const events = splitBefore(lines, (line, above, event) => {
    const ahead = lines.slice(lines.indexOf(line)).slice(0, 2);
    if (needsDay && (startsWithDays(textIn(line)) || startsWith('dates', line))) return true;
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
  const isBrief = wordCount(recognise(text).rest) >= 2 && wordCount(text) <= 9 && !endsSentence(text);
  return isBrief && /^[\p{Lu}\d]/u.test(text) && !addsToEvent(text) && !shutsSchool(text);
}

/** In a plain diary, each line that the writer broke is most likely an event of its own. */
export function splitLines(field: Field): Field[] {
  const events = splitBefore(runsOf(field.passage), (line, above, event) => {
    const isUnderTitle = startsBold(event[0]!) && !startsBold(line);
    const isOpen = /[,:&(–-]$/.test(textIn(above)) || !hasName(...event) || shutsSchool(textIn(...event));
    return !isUnderTitle && !isOpen && breaksBetween(above, line, field.frame) && isEventName(line);
  });
  if (events.length < 2) return [field];
  return events.map((event, index) => ({ ...partOf(field, event), guessed: index > 0 }));
}

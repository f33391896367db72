import { recognise } from '../../language/index.ts';
import { addsToEvent, shutsSchool } from '../../language/tables/index.ts';
import { neighbours, splitBefore } from '../../layout/collections.ts';
import { emOf, gapBetween, lineText, runOf, startsInLowerCase } from '../../layout/lines.ts';
import { runsOf } from '../../layout/passage.ts';
import { endsSentence, isBulleted } from '../../layout/prose.ts';
import type { TextRun } from '../../text/types.ts';
import { breaksBetween, type Field, fieldOf, partOf, wordCount } from './fields.ts';

const LEADING_DAYS =
  /^\d{1,2}(?:\p{Ll}{2})?(?:\s?[-–&,]\s?\d{1,2}(?:\p{Ll}{2})?)*(?=\s?[-–—:.]?\s?\p{Lu})(?!\s?[AP]\.?M\b)/u;

const textOfLines = (lines: TextRun[]): string => lines.map(({ words }) => lineText(words)).join(' ');
const hasTime = (lines: TextRun[]): boolean => recognise(textOfLines(lines)).times.length > 0;
const hasName = (lines: TextRun[]): boolean => /\p{L}{3}/u.test(recognise(textOfLines(lines)).rest);

export const startsWithDays = (text: string): boolean => LEADING_DAYS.test(text);

/** Parts "19-21 Book fair" into its days and its event. */
export function splitLeadingDays(field: Field): [days: Field, event: Field] | undefined {
  const days = LEADING_DAYS.exec(field.text)?.[0];
  if (!days) return undefined;
  const event = field.text.slice(days.length).replace(/^[\s\-–—:.]+/, '');
  return [fieldOf(field.passage, field.frame, days), fieldOf(field.passage, field.frame, event)];
}

/** In a plain diary, each line that the writer broke is most likely an event of its own. */
export function splitLines(field: Field): Field[] {
  const lines = runsOf(field.passage);
  const isName = (text: string): boolean =>
    /^[\p{Lu}\d]/u.test(text) &&
    !addsToEvent(text) &&
    !shutsSchool(text) &&
    !endsSentence(text) &&
    wordCount(recognise(text).rest) >= 2 &&
    wordCount(text) <= 9;
  const events = splitBefore(lines, (line, above, event) => {
    const isTitled = event[0]!.words[0]!.bold && !line.words[0]!.bold;
    const isLinked = /[,:&(–-]$/.test(lineText(above.words));
    return (
      !isTitled &&
      !isLinked &&
      breaksBetween(above, line, field.frame) &&
      hasName(event) &&
      !shutsSchool(textOfLines(event)) &&
      isName(lineText(line.words))
    );
  });
  return events.length === 1
    ? [field]
    : events.map((event, index) => ({ ...partOf(field, event), guessed: index > 0 }));
}

/** Parts a cell that names several events: at a bullet, a blank line, a new bold title or a second time. */
export function splitEvents(field: Field, needsDay: boolean): Field[] {
  const lines = runsOf(field.passage);
  if (lines.length < 2) return [field];
  const leading = Math.min(0.35 * emOf(lines), ...neighbours(lines).map((pair) => gapBetween(...pair)));
  const events = splitBefore(lines, (line, above, event) => {
    const text = lineText(line.words);
    const rest = lines.slice(lines.indexOf(line));
    if (needsDay && (startsWithDays(text) || recognise(text).dates[0]?.start === 0)) return true;
    if (addsToEvent(isBulleted(line) ? lineText(line.words.slice(1)) : text)) return false;
    if (isBulleted(line)) return isBulleted(event[0]!);
    if (startsInLowerCase(line) || !hasName(event) || !hasName(rest.slice(0, 2))) return false;
    if (gapBetween(above, line) > Math.max(0, leading) + 0.35 * emOf(lines)) return true;
    if (event[0]!.words[0]!.bold && line.words[0]!.bold && !above.words[0]!.bold) return true;
    if (shutsSchool(textOfLines(event)) && hasTime([line]) && hasName([line])) return true;
    const isNew =
      breaksBetween(above, line, field.frame) ||
      recognise(lineText(above.words)).times.length > 0 ||
      recognise(text).times[0]?.start === 0;
    return (
      isNew &&
      hasTime(event) &&
      hasTime(rest.slice(0, 2)) &&
      (hasName([line]) || recognise(textOfLines(event)).times[0]?.start === 0)
    );
  });
  if (events.length === 1) return [field];
  return events.map(([first, ...rest]) =>
    partOf(field, [isBulleted(first!) ? runOf(first!.words.slice(1)) : first!, ...rest]),
  );
}

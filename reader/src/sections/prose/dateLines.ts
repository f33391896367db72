/** Dates that stand apart from the words that they date. */
import {
  isContactLine,
  isExact,
  isGenericHeading,
  isName,
  opensWithDay,
  parse,
  splitBareDay,
  standingOf,
} from '../../language/index.ts';
import { best } from '../../layout/collections.ts';
import type { Part } from '../statement.ts';
import { PLAIN_LEVEL, type Line } from './lines.ts';

const POSTER_LINE_WORDS = 14;
const LONGEST_LEAD_IN = 40;
const AS_DATE: Pick<Line, 'kind' | 'label'> = { kind: 'text', label: { text: '', introduces: 'when' } };

const isDated = ({ read }: Line): boolean => read.dates.some(isExact);
const namesEvent = (line: Line | undefined): line is Line =>
  (line?.kind === 'heading' || line?.kind === 'text') &&
  !line.label &&
  !isDated(line) &&
  isName(line.read) &&
  !isGenericHeading(line.read.rest) &&
  !isContactLine(line.text);

/** A class over a time is one line: "Years 3 to 6, 6pm". */
function withClassesTimed(lines: Line[]): Line[] {
  return lines.map((line, index) => {
    const above = lines[index - 1]?.read;
    const isClass = above?.rest === '' && above.audiences.length > 0 && above.times.length === 0;
    const text = `${above?.text}, ${line.text}`;
    return isClass && line.read.times.length > 0 && line.read.audiences.length === 0
      ? { ...line, text, read: parse(text) }
      : line;
  });
}

/** On a poster every line stands out, but only the largest is a heading: the rest tell of its one event. */
function asPoster(lines: Line[]): Line[] | undefined {
  const dates = lines.filter(({ kind }) => kind === 'date');
  const title = best(lines.filter(namesEvent), ({ level }) => -level);
  const isBrief = lines.every(({ read }) => read.rest.split(' ').length <= POSTER_LINE_WORDS);
  const hasOtherEvents = lines.some(
    (line) => line.kind === 'text' && isDated(line) && !standingOf(line.read).isDeadline,
  );
  const isHeadedDate = (date: Line): boolean => isDated(date) && date.level > (title?.level ?? PLAIN_LEVEL);
  if (!title || !isBrief || hasOtherEvents || dates.length !== 1 || !dates.every(isHeadedDate))
    return undefined;
  const asText = (line: Line): Line => ({
    ...line,
    kind: 'text',
    level: PLAIN_LEVEL,
    ...(line.kind === 'date' && AS_DATE),
  });
  return [
    { ...title, kind: 'heading' },
    ...withClassesTimed(lines.filter((line) => line !== title)).map(asText),
  ];
}

/** "Fees" over a paragraph with dates of its own is a heading, and not a label of the event before. So is "Dates" over a diary. */
function asHeadingOfNews(line: Line, index: number, lines: Line[]): Line {
  const { label, ...unlabelled } = line;
  const [next, afterNext] = lines.slice(index + 1, index + 3);
  if (!label || line.text !== '' || !next || next.label) return line;
  const headsNews =
    (label.introduces === 'note' && line.isProminent && isDated(next)) ||
    (label.introduces === 'when' && opensWithDay(next.text) && opensWithDay(afterNext?.text ?? ''));
  return headsNews ? { ...unlabelled, kind: 'heading', text: label.text, read: parse(label.text) } : line;
}

/** A diary's first line can pass for a heading, whose class and name would then cover the rest. */
const asDiaryLine = (line: Line, index: number, lines: Line[]): Line =>
  line.isProminent &&
  line.kind === 'text' &&
  opensWithDay(line.text) &&
  opensWithDay(lines[index + 1]?.text ?? '')
    ? { ...line, isProminent: false, level: PLAIN_LEVEL }
    : line;

/** Under a month's name, "19th - Skate Night" is dated. */
function placeBareDays(lines: Line[]): Line[] {
  const month = lines.findIndex(
    ({ kind, read }) =>
      (kind === 'month' || kind === 'heading') && read.dates.some(({ points }) => points[0]?.month),
  );
  return lines.map((line, index) => {
    const opensWithMention = [...line.read.dates, ...line.read.audiences].some(({ start }) => start === 0);
    const split = month >= 0 && index > month && !opensWithMention && splitBareDay(line.text);
    return split
      ? {
          ...line,
          kind: 'text',
          text: split.rest,
          read: parse(split.rest),
          day: { role: 'when', text: split.day, passage: line.passage },
        }
      : line;
  });
}

/** A date between two names could be either's. A diary ends on a name, or has other dates with no name above them. */
function datesWhatFollows(lines: Line[], index: number): boolean {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  if (!line || !next || isDated(next) || next.read.rest === '') return false;
  const isText = next.kind === 'text' && next.level >= line.level;
  if (!isText && !namesEvent(next)) return false;
  if (!namesEvent(previous) || previous.day || previous.level > line.level) return true;
  let last = index;
  while (namesEvent(lines[last + 1]) && lines[last + 2]?.kind === 'date') last += 2;
  const ending = lines[last + 1];
  const isNameless = (other: Line, at: number): boolean =>
    at > index && other.kind === 'date' && other.level === line.level && !namesEvent(lines[at - 1]);
  return (
    (last > index && namesEvent(ending) && ending.level >= next.level) ||
    (previous.level < line.level && lines.some(isNameless))
  );
}

/** The line below a date is its event, and so is each further name that has a bullet or a time of its own. */
function dateLinesBelow([first, ...rest]: Line[], day: Part): void {
  if (!first) return;
  Object.assign(first, { kind: 'text', day });
  for (const line of rest) {
    if (line.kind !== 'text' || isDated(line)) return;
    const standsAlone = line.isListItem || line.read.times.length > 0;
    if (standsAlone && line.level === first.level && namesEvent(line)) line.day = day;
  }
}

/** Gives each date on a line of its own to the name above it or the lines below, and makes that name a heading. */
export function withDatesPlaced(printed: Line[]): Line[] {
  const poster = asPoster(printed);
  if (poster) return poster;
  const lines = placeBareDays(printed.map(asHeadingOfNews).map(asDiaryLine));
  lines.forEach((line, index) => {
    if (line.kind !== 'date') return;
    if (!datesWhatFollows(lines, index)) return void Object.assign(line, AS_DATE);
    dateLinesBelow(lines.slice(index + 1), { role: 'when', text: line.text, passage: line.passage });
    line.kind = 'break';
  });
  return lines.map((line, index) => {
    const next = lines[index + 1];
    const leadsIn =
      (next?.label?.introduces === 'when' && next.read.dates.length > 0) ||
      (line.text.endsWith(':') && line.text.length < LONGEST_LEAD_IN);
    return leadsIn && !line.day && line.read.times.length === 0 && namesEvent(line)
      ? { ...line, kind: 'heading' }
      : line;
  });
}

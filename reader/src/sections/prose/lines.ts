import { best } from '../../layout/collections.ts';
import {
  eventDatesIn,
  isContactLine,
  isExact,
  isFormLine,
  isGenericHeading,
  isName,
  isSalutation,
  isSignOff,
  isUnconfirmed,
  labelOf,
  mend,
  parse,
  recogniseWhen,
  splitLabel,
  standingOf,
  withoutMarker,
  type Label,
  type Sentence,
} from '../../language/index.ts';
import { passagesOf, textOf } from '../../layout/passage.ts';
import type { Block, Passage } from '../../layout/types.ts';
import type { Part } from '../statement.ts';

/** A heading, a paragraph or a list item, and the job that it does in the notice. */
export interface Line {
  kind: 'heading' | 'month' | 'date' | 'text' | 'break';
  text: string;
  passage: Passage;
  /** The whole line read as one sentence, which is telling only for short lines. */
  read: Sentence;
  /** The layout's rank for a heading; plain text ranks below every heading. */
  level: number;
  isListItem: boolean;
  label?: { text: string; introduces: Label };
  /** The date that a line above, or a bare day number, gives it. */
  day?: Part;
}

export const PLAIN_LEVEL = 99;
const LONGEST_HEADING = 200;
const POSTER_LINE_WORDS = 14;
const BARE_DAY =
  /^(?<day>\d\d?(?:st|nd|rd|th)?(?:\s?[-–&,]\s?\d\d?(?:st|nd|rd|th)?)*)(?:\s*[-–—:]\s*|\s+)(?<rest>\p{Lu}.*)$/u;

function kindOf(read: Sentence, level: number): Line['kind'] {
  const { text, dates, times, audiences, rest } = read;
  if (isSignOff(text) || isSalutation(text)) return 'break';
  if (rest === '' && dates.length > 0)
    return dates.every(({ points }) =>
      points.every(({ day, weekday, relative }) => !day && weekday === undefined && !relative),
    )
      ? 'month'
      : 'date';
  if (isUnconfirmed(text) && isGenericHeading(rest.replace(/tb[acd]|to be \w+/i, ''))) return 'date';
  if (rest === '' && audiences.length > 0 && times.length === 0) return 'heading';
  if (level < PLAIN_LEVEL && dates[0]?.form === 'week') return 'heading';
  const isNews =
    eventDatesIn(read).length > 0 ||
    times.length > 0 ||
    /^(?:.*[.!] )?(?:please )?(?:bring|wear)\b.{8}/i.test(text);
  return level < PLAIN_LEVEL && !isNews ? 'heading' : 'text';
}

function lineOf(passage: Passage, block: Block): Line {
  const printed = withoutMarker(mend(textOf(passage)));
  const level = block.kind === 'heading' ? block.level : PLAIN_LEVEL;
  const split =
    splitLabel(printed) ??
    (printed.length < 50 && !/[.!]$/.test(printed)
      ? { label: printed.replace(/\?$/, ''), value: '' }
      : undefined);
  const introduces =
    split && (split.value || level < PLAIN_LEVEL || /^(?:what|things|items)\b|[:?]$/i.test(printed))
      ? labelOf(split.label)
      : undefined;
  const label =
    split &&
    introduces &&
    (split.value || !/^(?:what|who)$/.test(introduces) || /^(?:what|who)\W*$/i.test(printed))
      ? { text: split.label, introduces }
      : undefined;
  const text = label ? (split?.value ?? '') : printed;
  const read = parse(text.slice(0, LONGEST_HEADING));
  const kind = label
    ? label.introduces === 'what' && !read.dates.some(isExact)
      ? 'heading'
      : 'text'
    : kindOf(read, level);
  return { kind, text, passage, read, level, isListItem: block.kind === 'list', label };
}

const namesEvent = (line: Line | undefined): line is Line =>
  line !== undefined &&
  !line.label &&
  (line.kind === 'heading' || line.kind === 'text') &&
  isName(line.read) &&
  !line.read.dates.some(isExact) &&
  !isGenericHeading(line.read.rest) &&
  !isContactLine(line.text);

/** On a poster, every line stands out but only the largest is a heading: the rest tell of its one event. */
function flattenPoster(lines: Line[]): Line[] {
  const [date, ...otherDates] = lines.filter(({ kind }) => kind === 'date');
  const title = best(lines.filter(namesEvent), ({ level }) => -level);
  const isBrief = lines.every(({ read }) => read.rest.split(' ').length <= POSTER_LINE_WORDS);
  const hasOtherEvents = lines.some(
    ({ read, kind }) => kind === 'text' && read.dates.some(isExact) && !standingOf(read).isDeadline,
  );
  if (
    !date?.read.dates.some(isExact) ||
    otherDates.length > 0 ||
    !title ||
    title.level >= date.level ||
    !isBrief ||
    hasOtherEvents
  )
    return lines;
  const asText = (line: Line): Line => ({
    ...line,
    kind: 'text',
    level: PLAIN_LEVEL,
    label: line === date ? { text: '', introduces: 'when' } : line.label,
  });
  return [{ ...title, kind: 'heading' }, ...lines.filter((line) => line !== title).map(asText)];
}

/** A date on a line of its own belongs to the name above it on a poster, and to the lines below it in a diary. */
function placeDateLines(lines: Line[]): void {
  lines.forEach((line, index) => {
    if (line.kind !== 'date') return;
    let last = index;
    while (namesEvent(lines[last + 1]) && lines[last + 2]?.kind === 'date') last += 2;
    const previous = lines[index - 1];
    const [next, afterRun] = [lines[index + 1], lines[last + 1]];
    const isDiary = last > index && namesEvent(afterRun) && afterRun.level >= (next?.level ?? 0);
    const followsName = namesEvent(previous) && !previous.day && previous.level <= line.level && !isDiary;
    const leadsOn =
      next !== undefined &&
      !next.read.dates.some(isExact) &&
      next.read.rest !== '' &&
      (next.kind === 'text' || namesEvent(next)) &&
      (next.level >= line.level || namesEvent(next));
    const when: Part = { role: 'when', text: line.text, passage: line.passage };
    const hasSiblings = lines.some(
      (other, at) =>
        at > index && other.kind === 'date' && other.level === line.level && !namesEvent(lines[at - 1]),
    );
    if ((followsName && !(hasSiblings && leadsOn && previous.level < line.level)) || !leadsOn) {
      if (followsName && previous.read.times.length === 0) previous.kind = 'heading';
      Object.assign(line, { kind: 'text', label: { text: '', introduces: 'when' } });
      return;
    }
    for (const below of lines.slice(index + 1)) {
      const isFirst = below === next;
      const isAnother =
        namesEvent(below) &&
        (below.isListItem || below.read.times.length > 0) &&
        below.level >= next.level &&
        below.read.rest !== '';
      if (!isFirst && (below.kind !== 'text' || below.read.dates.some(isExact))) break;
      if (isFirst || isAnother) Object.assign(below, { kind: 'text', day: when });
    }
    line.kind = 'break';
  });
}

/** Under a month's name, "19th - Skate Night" is dated. */
function placeBareDays(lines: Line[]): void {
  let isUnderMonth = false;
  for (const line of lines) {
    const { day, rest } = BARE_DAY.exec(line.text)?.groups ?? {};
    if (
      isUnderMonth &&
      day &&
      rest &&
      !line.read.dates.some(({ start }) => start === 0) &&
      line.read.audiences[0]?.start !== 0 &&
      recogniseWhen(day).dates.length > 0
    ) {
      Object.assign(line, {
        kind: 'text',
        text: rest,
        read: parse(rest),
        day: { role: 'when', text: day, passage: line.passage },
      });
    } else if (line.kind === 'month' || line.kind === 'heading')
      isUnderMonth ||= line.read.dates.some(({ points }) => points[0]?.month);
  }
}

/** A short name just above "Date: ..." heads those lines, however it is printed. */
function promoteNames(lines: Line[]): void {
  lines.forEach((line, index) => {
    const next = lines[index + 1]?.label;
    const leadsIn =
      (next?.introduces === 'when' && lines[index + 1]?.read.dates.length) ||
      (/:$/.test(line.text) && line.text.length < 40);
    if (line.kind === 'text' && !line.day && leadsIn && namesEvent(line) && line.read.times.length === 0)
      line.kind = 'heading';
  });
}

/** Neighbouring blocks of prose as lines, without the ones to skip and those of a form. */
export function linesOf(blocks: Block[], skipped: ReadonlySet<Passage>): Line[] {
  const printed = blocks
    .flatMap((block) =>
      passagesOf(block)
        .filter((passage) => !skipped.has(passage))
        .map((passage) => lineOf(passage, block)),
    )
    .filter(({ text, label }) => (label ?? /[\p{L}\d]/u.test(text)) && !isFormLine(text));
  const lines = flattenPoster(printed);
  placeBareDays(lines);
  placeDateLines(lines);
  promoteNames(lines);
  return lines;
}

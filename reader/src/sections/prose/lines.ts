import {
  eventDatesIn,
  isDateToCome,
  isExact,
  isFormLine,
  isRequest,
  isSalutation,
  isSignOff,
  leadsIntoDate,
  mend,
  opensWithDay,
  parse,
  readLabel,
  withoutMarker,
  type DatePoint,
  type Label,
  type Sentence,
} from '../../language/index.ts';
import { splitBefore } from '../../layout/collections.ts';
import { lineText } from '../../layout/lines.ts';
import { passageOf, passagesOf, runsOf, textOf } from '../../layout/passage.ts';
import type { Block, Passage } from '../../layout/types.ts';
import type { TextRun } from '../../text/types.ts';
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
  isProminent: boolean;
  isListItem: boolean;
  label?: { text: string; introduces: Label };
  /** The date that a line above, or a bare day number, gives it. */
  day?: Part;
}

export const PLAIN_LEVEL = 99;
const LONGEST_HEADING = 200;

const isMonthAlone = ({ day, weekday, relative }: DatePoint): boolean =>
  !day && weekday === undefined && !relative;

function kindOf(read: Sentence, isProminent: boolean): Line['kind'] {
  const { text, dates, times, audiences, rest } = read;
  if ((isSignOff(text) || isSalutation(text)) && dates.length === 0) return 'break';
  if (isDateToCome(text)) return 'date';
  if (isProminent && rest === '' && dates[0]?.form === 'week' && !isExact(dates[0])) return 'heading';
  if (rest === '' && dates.length > 0)
    return dates.every(({ points }) => points.every(isMonthAlone)) ? 'month' : 'date';
  if (rest === '' && audiences.length > 0 && times.length === 0) return 'heading';
  const isNews =
    (eventDatesIn(read).length > 0 && dates[0]?.form !== 'week') || times.length > 0 || isRequest(text);
  return isProminent && !isNews ? 'heading' : 'text';
}

function lineOf(passage: Passage, block: Block): Line {
  const printed = withoutMarker(mend(textOf(passage)));
  const isProminent = block.kind === 'heading';
  const labelled = readLabel(printed, isProminent);
  const text = labelled?.value ?? printed;
  const read = parse(text.slice(0, LONGEST_HEADING));
  const line = {
    text,
    passage,
    read,
    isProminent,
    level: isProminent ? block.level : PLAIN_LEVEL,
    isListItem: block.kind === 'list',
  };
  if (!labelled) return { ...line, kind: kindOf(read, isProminent) };
  const isSubject = labelled.introduces === 'what' && !read.dates.some(isExact);
  return {
    ...line,
    kind: isSubject ? 'heading' : 'text',
    label: { text: labelled.label, introduces: labelled.introduces },
  };
}

/** In a diary that is set close, each line that opens with its day is an entry of its own. */
export function diaryLinesIn(passage: Passage): Passage[] {
  const lines = runsOf(passage);
  const isEntry = ({ words }: TextRun): boolean => opensWithDay(lineText(words));
  if (lines.length < 2 || !isEntry(lines[0]!)) return [passage];
  const entries = splitBefore(lines, (line, above) => isEntry(line) && !leadsIntoDate(lineText(above.words)));
  return entries.length > 1 ? entries.map((entry) => passageOf(entry, passage.page)) : [passage];
}

/** Neighbouring blocks of prose as lines, without the ones to skip and those of a form. */
export const linesOf = (blocks: Block[], skipped: ReadonlySet<Passage>): Line[] =>
  blocks
    .flatMap((block) =>
      passagesOf(block)
        .filter((passage) => !skipped.has(passage))
        .flatMap(diaryLinesIn)
        .map((passage) => lineOf(passage, block)),
    )
    .filter(({ text, label }) => (label ?? /[\p{L}\d]/u.test(text)) && !isFormLine(text));

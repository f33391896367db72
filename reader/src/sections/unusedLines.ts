import { LIMITS, type UnusedLine } from '@newsletter/shared';
import {
  eventDatesIn,
  isExact,
  isForeignSentence,
  isFormLine,
  isHabit,
  mayHoldDate,
  parse,
  recursMonthly,
  splitSentences,
  standingOf,
  type Sentence,
} from '../language/index.ts';
import { groupBy, unique } from '../layout/collections.ts';
import { passagesOf, textOf, wordsOf } from '../layout/passage.ts';
import type { Block, Passage } from '../layout/types.ts';
import type { PageText, Word } from '../text/types.ts';
import type { Draft } from './drafts/draft.ts';
import type { Notice } from './notice/index.ts';
import { diaryLinesIn } from './prose/lines.ts';
import { clip, sourceOf } from './source.ts';
import type { Part } from './statement.ts';
import { onOrAfter, toIsoOrNull, type Day } from './when/days.ts';
import { covers, occurrencesOf } from './when/occurrences.ts';

function unreadSentences(passage: Passage, used: Set<Word>): Sentence[] {
  const unread = wordsOf(passage).filter((word) => !used.has(word));
  const text =
    unread.length === wordsOf(passage).length ? textOf(passage) : unread.map((word) => word.text).join(' ');
  return splitSentences(text).filter(mayHoldDate).map(parse);
}

/** Null where the date cannot be placed, and undefined where there is none. A weekly habit is given its next day. */
function dayIn(read: Sentence, block: Block, { setting }: Notice): Day | null | undefined {
  const [first] = read.dates;
  const weekdays = first?.weekdays ?? first?.points.flatMap(({ weekday }) => weekday ?? []) ?? [];
  if (isHabit(read) && read.rest !== '' && weekdays.length > 0)
    return Math.min(...weekdays.map((weekday) => onOrAfter(setting.now + 1, weekday)));
  if (recursMonthly(read.text) && !read.dates.some(isExact)) return null;
  const mention = read.dates.find(isExact) ?? (block.kind === 'table' ? undefined : eventDatesIn(read)[0]);
  return (
    mention &&
    (occurrencesOf(mention, { ...setting, looksBack: isExact(mention) || standingOf(read).isPast })[0]?.day ??
      null)
  );
}

/** A cell that holds only a date is shown with the rest of its row. */
function wordingOf(read: Sentence, passage: Passage, block: Block): string {
  if (block.kind !== 'table' || read.rest !== '') return read.text;
  const row = block.cells.find((cell) => cell.passage === passage)?.row;
  return block.cells.flatMap((cell) => (cell.row === row && textOf(cell.passage)) || []).join(' · ');
}

/** A row is dated by its date cell, which leaves out a further day in another: "Concert, repeated 28 May". */
function furtherDaysIn(drafts: Draft[], { setting }: Notice): { part: Part; day: Day }[] {
  const isKnown = (day: Day): boolean =>
    drafts.some((draft) => covers(draft, day) || draft.movedFrom === day);
  const rows = unique(drafts.flatMap(({ statements }) => statements)).filter(({ prose }) => !prose);
  return rows
    .flatMap(({ parts }) => parts.filter(({ role, text }) => role !== 'when' && /\d/.test(text)))
    .flatMap((part) => {
      const read = parse(part.text);
      const day = standingOf(read)
        .dates.filter((date) => isExact(date) && read.rest !== '')
        .flatMap((date) => occurrencesOf(date, setting)[0]?.day ?? [])
        .find((other) => other >= setting.now && !isKnown(other));
      return day === undefined ? [] : { part, day };
    });
}

/** The sentences and cells that hold a date but went into no entry, so that nothing is dropped unseen. */
export function unusedLinesOf(
  blocks: Block[],
  drafts: Draft[],
  notice: Notice,
  pages: PageText[],
): UnusedLine[] {
  const passages = drafts
    .flatMap(({ statements }) => statements)
    .flatMap(({ parts, inherited }) => [...parts.map(({ passage }) => passage), ...inherited]);
  const datelines = [...notice.datelines].filter((passage) => passage !== notice.postdated);
  const used = new Set([...new Set([...passages, ...datelines])].flatMap(wordsOf));
  const days = new Set(drafts.flatMap(({ day }) => day ?? []));
  const lineOf = (text: string, day: Day | null, passage: Passage): UnusedLine => ({
    text: clip(text, LIMITS.titleLength),
    date: toIsoOrNull(day),
    source: sourceOf([passage], pages),
  });
  const linesIn = (passage: Passage, block: Block): UnusedLine[] =>
    unreadSentences(passage, used).flatMap((read) => {
      const day = dayIn(read, block, notice);
      const onlyRepeats =
        days.has(day ?? NaN) && (read.rest === '' || isFormLine(read.text) || isForeignSentence(read.text));
      if (day === undefined || onlyRepeats) return [];
      return lineOf(wordingOf(read, passage, block), day, passage);
    });
  const unread = blocks
    .filter(({ kind }) => kind !== 'margin')
    .flatMap((block) =>
      passagesOf(block)
        .flatMap(diaryLinesIn)
        .flatMap((passage) => linesIn(passage, block)),
    );
  const further = groupBy(furtherDaysIn(drafts, notice), ({ part }) => part.passage).map(([first]) => first!);
  return [...unread, ...further.map(({ part, day }) => lineOf(textOf(part.passage), day, part.passage))];
}

import { heightOf, overlapX } from '../../../geometry.ts';
import { isPieceOfMonthName, startsWithDays, startsWithOrdinal } from '../../../language/tables/index.ts';
import { shareOf, splitBefore } from '../../../layout/collections.ts';
import { boxAround, emOf, gapBetween, lineText, runOf } from '../../../layout/lines.ts';
import { passageOf, passagesOf } from '../../../layout/passage.ts';
import type { Block, Cell, Table } from '../../../layout/types.ts';
import type { TextRun, Word } from '../../../text/types.ts';
import { monthsBetween, type Title, titleOver, titlesAmong, titlesInColumns } from './monthTitles.ts';
import { calendarDaysIn } from './smallCalendars.ts';

/** Of a small calendar's thirty numbers, those that a fair photo gives. */
const NUMBERS_A_MONTH = 10;

interface Note {
  title: Title;
  lines: TextRun[];
}

const textIn = ({ words }: TextRun): string => lineText(words);
/** A title that a photo has broken up, such as "Sept tember", has none. */
const hasWords = ({ words }: TextRun): boolean =>
  words.some(({ text }) => /\p{L}{3}/u.test(text) && !isPieceOfMonthName(text));

/** The block's text in its printed pieces, whatever structure it was given. A day keeps the words after it. */
function runsIn(block: Block): TextRun[] {
  const isApart = ({ box }: Word, previous: Word): boolean =>
    box.left - previous.box.right > (/^[\d\W]+$/.test(previous.text) ? 4 : 1.5) * heightOf(box);
  return passagesOf(block).flatMap(({ lines }) =>
    lines.flatMap((words) => splitBefore(words, isApart).map(runOf)),
  );
}

/** The lines that start with a day, the lines that finish them, and undated lines set just like them. */
function notesAmong(lines: TextRun[], columns: Title[][]): Note[] {
  const em = emOf(lines);
  const dated = lines.filter((line) => startsWithDays(textIn(line)) || startsWithOrdinal(textIn(line)));
  const notes: Note[] = [];
  for (const line of lines.toSorted((a, b) => a.box.top - b.box.top)) {
    const title = titleOver(line, columns);
    const above = notes.find(
      (note) =>
        overlapX(boxAround(note.lines), line.box) > 0 &&
        Math.abs(gapBetween(note.lines.at(-1)!, line)) < em / 2,
    );
    const isAligned = dated.some(({ box }) => Math.abs(box.left - line.box.left) < em / 2);
    if (above && !dated.includes(line)) above.lines.push(line);
    else if (title && isAligned && (dated.includes(line) || !/[.!]$|\d{4}/.test(textIn(line))))
      notes.push({ title, lines: [line] });
  }
  return notes;
}

function notesToTable(notes: Note[], first: Title, page: number): Table {
  const placeInYear = ({ title }: Note): number => monthsBetween(first, title);
  const cells = notes
    .toSorted((a, b) => placeInYear(a) - placeInYear(b))
    .flatMap(({ title, lines }, row) =>
      [[title], lines].map((runs, column): Cell => {
        const passage = passageOf(runs, page);
        return { row, column, rowSpan: 1, columnSpan: 1, frame: passage.box, passage };
      }),
    );
  return { kind: 'table', rowCount: notes.length, columnCount: 2, cells };
}

function listNotes(blocks: Block[], page: number): Block[] {
  const runs = blocks.flatMap(runsIn);
  const titles = titlesAmong(runs);
  if (titles.length < 3) return blocks;
  const lines = runs.filter(hasWords);
  const days = calendarDaysIn(runs);
  const hasCalendars = days.length >= Math.max(titles.length * NUMBERS_A_MONTH, lines.length);
  const dated = lines.filter((line) => startsWithDays(textIn(line)));
  const columns = titlesInColumns(titles, boxAround([...titles, ...(hasCalendars ? days : dated)]));
  const hasMonthBoxes = titles.length >= 6 && columns.length > 1 && dated.length > 0.4 * lines.length;
  if (!hasCalendars && !hasMonthBoxes) return blocks;

  const notes = notesAmong(lines, columns);
  const taken = new Set([...notes.flatMap((note) => note.lines), ...titles].flatMap(({ words }) => words));
  const isTaken = ({ words }: TextRun): boolean => taken.has(words[0]!);
  const others = blocks.flatMap((block): Block[] => {
    const own = runsIn(block);
    if (!own.some(isTaken) && shareOf(own, hasWords) >= 0.3) return [block];
    const left = own.filter((run) => hasWords(run) && !isTaken(run));
    return left.map((run) => ({ kind: 'paragraph', passage: passageOf([run], page) }));
  });
  const isAbove = (block: Block): boolean => boxAround(passagesOf(block)).bottom < boxAround(titles).top;
  const table = notes.length > 0 ? [notesToTable(notes, columns[0]![0]!, page)] : [];
  return [...others.filter(isAbove), ...table, ...others.filter((block) => !isAbove(block))];
}

/** On a page that shows a year at a glance, replaces its calendars or boxes with one table of months and notes. */
export function withYearListed(blocks: Block[]): Block[] {
  const pageOf = (block: Block): number => passagesOf(block)[0]?.page ?? 0;
  const pages = splitBefore(blocks, (block, previous) => pageOf(block) !== pageOf(previous));
  return pages.flatMap((onPage) => listNotes(onPage, pageOf(onPage[0]!)));
}

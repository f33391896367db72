import { centreX, centreY, heightOf, overlapX } from '../../../geometry.ts';
import { recognise } from '../../../language/index.ts';
import { best, shareOf, splitBefore } from '../../../layout/collections.ts';
import { boxAround, emOf, gapBetween, lineText, runOf } from '../../../layout/lines.ts';
import { passageOf, passagesOf } from '../../../layout/passage.ts';
import type { Block, Cell, Table } from '../../../layout/types.ts';
import type { TextRun } from '../../../text/types.ts';
import { startsWithDays } from '../entries/events.ts';

const FEWEST_MONTHS = 3;
/** Of a small calendar's thirty numbers, those that even a poor photo gives. */
const NUMBERS_A_MONTH = 10;

const textOfRun = ({ words }: TextRun): string => lineText(words);
const hasWords = (run: TextRun): boolean => /\p{L}{3}/u.test(textOfRun(run));

function isMonthTitle(run: TextRun): boolean {
  const { dates, rest } = recognise(textOfRun(run));
  const point = dates[0]?.points[0];
  return dates.length === 1 && point?.month !== undefined && point.day === undefined && !/\p{L}/u.test(rest);
}

const runsIn = (block: Block): TextRun[] =>
  passagesOf(block).flatMap(({ lines }) =>
    lines.flatMap((words) =>
      splitBefore(
        words,
        ({ box }, previous) =>
          box.left - previous.box.right > (/^[\d\W]+$/.test(previous.text) ? 4 : 1.5) * heightOf(box),
      ).map(runOf),
    ),
  );

/** A note belongs to the calendar beside or above it: the nearest in the last row of titles that it has reached. */
function titleOf(note: TextRun, titles: TextRun[]): TextRun | undefined {
  const reached = titles.filter(({ box }) => box.top < note.box.bottom + heightOf(box) / 2);
  const lowest = Math.max(...reached.map(({ box }) => centreY(box)));
  const row = reached.filter(({ box }) => centreY(box) > lowest - 2 * heightOf(box));
  return best(
    row,
    ({ box }) =>
      -Math.abs(centreX(box) - Math.min(centreX(note.box), note.box.left + 5 * heightOf(note.box))),
  );
}

function notesToTable(notes: TextRun[][], titles: TextRun[], page: number): Table {
  const cell = (lines: TextRun[], row: number, column: number): Cell => {
    const passage = passageOf(lines, page);
    return { row, column, rowSpan: 1, columnSpan: 1, frame: passage.box, passage };
  };
  const monthOf = (title: TextRun): number => recognise(textOfRun(title)).dates[0]!.points[0]!.month!;
  const first = best(titles, ({ box }) => -box.left - box.top)!;
  const placeInYear = (title: TextRun): number => (monthOf(title) - monthOf(first) + 12) % 12;
  const cells = titles
    .toSorted((a, b) => placeInYear(a) - placeInYear(b))
    .flatMap((title) =>
      notes.filter(([first]) => titleOf(first!, titles) === title).map((note) => [[title], note]),
    )
    .flatMap((row, index) => row.map((lines, column) => cell(lines, index, column)));
  return { kind: 'table', rowCount: cells.length / 2, columnCount: 2, cells };
}

function listNotes(blocks: Block[], page: number): Block[] {
  const runs = blocks.flatMap(runsIn);
  const numbers = runs
    .filter((run) => !hasWords(run))
    .flatMap(({ words }) => words.filter(({ text }) => /^\d+$/.test(text)));
  if (numbers.length < FEWEST_MONTHS * NUMBERS_A_MONTH) return blocks;
  const titles = runs.filter(isMonthTitle);
  if (titles.length < FEWEST_MONTHS || numbers.length < titles.length * NUMBERS_A_MONTH) return blocks;

  const em = emOf(runs);
  if (runs.filter(hasWords).length > numbers.length) return blocks;
  const text = runs
    .filter((run) => hasWords(run) && !titles.includes(run))
    .sort((a, b) => a.box.top - b.box.top);
  const notes: TextRun[][] = [];
  for (const run of text) {
    const wrapped = notes.find(
      (note) => overlapX(boxAround(note), run.box) > 0 && Math.abs(gapBetween(note.at(-1)!, run)) < 0.5 * em,
    );
    if (startsWithDays(textOfRun(run)) && titleOf(run, titles)) notes.push([run]);
    else wrapped?.push(run);
  }

  const taken = new Set([...notes.flat(), ...titles].flatMap(({ words }) => words));
  const isLeft = (run: TextRun): boolean => hasWords(run) && !taken.has(run.words[0]!);
  const others = blocks.flatMap((block): Block[] => {
    const own = runsIn(block);
    const isCalendar = own.some((run) => taken.has(run.words[0]!)) || shareOf(own, hasWords) < 0.3;
    if (!isCalendar) return [block];
    return own.filter(isLeft).map((run) => ({ kind: 'paragraph', passage: passageOf([run], page) }));
  });
  const top = boxAround(titles).top;
  const isAbove = (block: Block): boolean => boxAround(passagesOf(block)).bottom < top;
  return [
    ...others.filter(isAbove),
    ...(notes.length > 0 ? [notesToTable(notes, titles, page)] : []),
    ...others.filter((block) => !isAbove(block)),
  ];
}

/** On a page of small calendars, replaces them and the notes in their margins with a table of months and notes. */
export function withMarginNotesListed(blocks: Block[]): Block[] {
  const pageOf = (block: Block): number => passagesOf(block)[0]?.page ?? 0;
  return splitBefore(blocks, (block, previous) => pageOf(block) !== pageOf(previous)).flatMap((onPage) =>
    listNotes(onPage, pageOf(onPage[0]!)),
  );
}

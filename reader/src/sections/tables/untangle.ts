import { recognise } from '../../language/index.ts';
import { topicOf } from '../../language/tables/index.ts';
import { groupBy, median, shareOf, splitBefore } from '../../layout/collections.ts';
import { withHeadings } from '../../layout/headings.ts';
import { boxAround, emOf, endsSentence } from '../../layout/lines.ts';
import { runsOf, textOf, wordsOf } from '../../layout/passage.ts';
import { linesToProse } from '../../layout/prose.ts';
import type { Block, Cell, Passage, Table } from '../../layout/types.ts';
import { tableToMatrix } from './fields.ts';
import { withFootnotes } from './footnotes.ts';
import { readTable } from './read.ts';
import { isDiaryBesideList } from './schedule.ts';
import { withYearListed } from './calendars/yearGrid.ts';

/** Cells that follow one another down a column, as the paragraphs and lists that they hold. */
export function cellsToProse(passages: Passage[]): Block[] {
  return groupBy(passages, ({ page }) => page).flatMap((onPage) => {
    const lines = onPage.flatMap(runsOf);
    return linesToProse(lines, { page: onPage[0]!.page, rulings: [], em: emOf(lines) });
  });
}

/** Whether the first column holds labels, so that the table reads across and not down. */
function readsAcross(rows: Cell[][]): boolean {
  const pairs = rows.filter((row) => row.length > 1).map((row) => row.map(({ passage }) => passage));
  const lengthOf = (column: number): number => median(pairs.map((row) => wordsOf(row[column]!).length));
  const isLabel = (passage: Passage): boolean =>
    textOf(passage).endsWith(':') || topicOf(textOf(passage)) !== undefined;
  const startsWithFigure = (passage: Passage): boolean => /^\W?\d/.test(textOf(passage));
  const hasDate = (passage: Passage): boolean => recognise(textOf(passage)).dates.length > 0;
  return (
    shareOf(pairs, (row) => isLabel(row[0]!) && !isLabel(row[1]!)) > 0.5 ||
    (pairs.length > 1 &&
      shareOf(pairs, (row) => row.some(startsWithFigure) && !row.every(startsWithFigure)) > 0.7) ||
    (pairs.length > 1 && lengthOf(0) <= 4 && lengthOf(1) > 2 * lengthOf(0)) ||
    (pairs.length > 1 && lengthOf(0) <= 8 && shareOf(pairs, (row) => row.filter(hasDate).length === 1) > 0.7)
  );
}

/** A label and its value on one line; a value that is more than a phrase keeps its own paragraphs, under the label. */
function rowToProse(row: Cell[]): Block[] {
  const passages = row.map(({ passage }) => passage);
  const isMoreThanPhrase = (passage: Passage): boolean =>
    passage.lines.length > 2 ||
    (passage.lines.length > 1 &&
      (endsSentence(textOf(passage)) || recognise(textOf(passage)).dates.length > 1));
  if (passages.some(isMoreThanPhrase)) return passages.flatMap((passage) => cellsToProse([passage]));
  const lines = passages.flatMap((passage) => passage.lines);
  const passage = { lines, page: passages[0]!.page, box: boxAround(passages) };
  // As a paragraph, a row of bold headers would pass for a heading over all that follows.
  return [row.length > 2 ? { kind: 'list', items: [passage], bullets: [] } : { kind: 'paragraph', passage }];
}

function tableToProse({ cells }: Table, readsDown: boolean): Block[] {
  const rows = groupBy(
    cells.filter(({ passage }) => passage.lines.length > 0),
    ({ row }) => row,
  );
  if (!readsDown && readsAcross(rows)) return rows.flatMap(rowToProse);
  const spans = (row: Cell[]): boolean => row.some(({ columnSpan }) => columnSpan > 1);
  return splitBefore(rows, (row, above) => spans(row) || spans(above)).flatMap((stretch) =>
    groupBy(
      stretch.flat().sort((a, b) => a.column - b.column),
      ({ column }) => column,
    ).flatMap((column) => cellsToProse(column.map(({ passage }) => passage))),
  );
}

/** Gives back as prose each table that only arranges the page, and lists the notes around a year's calendars. */
export function untangleTables(blocks: Block[]): Block[] {
  const untangled = withYearListed(blocks).flatMap((block, index, all) => {
    if (block.kind !== 'table') return block;
    const areLists = isDiaryBesideList(tableToMatrix(block));
    const isProse = areLists || readTable(block, []).isProse;
    return isProse ? tableToProse(block, areLists) : withFootnotes(block, all.slice(index + 1));
  });
  return withHeadings(untangled);
}

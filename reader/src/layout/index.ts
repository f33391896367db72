import type { PageText, TextRun } from '../text/types.ts';
import { splitAtTabStops, withSpacesClosed } from './aligned/columns.ts';
import { withBoxesLaidOut } from './boxes.ts';
import { flow } from './flow.ts';
import { withHeadings } from './headings.ts';
import { joinContinuations } from './joins.ts';
import { emOf, linesOf, runsByLine } from './lines.ts';
import { marginRuns } from './margins.ts';
import { passageOf } from './passage.ts';
import { withMarkersAttached } from './markers.ts';
import { printedRulings } from './ruled/grids.ts';
import { ruledTables } from './ruled/index.ts';
import type { Block } from './types.ts';

function layOutPage(page: PageText, margin: TextRun[]): Block[] {
  const sheet = { page: page.number, rulings: printedRulings(page), em: emOf(page.runs) };
  const [tables, rest] = ruledTables(
    page.runs.filter((run) => !margin.includes(run)),
    sheet,
  );
  const runs = runsByLine(splitAtTabStops(withSpacesClosed(rest, sheet.em), sheet.em)).flatMap((line) =>
    withMarkersAttached(line, sheet.em),
  );
  const margins = linesOf(margin).map((line): Block => ({
    kind: 'margin',
    passage: passageOf([line], page.number),
  }));
  return [...flow(withBoxesLaidOut([...tables, ...runs], sheet), sheet), ...margins];
}

/** Finds a notice's structure from where its words and rulings lie; it knows no language. */
export function layOut(pages: readonly PageText[]): Block[] {
  const margins = marginRuns(pages);
  const blocks = pages.flatMap((page, index) => layOutPage(page, margins[index]!));
  return withHeadings(joinContinuations(blocks));
}

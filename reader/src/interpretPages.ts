import { LIMITS, type PageSummary, type Reading } from '@newsletter/shared';
import { isEnglish } from './language/index.ts';
import { layOut } from './layout/index.ts';
import {
  assemble,
  describeNotice,
  fromIso,
  statementsOf,
  toSections,
  unusedLinesOf,
} from './sections/index.ts';
import { untangleTables } from './sections/tables/index.ts';
import type { PageText } from './text/types.ts';

export interface ReadingContext {
  /** The day of the scan, as YYYY-MM-DD. */
  today: string;
  /** Settles day-month order where the notice itself does not. */
  locale: string;
}

function summaryOf({ file, width, height, problem, runs }: PageText): PageSummary {
  const text = runs.flatMap(({ words }) => words.map((word) => word.text)).join(' ');
  return { file, width, height, problem: problem ?? (isEnglish(text) ? null : 'not-english') };
}

/** From the words on a notice's pages to its calendar entries. */
export function interpretPages(pages: PageText[], { today, locale }: ReadingContext): Reading {
  const summaries = pages.map(summaryOf);
  const blocks = untangleTables(
    layOut(pages.filter((_, index) => summaries[index]?.problem !== 'not-english')),
  );
  const notice = describeNotice(blocks, fromIso(today), locale);
  const drafts = assemble(statementsOf(blocks, notice), notice);
  return {
    title: notice.title.slice(0, LIMITS.titleLength),
    sections: toSections(drafts, notice, pages),
    unusedLines: unusedLinesOf(blocks, drafts, notice, pages),
    pages: summaries,
  };
}

import type { PageProblem, Reading, Section } from '@newsletter/shared';
import { isEnglish } from './language/index.ts';
import { layOut } from './layout/index.ts';
import {
  assemble,
  describeNotice,
  fromIso,
  statementsOf,
  titleOfNotice,
  toSections,
  unusedLinesOf,
} from './sections/index.ts';
import { isColourCoded, untangleTables } from './sections/tables/index.ts';
import type { PageText } from './text/types.ts';

export interface ReadingContext {
  /** The day of the scan, as YYYY-MM-DD. */
  today: string;
  /** Settles day-month order where the notice itself does not. */
  locale: string;
}

const isForeign = ({ runs, problem }: PageText): boolean =>
  problem === 'not-english' ||
  (problem === null && !isEnglish(runs.flatMap(({ words }) => words.map(({ text }) => text)).join(' ')));

function problemOf(page: PageText, sections: Section[]): PageProblem | null {
  const entryCount = sections.filter(({ source }) => source.page === page.number).length;
  return page.problem ?? (isColourCoded(page, entryCount) ? 'colour-coded' : null);
}

/** From the words on a notice's pages to its calendar entries. */
export function interpretPages(pages: PageText[], { today, locale }: ReadingContext): Reading {
  const english = pages.filter((page) => !isForeign(page));
  const blocks = untangleTables(layOut(english));
  const notice = describeNotice(blocks, fromIso(today), locale);
  const drafts = assemble(statementsOf(blocks, notice), notice);
  const sections = toSections(drafts, notice, pages);
  return {
    title: titleOfNotice(notice, drafts),
    sections,
    unusedLines: unusedLinesOf(blocks, drafts, notice, pages),
    pages: pages.map((page) => ({
      file: page.file,
      width: page.width,
      height: page.height,
      problem: english.includes(page) ? problemOf(page, sections) : 'not-english',
    })),
  };
}

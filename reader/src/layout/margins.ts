import type { PageText, TextRun } from '../text/types.ts';
import { emOf, gapBetween, lineText, type Strip, stripsOf } from './lines.ts';

/** Letters alone, so that "Page 1 of 2" matches "Page 2 of 2". */
const lettersOf = ({ items }: Strip<TextRun>): string =>
  items.map(({ words }) => lineText(words).replace(/\P{L}/gu, '').toLowerCase()).join('');

/** A page's first and last lines, where they lie in its margins and stand clear of the body. */
function outerLines({ runs, height }: PageText): { head?: Strip<TextRun>; foot?: Strip<TextRun> } {
  const em = emOf(runs);
  const strips = stripsOf(runs, em);
  if (strips.length < 3) return {};
  const [head, foot] = [strips[0]!, strips.at(-1)!];
  return {
    ...(head.box.bottom < 0.1 * height && gapBetween(head, strips[1]!) > 1.5 * em && { head }),
    ...(foot.box.top > 0.88 * height && gapBetween(strips.at(-2)!, foot) > 1.5 * em && { foot }),
  };
}

/** For each page, its page number and repeats. The first header and the last footer stay in the text. */
export function marginRuns(pages: readonly PageText[]): TextRun[][] {
  const outer = pages.map(outerLines);
  const repeats = (line: Strip<TextRun> | undefined, others: (Strip<TextRun> | undefined)[]): TextRun[] => {
    if (!line) return [];
    const isPageNumber = line.items.length === 1 && /^\W*\d{1,2}\W*$/.test(lineText(line.items[0]!.words));
    const isRepeat = others.some((other) => other && lettersOf(other) === lettersOf(line));
    return (isPageNumber && pages.length > 1) || (isRepeat && line.items.length <= 3) ? line.items : [];
  };
  return outer.map(({ head, foot }, index) => [
    ...repeats(
      head,
      outer.slice(0, index).map((lines) => lines.head),
    ),
    ...repeats(
      foot,
      outer.slice(index + 1).map((lines) => lines.foot),
    ),
  ]);
}

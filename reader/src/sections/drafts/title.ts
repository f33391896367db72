import { parse, titleOfHeading, UNTITLED_ENTRY, type Title } from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Notice } from '../notice/index.ts';
import type { Statement } from '../statement.ts';
import type { Said } from './said.ts';
import { saysWhat, titleOfProse } from './proseTitle.ts';
import { titleOfRow } from './rowTitle.ts';

/** `owed` is what a deadline wants handed in. */
export function titleFor(
  said: Said[],
  { inherited, prose }: Statement,
  owed: string[],
  notice: Notice,
): Title {
  const ofHeading = (text = ''): Title | undefined =>
    [titleOfHeading(text, notice.letterhead)].find(saysWhat);
  const headings = inherited.map(textOf);
  // A title that no longer stands over a named row heads another part of the notice.
  const isNamedRow = !prose && headings.length > 0 && said.some(({ part }) => part.role === 'what');
  const above = [...headings, isNamedRow ? '' : notice.title].map(ofHeading).find(Boolean);
  const title = prose
    ? titleOfProse(said, owed, {
        topic: titleOfHeading(prose.topic ?? '', notice.letterhead) ?? undefined,
        section:
          headings[0] && (notice.hasSubject || !notice.isTitle(headings[0]))
            ? ofHeading(headings[0])
            : undefined,
        above,
        before: (prose.before ?? []).map(parse),
      })
    : titleOfRow(said, above, owed);
  return title ?? { text: UNTITLED_ENTRY, kind: 'vague' };
}

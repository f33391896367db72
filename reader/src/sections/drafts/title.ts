import {
  eventInLabel,
  isName,
  joinTitles,
  keywordsOf,
  parse,
  setsLimit,
  titleOfDeadline,
  titleOfHeading,
  titleOfSentence,
  UNTITLED_ENTRY,
  type Title,
} from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Notice } from '../notice.ts';
import type { Statement } from '../statement.ts';
import type { Said } from './draft.ts';
import { titleOfRow } from './rowTitle.ts';

const saysWhat = (title: Title | null | undefined): title is Title =>
  title?.kind === 'name' || title?.kind === 'activity';

/** A name needs no heading. An activity is clearer under one, as in "Sound lab: building guitars". */
function headed(title: Title, topic: Title | null): Title {
  if (title.kind === 'name' || !saysWhat(topic) || (topic.kind !== 'name' && title.kind !== 'vague'))
    return title;
  const own = keywordsOf(title.text);
  const overlaps = [...keywordsOf(topic.text)].some((word) => own.has(word));
  const addsLittle = [...own].filter((word) => !keywordsOf(topic.text).has(word)).length < (overlaps ? 2 : 1);
  return addsLittle ? topic : (joinTitles(topic, title) ?? topic);
}

/** From the dated sentence where it names something, or else from its heading and the sentences around it. */
function titleOfProse(
  said: Said[],
  topic: Title | null,
  above: Title | undefined,
  owed: string[],
): Title | undefined {
  const main = said.findIndex(({ part }) => part.role === 'what');
  const read = said[main]?.read;
  const own = read && titleOfSentence(read);
  const isTitleAlready = own && isName(read) && !setsLimit(read.text);
  if (owed.length > 0 && !isTitleAlready) return titleOfDeadline(owed);
  const labelled = read ? undefined : said.map(({ part }) => eventInLabel(part.label ?? '')).find(Boolean);
  if (labelled) return (topic && joinTitles(topic, labelled)) ?? labelled;
  const title = own ? headed(own, topic) : topic;
  const notes = said.filter(({ part }) => part.role === 'note' && !part.label);
  const before = notes.filter((note) => said.indexOf(note) < main).reverse();
  const spoken = [...before, ...notes.filter((note) => !before.includes(note)).slice(0, 1)].map((note) =>
    titleOfSentence(note.read),
  );
  const nearest = spoken.slice(0, Math.min(2, before.length)).find((each) => each?.kind === 'name');
  const named = nearest && headed({ ...nearest, kind: 'activity' }, topic);
  // "The nativity is nearly ready. We perform on Friday."
  if (own?.kind === 'activity' && title === own && named) return joinTitles(named, own) ?? own;
  const isOwn = own ?? (topic?.kind === 'name' && !named);
  const [earlier, later] = [spoken.slice(0, before.length), spoken.slice(before.length)];
  const placed = own && above && (joinTitles(above, own) ?? above);
  const candidates = read
    ? [isOwn ? title : null, named, title, ...earlier, placed, ...later, above]
    : [title, above, ...spoken];
  return candidates.find(saysWhat) ?? title ?? undefined;
}

/** `owed` is what a deadline wants handed in. */
export function titleFor(
  said: Said[],
  { inherited, prose }: Statement,
  owed: string[],
  notice: Notice,
): Title {
  const ofHeading = (text: string): Title | null => titleOfHeading(text, notice.letterhead);
  const headings = [...inherited.map(textOf), notice.title];
  const above = [
    prose?.sequelTo ? titleOfSentence(parse(prose.sequelTo)) : null,
    ...headings.map(ofHeading),
  ].find(saysWhat);
  const title = prose
    ? titleOfProse(said, ofHeading(prose.topic ?? ''), above, owed)
    : titleOfRow(said, above, owed);
  return title ?? { text: UNTITLED_ENTRY, kind: 'vague' };
}

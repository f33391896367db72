import {
  endsInTurningPoint,
  eventInLabel,
  isName,
  joinTitles,
  keywordsOf,
  looksAhead,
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

/** "The parade" and "Opening day" lean on what was said before, where "Picture Day" does not. */
const leansOnContext = ({ text, kind }: Title): boolean =>
  kind !== 'name' ||
  (!/ \p{Lu}/u.test(text) &&
    text.split(' ').length <= 2 &&
    (keywordsOf(text).size <= 1 || endsInTurningPoint(text)));

/** What the sentences just before the dated one announce: "We are off to the farm! The bus leaves on Friday." */
function announcedBefore(earlier: Said[], isNeeded: boolean): Title | undefined {
  const titles = earlier
    .filter(({ part, read }) => part.role === 'note' && !part.label && (isNeeded || looksAhead(read)))
    .slice(-2)
    .map(({ read }) => titleOfSentence(read));
  return titles.findLast((title) => title?.kind === 'name') ?? titles.findLast(saysWhat) ?? undefined;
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
  const following = said.slice(main + 1).find(({ part }) => part.role === 'note' && !part.label);
  const explained = following && titleOfSentence(following.read);
  if (!read) {
    const labelled = said.map(({ part }) => eventInLabel(part.label ?? '')).find(Boolean);
    return labelled
      ? ((topic && joinTitles(topic, labelled)) ?? labelled)
      : [topic, above, explained].find(saysWhat);
  }
  if (own && (isTitleAlready ? own.kind === 'name' : !leansOnContext(own))) return own;

  const announced = announcedBefore(said.slice(0, main), !saysWhat(own));
  const lead = announced && headed({ ...announced, kind: 'activity' }, topic);
  if (!saysWhat(own)) {
    const placed = own && above && (joinTitles(above, own) ?? above);
    const found = [lead, own ? headed(own, topic) : topic, placed, explained].find(saysWhat) ?? own;
    // A far heading alone is only a guess at what the sentence is about.
    return found ?? (above && { ...above, kind: 'vague' });
  }
  const title = headed({ ...own, kind: 'activity' }, topic);
  const isRepeat =
    announced && [...keywordsOf(announced.text)].some((word) => keywordsOf(title.text).has(word));
  const full = (announced && !isRepeat && joinTitles(announced, title)) || title;
  return own.kind === 'name' ? { ...full, kind: 'name' } : full;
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

import {
  isContactLine,
  isGenericHeading,
  isName,
  keywordsOf,
  mend,
  parse,
  subjectOf,
  titleOfDeadline,
  titleOfLine,
  titleOfSentence,
  UNTITLED_ENTRY,
  withoutMarker,
  type Sentence,
  type Title,
} from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Notice } from '../notice.ts';
import type { Statement } from '../statement.ts';
import type { Said } from './draft.ts';

const MOST_WORDS = 9;

const titleOf = (read: Sentence): Title | null =>
  isName(read) ? titleOfLine(read) : (titleOfSentence(read) ?? null);

function titleOfHeading(heading: string, notice: Notice): Title | null {
  const read = parse(subjectOf(withoutMarker(mend(heading))));
  const isLetterhead = notice.letterhead.includes(read.text.toLowerCase()) || isContactLine(heading);
  if (
    isGenericHeading(read.rest) ||
    isLetterhead ||
    (read.audiences.length > 0 &&
      /^\W*(?:\w+ )?(?:room|class|club)?\W*$/i.test(read.rest) &&
      /room|class|^$/i.test(read.rest))
  )
    return null;
  const title = titleOf(read);
  return title && !isName(read) && read.dates.length === 0 && title.kind === 'name'
    ? { ...title, kind: 'activity' }
    : title;
}

/** An activity is clearer under its heading, as in "Sound lab: building guitars". */
function headed(title: Title, topic: Title | null): Title {
  if (title.kind === 'name' || !topic || topic.kind === 'vague') return title;
  const own = keywordsOf(title.text);
  const overlaps = [...keywordsOf(topic.text)].some((word) => own.has(word));
  if (title.kind === 'vague' || (overlaps && topic.kind === 'name'))
    return overlaps || own.size === 0 ? topic : (joined(topic, title) ?? topic);
  return overlaps || topic.kind !== 'name' ? title : (joined(topic, title) ?? title);
}

function joined(topic: Title, title: Title): Title | null {
  const text = `${topic.text}: ${title.text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())}`;
  return text.split(' ').length <= MOST_WORDS ? { text, kind: 'name' } : null;
}

/** A statement's title: from its own words where they name something, or else from what stands before and above it. */
export function titleFor(
  said: Said[],
  { inherited, prose }: Statement,
  owed: string[],
  notice: Notice,
): Title {
  const main = said.findIndex(({ part }) => part.role === 'what');
  const whats = said.filter(({ part }) => part.role === 'what').map(({ read }) => read);
  const isCell = (read: Sentence): boolean =>
    !prose &&
    read.clauses.every(({ subject }) => subject.every(({ tag }) => tag !== 'PRON')) &&
    read.rest.split(' ').length <= 14;
  const own = whats.map((read) => (isCell(read) ? titleOfLine(read) : titleOf(read))).find(Boolean);
  if (
    owed.length > 0 &&
    !(own && whats[0] && (!prose || (isName(whats[0]) && !/\b(?:by|before)\b/i.test(whats[0].text))))
  )
    return titleOfDeadline(owed);
  if (own && !prose) return { ...own, kind: 'name' };
  const topic = prose?.topic ? titleOfHeading(prose.topic, notice) : null;
  const title = own ? headed(own, topic) : topic;
  if (title && title.kind !== 'vague') return title;
  const notes = said.filter(({ part }) => part.role === 'note' && (!prose || !part.label));
  const nearby = [
    ...notes.filter((note) => said.indexOf(note) < main).reverse(),
    ...notes.filter((note) => said.indexOf(note) > main).slice(0, 1),
  ];
  const labels = said.flatMap(({ part }) =>
    part.role === 'when' && part.label && part.label.includes(' ')
      ? [part.label.replace(/\s+(?:dates?|days?|times?)$/i, '')]
      : [],
  );
  const spoken = nearby.map(({ read }) => titleOf(read));
  const above = [...inherited.map(textOf), notice.title].map((text) => titleOfHeading(text, notice));
  const named = labels.map((text) => titleOfHeading(text, notice));
  const candidates =
    prose && main >= 0
      ? [...spoken.filter((each) => each?.kind === 'name'), ...spoken, ...above]
      : [...named, ...above, ...spoken];
  return (
    candidates.find((each) => each && each.kind !== 'vague') ??
    title ?? { text: UNTITLED_ENTRY, kind: 'vague' }
  );
}

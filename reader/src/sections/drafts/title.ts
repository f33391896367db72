import {
  isContactLine,
  isGenericHeading,
  isName,
  joinTitles,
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

function titleOfHeading(heading: string, notice: Notice): Title | null {
  const read = parse(subjectOf(withoutMarker(mend(heading))));
  const isLetterhead =
    /[|·•♥★]/.test(read.text) ||
    notice.letterhead.includes(read.text.toLowerCase()) ||
    isContactLine(heading);
  if (
    isGenericHeading(read.rest) ||
    isLetterhead ||
    (read.audiences.length > 0 &&
      /^\W*(?:\w+ )?(?:room|class|club)?\W*$/i.test(read.rest) &&
      /room|class|^$/i.test(read.rest))
  )
    return null;
  const title = titleOfSentence(read);
  const isSlogan =
    !isName(read) ||
    /[!?]$/.test(heading) ||
    ['DET', 'PRON', 'ADP'].includes(read.clauses.find(({ verb }) => verb === 0)?.tokens[1]?.tag ?? '');
  return title && isSlogan && title.kind === 'name' ? { ...title, kind: 'activity' } : title;
}

/** A name needs no heading. An activity is clearer under one, as in "Sound lab: building guitars". */
function headed(title: Title, topic: Title | null): Title {
  if (title.kind === 'name' || !topic || topic.kind === 'vague') return title;
  const own = keywordsOf(title.text);
  const overlaps = [...keywordsOf(topic.text)].some((word) => own.has(word));
  if (topic.kind !== 'name' && title.kind !== 'vague') return title;
  return overlaps || own.size === 0 ? topic : (joinTitles(topic, title) ?? topic);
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
  const own = whats.map((read) => (isCell(read) ? titleOfLine(read) : titleOfSentence(read))).find(Boolean);
  const dueLabel = said.map(({ part }) => /^(.+) due$/i.exec(part.label ?? '')?.[1]).find(Boolean);
  if (
    owed.length > 0 &&
    !(own && whats[0] && (!prose || (isName(whats[0]) && !/\b(?:by|before)\b/i.test(whats[0].text))))
  )
    return titleOfDeadline(prose || !dueLabel ? owed : [dueLabel]);
  // A cell such as "Fourth of July" names a day and nothing else.
  const cell = own?.text ?? whats.find(({ text, dates }) => dates.length > 0 && !/\d/.test(text))?.text;
  const cause =
    /^(?:\w+ )?(?:closed|no school)$/i.test(cell ?? '') &&
    whats[1] &&
    isName(whats[1]) &&
    titleOfLine(whats[1]);
  if (!prose && cell)
    return (cause && joinTitles({ text: cell, kind: 'name' }, cause)) || { text: cell, kind: 'name' };
  const topic = prose?.topic ? titleOfHeading(prose.topic, notice) : null;
  const title = own ? headed(own, topic) : topic;
  if (title && title.kind !== 'vague' && (own ?? title.kind === 'name')) return title;
  const notes = said.filter(({ part }) => part.role === 'note' && (!prose || !part.label));
  const nearby = [
    ...notes.filter((note) => said.indexOf(note) < main).reverse(),
    ...notes.filter((note) => said.indexOf(note) > main).slice(0, 1),
  ];
  const labels = said.flatMap(({ part }) =>
    part.role === 'when' && part.label && /\w (?:dates?|days?)$/i.test(part.label)
      ? [part.label.replace(/\s+(?:dates?|days?|times?)$/i, '')]
      : [],
  );
  const spoken = nearby.map(({ read }) => titleOfSentence(read));
  const above = [...inherited.map(textOf), notice.title].map((text) => titleOfHeading(text, notice));
  const named = labels.map((text) => titleOfHeading(text, notice));
  const candidates =
    prose && main >= 0
      ? [...spoken.filter((each) => each?.kind === 'name'), title, ...spoken, ...above]
      : [...named, ...above, ...spoken];
  return (
    candidates.find((each) => each && each.kind !== 'vague') ??
    title ?? { text: UNTITLED_ENTRY, kind: 'vague' }
  );
}

import { keywordsOf } from '../../language/index.ts';
import { isProse, type Draft } from '../drafts/draft.ts';

/** Shares of a name's words: nearly all of them, and enough to be going on with. */
export const ALL = 0.9;
export const SOME = 0.5;

/** The share of the name's words that the text has. */
export function shareNamed(name: string, text: string): number {
  const [wanted, found] = [[...keywordsOf(name)], keywordsOf(text)];
  return wanted.filter((word) => found.has(word)).length / (wanted.length || 1);
}

export const likeness = ({ title: a }: Draft, { title: b }: Draft): number =>
  a.text === b.text ? 1 : Math.max(shareNamed(a.text, b.text), shareNamed(b.text, a.text));

/** One of them is for everyone, or they have a class in common. */
export const reachSameChild = ({ targets: a }: Draft, { targets: b }: Draft): boolean =>
  !a?.length || !b?.length || a.some((band) => b.includes(band));

const shareAudience = ({ targets: a }: Draft, { targets: b }: Draft): boolean =>
  !a?.length || !b?.length || (a.every((band) => b.includes(band)) && b.every((band) => a.includes(band)));

/** Two rows of a table are two things, unless they say the very same. */
const isSameRow = (a: Draft, b: Draft): boolean =>
  a.day === b.day &&
  a.lastDay === b.lastDay &&
  a.time === b.time &&
  a.title.text === b.title.text &&
  String(a.targets) === String(b.targets) &&
  (a.items.length === 0 || b.items.length === 0 || String(a.items) === String(b.items));

const onlyGivesEnd = (later: Draft, span: Draft): boolean =>
  isProse(later) &&
  later.day === span.lastDay &&
  later.lastDay === null &&
  later.kind === span.kind &&
  likeness(later, span) === 1;

/** The first day of a themed week is not the week. */
const namesSpan = (day: Draft, span: Draft): boolean =>
  shareNamed(span.title.text, day.title.text) > SOME ||
  (isProse(day) && day.title.kind === 'name' && shareNamed(day.title.text, span.title.text) === 1);

const tellsOf = (prose: Draft, other: Draft): boolean =>
  isProse(prose) &&
  shareNamed(other.title.text, `${prose.details.join(' ')} ${prose.statements[0].prose?.topic ?? ''}`) > ALL;

function isSameOnTheDay(a: Draft, b: Draft): boolean {
  if (a.time !== null && b.time !== null && a.time !== b.time)
    return a.kind === b.kind && likeness(a, b) >= ALL;
  if (a.kind !== b.kind) return likeness(a, b) > ALL;
  const kinds = [a.title.kind, b.title.kind];
  if (kinds.includes('vague')) return true;
  if ((a.lastDay === null) !== (b.lastDay === null))
    return a.lastDay === null ? namesSpan(a, b) : namesSpan(b, a);
  const sharesTime = a.time !== null && a.time === b.time && kinds.includes('activity');
  return likeness(a, b) >= SOME || sharesTime || tellsOf(a, b) || tellsOf(b, a);
}

export function isSameEvent(earlier: Draft, later: Draft): boolean {
  if (!shareAudience(earlier, later) || earlier.cancelled !== later.cancelled) return false;
  if (!isProse(earlier) && !isProse(later)) return isSameRow(earlier, later);
  if (earlier.day === later.day)
    return earlier.day === null ? likeness(earlier, later) > 0.6 : isSameOnTheDay(earlier, later);
  if (earlier.day !== null && later.day !== null) return onlyGivesEnd(later, earlier);
  return (earlier.movedFrom ?? later.movedFrom) !== null && likeness(earlier, later) > ALL;
}

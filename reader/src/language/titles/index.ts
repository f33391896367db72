import type { Clause } from '../grammar/clauses.ts';
import { is, says } from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import { requestsIn } from '../items/requests.ts';
import { remembered } from '../remembered.ts';
import { gistOf } from './activity.ts';
import { titleOfClause } from './clause.ts';
import { closureIn } from './closures.ts';
import { isName, titleOfLine } from './lines.ts';
import { properNameIn } from './phrases.ts';
import { capitalise, isWholeName, joinTitles, type Title } from './title.ts';

const MOST_OWED_WORDS = 7;

const hasDate = ({ tokens }: Clause): boolean => tokens.some((token) => is(token, 'DATE'));
const isFuture = (clause: Clause): boolean =>
  says(clause.tokens[clause.verb], /^(?:will|'ll)$/) &&
  /^(?:and|but|)$/.test(clause.link) &&
  requestsIn(clause).length === 0;
const isTelling = (title: Title | null): title is Title => title !== null && title.kind !== 'vague';

/** The clause with the date, or the one that a lone date leads into. In an undated sentence, the one about the future. */
function indexOfMain(clauses: Clause[]): number {
  const dated = clauses.findIndex(hasDate);
  if (dated < 0) return Math.max(0, clauses.findIndex(isFuture));
  const isLoneDate = dated === 0 && clauses[0]?.tokens.every((token) => is(token, 'DATE', 'ADP', 'PUNCT'));
  return isLoneDate && clauses[1]?.link === ',' ? 1 : dated;
}

/** What a sentence of prose says is happening. The clause with the date is asked first, then its neighbours. */
export const titleOfSentence = remembered((sentence: Sentence): Title | null => {
  if (isName(sentence)) return titleOfLine(sentence);
  const { clauses } = sentence;
  const dated = indexOfMain(clauses);
  // A clause that only asks for things or sets a condition, beside the dated one, names no event.
  const titles = clauses.map((clause, index) =>
    index !== dated && (clause.link === 'if' || requestsIn(clause).length > 0) ? null : titleOfClause(clause),
  );
  const [own = null, following] = titles.slice(dated);
  const before = titles.slice(0, dated).reverse();
  const subject = clauses[dated]?.subject ?? [];

  const closure = closureIn(sentence);
  const namesCause =
    closure?.kind === 'activity' &&
    own?.kind === 'name' &&
    (isWholeName(own) || / \p{Lu}/u.test(own.text)) &&
    !/clos|shut|school|open/i.test(own.text);
  if (closure && !namesCause) return closure;
  if (!own && says(subject[0], /^(?:it|this|that)$/)) return before.find(Boolean) ?? null;
  if (own?.kind === 'activity') {
    // "We become bakers and bake bread", "we will study winter, finishing with a Hibernation Party".
    const next = clauses[dated + 1];
    const goesOn = following && next?.continues && next.subject.length > 0 && following.kind !== 'vague';
    return (goesOn && joinTitles(own, following, ' and')) || own;
  }
  if (own?.kind === 'vague' && subject.length > 0)
    return before.find(isTelling) ?? properNameIn(sentence.tokens) ?? own;
  // "..., and reports go home" is other news.
  const isOtherNews = ({ link, continues, subject: next }: Clause): boolean =>
    link === 'and' && !continues && next.length > 0 && subject.length > 0;
  const after = titles.slice(
    dated + 1,
    clauses.slice(dated + 1).some(isOtherNews) && gistOfSentence(sentence) ? dated + 1 : undefined,
  );
  const nearestFirst = [own, ...before, ...after];
  return nearestFirst.find(isTelling) ?? nearestFirst.find(Boolean) ?? null;
});

/** What the dated clause itself says, where it names nothing. */
export function gistOfSentence({ clauses }: Sentence): Title | null {
  const clause = clauses.find(hasDate);
  return clause && !clause.tokens.some((token) => says(token, /^(?:it|this|these|he|she)$/))
    ? gistOf(clause)
    : null;
}

/** "Permission slip and $5 due". */
export function titleOfDeadline(things: readonly string[]): Title {
  const named = things.slice(0, things.join(' ').split(' ').length > MOST_OWED_WORDS ? 1 : 2);
  return { text: `${capitalise(named.join(' and '))} due`, kind: 'name' };
}

/** What a sentence offers as a name for an event that a later one dates: failing all else, any name in it. */
export function titleOfAnnouncement(sentence: Sentence): Title | null {
  const title = titleOfSentence(sentence);
  const name = isTelling(title) ? null : properNameIn(sentence.tokens, true);
  return name ? { ...name, kind: 'activity' } : title;
}

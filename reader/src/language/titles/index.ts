import { requestsIn } from '../items/requests.ts';
import { isCapitalised } from '../grammar/corrections.ts';
import type { Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  headOf,
  is,
  isNamedPerson,
  isVerb,
  says,
  takeUntil,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import type { Token } from '../grammar/tokens.ts';
import { verbs } from '../grammar/vocabulary.ts';
import { activityIn, isPeople, properNameIn } from './activity.ts';
import { closureIn } from './closures.ts';
import { isName, titleOfLine, withoutWhen } from './lines.ts';
import { capitalise, joinTitles, titleFrom, type Title } from './title.ts';

export { isName, titleOfLine } from './lines.ts';
export { joinTitles, type Title } from './title.ts';

/** Verbs whose subject is the event itself. */
const HAPPENS =
  verbs(`take taken hold held happen fall run schedule plan set book arrange move reschedule postpone cancel confirm change
  brought put push call begin start commence kick end finish close open reopen re-open resume return continue occur go get
  come approach last remain follow announce fix delay organise organize conduct celebrate host administer sent issue meet`);
const TURNING_POINT = /^(?:begin|start|commence|end|finish|close|open|re-?open|resume)(?:e?s)?$/;
/** A subject that only points at what comes after the verb. */
const POINTS_AHEAD =
  /^(?:highlight|finale|theme|topic|focus|first|next|up|treat|plan|event|activity|destination|stop|news|thing|arrangements?)$/;

const hasDate = ({ tokens }: Clause): boolean => tokens.some((token) => is(token, 'DATE'));

function mainVerbOf({ tokens, verb }: Clause): Token | undefined {
  return takeUntil(tokens.slice(verb), (token) => !isVerb(token) && !is(token, 'ADV', 'PART')).findLast(
    isVerb,
  );
}

/** "Term ends", "Ticket orders close": here the verb is part of the news. */
function withTurningPoint(title: Title, clause: Clause): Title {
  const [head, action] = [headOf(clause.subject), mainVerbOf(clause)];
  const isTimed =
    clause.tokens.some((token) => is(token, 'TIME')) && !says(head, /^(?:term|school|class(?:es)?)$/);
  const hasEndToo = clause.tokens.some((token) => is(token, 'DATE') && / and \w+ /.test(token.text));
  if (!action || !says(action, TURNING_POINT) || isTimed || hasEndToo) return title;
  const ending = /s$/.test(action.word) || says(head, /[^s]s$/) ? '' : action.word.endsWith('h') ? 'es' : 's';
  return { text: `${title.text} ${action.word}${ending}`, kind: 'name' };
}

function titleOfClause(clause: Clause): Title | null {
  const { tokens, subject, verb } = clause;
  if (verb < 0)
    return is(withoutWhen(tokens)[0], 'ADP', 'PART', 'ADV', 'SCONJ') || clause.link === '('
      ? properNameIn(tokens)
      : titleFrom(withoutWhen(tokens), 'name');
  const [head, action] = [headOf(subject), mainVerbOf(clause)];
  const phrase = subject.slice(0, endOfNounPhrase(subject, 0));
  const isStated =
    (is(action, 'AUX') || HAPPENS.has(action?.word ?? '')) &&
    !/^(?:host|hold|runn|organi|celebrat|plann|com)\w*ing$/.test(action?.word ?? '');
  const isLesson =
    says(head, /^(?:class(?:es)?|school)$/) &&
    (says(action, TURNING_POINT) || (is(action, 'AUX') && is(phrase.at(-2), 'NOUN', 'PROPN')));
  const told = properNameIn(tokens.slice(verb)) ?? activityIn(clause);
  // "Children in Need is on Friday": the verb is singular, so the subject is a name.
  const isOwnName =
    subject.filter(isCapitalised).length > 1 &&
    /^(?:is|will be) (?:on|held)\b/.test(wordsOf(tokens.slice(verb))) &&
    !isNamedPerson(subject);
  if (
    subject.length === 0 ||
    is(head, 'PRON', 'DATE', 'DET') ||
    ((isPeople(phrase) || (subject[phrase.length]?.word === 'and' && isPeople(subject))) &&
      !isLesson &&
      !isOwnName)
  )
    return told;
  if (says(head, POINTS_AHEAD) && told) return told;
  if (says(head, /^(?:bus(?:es)?|coach(?:es)?|doors?|gates?)$/)) return told?.kind === 'name' ? told : null;

  const ends = (token: Token, index: number): boolean =>
    index > 0 &&
    (says(token, /^(?:,|that|originally|previously|planned|scheduled|booked|due)$/) ||
      is(token, 'DATE', 'TIME'));
  // "Our big fundraiser, the Otter Trot, ...": the name is what follows the comma.
  const apposed = subject[phrase.length]?.word === ',' ? subject.slice(phrase.length + 1) : [];
  const plain = titleFrom(takeUntil(subject, ends), 'name');
  const second =
    apposed.some(isCapitalised) && !isNamedPerson(apposed)
      ? titleFrom(takeUntil(apposed, ends), 'name')
      : null;
  const named = (plain && second && joinTitles(plain, second)) ?? second ?? plain;
  // "The nurse will be in school to check hearing": the subject is who comes, and the rest is why.
  const hasPurpose = tokens.some(
    (token, index) =>
      index > verb + 1 &&
      token.word === 'to' &&
      is(tokens[index + 1], 'VERB') &&
      !HAPPENS.has(tokens[index + 1]?.word ?? ''),
  );
  if (named && isStated && !hasPurpose && !(named.kind === 'vague' && told?.kind === 'name'))
    return withTurningPoint(named, clause);
  if (!named || named.kind === 'vague') return told ?? named;
  const visits = /\b(?:(?:drop|stop|pop)\w* (?:by|in)|com\w+ (?:in|to)|visit\w*|join\w*)\b/.test(
    wordsOf(tokens),
  );
  if (told && told.kind !== 'vague' && !(visits && !told.text.includes(' ')))
    return { ...(joinTitles(named, told) ?? told), kind: told.kind };
  return {
    text: visits ? `${named.text} visit` : named.text,
    kind: 'activity',
  };
}

/** What a sentence of prose says is happening. The clause with the date is asked first, then its neighbours. */
export function titleOfSentence(sentence: Sentence): Title | null {
  if (isName(sentence)) return titleOfLine(sentence);
  const { clauses } = sentence;
  const dated = Math.max(0, clauses.findIndex(hasDate));
  const order = [...clauses.slice(0, dated + 1).reverse(), ...clauses.slice(dated + 1)];
  // A clause that only asks for things, beside the dated one, names no event.
  const titles = order.map((clause, index) =>
    index > 0 && requestsIn(clause).length > 0 ? null : titleOfClause(clause),
  );
  const [own, following] = [titles[0], titles[dated + 1]];
  const closure = closureIn(sentence);
  if (
    closure &&
    !(closure.kind === 'activity' && own?.kind === 'name' && !/clos|shut|school|open/i.test(own.text))
  )
    return closure;
  if (!own && says(order[0]?.subject[0], /^(?:it|this|that)$/))
    return titles.slice(1, dated + 1).find(Boolean) ?? null;
  if (own?.kind === 'activity') {
    // "We become bakers and bake bread", "we will study winter, finishing with a Hibernation Party".
    const goesOn =
      following &&
      order[dated + 1]?.continues &&
      order[dated + 1]?.subject.length !== 0 &&
      !/^(?:bring|wear|need)/i.test(following.text);
    return (goesOn && joinTitles(own, following, ' and')) || own;
  }
  if (own?.kind === 'vague' && order[0]?.subject.length)
    return (
      titles.slice(0, dated + 1).find((title) => title && title.kind !== 'vague') ??
      properNameIn(sentence.tokens) ??
      own
    );
  return titles.find((title) => title && title.kind !== 'vague') ?? titles.find(Boolean) ?? null;
}

/** "Permission slip and $5 due". */
export const titleOfDeadline = (things: readonly string[]): Title => ({
  text: `${capitalise(things.slice(0, things.join(' ').split(' ').length > 7 ? 1 : 2).join(' and '))} due`,
  kind: 'name',
});

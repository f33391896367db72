import { mainVerbOf, type Clause } from '../grammar/clauses.ts';
import {
  headOf,
  is,
  isCapitalised,
  isFamily,
  isNamedPerson,
  isSchool,
  phraseAt,
  says,
  takeUntil,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { BE, verbs } from '../grammar/vocabulary.ts';
import { activityIn } from './activity.ts';
import { withoutWhen } from './lines.ts';
import { isPeople, properNameIn } from './phrases.ts';
import { joinTitles, titleFrom, type Title } from './title.ts';

/** Verbs whose subject is the event itself. */
const HAPPENS =
  verbs(`take happen fall run move change begin start commence kick end finish close open reopen re-open
  resume return continue occur go get come approach last remain follow meet arrive restart stay`);
const TURNING_POINT = /^(?:begin|(?:re)?start|commence|end|finish|close|open|re-?open|resume)(?:e?s)?$/;
/** A subject that only points at what comes after the verb. */
const POINTS_AHEAD =
  /^(?:highlight|finale|theme|topic|focus|first|next|up|treat|plan|event|activity|destination|stop|news|thing|arrangements?)$/;
const ONLY_SAYS_WHEN = /^(?:bus(?:es)?|coach(?:es)?|doors?|gates?)$/;
const VISITS = /\b(?:(?:drop|stop|pop)\w* (?:by|in)|com\w+ (?:in|to)(?! school| class)|visit\w*|join\w*)\b/;

const visitOf = (guest: Title): Title => ({ ...guest, text: `${guest.text} visit` });

/** "Term ends", "Ticket orders close": here the verb is part of the news. */
function withTurningPoint(title: Title, clause: Clause): Title {
  const [head, action] = [headOf(clause.subject), mainVerbOf(clause)];
  const isTimed =
    clause.tokens.some((token) => is(token, 'TIME')) &&
    !says(head, /^(?:term|school|class(?:es)?)$/) &&
    !says(action, /^close/);
  const hasEndToo = clause.tokens.some((token) => is(token, 'DATE') && / and \w+ /.test(token.text));
  if (!action || !says(action, TURNING_POINT) || isTimed || hasEndToo) return title;
  const ending = /s$/.test(action.word) || says(head, /[^s]s$/) ? '' : action.word.endsWith('h') ? 'es' : 's';
  return { ...title, text: `${title.text} ${action.word}${ending}` };
}

/** Without what is added to it: "the concert planned for Friday" is the concert. */
function nameOfSubject(subject: Token[]): Title | null {
  const ends = (token: Token, index: number): boolean =>
    index > 0 &&
    (says(token, /^(?:,|that|originally|previously|planned|scheduled|booked|due)$/) ||
      is(token, 'DATE', 'TIME'));
  // "Our big fundraiser, the Otter Trot, ...": the name is what follows the comma.
  const { length } = phraseAt(subject, 0);
  const apposed = subject[length]?.word === ',' ? subject.slice(length + 1) : [];
  const plain = titleFrom(takeUntil(subject, ends), 'name');
  const second =
    apposed.some((token) => isCapitalised(token) && !is(token, 'DATE')) && !isNamedPerson(apposed)
      ? titleFrom(takeUntil(apposed, ends), 'name')
      : null;
  return (plain && second && joinTitles(plain, second)) ?? second ?? plain;
}

/** "Booking is open for our spring camp, March 29": the date is that of the name just before it. */
function apposedToDate(predicate: Token[]): Title | null {
  const comma = predicate.findIndex(({ word }, index) => word === ',' && is(predicate[index + 1], 'DATE'));
  const start = predicate.findLastIndex(
    (token, index) => index < comma && token.word === 'for' && says(predicate[index + 1], /^(?:our|the)$/),
  );
  const phrase = phraseAt(predicate, start + 1);
  return start >= 0 && start + 1 + phrase.length === comma && !isPeople(phrase)
    ? titleFrom(phrase, 'name')
    : null;
}

/** The subject is those who take part, or a word that stands for something else. */
function hasEmptySubject(clause: Clause): boolean {
  const { tokens, subject, verb } = clause;
  const [head, action, phrase] = [headOf(subject), mainVerbOf(clause), phraseAt(subject, 0)];
  // "Friday 5th, the day after the trip, is ..."
  const isDay = is(head, 'DATE') || (is(subject.at(-1), 'DATE') && wordsOf(phrase) === 'the day');
  if (subject.length === 0 || isDay || is(head, 'PRON', 'DET')) return true;
  const isLesson =
    says(head, /^(?:class(?:es)?|school)$/) &&
    (says(action, TURNING_POINT) ||
      says(action, /^held$/) ||
      (is(action, 'AUX') && is(phrase.at(-2), 'NOUN', 'PROPN')));
  // "Children in Need is on Friday": the verb is singular, so the subject is a name.
  const isOwnName =
    subject.filter(isCapitalised).length > 1 &&
    /^(?:is|will be) (?:on|held)\b/.test(wordsOf(tokens.slice(verb))) &&
    !isNamedPerson(subject);
  const arePeople =
    isPeople(phrase) ||
    (says(head, /ing$/) && isFamily(phrase.at(-2))) ||
    (subject[phrase.length]?.word === 'and' && isPeople(subject));
  // "A drama teacher is joining us"
  const isVisitor = says(subject[0], /^an?$/) && isSchool(head);
  return arePeople && !isVisitor && !isLesson && !isOwnName;
}

function isPassive(clause: Clause): boolean {
  const action = mainVerbOf(clause);
  const helpers = clause.tokens.slice(clause.verb, action && clause.tokens.indexOf(action));
  return !says(action, /ing$/) && helpers.some(({ word }) => BE.has(word));
}

/** "The nurse will be in school to check hearing": the subject is who comes, and the rest is why. */
const hasPurpose = ({ tokens, verb }: Clause): boolean =>
  tokens.some((token, index) => {
    const [action, object] = [tokens[index + 1], tokens[index + 2]];
    const hasObject = is(object, 'DET', 'ADJ', 'NOUN') && !says(object, /^place$/);
    return (
      index > verb + 1 &&
      token.word === 'to' &&
      is(action, 'VERB') &&
      (hasObject || !HAPPENS.has(action?.word ?? ''))
    );
  });

/** All that the clause says of its subject is that it takes place, or that something is done with it. */
function isOnlyStated(clause: Clause): boolean {
  const action = mainVerbOf(clause);
  if (says(action, /^(?:held|hosted)$/)) return true;
  const isDoing =
    says(action, /^(?:running|taking|coming)$/) && !wordsOf(clause.tokens).includes('taking place');
  const happens = is(action, 'AUX') || isPassive(clause) || (HAPPENS.has(action?.word ?? '') && !isDoing);
  return happens && !hasPurpose(clause);
}

/** What one clause says is happening: its subject if that is an event, and otherwise what its subject does. */
export function titleOfClause(clause: Clause): Title | null {
  const { tokens, subject, verb, link } = clause;
  if (verb < 0) {
    const words = withoutWhen(tokens);
    const isAdverbial =
      is(words[0], 'ADP', 'PART', 'ADV', 'SCONJ') ||
      link === '(' ||
      words.every((token) => is(token, 'VERB', 'PUNCT') && !says(token, /ing$/));
    return isAdverbial ? properNameIn(tokens) : titleFrom(words, 'name');
  }
  const fronted = takeUntil(tokens, (token, index) => token === subject[0] || index === verb);
  const told = properNameIn(tokens.slice(verb)) ?? properNameIn(fronted) ?? activityIn(clause);
  const head = headOf(subject);
  const guest =
    isNamedPerson(subject) && VISITS.test(wordsOf(tokens)) && titleFrom(phraseAt(subject, 0), 'name');
  if (guest) return { ...((told && joinTitles(guest, told)) ?? told ?? visitOf(guest)), kind: 'activity' };
  // "It will be collected on Friday" leaves the naming to an earlier sentence.
  if (says(head, /^(?:it|this|these)$/) && isPassive(clause) && told?.kind !== 'name') return null;
  if (hasEmptySubject(clause) || (says(head, POINTS_AHEAD) && told)) return told;
  if (says(head, ONLY_SAYS_WHEN)) return told?.kind === 'name' ? told : null;

  const named = apposedToDate(tokens.slice(verb)) ?? nameOfSubject(subject);
  if (named && isOnlyStated(clause) && !(named.kind === 'vague' && told?.kind === 'name'))
    return withTurningPoint(named, clause);
  if (!named || named.kind === 'vague') return told ?? named;
  const visits = VISITS.test(wordsOf(tokens));
  if (told && told.kind !== 'vague' && !(visits && /^\S+$|visit/.test(told.text))) {
    const who = titleFrom(phraseAt(subject, 0), 'name') ?? named;
    return { ...(joinTitles(who, told) ?? told), kind: told.kind };
  }
  // "Our spring fair is coming", but "A beekeeper is coming".
  const isAnnounced = says(mainVerbOf(clause), /^coming$/) && !visits && !says(subject[0], /^an?$/);
  return isAnnounced ? named : { ...(visits ? visitOf(named) : named), kind: 'activity' };
}

import { endOfNounPhrase, is, isFamily, isNoun, isVerb, phraseAt, says, takeUntil, trim } from './phrases.ts';
import type { Token } from './tokens.ts';
import { BE, MODALS, TIME_NOUNS, words } from './vocabulary.ts';

export interface Clause {
  tokens: Token[];
  /** Where its first finite verb stands, or -1 in a fragment such as "Sports Day, 9.30am". */
  verb: number;
  /** Empty in a command. A clause such as "and bring a hat" has the subject of the clause before. */
  subject: Token[];
  /** The word that joins it on, such as "and", "if" or "which", or "(" for an aside. */
  link: string;
  /** The clause whose subject and mood it carries on. */
  continues?: Clause;
}

const ALWAYS_SPLITS = /^(?:;|because|although|though|unless|whereas|but|if|when|whether|where|which|while)$/;
const MAY_SPLIT = /^(?:,|and|or|so|as|since|that|then|:|[-–—]+|who|after|before|once)$/;
const PAST_FORMS = words(
  'came went took won had made gave saw sent held ran met began did got brought left spent broke said told',
);
const SUBJECT_PRONOUN = /^(?:we|i|you|they|he|she|it|there|ye|this|these|everyone|everybody|each|all)$/;

/** A verb that can carry a clause, unlike "planned" in "the concert planned for Friday". */
function isFinite(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!isVerb(token) || says(previous, /^to$/) || says(token, /(?<!^br|^s|^r)ing$|^been$/)) return false;
  if (!says(token, /[^e]ed$|^(?:held|taken|given|made|sent|worn|written|drawn)$/)) return true;
  return (
    says(previous, SUBJECT_PRONOUN) ||
    says(previous, /^who$/) ||
    (index > 0 && is(next, 'DET', 'PRON', 'NUM', 'MONEY'))
  );
}

const firstFinite = (tokens: readonly Token[]): number =>
  tokens.findIndex((_, index) => isFinite(tokens, index));

function startsWithVerb(tokens: readonly Token[], start: number): boolean {
  let index = start;
  while (is(tokens[index], 'ADV') && !says(tokens[index], /^as$/)) index++;
  return isFinite(tokens, index) && !says(tokens[index], /ed$/);
}

function startsWithSubject(tokens: readonly Token[], start: number): boolean {
  const isOneWord =
    says(tokens[start], SUBJECT_PRONOUN) || (is(tokens[start], 'DATE') && is(tokens[start + 1], 'AUX'));
  let index = Math.max(start + Number(isOneWord), endOfNounPhrase(tokens, start));
  if (index === start) return false;
  const further = phraseAt(tokens, index + 1).length;
  const joinsName =
    says(tokens[index], /^to$/) && is(tokens[index - 1], 'PROPN') && is(tokens[index + 1], 'PROPN');
  if ((joinsName || says(tokens[index], /^(?:and|of|for|from)$/)) && further > 0) index += further + 1;
  while (is(tokens[index], 'ADV')) index++;
  return isFinite(tokens, index) && (is(tokens[index], 'AUX') || index + 1 < tokens.length - 1);
}

function splitsAt(tokens: readonly Token[], index: number, current: readonly Token[]): boolean {
  const token = tokens[index];
  if (says(token, ALWAYS_SPLITS)) return true;
  if (!says(token, MAY_SPLIT)) return false;
  const hasVerb = firstFinite(current) >= 0;
  if (says(token, /^that$/) && says(current.at(-1), /^all$/)) return false;
  if (says(token, /^as$/) && !hasVerb) return false;
  if (says(token, /^(?:so|that|:|[-–—]+)$/) && startsWithSubject(tokens, index + 1)) return true;
  const endsAside =
    says(token, /^,$/) &&
    current.some(({ word }) => word === ',') &&
    is(current[0], 'WHO', 'DET') &&
    !says(tokens[index + 1], /^(?:please|bring|wear)$/);
  if (startsWithVerb(tokens, index + 1))
    return (
      hasVerb ||
      says(tokens[index + 1], /^(?:bring|wear|please)$/) ||
      (is(token, 'PUNCT') && !is(tokens[index + 1], 'AUX') && !endsAside) ||
      says(token, /^so$/)
    );
  const isFronted = says(token, /^,$/) && says(tokens[index + 1], SUBJECT_PRONOUN);
  return (
    hasVerb &&
    (isFronted || !says(token, /^,$/) || !says(tokens[index + 2], /^and$/)) &&
    startsWithSubject(tokens, index + 1)
  );
}

/** Where an aside that opens at `index` ends: brackets, or a "which" clause between a subject and its verb. */
function endOfAside(tokens: readonly Token[], index: number, current: readonly Token[]): number {
  if (says(tokens[index], /^\($/)) {
    const close = tokens.findIndex((token, at) => at > index && token.text === ')');
    return close < 0 ? tokens.length : close + 1;
  }
  if (!says(tokens[index], /^(?:which|who)$/) || current.length === 0 || firstFinite(current) >= 0)
    return index;
  const ownVerb = tokens.findIndex((token, at) => at > index && isVerb(token));
  const resumes = tokens.findIndex(
    (_, at) =>
      at > ownVerb + 1 &&
      isFinite(tokens, at) &&
      !isVerb(tokens[at - 1]) &&
      !is(tokens[at - 1], 'PRON', 'ADV', 'CCONJ'),
  );
  return Math.max(index, resumes);
}

/** What is left before the verb once "On Friday," and "Sadly" are set aside. */
function subjectBefore(tokens: readonly Token[], verb: number): Token[] {
  const before = trim(
    tokens.slice(0, verb),
    (token) => is(token, 'PUNCT', 'CCONJ', 'ADV') && token.text !== '"',
  );
  const label = before.findLastIndex(({ word }) => word === ':');
  const front = before.slice(label + 1);
  const pronoun = front.findLastIndex((token) => says(token, /^(?:we|i|you|they|it|there)$/));
  if (pronoun >= 0) return front.slice(pronoun, pronoun + 1);
  // "Year 2, who ..., will", and "Friday 5th, once a holiday, will"
  const isApposed = is(front[0], 'WHO') || (is(front[0], 'DATE') && tokens[verb - 1]?.word === ',');
  if (isApposed && front[1]?.word === ',') return front.slice(0, 1);
  const comma = front.findIndex(({ word }) => word === ',');
  // "Looking ahead, our fair", but not "Hats, coats and ..."
  const isFronted =
    comma > 0 && (!isNoun(front[comma - 1]) || (isFamily(front[comma - 1]) && is(front[comma + 1], 'DET')));
  const opensWithTime = TIME_NOUNS.has(front[1]?.word ?? '') && is(front[2], 'DET');
  if (front.length < 2 || !(isFronted || opensWithTime || is(front[0], 'ADP', 'DATE', 'SCONJ', 'PART')))
    return front;
  const lastBreak = front.findLastIndex(
    (token, index) => index < front.length - 1 && (token.word === ',' || is(token, 'DATE', 'TIME')),
  );
  const lastPhrase = front.findLastIndex((token, index) => index > 1 && is(token, 'DET'));
  return front.slice(lastBreak >= 0 ? lastBreak + 1 : lastPhrase > 0 ? lastPhrase : front.length);
}

function clauseOf(all: Token[], link: string, previous?: Clause): Clause {
  const tokens = trim(all, (token) => is(token, 'CCONJ') || says(token, /^[,;:.!?]$/));
  const verb = firstFinite(tokens);
  const subject = verb < 0 ? [] : subjectBefore(tokens, verb);
  if (
    verb >= 0 &&
    subject.length === 0 &&
    is(tokens[verb], 'AUX') &&
    !says(tokens[verb + 1], /^(?:not|n't)$/)
  ) {
    const asked = tokens.slice(
      verb + 1,
      Math.max(endOfNounPhrase(tokens, verb + 1), verb + 1 + Number(is(tokens[verb + 1], 'PRON'))),
    );
    // "Should you have any queries" is a condition, where "Could you send" is a request.
    if (asked.length > 0 && verb === 0 && !previous)
      return { tokens, verb, subject: asked, link: says(tokens[0], /^should$/) ? 'if' : link };
  }
  if (link === 'which' && subject.length === 0 && previous) {
    // "... in reports, which go home on Friday": it is about the noun just before.
    const start = previous.tokens.findLastIndex(
      (token) => !is(token, 'NOUN', 'PROPN', 'ADJ') && token.word !== 'of',
    );
    return { tokens, verb, subject: previous.tokens.slice(start + 1), link };
  }
  if (link === 'that' && previous && subject.length > 0)
    return { tokens, verb, subject, link, continues: previous };
  const isCommand = says(tokens[0], /^(?:please|kindly|do|just)$/);
  const carriesOn = verb >= 0 && subject.length === 0 && !isCommand && /^(?:and|or|but|,|then)$/.test(link);
  return carriesOn && previous
    ? { tokens, verb, subject: previous.subject, link, continues: previous }
    : { tokens, verb, subject, link };
}

/** A calendar cell runs a command on from a name, as in "Apple Day bring two apples". */
const startsCommand = (token: Token, current: readonly Token[]): boolean =>
  says(token, /^(?:bring|wear|please)$/) &&
  is(current.at(-1), 'NOUN', 'PROPN', 'TIME', 'DATE') &&
  !isFamily(current.at(-1)) &&
  !current.some(isVerb);

/** Cuts a sentence into clauses, asides last. */
export function clausesOf(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  const asides: Clause[] = [];
  let current: Token[] = [];
  let link = '';
  const close = (): void => {
    if (current.some((token) => !is(token, 'PUNCT', 'CCONJ')))
      clauses.push(clauseOf(current, link, clauses.at(-1)));
    current = [];
  };
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const end = endOfAside(tokens, index, current);
    if (end > index) {
      const inside = tokens.slice(index + 1, end).filter(({ text }) => text !== ')' && text !== '(');
      const isPlainFact = is(inside[0], 'DATE', 'MONEY') && token.text === '(';
      if (isPlainFact) current.push(inside[0] as Token);
      asides.push(
        ...clausesOf(inside.slice(Number(isPlainFact))).map((clause) => ({
          ...clause,
          link: clause.link || token.word,
        })),
      );
      index = end - 1;
    } else if (splitsAt(tokens, index, current)) {
      close();
      link = token.word;
    } else if (startsCommand(token, current)) {
      close();
      [link, current] = [';', [token]];
    } else current.push(token);
  }
  close();
  return [...clauses, ...asides];
}

/** The clause tells of something that has already happened. */
export function isPast({ tokens, verb, link, continues }: Clause): boolean {
  // "It should be finished and brought in"
  if (link === 'and' && continues?.tokens.some(({ word }) => word === 'be')) return false;
  if (verb < 0) return /^wh/.test(link) && tokens.some((token) => isVerb(token) && says(token, /ed$/));
  const word = tokens[verb]?.word ?? '';
  return !MODALS.has(word) && (BE.has(word) ? /^w/.test(word) : /[^e]ed$/.test(word) || PAST_FORMS.has(word));
}

/** The last of the verbs that stand together: "held" in "will now be held". */
export const mainVerbOf = ({ tokens, verb }: Clause): Token | undefined =>
  takeUntil(tokens.slice(verb), (token) => !isVerb(token) && !is(token, 'ADV', 'PART')).findLast(isVerb);

import type { Clause } from '../grammar/clauses.ts';
import {
  headOf,
  is,
  isFamily,
  isNamedPerson,
  isSchool,
  isVerb,
  says,
  takeUntil,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import type { Token } from '../grammar/tokens.ts';
import { verbs } from '../grammar/vocabulary.ts';
import { activityIn } from './activity.ts';
import { capitalise, titleFrom, type Title } from './title.ts';

export type { Title } from './title.ts';

/** Verbs whose subject is the event itself. */
const HAPPENS =
  verbs(`take taken hold held happen fall run schedule plan set book arrange move reschedule postpone cancel confirm change
  bring brought put push call begin start commence kick end finish close open reopen re-open resume return continue occur go get come
  approach last remain follow announce fix delay organise organize conduct celebrate host administer send sent issue leave depart meet`);
const TURNING_POINT = /^(?:begin|start|commence|end|finish|close|open|re-?open|resume|break)(?:e?s)?$/;
const CLOSURE =
  /\b(?:(?:is|are|be|remains?) (?:\w+ )?(?:closed|shut)|(?:is|are|be) no (?:school|class(?:es)?)|not be (?:in session|open)|no (?:school|classes) (?:on|for|this|next))\b/i;
const INTRODUCES = /^(?:on|at|from|by|between|until|starting|beginning|@|for|of)$/;

/** The tokens without the dates and times, and the small words that bring those in. */
function withoutWhen(tokens: readonly Token[]): Token[] {
  const kept: Token[] = [];
  tokens.forEach((token, index) => {
    const namesThing =
      is(token, 'DATE') &&
      !/\d/.test(token.text) &&
      (is(tokens[index + 1], 'NOUN', 'PROPN') || is(tokens[index - 1], 'PROPN', 'ADJ')) &&
      tokens.some((other) => other !== token && !is(other, 'TIME', 'PUNCT'));
    if (!is(token, 'DATE', 'TIME') || namesThing) return void kept.push(token);
    while (says(kept.at(-1), INTRODUCES) || says(kept.at(-1), /^(?:,|[-–—])$/)) kept.pop();
  });
  return kept;
}

/** A line that is a name already: "Pantomime trip (Years 3-4), 9.15am, bring a packed lunch". */
export function titleOfLine({ tokens }: Sentence): Title | null {
  const words = withoutWhen(tokens.filter((token) => !says(token, /^(?:[*★※†]|tb[acd])$/)));
  const start = words.findIndex((token) => !is(token, 'PUNCT'));
  const name = takeUntil(words.slice(start), (token, index) => {
    const next = words[start + index + 1];
    const opensRemark = says(
      next,
      /^(?:please|bring|wear|send|remember|see|come|dress|don't|do|byo|weather|date|if)$/,
    );
    const isAside =
      token.text === '(' &&
      (is(next, 'WHO', 'PUNCT') ||
        words.slice(start + index, start + index + 4).every(({ text }) => text !== ')'));
    return (
      index > 0 &&
      ((is(token, 'PUNCT') && opensRemark) ||
        isAside ||
        token.text === ';' ||
        (says(token, /^(?:please|bring)$/) && !is(token, 'PROPN')))
    );
  });
  return titleFrom(name, 'name');
}

function closureIn({ text, tokens }: Sentence): Title | null {
  if (!CLOSURE.test(text)) return null;
  const lead = /\bno (?:school|class)/i.test(text) || /in session/.test(text) ? 'No school' : null;
  const closed = tokens.findIndex((token) => says(token, /^(?:closed|shut|open|session|no)$/));
  const place = tokens.slice(0, closed).findLast((token) => is(token, 'NOUN', 'PROPN', 'WHO'));
  const opening = lead ?? `${capitalise(place?.text ?? 'School')} closed`;
  const cause = tokens.findIndex((token, index) => {
    const causes =
      says(token, /^(?:for|\()$/) ||
      /(?:observance of|honou?r of|due to|because of|owing to|to mark|to celebrate)$/.test(
        wordsOf(tokens.slice(Math.max(0, index - 1), index + 1)),
      ) ||
      (token.word === 'on' && is(tokens[index + 1], 'PROPN'));
    return (
      index > closed && causes && !isFamily(headOf(tokens.slice(index + 1))) && !is(tokens[index + 1], 'DATE')
    );
  });
  const reason =
    cause < 0
      ? null
      : titleFrom(
          takeUntil(
            tokens.slice(cause + 1),
            (token) => is(token, 'DATE', 'TIME', 'SCONJ', 'AUX') || says(token, /^[,;)]$/),
          ),
          'name',
        );
  return { text: reason ? `${opening}: ${reason.text}` : opening, kind: 'name' };
}

function mainVerbOf({ tokens, verb }: Clause): Token | undefined {
  const chain = takeUntil(tokens.slice(verb), (token) => !isVerb(token) && !is(token, 'ADV', 'PART'));
  return chain.findLast(isVerb);
}

function titleOfClause(clause: Clause): Title | null {
  const { tokens, subject, verb } = clause;
  if (verb < 0) return titleFrom(withoutWhen(tokens), 'name');
  const head = headOf(subject);
  const action = mainVerbOf(clause);
  const isStated = is(action, 'AUX') || HAPPENS.has(action?.word ?? '');
  const isLesson =
    says(head, /^(?:class(?:es)?|school|nursery|preschool)$/) &&
    (says(action, TURNING_POINT) || (isStated && is(subject.at(-2), 'NOUN', 'PROPN') && is(action, 'AUX')));
  const isPeople = isFamily(head) || isSchool(head) || isNamedPerson(subject);
  const named = takeUntil(
    subject,
    (token, index) =>
      index > 0 &&
      (says(token, /^(?:,|that|originally|previously|planned|scheduled|booked|due)$/) ||
        is(token, 'DATE', 'TIME')),
  );
  if (says(action, /^re-?open|^break/) && isPeople)
    return { text: says(action, /^break/) ? 'School breaks up' : 'School reopens', kind: 'name' };
  if (subject.length === 0 || is(head, 'PRON', 'DATE', 'DET') || (isPeople && !isLesson)) {
    const activity = activityIn(clause);
    if (activity && activity.kind !== 'vague') return activity;
    return says(action, /^(?:return|back)/) || /\bback (?:to|in|at) school\b/.test(wordsOf(tokens))
      ? { text: 'Back to school', kind: 'name' }
      : activity;
  }
  const title = titleFrom(named, 'name');
  if (
    title &&
    says(action, TURNING_POINT) &&
    (isLesson || !tokens.some((token) => is(token, 'TIME')) || says(head, /^term$/))
  ) {
    return {
      ...title,
      text: `${title.text} ${action?.word.replace(/(?<!s)$/, says(head, /[^s]s$/) ? '' : 's')}`,
    };
  }
  const activity =
    isStated &&
    title?.kind === 'name' &&
    !says(action, /^(?:send|host|hold|run|tak|organi|bring|com)(?:\w*ing|s)$/)
      ? null
      : activityIn(clause);
  if (!activity || activity.kind === 'vague')
    return title && says(action, /^visit|^coming$/) ? { ...title, text: `${title.text} visit` } : title;
  if (title?.kind !== 'name' || isStated) return activity;
  const both = `${title.text}: ${activity.text.replace(/^[A-Z](?=[a-z]+(?: [a-z]|$))/, (letter) => letter.toLowerCase())}`;
  return both.split(' ').length <= 9 ? { text: both, kind: 'name' } : activity;
}

const RANK = { name: 0, activity: 1, vague: 2 };

/** What a sentence of prose says is happening. The clause with the date is asked first, then its neighbours. */
export function titleOfSentence(sentence: Sentence): Title | null {
  const closure = closureIn(sentence);
  if (closure) return closure;
  const { clauses } = sentence;
  if (clauses.every(({ verb, link }) => verb < 0 || link !== '') && clauses[0]?.verb === -1)
    return titleOfLine(sentence) ?? titleOfOthers(clauses.slice(1));
  const dated = Math.max(
    0,
    clauses.findIndex(({ tokens }) => tokens.some((token) => is(token, 'DATE'))),
  );
  return titleOfOthers([...clauses.slice(0, dated + 1).reverse(), ...clauses.slice(dated + 1)]);
}

function titleOfOthers(clauses: Clause[]): Title | null {
  const titles = clauses.flatMap((clause) => titleOfClause(clause) ?? []);
  return (
    titles.find(({ kind }) => kind !== 'vague') ??
    titles.sort((a, b) => RANK[a.kind] - RANK[b.kind])[0] ??
    null
  );
}

/** "Permission slip and $5 due". */
export const titleOfDeadline = (things: readonly string[]): Title => ({
  text: `${capitalise(things.slice(0, 2).join(' and '))} due`,
  kind: 'name',
});

/** The line names something, where a sentence would say something about it. */
export function isName({ text, tokens, clauses, rest }: Sentence): boolean {
  const [main] = clauses;
  if (
    !main ||
    rest === '' ||
    rest.split(' ').length > 12 ||
    /^(?:please|bring|wear|send|remember|don't|do not|no (?!school|class))\b/i.test(text)
  )
    return false;
  const speaks =
    main.tokens.some((token) => says(token, /^(?:we|i|you|they|it|there)$/)) ||
    is(main.tokens[main.verb], 'AUX');
  return !speaks && !is(tokens[0], 'ADP') && (main.verb < 0 || !/\.$/.test(text));
}

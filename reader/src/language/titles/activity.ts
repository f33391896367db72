import { mainVerbOf, type Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  is,
  isFamily,
  isSchool,
  isVerb,
  phraseAt,
  says,
  takeUntil,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { BE, verbs } from '../grammar/vocabulary.ts';
import { withoutWhen } from './lines.ts';
import { couldNameEvent, isEventLike, stretchFrom } from './phrases.ts';
import { isWholeName, titleFrom, type Title } from './title.ts';

/** The object of these is the event. */
const HOSTS =
  verbs(`have has had hold held host plan organise organize run arrange book schedule celebrate begin start launch finish end
  enjoy attend participate kick announce present stage throw conduct lead conclude miss cancel postpone move reschedule invite join embark
  sponsor rearrange rebook`);
/** These only lead up to it: "we would like to remind you that ...". */
const LEADS_UP =
  verbs(`come welcome like love hope want look continue do try get help give offer remind note mark save forget remember see
  introduce gather meet agree promise expect ask need tell let know inform show put take confirm decide write wish wait support set teach use
  spend experience round wrap excite delight please thrill go head travel treat made pin pinned board leave depart arrive call ready stay tuned
  mean aim circle reach believe think find hear spare manage carry get understand appreciate encourage advise request approve choose declare`);
const GOES = verbs(
  'go head travel walk wander leave depart ride return visit join gather meet come be off back invite',
);
const DELIVERS = verbs('bring send');
const LONG_STRETCH = 11;

/** "... for a fossil hunt", "... on our stroller parade": where the occasion that people gather or travel for begins. */
function occasionAfter(tokens: readonly Token[], verb: number): number | undefined {
  if (
    !GOES.has(tokens[verb]?.word ?? '') ||
    is(tokens[verb], 'NOUN', 'PROPN', 'AUX') ||
    isVerb(tokens[verb + 2])
  )
    return undefined;
  const link = tokens.findIndex(({ word }, index) => {
    const phrase = phraseAt(tokens, index + 1);
    const isOwn = says(phrase[0], /^(?:an?|our|their)$/);
    const introduces =
      (word === 'for' && !says(tokens[index - 1], /^(?:look|search|hunt|exchange|ready)/)) ||
      (isOwn && (word === 'on' || (word === 'to' && says(tokens[verb], /^invit/))));
    return index > verb && introduces && isEventLike(phrase);
  });
  return link < 0 ? undefined : link + 1;
}

/** The verb says nothing of its own about the event. What a visitor brings is the attraction, and not the bringing. */
function isLight({ tokens, subject }: Clause, index: number): boolean {
  const word = tokens[index]?.word ?? '';
  const isVisitor = subject.length > 0 && !isFamily(subject.at(-1)) && !isSchool(subject.at(-1));
  const callsIn = /^(?:drop|stop|pop)/.test(word) && says(tokens[index + 1], /^(?:by|in)$/);
  return (
    BE.has(word) || HOSTS.has(word) || LEADS_UP.has(word) || (DELIVERS.has(word) && isVisitor) || callsIn
  );
}

/** "Making pancakes". */
function titleOfAction(tokens: readonly Token[], verb: number): Title | null {
  const stretch = stretchFrom(tokens, verb);
  const means = tokens.findIndex(
    ({ word }, at) => at > verb && word === 'with' && isEventLike(phraseAt(tokens, at + 1)),
  );
  const purpose = tokens.findIndex(
    ({ word }, at) => at > verb + 2 && word === 'to' && is(tokens[at + 1], 'VERB'),
  );
  // "We will walk to the stream to plant trees": the purpose says more than the way there.
  if (GOES.has(tokens[verb]?.word ?? '') && purpose > 0 && stretch.length > LONG_STRETCH)
    return titleFrom(stretchFrom(tokens, Math.max(means, purpose) + 1), 'activity');
  if (says(tokens[verb + 1], /^it$/))
    return means > 0 ? titleFrom(stretchFrom(tokens, means + 1), 'name') : null;
  // "We have added an extra drama session": the object is a name by itself.
  const object = titleFrom(stretch.slice(1 + Number(is(stretch[1], 'ADP'))), 'name');
  return object && isWholeName(object) ? object : titleFrom(stretch, 'activity');
}

/** "In the hall" says where, but "at our concert" and "take part in the parade" say what. */
function saysWhere(tokens: readonly Token[], start: number, verb: string): boolean {
  const [link, first] = [tokens[start - 1], tokens[start]];
  if (/^(?:part|participat|embark)/.test(verb)) return false;
  // "..., with cookies to follow"
  if (says(link, /^with$/)) return says(tokens[start - 2], /^,$/) && BE.has(verb);
  if (says(link, /^on$/)) return says(first, /^the$/);
  const isInvitation = verb === 'join' && !tokens.some((token) => is(token, 'DATE'));
  return says(link, /^at$/)
    ? !says(first, /^(?:an?|our|their)$/) && !isInvitation
    : says(link, /^(?:in|by|from|of)$/);
}

/** The object of a light verb: "our spring concert", "Trip to the zoo". */
function titleOfObject(tokens: readonly Token[], start: number, verb: string): Title | null {
  const stretch = stretchFrom(tokens, start);
  const route = `${verb} ${tokens[start - 1]?.word}`;
  if (/^(?:(?:go|head|travel)\w* to|off to|(?:set|leav|depart)\w* for)$/.test(route))
    return titleFrom(stretch, 'activity', 'Trip to');
  // "We start the week with a parade": the object only says when.
  const means = stretch.findIndex(({ word }) => word === 'with');
  const isOpening =
    means > 0 &&
    /^(?:begin|start|launch|finish|end|kick|round|wrap|celebrat|conclud|mark)/.test(verb) &&
    says(stretch[means + 1], /^(?:an?|our)$/);
  const isNamed = HOSTS.has(verb) || BE.has(verb) || /^(?:part|put)/.test(verb);
  return titleFrom(isOpening ? stretch.slice(means + 1) : stretch, isNamed ? 'name' : 'activity');
}

/** What the people in a clause will do: the first verb or object after its own verb that says anything. */
export function activityIn(clause: Clause): Title | null {
  const tokens = takeUntil(
    clause.tokens,
    ({ word }, index) => word === 'in' && says(clause.tokens[index + 1], /^time$/),
  );
  let lastVerb = '';
  for (let index = Math.max(0, clause.verb); index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const occasion = occasionAfter(tokens, index);
    if (occasion) return titleFrom(stretchFrom(tokens, occasion), 'name');
    if (is(token, 'VERB') && !isLight(clause, index)) return titleOfAction(tokens, index);
    if (isVerb(token) || token.word === 'part' || (token.word === 'off' && BE.has(lastVerb)))
      lastVerb = token.word;
    const phrase = isVerb(token) ? [] : phraseAt(tokens, index);
    if (isEventLike(phrase) && !saysWhere(tokens, index, lastVerb))
      return titleOfObject(tokens, index, lastVerb);
    // "After lunch" is not the event.
    const end = says(token, /^(?:after|before|during)$/)
      ? endOfNounPhrase(tokens, index + 1)
      : index + phrase.length;
    index = Math.max(index, end - 1);
  }
  return null;
}

/** The clause from its verb on, for when no part of it stands out: "Meet with the teachers". */
export function gistOf(clause: Clause): Title | null {
  const action = mainVerbOf(clause);
  if (!action || !is(action, 'VERB')) return null;
  const verb = clause.tokens.indexOf(action);
  const stretch = withoutWhen(
    takeUntil(clause.tokens.slice(verb), (token) => is(token, 'PUNCT', 'CCONJ', 'SCONJ')),
  );
  const saysSomething = stretch.some(couldNameEvent) || !(isLight(clause, verb) || GOES.has(action.word));
  return saysSomething ? titleFrom(stretch, 'vague') : null;
}

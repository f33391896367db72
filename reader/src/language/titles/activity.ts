import { mainVerbOf, type Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  is,
  isCapitalised,
  isFamily,
  isNamedPerson,
  isNoun,
  phraseAt,
  isSchool,
  isVerb,
  says,
  takeUntil,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { BE, nouns, TIME_NOUNS, verbs } from '../grammar/vocabulary.ts';
import { withoutWhen } from './lines.ts';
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
const NO_EVENT =
  nouns(`part place forward calendar diary pleasure opportunity chance turn reminder note help rest detail information luck way lot fun
  treat arrangement bus coach date home school advance thing end beginning decision weather result news email e-mail letter`);
const STOPS =
  /^(?:[,;:!.?]|[-–—]|so|as|because|when|where|which|who|that|if|starting|setting|beginning|leaving|departing|led|run|followed|instead|again|together|from|please|since|whatever|sometime)$/;
const JOINS_NAME = /^(?:of|and|&|the|with|in|for|or|to|a)$/;

/** "A Baby Signs class" is an event, where "our class" is people. */
const namesLesson = (phrase: readonly Token[]): boolean =>
  says(phrase.at(-1), /^(?:class|school)$/) && phrase.length > 2 && says(phrase[0], /^an?$/);
export const isPeople = (phrase: readonly Token[]): boolean =>
  (isNamedPerson(phrase) && !phrase.some((token) => says(token, /'s$/))) ||
  ((isFamily(phrase.at(-1)) || isSchool(phrase.at(-1))) && !namesLesson(phrase));
/** As an object, "Forest School" is somewhere to go. */
const isNamedPlace = (phrase: readonly Token[]): boolean =>
  phrase.length > 1 && phrase.slice(-2).every(isCapitalised) && isSchool(phrase.at(-1));

function isEventLike(phrase: readonly Token[]): boolean {
  const head = phrase.at(-1);
  const content = phrase.filter(
    (token) =>
      !is(token, 'DET', 'NUM', 'MONEY') && !says(token, /^(?:last|first|next|same|whole|long|busy)$/),
  );
  const isPeriod =
    (TIME_NOUNS.has(head?.text ?? '') || says(head, /\wdays$/)) && content.length < 2 && !says(head, /^holi/);
  return (
    content.some((token) => isNoun(token) || says(token, /ing$/)) &&
    (isNamedPlace(phrase) || !(isPeople(phrase) || NO_EVENT.has(head?.word ?? ''))) &&
    !isPeriod &&
    !phrase.some((token) => is(token, 'MONEY'))
  );
}

/** The words from `start` for as long as they describe one thing. */
function stretchFrom(tokens: readonly Token[], start: number): Token[] {
  const stretch = takeUntil(tokens.slice(start), (token, index) => {
    const after = tokens[start + index + 1];
    const next = phraseAt(tokens, start + index + 1);
    const turnsAside = says(token, /^(?:with|for|by)$/) && (isPeople(next) || is(after, 'PRON'));
    const isPlace =
      says(token, /^(?:in|on|at|around)$/) &&
      index > 1 &&
      says(next[0], /^(?:the|our|school)$/) &&
      !next.some(isCapitalised);
    const isHowLong = says(token, /^(?:all|every|each|this|next|any)$/) && TIME_NOUNS.has(after?.word ?? '');
    const isCause = says(token, /^in$/) && says(after, /^(?:aid|honou?r|support|exchange|order)$/);
    const listsVerbs = token.word === ',' && says(after, /ing$/) && says(tokens[start + index - 1], /ing$/);
    const bringsGuest =
      token.word === 'from' &&
      is(after, 'DET', 'PROPN') &&
      (index === 1 || says(tokens[start + index - 1], /^visit$/));
    return (
      index > 0 &&
      !listsVerbs &&
      !bringsGuest &&
      (says(token, STOPS) ||
        is(token, 'DATE', 'TIME', 'AUX') ||
        turnsAside ||
        isPlace ||
        isHowLong ||
        isCause)
    );
  });
  return stretch.filter((token) => !says(token, /^(?:us|them|you|also|own|very)$/));
}

/** A run of capitals that is no person and no place: "Historical Halloween", "Day of Peace". */
export function properNameIn(tokens: readonly Token[], mayBePlace = false): Title | null {
  for (let start = 0; start < tokens.length; start++) {
    const isPart = (token: Token | undefined): boolean =>
      isCapitalised(token) && is(token, 'PROPN', 'NOUN', 'ADJ');
    if (!isPart(tokens[start])) continue;
    const run = takeUntil(
      tokens.slice(start),
      (token, index) => !isPart(token) && !(says(token, JOINS_NAME) && isPart(tokens[start + index + 1])),
    );
    const lead = tokens
      .slice(0, start)
      .findLast((token) => !is(token, 'ADJ', 'NUM', 'WHO') && token.text !== '"');
    const isIntroduced =
      (mayBePlace && start > 0) ||
      says(lead, /^(?:our|an?|is|be|for)$/) ||
      (says(lead, /^the$/) &&
        says(tokens[tokens.indexOf(lead as Token) - 1], /^(?:for|is|be|hold\w*|host\w*)$/));
    const whole = tokens.slice(start, Math.max(start + run.length, endOfNounPhrase(tokens, start)));
    if (run.length > 1 && isIntroduced && !isPeople(whole)) return titleFrom(whole, 'name');
    start += run.length;
  }
  return null;
}

/** "... for a fossil hunt", "... on our stroller parade": the occasion that people gather or travel for. */
function occasionAfter(tokens: readonly Token[], start: number): number {
  return tokens.findIndex((token, index) => {
    const phrase = phraseAt(tokens, index + 1);
    const isOwn = says(phrase[0], /^(?:an?|our|their)$/);
    const introduces =
      (token.word === 'for' && !says(tokens[index - 1], /^(?:look|search|hunt|exchange|ready)/)) ||
      (/^(?:on|to)$/.test(token.word) && isOwn && (token.word === 'on' || says(tokens[start], /^invit/)));
    return index > start && introduces && isEventLike(phrase);
  });
}

/** What the people in a clause will do, as a title. */
export function activityIn({ tokens, verb, subject }: Clause): Title | null {
  const hasDate = tokens.some((token) => is(token, 'DATE'));
  let lastVerb = '';
  for (let index = Math.max(0, verb); index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const follows = says(token, /^(?:after|before|during)$/) ? endOfNounPhrase(tokens, index + 1) : index;
    index = Math.max(index, follows - 1);
    if (tokens[index] !== token) continue;
    const occasion =
      GOES.has(token.word) && !is(token, 'NOUN', 'PROPN', 'AUX') && !isVerb(tokens[index + 2])
        ? occasionAfter(tokens, index)
        : -1;
    if (says(token, /^in$/) && says(tokens[index + 1], /^time$/)) break;
    if (occasion > 0) return titleFrom(stretchFrom(tokens, occasion + 1), 'name');
    // What a visitor brings is the attraction; what the family brings is an item.
    const isShown =
      DELIVERS.has(token.word) &&
      subject.length > 0 &&
      !isFamily(subject.at(-1)) &&
      !isSchool(subject.at(-1));
    const callsIn = /^(?:drop|stop|pop)/.test(token.word) && says(tokens[index + 1], /^(?:by|in)$/);
    const isLight =
      BE.has(token.word) || HOSTS.has(token.word) || LEADS_UP.has(token.word) || isShown || callsIn;
    if (is(token, 'VERB') && !isLight) {
      const stretch = stretchFrom(tokens, index);
      const means = tokens.findIndex(
        (word, at) => at > index && word.word === 'with' && isEventLike(phraseAt(tokens, at + 1)),
      );
      // "We will walk to the stream to plant trees": the purpose says more than the way there.
      const purpose = GOES.has(token.word)
        ? tokens.findIndex((word, at) => at > index + 2 && word.word === 'to' && is(tokens[at + 1], 'VERB'))
        : -1;
      if (purpose > 0 && stretch.length > 11)
        return titleFrom(stretchFrom(tokens, means > purpose ? means + 1 : purpose + 1), 'activity');
      if (says(tokens[index + 1], /^it$/))
        return means > 0 ? titleFrom(stretchFrom(tokens, means + 1), 'name') : null;
      // "We have added an extra drama session": the object is a name by itself.
      const object = titleFrom(stretch.slice(1 + Number(is(stretch[1], 'ADP'))), 'name');
      return object && isWholeName(object) ? object : titleFrom(stretch, 'activity');
    }
    if (isVerb(token) || token.word === 'part' || (token.word === 'off' && BE.has(lastVerb)))
      lastVerb = token.word;
    const phrase = isVerb(token) ? [] : phraseAt(tokens, index);
    const before = tokens[index - 1];
    const isPlace =
      says(before, /^(?:in|at|by|from|on|of)$/) &&
      !/^(?:part|participat|embark)/.test(lastVerb) &&
      !(before?.word === 'on' && !says(token, /^the$/)) &&
      !(before?.word === 'at' && (says(token, /^(?:an?|our|their)$/) || (lastVerb === 'join' && !hasDate)));
    if (isEventLike(phrase) && !isPlace) {
      const stretch = stretchFrom(tokens, index);
      if (
        /^(?:go|head|travel|off$)/.test(lastVerb)
          ? says(before, /^to$/)
          : /^(?:set|leav|depart)/.test(lastVerb) && says(before, /^for$/)
      )
        return titleFrom(stretch, 'activity', 'Trip to');
      // "We start the week with a parade": the object only says when.
      const means = stretch.findIndex(({ word }) => word === 'with');
      const isOpening =
        means > 0 &&
        /^(?:begin|start|launch|finish|end|kick|round|wrap|celebrat|conclud|mark)/.test(lastVerb) &&
        says(stretch[means + 1], /^(?:an?|our)$/);
      const isNamed = HOSTS.has(lastVerb) || /^(?:part|put)/.test(lastVerb) || BE.has(lastVerb);
      return titleFrom(isOpening ? stretch.slice(means + 1) : stretch, isNamed ? 'name' : 'activity');
    }
    index += Math.max(0, phrase.length - 1);
  }
  return null;
}

/** The clause from its verb on, for when no part of it stands out: "Meet with the teachers". */
export function gistOf(clause: Clause): Title | null {
  const action = mainVerbOf(clause);
  if (!action || !is(action, 'VERB')) return null;
  const stretch = stretchFrom(withoutWhen(clause.tokens.slice(clause.tokens.indexOf(action))), 0);
  const isLight = [LEADS_UP, HOSTS, GOES].some((light) => light.has(action.word));
  return isLight && !stretch.some((_, index) => isEventLike(phraseAt(stretch, index)) && index > 0)
    ? null
    : titleFrom(stretch, 'vague');
}

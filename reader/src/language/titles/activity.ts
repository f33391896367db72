import type { Clause } from '../grammar/clauses.ts';
import { isCapitalised } from '../grammar/corrections.ts';
import {
  endOfNounPhrase,
  is,
  isFamily,
  isNamedPerson,
  isSchool,
  isVerb,
  says,
  takeUntil,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { BE, nouns, TIME_NOUNS, verbs } from '../grammar/vocabulary.ts';
import { titleFrom, type Title } from './title.ts';

/** The object of these is the event. */
const HOSTS =
  verbs(`have has had hold held host plan organise organize run arrange book schedule celebrate begin start launch finish end
  enjoy attend participate kick announce present stage throw conduct lead conclude miss cancel postpone move reschedule invite join embark`);
/** These only lead up to it: "we would like to remind you that ...". */
const LEADS_UP =
  verbs(`come welcome like love hope want look continue do try get help give offer remind note mark save forget remember see
  introduce gather meet agree promise expect ask need tell let know inform show put take confirm decide write wish wait support set teach use
  spend experience round wrap excite delight please thrill go head travel treat made pin pinned board leave depart arrive call ready stay tuned`);
const GOES = verbs(
  'go head travel walk wander leave depart ride return visit join gather meet come be off back',
);
const NO_EVENT =
  nouns(`part place forward calendar diary pleasure opportunity chance turn reminder note help rest detail information luck way lot fun
  treat arrangement bus coach date home school advance`);
const STOPS =
  /^(?:[,;:!.?]|[-–—]|so|as|because|when|where|which|who|that|if|starting|setting|beginning|leaving|departing|led|run|followed|instead|again|together|from|please)$/;
const JOINS_NAME = /^(?:of|and|&|the|with|in|for|or|to|a)$/;

/** "A Baby Signs class" is an event, where "our class" is people. */
const namesLesson = (phrase: readonly Token[]): boolean =>
  says(phrase.at(-1), /^(?:class|school)$/) && phrase.length > 2 && says(phrase[0], /^an?$/);
export const isPeople = (phrase: readonly Token[]): boolean =>
  isNamedPerson(phrase) || ((isFamily(phrase.at(-1)) || isSchool(phrase.at(-1))) && !namesLesson(phrase));

function isEventLike(phrase: readonly Token[]): boolean {
  const head = phrase.at(-1);
  const content = phrase.filter(
    (token) =>
      !is(token, 'DET', 'NUM', 'MONEY') && !says(token, /^(?:last|first|next|same|whole|long|busy)$/),
  );
  const isPeriod = TIME_NOUNS.has(head?.text ?? '') && content.length < 2;
  return (
    content.some((token) => !is(token, 'ADJ')) &&
    !isPeople(phrase) &&
    !isPeriod &&
    !NO_EVENT.has(head?.word ?? '') &&
    !phrase.some((token) => is(token, 'MONEY'))
  );
}

const phraseAt = (tokens: readonly Token[], start: number): Token[] =>
  tokens.slice(start, endOfNounPhrase(tokens, start));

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
    const listsVerbs = token.word === ',' && says(after, /ing$/) && says(tokens[start + index - 1], /ing$/);
    const bringsGuest = token.word === 'from' && says(tokens[start + index - 1], /^visit$/);
    return (
      index > 0 &&
      !listsVerbs &&
      !bringsGuest &&
      (says(token, STOPS) || is(token, 'DATE', 'TIME', 'AUX') || turnsAside || isPlace)
    );
  });
  return stretch.filter((token) => !says(token, /^(?:us|them|you|also|own|very)$/));
}

/** A run of capitals that is no person and no place: "Historical Halloween", "Day of Peace". */
export function properNameIn(tokens: readonly Token[]): Title | null {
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
      (token.word === 'on' && isOwn);
    return index > start && introduces && isEventLike(phrase);
  });
}

/** What the people in a clause will do, as a title. */
export function activityIn({ tokens, verb }: Clause): Title | null {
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
    if (occasion > 0) return titleFrom(stretchFrom(tokens, occasion + 1), 'name');
    if (is(token, 'VERB') && !BE.has(token.word) && !HOSTS.has(token.word) && !LEADS_UP.has(token.word)) {
      const stretch = stretchFrom(tokens, index);
      const saysWhat =
        stretch.some((word, at) => at > 0 && is(word, 'NOUN', 'PROPN', 'VERB')) ||
        stretch.length === 1 ||
        says(token, /ing$/);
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
      return titleFrom(stretch, saysWhat ? 'activity' : 'vague');
    }
    if (isVerb(token) || says(token, /^(?:off|part)$/)) lastVerb = token.word;
    const phrase = isVerb(token) ? [] : phraseAt(tokens, index);
    const before = tokens[index - 1];
    const isPlace =
      says(before, /^(?:in|at|by|from|on|of)$/) &&
      !/^(?:part|participat|embark)/.test(lastVerb) &&
      !(before?.word === 'on' && !says(token, /^the$/)) &&
      !(before?.word === 'at' && says(token, /^(?:an?|our|their)$/));
    if (isEventLike(phrase) && !isPlace) {
      const stretch = stretchFrom(tokens, index);
      if (/^(?:go|head|travel|off$)/.test(lastVerb) && says(before, /^to$/))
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

import type { Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  is,
  isFamily,
  isNamedPerson,
  isSchool,
  isVerb,
  print,
  says,
  takeUntil,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { BE, nouns, TIME_NOUNS, verbs } from '../grammar/vocabulary.ts';
import { titleFrom, type Title } from './title.ts';

/** Verbs that only lead up to the event: "we would like to invite you to join us for ...". */
const LEADS_UP =
  verbs(`have has had hold held host plan organise organize run arrange book schedule invite join come celebrate
  begin start finish end enjoy attend participate welcome like love hope want look continue do try get help give offer present kick
  announce remind note mark save forget remember see introduce gather meet agree promise expect ask need tell let know inform
  show put take stage throw conduct confirm decide write wish miss wait support lead set teach use spend experience conclude round wrap excite delight please thrill`);
const GOES = verbs('go head travel walk wander leave depart set ride return visit off');
const NO_EVENT = nouns(
  'part place forward calendar diary pleasure opportunity chance turn reminder note help rest details information luck way lot fun treat',
);
const STOPS =
  /^(?:[,;:!.?]|[-–—]|so|as|because|when|where|which|who|that|if|starting|beginning|leaving|departing|led|run|followed|instead|again|together|from)$/;

const isPeople = (phrase: readonly Token[]): boolean =>
  isNamedPerson(phrase) || ((isFamily(phrase.at(-1)) || isSchool(phrase.at(-1))) && !namesLesson(phrase));
/** "A Baby Signs class" is an event, where "our class" is people. */
const namesLesson = (phrase: readonly Token[]): boolean =>
  says(phrase.at(-1), /^(?:class|school)$/) && phrase.length > 2 && says(phrase[0], /^an?$/);
const isEventLike = (phrase: readonly Token[]): boolean => {
  const content = phrase.filter((token) => !is(token, 'DET', 'NUM', 'ADJ'));
  const head = phrase.at(-1)?.word ?? '';
  return (
    phrase.length > 0 &&
    !isPeople(phrase) &&
    !NO_EVENT.has(head) &&
    content.length > Number(TIME_NOUNS.has(head) && !is(phrase.at(-2), 'ADJ'))
  );
};

const phraseAt = (tokens: readonly Token[], start: number): Token[] =>
  tokens.slice(start, endOfNounPhrase(tokens, start));

/** The words from `start` for as long as they describe one thing. */
function stretchFrom(tokens: readonly Token[], start: number): Token[] {
  const stretch = takeUntil(tokens.slice(start), (token, index) => {
    const next = phraseAt(tokens, start + index + 1);
    const turnsAside =
      says(token, /^(?:with|for|by)$/) && (isPeople(next) || is(tokens[start + index + 1], 'PRON'));
    const isPlace = says(token, /^(?:in|on|at)$/) && index > 1 && says(next[0], /^(?:the|our)$/);
    const isPurpose = says(token, /^to$/) && index > 1 && isVerb(tokens[start + index + 1]);
    return (
      index > 0 &&
      (says(token, STOPS) || is(token, 'DATE', 'TIME', 'AUX') || turnsAside || isPlace || isPurpose)
    );
  });
  return stretch.filter((token) => !says(token, /^(?:us|them|you|also|own)$/));
}

/** "... for a fossil hunt", "... on our stroller parade": the occasion that people gather or travel for. */
function occasionAfter(tokens: readonly Token[], start: number): number {
  return tokens.findIndex((token, index) => {
    const phrase = phraseAt(tokens, index + 1);
    const introduces =
      token.word === 'for' || (says(token, /^(?:on|with)$/) && says(phrase[0], /^(?:an?|our|their)$/));
    return index > start && introduces && isEventLike(phrase) && !TIME_NOUNS.has(phrase.at(-1)?.text ?? '');
  });
}

/** What the people in a clause will do, as a title. */
export function activityIn({ tokens, verb }: Clause): Title | null {
  let travels = false;
  for (let index = Math.max(0, verb); index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const phrase = isVerb(token) ? [] : phraseAt(tokens, index);
    const isMotion = GOES.has(token.word) && is(token, 'VERB', 'ADP', 'ADV') && !isVerb(tokens[index + 2]);
    const occasion =
      isMotion || says(token, /^(?:join|gather|meet|back|come)/) ? occasionAfter(tokens, index) : -1;
    if (occasion > 0) return titleFrom(stretchFrom(tokens, occasion + 1), 'name');
    if (
      is(token, 'VERB') &&
      !BE.has(token.word) &&
      !LEADS_UP.has(token.word) &&
      !/^(?:go|head|travel)/.test(token.word)
    ) {
      const stretch = stretchFrom(tokens, index);
      const saysWhat =
        stretch.some((word, at) => at > 0 && !is(word, 'PRON', 'ADP', 'ADV', 'DET')) || says(token, /ing$/);
      return titleFrom(
        stretch,
        saysWhat && !stretch.some(({ word }) => word === 'it') ? 'activity' : 'vague',
      );
    }
    travels ||= /^(?:go|head|travel|off$)/.test(token.word);
    if (
      (isEventLike(phrase) && !says(tokens[index - 1], /^(?:in|at|by|from)$/)) ||
      (isEventLike(phrase) && says(tokens[index - 2], /^(?:part|participat)/))
    ) {
      const stretch = stretchFrom(tokens, index);
      const isDestination = travels && says(tokens[index - 1], /^to$/);
      return isDestination
        ? { text: `Trip to ${print(stretch)}`, kind: 'activity' }
        : titleFrom(stretch, 'name');
    }
    index += Math.max(0, phrase.length - 1);
  }
  return null;
}

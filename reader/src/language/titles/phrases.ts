/** Stretches of words that could be the name of an event. */
import {
  endOfNounPhrase,
  is,
  isCapitalised,
  isFamily,
  isNamedPerson,
  isNoun,
  isSchool,
  isVerb,
  phraseAt,
  says,
  takeUntil,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { nouns, TIME_NOUNS } from '../grammar/vocabulary.ts';
import { titleFrom, type Title } from './title.ts';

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

export function isEventLike(phrase: readonly Token[]): boolean {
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
export function stretchFrom(tokens: readonly Token[], start: number): Token[] {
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
    const comesToUs =
      token.word === 'to' &&
      isVerb(after) &&
      says(tokens[start + index + 2], /^(?:us|them)$/) &&
      !tokens[start + index + 3]?.word.match(/^\w/);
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
        isCause ||
        comesToUs)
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

export const couldNameEvent = (token: Token): boolean =>
  isNoun(token) && !NO_EVENT.has(token.word) && !TIME_NOUNS.has(token.word) && !says(token, /days$/);

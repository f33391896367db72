import {
  endOfNounPhrase,
  is,
  isCapitalised,
  isNoun,
  isPerson,
  isVerb,
  print,
  says,
  takeUntil,
  trim,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { nouns, TIME_NOUNS } from '../grammar/vocabulary.ts';

/** Heads of phrases that no one can put in a bag. */
const INTANGIBLE =
  nouns(`look part place care moment fun chance opportunity question idea turn break help support assistance
  attention permission consent advantage interest advice information detail following list item thing belonging stuff way
  effort smile enthusiasm energy spirit appetite imagination voice patience cooperation co-operation understanding reminder
  rest go try say word chat problem concern difficulty allergy access experience school home work lot plenty everything anything
  nothing name number space response answer apology thank transport lift sleep arrangement teacher staff self yourself other more
  below above table page love wish best email e-mail message text hair noise use sure eye mind attendance participation
    query priority supervision office slot appointment`);
const PARTICLE =
  /^(?:in|back|down|along|off|up|out|over|on|with|only|also|just|either|both|about|around|at|least)$/;
const SEPARATOR = /^(?:[,;&+/•·]|and|plus)$/;
const NEW_THING = /^(?:an?|some|their|your|his|her|something|\d+|one|two|three|four|five|six)$/;
const MOST_WORDS = 6;

const isNothing = (head: Token | undefined): boolean =>
  head === undefined ||
  isPerson(head) ||
  INTANGIBLE.has(head.word) ||
  TIME_NOUNS.has(head.word) ||
  is(head, 'NUM') ||
  (!isNoun(head) && says(head, /\w\w(?:ed|ly)$|^due$/)) ||
  says(head, /'s$/);

/** A checklist label: no article, and no capital that is only there because a line began. */
export function labelOf(tokens: readonly Token[]): string {
  const first = tokens.findIndex(
    (token) =>
      (!is(token, 'DET', 'PUNCT') && !says(token, /^(?:own|child's|children's|attached)$/)) ||
      token.word === 'half',
  );
  const kept = trim(
    tokens.slice(Math.max(0, first), first + MOST_WORDS + 1),
    () => false,
    (token) => is(token, 'DET', 'ADP', 'CCONJ', 'PART') || says(token, /^(?:[,.;:!]|deadline)$/),
  );
  const label = print(kept)
    .replace(/^(?:few|couple of|handful of|pair of) /, '')
    .replace(/^([^"]*)"([^"]*)$/, '$1$2');
  const isName =
    kept.slice(1).some(isCapitalised) ||
    /^(?:Christmas|Easter|Halloween|\w+(?:ian|ish|ese)|Roman|Greek|Tudor|Viking)\b/.test(label);
  return isName ? label : label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** Where one thing ends: its noun phrase, with any "of", "or" and "with" that belong to it. */
function endOfThing(tokens: readonly Token[], start: number): number {
  if (says(tokens[start], /^something$/)) {
    const rest = tokens.slice(start, start + MOST_WORDS);
    return (
      start +
      takeUntil(
        rest,
        (token, index) =>
          is(token, 'PUNCT', 'DATE') ||
          says(token, /^(?:and|on|by)$/) ||
          (index > 1 && says(token, /^(?:for|to)$/)),
      ).length
    );
  }
  // A list may open with a word that the tagger took for a verb, as in "swim cap".
  const opensWithVerb =
    is(tokens[start], 'VERB') &&
    !says(tokens[start], /ed$/) &&
    !is(tokens[start + 1], 'DET', 'PRON', 'ADP', 'ADV', 'PART') &&
    !says(tokens[start], /^(?:bring|wear|send|see)$/);
  let end = Math.max(endOfNounPhrase(tokens, start + Number(opensWithVerb)), start);
  if (
    end > start &&
    is(tokens[end], 'VERB') &&
    (!tokens[end + 1] || says(tokens[end + 1], SEPARATOR)) &&
    !says(tokens[end], /ed$/)
  )
    end++;
  while (end > start && says(tokens[end], /^(?:of|or)$/)) {
    const further = endOfNounPhrase(tokens, end + 1);
    if (further === end + 1) break;
    end = further;
  }
  return end;
}

/** How many words join two things at `index`, as "along with" does. Plain "with" joins only paperwork. */
function isPairedBy(tokens: readonly Token[], index: number): number {
  const ahead = wordsOf(tokens.slice(index, index + 4));
  const [joint] =
    /^(?:as well as|(?:along|together) with|with(?= (?:(?:the|an?|your|full|final) ){0,2}(?:payment|money|check|cheque|\w+ (?:slip|form)|[$£€])))/.exec(
      ahead,
    ) ?? [];
  return joint?.split(' ').length ?? 0;
}

/** "A dish to share and chairs": after so short a purpose, the list goes on. */
const isPurposeOnly = (skipped: readonly Token[]): boolean =>
  skipped.length === 2 && says(skipped[0], /^to$/) && isVerb(skipped[1]);

/** Reads "a hat, two pens for the quiz and some string" from its first word. */
export function thingsFrom(tokens: readonly Token[], allowsPeople = false): string[] {
  const things: string[] = [];
  let index = 0;
  let needsDeterminer = false;
  while (index < tokens.length) {
    while (says(tokens[index], PARTICLE) && index < 2) index++;
    if (says(tokens[index], /^to$/) && is(tokens[index + 1], 'MONEY')) index++;
    if (index > 0 && says(tokens[index], /^(?:each|they|we|it)$/)) break;
    while (
      is(tokens[index], 'ADV') ||
      says(tokens[index], /^(?::|of|them|us)$/) ||
      wordsOf(tokens.slice(Math.max(0, index - 1), index + 1)) === 'of course'
    )
      index++;
    if (says(tokens[index], /^(?:no|not|but|e\.g\.|such|including|if)$/)) break;
    const end =
      needsDeterminer && !says(tokens[index], NEW_THING) && !is(tokens[index], 'MONEY')
        ? index
        : endOfThing(tokens, index);
    const phrase = tokens.slice(index, end);
    const counted = phrase.slice(says(phrase[1], /^or$/) && is(phrase[0], 'NUM') ? 2 : 0);
    const head = counted[endOfNounPhrase(counted, 0) - 1] ?? counted[0];
    const isQuantity =
      phrase.some(({ word }) => word === 'of') &&
      !isNothing(phrase.at(-1)) &&
      says(head, /^(?:plenty|lots?|items?|one|\d+)$/);
    const isDescribed =
      (says(head, /^(?:items?|things?)$/) && phrase.some((token) => is(token, 'NUM')) && phrase.length > 2) ||
      phrase.some((token) => says(token, /^(?:signed|written)$/));
    const isRemark =
      things.length > 0 && (says(phrase[0], /^any$/) || (phrase.length === 1 && says(head, /ed$/)));
    if (phrase.length > 0 && !isRemark && (isQuantity || isDescribed || allowsPeople || !isNothing(head)))
      things.push(labelOf(phrase));
    else if (things.length === 0 && phrase.length === 0) break;
    const skipped = takeUntil(
      tokens.slice(end),
      (token, at) => says(token, SEPARATOR) || isPairedBy(tokens, end + at) > 0,
    );
    index = end + skipped.length;
    needsDeterminer =
      (skipped.length > 0 || phrase.length === 0) &&
      !isPurposeOnly(skipped) &&
      (!says(tokens[index], /^[,;]$/) || skipped.some(isVerb) || phrase.length === 0) &&
      isPairedBy(tokens, index) === 0 &&
      ![tokens[index], tokens[index + 1]].some((token) => says(token, /^plus$/));
    while (says(tokens[index], SEPARATOR) || isPairedBy(tokens, index) > 0)
      index += isPairedBy(tokens, index) || 1;
  }
  return things.filter((thing) => thing.length > 1);
}

/** What a clause hands over on the side: "Send it back with the money", "..., together with the slip". */
export function thingsAlongside(tokens: readonly Token[]): string[] {
  const index = tokens.findIndex((_, at) => isPairedBy(tokens, at) > 0);
  return index < 0 ? [] : thingsFrom(tokens.slice(index + isPairedBy(tokens, index)));
}

/** "In a swimsuit with a towel and dry clothes": what is worn, and then what is carried. */
export function thingsWornAndCarried(tokens: readonly Token[]): string[] {
  const link = tokens.findIndex(({ word }, index) => word === 'with' && says(tokens[index + 1], NEW_THING));
  const carried = link < 0 ? [] : thingsFrom(tokens.slice(link + 1));
  // "Shoes with a good grip", "a shirt with a number on it"
  const onlyDescribes =
    carried.length === 1 &&
    (says(tokens[link - 1], /s$/) || tokens.slice(link).some((token) => says(token, /^(?:on|in)$/)));
  return [...thingsFrom(tokens), ...(onlyDescribes ? [] : carried)];
}

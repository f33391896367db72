import { is, isCapitalised } from './phrases.ts';
import { tagOfSmallWord } from './smallWords.ts';
import type { Tag, Token } from './tokens.ts';
import { BE, COURTESIES, FAMILY, MODALS, words } from './vocabulary.ts';

const OPEN_CLASS: Tag[] = ['NOUN', 'PROPN', 'VERB', 'ADJ', 'X', 'INTJ'];
const SUBJECTS = words('we i they he she ye');
const OBJECTS = words('us them it me him something');
const COMMANDS = words('bring wear send remember submit byo');
/** Nouns as often as verbs, so they are commands only where a clause begins. */
const LIKELY_COMMANDS = words('pack return pay come join meet arrive');
/** People, but more often the first half of a compound such as "class photo". */
const COLLECTIVES = words('class family team group baby choir');
const PARTICLES = words('in up off out along back as');
const SCHEDULING =
  /^(?:start|begin|end|finish|close|open|re-?open|resume|run|return|meet|leave|depart|continue|fall|kick|need|go)(?:e?s)?$/;
const FOLLOWS_NAME = /^(?:is|will|runs|starts|begins|takes|returns)$/;

/** An open-class word and its neighbours. */
interface Place {
  token: Token;
  word: string;
  /** The word before, adverbs aside. */
  previous: Token | undefined;
  follows: string;
  next: Token | undefined;
  afterNext: Token | undefined;
  /** A verb has come already, since the last comma or conjunction. */
  hasVerb: boolean;
  /** The text ends as a sentence does, and so has a verb somewhere. */
  lacksVerb: boolean;
  /** It is part of a subject that is all a name, as in "Meet the Teacher is on Monday". */
  isInName: boolean;
  /** It comes after a comma or "and", in a list whose last entry was a noun after a comma. */
  isInList: boolean;
}

const isBare = (word: string): boolean => !/(?:\w{3}ing|[^e]ed|[^s]s)$/.test(word);
const isPlural = (token?: Token): boolean =>
  is(token, 'WHO') || /[^s']s$|^(?:children|people|tamariki|staff)$/.test(token?.word ?? '');
const isPeople = (token?: Token): boolean => is(token, 'WHO') || FAMILY.has(token?.word ?? '');
const opensObject = (token?: Token): boolean =>
  (is(token, 'DET') && !/^(?:this|that|each|every|all|no)$/.test(token?.word ?? '')) ||
  OBJECTS.has(token?.word ?? '');
const startsClause = ({ previous, follows }: Place): boolean =>
  !previous || previous.tag === 'PUNCT' || /^(?:and|so|or|but|do|&|\+)$/.test(follows);
const agrees = ({ word, previous }: Place): boolean =>
  is(previous, 'WHO') || isBare(word) === isPlural(previous);
const followsNoun = ({ previous }: Place): boolean => is(previous, 'NOUN', 'PROPN', 'WHO');

/** What the neighbours of a word prove about it. The first rule that applies wins; if none does, the tagger was right. */
const RULES: [Tag, (place: Place) => boolean][] = [
  ['PROPN', ({ isInName }) => isInName],
  ['VERB', ({ word, next }) => COMMANDS.has(word) && next !== undefined],
  ['VERB', ({ word, next }) => /^takes?$/.test(word) && /^(?:place|part)$/.test(next?.word ?? '')],
  ['NOUN', ({ token }) => token.text === 'school'],
  // "Please pack", "we cook", "should dress"
  [
    'VERB',
    ({ follows, token, next }) =>
      (COURTESIES.has(follows) || SUBJECTS.has(follows)) && (token.tag !== 'ADJ' || !is(next, 'NOUN')),
  ],
  [
    'VERB',
    ({ word, follows, previous }) =>
      isBare(word) && is(previous, 'AUX', 'PART') && (MODALS.has(follows) || follows === "n't"),
  ],
  // "Raid your cupboards", "Hand in your poster"
  [
    'VERB',
    (place) =>
      isBare(place.word) && (startsClause(place) || place.follows === 'to') && opensObject(place.next),
  ],
  [
    'VERB',
    (place) =>
      /^(?:hand|turn|drop|dress|pop|sign|fill|load)$/.test(place.word) &&
      startsClause(place) &&
      PARTICLES.has(place.next?.word ?? '') &&
      !isCapitalised(place.next) &&
      is(place.afterNext, 'DET', 'NOUN', 'ADJ', 'ADP', 'VERB') &&
      !/^(?:at|from|is)$/.test(place.afterNext?.word ?? ''),
  ],
  [
    'VERB',
    (place) =>
      startsClause(place) &&
      LIKELY_COMMANDS.has(place.word) &&
      place.next !== undefined &&
      !isCapitalised(place.next),
  ],
  [
    'PROPN',
    ({ token, previous, next }) =>
      isCapitalised(token) &&
      (previous && previous.tag !== 'PUNCT'
        ? true
        : isCapitalised(next) &&
          is(next, ...OPEN_CLASS) &&
          !/^(?:join|meet|visit|see|celebrate|support)$/.test(token.word)),
  ],
  ['VERB', ({ word, follows }) => BE.has(follows) && /ing$/.test(word) && !/(?:morn|even|th)ing$/.test(word)],
  // "Hats, bottles and ...", "a hat and runners"
  [
    'NOUN',
    (place) =>
      place.token.tag === 'VERB' &&
      /[^s]s$/.test(place.word) &&
      (!place.previous || (startsClause(place) && (!place.next || is(place.next, 'PUNCT')))),
  ],
  // "a costume, towel and swim cap"
  [
    'NOUN',
    ({ token, isInList, next, afterNext }) =>
      token.tag === 'VERB' && isInList && is(next, 'NOUN') && (!afterNext || is(afterNext, 'PUNCT', 'CCONJ')),
  ],
  // "Swim lessons take place"
  [
    'NOUN',
    ({ token, previous, next, afterNext }) =>
      token.tag === 'VERB' &&
      !previous &&
      is(next, 'NOUN') &&
      (is(afterNext, 'AUX') || /^(?:take|start|begin|run|resume|end)s?$/.test(afterNext?.word ?? '')),
  ],
  // "Picture retakes are", "Water play starts"
  [
    'NOUN',
    (place) =>
      place.token.tag === 'VERB' &&
      !place.hasVerb &&
      !/ed$/.test(place.word) &&
      /^(?:is|are|will|must|should|has|starts|begins|opens|closes|ends)$/.test(place.next?.word ?? '') &&
      place.follows !== 'you',
  ],
  // "Ticket orders close Friday", "Our seniors head to", "help your child dig up"
  [
    'VERB',
    (place) =>
      followsNoun(place) &&
      agrees(place) &&
      !place.hasVerb &&
      SCHEDULING.test(place.word) &&
      is(place.next, 'DATE', 'TIME', 'ADP', 'DET', 'ADV'),
  ],
  [
    'VERB',
    (place) =>
      isPeople(place.previous) &&
      !is(place.previous, 'WHO') &&
      (opensObject(place.next) ||
        (PARTICLES.has(place.next?.word ?? '') && place.next?.word !== 'in' && opensObject(place.afterNext))),
  ],
  [
    'VERB',
    (place) =>
      isPeople(place.previous) &&
      agrees(place) &&
      place.lacksVerb &&
      !place.hasVerb &&
      is(place.next, 'ADP', 'DET', 'PART'),
  ],
  // "a wrap", "the permission slip", "send wrap towels"
  [
    'NOUN',
    ({ token, previous, follows, word, next }) =>
      token.tag === 'VERB' &&
      !(/ed$/.test(word) && next?.tag === 'NOUN') &&
      is(previous, 'DET', 'NUM', 'ADJ') &&
      !/^(?:this|that|each|all|both|one|sure)$/.test(follows),
  ],
  [
    'NOUN',
    (place) =>
      place.token.tag === 'VERB' &&
      followsNoun(place) &&
      (!isPeople(place.previous) || (place.hasVerb && COLLECTIVES.has(place.follows))) &&
      !/ing$|ed$|en$/.test(place.word) &&
      !opensObject(place.next) &&
      (place.hasVerb ||
        (!agrees(place) &&
          !SCHEDULING.test(place.word) &&
          !/^(?:went|came|took|sent|held|made|won|began)$/.test(place.word))),
  ],
  // "how to weave crosses"
  [
    'NOUN',
    ({ token, previous, word }) => token.tag === 'VERB' && is(previous, 'VERB') && /[^s]s$/.test(word),
  ],
  ['NOUN', ({ token }) => token.tag === 'X' || token.tag === 'INTJ'],
];

function continuesList(tokens: readonly Token[], index: number): boolean {
  const joint = index - (tokens[index - 2]?.word === ',' ? 2 : 1);
  const before = tokens.slice(Math.max(0, joint - 4), Math.max(0, joint));
  const opener = before.findLast((token) => !is(token, 'NOUN', 'ADJ', 'DET'));
  return (
    /^(?:and|,)$/.test(tokens[index - 1]?.word ?? '') && is(before.at(-1), 'NOUN') && opener?.word === ','
  );
}

function lengthOfOpeningName(tokens: readonly Token[]): number {
  const end = tokens.findIndex((token) => !isCapitalised(token) && !is(token, 'DET', 'ADP', 'PART', 'CCONJ'));
  const verb = end + Number(is(tokens[end], 'NOUN') && tokens.slice(1, end).some(isCapitalised));
  const isSubject = FOLLOWS_NAME.test(tokens[verb]?.word ?? '') && is(tokens[end - 1], ...OPEN_CLASS);
  return end > 1 && isSubject && !/^(?:remember|note)$/.test(tokens[0]?.word ?? '') ? end : 0;
}

/** Notices are full of commands and compound nouns, which a tagger trained on ordinary prose often mistakes. */
export function correctTags(tokens: Token[]): Token[] {
  tokens.forEach((token, index) => {
    // "Back to School Night"
    const opensName = token.text === 'Back' && isCapitalised(tokens[index + 2]);
    token.tag = opensName ? 'PROPN' : tagOfSmallWord(token, tokens[index - 1], tokens[index + 1]);
  });
  const lacksVerb = /\.$/.test(tokens.at(-1)?.text ?? '') && !tokens.some(({ tag }) => tag === 'AUX');
  const nameLength = lengthOfOpeningName(tokens);
  let previous: Token | undefined;
  let hasVerb = false;
  tokens.forEach((token, index) => {
    const { word } = token;
    const place = {
      token,
      word,
      previous,
      follows: previous?.word ?? '',
      next: tokens[index + 1],
      afterNext: tokens[index + 2],
      hasVerb,
      lacksVerb,
      isInName: index < nameLength,
      isInList: continuesList(tokens, index),
    };
    if (OPEN_CLASS.includes(token.tag) && word !== 'due')
      token.tag = RULES.find(([, applies]) => applies(place))?.[0] ?? token.tag;
    if (token.tag !== 'ADV' || COURTESIES.has(word)) previous = token;
    hasVerb =
      is(token, 'VERB', 'AUX') ||
      (hasVerb && !is(token, 'PUNCT', 'CCONJ', 'SCONJ') && !/^(?:so|that|when|as|sure|ensure)$/.test(word));
  });
  return tokens;
}

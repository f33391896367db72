import { isPast, type Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  headOf,
  is,
  isFamily,
  isPerson,
  isSchool,
  isVerb,
  says,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { NEGATIONS, verbs } from '../grammar/vocabulary.ts';
import { thingsFrom } from './things.ts';

/** Things that are asked for. A request that is not `plain` counts only in the paragraph of its event. */
export interface Request {
  things: string[];
  isPlain: boolean;
}

/** Whatever a family does these to is a thing to get ready. */
const HANDS_OVER = verbs(
  'bring wear pack send return submit pay donate byo remember forget need require contribute hand',
);
const CARRIES = verbs('supply lend carry want add');
/** These hand something over only when they are asked for. */
const MAY_HAND_OVER =
  verbs(`have has take put pop tuck toss slip grab drop turn provide prepare choose pick find dig root rustle save
  collect gather include apply complete sign fill label decorate enclose spare hunt track think rinse wash`);
/** A family may be asked to do these to something without having to bring it. */
const HANDS_NOTHING =
  verbs(`be call phone ring contact email text ask tell let see look watch read hear listen visit join attend enjoy meet
  book reserve order register note check keep leave allow expect talk discuss practise practice learn try use follow give win receive earn
  become buy purchase support celebrate explore experience consider arrange plan set start play sing perform eat imagine mark come go do stay write spend`);
/** After these, what matters follows "in" or "with": "come in wellies", "send your child with a hat". */
const TURNS_UP = verbs(
  'come arrive dress turn send sent put bundle wrap equip arm outfit kit provide entrust return attend be meet report show',
);
const SCHOOL_WANTS =
  /(?:^| )(?:needs?|wants?|requires?|(?:would|'d) (?:\w+ )?(?:love|like|appreciate|welcome)|(?:ask|asking|appealing|grateful|glad) (?:for|of)|to borrow|request(?:ing)?|collect(?:ing)?|accepting|short of|(?:must|have to|need to|like to|grateful to) (?:have|receive))$/;
const IS_ASKED =
  /\b(?:please|kindly|should|must|ought|could|can|may|might|would|needs? to|(?:is|are|has|have) to|ask\w*|invite\w*|encourag\w*|request\w*|expect\w*|remind\w*|requir\w*|advis\w*|welcome to|d (?:like|love)|hoping|sure|ensure|suggest|recommend|see)\b/;
const IS_INDEFINITE = /^(?:an?|some|something|\d+|one|two|three|four|five|six)$/;

const NONE: Request = { things: [], isPlain: false };
const plain = (things: string[]): Request => ({ things, isPlain: true });
const implied = (things: string[]): Request => ({ things, isPlain: false });

/** The words that set the mood of a verb, those of the clause that it carries on included. */
const leadUp = ({ continues, tokens }: Clause, end: number): string =>
  `${continues ? leadUp(continues, continues.verb + 4) : ''} ${wordsOf(tokens.slice(0, end))}`;

function isNegated(clause: Clause, verb: number): boolean {
  const before = [
    ...(clause.link === 'or' ? (clause.continues?.tokens ?? []) : []),
    ...clause.tokens.slice(0, verb + 1),
  ];
  const isDenied = before.some(
    ({ word }) => NEGATIONS.has(word) || /^(?:avoid|refrain|without|instead)$/.test(word),
  );
  return isDenied !== (before.some(({ word }) => word === 'forget') || /\bwhy not\b/.test(wordsOf(before)));
}

/** Whether the family does the verb: they are the last people named before it, or its subject, or it is a command. */
function isFamilyDoing({ tokens, subject, verb: finite }: Clause, verb: number): boolean {
  const head = headOf(subject);
  if (says(tokens[verb - 1], /^(?:we|i)$/)) return false;
  if (subject.length === 0 || tokens.slice(Math.max(finite, 0), verb).some(isFamily)) return true;
  if (
    isFamily(head) ||
    isFamily(subject[0]) ||
    (isFamily(subject.at(-1)) && subject.some(({ word }) => word === 'and')) ||
    isSchool(head)
  )
    return !isSchool(head);
  const isObliged =
    says(head, /s$/) &&
    /^(?:should|must|(?:will )?need (?!to be)|are (?:asked|to|invited))/.test(wordsOf(tokens.slice(finite)));
  return (
    isObliged ||
    /^your \w+ is to\b/.test(wordsOf(tokens)) ||
    /\b(?:remember|forget|sure|idea|essential|important|necessary|advisable|helpful|wise|best) to$/.test(
      wordsOf(tokens.slice(0, verb)),
    )
  );
}

/** Steps over "your child" and "to school" to the thing itself. */
function afterPeopleAndPlaces(tokens: readonly Token[]): Token[] {
  let index = 0;
  for (;;) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    const isDetour =
      says(token, /^(?:to|at|into|on)$/) ||
      (says(token, /^with$/) && says(next, /^(?:you|them)$/)) ||
      (says(token, /^in(?:side)?$/) && says(next, /^the$/));
    const start = index + Number(isDetour);
    const end = Math.max(
      endOfNounPhrase(tokens, start),
      start + Number(is(tokens[start], 'PRON', 'DATE', 'TIME')),
    );
    if (
      says(token, /^(?:up|out|along|dressed|armed|equipped|prepared|ready|,)$/) ||
      is(token, 'DATE', 'TIME', 'ADV')
    )
      index++;
    else if (
      end > start &&
      (isDetour ||
        isPerson(tokens[end - 1]) ||
        (isFamily(tokens[end - 1]) && says(tokens[end], /^(?:in|with|to)$/)))
    )
      index = end;
    else return tokens.slice(index);
  }
}

/** "Come in pyjamas", "arrive with a torch", "dress as a pirate". */
function turnedUpIn(verb: string, rest: Token[], isAsked: boolean): string[] {
  const [preposition, first] = rest;
  if (says(preposition, /^as$/) && /^(?:dress|com|arriv)/.test(verb))
    return thingsFrom(rest.slice(1), true)
      .slice(0, 1)
      .map((role) => `${role} costume`);
  const isPlace = is(first, 'PROPN', 'WHO', 'TIME') || (says(first, /^the$/) && !/^dress/.test(verb));
  const isWorn = says(preposition, /^in$/) && !isPlace && (isAsked || !/^(?:be|meet|return)/.test(verb));
  const isCarried = says(preposition, /^with$/) && (isAsked || /^(?:com|arriv|arm|equip)/.test(verb));
  return isWorn || isCarried ? thingsFrom(rest.slice(1)) : [];
}

function objectsOf(clause: Clause, verb: number): Request {
  const word = clause.tokens[verb]?.word ?? '';
  const after = clause.tokens.slice(verb + 1);
  const isAside =
    clause.subject.length === 0 && clause.verb < 0 && /ing$/.test(word) && !/^(?:wear|bring)/.test(word);
  if (isAside || isNegated(clause, verb) || (says(after[0], /^to$/) && isVerb(after[1]))) return NONE;
  if (!isFamilyDoing(clause, verb) || (word === 'be' && !isFamily(headOf(clause.subject)))) {
    const skip = Number(says(after[0], /^(?:for|of)$/));
    const isWanted =
      SCHOOL_WANTS.test(wordsOf(clause.tokens.slice(0, verb + 1 + skip))) && clause.subject.length > 0;
    return isWanted ? implied(thingsFrom(after.slice(skip))) : NONE;
  }
  const isAsked =
    (clause.subject.length === 0 && clause.verb >= 0) ||
    IS_ASKED.test(leadUp(clause, verb + 1)) ||
    (word === 'provide' && says(clause.subject[0], /^you$/));
  const rest = afterPeopleAndPlaces(
    after.slice(Number(/^(?:hand|turn)/.test(word) && says(after[0], /^in$/))),
  );
  const worn =
    TURNS_UP.has(word) && !/^(?:wrapping|showing)$/.test(word) ? turnedUpIn(word, rest, isAsked) : [];
  if (worn.length > 0) return plain(worn);
  if (
    /(?<!from )\bhome\b(?! baking| reader| learning)/.test(wordsOf(after.slice(0, 5))) &&
    /^(?:bring|send|tak)/.test(word)
  )
    return NONE;
  // "They could do with a coat"
  const coulds = /\bcould (?:do with|use)$/.exec(
    wordsOf(clause.tokens.slice(0, verb + 1 + Number(word === 'do'))),
  );
  if (coulds) return implied(thingsFrom(after.slice(Number(word === 'do'))));
  if (/^ha[sv]/.test(word) && isVerb(after[0]) && !is(after[1], 'NOUN')) return NONE;
  if (HANDS_OVER.has(word)) return plain(thingsFrom(rest));
  const isBare =
    !/ing$/.test(word) ||
    /\b(?:mind|by|start|be)\b/.test(wordsOf(clause.tokens.slice(Math.max(0, verb - 1), verb)));
  if (!isBare) return NONE;
  if (CARRIES.has(word) || (isAsked && MAY_HAND_OVER.has(word)))
    return {
      things: thingsFrom(rest),
      isPlain:
        (isAsked || CARRIES.has(word)) &&
        (/\b(?:please|should|must|ought|to)\b/.test(wordsOf(clause.tokens.slice(0, verb))) ||
          clause.subject.length === 0) &&
        /^(?:ha[sv]|provid|suppl|prepar|carr|pop|turn)/.test(word),
    };
  if (!isAsked || HANDS_NOTHING.has(word) || is(clause.tokens[verb], 'AUX')) return NONE;
  // "Raid the cupboard for a pan", "load the car with a bike"
  const isHeld = (token: Token, index: number): boolean =>
    index > 0 && says(token, /^(?:for|with)$/) && !says(rest[0], IS_INDEFINITE);
  const sought = rest.slice(rest.slice(0, 5).findIndex(isHeld) + 1);
  return says(sought[0], IS_INDEFINITE) ? implied(thingsFrom(sought)) : NONE;
}

/** What a clause asks a family to bring, wear, pay or hand in, by a verb and its object. */
export function requestsIn(clause: Clause): Request[] {
  // "It would help if every child had a pencil"
  const isWished =
    clause.link === 'if' &&
    isFamily(headOf(clause.subject)) &&
    says(clause.tokens[clause.verb], /^(?:had|brought|wore)$/);
  if (isWished) return [implied(thingsFrom(clause.tokens.slice(clause.verb + 1)))];
  // "Make sure a towel goes in the bag"
  const ensured = clause.tokens.findIndex(
    (token, index) => says(token, /^(?:sure|ensure)$/) && says(clause.tokens[index + 1], /^(?:an?|some)$/),
  );
  if (ensured >= 0) return [implied(thingsFrom(clause.tokens.slice(ensured + 1)))];
  if (isPast(clause) || /^(?:unless|because|although|who|when|whether)$/.test(clause.link)) return [];
  if (clause.link === 'if' && !/\b(?:could|can|would)\b/.test(leadUp(clause, clause.verb + 1))) {
    // "If you have an old brush going spare, ..."
    const spare =
      /^you have (?:an?|any|some) (?:old|spare|extra|unused)|^you have .*\b(?:spare|at home)$/.test(
        wordsOf(clause.tokens),
      )
        ? thingsFrom(clause.tokens.slice(2))
        : [];
    return spare.length > 0 ? [implied(spare)] : [];
  }
  return clause.tokens
    .map((token, index) =>
      isVerb(token) || says(token, /^(?:grateful|glad|short|armed|dressed)$/)
        ? objectsOf(clause, index)
        : NONE,
    )
    .filter(({ things }) => things.length > 0);
}

import { isPast, type Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  headOf,
  is,
  isFamily,
  isSchool,
  isVerb,
  says,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { NEGATIONS, verbs } from '../grammar/vocabulary.ts';
import { thingsFrom } from './things.ts';

/** Whatever a family does these to is a thing to get ready. */
const HANDS_OVER = verbs(
  'bring wear pack send return submit pay donate byo remember forget need require supply contribute lend hand',
);
/** These hand something over only when they are asked for. */
const MAY_HAND_OVER =
  verbs(`have has take carry put pop tuck toss slip grab drop turn provide prepare choose pick find dig root
  rustle save collect gather include add want apply complete sign fill get buy purchase share label decorate enclose`);
/** After these, what matters follows "in" or "with": "come in wellies", "send your child with a hat". */
const TURNS_UP = verbs(
  'come arrive dress turn send sent put bundle wrap equip arm outfit provide entrust return attend be meet report show',
);
const SCHOOL_WANTS =
  /\b(?:need|require|(?:would|'d) (?:\w+ )?(?:love|like|appreciate|welcome)|(?:ask|asking|looking|appealing|grateful) for|requesting|request|collecting|accepting|short of|(?:must|to) (?:have|receive))$/;
const IS_ASKED =
  /\b(?:please|kindly|should|must|ought|could|can|may|might|needs? to|(?:is|are|has|have) to|ask\w*|invite\w*|encourag\w*|request\w*|expect\w*|remind\w*|requir\w*|advis\w*|welcome to|(?:would|'d) (?:like|love|you)|hoping|sure|ensure|will want|'ll want)\b/;
const IS_WANTED =
  /^(?:(?:is|are|will|would|'ll|be|also|all|very|much|most|really|strongly|highly|greatly|definitely|still|now|always) )*(?:required|needed|necessary|essential|compulsory|mandatory|a must|recommended|advis(?:ed|able)|appreciated|encouraged|requested|useful|helpful|handy|best|ideal|a good idea|sensible|due|payable|outstanding|come in handy|they need|you need|the \w+ needs?)\b/;
const IS_HANDED_OVER =
  /^(?!(?:will|'ll) be (?:sent|brought|paid))(?:(?:should|must|needs?|has|have|is|are|can|may|will|to|also|all) )*(?:be )?(?:\w+ and )?(?:worn|brought|packed|sent(?! home| out)|returned|submitted|handed(?! out)|turned in|paid|completed|signed|received|posted in|dropped off|reach|come back|back|in by|with us)\b/;
const FOR_THE_BAG =
  /\b(?:bag|backpack|schoolbag|rucksack|along|from home|that (?:day|morning)|to (?:school|class)|with them)\b/;

const leadUp = (clause: Clause, end: number): string =>
  `${clause.continues ? leadUp(clause.continues, clause.continues.verb + 3) : ''} ${wordsOf(clause.tokens.slice(0, end))}`;

function isNegated(clause: Clause, verb: number): boolean {
  const before = [
    ...(clause.link === 'or' ? (clause.continues?.tokens ?? []) : []),
    ...clause.tokens.slice(0, verb),
  ];
  const forgets = before.some(({ word }) => word === 'forget') || says(clause.tokens[verb], /^forget$/);
  return (
    before.some(({ word }) => NEGATIONS.has(word) || /^(?:avoid|refrain|without|instead)$/.test(word)) !==
    forgets
  );
}

/** Who does the verb: the last people named before it, or else the subject. */
function doerOf({ tokens, subject, verb: finite }: Clause, verb: number): 'family' | 'school' | 'other' {
  if (tokens.slice(Math.max(finite, 0), verb).some(isFamily) || subject.length === 0) return 'family';
  const head = headOf(subject);
  if (isFamily(head) || isFamily(subject[0])) return 'family';
  if (isSchool(head)) return 'school';
  const isObliged =
    says(head, /s$/) &&
    /^(?:should|must|(?:will )?need|are (?:asked|to|invited))/.test(wordsOf(tokens.slice(finite)));
  return isObliged ||
    /\b(?:so|remember|forget|sure|idea|essential|important) to$/.test(wordsOf(tokens.slice(0, verb)))
    ? 'family'
    : 'other';
}

/** Steps over "your child" and "to school" to the thing itself. */
function afterPeopleAndPlaces(tokens: readonly Token[]): Token[] {
  let index = 0;
  for (;;) {
    const isDetour =
      says(tokens[index], /^(?:to|at|into|on)$/) ||
      (says(tokens[index], /^with$/) && says(tokens[index + 1], /^(?:you|them)$/));
    const start = index + Number(isDetour);
    const end = Math.max(
      endOfNounPhrase(tokens, start),
      start + Number(is(tokens[start], 'PRON', 'DATE', 'TIME')),
    );
    if (
      says(tokens[index], /^(?:up|along|dressed|prepared|ready|,)$/) ||
      is(tokens[index], 'DATE', 'TIME', 'ADV')
    )
      index++;
    else if (end > start && (isDetour || isFamily(tokens[end - 1]))) index = end;
    else return tokens.slice(index);
  }
}

function objectsOf(clause: Clause, verb: number): string[] {
  const { word } = clause.tokens[verb] as Token;
  const after = clause.tokens.slice(verb + 1);
  const doer = doerOf(clause, verb);
  if (isNegated(clause, verb) || /\b(?:at|stay|go|take) home\b/.test(wordsOf(after.slice(0, 1)))) return [];
  if (doer !== 'family') {
    const span = Number(says(after[0], /^(?:for|of)$/));
    return doer === 'school' && SCHOOL_WANTS.test(wordsOf(clause.tokens.slice(0, verb + 1 + span)))
      ? thingsFrom(after.slice(span))
      : [];
  }
  const isCommand = clause.subject.length === 0 && clause.verb >= 0;
  const isAsked = isCommand || IS_ASKED.test(leadUp(clause, verb + 1));
  const rest = afterPeopleAndPlaces(after);
  const isWorn =
    says(rest[0], /^in$/) &&
    !says(rest[1], /^the$/) &&
    !is(rest[1], 'PROPN') &&
    /^(?:com|arriv|dress|send|sent|put|bundl|wrap|turn|attend)/.test(word);
  const isCarried = says(rest[0], /^with$/) && (isAsked || /^(?:com|arriv|arm)/.test(word));
  if (TURNS_UP.has(word) && (isWorn || isCarried)) return thingsFrom(rest.slice(1));
  if (/^dress/.test(word) && says(rest[0], /^as$/))
    return thingsFrom(rest.slice(1)).map((role) => `${role} costume`);
  if (says(after[0], /^to$/) && isVerb(after[1])) return [];
  if (
    /^(?:bring|send|take)/.test(word) &&
    after
      .slice(0, 5)
      .some(
        (token, at) =>
          token.word === 'home' && !says(after[at - 1], /^from$/) && !is(after[at + 1], 'NOUN', 'VERB'),
      )
  )
    return [];
  if (HANDS_OVER.has(word) || (isAsked && MAY_HAND_OVER.has(word))) return thingsFrom(rest);
  return isAsked && FOR_THE_BAG.test(wordsOf(after)) && says(after[0], /^(?:an?|some|one|two|\d+)$/)
    ? thingsFrom(after)
    : [];
}

/** "Wellies are essential", "Forms must be returned", "Packed lunch needed", "An old vest, please". */
function wantedSubjects({ tokens, verb, subject }: Clause): string[] {
  const start =
    verb >= 0
      ? verb
      : tokens.findIndex(
          (token, index) =>
            index > 0 && says(token, /^(?:needed|required|essential|due|to|please|daily|recommended)$/),
        );
  if (start < 0) return [];
  const things = verb >= 0 ? subject : tokens.slice(0, start);
  const predicate = wordsOf(tokens.slice(start));
  if (
    /^all (?:\w+ ){1,3}needs?$/.test(wordsOf(tokens.slice(0, start + 1))) &&
    says(tokens[start + 1], /^(?:is|are)$/)
  )
    return thingsFrom(tokens.slice(start + 2));
  const isWanted =
    IS_WANTED.test(predicate) ||
    IS_HANDED_OVER.test(predicate) ||
    (verb < 0 && /^(?:please|daily)$/.test(predicate));
  const isExcuse = /\bdue to\b/.test(predicate) || things.some(({ word }) => NEGATIONS.has(word));
  return isWanted && !isExcuse
    ? thingsFrom(things.slice(Number(says(things[0], /^(?:this|these)$/) && says(things[1], /^and$/)) * 2))
    : [];
}

/** What a clause asks a family to bring, wear, pay or hand in. */
export function thingsAskedIn(clause: Clause): string[] {
  if (isPast(clause) || /^(?:unless|because|although|who|when|whether)$/.test(clause.link)) return [];
  if (clause.link === 'if' && !/\b(?:could|can|would)\b/.test(leadUp(clause, clause.verb + 1))) return [];
  const objects = clause.tokens.flatMap((token, index) =>
    isVerb(token) || says(token, /^(?:grateful|short)$/) ? objectsOf(clause, index) : [],
  );
  return objects.length > 0 ? objects : wantedSubjects(clause);
}

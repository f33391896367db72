/** What a verb and the words after it ask a family for. */
import type { Clause } from '../grammar/clauses.ts';
import {
  endOfNounPhrase,
  headOf,
  is,
  isFamily,
  isPerson,
  isVerb,
  says,
  wordsOf,
} from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { verbs } from '../grammar/vocabulary.ts';
import { anyOf } from '../spans.ts';
import { isAsked, isFamilyDoing, isNegated } from './doers.ts';
import { implied, NOTHING, plain, type Request } from './request.ts';
import { thingsFrom, thingsWornAndCarried } from './things.ts';

/** Whatever a family does these to is a thing to get ready. */
const HANDS_OVER = verbs(
  'bring wear pack send return submit pay donate byo settle remember forget need require contribute hand',
);
const CARRIES = verbs('supply lend carry want add');
/** These hand something over only when they are asked for. */
const MAY_HAND_OVER =
  verbs(`have has take put pop tuck toss slip grab drop turn provide prepare choose pick find dig root rustle save
  collect gather write include apply complete sign fill label decorate enclose spare hunt track think rinse wash`);
/** A family may be asked to do these to something without having to bring it. */
const HANDS_NOTHING =
  verbs(`be call phone ring contact email text ask tell let see look watch read hear listen visit join attend enjoy meet
  book reserve order register note check keep leave allow expect talk discuss practise practice learn try use follow give win receive earn
  become buy purchase support celebrate explore experience consider arrange plan set start play sing perform eat imagine mark come go do stay spend`);
/** After these, what matters follows "in" or "with": "come in wellies", "send your child with a hat". */
const TURNS_UP = verbs(
  'come arrive dress turn send sent put bundle wrap equip arm outfit kit provide entrust return attend be meet report show',
);
const SCHOOL_WANTS = anyOf(
  /\b(?:needs?|wants?|requires?|recommend|suggest|advise|request(?:ing)?|collect(?:ing)?|accepting)$/,
  /(?:\bwould|'d) (?:\w+ )?(?:love|like|appreciate|welcome)$/,
  /\b(?:ask|asking|appealing|grateful|glad|hoping|short) (?:for|of)$/,
  /(?:\bare after|'re after|\bto borrow|\bcould use)$/,
  /\b(?:must|have to|need to|like to|grateful to) (?:have|receive)$/,
);
const IS_INDEFINITE = /^(?:an?|some|something|\d+|one|two|three|four|five|six)$/;
const GOES_HOME = /(?<!from )\bhome\b(?! baking| reader| learning)/;
const AT_SCHOOL =
  /\b(?:at|in) (?:the |their |your child's )?(?:school|cent(?:re|er)|nursery|office|bag|backpack|cubby)\b/;

/** Steps over "your child" and "to school" to the thing itself. */
function afterPeopleAndPlaces(tokens: readonly Token[]): Token[] {
  let index = 0;
  for (;;) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    const isDetour =
      (says(token, /^(?:to|at|into|on)$/) && !is(next, 'MONEY')) ||
      (says(token, /^(?:for|by)$/) && is(next, 'TIME')) ||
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
function turnedUpIn(verb: string, [preposition, ...rest]: Token[], isWanted: boolean): string[] {
  if (says(preposition, /^as$/) && /^(?:dress|com|arriv)/.test(verb))
    return thingsFrom(rest, true)
      .slice(0, 1)
      .map((role) => `${role} costume`);
  const [first, head] = [rest[0], headOf(rest)];
  const isName =
    (is(head, 'PROPN') && !says(head, /-/) && !is(first, 'DET')) || (is(first, 'PROPN') && is(head, 'NUM'));
  const isPlace =
    isName ||
    says(head, /^envelope$/) ||
    is(first, 'WHO', 'TIME') ||
    (says(first, /^the$/) && !/^dress/.test(verb));
  const isWorn = says(preposition, /^in$/) && !isPlace && (isWanted || !/^(?:be|meet|return)/.test(verb));
  const isCarried =
    says(preposition, /^with$/) &&
    !(is(head, 'PROPN') && says(first, /^the$/)) &&
    (isWanted || /^(?:com|arriv|arm|equip)/.test(verb));
  return isWorn || isCarried ? thingsWornAndCarried(rest) : [];
}

/** "We are collecting boxes", "we ask each family for a plate". */
function wantedBySchool({ tokens, subject }: Clause, verb: number): Request {
  const after = tokens.slice(verb + 1);
  const rest = says(tokens[verb], /^ask/) ? afterPeopleAndPlaces(after) : after;
  const link = rest.slice(0, Number(says(rest[0], /^(?:for|of|after)$/)));
  const isWanted = subject.length > 0 && SCHOOL_WANTS.test(wordsOf([...tokens.slice(0, verb + 1), ...link]));
  return isWanted ? implied(thingsFrom(rest.slice(link.length))) : NOTHING;
}

/** With a verb that we do not know, only something indefinite counts: "Raid the cupboard for a pan". */
function soughtIn(rest: Token[]): Request {
  const isHeld = (token: Token, index: number): boolean =>
    index > 0 && says(token, /^(?:for|with)$/) && !says(rest[0], IS_INDEFINITE);
  const sought = rest.slice(rest.slice(0, 5).findIndex(isHeld) + 1);
  return says(sought[0], IS_INDEFINITE) ? implied(thingsFrom(sought)) : NOTHING;
}

/** The verb's own object, where the verb hands it over. */
function handedOver(clause: Clause, verb: number, rest: Token[]): Request {
  const { tokens, subject } = clause;
  const word = tokens[verb]?.word ?? '';
  const before = wordsOf(tokens.slice(0, verb));
  if (HANDS_OVER.has(word)) return plain(thingsFrom(rest));
  if (/ing$/.test(word) && !/\b(?:mind|by|start|be)$/.test(before)) return NOTHING;
  if (!isAsked(clause, verb) && !CARRIES.has(word)) return NOTHING;
  if (CARRIES.has(word) || MAY_HAND_OVER.has(word)) {
    const isTold = subject.length === 0 || /\b(?:please|should|must|ought|to)\b/.test(before);
    return {
      things: thingsFrom(rest),
      isPlain: isTold && /^(?:ha[sv]|provid|suppl|prepar|carr|pop|turn)/.test(word),
    };
  }
  // "Keep a towel at the centre"
  if (/^(?:keep|leave)$/.test(word) && AT_SCHOOL.test(wordsOf(rest))) return implied(thingsFrom(rest));
  return HANDS_NOTHING.has(word) || is(tokens[verb], 'AUX') ? NOTHING : soughtIn(rest);
}

function askedOfFamily(clause: Clause, verb: number): Request {
  const word = clause.tokens[verb]?.word ?? '';
  const after = clause.tokens.slice(verb + 1);
  const comesHome = /^(?:bring|send|tak|com)/.test(word) && GOES_HOME.test(wordsOf(after.slice(0, 5)));
  const hasParticle = /^(?:hand|turn|fill)/.test(word) && says(after[0], /^in$/);
  const rest = afterPeopleAndPlaces(after.slice(Number(hasParticle)));
  const turnsUp = TURNS_UP.has(word) && !/^(?:wrapping|showing)$/.test(word) && !says(after[0], /^home$/);
  const worn = turnsUp ? turnedUpIn(word, rest, isAsked(clause, verb)) : [];
  if (worn.length > 0) return plain(worn);
  const isAuxiliary = /^ha[sv]/.test(word) && isVerb(after[0]) && !is(after[1], 'NOUN');
  if (comesHome || isAuxiliary) return NOTHING;
  // "They could do with a coat"
  const lead = wordsOf(clause.tokens.slice(0, verb + 1 + Number(word === 'do')));
  if (/\bcould (?:do with|use)$/.test(lead)) return implied(thingsFrom(after.slice(Number(word === 'do'))));
  return handedOver(clause, verb, rest);
}

export function objectsOf(clause: Clause, verb: number): Request {
  const { tokens, subject } = clause;
  const word = tokens[verb]?.word ?? '';
  const isAside =
    subject.length === 0 && clause.verb < 0 && /ing$/.test(word) && !/^(?:wear|bring)/.test(word);
  const leadsToVerb = says(tokens[verb + 1], /^to$/) && isVerb(tokens[verb + 2]);
  if (isAside || leadsToVerb || isNegated(clause, verb)) return NOTHING;
  const isSchools =
    !isFamilyDoing(clause, verb) ||
    /^(?:grateful|glad)$/.test(word) ||
    (word === 'be' && !isFamily(headOf(subject)));
  return isSchools ? wantedBySchool(clause, verb) : askedOfFamily(clause, verb);
}

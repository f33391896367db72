import { isPast, type Clause } from '../grammar/clauses.ts';
import { is, isNoun, phraseAt, says, tokensAfter, wordsOf } from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { NEGATIONS } from '../grammar/vocabulary.ts';
import { anyOf } from '../spans.ts';
import { implied, plain, type Request } from './request.ts';
import { labelOf, thingsFrom } from './things.ts';

const HEDGES =
  /^(?:(?:is|are|will|would|'ll|might|may|be|also|all|very|much|most|the|only things?|still|now|always|both|therefore|\w+ly) ){0,6}/;
const MOOD =
  /^(?:(?:should|must|needs?|has|have|is|are|can|could|may|to|also|all) ){1,5}(?:be )?(?:(?:\w+ ){1,3}and )?/;

/** Any of the wordings, straight after the lead. */
const after = (lead: RegExp, ...wordings: RegExp[]): RegExp =>
  new RegExp(`${lead.source}(?:${anyOf(...wordings).source})`);

const IS_NEEDED = after(
  HEDGES,
  /required|needed|wanted|necessary|essential|compulsory|mandatory|non-negotiable|vital|a must|at the ready/,
  /recommended|advis(?:ed|able)|requested|\w+ to (?:wear|bring)|(?:\w+ ){1,2}needs?$/,
  /due(?! to (?!m[rsi]|your|the office))|payable|outstanding/,
);
const IS_WELCOME = after(
  HEDGES,
  /(?:appreciated|encouraged|suggested|preferred|received|(?<=(?:very|most|would be|ly) )welcomed?(?! to))\b/,
  /(?:useful|helpful|handy|best|ideal|perfect|plenty|sensible|wise|great|lovely|wonderful)\b/,
  /(?:a (?:good|sensible) idea|a help|the dress code|the order of the day|the (?:way to )?go|come in (?:handy|useful))\b/,
  /(?:keep|save|protect) (?:them|their)\b/,
);
const IS_HANDED_OVER = anyOf(
  after(
    MOOD,
    /(?:worn|brought|packed|sent(?! home| out)|dropped|left(?= (?:at|in) (?!home))|delivered)\b/,
    /(?:returned|submitted|handed(?! out)|(?:turned|checked|posted) in|paid|deposited|transferred|completed|signed)\b/,
    /(?:arrive(?= that| in a)|reach|come (?:back|in|to school)|(?<=be )(?:back|in|with|received|on file))\b/,
  ),
  /^(?:needs? (?:returning|handing|paying)|(?:falls?|becomes?) due|(?:come|go)e?s? (?:back|to school)\b)/,
);
const SAYS_WHAT_TO_BRING = anyOf(
  /^(?:all|what) (?:\S+ ){1,5}(?:needs?|requires?|bring)(?: from \w+)?$|\bonly thing(?: \w+){1,4}$/,
  /\b(?:attire|belongings|supplies|materials|preparations|things to bring|dress code|dress|uniform|outfit|kit)$/,
  /\b(?:admission|entry|entry fee|price of \w+)$/,
);

/** "All they need is a pencil", "Admission is $2". */
function complementIn({ tokens }: Clause): string[] {
  const copula = tokens.findIndex(
    (token, index) =>
      says(token, /^(?:is|are|be|costs)$/) &&
      SAYS_WHAT_TO_BRING.test(wordsOf(tokens.slice(0, index)).replace(/ will$| for \w+(?: \w+){0,2}$/, '')),
  );
  const rest = tokens.slice(copula + 1);
  const namesNothing = copula < 0 || says(rest[0], /^(?:free|optional|required|compulsory|essential)$/);
  return namesNothing ? [] : thingsFrom(rest.slice(Number(says(rest[0], /^by$/))));
}

/** Where what is said of the thing begins. A note may do without a verb: "Hats essential". */
const startOfPredicate = ({ tokens, verb }: Clause): number =>
  verb >= 0
    ? verb
    : tokens.findIndex(
        (token, index) =>
          (index > 0 &&
            says(
              token,
              /^(?:wanted|needed|required|essential|recommended|encouraged|due|please|daily|gratefully)$/,
            )) ||
          /^(?:to be|at the ready)\b/.test(wordsOf(tokens.slice(index, index + 3))),
      );

function thingsInSubject(subject: Token[], verb: Token | undefined): string[] {
  const first = subject.findIndex(
    (token, index) =>
      !is(token, 'DATE', 'TIME', 'PUNCT', 'CCONJ') &&
      !(index === 0 && says(token, /^(?:this|these)$/) && says(subject[1], /^and$/)),
  );
  // The verb is singular, so "the arts and crafts money" is one thing.
  const isOne =
    says(verb, /^(?:is|has|needs)$/) && says(subject[first + 2], /^(?:and|&)$/) && isNoun(subject[first + 3]);
  return (isOne ? [labelOf(subject)] : thingsFrom(subject.slice(first))).filter(
    (thing) => !/^\w+ing$/.test(thing),
  );
}

/** A clause whose subject is the thing: "Wellies are essential", "Forms must be returned", "An old vest, please". */
export function needIn(clause: Clause, isDenied: boolean): Request[] {
  const { tokens, verb, subject } = clause;
  const lacked = isDenied ? thingsFrom(tokensAfter(tokens, /\bwithout\b/)) : [];
  const paidOnTheDay =
    /\b(?:on the (?:day|night)|(?:at|on) the (?:door|gate))\b/.test(wordsOf(tokens)) &&
    !tokens.some((token) => is(token, 'DATE') || token.word === 'or')
      ? tokens.filter((token) => is(token, 'MONEY')).map(({ text }) => text)
      : [];
  const stated = [lacked, complementIn(clause), paidOnTheDay.slice(0, 1)].find(({ length }) => length > 0);
  if (stated) return [plain(stated)];

  const start = startOfPredicate(clause);
  const named = verb >= 0 ? subject : tokens.slice(0, Math.max(0, start));
  if (isPast(clause) || named.length === 0 || named.some(({ word }) => NEGATIONS.has(word))) return [];
  const things = thingsInSubject(named, tokens[verb]);
  const mood =
    clause.link === 'and' && clause.continues?.tokens.some(({ word }) => word === 'be') ? 'must be ' : '';
  const predicate = mood + wordsOf(tokens.slice(start)).replace(/ , (?:\w+ ){1,2},/, '');
  if (
    IS_NEEDED.test(predicate) ||
    IS_HANDED_OVER.test(predicate) ||
    (/^(?:please|daily)(?: , please)?$/.test(predicate) && clause.link !== '(')
  )
    return [
      plain([...things, ...thingsFrom(tokensAfter(tokens.slice(start), /, plus\b|\bworn ,? ?with\b/))]),
    ];
  // "An old towel would save the car seats": a thing that is only supposed is a thing to bring.
  const isSupposed =
    says(named[0], /^(?:an?|some)$/) &&
    /^(?:would|might|will (?:help|make|keep|do|come in|save)|makes|helps|keeps|works)\b/.test(predicate);
  const isThing = phraseAt(named, 0).some(isNoun) && !says(named[0], /-made$/);
  return isThing && (isSupposed || IS_WELCOME.test(predicate)) ? [implied(things)] : [];
}

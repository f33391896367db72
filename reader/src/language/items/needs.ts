import { isPast, type Clause } from '../grammar/clauses.ts';
import { endOfNounPhrase, is, says, wordsOf } from '../grammar/phrases.ts';
import { NEGATIONS } from '../grammar/vocabulary.ts';
import type { Request } from './requests.ts';
import { labelOf, thingsFrom } from './things.ts';

const HEDGES = String.raw`(?:(?:is|are|will|would|'ll|might|may|be|also|all|very|much|most|the|really|strongly|highly|greatly|gratefully|definitely|still|now|always|both|therefore|absolutely) )*`;
const IS_NEEDED = new RegExp(
  String.raw`^${HEDGES}(?:required|needed|wanted|necessary|essential|compulsory|mandatory|non-negotiable|vital|a must|things? to (?:wear|bring)|recommended|advis(?:ed|able)|requested|due(?! to)|payable|outstanding|(?:\w+ ){1,2}needs?$)`,
);
const IS_WELCOME = new RegExp(
  String.raw`^${HEDGES}(?:appreciated|encouraged|useful|helpful|handy|best|ideal|perfect|a good idea|a help|sensible|wise|great|lovely|wonderful|the order of the day|the way to go|suggested|preferred|received|come in (?:handy|useful))\b`,
);
const IS_HANDED_OVER =
  /^(?:(?:should|must|needs?|has|have|is|are|can|could|may|to|also|all) )+(?:be )?(?:\w+ and )?(?:worn|brought|packed|sent(?! home| out)|returned|submitted|handed(?! out)|turned in|paid|deposited|transferred|completed|signed|posted in|dropped off|delivered|arrive(?= that| in a)|reach|come (?:back|in)|(?<=be )(?:back|in|with|received|on file))\b|^needs? (?:returning|handing|paying)|^(?:falls?|becomes?) due|^(?:come|go)e?s? back\b|^to be (?:returned|paid|handed|worn)/;
const SAYS_WHAT_TO_BRING =
  /^(?:all|what) (?:\S+ ){1,5}(?:needs?|requires?|bring)(?: from \w+)?$|\b(?:attire|belongings|supplies|materials|preparations|things to bring|dress code|dress|uniform|outfit|kit|admission|entry|entry fee|price of \w+|only thing(?: \w+){1,4})$/;

/** A clause whose subject is the thing: "Wellies are essential", "Forms must be returned", "An old vest, please". */
export function needIn(clause: Clause, isDenied: boolean): Request[] {
  const { tokens, verb, subject } = clause;
  const without = tokens.findIndex(({ word }) => word === 'without');
  if (without >= 0 && isDenied) return [{ things: thingsFrom(tokens.slice(without + 1)), isPlain: true }];
  const copula = tokens.findIndex(
    (token, index) =>
      says(token, /^(?:is|are|be)$/) &&
      SAYS_WHAT_TO_BRING.test(wordsOf(tokens.slice(0, index)).replace(/ will$| for (?:\w+ ?){1,3}$/, '')),
  );
  const complement =
    copula < 0 || says(tokens[copula + 1], /^(?:free|optional|required|compulsory|essential)$/)
      ? []
      : thingsFrom(tokens.slice(copula + 1));
  if (complement.length > 0) return [{ things: complement, isPlain: true }];

  const start =
    verb >= 0
      ? verb
      : tokens.findIndex(
          (token, index) =>
            (index > 0 &&
              says(token, /^(?:wanted|needed|required|essential|recommended|due|please|daily)$/)) ||
            (token.word === 'to' && tokens[index + 1]?.word === 'be'),
        );
  const named = verb >= 0 ? subject : tokens.slice(0, Math.max(0, start));
  if (isPast(clause) || named.length === 0 || named.some(({ word }) => NEGATIONS.has(word))) return [];
  const first = named.findIndex(
    (token, index) =>
      !is(token, 'DATE', 'TIME', 'PUNCT', 'CCONJ') &&
      !(index === 0 && says(token, /^(?:this|these)$/) && says(named[1], /^and$/)),
  );
  // The verb is singular, so "the arts and crafts money" is one thing.
  const isOne =
    says(tokens[verb], /^(?:is|has|needs)$/) &&
    says(named[first + 2], /^(?:and|&)$/) &&
    is(named[first + 3], 'NOUN', 'PROPN');
  const things = (isOne ? [labelOf(named)] : thingsFrom(named.slice(first))).filter(
    (thing) => !/^\w+ing$/.test(thing),
  );
  const predicate = wordsOf(tokens.slice(start)).replace(/ , (?:\w+ ){1,2},/, '');
  if (IS_NEEDED.test(predicate) || IS_HANDED_OVER.test(predicate) || /^(?:please|daily)$/.test(predicate))
    return [{ things, isPlain: true }];
  // "An old towel would save the car seats": a thing that is only supposed is a thing to bring.
  const isSupposed =
    says(named[0], /^(?:an?|some)$/) &&
    /^(?:would|might|will (?:help|make|keep|do|come|save)|makes|helps|keeps|works)\b/.test(predicate);
  const isNoun =
    named.slice(0, endOfNounPhrase(named, 0)).some((token) => is(token, 'NOUN', 'PROPN')) &&
    !says(named[0], /-made$/);
  return isNoun && (isSupposed || IS_WELCOME.test(predicate)) ? [{ things, isPlain: false }] : [];
}

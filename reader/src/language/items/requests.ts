import { isPast, type Clause } from '../grammar/clauses.ts';
import { headOf, isFamily, isVerb, says, tokensAfter, wordsOf } from '../grammar/phrases.ts';
import { leadUpTo } from './doers.ts';
import { objectsOf } from './objects.ts';
import { implied, type Request } from './request.ts';
import { thingsFrom } from './things.ts';

/** Turns of phrase that hint at whatever follows them. */
const HINTS = [
  /\b(?:sure|ensure)(?= (?:an?|some) )/,
  /^(?:do )?you have(?= (?:an?|any|some) (?:old|spare|extra|unused|empty)| .*\b(?:spare|at home|around)$)/,
  /^has any\w+ got\b/,
  /\b(?:happiest|comfortable|best) in\b/,
  /\bwish list (?:includes|is)\b/,
  /^check (?:that )?(?=.* is (?:at|in) (?:school|the))/,
  /\b(?:in (?:exchange|return) for|(?<!sale .{0,30})for(?= an? (?:\w+ )?(?:donation|contribution)))\b/,
];
const ASKS_FOR_NOTHING =
  /\b(?:in|on) (?:your|the) (?:diar|calendar)|\b(?:provided|supplied) by\b|^thank(?!sgiving)/;

function isOnlySupposed(clause: Clause): boolean {
  const isOffer =
    /\b(?:could|can|would)\b|you (?:supply|provide|bring)$/.test(leadUpTo(clause, clause.verb)) &&
    !/would like (?!to)/.test(wordsOf(clause.tokens));
  return (
    /^(?:unless|because|although|who|when|whether)$/.test(clause.link) || (clause.link === 'if' && !isOffer)
  );
}

function askedByVerbs(clause: Clause): Request[] {
  const requests: Request[] = [];
  clause.tokens.forEach((token, index) => {
    // "Bring a box to carry your plants": the second verb only gives the purpose.
    const isPurpose =
      says(clause.tokens[index - 1], /^to$/) &&
      says(clause.tokens[index + 1], /^(?:the|your|their|our|them)$/) &&
      requests.some(({ things }) => things.length > 0);
    if (!isPurpose && (isVerb(token) || says(token, /^(?:grateful|glad|short|armed|dressed)$/)))
      requests.push(objectsOf(clause, index));
  });
  return requests;
}

/** What a clause asks a family to bring, wear, pay or hand in, by a verb and its object. */
export function requestsIn(clause: Clause): Request[] {
  const { tokens, subject, verb, link } = clause;
  // "It would help if every child had a pencil"
  if (link === 'if' && isFamily(headOf(subject)) && says(tokens[verb], /^(?:had|brought|wore)$/))
    return [implied(thingsFrom(tokens.slice(verb + 1)))];
  if (isPast(clause) || ASKS_FOR_NOTHING.test(wordsOf(tokens))) return [];
  const hinted = HINTS.map((hint) => implied(thingsFrom(tokensAfter(tokens, hint))));
  const asked = isOnlySupposed(clause) ? [] : askedByVerbs(clause);
  return [...asked, ...hinted].filter(({ things }) => things.length > 0);
}

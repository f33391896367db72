/** Who does a verb, and whether they are asked to. */
import type { Clause } from '../grammar/clauses.ts';
import { headOf, isFamily, isSchool, says, wordsOf } from '../grammar/phrases.ts';
import { NEGATIONS } from '../grammar/vocabulary.ts';

const ASKS =
  /\b(?:please|kindly|should|must|ought|could|can|may|might|would|needs? to|(?:is|are|has|have) to|ask\w*|invite\w*|encourag\w*|request\w*|expect\w*|remind\w*|requir\w*|advis\w*|welcome to|d (?:like|love)|hoping|sure|ensure|suggest|recommend|see|essential|important)\b/;
const IS_OBLIGED = /^(?:should|must|(?:will )?need (?!to be)|are (?:asked|to|invited))/;
const ADVISES =
  /\b(?:(?:remember|forget|sure|idea|essential|important|necessary|advisable|helpful|wise|best) to|worth)$/;

/** The words that set the mood of a verb, those of the clause that it carries on included. */
export const leadUpTo = ({ continues, tokens }: Clause, verb: number): string =>
  `${continues ? leadUpTo(continues, continues.verb + 3) : ''} ${wordsOf(tokens.slice(0, verb + 1))}`;

export const isAsked = (clause: Clause, verb: number): boolean =>
  (clause.subject.length === 0 && clause.verb >= 0) ||
  ASKS.test(leadUpTo(clause, verb)) ||
  (says(clause.tokens[verb], /^provide$/) && says(clause.subject[0], /^you$/));

export function isNegated(clause: Clause, verb: number): boolean {
  const before = [
    ...(clause.link === 'or' ? (clause.continues?.tokens ?? []) : []),
    ...clause.tokens.slice(0, verb + 1),
  ];
  const isDenied = before.some(
    ({ word }) => NEGATIONS.has(word) || /^(?:avoid|refrain|without|instead)$/.test(word),
  );
  return isDenied !== /\b(?:forget|why not)\b/.test(wordsOf(before));
}

/** Whether the family does the verb: they are the last people named before it, or its subject, or it is a command. */
export function isFamilyDoing({ tokens, subject, verb: finite, continues }: Clause, verb: number): boolean {
  const head = headOf(subject);
  const isVisitor = says(head, /^s?he$/) && says(tokens[verb], /ing$/);
  if (isVisitor || says(tokens[verb - 1], /^(?:we|i)$/)) return false;
  if (subject.length === 0 || tokens.slice(Math.max(finite, 0), verb).some(isFamily)) return true;
  if (isSchool(head)) return false;
  const predicates = [tokens.slice(finite), continues?.tokens.slice(continues.verb) ?? []];
  return (
    isFamily(head) ||
    isFamily(subject[0]) ||
    (isFamily(subject.at(-1)) && subject.some(({ word }) => word === 'and')) ||
    (says(head, /s$|^bag$/) && predicates.some((predicate) => IS_OBLIGED.test(wordsOf(predicate)))) ||
    /^your \w+ is to\b/.test(wordsOf(tokens)) ||
    ADVISES.test(wordsOf(tokens.slice(0, verb)))
  );
}

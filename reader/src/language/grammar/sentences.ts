import { MONTH, WEEKDAY } from '../dates/names.ts';
import { recognise, type Recognised } from '../recognise.ts';
import { remembered } from '../remembered.ts';
import { clausesOf, type Clause } from './clauses.ts';
import { tokensOf, type Token } from './tokens.ts';

export interface Sentence extends Recognised {
  tokens: Token[];
  clauses: Clause[];
}

/** No sentence is this long; the limit keeps a page of unpunctuated noise quick to read. */
const UP_TO_LONGEST = /\S.{0,600}(?=\s|$)|\S{1,600}/g;
const BREAK =
  /(?<![&,]|\b(?:and|or|an?|the|of|for))\n|(?<=!) (?=[a-z])|(?<=[.!?…]["')]?) +(?=["'(*※]?[\p{Lu}\d$£€])|(?<=[a-z]{3}[.!?])(?=[A-Z][a-z]+ )| (?=※|\*{2,})/gu;
const ABBREVIATION =
  /\b(?:Mrs?|Ms|Mx|Dr|St|Mt|[FJS]r|Rev|Prof|No|Vol|Gr|Yr|Rm|Tel|Ext|Co|Ave|Rd|approx|incl|vs?|pp|e\.g|i\.e|(?<![a-zA-Z]')[A-Z])\.$/;
const SHORT_NAME = new RegExp(String.raw`(?:${MONTH}|${WEEKDAY})(?<=\.)$|\b[ap]\.m\.$|\d\.$`, 'i');
const DATE_GOES_ON = new RegExp(String.raw`^(?:\(?(?:\d|${MONTH}|${WEEKDAY}))`, 'i');

export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: gap } of text.matchAll(BREAK)) {
    const before = text.slice(Math.max(start, index - 12), index);
    const after = text.slice(index + gap.length, index + gap.length + 12);
    const goesOn = ABBREVIATION.test(before) || (SHORT_NAME.test(before) && DATE_GOES_ON.test(after));
    if (gap !== '\n' && goesOn) continue;
    sentences.push(text.slice(start, index));
    start = index + gap.length;
  }
  return [...sentences, text.slice(start)].flatMap((sentence) => sentence.trim().match(UP_TO_LONGEST) ?? []);
}

export const parse = remembered((text: string): Sentence => {
  const recognised = recognise(text);
  const tokens = tokensOf(recognised);
  return { ...recognised, tokens, clauses: clausesOf(tokens) };
});

import type { Recognised } from '../recognise.ts';
import { blankOut, byPosition, type Span } from '../spans.ts';
import { correctTags } from './corrections.ts';
import { tagWords, type PartOfSpeech } from './tagger.ts';

/** A date, a time, an audience and a sum of money are one token each. */
export type Tag = PartOfSpeech | 'DATE' | 'TIME' | 'WHO' | 'MONEY';

export interface Token extends Span {
  text: string;
  /** In lower case. */
  word: string;
  tag: Tag;
}

export const MONEY = String.raw`(?:(?:[A-Z]{0,2}[$£€¥₩₹]|\b(?:AED|[AHNSU][A-Z]D|EUR|GBP|RMB?|Rs\.?))\s?\d+(?:[.,]\d+)*|\d+(?:[.,]\d+)*(?:p|c|\s(?:won|yen|dollars?|euros?|pounds|cents|pence|yuan|baht|RMB|KRW))(?![\p{L}-]))`;
const CONTRACTION = String.raw`n't\b|'(?:ll|re|ve|d|m)\b|(?<=\b(?:[Ii]t|[Tt]hat|[Tt]here|[Hh]ere|[Ww]hat|[Ll]et|[Ss]?[Hh]e))'s\b`;
const WORD = String.raw`(?:Mrs?|Ms|Dr|St|[FJS]r)\.|(?:\p{L}\.){2,}|(?:(?!${CONTRACTION})(?:[\p{L}\p{M}\d]|(?<=[\p{L}\d])[-'/](?=[\p{L}\d])|(?<=\d)[.,](?=\d)|(?<=s)'))+`;
const TOKEN = new RegExp(`(${MONEY})|${CONTRACTION}|${WORD}|\\S`, 'gu');
const STAND_INS: Partial<Record<Tag, string>> = {
  DATE: 'Monday',
  TIME: 'noon',
  WHO: 'children',
  MONEY: 'money',
};
const IN_FULL: Partial<Record<string, string>> = {
  "n't": 'not',
  "'ll": 'will',
  "'re": 'are',
  "'ve": 'have',
  "'d": 'would',
  "'m": 'am',
  "'s": 'is',
  wo: 'will',
  ca: 'can',
  cannot: 'can',
  '&': 'and',
  '+': 'and',
  '@': 'at',
};

function split({ text, dates, times, audiences }: Recognised): Token[] {
  const token = (start: number, end: number, tag: Tag): Token => {
    const printed = text.slice(start, end);
    return { start, end, tag, text: printed, word: printed.toLowerCase() };
  };
  const mentions = [
    ...dates.map(({ start, end }) => token(start, end, 'DATE')),
    ...times.map(({ start, end }) => token(start, end, 'TIME')),
    ...audiences.filter(({ bands }) => bands.length > 0).map(({ start, end }) => token(start, end, 'WHO')),
  ];
  const others = [...blankOut(text, mentions, ' ').matchAll(TOKEN)].map((match) =>
    token(match.index, match.index + match[0].length, match[1] ? 'MONEY' : 'X'),
  );
  return [...mentions, ...others].sort(byPosition);
}

/** One plain word for each token, so that the tagger's tokens line up with ours. Capitals would only mislead it. */
function plainWord({ word, tag }: Token): string {
  if (/^\d[\d.,/]*$/.test(word) && tag === 'X') return '2';
  const letters = word
    .replace(/'s?$/, '')
    .split(/[-/]/)
    .at(-1)
    ?.replace(/[^a-z]/g, '');
  const plain =
    STAND_INS[tag] ?? IN_FULL[word] ?? (word === 'i' ? 'I' : /\w-\w/.test(word) ? 'thing' : letters);
  return plain || (/[\p{L}\d]/u.test(word) ? 'thing' : /[.!?]/.test(word) ? '.' : ',');
}

/** The words of a sentence, each with its part of speech. */
export function tokensOf(sentence: Recognised): Token[] {
  const tokens = split(sentence);
  const tags = tagWords(tokens.map(plainWord));
  return correctTags(
    tokens.map((token, index) => (token.tag === 'X' ? { ...token, tag: tags[index] ?? 'NOUN' } : token)),
  );
}

import { is, isCapitalised, isPerson, print, says, trim } from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { nouns } from '../grammar/vocabulary.ts';

export interface Title {
  text: string;
  /** A `name` stands by itself, an `activity` gains from its heading, and a `vague` title is a last resort. */
  kind: 'name' | 'activity' | 'vague';
  /** Its first word has a capital of its own, wherever it stands. */
  isProper?: boolean;
}

const MOST_WORDS = 9;
/** Words for an event that do not say which. */
const STANDS_FOR_EVENT =
  nouns(`event day week morning afternoon evening night session activity occasion celebration
  ceremony lesson visit trip outing excursion meeting show performance workshop gathering`);
/** These say no more, and do not even make a name with a word in front. */
const SAYS_NOTHING =
  nouns(`date time timing programme program fun one class deadline door gate coach bus link next final
  first last new big special main actual whole exact correct second third following detail thing reminder arrangement start
  showtime curtain pick-up pickup drop-off cut-off kick-off departure arrival return call period year let follow`);

const isLeadingFiller = (token: Token): boolean =>
  (is(token, 'PUNCT', 'CCONJ') && token.text !== '"') ||
  says(
    token,
    /^(?:'?s|the|an?|our|their|your|its|his|her|this|year's|term's|on|at|from|for|is|by|also|lastly|finally)$/,
  );
const isTrailingFiller = (token: Token): boolean =>
  (is(token, 'PUNCT', 'CCONJ', 'DET', 'AUX') && !says(token, /^[")']$/)) ||
  says(
    token,
    /^(?:on|at|from|for|by|to|of|until|till|through|since|before|with|between|during|@|starting|beginning|this|next|every|promptly|in(?<!\b(?:hand|drop) in))$/,
  );

/** "Ski Day" and "science workshop" are whole names, where "Testing" could head anything. */
export function isWholeName({ text, kind }: Title): boolean {
  const [head = '', ...before] = text
    .toLowerCase()
    .replace(/ \d{4}$/, '')
    .split(' ')
    .reverse();
  return (
    kind === 'name' &&
    before.length > 0 &&
    STANDS_FOR_EVENT.has(head) &&
    !/^(?:events|activities)$/.test(head)
  );
}

/** Capitals throughout are for posters; a calendar reads better without them. Short words may be initials. */
function calm(text: string): string {
  const shouts = /\b[A-Z]{2,}(?:[ -][A-Z']{2,})+\b|\b[A-Z]{6,}\b/g;
  return text.replace(shouts, (run) =>
    /[A-Z]{5}|\b(?:NO|DAY)\b/.test(run)
      ? run.replace(/[A-Z']+/g, (word) =>
          /^(?:OR|OF|AND|THE|TO|IN|FOR)$/.test(word)
            ? word.toLowerCase()
            : /[AEIOUY]/.test(word) && !/^(?:P[TE][AO]?|[IVX]+)$/.test(word)
              ? word.charAt(0) + word.slice(1).toLowerCase()
              : word,
        )
      : run,
  );
}

export const capitalise = (text: string): string =>
  /^[a-z][A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);

/** Cuts a long title at the last joint that leaves it short enough. */
function shorten(all: Token[]): Token[] {
  const tokens =
    all.length > MOST_WORDS ? all.filter(({ text }) => !/^(?:the|an?|our|their)$/.test(text)) : all;
  let count = 0;
  const overflow = tokens.findIndex(
    (token) => (count += is(token, 'PUNCT') ? 0 : token.text.split(' ').length) > MOST_WORDS,
  );
  if (overflow < 0) return tokens;
  const joint = tokens.findLastIndex(
    (token, index) =>
      index > 1 &&
      index <= overflow &&
      is(token, 'ADP', 'PUNCT', 'CCONJ', 'PART', 'SCONJ') &&
      !says(token, /^(?:of|\)|")$/),
  );
  return tokens.slice(0, joint < 0 ? overflow : joint);
}

export function titleFrom(tokens: readonly Token[], kind: Title['kind'], lead = ''): Title | null {
  const kept = trim(
    shorten(trim(tokens, isLeadingFiller, isTrailingFiller)),
    isLeadingFiller,
    isTrailingFiller,
  );
  const text = print(kept)
    .replace(/\s*\(\s*\)|\s*\([^)]*$/g, '')
    .replace(/^([^()]*)\)/, '$1')
    .replace(/^([^"]*)"([^"]*)$/, '$1$2');
  const isLoneVerb =
    kind === 'activity' && !kept.some((token) => is(token, 'NOUN', 'PROPN', 'ADJ') || says(token, /ing$/));
  if (!/\p{L}{2}/u.test(text) || isLoneVerb) return null;
  const isGeneric = (token: Token): boolean =>
    STANDS_FOR_EVENT.has(token.word) ||
    SAYS_NOTHING.has(token.word) ||
    is(token, 'DET', 'PRON', 'ADP', 'PART', 'NUM', 'PUNCT', 'WHO') ||
    isPerson(token);
  const isOwnName =
    (kept.length > 2 || STANDS_FOR_EVENT.has(kept[1]?.word ?? '')) && kept.filter(isCapitalised).length > 1;
  const isCompound = kept.length === 2 && kept.every(({ word }) => STANDS_FOR_EVENT.has(word));
  const isVague = !isCompound && kept.every(isGeneric) && !isOwnName && !/^(?:first|last) day\b/i.test(text);
  return {
    text: capitalise(calm(`${lead} ${text}`.trim())),
    kind: isVague ? 'vague' : kind,
    isProper: !lead && is(kept[0], 'PROPN', 'WHO'),
  };
}

/** "Sound lab: building guitars", if that is short enough. */
export function joinTitles(first: Title, second: Title, joint = ':'): Title | null {
  const rest = second.isProper
    ? second.text
    : second.text.replace(/^[A-Z](?=[a-z-]+(?: |$))/, (letter) => letter.toLowerCase());
  const text = `${first.text}${joint} ${rest}`;
  const short = text.split(' ').length > MOST_WORDS ? text.replace(/ (?:the|an?|our|their)(?= )/g, '') : text;
  return short.split(' ').length <= MOST_WORDS && short.split(':').length < 3
    ? { ...first, text: short, kind: joint === ':' ? 'name' : first.kind }
    : null;
}

/** "Orders for the spring session" is "Orders". */
export const firstPhraseOf = (title: Title): Title => ({
  ...title,
  text: title.text.replace(/(?::| (?:at|in|on|to|for|from|with|and|about|by|into|through)) .*/, ''),
});

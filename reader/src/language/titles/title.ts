import { is, isPerson, print, says, trim } from '../grammar/phrases.ts';
import type { Token } from '../grammar/tokens.ts';
import { nouns } from '../grammar/vocabulary.ts';

export interface Title {
  text: string;
  /** A `name` stands by itself, an `activity` gains from its heading, and a `vague` title is a last resort. */
  kind: 'name' | 'activity' | 'vague';
}

const MOST_WORDS = 9;
/** Words that refer to an event without saying which. */
const STANDS_FOR_EVENT =
  nouns(`event day date time session activity occasion celebration ceremony programme program fun week evening
  night morning afternoon one lesson class visit trip outing excursion meeting show performance workshop deadline door gate coach bus
  next final new big special main actual whole exact second third following detail thing bus buses reminder arrangement start showtime curtain pick-up pickup drop-off cut-off kick-off
  departure arrival gathering call period`);

const isLeadingFiller = (token: Token): boolean =>
  (is(token, 'PUNCT', 'CCONJ') && token.text !== '"') ||
  says(token, /^(?:the|an?|our|their|your|its|this|year's|term's|on|at|from|for|is|by)$/);
const isTrailingFiller = (token: Token): boolean =>
  (is(token, 'PUNCT', 'CCONJ', 'DET', 'AUX') && !says(token, /^[")']$/)) ||
  says(
    token,
    /^(?:on|at|from|for|by|to|of|until|with|between|during|@|starting|beginning|this|next|every|promptly|in(?<!\b(?:hand|drop) in))$/,
  );

/** Capitals throughout are for posters; a calendar reads better without them. Short words may be initials. */
function calm(text: string): string {
  const shouts = /\b[A-Z]{2,}(?:[ -][A-Z']{2,})+\b|\b[A-Z]{6,}\b/g;
  return text.replace(shouts, (run) =>
    /[A-Z]{5}|\b(?:NO|DAY)\b/.test(run)
      ? run.replace(/[A-Z']+/g, (word) =>
          /[AEIOUY]/.test(word) && !/^P[TE][AO]?$/.test(word)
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
    .replace(/^([^"]*)"([^"]*)$/, '$1$2');
  if (!/\p{L}{2}/u.test(text)) return null;
  const isVague = kept.every(
    (token) =>
      STANDS_FOR_EVENT.has(token.word) ||
      is(token, 'DET', 'PRON', 'ADP', 'NUM', 'PUNCT', 'WHO') ||
      isPerson(token),
  );
  return { text: capitalise(calm(`${lead} ${text}`.trim())), kind: isVague ? 'vague' : kind };
}

/** "Sound lab: building guitars", if that is short enough. */
export function joinTitles(first: Title, second: Title, joint = ':'): Title | null {
  const rest = second.text.replace(/^[A-Z](?=[a-z-]+(?: [a-z]|$))/, (letter) => letter.toLowerCase());
  const text = `${first.text}${joint} ${rest}`;
  return text.split(' ').length <= MOST_WORDS && text.split(':').length < 3
    ? { text, kind: joint === ':' ? 'name' : first.kind }
    : null;
}

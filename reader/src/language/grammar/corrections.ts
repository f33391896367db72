import type { Tag, Token } from './tokens.ts';
import { ARTICLES, BE, FAMILY, MODALS, POSSESSIVES, words } from './vocabulary.ts';

const OPEN_CLASS: Tag[] = ['NOUN', 'PROPN', 'VERB', 'ADJ', 'X', 'INTJ'];
const SUBJECTS = words('we i you they he she ye');
const OBJECTS = words('us them it me him something');
const COURTESIES = words('please kindly pls');
const COMMANDS = words('bring wear send remember submit byo');
/** Nouns as often as verbs, so they are commands only where a clause begins. */
const LIKELY_COMMANDS = words('pack return pay come join meet arrive');
const SCHEDULING =
  /^(?:start|begin|end|finish|close|open|re-?open|resume|run|return|meet|leave|depart|visit|continue|fall|kick|need)(?:e?s)?$/;

const isNoun = (token?: Token): boolean =>
  token !== undefined && ['NOUN', 'PROPN', 'WHO'].includes(token.tag);
export const isCapitalised = (token?: Token): boolean => /^\p{Lu}/u.test(token?.text ?? '');

/** What the words on either side prove about an open-class word, whatever the tagger thought. */
function tagFromNeighbours(token: Token, before: Token[], next: Token | undefined): Tag {
  const previous = before.findLast(({ tag, word }) => tag !== 'ADV' || COURTESIES.has(word));
  const follows = previous?.word ?? '';
  const startsClause =
    !previous || previous.tag === 'PUNCT' || ['and', 'so', 'or', 'but', 'do'].includes(follows);
  const takesObject = next !== undefined && (next.tag === 'DET' || OBJECTS.has(next.word));
  const isBare = !/(?:ing|ed|[^s]s)$/.test(token.word);
  if (COMMANDS.has(token.word) && !(token.word === 'wear' && !next)) return 'VERB';
  if (COURTESIES.has(follows) || SUBJECTS.has(follows))
    return token.tag === 'ADJ' && !takesObject ? 'ADJ' : 'VERB';
  if (isBare && (MODALS.has(follows) || follows === "n't") && previous?.tag !== 'NOUN') return 'VERB';
  if (
    isBare &&
    takesObject &&
    (startsClause || follows === 'to') &&
    !/^(this|that|each|every|all)$/.test(next.word)
  )
    return 'VERB';
  if (startsClause && LIKELY_COMMANDS.has(token.word) && next && !isCapitalised(next)) return 'VERB';
  if (previous && isCapitalised(token) && previous.tag !== 'PUNCT') return 'PROPN';
  if (BE.has(follows) && /ing$/.test(token.word) && !/(?:morn|even|th)ing$/.test(token.word)) return 'VERB';
  const endsSubject = isNoun(previous) && !before.some(({ tag }) => tag === 'VERB' || tag === 'AUX');
  const agrees =
    /s$/.test(token.word) !== (/s$|children/.test(follows) || previous?.tag === 'WHO') ||
    previous?.tag === 'WHO';
  const leadsOn = next !== undefined && ['DATE', 'TIME', 'ADP', 'DET'].includes(next.tag);
  if (
    endsSubject &&
    agrees &&
    ((leadsOn && SCHEDULING.test(token.word)) || (takesObject && FAMILY.has(follows)))
  )
    return 'VERB';
  const isModified =
    previous !== undefined &&
    ['DET', 'NUM', 'ADJ'].includes(previous.tag) &&
    !/^(this|that|each|all|both)$/.test(follows);
  if (token.tag === 'VERB' && isModified && !FAMILY.has(follows)) return 'NOUN';
  return token.tag === 'X' || token.tag === 'INTJ' ? 'NOUN' : token.tag;
}

function tagOfSmallWord(
  { word, tag }: Token,
  previous: Token | undefined,
  next: Token | undefined,
): Tag | null {
  if (['DATE', 'TIME', 'WHO', 'MONEY'].includes(tag)) return tag;
  if (COURTESIES.has(word)) return 'ADV';
  if (POSSESSIVES.has(word) || (ARTICLES.has(word) && /^(an?|the|some|any|every)$/.test(word))) return 'DET';
  if (MODALS.has(word) && previous?.tag === 'DET') return 'NOUN';
  if (/\w's$|s'$/.test(word)) return 'NOUN';
  if (word === 'due' && next?.word !== 'date') return 'ADJ';
  return tag === 'SYM' ? 'PUNCT' : null;
}

/** Notices are full of commands and compound nouns, which a tagger trained on ordinary prose often mistakes. */
export function correctTags(tokens: Token[]): Token[] {
  tokens.forEach((token, index) => {
    token.tag = tagOfSmallWord(token, tokens[index - 1], tokens[index + 1]) ?? token.tag;
  });
  tokens.forEach((token, index) => {
    if (!OPEN_CLASS.includes(token.tag) || token.word === 'due') return;
    token.tag = tagFromNeighbours(token, tokens.slice(Math.max(0, index - 12), index), tokens[index + 1]);
  });
  return tokens;
}

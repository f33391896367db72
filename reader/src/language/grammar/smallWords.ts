import { is } from './phrases.ts';
import type { Tag, Token } from './tokens.ts';
import { COURTESIES, MODALS, POSSESSIVES, words } from './vocabulary.ts';

const TRUE_ADVERBS =
  words(`also now then again still just back home here there too so as only always never often soon already together
  instead well very ahead away outside inside below above later earlier along afterwards first once twice even most more sharp overnight though yet
  however therefore when where how why otherwise beforehand around about out up down off over in on no not much rather quite`);

/** The tag of a word that its spelling or its two neighbours settle, before any other word's is known. */
export function tagOfSmallWord(
  { word, tag, text }: Token,
  previous: Token | undefined,
  next: Token | undefined,
): Tag {
  // "the August survey", "March Break"
  if (tag === 'DATE' && /^(?:their|your)$/.test(previous?.word ?? '') && !/\d/.test(text)) return 'PROPN';
  if (tag === 'DATE')
    return /^\p{L}+$/u.test(text) &&
      !/^to[dmn]/.test(word) &&
      is(next, 'NOUN', 'PROPN') &&
      !/^(?:morning|afternoon|evening|night|children|students|pupils)$/.test(next?.word ?? '') &&
      !is(previous, 'ADP')
      ? 'PROPN'
      : tag;
  if (tag === 'TIME' || tag === 'WHO' || tag === 'MONEY') return tag;
  if (COURTESIES.has(word) || (/^(?:online|daily)$/.test(word) && !is(next, 'NOUN'))) return 'ADV';
  if (word === 'online') return 'ADJ';
  if (
    POSSESSIVES.has(word) ||
    /^(?:an?|the|some|any|every)$/.test(word) ||
    (word === 'half' && /^an?$/.test(next?.word ?? ''))
  )
    return 'DET';
  if (
    MODALS.has(word) &&
    /^(?:an?|\d+|one|tin|empty|watering)$/.test(previous?.word ?? '') &&
    !/^(?:be|have)$/.test(next?.word ?? '')
  )
    return 'NOUN';
  if (MODALS.has(word) && /^(?:be|have)$/.test(next?.word ?? '')) return 'AUX';
  if (/\w's$|s'$/.test(word)) return 'NOUN';
  if (word === 'due' && next?.word === 'to' && !previous) return 'ADP';
  if (word === 'due' || (!previous && /\w{3}ed$/.test(word) && is(next, 'NOUN'))) return 'ADJ';
  if (tag === 'ADV' && is(previous, 'DET') && is(next, 'NOUN', 'VERB') && !/ed$/.test(next?.word ?? ''))
    return 'NOUN';
  // "a plain white top"
  if (tag === 'ADV' && is(previous, 'DET') && is(next, 'ADJ', 'PROPN') && !/ly$|^(?:very|most)$/.test(word))
    return 'ADJ';
  if (/^\p{L}-\p{L}/u.test(word)) return 'NOUN';
  // "the book fair opens"
  if (tag === 'ADV' && is(previous, 'NOUN') && !/ly$/.test(word) && !TRUE_ADVERBS.has(word)) return 'NOUN';
  return tag === 'SYM' ? 'PUNCT' : tag;
}

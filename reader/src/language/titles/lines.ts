import { endOfNounPhrase, is, isFamily, isNoun, says, takeUntil, trim } from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import type { Token } from '../grammar/tokens.ts';
import { titleFrom, type Title } from './title.ts';

const INTRODUCES = /^(?:on|at|from|by|between|until|starting|beginning|@|for|of|,|[-–—])$/;
const OPENS_REMARK =
  /^(?:please|bring|wear|send|remember|see|come|dress|don't|do|byo|weather|date|if|details|more|all|parents|families|leaving|departing|starting|setting|arriving|coach|bus)$/;

/** The tokens without the dates and times, and the small words that bring those in. */
export function withoutWhen(tokens: readonly Token[]): Token[] {
  const kept: Token[] = [];
  tokens.forEach((token, index) => {
    const namesThing =
      is(token, 'DATE') &&
      !/\d/.test(token.text) &&
      (is(tokens[index + 1], 'NOUN', 'PROPN') || is(tokens[index - 1], 'PROPN', 'ADJ'));
    if (!is(token, 'DATE', 'TIME') || namesThing) kept.push(token);
    else while (says(kept.at(-1), INTRODUCES)) kept.pop();
  });
  return kept;
}

/** A line that is a name already: "Pantomime trip (Years 3-4), 9.15am, bring a packed lunch". */
export function titleOfLine({ tokens }: Sentence): Title | null {
  const all = withoutWhen(
    takeUntil(
      tokens,
      (token, index) => index > 1 && says(token, /^[*★※†]$/) && is(tokens[index - 1], 'PROPN', 'NOUN'),
    ).filter((token) => !says(token, /^(?:[*★※†]|tb[acd])$/)),
  );
  // "Next up, a leaf walk"
  const aside = all.findIndex(
    ({ word }, index) => word === ',' && index > 0 && !is(all[0], 'WHO') && !all.slice(0, index).some(isNoun),
  );
  const words = trim(
    all.slice(aside + 1),
    (token) => is(token, 'PUNCT') && token.text !== '"',
    () => false,
  );
  const name = takeUntil(words, (token, index) => {
    const next = words[index + 1];
    const bracketed = token.text === '(' ? takeUntil(words.slice(index + 1), ({ text }) => text === ')') : [];
    const isRemark =
      bracketed.length > 3 ||
      bracketed.some(
        (word) => is(word, 'WHO', 'VERB', 'MONEY') || (/^[a-z]/.test(word.text) && bracketed.length > 2),
      );
    const asks = /^(?:please|bring|wear)$/.test(token.text) && !is(words[index - 1], 'PART', 'CCONJ');
    return (
      index > 0 &&
      (isRemark ||
        asks ||
        token.text === ';' ||
        (is(token, 'PUNCT') && says(next, OPENS_REMARK) && !is(words[index + 2], 'PROPN')))
    );
  });
  return titleFrom(name, 'name');
}

/** The line names something, where a sentence would say something about it. */
export function isName({ text, tokens, clauses, rest }: Sentence): boolean {
  const main = clauses.find((clause) => withoutWhen(clause.tokens).some((token) => !is(token, 'PUNCT')));
  const asks = /^(?:please|bring|wear|send|remember|don't|do not|no (?!school|class))\b/i.test(text);
  if (!main || asks || rest === '' || rest.split(' ').length > 14) return false;
  const speaks =
    main.tokens.some((token) => says(token, /^(?:we|i|you|they|it|there)$/)) ||
    is(main.tokens[main.verb], 'AUX');
  const isFronted = is(tokens[0], 'ADP', 'PART', 'SCONJ', 'ADV') && clauses.length > 1;
  return (
    !speaks &&
    !isFronted &&
    !says(
      withoutWhen(tokens).find((token) => !is(token, 'PUNCT')),
      /^(?:on|in|at|by|from|for|to|also|as)$/,
    ) &&
    (!/\.$/.test(text) ||
      (main.verb < 0 &&
        main.tokens.some(isNoun) &&
        !isFamily(main.tokens[endOfNounPhrase(main.tokens, 0) - 1])))
  );
}

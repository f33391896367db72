import { headOf, is, isFamily, says, takeUntil, wordsOf } from '../grammar/phrases.ts';
import type { Sentence } from '../grammar/sentences.ts';
import type { Token } from '../grammar/tokens.ts';
import { anyOf } from '../spans.ts';
import { capitalise, firstPhraseOf, joinTitles, titleFrom, type Title } from './title.ts';

const schoolThen = ({ source }: RegExp): RegExp =>
  new RegExp(
    String.raw`\b(?:we|school|nursery|cent(?:re|er)|pre-?school|kindergarten) (?:will (?:be )?)?${source}`,
    'i',
  );

/** The ways of saying that school is off, or on again, and what a parent would write for each. */
const WORDINGS: [RegExp, string][] = [
  [
    anyOf(
      /\bno (?:school|class(?:es)?)\b(?! (?:bus|lunch|dinner|meal|uniform|bag))/,
      /\bnot (?:be )?in session\b|\b(?:do|will) not (?:attend|come to|have) school/,
    ),
    'No school',
  ],
  [/\b(?:is|are|be|remains?|stays?) (?:\w+ )?(?:closed|shut)\b|\bnot be open\b|\bshuts? down\b/i, '_ closed'],
  [/\b(?:clos|finish|end)(?:e|es|s|ing)? early\b/i, '_ closes early'],
  [/\b(?:be dismissed|dismiss(?:es)?|be released) (?:early|at)\b/i, 'Early dismissal'],
  [schoolThen(/(?:clos(?:e|es|ing)|finish(?:es)?(?= (?:at|on|for|up))|breaks? up)\b/), '_ closes'],
  [
    anyOf(/(?:^|\band )re-?open(?:s|ing)?\b/, schoolThen(/(?:re-?opens?|(?:open|start)s? again)\b/)),
    '_ reopens',
  ],
  [
    anyOf(
      /\b(?:returns?|(?:come|be|are) back) to (?:school|class|nursery) (?:on|from)\b|\bback in session\b/,
      /\b(?:see|welcom)\w* (?:you|everyone|(?:the |our )?(?:children|students|pupils))(?: all)? (?:back|again)\b/,
      /^(?:the |all )?(?:children|students|pupils|we)(?: will|'ll)?(?: return|(?: come| be| are|'re) back) on\b/,
    ),
    'Back to school',
  ],
];
const GIVES_CAUSE =
  /(?:\bfor|\(|observance of|honou?r of|due to|because of|account of|owing to|to mark|to celebrate)$/;

function causeIn({ tokens }: Sentence, from: number): Title | null {
  const start = tokens.findIndex((token, index) => {
    const next = tokens[index + 1];
    const isFeast = says(token, /^(?:on|is|,)$/) && is(next, 'PROPN');
    const isCause =
      token.start >= from && GIVES_CAUSE.test(wordsOf(tokens.slice(Math.max(0, index - 1), index + 1)));
    return (isFeast || isCause) && !isFamily(headOf(tokens.slice(index + 1))) && !is(next, 'DATE');
  });
  const ends = (token: Token): boolean => is(token, 'DATE', 'TIME', 'SCONJ', 'AUX') || says(token, /^[,;)]$/);
  const title = start < 0 ? null : titleFrom(takeUntil(tokens.slice(start + 1), ends).slice(0, 7), 'name');
  return title?.kind === 'name' ? title : null;
}

/** "School closed: Labor Day". */
export function closureIn(sentence: Sentence): Title | null {
  const { text, tokens } = sentence;
  const dated = tokens.find((token) => is(token, 'DATE'));
  for (const [wording, name] of WORDINGS) {
    const match = wording.exec(text);
    if (!match || (name === 'Early dismissal' && dated === undefined)) continue;
    const subject = tokens.find(
      (token) =>
        token.start < match.index + match[0].length - 5 &&
        is(token, 'NOUN', 'WHO') &&
        !says(token, /^(?:reminder|note|building)$/),
    );
    const isPlace = says(
      subject,
      /^(?:school|nursery|cent(?:re|er)|pre-?school|kind\w+|office|library|daycare|canteen|cafeteria|pool|club|shop|road|gate)$/,
    );
    const opening = name.replace('_', isPlace ? capitalise(subject?.word ?? '') : 'School');
    const cause = causeIn(sentence, match.index);
    return {
      text: cause ? (joinTitles({ text: opening, kind: 'name' }, cause)?.text ?? opening) : opening,
      kind: cause ? 'name' : 'activity',
    };
  }
  return null;
}

export const namesClosure = ({ text }: Title): boolean =>
  /^(?:\w+ (?:clos|reopen)|No school|Back to school)/.test(text);

/** The "practice" of "No practice this week". */
export const thingCalledOffIn = (title: Title): string | undefined =>
  /^No (.+)/i.exec(firstPhraseOf(title).text)?.[1]?.replace(/ (?:during|over|this|next|due) .*/, '');

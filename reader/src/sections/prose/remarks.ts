import {
  eventDatesIn,
  isExact,
  isGenericHeading,
  isName,
  itemsAskedIn,
  listIntroducedBy,
  namesDeadline,
  parse,
  splitByDate,
  splitLabel,
  splitSentences,
  standingOf,
  type Label,
  type Sentence,
} from '../../language/index.ts';
import { enclose } from '../../geometry.ts';
import type { Passage } from '../../layout/types.ts';
import type { Part } from '../statement.ts';
import type { Line } from './lines.ts';

/** One sentence, or one labelled value, of a stretch of prose. */
export interface Remark {
  part: Part;
  read: Sentence;
  line: Line;
  /** It dates something, or says that a date is to come, and so opens a statement. */
  opens: boolean;
  isDeadline: boolean;
  /** It tells of something that is over, which nothing else can be about. */
  isHistory?: boolean;
  /** A name from the start of its paragraph or sentence. */
  topic?: string;
}

const inkIn = (text: string): number => text.replace(/\s/g, '').length;

/** The words of a passage that hold `piece`, which is found by its share of the ink since mending may have changed it. */
function passageAround(piece: string, { text, passage }: Line): Passage {
  const words = passage.lines.flat();
  const start =
    inkIn(words.map((word) => word.text).join('')) - inkIn(text.slice(Math.max(0, text.indexOf(piece))));
  let ink = 0;
  const kept = new Set(
    words.filter(
      (word) => (ink += word.text.length) > start && ink - word.text.length < start + inkIn(piece),
    ),
  );
  const lines = passage.lines
    .map((line) => line.filter((word) => kept.has(word)))
    .filter((line) => line.length > 0);
  return kept.size > 0
    ? { lines, page: passage.page, box: enclose([...kept].map(({ box }) => box)) }
    : passage;
}

/** "Paperwork: The form ..." and "Camp. We need ..." open with a heading of their own. */
function splitRunIn(line: Line): { topic?: string; sentences: string[] } {
  const split = line.day ? undefined : splitLabel(line.text);
  const label = split && parse(split.label);
  const isClause =
    split &&
    !isName(parse(splitSentences(split.value)[0] ?? '')) &&
    parse(split.value).rest.split(' ').length > 3;
  if (
    split &&
    label &&
    label.dates.length === 0 &&
    split.value &&
    (isGenericHeading(split.label) || (isClause && isName(label) && label.audiences.length === 0)) &&
    label.rest !== '' &&
    !/date|deadline/i.test(split.label)
  ) {
    return { topic: split.label, sentences: splitSentences(split.value) };
  }
  const sentences = splitSentences(line.text);
  const [first = ''] = sentences;
  const opener = parse(first.replace(/[.!]$/, ''));
  const isRunIn =
    !line.day &&
    sentences.length > 1 &&
    first.split(' ').length <= 5 &&
    opener.dates.length === 0 &&
    opener.clauses[0]?.verb === -1 &&
    (first.endsWith('.') || line.isListItem);
  return isRunIn ? { topic: opener.text, sentences } : { sentences };
}

function sentencesOf(line: Line): Remark[] {
  const { topic, sentences } = splitRunIn(line);
  return sentences.flatMap((sentence, position) => {
    const pieces = splitByDate(parse(sentence));
    return pieces.map((text, index): Remark => {
      const read = parse(text);
      const { isDeadline, isUnconfirmed, former } = standingOf(read);
      const opens =
        eventDatesIn(read).length > 0 ||
        isUnconfirmed ||
        former !== undefined ||
        (line.day !== undefined && position === 0);
      const part: Part = {
        role: opens ? 'what' : 'note',
        text,
        passage: passageAround(text, line),
        label: line.label?.text,
      };
      return { part, read, line, opens, isDeadline, topic: index > 0 ? pieces[0] : topic };
    });
  });
}

function valueOf(line: Line, role: 'when' | 'who' | 'bring', label: string): Remark {
  const { read, text, passage } = line;
  const opens =
    role === 'when' &&
    (read.dates.some(({ points }) => points.length > 0) ||
      (standingOf(read).isUnconfirmed && !/time/i.test(label)));
  return { part: { role, text, passage, label }, read, line, opens, isDeadline: namesDeadline(label) };
}

/** A label's value is taken as given, unless it turns out to be prose with a date of its own. */
function remarksUnder(line: Line, label: { text: string; introduces: Label }): Remark[] {
  const { introduces, text } = label;
  const isDated = line.read.dates.some(isExact);
  if (introduces === 'leave')
    return isDated
      ? sentencesOf(line)
      : [
          {
            ...valueOf(line, 'bring', text),
            part: { role: 'note', text: line.text, passage: line.passage, label: text },
          },
        ];
  if (introduces === 'note' || introduces === 'what')
    return sentencesOf({ ...line, label: isGenericHeading(text) ? undefined : label });
  const isValue =
    introduces === 'when' ? line.read.clauses.every(({ verb, link }) => verb < 0 || link !== '') : !isDated;
  return isValue ? [valueOf(line, introduces, text)] : sentencesOf(line);
}

/** The remarks of the lines under one heading. A label with no value, or a sentence that ends in a colon, labels the lines below it. */
export function remarksOf(lines: Line[]): Remark[] {
  let above: Line['label'];
  return lines.flatMap((line) => {
    if (line.label) {
      above = line.text === '' ? line.label : undefined;
      return line.text === '' ? [] : remarksUnder(line, line.label);
    }
    const isEntry =
      line.isListItem || isName(line.read) || line.read.rest === '' || itemsAskedIn(line.read).length > 0;
    const remarks =
      above && (isEntry || above.introduces !== 'bring') ? remarksUnder(line, above) : sentencesOf(line);
    const introduces = listIntroducedBy(remarks.at(-1)?.part.text ?? '');
    if (introduces)
      above = {
        text: introduces === 'leave' ? (remarks.at(-1)?.part.text.replace(/:$/, '') ?? '') : '',
        introduces,
      };
    else if (!/^(?:bring|leave)$/.test(above?.introduces ?? '') || remarks.some(({ opens }) => opens))
      above = undefined;
    return remarks;
  });
}

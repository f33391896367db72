import {
  eventDatesIn,
  isExact,
  isForeignSentence,
  isGenericHeading,
  isName,
  itemsAskedIn,
  labelsDate,
  labelsTime,
  listIntroducedBy,
  namesDeadline,
  parse,
  splitAtDash,
  splitByDate,
  splitLabel,
  splitSentences,
  standingOf,
  type Label,
  type Sentence,
} from '../../language/index.ts';
import { enclose } from '../../geometry.ts';
import { sum } from '../../layout/collections.ts';
import { wordsOf } from '../../layout/passage.ts';
import type { Passage } from '../../layout/types.ts';
import type { Part, Role } from '../statement.ts';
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
  /** The later remark that gives its event a new date. */
  isAbout?: Remark;
  /** A name from the start of its paragraph. */
  topic?: string;
  /** The whole sentence, where that dates other things too. */
  sentence?: string;
}

const MOST_RUN_IN_WORDS = 5;

const inkIn = (text: string): number => text.replace(/\s/g, '').length;

/** The words of a passage that hold `piece`, which is found by its share of the ink since mending may have changed it. */
function passageAround(piece: string, { text, passage }: Line): Passage {
  const words = wordsOf(passage);
  const start =
    sum(words.map((word) => word.text.length)) - inkIn(text.slice(Math.max(0, text.indexOf(piece))));
  const end = start + inkIn(piece);
  let ink = 0;
  const kept = new Set(
    words.filter((word) => (ink += word.text.length) > start && ink - word.text.length < end),
  );
  const lines = passage.lines
    .map((line) => line.filter((word) => kept.has(word)))
    .filter((line) => line.length > 0);
  return kept.size > 0
    ? { lines, page: passage.page, box: enclose([...kept].map(({ box }) => box)) }
    : passage;
}

/** "Paperwork: The form is due ..." opens with a heading of its own, where "Book fair: 5 May" is one remark. */
function splitAtColon(text: string): { topic: string; sentences: string[] } | undefined {
  const atColon = splitLabel(text);
  const { label = '', value = '' } = atColon ?? splitAtDash(text) ?? {};
  const [name, sentences] = [parse(label), splitSentences(value)];
  if (!sentences[0] || name.rest === '' || name.dates.length > 0 || labelsDate(label)) return undefined;
  const first = parse(sentences[0]);
  const headsSentence =
    isName(name) &&
    name.audiences.length === 0 &&
    first.rest !== '' &&
    !isName(first) &&
    parse(value).rest.split(' ').length > 3;
  return headsSentence || (atColon && isGenericHeading(label)) ? { topic: label, sentences } : undefined;
}

/** So does "Camp. We need the form back ...". */
function splitRunIn(line: Line): { topic?: string; sentences: string[] } {
  const sentences = splitSentences(line.text);
  const [first = '', second] = sentences;
  if (line.day) return { sentences };
  const isShort =
    second && first.split(' ').length <= MOST_RUN_IN_WORDS && (first.endsWith('.') || line.isListItem);
  const opener = isShort ? parse(first.replace(/[.!]$/, '')) : undefined;
  const isRunIn = opener?.dates.length === 0 && opener.clauses[0]?.verb === -1;
  return splitAtColon(line.text) ?? { topic: isRunIn ? opener.text : undefined, sentences };
}

function sentencesOf(line: Line): Remark[] {
  const { topic, sentences } = splitRunIn(line);
  return sentences.flatMap((sentence, position) => {
    const pieces = isForeignSentence(sentence) && !line.day ? [] : splitByDate(parse(sentence));
    return pieces.map(({ text, printed }): Remark => {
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
        passage: passageAround(printed, line),
        label: line.label?.text,
      };
      return { part, read, line, opens, isDeadline, topic, sentence };
    });
  });
}

function valueOf(line: Line, role: Role, label: string): Remark {
  const { read, text, passage } = line;
  const opens =
    role === 'when' &&
    (read.dates.some(({ points }) => points.length > 0) ||
      (standingOf(read).isUnconfirmed && !(labelsTime(label) && !labelsDate(label))));
  return { part: { role, text, passage, label }, read, line, opens, isDeadline: namesDeadline(label) };
}

/** A label's value is taken as given, unless it turns out to be prose with a date of its own. */
function remarksUnder(line: Line, label: { text: string; introduces: Label }): Remark[] {
  const { introduces, text } = label;
  const isDated = line.read.dates.some(isExact);
  if (introduces === 'leave') return isDated ? sentencesOf(line) : [valueOf(line, 'note', text)];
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
    const last = remarks.at(-1)?.part.text ?? '';
    const introduces = listIntroducedBy(last);
    const listGoesOn =
      (above?.introduces === 'bring' || above?.introduces === 'leave') && !remarks.some(({ opens }) => opens);
    if (introduces) above = { text: introduces === 'leave' ? last.replace(/:$/, '') : '', introduces };
    else if (!listGoesOn) above = undefined;
    return remarks;
  });
}

import { recognise } from '../recognise.ts';
import { is } from '../grammar/phrases.ts';
import { parse, type Sentence } from '../grammar/sentences.ts';
import { isContactLine, isGenericHeading, isSchoolName, withoutMarker } from '../letter.ts';
import { mend } from '../mend.ts';
import { titleOfSentence } from './index.ts';
import { isName, titleOfLine } from './lines.ts';
import { capitalise, titleFrom, type Title } from './title.ts';

const LEAD_IN =
  /^(?:(?:re|subject|important|reminder|notice|correction|update|save the date)\s*[:!–-]\s*|(?:a )?(?:guide|notice|information|invitation|letter|announcement) (?:to|of|on|for|about|regarding) (?:the )?)/i;
const KIND_OF_PAGE =
  /(?<=\w{3})(?:\s*[:–-]\s*(?:\w+ )?| )(?:schedule|rota|roster|timetable|information|letter|notice|reminder|dates?|details|list|faqs?|arrangements|(?:change of|new) date|date change)$/i;
const LONGEST_CELL_NAME = 14;

/** The event that a heading names, if any: "Guide to Sports Day" is about Sports Day. */
export function titleOfHeading(heading: string, letterhead: string): Title | null {
  const read = parse(withoutMarker(mend(heading)).replace(LEAD_IN, '').replace(KIND_OF_PAGE, ''));
  const isLetterhead =
    /[|·•♥★]/.test(read.text) ||
    letterhead.includes(read.text.toLowerCase()) ||
    isContactLine(heading) ||
    isSchoolName(heading);
  const namesClass =
    read.audiences.length > 0 &&
    (/^\W*(?:\w+ )?(?:room|class)\W*$/i.test(read.rest) || /^\w+s \(.*(?:years|months)\)$/.test(read.text));
  if (isGenericHeading(read.rest) || isLetterhead || namesClass) return null;
  const title = titleOfSentence(read);
  const isCommand = read.clauses.some(
    ({ verb, tokens }) => verb === 0 && is(tokens[1], 'DET', 'PRON', 'ADP'),
  );
  const isSlogan = !isName(read) || /[!?]$/.test(heading) || isCommand;
  return title?.kind === 'name' && isSlogan ? { ...title, kind: 'activity' } : title;
}

/** A table's cell is taken at its word, unless it is a sentence. */
export function titleOfCell(read: Sentence): Title | null {
  const { text, tokens, clauses, rest } = read;
  const occasion = tokens.findIndex(({ word }) => word === 'for');
  if (/^(?:please |bring |send |wear )[a-z]/i.test(text) && !/\b(?:Day|Week)\b/.test(text)) {
    return occasion > 0
      ? titleFrom(tokens.slice(occasion + 1), 'name')
      : titleFrom(
          tokens.filter(({ word }) => word !== 'please'),
          'activity',
        );
  }
  const isSentence =
    rest.split(' ').length > LONGEST_CELL_NAME ||
    clauses.some(({ subject }) => subject.some((token) => is(token, 'PRON')));
  const title = isSentence ? titleOfSentence(read) : titleOfLine(read);
  // "Fourth of July" names a day and nothing else.
  const feast = /^\p{L}+ of \p{L}+$/u.test(text) ? text : undefined;
  return (title ?? feast) ? { text, ...title, kind: 'name' } : null;
}

/** "Swimming dates" and "Costume due" head a column of dates, and say what falls on them. */
export function eventInLabel(label: string): Title | undefined {
  const [name] = /^.+(?= (?:dates?|days?)$)|^.+ (?:due|deadline)$/i.exec(label) ?? [];
  return name && !isGenericHeading(name) && !/^(?:due|start|end|first|last|date due)$/i.test(name)
    ? { text: capitalise(name), kind: 'name' }
    : undefined;
}

/** Cells under "Event" stand by themselves, where those under "Opponent" or "Colour" do not. */
export const columnNamesEvent = (label: string): boolean =>
  /event|activit|what|happening|occasion|descri|detail|holiday|special|programme|fixture/i.test(label) ||
  recognise(label).rest !== label;

export const namesOnlyClosure = (title: string): boolean => /^(?:(?:\w+ )?closed|no school)$/i.test(title);

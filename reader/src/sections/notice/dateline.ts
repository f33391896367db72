import {
  introducesIssueDate,
  isExact,
  isGenericHeading,
  isMailHeader,
  isReference,
  isSalutation,
  isSignOff,
  schoolNamesIn,
  textBefore,
  type DateMention,
} from '../../language/index.ts';
import type { Day } from '../when/days.ts';
import { resolvePoint, type Setting } from '../when/resolve.ts';
import type { Printed } from './printed.ts';

/** How long a notice may lie in a school bag before it is scanned. */
const LONGEST_DELAY = 60;
const SIGNATURE_LINES = 3;

interface Candidate {
  line: Printed;
  index: number;
  date: DateMention;
  day: Day;
}

/** Where a notice's parts stand among its lines. */
interface Frame {
  /** -1 if there is none. */
  greeting: number;
  signature: number;
  datedLines: number;
  isMail: boolean;
}

function frameOf(lines: Printed[]): Frame {
  const signOff = lines.findIndex(({ text }) => isSignOff(text));
  return {
    greeting: lines.findIndex(({ text }) => isSalutation(text)),
    signature: Math.min(signOff < 0 ? Infinity : signOff + 1, lines.length - SIGNATURE_LINES),
    datedLines: lines.filter(({ dates }) => dates.length > 0).length,
    isMail: lines.some(({ isOpening, text }) => isOpening && isMailHeader(text)),
  };
}

function candidatesIn(line: Printed, index: number, { isMail }: Frame, setting: Setting): Candidate[] {
  // Only an e-mail gives the minute at which it was written.
  const isTimed = line.times.length > 0;
  if (line.isBody || (isTimed && !(isMail && line.isOpening))) return [];
  return line.dates.flatMap((date) => {
    const [point, ...others] = date.points;
    if (date.form !== 'days' || others.length > 0 || !point?.day || !point.month) return [];
    const { day } = resolvePoint(point, { ...setting, looksBack: true });
    return day === null || (isTimed && day > setting.now) ? [] : [{ line, index, date, day }];
  });
}

const isLabelled = ({ line, date }: Candidate): boolean =>
  line.block.kind !== 'list' && introducesIssueDate(textBefore(line.text, date));
const standsApart = ({ line, date }: Candidate): boolean =>
  /(?:^|[|·•~/–-] ?)$/.test(textBefore(line.text, date)) &&
  /^(?:$| ?[|·•~/])/.test(line.text.slice(date.end));
const hasYear = ({ date }: Candidate): boolean => date.points[0]?.year !== undefined;

const namesDatedEvent = (line: Printed | undefined): boolean =>
  line !== undefined &&
  !line.isBody &&
  line.dates.some(isExact) &&
  ![isGenericHeading, isReference].some((isFurniture) => isFurniture(line.rest)) &&
  schoolNamesIn(line.text).length === 0;

/** "Picnic – 6 September" looks like a masthead, but a masthead has no more of its kind beside it. */
const isInDiary = ({ line, index }: Candidate, lines: Printed[]): boolean =>
  namesDatedEvent(line) &&
  (line.block.kind === 'list' || [lines[index - 1], lines[index + 1]].some(namesDatedEvent));

/** A recent date needs only to stand where datelines do. */
function isRecentDateline(candidate: Candidate, frame: Frame, today: Day): boolean {
  const { line, index, day } = candidate;
  // The one date on a poster is its event's, even when that is today.
  if (frame.greeting < 0 && frame.datedLines === 1 && day >= today) return false;
  if (day >= today && !hasYear(candidate) && !isLabelled(candidate) && namesDatedEvent(line)) return false;
  const isAlone = hasYear(candidate) && line.rest === '';
  const headsPage =
    line.isOpening && (standsApart(candidate) || hasYear(candidate) || isGenericHeading(line.rest));
  const isMarked = isAlone || isLabelled(candidate) || (standsApart(candidate) && isReference(line.rest));
  return headsPage || (isAlone && index >= frame.signature) || (isMarked && day <= today);
}

/** Any other date must head a letter or sit in a masthead. */
function isOldDateline(candidate: Candidate, { greeting }: Frame): boolean {
  const { line, index } = candidate;
  const headsLetter = index < greeting && (line.block.kind !== 'heading' || greeting === index + 1);
  const isInMasthead = line.rest.split(' ').length > 3 && /[|·•]/.test(line.text);
  const isSetOff = standsApart(candidate) || isLabelled(candidate);
  return line.isOpening && hasYear(candidate) && isSetOff && (headsLetter || isInMasthead);
}

/** The day on which the notice was written, if a line of its opening or its signature gives it. */
export function findDateline(lines: Printed[], setting: Setting): { line: Printed; day: Day } | undefined {
  const [frame, today] = [frameOf(lines), setting.now];
  return lines
    .flatMap((line, index) => candidatesIn(line, index, frame, setting))
    .filter((candidate) => isLabelled(candidate) || !isInDiary(candidate, lines))
    .find((candidate) =>
      candidate.day <= today + 1 && candidate.day >= today - LONGEST_DELAY
        ? isRecentDateline(candidate, frame, today)
        : isOldDateline(candidate, frame),
    );
}

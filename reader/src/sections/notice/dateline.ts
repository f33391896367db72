import {
  introducesIssueDate,
  isGenericHeading,
  isMailHeader,
  isSalutation,
  isSignOff,
  textBefore,
  type DateMention,
} from '../../language/index.ts';
import type { Printed } from './printed.ts';
import type { Day } from '../when/days.ts';
import { resolvePoint, type Setting } from '../when/resolve.ts';

/** How long a notice may lie in a school bag before it is scanned. */
const LONGEST_DELAY = 60;
const SIGNATURE_LINES = 3;

interface Candidate {
  line: Printed;
  date: DateMention;
  day: Day;
}

function candidatesIn(line: Printed, setting: Setting, isMail: boolean): Candidate[] {
  // Only an e-mail gives the minute at which it was written.
  const mayDateNotice = !line.isBody && (line.times.length === 0 || (isMail && line.isOpening));
  return line.dates.flatMap((date) => {
    const [point, ...others] = date.points;
    if (!mayDateNotice || date.form !== 'days' || others.length > 0 || !point?.day || !point.month) return [];
    const { day } = resolvePoint(point, { ...setting, looksBack: true });
    return day === null || (line.times.length > 0 && day > setting.now) ? [] : [{ line, date, day }];
  });
}

/** A recent date needs only to stand where datelines do. Any other must head a letter or sit in a masthead. */
function isDateline({ line, date, day }: Candidate, lines: Printed[], today: Day): boolean {
  const index = lines.indexOf(line);
  const greeting = lines.findIndex(({ text }) => isSalutation(text));
  const before = textBefore(line.text, date);
  const isLabelled = introducesIssueDate(before);
  const standsApart = /(?:^|[|·•~/–-] ?)$/.test(before) && /^(?:$| ?[|·•~/])/.test(line.text.slice(date.end));
  const hasYear = date.points[0]?.year !== undefined;
  if (day <= today + 1 && day >= today - LONGEST_DELAY) {
    const isSignature =
      index >= lines.length - SIGNATURE_LINES || lines.slice(0, index).some(({ text }) => isSignOff(text));
    const isOnlyDate = greeting < 0 && lines.every((other) => other === line || other.dates.length === 0);
    const isPlaced =
      (isLabelled && day <= today && line.block.kind !== 'list') ||
      (line.isOpening && (standsApart || hasYear || (line.rest !== '' && isGenericHeading(line.rest)))) ||
      (hasYear && line.rest === '' && (isSignature || day <= today));
    // The one date on a poster is its event's, even when that is today.
    return isPlaced && !(isOnlyDate && day >= today);
  }
  const headsLetter = index < greeting && (line.block.kind !== 'heading' || greeting === index + 1);
  const isInMasthead = line.rest.split(' ').length > 3 && /[|·•]/.test(line.text);
  return line.isOpening && hasYear && (standsApart || isLabelled) && (headsLetter || isInMasthead);
}

/** The day on which the notice was written, if a line of its opening or its signature gives it. */
export function findDateline(lines: Printed[], setting: Setting): { line: Printed; day: Day } | undefined {
  const isMail = lines.some(({ isOpening, text }) => isOpening && isMailHeader(text));
  return lines
    .flatMap((line) => candidatesIn(line, setting, isMail))
    .find((candidate) => isDateline(candidate, lines, setting.now));
}

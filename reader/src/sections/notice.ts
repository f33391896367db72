import type { Band } from '@newsletter/shared';
import {
  introducesIssueDate,
  isContactLine,
  isGenericHeading,
  isSalutation,
  isSignOff,
  mend,
  schoolNamesIn,
  classesIn,
  putsItemsInBrackets,
  recognise,
  splitLabel,
  labelOf,
  textBefore,
  UNTITLED_NOTICE,
  withoutMarker,
  type Recognised,
} from '../language/index.ts';
import { best, unique } from '../layout/collections.ts';
import { passagesOf, textOf } from '../layout/passage.ts';
import type { Block, Passage } from '../layout/types.ts';
import type { Day } from './when/days.ts';
import { resolvePoint, type Setting } from './when/resolve.ts';
import { orderOf, schoolYearIn, weekOf, yearByWeekdays } from './when/setting.ts';

/** What holds for the whole notice. */
export interface Notice {
  title: string;
  setting: Setting;
  /** The class that it is addressed to; empty for the whole school. */
  audience: Band[];
  /** The letterhead, in lower case. There, "Kindergarten" is the school and not one of its classes. */
  letterhead: string;
  /** Lines that give the notice's own date or week, and no event. */
  datelines: Set<Passage>;
  hasItemsInBrackets: boolean;
}

interface Printed extends Recognised {
  passage: Passage;
  block: Block;
}

const MOST_OPENING_LINES = 12;
/** How long a notice may lie in a school bag before it is scanned. */
const LONGEST_DELAY = 60;

const isBodyText = ({ text, block }: Printed): boolean =>
  block.kind === 'table' ||
  (text.split(' ').length > 12 &&
    /[a-z]{2}[.!?:](?: |$)/.test(text) &&
    !isContactLine(text) &&
    !/[|·•]/.test(text));

/** The day on which the notice was written, if a line of its opening or its signature gives it. */
function findDateline(
  lines: Printed[],
  opening: Printed[],
  setting: Setting,
): { line: Printed; day: Day } | undefined {
  const greeting = lines.findIndex(({ text }) => isSalutation(text));
  const signOff = lines.findLastIndex(({ text }) => isSignOff(text));
  return lines.flatMap((line, index) =>
    line.dates.flatMap((date) => {
      const [point] = date.points;
      if (
        date.form !== 'days' ||
        date.points.length > 1 ||
        !point?.day ||
        !point.month ||
        line.block.kind === 'table' ||
        isBodyText(line)
      )
        return [];
      const { day } = resolvePoint(point, { ...setting, looksBack: true });
      const before = textBefore(line.text, date);
      const standsApart =
        /(?:^|[|·•~/–-] ?)$/.test(before) && /^(?:$| ?[|·•~/])/.test(line.text.slice(date.end));
      const isLabelled = introducesIssueDate(before);
      const isRecent =
        day !== null &&
        day <= setting.now + 1 &&
        day >= setting.now - LONGEST_DELAY &&
        line.times.length === 0;
      const inOpening = opening.includes(line);
      const headsLetter =
        inOpening &&
        point.year !== undefined &&
        line.times.length === 0 &&
        ((index < greeting && (line.block.kind !== 'heading' || greeting === index + 1)) ||
          (standsApart && line.rest.split(' ').length > 3 && /[|·•]/.test(line.text)));
      const closesLetter =
        point.year !== undefined &&
        line.rest === '' &&
        (index > lines.length - 4 || (signOff >= 0 && index > signOff) || (day ?? Infinity) <= setting.now);
      const isOwn = isRecent
        ? isLabelled || (inOpening && (standsApart || point.year !== undefined)) || closesLetter
        : headsLetter && (standsApart || isLabelled);
      return isOwn && day !== null ? [{ line, day }] : [];
    }),
  )[0];
}

const isSchoolName = ({ text }: Printed): boolean =>
  schoolNamesIn(text).some((name) => name.length > text.length / 2) &&
  !/\b(?:news|calendar|dates|schedule)|:/i.test(text);

function findTitle(lines: Printed[], opening: Printed[]): string {
  const subject = opening
    .map(({ text }) => splitLabel(text))
    .find((split) => split && labelOf(split.label) === 'what');
  const early = lines
    .slice(0, opening.length + 3)
    .filter((line) => line.rest !== '' && !isContactLine(line.text) && !isSalutation(line.text));
  const rank = (line: Printed): number =>
    (line.block.kind === 'heading' ? 10 - line.block.level : -Number(isBodyText(line)) * 20) -
    (isSchoolName(line) ? 9.5 : 0) -
    (opening.includes(line) ? 0 : 3);
  const found = best(early, rank);
  return subject?.value || (found && !isBodyText(found) ? withoutMarker(found.text) : UNTITLED_NOTICE);
}

/** The one class that the greeting names, or else the title and letterhead, unless other classes have news in it too. */
function findAudience(lines: Printed[], opening: Printed[], letterhead: string): Band[] {
  const groupsIn = (some: Printed[]): Band[][] =>
    some.flatMap((line) => classesIn(line, letterhead).map(({ bands }) => bands));
  const greeted = groupsIn(opening.filter(({ text }) => isSalutation(text))).flat();
  if (greeted.length > 0) return unique(greeted);
  const [named = [], ...others] = groupsIn(
    opening.filter(({ dates, times }, index) => index < 3 || (dates.length === 0 && times.length === 0)),
  );
  const differs = (bands: Band[]): boolean => bands.some((band) => !named.includes(band));
  const body = lines.slice(opening.length);
  const headed = groupsIn(body.filter(({ rest }) => rest.split(' ').length < 6));
  return [...others, ...headed].some(differs) || groupsIn(body).filter(differs).length > 1 ? [] : named;
}

/** "Week of 8 March" and "Class 1-B · October 11–15" say what the notice covers, where "Book Week, 8–12 March" is an event. */
const namesOnlyPeriod = ({ text, dates, rest, audiences }: Printed): boolean =>
  dates[0]?.form === 'week' ||
  (rest !== '' && isGenericHeading(rest)) ||
  /\bweek \d/i.test(text) ||
  (audiences.length > 0 && /[|·•]/.test(text));

export function describeNotice(blocks: Block[], today: Day, locale: string): Notice {
  const lines = blocks.flatMap((block) =>
    passagesOf(block).map((passage): Printed => ({ ...recognise(textOf(passage)), passage, block })),
  );
  const bodyStart = lines.findIndex(isBodyText);
  const opening = lines.slice(0, Math.min(bodyStart < 0 ? Infinity : bodyStart, MOST_OPENING_LINES));
  const points = lines.flatMap(({ dates }) => dates.flatMap((date) => date.points));
  const scanned: Setting = { now: today, hasOwnDate: false, order: orderOf(points, today, locale) };
  const dateline = findDateline(lines, opening, scanned);
  const setting: Setting = {
    ...scanned,
    now: dateline?.day ?? yearByWeekdays(points, scanned),
    hasOwnDate: dateline !== undefined,
    span: lines
      .filter((line) => opening.includes(line) || line.block.kind === 'heading')
      .map(({ text }) => schoolYearIn(text))
      .find(Boolean),
  };
  const weekLine = opening.find(({ dates }) => dates.some((date) => weekOf(date, setting)));
  const letterhead = opening
    .slice(0, 5)
    .flatMap(({ text }) => schoolNamesIn(text))
    .join(' ')
    .toLowerCase();
  const periods = opening.filter(
    (line) => line.dates.some((date) => weekOf(date, setting)) && namesOnlyPeriod(line),
  );
  return {
    title: mend(findTitle(lines, opening)),
    setting: { ...setting, week: weekLine?.dates.map((date) => weekOf(date, setting)).find(Boolean) },
    audience: findAudience(lines, opening, letterhead),
    letterhead,
    datelines: new Set([...(dateline ? [dateline.line] : []), ...periods].map(({ passage }) => passage)),
    hasItemsInBrackets: lines.some(({ text }) => putsItemsInBrackets(text)),
  };
}

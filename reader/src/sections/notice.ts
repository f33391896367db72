import type { Band } from '@newsletter/shared';
import {
  introducesIssueDate,
  isContactLine,
  isGenericHeading,
  isSalutation,
  isSignOff,
  mend,
  namesSchool,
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
  namesSchool(text) && !/\b(?:news|letter|calendar|dates|schedule|day|week|trip|back|at)\b|:/i.test(text);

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

/** The one class that the greeting names, or else the title and letterhead. Several different ones mean the whole school. */
function findAudience(opening: Printed[], letterhead: string): Band[] {
  const groupsIn = (lines: Printed[]): Band[][] =>
    lines.flatMap(({ audiences, text }) =>
      audiences
        .filter(
          ({ bands, loose, start, end }) =>
            bands.length > 0 &&
            !(loose && letterhead.includes(text.slice(start, end).toLowerCase())) &&
            !/^ ?(?:nursery|school|academy|cent)/i.test(text.slice(end)),
        )
        .map(({ bands }) => bands),
    );
  const greeted = groupsIn(opening.filter(({ text }) => isSalutation(text)));
  const named =
    greeted.length > 0
      ? greeted
      : groupsIn(
          opening.filter(
            ({ dates, times }, index) => index < 4 || (dates.length === 0 && times.length === 0),
          ),
        );
  return greeted.length > 0 || unique(named.map(String)).length === 1 ? unique(named.flat()) : [];
}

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
    .filter((line, index) => index < 4 && (isSchoolName(line) || isContactLine(line.text)))
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase();
  const isOnlyWeek =
    weekLine &&
    (weekLine.dates[0]?.form === 'week' ||
      (weekLine.rest !== '' && isGenericHeading(weekLine.rest)) ||
      /\bweek \d/i.test(weekLine.text));
  // A section heading just above the first paragraph belongs to that section.
  const greeting = opening.findIndex(({ text }) => isSalutation(text));
  const lastHeadsSection =
    opening.length > 1 &&
    opening.at(-1)?.block.kind === 'heading' &&
    lines
      .slice(opening.length)
      .some(({ block, audiences }) => block.kind === 'heading' && audiences.length > 0);
  return {
    title: mend(findTitle(lines, opening)),
    setting: { ...setting, week: weekLine?.dates.map((date) => weekOf(date, setting)).find(Boolean) },
    audience: findAudience(
      opening.slice(0, lastHeadsSection && greeting < opening.length - 1 ? -1 : undefined),
      letterhead,
    ),
    letterhead,
    datelines: new Set(
      [dateline?.line.passage, isOnlyWeek ? weekLine.passage : undefined].filter(
        (passage) => passage !== undefined,
      ),
    ),
    hasItemsInBrackets: lines.some(({ text }) => putsItemsInBrackets(text)),
  };
}

import type { Band } from '@newsletter/shared';
import {
  isGenericHeading,
  isSalutation,
  mend,
  namesWeek,
  opensWithTimestamp,
  putsItemsInBrackets,
  schoolNamesIn,
} from '../../language/index.ts';
import type { Block, Passage } from '../../layout/types.ts';
import type { Day } from '../when/days.ts';
import { occurrencesOf } from '../when/occurrences.ts';
import type { Setting } from '../when/resolve.ts';
import { isThisWeek, orderOf, schoolYearIn, weekOf, yearByWeekdays } from '../when/setting.ts';
import { findAudience } from './audience.ts';
import { findDateline } from './dateline.ts';
import { printedLines, type Printed } from './printed.ts';
import { findTitle } from './title.ts';

/** What holds for the whole notice. */
export interface Notice {
  /** Empty if it has none. */
  title: string;
  /** Whether a heading is the one that gave the title. */
  isTitle: (heading: string) => boolean;
  /** The title stands under a greeting, and so says what the letter is about. */
  hasSubject: boolean;
  setting: Setting;
  /** The class that it is addressed to; empty for the whole school. */
  audience: Band[];
  /** The letterhead, in lower case. There, "Kindergarten" is the school and not one of its classes. */
  letterhead: string;
  /** Lines that give the notice's own date or week, and no event. */
  datelines: Set<Passage>;
  /** A dateline that is later than the scan, and so may be an event's after all. */
  postdated?: Passage;
  hasItemsInBrackets: boolean;
}

const LETTERHEAD_LINES = 5;

/** "Week of 8 March" and "Class 1-B · October 11–15" say what the notice covers, where "Book Week, 8–12 March" is an event. */
const namesOnlyPeriod = ({ text, dates, rest, audiences, block }: Printed): boolean =>
  (dates[0]?.form === 'week' &&
    (rest === '' || block.kind === 'heading' || audiences.length > 0 || /[|·•]/.test(text))) ||
  (rest !== '' && isGenericHeading(rest)) ||
  namesWeek(text) ||
  (audiences.length > 0 && /[|·•]/.test(text));

export function describeNotice(blocks: Block[], today: Day, locale: string): Notice {
  const lines = printedLines(blocks);
  const opening = lines.filter(({ isOpening }) => isOpening);
  const points = lines.flatMap(({ dates }) => dates.flatMap((date) => date.points));
  const scanned: Setting = { now: today, hasOwnDate: false, order: orderOf(points, today, locale) };
  const dateline = findDateline(lines, scanned);
  const span = lines
    .filter((line) => line.isOpening || line.block.kind === 'heading')
    .map(({ text }) => schoolYearIn(text))
    .find(Boolean);
  const setting: Setting = {
    ...scanned,
    now: dateline?.day ?? yearByWeekdays(points, { ...scanned, span }),
    hasOwnDate: dateline !== undefined,
    span,
  };
  const weekIn = ({ dates }: Printed): Day | undefined =>
    dates.map((date) => weekOf(date, setting)).find(Boolean);
  const letterhead = opening
    .slice(0, LETTERHEAD_LINES)
    .flatMap(({ text }) => schoolNamesIn(text))
    .join(' ')
    .toLowerCase();
  // "This week" heads a section, and names no week of its own.
  const naming = opening.filter(({ dates }) => !dates.every(isThisWeek));
  const periods = naming.filter((line) => weekIn(line) && namesOnlyPeriod(line));
  const stamps = lines.filter(
    ({ text, dates: [date], block }) =>
      block.kind !== 'table' &&
      date &&
      opensWithTimestamp(text) &&
      (occurrencesOf(date, scanned)[0]?.day ?? Infinity) <= today,
  );
  const title = findTitle(lines, opening);
  return {
    title,
    isTitle: (heading) => title !== '' && mend(heading).endsWith(title),
    hasSubject:
      title !== '' &&
      opening.some(({ text }, index) => text.endsWith(title) && isSalutation(opening[index - 1]?.text ?? '')),
    setting: { ...setting, week: naming.map(weekIn).find(Boolean) },
    audience: findAudience(lines, opening, letterhead, title),
    letterhead,
    datelines: new Set(
      [...(dateline ? [dateline.line] : []), ...periods, ...stamps].map(({ passage }) => passage),
    ),
    postdated: dateline && dateline.day > today ? dateline.line.passage : undefined,
    hasItemsInBrackets: lines.some(({ text }) => putsItemsInBrackets(text)),
  };
}

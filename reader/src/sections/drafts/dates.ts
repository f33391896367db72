import {
  eventDatesIn,
  isBrokenOff,
  isExact,
  isExcepted,
  REASONS,
  recognise,
  recogniseWhen,
  standingOf,
  textAt,
  type DateMention,
  type DatePoint,
} from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import { doubtAboutPrint, doubtBetween } from '../doubts.ts';
import type { Part, Statement } from '../statement.ts';
import type { Day } from '../when/days.ts';
import { covers, occurrencesOf, type Occurrence } from '../when/occurrences.ts';
import type { Setting } from '../when/resolve.ts';
import { settingUnder, weekOf } from '../when/setting.ts';
import type { Said } from './said.ts';

interface Printed {
  mention: DateMention;
  text: string;
  part: Part;
  isBroken?: boolean;
}

interface Dating {
  /** Empty where the statement says nothing of when. */
  occurrences: Occurrence[];
  movedFrom: Day | null;
}

const isWeekdayAlone = ({ mention }: Printed): boolean =>
  !isExact(mention) && mention.points.some(({ weekday, relative }) => weekday !== undefined || relative);

const isRelative = ({ mention }: Printed): boolean => mention.points.some(({ relative }) => relative);

function printedIn({ part, read }: Said, isProse: boolean): Printed[] {
  const cell =
    part.role === 'when' && read.dates.length === 0 && read.times.length === 0
      ? recogniseWhen(read.text)
      : read;
  const mentions =
    cell !== read
      ? cell.dates
      : isProse && part.role !== 'when'
        ? eventDatesIn(read)
        : standingOf(read).dates;
  return mentions.map((mention) => ({
    mention,
    text: textAt(cell.text, mention),
    part,
    isBroken: cell === read && isBrokenOff(read, mention),
  }));
}

/** The dates that a statement is about, from its `when` parts, its own words, or a heading that is one date. */
function printedDates(said: Said[], { inherited, prose }: Statement): Printed[] {
  const from = (role: Part['role']): Printed[] =>
    said.filter(({ part }) => part.role === role).flatMap((each) => printedIn(each, prose !== undefined));
  const [when, what] = [from('when'), from('what')];
  const isTelling = (printed: Printed): boolean => isExact(printed.mention) || isWeekdayAlone(printed);
  const fixesDays = (printed: Printed): boolean => isTelling(printed) && printed.mention.form !== 'week';
  if (when.some(fixesDays)) return when;
  if (what.some(({ mention }) => isExact(mention)) || (what.some(isTelling) && (prose ?? when.length > 0)))
    return [...what, ...when];
  if (when.length > 0 || prose) return when;
  return inherited
    .slice(0, 2)
    .flatMap((passage) => {
      const { text, dates } = recognise(textOf(passage));
      return dates.filter(isExact).map((mention): Printed => ({
        mention,
        text: textAt(text, mention),
        part: { role: 'when', text, passage },
      }));
    })
    .slice(0, 1);
}

function withoutExceptions(occurrences: Occurrence[], said: Said[], setting: Setting): Occurrence[] {
  const excepted = said
    .flatMap(({ read }) => read.dates.filter((date) => isExact(date) && isExcepted(date, read.text)))
    .flatMap((date) => occurrencesOf(date, setting));
  return occurrences.filter(({ day, isRepeat }) => !(isRepeat && excepted.some((days) => covers(days, day))));
}

/** Places a statement on the calendar. A weekday, a day and a month printed in separate cells complete one another. */
export function datingOf(said: Said[], statement: Statement, outer: Setting): Dating {
  const printed = printedDates(said, statement);
  const headed = settingUnder(
    [
      ...printed.filter((each) => !isExact(each.mention)).map(({ text }) => text),
      statement.prose?.week ?? '',
      ...statement.inherited.map(textOf),
    ],
    outer,
  );
  const weekdays = printed.filter(isWeekdayAlone);
  const exact = printed.filter(({ mention }) => isExact(mention));
  const weeks = exact.filter(
    ({ mention }) =>
      weekOf(mention, headed) &&
      (mention.form === 'week'
        ? printed.length > 1
        : weekdays.length > 0 && weekdays[0]?.mention.form === 'days'),
  );
  const days = exact.filter((each) => !weeks.includes(each));
  const setting: Setting = {
    ...headed,
    week: (weeks[0] && weekOf(weeks[0].mention, headed)) ?? headed.week,
    // "On Friday" in a dated letter is the coming one, but a table's "Friday" may be any or every one.
    hasOwnDate:
      headed.hasOwnDate && (statement.prose !== undefined || days.length > 0 || weekdays.some(isRelative)),
  };
  const chosen =
    days.length > 0 ? days : weekdays.length > 0 ? weekdays : weeks.length > 0 ? weeks : printed.slice(0, 1);
  const withWeekday = (points: DatePoint[]): DatePoint[] => {
    const named = days.length === 1 ? weekdays[0]?.mention.points : undefined;
    return named?.length === points.length
      ? points.map((point, index) => ({ ...point, weekday: point.weekday ?? named[index]?.weekday }))
      : points;
  };
  const occurrences = chosen.flatMap(({ mention, text, part, isBroken }) => {
    return occurrencesOf({ ...mention, points: withWeekday(mention.points) }, setting).map((found) => ({
      ...found,
      doubts: [
        ...found.doubts,
        ...(isBroken ? [doubtBetween('unclear-print', REASONS.brokenDate)] : []),
        ...(found.isConfirmed ? [] : [doubtAboutPrint(text, part.passage)]),
        ...(part.guessed && !found.isConfirmed ? [doubtBetween('unclear-meaning', REASONS.guessed)] : []),
      ],
    }));
  });
  const former = said
    .map(({ part, read }) => {
      const { former, isCancelled, dates } = standingOf(read);
      return former ?? (isCancelled && part.role === 'note' && statement.prose ? dates[0] : undefined);
    })
    .find(Boolean);
  return {
    occurrences: withoutExceptions(occurrences, said, setting),
    movedFrom: (former && occurrencesOf(former, setting)[0]?.day) ?? null,
  };
}

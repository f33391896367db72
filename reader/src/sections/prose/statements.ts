import {
  eventDatesIn,
  goesOnAboutThem,
  isExact,
  isGenericHeading,
  mend,
  recogniseWho,
  speaksOfDate,
  standingOf,
  titleOfSentence,
} from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage } from '../../layout/types.ts';
import type { Notice } from '../notice.ts';
import type { Statement } from '../statement.ts';
import { occurrencesOf } from '../when/occurrences.ts';
import type { Setting } from '../when/resolve.ts';
import type { Line } from './lines.ts';
import { isPractical, ownerOf } from './owners.ts';
import { remarksOf, type Remark } from './remarks.ts';

/** "On Friday, bring a hat" and "The date will follow" only add to an event that is named before them. */
function repeatsDate({ read, line, part }: Remark, earlier: Remark[]): boolean {
  if (part.role !== 'what' || read.dates.some(isExact) || line.day) return false;
  const openers = earlier.filter(({ opens }) => opens);
  const [point] = read.dates.flatMap(({ points }) => points);
  if (!point) {
    const title = titleOfSentence(read);
    return openers.at(-1)?.line === line && (title?.kind !== 'name' || speaksOfDate(title.text));
  }
  const weekdays = openers.flatMap((opener) =>
    opener.read.dates.flatMap(({ points }) => points.map(({ weekday }) => weekday)),
  );
  return point.weekday !== undefined && !point.relative && weekdays.includes(point.weekday);
}

/** "The fair was to be on the 5th. It is now on the 12th." is one piece of news. */
const isAnswered = ({ read, line }: Remark, later: Remark[]): boolean =>
  standingOf(read).former !== undefined &&
  eventDatesIn(read).length === 0 &&
  later.some((other) => other.line === line && other.opens && goesOnAboutThem(other.read.text));

/** Marks what is over. Where everything is, the notice is an old one, and only the tense can tell. */
function withHistoryMarked(remarks: Remark[], setting: Setting): Remark[] {
  const isOver = ({ read }: Remark): boolean => {
    const days = eventDatesIn(read).flatMap((date) =>
      occurrencesOf(date, { ...setting, looksBack: standingOf(read).isPast }),
    );
    return days.length > 0 && days.every(({ day, lastDay }) => (lastDay ?? day ?? Infinity) < setting.now);
  };
  const isOld = remarks.filter(({ opens }) => opens).every(isOver);
  return remarks.map((remark) => ({
    ...remark,
    isHistory: remark.opens && isOver(remark) && (!isOld || standingOf(remark.read).isPast),
  }));
}

/** The opener that the heading is about. The title of a letter with several events in it is the name of none of them. */
function headedOpener(openers: Remark[], isNoticeTitle: boolean): Remark | undefined {
  const events = openers.filter(({ isDeadline, isHistory }) => !isDeadline && !isHistory);
  return events.length > 1 && isNoticeTitle ? undefined : (events[0] ?? openers[0]);
}

/**
 * What the lines under one heading say: a statement for each date, holding the sentences that are about it.
 * Requests with no date near them become undated statements, for an event named elsewhere.
 */
export function proseStatements(lines: Line[], inherited: Passage[], notice: Notice): Statement[] {
  const remarks = withHistoryMarked(remarksOf(lines), notice.setting).map((remark, index, all): Remark =>
    repeatsDate(remark, all.slice(0, index)) || (remark.opens && isAnswered(remark, all.slice(index + 1)))
      ? { ...remark, opens: false, part: { ...remark.part, role: 'note' } }
      : remark,
  );
  const owners = new Map(remarks.map((remark) => [remark, remark.opens ? remark : ownerOf(remark, remarks)]));
  const openers = remarks.filter(({ opens }) => opens);
  const heading = inherited[0] && textOf(inherited[0]);
  const headed = headedOpener(openers, heading !== undefined && notice.title.endsWith(mend(heading)));

  const dated = openers.map((opener, index): Statement => {
    const { line, part, read, topic, isDeadline } = opener;
    const parts = remarks.filter((remark) => owners.get(remark) === opener).map((remark) => remark.part);
    const isHeaded = part.role === 'when' || (opener === headed && !line.day);
    const before = openers.slice(0, index).findLast(({ isHistory }) => !isHistory);
    const prose = {
      topic:
        topic && (!isGenericHeading(topic) || recogniseWho(topic)) ? topic : isHeaded ? heading : undefined,
      sequelTo:
        before?.line === line && (isDeadline || goesOnAboutThem(read.text)) ? before.part.text : undefined,
    };
    return { parts: line.day ? [line.day, ...parts] : parts, inherited, prose };
  });
  const strays = remarks
    .filter((remark) => !owners.get(remark) && isPractical(remark))
    .map(({ part }) => part);
  const groups = [
    strays.filter(({ role }) => role !== 'note'),
    ...strays.filter(({ role }) => role === 'note').map((part) => [part]),
  ];
  return [
    ...dated,
    ...groups
      .filter((parts) => parts.length > 0)
      .map((parts) => ({ parts, inherited, prose: { topic: heading } })),
  ];
}

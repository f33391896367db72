/** Dated remarks that turn out to open no statement, or one that is over. */
import {
  eventDatesIn,
  givesNewDate,
  goesOnAboutThem,
  isExact,
  speaksOfDate,
  standingOf,
  titleOfSentence,
} from '../../language/index.ts';
import type { Day } from '../when/days.ts';
import { occurrencesOf } from '../when/occurrences.ts';
import type { Setting } from '../when/resolve.ts';
import type { Remark } from './remarks.ts';

/** "On Friday, bring a hat" and "The date will follow" only add to an event that is named before them. */
function repeatsDate({ read, line, part }: Remark, openers: Remark[], weekdaysAbove: Set<number>): boolean {
  if (part.role !== 'what' || read.dates.some(isExact) || line.day) return false;
  const [point] = eventDatesIn(read).flatMap(({ points }) => points);
  const title = titleOfSentence(read);
  if (!point) return openers.at(-1)?.line === line && (title?.kind !== 'name' || speaksOfDate(title.text));
  if (point.weekday === undefined || point.relative) return false;
  const isNamedHere = openers.some((opener) => weekdaysIn(opener).includes(point.weekday));
  return isNamedHere || (weekdaysAbove.has(point.weekday) && (!title || title.kind === 'vague'));
}

const weekdaysIn = ({ read }: Remark): (number | undefined)[] =>
  read.dates.flatMap(({ points }) => points.map(({ weekday }) => weekday));

/** "Day: Wednesday" is half of the "Date: 10 February" beside it. */
const isHalfOfDate = ({ part, read }: Remark, neighbours: (Remark | undefined)[]): boolean =>
  part.role === 'when' &&
  !read.dates.some(isExact) &&
  read.rest === '' &&
  neighbours.some((other) => other?.part.role === 'when' && other.read.dates.some(isExact));

/** "The fair was to be on the 5th. It is now on the 12th." is one piece of news: this finds its second half. */
function answerTo({ read, line }: Remark, later: Remark[]): Remark | undefined {
  const { former, isCancelled } = standingOf(read);
  const next = later.find(({ opens }) => opens);
  if (
    !next ||
    eventDatesIn(next.read).length === 0 ||
    !(isCancelled || (former && eventDatesIn(read).length === 0))
  )
    return undefined;
  const isMove = givesNewDate(next.read.text);
  const isSameThing =
    goesOnAboutThem(next.read.text) || (titleOfSentence(next.read)?.kind ?? 'vague') === 'vague';
  return isSameThing && (isMove || (!isCancelled && next.line === line)) ? next : undefined;
}

/** Marks what is over. Where everything is, the notice is an old one, and only the tense can tell. */
function markHistory(openers: Remark[], setting: Setting): void {
  let previous: Day | undefined;
  const isOver = ({ read }: Remark): boolean => {
    const days = eventDatesIn(read).flatMap((date) =>
      occurrencesOf(date, { ...setting, previous, looksBack: standingOf(read).isPast }),
    );
    previous = days.at(-1)?.day ?? previous;
    return days.length > 0 && days.every(({ day, lastDay }) => (lastDay ?? day ?? Infinity) < setting.now);
  };
  const over = openers.filter(isOver);
  for (const opener of over)
    opener.isHistory = over.length < openers.length || standingOf(opener.read).isPast;
}

/** Settles, in place, which remarks open a statement. `weekdaysAbove` are those of the dates under earlier headings. */
export function settleOpeners(remarks: Remark[], setting: Setting, weekdaysAbove: Set<number>): void {
  remarks.forEach((remark, index) => {
    if (isHalfOfDate(remark, [remarks[index - 1], remarks[index + 1]])) remark.opens = false;
  });
  const dated = remarks.filter(({ opens }) => opens);
  markHistory(dated, setting);
  dated.forEach((remark, index) => {
    remark.isAbout = answerTo(remark, dated.slice(index + 1, index + 2));
    if (
      remark.isAbout ||
      repeatsDate(
        remark,
        dated.slice(0, index).filter(({ opens }) => opens),
        weekdaysAbove,
      )
    )
      Object.assign(remark, { opens: false, part: { ...remark.part, role: 'note' } });
  });
}

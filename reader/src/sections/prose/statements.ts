import { occurrencesOf } from '../when/occurrences.ts';
import {
  asksPlainly,
  eventDatesIn,
  isExact,
  isGenericHeading,
  isPaperwork,
  itemsAskedIn,
  keywordsOf,
  mend,
  standingOf,
  startTimesIn,
  tellsOfStart,
  titleOfSentence,
} from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage } from '../../layout/types.ts';
import type { Notice } from '../notice.ts';
import type { Statement } from '../statement.ts';
import type { Line } from './lines.ts';
import { remarksOf, type Remark } from './remarks.ts';

const itemsOf = ({ part, read }: Remark): string[] =>
  part.role === 'bring' ? [part.text] : itemsAskedIn(read);

/** Away from the event's own paragraph, only what a parent has to act on is about the event. */
const isPractical = (remark: Remark): boolean =>
  remark.part.role !== 'note' ||
  remark.part.label !== undefined ||
  asksPlainly(remark.read) ||
  (startTimesIn(remark.read).length > 0 &&
    (tellsOfStart(remark.read.text) ||
      remark.read.audiences.length > 0 ||
      remark.read.clauses.every(({ verb }) => verb < 0)));

/** "On Friday, bring a hat" and "The date will follow" only add to an event that is dated close by. */
function repeatsDate(remark: Remark, others: Remark[]): boolean {
  const points = remark.read.dates.flatMap((date) => date.points);
  if (remark.read.dates.some(isExact) || remark.line.day) return false;
  const earlier = others.slice(0, others.indexOf(remark)).filter(({ opens }) => opens);
  if (points.length === 0)
    return (
      earlier.at(-1)?.line === remark.line &&
      (titleOfSentence(remark.read)?.kind !== 'name' ||
        /\bdate\b/i.test(titleOfSentence(remark.read)?.text ?? ''))
    );
  const [{ weekday, relative } = {}] = points;
  return (
    weekday !== undefined &&
    !relative &&
    earlier.some(({ read }) =>
      read.dates.some((date) => date.points.some((point) => point.weekday === weekday)),
    )
  );
}

/** The dated remark that an undated one is about. */
function ownerOf(remark: Remark, remarks: Remark[]): Remark | undefined {
  const index = remarks.indexOf(remark);
  const openers = (some: Remark[]): Remark[] => some.filter(({ opens, isHistory }) => opens && !isHistory);
  const nearestFirst = [...openers(remarks.slice(0, index)).reverse(), ...openers(remarks.slice(index + 1))];
  const beside = nearestFirst.filter(({ line }) => line === remark.line);
  const items = itemsOf(remark);
  const wantsDeadline = items.length > 0 && items.every(isPaperwork);
  const suits = ({ isDeadline }: Remark): boolean => isDeadline === wantsDeadline;
  const words = keywordsOf(remark.read.text);
  const isNamed = (opener: Remark): boolean => {
    const name = [...keywordsOf(titleOfSentence(opener.read)?.text ?? '')];
    return !opener.isDeadline && name.length > 0 && name.every((word) => words.has(word));
  };
  if (beside.length === 0 && !isPractical(remark))
    return remark.line.text.length < 160 && remarks[index - 1]?.line.day ? nearestFirst[0] : undefined;
  if (
    items.length === 0 &&
    remark.read.times.length === 0 &&
    remark.part.role === 'note' &&
    beside.length > 0
  )
    return beside[0];
  const named = nearestFirst.find(isNamed);
  if (named) return named;
  if (beside.length > 0) return beside.find(suits) ?? beside[0];
  return /^(?:for|at|during) (?:the|our)\b/i.test(remark.read.text)
    ? undefined
    : (nearestFirst.find(suits) ?? (wantsDeadline ? nearestFirst[0] : undefined));
}

/**
 * What the lines under one heading say: a statement for each date, holding the sentences that are about it.
 * Requests with no date near them become undated statements, for an event named elsewhere.
 */
export function proseStatements(
  lines: Line[],
  inherited: Passage[],
  { setting, title }: Notice,
): Statement[] {
  const remarks = remarksOf(lines);
  for (const remark of remarks) {
    const days = eventDatesIn(remark.read).flatMap((date) =>
      occurrencesOf(date, { ...setting, looksBack: standingOf(remark.read).isPast }),
    );
    remark.isHistory =
      days.length > 0 && days.every(({ day, lastDay }) => (lastDay ?? day ?? Infinity) < setting.now);
  }
  if (remarks.every(({ opens, isHistory }) => isHistory === true || !opens))
    remarks.forEach((remark) => (remark.isHistory &&= standingOf(remark.read).isPast));
  for (const remark of remarks.filter(
    (each) => each.opens && each.part.role === 'what' && repeatsDate(each, remarks),
  )) {
    Object.assign(remark, { opens: false, part: { ...remark.part, role: 'note' } });
  }
  const owners = new Map(remarks.map((remark) => [remark, remark.opens ? remark : ownerOf(remark, remarks)]));
  const openers = remarks.filter(({ opens }) => opens);
  const heading = inherited[0] && textOf(inherited[0]);
  const events = openers.filter(({ isDeadline, isHistory }) => !isDeadline && !isHistory);
  // The title of a letter with several events in it is the name of none of them.
  const main =
    events.length > 1 && heading && title.endsWith(mend(heading)) ? undefined : (events[0] ?? openers[0]);
  const dated = openers.map((opener): Statement => {
    const parts = remarks.filter((remark) => owners.get(remark) === opener).map(({ part }) => part);
    const isHeaded = opener.part.role === 'when' || (opener === main && !opener.line.day);
    const topic =
      opener.topic && !isGenericHeading(opener.topic) ? opener.topic : isHeaded ? heading : undefined;
    const before = openers[openers.indexOf(opener) - 1];
    const goesOn =
      before?.line === opener.line && (opener.isDeadline || /^(?:\w+ ){0,4}they\b/i.test(opener.read.text));
    const prose = { topic, sequelTo: goesOn ? before.part.text : undefined };
    return { parts: opener.line.day ? [opener.line.day, ...parts] : parts, inherited, prose };
  });
  const strays = remarks.filter((remark) => !owners.get(remark) && isPractical(remark));
  const listed = strays.filter(({ part }) => part.role !== 'note');
  const groups = [
    listed,
    ...strays.filter((remark) => !listed.includes(remark)).map((remark) => [remark]),
  ].filter((group) => group.length > 0);
  return [
    ...dated,
    ...groups.map((group): Statement => ({
      parts: group.map(({ part }) => part),
      inherited,
      prose: { topic: heading },
    })),
  ];
}

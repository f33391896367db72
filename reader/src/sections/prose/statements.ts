import {
  isExact,
  isGenericHeading,
  isPaperwork,
  itemsAskedIn,
  keywordsOf,
  startTimesIn,
  tellsOfStart,
  titleOfSentence,
} from '../../language/index.ts';
import { textOf } from '../../layout/passage.ts';
import type { Passage } from '../../layout/types.ts';
import type { Statement } from '../statement.ts';
import type { Line } from './lines.ts';
import { remarksOf, type Remark } from './remarks.ts';

const itemsOf = ({ part, read }: Remark): string[] =>
  part.role === 'bring' ? [part.text] : itemsAskedIn(read);

/** Away from the event's own paragraph, only what a parent has to act on is about the event. */
const isPractical = (remark: Remark): boolean =>
  remark.part.role !== 'note' ||
  remark.part.label !== undefined ||
  itemsOf(remark).length > 0 ||
  (startTimesIn(remark.read).length > 0 &&
    (tellsOfStart(remark.read.text) || remark.read.clauses.every(({ verb }) => verb < 0)));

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
  const openers = (some: Remark[]): Remark[] => some.filter(({ opens }) => opens);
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
  if (!isPractical(remark))
    return (
      beside[0] ??
      (remark.line.text.length < 160 && remarks[index - 1]?.line.day ? nearestFirst[0] : undefined)
    );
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
export function proseStatements(lines: Line[], inherited: Passage[]): Statement[] {
  const remarks = remarksOf(lines);
  for (const remark of remarks.filter(
    (each) => each.opens && each.part.role === 'what' && repeatsDate(each, remarks),
  )) {
    Object.assign(remark, { opens: false, part: { ...remark.part, role: 'note' } });
  }
  const owners = new Map(remarks.map((remark) => [remark, remark.opens ? remark : ownerOf(remark, remarks)]));
  const openers = remarks.filter(({ opens }) => opens);
  const heading = inherited[0] && textOf(inherited[0]);
  const main = openers.find(({ isDeadline }) => !isDeadline) ?? openers[0];
  const dated = openers.map((opener): Statement => {
    const parts = remarks.filter((remark) => owners.get(remark) === opener).map(({ part }) => part);
    const isHeaded = opener.part.role === 'when' || (opener === main && !opener.line.day);
    const topic =
      opener.topic && !isGenericHeading(opener.topic) ? opener.topic : isHeaded ? heading : undefined;
    return { parts: opener.line.day ? [opener.line.day, ...parts] : parts, inherited, prose: { topic } };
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

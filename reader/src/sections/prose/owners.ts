import {
  asksPlainly,
  isPaperwork,
  itemsAskedIn,
  keywordsOf,
  namesItsOccasion,
  startTimesIn,
  tellsOfStart,
  titleOfSentence,
} from '../../language/index.ts';
import type { Remark } from './remarks.ts';

/** How many of the nearest events a sentence can pick out by name. */
const NAMING_REACH = 12;

/** Away from an event's own paragraph, only what a parent has to act on is taken to be about it. */
export function isPractical({ part, read }: Remark): boolean {
  if (part.role !== 'note' || part.label !== undefined || asksPlainly(read)) return true;
  const isTimetable =
    tellsOfStart(read.text) || read.audiences.length > 0 || read.clauses.every(({ verb }) => verb < 0);
  return isTimetable && startTimesIn(read).length > 0;
}

function isNamedBy(remark: Remark, opener: Remark): boolean {
  const name = [...keywordsOf(titleOfSentence(opener.read)?.text ?? '')];
  const words = keywordsOf(remark.read.text);
  return !opener.isDeadline && name.length > 0 && name.every((word) => words.has(word));
}

/** A paragraph straight under a dated heading or line describes it. */
function describes({ line }: Remark, opener: Remark | undefined, remarks: Remark[]): boolean {
  const above = remarks.findLast((other, index) => other.line !== line && remarks[index + 1]?.line === line);
  return (
    opener !== undefined &&
    above?.line === opener.line &&
    (opener.line.day !== undefined || opener.part.role === 'when' || opener.line.isProminent)
  );
}

/** The dated remark that an undated one is about: the one that it names, else the nearest. Forms and money go to a deadline. */
export function ownerOf(remark: Remark, remarks: Remark[]): Remark | undefined {
  const index = remarks.indexOf(remark);
  const nearestFirst = [...remarks.slice(0, index).reverse(), ...remarks.slice(index + 1)].filter(
    ({ opens, isHistory }) => opens && !isHistory,
  );
  const beside = nearestFirst.filter(({ line }) => line === remark.line);
  if (beside.length === 0 && !isPractical(remark))
    return describes(remark, nearestFirst[0], remarks) ? nearestFirst[0] : undefined;

  const items = remark.part.role === 'bring' ? [remark.part.text] : itemsAskedIn(remark.read);
  if (beside.length > 0 && items.length === 0 && remark.read.times.length === 0) return beside[0];
  const wantsDeadline = items.length > 0 && items.every(isPaperwork);
  const suits = ({ isDeadline }: Remark): boolean => isDeadline === wantsDeadline;
  const closest =
    nearestFirst.slice(0, NAMING_REACH).find((opener) => isNamedBy(remark, opener)) ??
    beside.find(suits) ??
    beside[0];
  if (closest || namesItsOccasion(remark.read.text)) return closest;
  return nearestFirst.find(suits) ?? (wantsDeadline ? nearestFirst[0] : undefined);
}

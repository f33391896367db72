import {
  isContactLine,
  isExact,
  isReference,
  isSalutation,
  isSchoolName,
  mend,
  namesNewsletter,
  readLabel,
  withoutMarker,
} from '../../language/index.ts';
import { best } from '../../layout/collections.ts';
import type { Printed } from './printed.ts';

/** How far past the opening a title may stand. */
const LATE_LINES = 3;

const couldBeTitle = ({ text, rest, isBody, dates, block }: Printed): boolean =>
  !text.endsWith(':') &&
  (rest !== '' || !dates.every(isExact)) &&
  (block.kind === 'heading' || !/[a-z]{3}[.!] |[a-z\d][.!]$/.test(text)) &&
  ![isContactLine, isSalutation, isReference].some((isFurniture) => isFurniture(text)) &&
  !isBody;

/** The subject line, or else the most prominent early line that is more than the school's name or the first of its sections. */
export function findTitle(lines: Printed[], opening: Printed[]): string {
  const subject = opening
    .map(({ text }) => readLabel(text, false))
    .find((labelled) => labelled?.introduces === 'what');
  const levels = lines.flatMap(({ block }) => (block.kind === 'heading' ? [block.level] : []));
  const rank = ({ block, text, rest, isOpening }: Printed): number => {
    const level = block.kind === 'heading' ? block.level : undefined;
    const headsSection =
      level !== undefined && level > 1 && levels.filter((other) => other === level).length > 3;
    const prominence = level === undefined || headsSection ? 0 : 10 - level - (rest === '' ? 1 : 0);
    return prominence + Number(namesNewsletter(text)) - (isSchoolName(text) ? 9.5 : 0) - (isOpening ? 0 : 3);
  };
  const early = lines.slice(0, opening.length + LATE_LINES).filter(couldBeTitle);
  return mend(subject?.value || withoutMarker(best(early, rank)?.text ?? ''));
}

import type { Band } from '@newsletter/shared';
import { classesIn, limitsAudience, recognise, recogniseWho, type Recognised } from '../../language/index.ts';
import { unique } from '../../layout/collections.ts';
import { textOf } from '../../layout/passage.ts';
import type { Notice } from '../notice/index.ts';
import type { Statement } from '../statement.ts';
import { saidIn, type Said } from './said.ts';

/** Empty for the whole school, and null where the text names no one. */
function bandsIn(read: Recognised, notice: Notice): Band[] | null {
  if (read.audiences.some(({ bands, loose }) => bands.length === 0 && !loose)) return [];
  // In a letter to one class, "the infants" and "April babies" are no other class.
  const classes = classesIn(read, notice.letterhead).filter(
    ({ loose }) => !loose || notice.audience.length === 0,
  );
  return classes.length > 0 ? unique(classes.flatMap(({ bands }) => bands)) : null;
}

/** In a heading, even "Everyone" is meant to the letter. */
function bandsInHeading(text: string, notice: Notice): Band[] | null {
  const read = recognise(text);
  return bandsIn(read, notice) ?? (read.audiences.some(({ bands }) => bands.length === 0) ? [] : null);
}

/** "(Pre-K only)", "Open to Year 5", or a cell that holds nothing but a class. */
const isRestriction = ({ part, read }: Said): boolean =>
  part.role === 'note' &&
  read.audiences.length > 0 &&
  (limitsAudience(read.text) || (read.rest === '' && read.times.length === 0));

/** Who a statement is for: by its `who` parts, its own words, the sentences around them, or the headings above. */
export function targetsOf(said: Said[], { inherited, prose }: Statement, notice: Notice): Band[] | null {
  const stated = said
    .filter(({ part }) => part.role === 'who')
    .map(({ part }) => recogniseWho(part.text, part.label));
  const named = unique(stated.flatMap((bands) => bands ?? []));
  if (named.length > 0) return named;
  const main = said.findIndex(({ part }) => part.role === 'what');
  const nearestFirst = [
    ...said.filter(({ part }) => part.role === 'what' || part.role === 'when'),
    ...said.filter(isRestriction),
    ...(prose ? said.slice(0, Math.max(0, main)).reverse() : []),
  ];
  const own = nearestFirst.map(({ read }) => bandsIn(read, notice)).find(Boolean);
  const headings = [prose?.topic ?? '', ...inherited.map(textOf)];
  const carried = prose?.follows && targetsOf(saidIn(prose.follows), prose.follows, notice);
  return (
    own ??
    stated.find(Boolean) ??
    carried ??
    headings.map((text) => bandsInHeading(text, notice)).find(Boolean) ??
    null
  );
}

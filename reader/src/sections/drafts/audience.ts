import type { Band } from '@newsletter/shared';
import { classesIn, recognise, recogniseWho, type Recognised } from '../../language/index.ts';
import { unique } from '../../layout/collections.ts';
import { textOf } from '../../layout/passage.ts';
import type { Notice } from '../notice.ts';
import type { Statement } from '../statement.ts';
import type { Said } from './draft.ts';

function bandsIn(read: Recognised, notice: Notice): Band[] | null {
  const classes = classesIn(read, notice.letterhead);
  if (read.audiences.some(({ bands, loose }) => bands.length === 0 && !loose)) return [];
  return classes.length > 0 ? unique(classes.flatMap(({ bands }) => bands)) : null;
}

/** Who a statement is for: by its `who` parts, its own words, the sentences before them, or the headings above. */
export function targetsOf(said: Said[], { inherited, prose }: Statement, notice: Notice): Band[] | null {
  const stated = said
    .filter(({ part }) => part.role === 'who')
    .map(({ part }) => recogniseWho(part.text, part.label))
    .filter((bands) => bands !== null);
  const main = said.findIndex(({ part }) => part.role === 'what');
  const own = said
    .filter(({ part }, index) => (prose ? index === main : part.role === 'what') || part.role === 'when')
    .map(({ read }) => bandsIn(read, notice))
    .find(Boolean);
  if (stated.length > 0)
    return stated.some((bands) => bands.length > 0)
      ? unique(stated.flat())
      : own && !prose && said[main]?.read.audiences.length
        ? own
        : [];
  const opensWithClass = ({ read }: Said): boolean =>
    (classesIn(read, notice.letterhead)[0]?.start ?? Infinity) < 12;
  const leadIn = prose ? said.slice(0, Math.max(0, main)).findLast(opensWithClass) : undefined;
  const restricted = said.find(
    ({ part, read }) =>
      part.role === 'note' &&
      read.audiences.length > 0 &&
      (/\bonly\b|^(?:for|open to)\b/i.test(read.text) || (read.rest === '' && read.times.length === 0)),
  );
  const near = [restricted, leadIn].map((each) => each && bandsIn(each.read, notice)).find(Boolean);
  const headed = [prose?.sequelTo ?? '', prose?.topic ?? '', ...inherited.map(textOf)].map((text) => {
    const read = recognise(text);
    return read.audiences.some(({ bands }) => bands.length === 0) ? [] : bandsIn(read, notice);
  });
  return own ?? near ?? headed.find(Boolean) ?? null;
}

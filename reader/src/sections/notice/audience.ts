import type { Band } from '@newsletter/shared';
import { classesIn, classTaughtIn, isSalutation, recogniseWho } from '../../language/index.ts';
import { unique } from '../../layout/collections.ts';
import type { Printed } from './printed.ts';

const SIGNATURE_LINES = 4;

/** The one class that the greeting names, or else the title and letterhead, unless other classes have news in it too. */
export function findAudience(
  lines: Printed[],
  opening: Printed[],
  letterhead: string,
  title: string,
): Band[] {
  const groupsIn = (some: Printed[]): Band[][] =>
    some.flatMap((line) => classesIn(line, letterhead).map(({ bands }) => bands));
  const greeted = groupsIn(opening.filter(({ text }) => isSalutation(text))).flat();
  if (greeted.length > 0) return unique(greeted);
  const firstBox = opening.findIndex(
    ({ passage, text }, index) => index > 0 && passage.frame && !text.endsWith(title),
  );
  const head = firstBox < 0 ? opening : opening.slice(0, firstBox);
  const masthead = head.filter(
    ({ dates, times }, index) => index < 3 || (dates.length === 0 && times.length === 0),
  );
  const signed = lines.slice(-SIGNATURE_LINES).flatMap(({ text }) => recogniseWho(classTaughtIn(text)) ?? []);
  const [named = unique(signed), ...others] = groupsIn(masthead);
  const differs = (bands: Band[]): boolean => bands.some((band) => !named.includes(band));
  const body = lines.slice(head.length);
  const headed = groupsIn(body.filter(({ rest }) => rest.split(' ').length < 6));
  return [...others, ...headed].some(differs) || groupsIn(body).filter(differs).length > 1 ? [] : named;
}

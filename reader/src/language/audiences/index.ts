import type { Band } from '@newsletter/shared';
import { countFrom } from '../numbers.ts';
import { findAll, type Span } from '../spans.ts';
import { agedList, agesIn, monthsOld, pluralAges, underAge, yearsOld } from './ages.ts';
import {
  compositeClass,
  fromKindergarten,
  gradesIn,
  keyStage,
  ordinalThenWord,
  romanClass,
  wordThenNumber,
} from './grades.ts';
import { bandsOf, LINK, RANGE_MARK, type Levels } from './levels.ts';
import { everyone, stages } from './stages.ts';

export interface AudienceMention extends Span {
  /** Empty for everyone. */
  bands: Band[];
  /** The word is also used of a whole school, or in everyday senses. */
  loose: boolean;
}

const RECOGNISERS = [
  keyStage,
  ordinalThenWord,
  monthsOld,
  agedList,
  wordThenNumber,
  romanClass,
  compositeClass,
  fromKindergarten,
  yearsOld,
  underAge,
  pluralAges,
  ...stages,
  everyone,
];
const JOINS = new RegExp(String.raw`^(?:${LINK}|,?\s?\(?)$`, 'i');
const JOINS_AS_RANGE = new RegExp(String.raw`^\s?${RANGE_MARK}\s?$`, 'i');

/** Who a text names. Neighbours such as "Reception and KS1" or "P1–P3" make one mention. */
export function findAudiences(text: string): AudienceMention[] {
  const joined: (Levels & Span)[] = [];
  for (const next of findAll(text, RECOGNISERS)) {
    const open = joined.at(-1);
    const gap = text.slice(open?.end, next.start);
    if (!open || !JOINS.test(gap) || open.levels.length === 0 || next.levels.length === 0) {
      joined.push(next);
      continue;
    }
    const between = JOINS_AS_RANGE.test(gap)
      ? countFrom(Math.max(...open.levels), Math.min(...next.levels))
      : [];
    // In "Nursery (under 2s)", the ages outrank the name.
    open.levels =
      open.loose && gap.includes('(') ? next.levels : [...open.levels, ...between, ...next.levels];
    open.end = next.end + Number(gap.includes('(') && text[next.end] === ')');
    open.loose = false;
  }
  return joined.map(({ levels, loose = false, start, end }) => ({
    bands: bandsOf(levels),
    loose,
    start,
    end,
  }));
}

/** Reads text that is known to say who: there, "1st & 2nd" and "3-4" need no other word. Null if it names no one. */
export function recogniseWho(text: string, label = ''): Band[] | null {
  const printed = text.replace(/\s+/g, ' ').trim();
  // Under "Class", a year may have its class's name after it: "1 Robins".
  const line = /\bclass/i.test(label) ? printed.replace(/^(\d) \p{Lu}\p{Ll}+$/u, '$1') : printed;
  if (/^(?:(?:\d\d?(?:st|nd|rd|th|[a-rt-z])?|pre-?k|[kr]|and|to)\b[\s,&/+~–-]*){1,12}$/i.test(line)) {
    const bands =
      /\broom/i.test(label) && /^\d/.test(line)
        ? []
        : bandsOf(/\bage/i.test(label) ? agesIn(line) : gradesIn(line));
    return bands.length > 0 ? bands : null;
  }
  const mentions = findAudiences(line);
  return mentions.length > 0 ? [...new Set(mentions.flatMap(({ bands }) => bands))] : null;
}

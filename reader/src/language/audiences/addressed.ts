import type { Band } from '@newsletter/shared';
import type { Recognised } from '../recognise.ts';
import { textAfter, textAt, textBefore } from '../spans.ts';
import type { AudienceMention } from './index.ts';

const SPEAKS_OF_SCHOOL =
  /^ (?:is |will be |will )?(?:closed?|shut|re-?opens?|closes)|^ (?:nursery|school|academy|cent)/i;
const LEAVES_OUT = /\b(?:by|except(?: for)?|apart from|not|than|at|into|help of|incoming) (?:the |our )?$/i;
const OWNS_SOMETHING =
  /^ (?:playground|gate|entrance|door|teachers?|staff|building|hall|corridor|buddies|classroom|places?\b)/i;

/** The classes that a text is for. Not the school by its name, nor a class that only hosts or is left out. */
export const classesIn = ({ text, audiences }: Recognised, letterhead: string): AudienceMention[] =>
  audiences.filter((mention) => {
    const [before, name, after] = [
      textBefore(text, mention),
      textAt(text, mention),
      textAfter(text, mention),
    ];
    const isPlace = /^(?:nursery|kind|pre)/.test(name) && /\b(?:to|from|in) (?:the )?$/.test(before);
    const isSchool =
      mention.loose && (letterhead.includes(name.toLowerCase()) || isPlace || SPEAKS_OF_SCHOOL.test(after));
    return mention.bands.length > 0 && !isSchool && !LEAVES_OUT.test(before) && !OWNS_SOMETHING.test(after);
  });

/** At a primary school "the Infants" are its youngest class, and at a kindergarten even the six-year-olds are in kindergarten. */
export function bandAt(letterhead: string, band: Band): Band {
  const takesBabies = /nursery|day ?care|child ?care/.test(letterhead);
  const isPrimary = /\b(?:primary|national|infants?|scoil)\b/.test(letterhead);
  const isKindergarten =
    /\b(?:kindergarten|pre-?school)$/.test(letterhead) && !/ school|elementary|academy/.test(letterhead);
  const isTooYoung = band === 'infant' && isPrimary && !takesBabies;
  return isTooYoung || (band === 'grade-1' && isKindergarten) ? 'kindergarten' : band;
}

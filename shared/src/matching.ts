/** Turns what the reader found into entries for a family's own children. */
import {
  type Band,
  bandLabel,
  bandOfGrade,
  bandOn,
  correctedBand,
  gradeOfBand,
  SCHOOL_AGE,
} from './bands.ts';
import { ageOn } from './days.ts';
import { unmatchedDoubt } from './doubts.ts';
import { SURE_CONFIDENCE } from './limits.ts';
import type { Section } from './reading.ts';
import type { Child } from './schemas/child.ts';
import type { Doubt, EntryFields } from './schemas/entry.ts';
import type { Notice } from './schemas/notice.ts';

export interface Household {
  children: readonly Pick<Child, 'id' | 'name' | 'birthDate' | 'correction'>[];
  schoolYearStartMonth: number;
}

type ScannedNotice = Pick<Notice, 'id' | 'scannedOn' | 'createdAt'>;

/**
 * One entry for each section, in order. Each is stamped with the notice's creation, so that confirming an
 * untouched entry never outranks what somebody else made of it.
 */
export function entriesFromSections(
  sections: readonly Section[],
  notice: ScannedNotice,
  household: Household,
): EntryFields[] {
  const dateOf = (section: Section): string => section.date ?? notice.scannedOn;
  const pupils = household.children.map((child) => {
    const isFor = (section: Section): boolean =>
      section.targets.includes(bandOn(child, dateOf(section), household.schoolYearStartMonth));
    return { child, isFor, guess: sections.some(isFor) ? null : likelyBand(child, notice, household) };
  });

  return sections.map((section) => {
    const doubts = readingDoubts(section);
    const childIds: string[] = [];
    for (const { child, isFor, guess } of pupils) {
      if (section.targets.length === 0 || isFor(section)) {
        childIds.push(child.id);
      } else if (guess && section.targets.includes(guess)) {
        childIds.push(child.id);
        const reason = `Is ${child.name} in ${bandLabel(guess)}?`;
        doubts.push({ kind: 'grade', reason, childId: child.id, band: guess });
      }
    }
    if (section.targets.length > 0 && childIds.length === 0) doubts.push(unmatchedDoubt(section.targets));
    return {
      noticeId: notice.id,
      kind: doubts.length > 0 ? 'needs_check' : 'announcement',
      title: section.title,
      details: section.details,
      date: dateOf(section),
      endDate: section.endDate,
      time: section.time,
      childIds,
      remindEvening: true,
      remindMorning: true,
      doubts,
      source: section.source,
      updatedAt: notice.createdAt,
    };
  });
}

/** Many schools put an 8-year-old in grade 2, where the birth-year formula says 3 or 4. */
function likelyBand(
  child: Household['children'][number],
  notice: ScannedNotice,
  household: Household,
): Band | null {
  if (correctedBand(child, notice.scannedOn, household.schoolYearStartMonth)) return null;
  const band = bandOfGrade(ageOn(child.birthDate, notice.scannedOn) - SCHOOL_AGE);
  return gradeOfBand(band) === null ? null : band;
}

function readingDoubts({ date, confidence, doubts }: Section): Doubt[] {
  if (date === null && !doubts.some(({ kind }) => kind === 'no-date')) {
    return [{ kind: 'no-date', reason: 'The notice gives no date for this.', fixes: [] }, ...doubts];
  }
  if (date !== null && confidence >= SURE_CONFIDENCE) return [];
  if (doubts.length > 0) return [...doubts];
  return [{ kind: 'unclear-print', reason: 'This was hard to read. Compare it with the photo.', fixes: [] }];
}

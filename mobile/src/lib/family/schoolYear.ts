import { type BandCorrection, schoolYearOf } from '@newsletter/shared';
import { updateFamily } from '../../store/family';
import { currentRecords, saveChild } from '../../store/records';

/** Another start month can put today in another school year. A band that a parent gave must not move with it. */
export async function moveSchoolYearStart(month: number, today: string): Promise<void> {
  const shift = schoolYearOf(today, month) - schoolYearOf(today, currentRecords().schoolYearStart);
  await updateFamily({ schoolYearStartMonth: month });
  if (shift === 0) return;
  const shifted = ({ band, schoolYear }: BandCorrection): BandCorrection => ({
    band,
    schoolYear: schoolYear + shift,
  });
  await Promise.all(
    currentRecords()
      .children()
      .map(
        (child) =>
          child.correction && saveChild(child.id, { ...child, correction: shifted(child.correction) }),
      ),
  );
}

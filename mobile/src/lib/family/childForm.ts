import {
  type Band,
  type BandCorrection,
  bandInClassName,
  birthDateProblem,
  type Child,
  CHILD_COLORS,
  type ChildFields,
  childSchema,
} from '@newsletter/shared';
import { type FieldErrors, fieldErrors } from '../fieldErrors';

/** A child as the form holds it. */
export interface ChildForm {
  name: string;
  birthDate: string | null;
  className: string;
  color: string;
  correction: BandCorrection | null;
  /** What the class name said when the correction was last set. Only a change from that overrules it. */
  classBand: Band | null;
}

export function childFormOf(child: Child | undefined, siblings: readonly Child[]): ChildForm {
  const unused = CHILD_COLORS.find((color) => siblings.every((sibling) => sibling.color !== color));
  return {
    name: child?.name ?? '',
    birthDate: child?.birthDate ?? null,
    className: child?.className ?? '',
    color: child?.color ?? unused ?? CHILD_COLORS[0],
    correction: child?.correction ?? null,
    classBand: bandInClassName(child?.className ?? ''),
  };
}

export const withChosenBand = (form: ChildForm, band: Band | null, schoolYear: number): ChildForm => ({
  ...form,
  correction: band && { band, schoolYear },
  classBand: bandInClassName(form.className),
});

export function correctionOf(form: ChildForm, schoolYear: number): BandCorrection | null {
  const band = bandInClassName(form.className);
  return band && band !== form.classBand ? { band, schoolYear } : form.correction;
}

interface Checked {
  fields?: ChildFields;
  errors: FieldErrors<ChildFields>;
}

/** A stored birth date is not judged again: a child may grow past the limit. */
export function checkChildForm(
  form: ChildForm,
  stored: Child | undefined,
  today: string,
  schoolYear: number,
): Checked {
  const parsed = childSchema.safeParse({
    ...form,
    className: form.className.trim() || null,
    correction: correctionOf(form, schoolYear),
    updatedAt: new Date(0).toISOString(),
  });
  const birthDate =
    form.birthDate && form.birthDate !== stored?.birthDate && birthDateProblem(form.birthDate, today);
  return birthDate
    ? { errors: { ...fieldErrors(parsed), birthDate } }
    : { fields: parsed.data, errors: fieldErrors(parsed) };
}

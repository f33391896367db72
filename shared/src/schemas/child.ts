import { z } from 'zod';
import { BANDS } from '../bands.ts';
import { yearOf } from '../days.ts';
import { LIMITS } from '../limits.ts';
import { daySchema, requiredTextSchema, textSchema, timestampSchema } from './fields.ts';

export const CHILD_COLORS = [
  '#00897B',
  '#E91E63',
  '#F9A825',
  '#7E57C2',
  '#039BE5',
  '#F4511E',
  '#7CB342',
  '#8D6E63',
] as const;

export const childSchema = z.object({
  name: requiredTextSchema('a name', LIMITS.childNameLength),
  birthDate: daySchema,
  className: textSchema('the class name', LIMITS.classNameLength).nullable().default(null),
  color: z
    .string()
    .regex(/^#[\da-f]{6}$/i, 'Give a colour as #RRGGBB.')
    .default(CHILD_COLORS[0]),
  correction: z
    .object({ band: z.enum(BANDS), schoolYear: z.int().min(1990).max(2099) })
    .nullable()
    .default(null),
  updatedAt: timestampSchema,
});
export type ChildFields = z.output<typeof childSchema>;

export interface Child extends ChildFields {
  id: string;
  familyId: string;
}

/** Why a newly given birth date is refused, if it is. A child already stored may grow past the limit. */
export function birthDateProblem(birthDate: string, today: string): string | null {
  if (birthDate >= today) return 'The birth date must be in the past.';
  const earliest = `${yearOf(today) - LIMITS.childMaxAgeYears}${today.slice(4)}`;
  return birthDate < earliest ? `The birth date must be at most ${LIMITS.childMaxAgeYears} years ago.` : null;
}

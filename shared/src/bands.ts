import { ageOn, yearOf } from './days.ts';

const GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
const KINDERGARTEN_AGE = 3;
export const SCHOOL_AGE = 6;
export const DEFAULT_SCHOOL_YEAR_START = 3;

export type Band = 'infant' | 'kindergarten' | `grade-${(typeof GRADES)[number]}`;

export const BANDS: readonly Band[] = ['infant', 'kindergarten', ...GRADES.map((n) => `grade-${n}` as const)];

/** The band that a parent says a child is in, and the school year in which they said so. */
export interface BandCorrection {
  band: Band;
  schoolYear: number;
}

export interface Pupil {
  birthDate: string;
  correction: BandCorrection | null;
}

export function bandOfGrade(grade: number): Band {
  const known = GRADES.findLast((candidate) => candidate <= grade);
  return known ? `grade-${known}` : 'kindergarten';
}

export const gradeOfBand = (band: Band): number | null =>
  GRADES.find((grade) => band === `grade-${grade}`) ?? null;

export function bandLabel(band: Band): string {
  if (band === 'infant') return 'Infant';
  return band === 'kindergarten' ? 'Kindergarten' : `Grade ${gradeOfBand(band)}`;
}

/** The year in which the day's school year began. Months count from 1. */
export const schoolYearOf = (day: string, startMonth: number): number =>
  yearOf(day) - Number(Number(day.slice(5, 7)) < startMonth);

export function computedBand(birthDate: string, day: string, startMonth: number): Band {
  const age = ageOn(birthDate, day);
  if (age < KINDERGARTEN_AGE) return 'infant';
  if (age < SCHOOL_AGE) return 'kindergarten';
  return bandOfGrade(schoolYearOf(day, startMonth) - yearOf(birthDate) - SCHOOL_AGE + 1);
}

/** A corrected grade rises each school year; infant and kindergarten hold for that school year only. */
export function correctedBand({ correction }: Pupil, day: string, startMonth: number): Band | null {
  if (!correction) return null;
  const yearsSince = schoolYearOf(day, startMonth) - correction.schoolYear;
  const grade = gradeOfBand(correction.band);
  if (grade !== null) return bandOfGrade(grade + yearsSince);
  return yearsSince === 0 ? correction.band : null;
}

export const bandOn = (pupil: Pupil, day: string, startMonth: number): Band =>
  correctedBand(pupil, day, startMonth) ?? computedBand(pupil.birthDate, day, startMonth);

/** The grade that a class name states outright, as "Grade 2", "Year 2B" and "2nd grade" do and "Year 3/4" does not. */
export function bandInClassName(className: string): Band | null {
  if (/\d\s*(?:[-–/&]|and|to)\s*\d/i.test(className)) return null;
  const match = /\b(?:grade|year)\s*(\d{1,2})(?!\d)|\b(\d{1,2})(?:st|nd|rd|th)\s+grade\b/i.exec(className);
  const grade = GRADES.find((candidate) => candidate === Number(match?.[1] ?? match?.[2]));
  return grade ? bandOfGrade(grade) : null;
}

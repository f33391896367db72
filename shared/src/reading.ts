/** What the reader makes of a notice. Dates are YYYY-MM-DD and times HH:mm, both wall-clock. */
import type { Band } from './bands.ts';

/** Edges as shares (0 to 1) of the straightened page picture. */
export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Source {
  /** Counted from 1 across all of a notice's files. */
  page: number;
  region: Region;
}

/** A one-tap answer to a doubt: the fields that it would set. */
export interface Fix {
  label: string;
  date?: string;
  endDate?: string | null;
  time?: string | null;
}

export const READING_DOUBT_KINDS = [
  'no-date',
  'unconfirmed',
  'weekday-mismatch',
  'ambiguous-date',
  'ambiguous-time',
  'unclear-print',
  'unclear-meaning',
] as const;

export interface ReadingDoubt {
  kind: (typeof READING_DOUBT_KINDS)[number];
  /** A short sentence for a parent, such as "The 15th is a Thursday". */
  reason: string;
  fixes: Fix[];
}

export interface Section {
  /** The same for the same pages every time, and unique within a notice. */
  id: string;
  date: string | null;
  endDate: string | null;
  time: string | null;
  title: string;
  details: string;
  items: string[];
  /** Empty for everyone. */
  targets: Band[];
  confidence: number;
  source: Source;
  /** Never empty when the confidence is under SURE_CONFIDENCE. */
  doubts: ReadingDoubt[];
  /** The notice wants the items on every day of the range. */
  daily: boolean;
  /** The date that the event had before the notice moved it. */
  movedFrom: string | null;
  cancelled: boolean;
}

/** A line that looks dated but gave no section. */
export interface UnusedLine {
  text: string;
  date: string | null;
  source: Source;
}

export type PageProblem = 'no-text' | 'blurred' | 'not-english' | 'colour-coded';

export interface PageSummary {
  /** Which of the notice's files the page came from, counted from 1. */
  file: number;
  width: number;
  height: number;
  problem: PageProblem | null;
}

export interface Reading {
  title: string;
  sections: Section[];
  unusedLines: UnusedLine[];
  pages: PageSummary[];
}

import { SURE_CONFIDENCE, type ReadingDoubt } from '@newsletter/shared';
import { labelDays, labelTime, REASONS, type ClockTime } from '../language/index.ts';
import { best } from '../layout/collections.ts';
import { wordsOf } from '../layout/passage.ts';
import type { Passage } from '../layout/types.ts';
import { partsOf, toIso, type Day } from './when/days.ts';

/** One piece of evidence against an entry. A slight one is shown only if, with the others, it tips the entry into doubt. */
export interface Doubt extends ReadingDoubt {
  /** The share of confidence that it leaves. */
  trust: number;
}

/** The trust left by a doubt of each kind that is enough by itself. */
const GRAVE: Record<Doubt['kind'], number> = {
  'no-date': 0.2,
  'weekday-mismatch': 0.4,
  unconfirmed: 0.5,
  'ambiguous-date': 0.55,
  'unclear-print': 0.55,
  'unclear-meaning': 0.6,
  'ambiguous-time': 0.65,
};

/** The trust left by an inference that is usually right. */
const SLIGHT = {
  noWeekday: 0.97,
  noName: 0.95,
  borrowedMonth: 0.92,
  countedDay: 0.9,
  localeOrder: 0.88,
  usualHour: 0.85,
};

const MOST_CONFIDENCE = 0.99;
/** Digits that score this in OCR are misread often enough to be in doubt. */
const CLEAR_PRINT = 0.55;

export function doubtBetween(kind: Doubt['kind'], reason: string, days: readonly Day[] = []): Doubt {
  const labels = labelDays(days.map(partsOf));
  const fixes = days.map((day, index) => ({ label: labels[index] ?? '', date: toIso(day) }));
  return { kind, reason, fixes, trust: GRAVE[kind] };
}

export const slight = (inference: keyof typeof SLIGHT, doubt: Doubt): Doubt => ({
  ...doubt,
  trust: SLIGHT[inference],
});

/** The lowest OCR score among the words that hold the digits of `printed`. */
function printScore(printed: string, passage: Passage): number {
  const numbers: string[] = printed.match(/\d+/g) ?? [];
  const holders = wordsOf(passage).filter(({ text }) =>
    text.match(/\d+/g)?.some((number) => numbers.includes(number)),
  );
  return Math.min(1, ...holders.map(({ score }) => score));
}

export const isFaint = (printed: string, passage: Passage): boolean =>
  printScore(printed, passage) < CLEAR_PRINT;

/** Trust falls in step with the score of the digits, and reaches the threshold where they are no longer clear. */
export function doubtAboutPrint(printed: string, passage: Passage): Doubt {
  const trust = 1 - ((1 - printScore(printed, passage)) * (1 - SURE_CONFIDENCE)) / (1 - CLEAR_PRINT);
  return { ...doubtBetween('unclear-print', REASONS.faintDate(printed)), trust };
}

export function doubtsAboutTime({ time, otherwise, isLikely }: ClockTime): Doubt[] {
  const hour = Number(time.slice(0, 2));
  const isAtNight = (hour < 5 || hour > 21) && time !== '23:59';
  const other =
    otherwise ?? (isAtNight ? String((hour + 12) % 24).padStart(2, '0') + time.slice(2) : undefined);
  if (!other) return [];
  const doubt = doubtBetween('ambiguous-time', otherwise ? REASONS.morningOrEvening : REASONS.oddHour);
  const fixes = [time, other].map((choice) => ({ label: labelTime(choice), time: choice }));
  return [{ ...(isLikely ? slight('usualHour', doubt) : doubt), fixes }];
}

/** The confidence that the evidence leaves and, if that is too little, the doubts that are most to blame. */
export function weigh(evidence: readonly Doubt[]): { confidence: number; doubts: ReadingDoubt[] } {
  const distinct = evidence.filter(
    (doubt, index) => evidence.findIndex(({ reason }) => reason === doubt.reason) === index,
  );
  const confidence =
    Math.round(100 * distinct.reduce((left, { trust }) => left * trust, MOST_CONFIDENCE)) / 100;
  const weakest = best(distinct, ({ trust }) => -trust);
  const shown = distinct.filter(
    (doubt) => confidence < SURE_CONFIDENCE && (doubt.trust < SURE_CONFIDENCE || doubt === weakest),
  );
  return { confidence, doubts: shown.map(({ kind, reason, fixes }) => ({ kind, reason, fixes })) };
}

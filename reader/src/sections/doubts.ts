import { SURE_CONFIDENCE, type ReadingDoubt } from '@newsletter/shared';
import { labelDays, labelTime, REASONS, type TimeMention } from '../language/index.ts';
import { wordsOf } from '../layout/passage.ts';
import type { Passage } from '../layout/types.ts';
import { partsOf, toIso, type Day } from './when/days.ts';

/** The most confidence that an entry with each kind of doubt can have. */
const CEILINGS: Record<ReadingDoubt['kind'], number> = {
  'no-date': 0.2,
  'weekday-mismatch': 0.4,
  unconfirmed: 0.5,
  'ambiguous-date': 0.55,
  'unclear-print': 0.55,
  'unclear-meaning': 0.6,
  'ambiguous-time': 0.65,
};
/** OCR scores under this are often misread digits. */
const CLEAR_PRINT = 0.55;

export function doubtBetween(
  kind: ReadingDoubt['kind'],
  reason: string,
  days: readonly Day[] = [],
): ReadingDoubt {
  const labels = labelDays(days.map(partsOf));
  return {
    kind,
    reason,
    fixes: days.map((day, index) => ({ label: labels[index] ?? '', date: toIso(day) })),
  };
}

/** The lowest OCR score among the words that hold the digits of `printed`. */
export function printScore(printed: string, passage: Passage): number {
  const numbers: string[] = printed.match(/\d+/g) ?? [];
  const holders = wordsOf(passage).filter(({ text }) =>
    text.match(/\d+/g)?.some((number) => numbers.includes(number)),
  );
  return Math.min(1, ...holders.map(({ score }) => score));
}

export const isFaint = (printed: string, passage: Passage): boolean =>
  printScore(printed, passage) < CLEAR_PRINT;

export const doubtsAboutPrint = (printed: string, score: number): ReadingDoubt[] =>
  score < CLEAR_PRINT ? [doubtBetween('unclear-print', REASONS.faintDate(printed))] : [];

export function doubtsAboutTime({ time, otherwise }: TimeMention): ReadingDoubt[] {
  const hour = Number(time.slice(0, 2));
  const other =
    otherwise ??
    (hour < 5 || hour > 21 ? String((hour + 12) % 24).padStart(2, '0') + time.slice(2) : undefined);
  if (!other || time === '23:59') return [];
  const fixes = [time, other].map((choice) => ({ label: labelTime(choice), time: choice }));
  return [{ kind: 'ambiguous-time', reason: otherwise ? REASONS.morningOrEvening : REASONS.oddHour, fixes }];
}

/** Under the threshold exactly when there is a doubt to show. Above it, `evidence` (0 to 1) sets how far. */
export function confidenceOf(doubts: readonly ReadingDoubt[], evidence: number): number {
  const ceiling = Math.min(...doubts.map(({ kind }) => CEILINGS[kind]));
  const confidence =
    doubts.length > 0
      ? ceiling * 0.9 ** (doubts.length - 1)
      : SURE_CONFIDENCE + (0.99 - SURE_CONFIDENCE) * evidence;
  return Math.round(confidence * 100) / 100;
}

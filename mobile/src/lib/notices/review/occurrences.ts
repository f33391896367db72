import { daysFromTo, derivedId, isWeekday, LIMITS } from '@newsletter/shared';
import type { Proposal } from './proposals';

/** The weekdays of a range that is wanted daily; none for any other entry. */
export function dailyDays({ daily, date, endDate }: Proposal['value']): string[] {
  if (!daily || endDate === null || endDate <= date) return [];
  return daysFromTo(date, endDate)
    .slice(0, LIMITS.rangeDays + 1)
    .filter(isWeekday);
}

/** The entries that one card saves: itself, or one for each weekday of a daily range. */
export function occurrencesOf<T extends Proposal>(card: T): T[] {
  const days = dailyDays(card.value);
  if (days.length === 0) return [card];
  return days.map((date) => ({
    ...card,
    // An entry that is already saved stays as the first day, with its ticks.
    id: card.origin === 'saved' && date === days[0] ? card.id : derivedId(card.id, date),
    value: { ...card.value, date, endDate: null, daily: false },
  }));
}

/** Days (YYYY-MM-DD) and times (HH:mm) as the device's locale writes them. */
import { shiftDay, yearOf } from '@newsletter/shared';
import { parseISO } from 'date-fns/parseISO';
import { deviceLocale, hourCycle } from './device/locale';

const STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit', hourCycle },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

const formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

/** Wall-clock values are formatted as UTC, so that no zone or change of zone can move them. */
function format(wallClock: string, style: Style): string {
  formatters[style] ??= new Intl.DateTimeFormat(deviceLocale, {
    ...STYLES[style],
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return formatters[style].format(new Date(`${wallClock}:00Z`));
}

export const formatDay = (day: string, style: Exclude<Style, 'time'> = 'short'): string =>
  format(`${day}T12:00`, style);

/** Never broken across lines. */
export const formatTime = (time: string): string =>
  format(`2000-01-01T${time}`, 'time').replaceAll(' ', '\u00A0');

/** The time on this device's clock at an ISO instant. */
export const formatClock = (instant: string): string =>
  formatTime(parseISO(instant).toTimeString().slice(0, 5));

/** With the year only when it is not today's. */
export const formatNearDay = (day: string, today: string): string =>
  formatDay(day, yearOf(day) === yearOf(today) ? 'short' : 'medium');

export function relativeDayName(day: string, today: string): string | null {
  if (day === today) return 'Today';
  if (day === shiftDay(today, 1)) return 'Tomorrow';
  return day === shiftDay(today, -1) ? 'Yesterday' : null;
}

interface Dated {
  date: string;
  endDate: string | null;
  time: string | null;
}

export function formatDays({ date, endDate }: Omit<Dated, 'time'>, today: string): string {
  const first = formatNearDay(date, today);
  return endDate && endDate !== date ? `${first} – ${formatNearDay(endDate, today)}` : first;
}

/** Such as "Fri 12 Mar · 9:00". */
export const formatWhen = (entry: Dated, today: string): string =>
  entry.time ? `${formatDays(entry, today)} · ${formatTime(entry.time)}` : formatDays(entry, today);

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "01" to "12". */
export const MONTHS = Array.from({ length: 12 }, (_, index) => `${index + 1}`.padStart(2, '0'));

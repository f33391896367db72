import { TZDate } from '@date-fns/tz';
import { type Preferences, reminderClockTime, type ReminderSlot, shiftDay } from '@newsletter/shared';

/** The instant at which a zone's clocks show YYYY-MM-DDTHH:mm. A time that a DST change skips comes just after. */
function instantOf(clockTime: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = clockTime.split(/[-T:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export const reminderTime = (day: string, slot: ReminderSlot, preferences: Preferences): Date =>
  instantOf(reminderClockTime(day, slot, preferences), preferences.timeZone);

const startOf = (day: string, { timeZone }: Preferences): Date => instantOf(`${day}T00:00`, timeZone);

export const slotAt = (when: Date, day: string, preferences: Preferences): ReminderSlot =>
  when < startOf(day, preferences) ? 'evening' : 'morning';

/** A reminder held up by an outage is still sent for as long as its "Tomorrow" or "Today" is true. */
export const staleAt = (day: string, slot: ReminderSlot, preferences: Preferences): Date =>
  startOf(slot === 'evening' ? day : shiftDay(day, 1), preferences);

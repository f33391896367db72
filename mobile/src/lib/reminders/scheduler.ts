import {
  type Entry,
  type PushService,
  reminderClockTime,
  type ReminderTimes,
  slotsOf,
} from '@newsletter/shared';
import { parseISO } from 'date-fns/parseISO';

/** Turns every change to the coming entries, whoever made it, into `cancel` and `schedule` calls. */
export class ReminderScheduler {
  private entries: readonly Entry[] = [];
  private timing = '';

  constructor(private readonly service: PushService) {}

  /** Makes all its calls before awaiting any, so that the service never acts on half a change. */
  async follow(entries: readonly Entry[], times: ReminderTimes, now: Date): Promise<void> {
    const timing = [times.eveningTime, times.morningTime, now.getTimezoneOffset()].join();
    if (entries === this.entries && timing === this.timing) return;
    const current = new Set(timing === this.timing ? entries : []);
    const unchanged = new Set(this.entries.filter((entry) => current.has(entry)));
    const outdated = this.entries.filter((entry) => !unchanged.has(entry));
    this.entries = entries;
    this.timing = timing;

    const schedule = (entry: Entry): Promise<void>[] =>
      slotsOf(entry)
        .map((slot) => parseISO(reminderClockTime(entry.date, slot, times)))
        .filter((when) => when > now)
        .map((when) => this.service.schedule(entry, when));
    await Promise.all([
      ...outdated.map(({ id }) => this.service.cancel(id)),
      ...entries.filter((entry) => !unchanged.has(entry)).flatMap(schedule),
    ]);
  }
}

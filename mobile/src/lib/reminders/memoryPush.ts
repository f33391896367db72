import type { Entry, PushPermission, PushService } from '@newsletter/shared';
import { newId } from '../ids';
import { storage } from '../storage';

interface Scheduled {
  entry: Entry;
  when: Date;
}

const TOKEN_KEY = 'push-token';

/** Keeps reminders in a list, which only `fire` sets off. In a browser, the server is what sends them. */
export class MemoryPush implements PushService {
  private readonly byEntry = new Map<string, Scheduled[]>();

  constructor(readonly permissionStatus: () => Promise<PushPermission>) {}

  /** No push vendor is involved: the token only tells the server that this install wants reminders. */
  async getToken(): Promise<string> {
    const held = await storage.get<string>(TOKEN_KEY);
    const token = held ?? newId();
    if (!held) await storage.set(TOKEN_KEY, token);
    return token;
  }

  async schedule(entry: Entry, when: Date): Promise<void> {
    this.byEntry.set(entry.id, [...(this.byEntry.get(entry.id) ?? []), { entry, when }]);
  }

  async cancel(entryId: string): Promise<void> {
    this.byEntry.delete(entryId);
  }

  /** Soonest first. */
  scheduled(): Scheduled[] {
    return [...this.byEntry.values()].flat().sort((a, b) => a.when.getTime() - b.when.getTime());
  }

  /** Takes the reminders that are due off the list, and returns them. */
  fire(now: Date): Scheduled[] {
    const due = this.scheduled().filter(({ when }) => when <= now);
    for (const [id, list] of this.byEntry)
      this.byEntry.set(
        id,
        list.filter(({ when }) => when > now),
      );
    return due;
  }
}

import { LIVE_SIGNED_OUT, type LiveMessage, type Reminder } from '@newsletter/shared';
import type { WebSocket } from 'ws';
import type { Caller } from '../services/accounts/sessions.ts';
import type { DatabaseListener } from './watchDatabase.ts';

export interface OpenApp extends Caller {
  socket: WebSocket;
}

export const send = (socket: WebSocket, message: LiveMessage): void => socket.send(JSON.stringify(message));

/** The open apps, filed under one of their ids. */
class Index {
  private readonly apps = new Map<string | null, Set<OpenApp>>();

  constructor(private readonly key: keyof Caller) {}

  get(id: string): OpenApp[] {
    return [...(this.apps.get(id) ?? [])];
  }

  add(app: OpenApp): void {
    this.apps.set(app[this.key], (this.apps.get(app[this.key]) ?? new Set<OpenApp>()).add(app));
  }

  delete(app: OpenApp): void {
    const filed = this.apps.get(app[this.key]);
    if (filed?.delete(app) && filed.size === 0) this.apps.delete(app[this.key]);
  }
}

/** Tells the apps that are connected to this server what concerns them. */
export class Audience implements DatabaseListener {
  private readonly bySession = new Index('sessionId');
  private readonly byUser = new Index('userId');
  private readonly byFamily = new Index('familyId');

  add(app: OpenApp): void {
    for (const index of [this.bySession, this.byUser, this.byFamily]) index.add(app);
  }

  delete(app: OpenApp): void {
    for (const index of [this.bySession, this.byUser, this.byFamily]) index.delete(app);
  }

  appsOf(userId: string): OpenApp[] {
    return this.byUser.get(userId);
  }

  familyChanged(familyId: string): void {
    for (const { socket } of this.byFamily.get(familyId)) send(socket, { type: 'changed' });
  }

  /** Someone who is no longer a member hears of it this once, so that their app finds out. */
  membersChanged(familyId: string, memberIds: string[]): void {
    const members = memberIds.flatMap((userId) => this.byUser.get(userId));
    for (const app of new Set([...members, ...this.byFamily.get(familyId)])) {
      this.byFamily.delete(app);
      app.familyId = memberIds.includes(app.userId) ? familyId : null;
      this.byFamily.add(app);
      send(app.socket, { type: 'changed' });
    }
  }

  sessionEnded(sessionId: string): void {
    for (const { socket } of this.bySession.get(sessionId)) socket.close(LIVE_SIGNED_OUT);
  }

  reminderOffered(userId: string, reminder: Reminder): void {
    for (const { socket } of this.byUser.get(userId)) send(socket, { type: 'reminder', reminder });
  }
}

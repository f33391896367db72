/**
 * One member's copy of one family. A change shows at once, is stored, and is then sent in order; it stays laid
 * over the copy until a pull that began after the server's answer has been stored.
 */
import { type Author, derivedId, type Family, stampAfter } from '@newsletter/shared';
import { errorMessage, failureOf, statusOf } from '../../api/errors';
import type { Clock } from '../clock';
import { Lane } from '../lane';
import type { DeviceStorage } from '../storage/types';
import { Overlay } from './overlay';
import { isAnswered, Queue, type QueueRow } from './queue';
import { ServerClock } from './serverClock';
import { type Ref, ServerCopy } from './serverCopy';
import type { QueuedChange, Refusal, SyncCalls, SyncStatus } from './types';
import { FamilyView } from './view';

interface EngineParts {
  author: Author;
  /** The start of every storage key. */
  scope: string;
  storage: DeviceStorage;
  calls: SyncCalls;
  clock: Clock;
  newId(): string;
  /** The view or the status may have changed. */
  onChange(change: { records: boolean }): void;
  /** Tells other tabs to call `rereadQueue`. */
  onQueueStored(): void;
}

export class SyncEngine {
  readonly view = new FamilyView();
  private readonly copy: ServerCopy;
  private readonly queue: Queue;
  private readonly overlay: Overlay;
  private readonly serverClock: ServerClock;
  private readonly sending: Lane;
  private readonly pulling: Lane;
  private readonly writes = new Map<QueueRow, Promise<void>>();
  private readonly refusalPrefix: string;
  private refusals: Refusal[] = [];
  private online = true;
  private sendFailed = false;
  private saveFailed = false;
  private storageFailed = false;
  private closed = false;

  private constructor(readonly parts: EngineParts) {
    const { storage, scope, clock, author } = parts;
    this.copy = new ServerCopy(storage, scope);
    this.queue = new Queue(storage, scope);
    this.overlay = new Overlay(this.view, this.copy, author);
    this.serverClock = new ServerClock(clock, storage, scope);
    this.sending = new Lane(() => this.sendAll(), clock);
    this.pulling = new Lane(() => this.pullAll(), clock);
    this.refusalPrefix = `${scope}refusals/`;
  }

  /** Reads the device only. Nothing is sent or fetched before `sync`. */
  static async open(parts: EngineParts): Promise<SyncEngine> {
    const engine = new SyncEngine(parts);
    // The queue first: a row that another tab removes meanwhile is in the copy by then.
    await engine.queue.reread();
    const [refs, refusals] = await Promise.all([
      engine.copy.load(),
      parts.storage.list<Refusal>(engine.refusalPrefix),
      engine.serverClock.load(),
    ]);
    engine.refusals = [...refusals.values()];
    engine.view.family = engine.copy.family;
    engine.overlay.redo(refs, engine.queue.changes());
    return engine;
  }

  get status(): SyncStatus {
    const unsent = this.queue.rows.filter((row) => !isAnswered(row));
    return {
      online: this.online,
      loaded: this.copy.complete,
      unsent: unsent.length,
      delayed: unsent.length > 0 && (this.sendFailed || !this.online),
      storageFailed: this.storageFailed,
      refusals: this.refusals,
    };
  }

  /** A timestamp for a change to something last changed at `previous`. */
  stamp(previous?: string | null): string {
    return stampAfter(this.serverClock.now(), previous);
  }

  /** Queues the changes of one action, which are stored together. Resolves once the device has answered. */
  async write(summary: string, changes: QueuedChange[]): Promise<void> {
    if (this.closed || changes.length === 0) return;
    const row = this.queue.add({ id: this.parts.newId(), summary, changes }, this.parts.clock.now());
    const stored = this.store(row);
    this.announce(this.overlay.add(changes));
    await stored;
    void this.sending.run();
  }

  /** Sends what is queued and catches up. Resolves to whether both succeeded. */
  async sync(): Promise<boolean> {
    await this.takeInQueue();
    const [sent, pulled] = await Promise.all([this.sending.run(), this.pulling.run()]);
    return (this.queue.rows.some(isAnswered) ? await this.pulling.run() : pulled) && sent;
  }

  pull(): Promise<boolean> {
    return this.pulling.run();
  }

  /** This tab sends the other's rows too, in case that one closes; the server takes each once. */
  async rereadQueue(): Promise<void> {
    if (await this.takeInQueue()) await this.sync();
  }

  /** Shows what a call outside the queue answered, ahead of the pull that brings it. */
  showFamily(family: Family): void {
    this.view.family = family;
    this.announce(true);
  }

  async dismissRefusal(id: string): Promise<void> {
    this.refusals = this.refusals.filter((refusal) => refusal.id !== id);
    this.announce(false);
    await this.parts.storage.remove(this.refusalPrefix + id).catch(() => {});
  }

  dismissStorageFailure(): void {
    this.storageFailed = false;
    this.announce(false);
  }

  /** Replies still on their way are ignored, so nothing more is stored. */
  close(): void {
    this.closed = true;
    this.sending.stop();
    this.pulling.stop();
  }

  private announce(records: boolean): void {
    if (!this.closed) this.parts.onChange({ records });
  }

  private redraw(changed: Ref[] = []): void {
    this.announce(this.overlay.redo(changed, this.queue.changes()));
  }

  private async takeInQueue(): Promise<boolean> {
    const changed = await this.queue.reread().catch(() => false);
    if (changed) this.redraw();
    return changed;
  }

  /** A row that the device will not take is still shown and sent, with a warning. */
  private store(row: QueueRow): Promise<void> {
    const writing = this.queue
      .store(row)
      .then(this.parts.onQueueStored, () => void (this.storageFailed = true))
      .finally(() => {
        this.writes.delete(row);
        this.announce(false);
      });
    this.writes.set(row, writing);
    return writing;
  }

  private async sendAll(): Promise<void> {
    const unstored = this.queue.rows.filter(
      (row) => !row.stored && !isAnswered(row) && !this.writes.has(row),
    );
    await Promise.all(unstored.map((row) => this.store(row)));
    try {
      for (let row; !this.closed && (row = this.queue.rows.find((held) => !isAnswered(held)));) {
        await this.writes.get(row);
        await this.sendNextOf(row);
        this.sendFailed = false;
        this.announce(false);
      }
    } catch (error) {
      this.sendFailed = true;
      throw error;
    } finally {
      this.announce(false);
      if (this.queue.rows.some(isAnswered)) void this.pulling.run();
    }
  }

  private async sendNextOf(row: QueueRow): Promise<void> {
    const at = row.answered;
    const change = row.changes[at];
    if (!change || this.closed) return;
    try {
      await this.call(() => this.parts.calls.send(change, derivedId(row.id, String(at))));
    } catch (error) {
      if (failureOf(error) !== 'refused') throw error;
      const wasGoneAlready = statusOf(error) === 404 && change.type.startsWith('delete-');
      if (!wasGoneAlready && !this.closed) await this.refuse(row, change, errorMessage(error));
    }
    row.answered = Math.max(row.answered, at + 1);
  }

  /** One message for an action, as its later changes mostly fail because of the first. */
  private async refuse(row: QueueRow, change: QueuedChange, reason: string): Promise<void> {
    const refusal = { id: row.id, action: row.summary, reason };
    const isNews = row.refused.size === 0 && !this.refusals.some(({ id }) => id === row.id);
    row.refused.add(change);
    if (isNews) this.refusals = [...this.refusals, refusal];
    this.redraw();
    if (isNews) await this.parts.storage.set(this.refusalPrefix + row.id, refusal).catch(() => {});
  }

  private async pullAll(): Promise<void> {
    const answered = this.queue.rows.filter(isAnswered);
    for (let more = true; more;) {
      const askedAt = this.parts.clock.now();
      const page = await this.call(() => this.parts.calls.changesSince(this.copy.cursor));
      if (this.closed) return;
      const corrected = this.serverClock.correct(page.now, askedAt).catch(() => {});
      const changed = this.copy.absorb(page);
      if (page.family) this.showFamily(page.family);
      this.redraw(changed);
      await corrected;
      more = page.more;
    }
    await this.save(answered);
  }

  private async save(answered: QueueRow[]): Promise<void> {
    try {
      if (!this.closed) await this.copy.save();
      if (!this.closed && answered.length > 0) {
        await this.queue.remove(answered);
        this.parts.onQueueStored();
      }
      this.saveFailed = false;
    } catch (error) {
      // The retries that follow are no news.
      this.storageFailed ||= !this.saveFailed;
      this.saveFailed = true;
      throw error;
    } finally {
      this.redraw();
    }
  }

  private async call<T>(request: () => Promise<T>): Promise<T> {
    try {
      const reply = await request();
      this.online = true;
      return reply;
    } catch (error) {
      this.online = failureOf(error) !== 'unreachable';
      this.announce(false);
      throw error;
    }
  }
}

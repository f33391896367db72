/** The user's actions that the stored copy does not show yet. Each has its own key, so tabs never overwrite each other's. */
import type { DeviceStorage } from '../storage/types';
import { createTurns } from '../turns';
import type { QueuedChange } from './types';

interface Action {
  id: string;
  /** What the user did, for the message if it is refused. */
  summary: string;
  changes: QueuedChange[];
}

export interface QueueRow extends Action {
  key: string;
  stored: boolean;
  /** How many of the changes the server has answered. Not stored: after a restart they are sent again. */
  answered: number;
  refused: Set<QueuedChange>;
}

const ORDER_DIGITS = 15;

export const isAnswered = (row: QueueRow): boolean => row.answered === row.changes.length;

export class Queue {
  /** Oldest first. */
  rows: QueueRow[] = [];
  private readonly prefix: string;
  private lastOrder = 0;
  /** A reading that overlapped a removal would bring the row back. */
  private readonly inTurn = createTurns();

  constructor(
    private readonly storage: DeviceStorage,
    scope: string,
  ) {
    this.prefix = `${scope}queue/`;
  }

  /** What the view shows on top of the server's copy. */
  changes(): QueuedChange[] {
    return this.rows.flatMap((row) => row.changes.filter((change) => !row.refused.has(change)));
  }

  /** It sorts after every row that this tab has seen, even if the clock was put back. */
  add(action: Action, now: number): QueueRow {
    this.lastOrder = Math.max(this.lastOrder + 1, Math.floor(now));
    const key = `${this.prefix}${String(this.lastOrder).padStart(ORDER_DIGITS, '0')}-${action.id}`;
    const row: QueueRow = { ...action, key, stored: false, answered: 0, refused: new Set() };
    this.rows.push(row);
    return row;
  }

  async store(row: QueueRow): Promise<void> {
    const { id, summary, changes } = row;
    await this.storage.set(row.key, { id, summary, changes } satisfies Action);
    row.stored = true;
  }

  remove(done: readonly QueueRow[]): Promise<void> {
    return this.inTurn(async () => {
      await Promise.all(done.map(({ key }) => this.storage.remove(key)));
      const removed = new Set(done);
      this.rows = this.rows.filter((row) => !removed.has(row));
    });
  }

  /** Takes in what other tabs and earlier runs queued or finished. Resolves to whether there was any. */
  reread(): Promise<boolean> {
    return this.inTurn(async () => {
      const expected = this.rows.filter((row) => row.stored && !isAnswered(row));
      const stored = await this.storage.list<Action>(this.prefix);
      // Only a tab that had the server's answer removes a row.
      const finished = expected.filter(({ key }) => !stored.has(key));
      for (const row of finished) row.answered = row.changes.length;
      for (const { key } of this.rows) stored.delete(key);
      for (const [key, action] of stored) {
        this.rows.push({ ...action, key, stored: true, answered: 0, refused: new Set() });
        this.lastOrder = Math.max(this.lastOrder, parseInt(key.slice(this.prefix.length), 10));
      }
      this.rows.sort((a, b) => (a.key < b.key ? -1 : 1));
      return finished.length + stored.size > 0;
    });
  }
}

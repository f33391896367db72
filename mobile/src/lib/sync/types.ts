import type { Change, ChangesPage, Child, Entry, Item, Notice } from '@newsletter/shared';

export type QueuedChange = Change | { type: 'delete-notice'; id: string };

export interface Records {
  child: Child;
  entry: Entry;
  item: Item;
  notice: Notice;
}
export type Kind = keyof Records;

export interface SyncCalls {
  /** Sending again under the same key changes nothing. */
  send(change: QueuedChange, key: string): Promise<void>;
  changesSince(since: string | null): Promise<ChangesPage>;
}

export interface Refusal {
  id: string;
  /** What the user did, as in "Saving “Sports Day”". */
  action: string;
  reason: string;
}

export interface SyncStatus {
  /** The server answered the last call. */
  online: boolean;
  /** The copy has been complete at least once, so that an empty list means there is nothing. */
  loaded: boolean;
  /** The user's actions that the server does not have yet. */
  unsent: number;
  /** Some of them have failed to go at least once, as opposed to being on their way. */
  delayed: boolean;
  /** The device would not store something, and the user has not yet seen that. */
  storageFailed: boolean;
  refusals: Refusal[];
}

/** Keeps the view equal to the server's copy with the queued changes laid over it. */
import { applyChange, type Author, type Ledger, type Shelf } from '@newsletter/shared';
import type { Ref, ServerCopy } from './serverCopy';
import type { Table } from './table';
import type { Kind, QueuedChange, Records } from './types';
import type { FamilyView } from './view';

export class Overlay {
  /** The records in which the view may differ from the copy. */
  private readonly covered = new Set<Ref>();
  private readonly ledger: Ledger;

  constructor(
    private readonly view: FamilyView,
    private readonly copy: ServerCopy,
    private readonly author: Author,
  ) {
    const { child, entry, item } = view.tables;
    this.ledger = {
      children: this.shelf('child', child),
      entries: this.shelf('entry', entry),
      items: this.shelf('item', item),
      itemsOfEntry: (entryId) => item.under(entryId),
      entriesOfChild: (id) =>
        entry
          .all()
          .filter(
            (held) => held.childIds.includes(id) || item.under(held.id).some((it) => it.childId === id),
          ),
    };
  }

  /** Lays more changes on top. Returns whether the view changed. */
  add(changes: readonly QueuedChange[]): boolean {
    for (const change of changes) this.lay(change);
    const settled = Object.values(this.view.tables).map((table) => table.settle());
    return settled.includes(true);
  }

  /** Starts again from the copy, after these of its records or the queue changed. */
  redo(changed: readonly Ref[], queue: readonly QueuedChange[]): boolean {
    for (const ref of [...this.covered, ...changed]) {
      const colon = ref.indexOf(':');
      const table: Table<Records[Kind]> = this.view.tables[ref.slice(0, colon) as Kind] as never;
      table.set(ref.slice(colon + 1), this.copy.get(ref));
    }
    this.covered.clear();
    return this.add(queue);
  }

  private lay(change: QueuedChange): void {
    if (change.type === 'delete-notice') return this.shelf('notice', this.view.tables.notice).set(change.id);
    applyChange(this.ledger, change, this.author);
    const notice = change.type === 'confirm' && this.view.notice(change.id);
    if (!notice) return;
    const { title, updatedAt } = change.fields;
    const confirmed = {
      ...notice,
      title: title ?? notice.title,
      confirmedAt: notice.confirmedAt ?? updatedAt,
    };
    this.shelf('notice', this.view.tables.notice).set(notice.id, confirmed);
  }

  private shelf<T>(
    kind: Kind,
    table: Table<T>,
  ): Pick<Shelf<T>, 'get'> & { set(id: string, record?: T): void } {
    return {
      get: (id) => table.get(id),
      set: (id, record) => {
        this.covered.add(`${kind}:${id}`);
        table.set(id, record);
      },
    };
  }
}

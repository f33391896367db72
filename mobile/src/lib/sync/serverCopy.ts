/** The server's records as of a cursor, in memory and on the device. It knows nothing of queued changes. */
import type { ChangesPage, Family } from '@newsletter/shared';
import type { DeviceStorage } from '../storage/types';
import type { Kind, Records } from './types';

/** A record's kind and id, as in `item:<id>`. */
export type Ref = `${Kind}:${string}`;
type AnyRecord = Records[Kind];
type Shard = Record<Ref, AnyRecord>;

interface Head {
  cursor: string;
  family: Family | null;
  complete: boolean;
}

export const COPY_PREFIX = 'copy/';
const HEAD = 'head';

/** 256 shards, by the id's end: a record never moves, and a pull rewrites only the shards that it touched. */
const shardOf = (ref: Ref): string => ref.slice(-2);

export class ServerCopy {
  private head: Head = { cursor: '', family: null, complete: false };
  private readonly shards = new Map<string, Shard>();
  /** The shards that changed after `savedCursor`. */
  private readonly unsaved = new Set<string>();
  private savedCursor = '';
  private readonly prefix: string;

  constructor(
    private readonly storage: DeviceStorage,
    scope: string,
  ) {
    this.prefix = scope + COPY_PREFIX;
  }

  get cursor(): string | null {
    return this.head.cursor || null;
  }

  get family(): Family | null {
    return this.head.family;
  }

  get complete(): boolean {
    return this.head.complete;
  }

  get(ref: Ref): AnyRecord | undefined {
    return this.shards.get(shardOf(ref))?.[ref];
  }

  async load(): Promise<Ref[]> {
    const values = await this.storage.list<Head | Shard>(this.prefix);
    const head = values.get(this.prefix + HEAD) as Head | undefined;
    if (!head) return [];
    values.delete(this.prefix + HEAD);
    this.head = head;
    this.savedCursor = head.cursor;
    for (const [key, shard] of values) this.shards.set(key.slice(this.prefix.length), shard as Shard);
    return [...this.shards.values()].flatMap((shard) => Object.keys(shard) as Ref[]);
  }

  /** Returns the records that the page changed. */
  absorb(page: ChangesPage): Ref[] {
    const { children: child, entries: entry, items: item, notices: notice } = page;
    const refs: Ref[] = [];
    const put = (ref: Ref, record?: AnyRecord): void => {
      const shard = this.shards.get(shardOf(ref)) ?? {};
      if (record) shard[ref] = record;
      else Reflect.deleteProperty(shard, ref);
      this.shards.set(shardOf(ref), shard);
      this.unsaved.add(shardOf(ref));
      refs.push(ref);
    };
    for (const [kind, records] of Object.entries({ child, entry, item, notice })) {
      for (const record of records) put(`${kind as Kind}:${record.id}`, record);
    }
    for (const { kind, id } of page.deleted) put(`${kind}:${id}`);
    const complete = this.head.complete || !page.more;
    this.head = { cursor: page.until, family: page.family ?? this.head.family, complete };
    return refs;
  }

  /**
   * Another tab may have saved meanwhile. These shards bring the stored copy up to this cursor only if its own
   * lies between the two; if it is further on, it needs nothing from here.
   */
  async save(): Promise<void> {
    const { head, savedCursor } = this;
    if (head.cursor === savedCursor) return;
    const allows = (held: Head | null): boolean =>
      (held?.cursor ?? '') >= savedCursor && (held?.cursor ?? '') < head.cursor;
    const values = new Map([...this.unsaved].map((name) => [this.prefix + name, this.shards.get(name)]));
    await this.storage.setGuarded({ key: this.prefix + HEAD, value: head, allows }, values);
    this.unsaved.clear();
    this.savedCursor = head.cursor;
  }
}

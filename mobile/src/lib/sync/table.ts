/** Records by id, also filed under the keys that screens look them up by. */
export class Table<T> {
  private readonly byId = new Map<string, T>();
  private readonly byKey = new Map<string, Set<string>>();
  private readonly answers = new Map<string, T[]>();
  /** What each record written since the last `settle` was before. */
  private readonly before = new Map<string, T | undefined>();

  constructor(private readonly keysOf: (record: T) => string[] = () => []) {}

  get(id: string): T | undefined {
    return this.byId.get(id);
  }

  set(id: string, record: T | undefined): void {
    const held = this.byId.get(id);
    if (!this.before.has(id)) this.before.set(id, held);
    if (held) for (const key of this.keysOf(held)) this.byKey.get(key)?.delete(id);
    if (!record) return void this.byId.delete(id);
    this.byId.set(id, record);
    for (const key of this.keysOf(record)) this.byKey.set(key, (this.byKey.get(key) ?? new Set()).add(id));
  }

  all(): T[] {
    return [...this.byId.values()];
  }

  keys(): string[] {
    return [...this.byKey.keys()];
  }

  under(key: string): T[] {
    return [...(this.byKey.get(key) ?? [])].flatMap((id) => this.byId.get(id) ?? []);
  }

  /** The same array for the same question, until a record changes. */
  remember(question: string, answer: () => T[]): T[] {
    const records = this.answers.get(question) ?? answer();
    this.answers.set(question, records);
    return records;
  }

  /** Ends a round of writes. A record that came out as it was stays the same object, so nothing redraws. */
  settle(): boolean {
    let changed = false;
    for (const [id, old] of this.before) {
      const record = this.byId.get(id);
      if (old && record && JSON.stringify(old) === JSON.stringify(record)) this.byId.set(id, old);
      else changed ||= old !== record;
    }
    this.before.clear();
    if (changed) this.answers.clear();
    return changed;
  }
}

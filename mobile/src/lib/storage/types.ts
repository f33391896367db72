/** Every key starts with the version of the format that its value is in. */
export const FORMAT_PREFIX = 'v1/';

/** JSON values that outlast the app. A read or write that fails rejects. */
export interface DeviceStorage {
  get<T>(key: string): Promise<T | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** The values under a prefix, by their full keys. */
  list<T>(prefix: string): Promise<Map<string, T>>;
  clear(prefix: string): Promise<void>;
  /**
   * Writes `values` and the guard's new value, if `allows` accepts its old one. No other writer comes between
   * the check and the writing, and the guard is never stored without the values.
   */
  setGuarded<T>(guard: Guard<T>, values: Map<string, unknown>): Promise<void>;
}

export interface Guard<T> {
  key: string;
  value: T;
  allows(held: T | null): boolean;
}

export type Unsubscribe = () => void;

interface Signal<T> {
  listen(listener: (value: T) => unknown): Unsubscribe;
  /** Resolves once every listener has finished. One that fails does not hold up the others. */
  emit(value: T): Promise<void>;
}

export function createSignal<T = void>(): Signal<T> {
  const listeners = new Set<(value: T) => unknown>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value) {
      await Promise.allSettled([...listeners].map(async (listener) => listener(value)));
    },
  };
}

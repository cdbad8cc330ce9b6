/** A value that a test or the preview's controls can set, and that the app can watch. */
export interface Signal<Value> {
  get(): Value;
  set(value: Value): void;
  watch(listener: (value: Value) => void): () => void;
}

export function signal<Value>(initial: Value): Signal<Value> {
  let current = initial;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener(value));
    },
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

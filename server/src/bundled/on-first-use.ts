/** Bundled files do not change while a process runs, and some processes never need them. */
export function onFirstUse<Value>(read: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= read());
}

/**
 * Wraps work so that it never overlaps itself. Calls made during a run share one further run after it,
 * so a caller's promise always covers a run that began after the call.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let isWaiting = false;

  function begin(): Promise<void> {
    isWaiting = false;
    return work();
  }

  return () => {
    if (!isWaiting) latest = latest.then(begin, begin);
    isWaiting = true;
    return latest;
  };
}

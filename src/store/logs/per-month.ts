import type { Months } from './logs-slice';

/**
 * Turns a summary of one month into a summary of every month, oldest first.
 * Each month's is remembered until that month changes, so a new entry never costs a pass over the history.
 */
export function perMonth<Entry, Summary>(
  summarise: (entries: readonly Entry[]) => Summary,
): (months: Months<Entry>) => Summary[] {
  const known = new WeakMap<readonly Entry[], Summary>();
  return (months) =>
    Object.keys(months)
      .sort()
      .map((month) => {
        const entries = months[month] ?? [];
        const summary = known.get(entries) ?? summarise(entries);
        known.set(entries, summary);
        return summary;
      });
}

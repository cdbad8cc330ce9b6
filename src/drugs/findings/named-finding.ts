import type { Finding } from '@halewise/core/drugs/review';

/** A finding with the names that the person gave its medicines, in the order of its keys. */
export interface NamedFinding extends Omit<Finding, 'kind'> {
  /** `weekly` is found on the phone, since a review is not sent the schedules. */
  kind: Finding['kind'] | 'weekly';
  names: string[];
}

export function withNames(findings: Finding[], medicines: { key: string; name: string }[]): NamedFinding[] {
  const names = new Map(medicines.map(({ key, name }) => [key, name]));
  return findings.map((finding) => ({ ...finding, names: finding.keys.flatMap((key) => names.get(key) ?? []) }));
}

/** The same from one review to the next, however the finding is worded and whichever medicine comes first. */
export function findingId({ kind, keys, ingredients, allergy, condition }: NamedFinding): string {
  return [kind, ...[...keys, ...ingredients].sort(), allergy ?? condition].join('/');
}

export function isMajor({ severity }: NamedFinding): boolean {
  return severity === 'major';
}

export function findingsAbout(key: string, findings: NamedFinding[]): NamedFinding[] {
  return findings.filter(({ keys }) => keys.includes(key));
}

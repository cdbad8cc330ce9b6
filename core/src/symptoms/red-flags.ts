import { urgency, type Analysis, type CheckResult } from './check';
import { RED_FLAGS, type Pattern, type RedFlag } from './red-flag-rules';
import { idsIn, idsLasting, severeIdsIn, type Finding } from './symptom';

/** The flags that these findings raise, emergencies first. No analyser has a say in them. */
export function redFlagsIn(findings: readonly Finding[], age: number): RedFlag[] {
  const present = idsIn(findings);
  const severe = severeIdsIn(findings);

  const isMet = (pattern: Pattern): boolean =>
    age >= (pattern.fromAge ?? 0) &&
    age < (pattern.underAge ?? Infinity) &&
    [pattern.any, pattern.with, pattern.and].every((ids) => ids?.some((id) => present.has(id)) ?? true) &&
    (pattern.severe?.some((id) => severe.has(id)) ?? true) &&
    (!pattern.lasting || idsLasting(findings, pattern.lasting.hours).has(pattern.lasting.id)) &&
    (!pattern.isCriticalReading || findings.some(({ isCriticalReading }) => isCriticalReading));

  return RED_FLAGS.filter(({ patterns }) => patterns.some(isMet));
}

export function hasEmergency(flags: readonly RedFlag[]): boolean {
  return flags.some((flag) => flag.urgency === 'emergency');
}

const rankOf = (judged: Pick<Analysis, 'urgency'>): number => urgency.options.indexOf(judged.urgency);

/** Lays the flags over an analysis, which they can only make more urgent. With neither, there is no result. */
export function resultOf(analysis: Analysis | null, flags: readonly RedFlag[]): CheckResult | null {
  const [first] = flags;
  if (!first || (analysis && rankOf(analysis) > rankOf(first))) return analysis && { ...analysis, redFlags: [] };
  return {
    causes: analysis?.causes ?? [],
    specialty: analysis?.specialty ?? 'general_practice',
    emergencyIf: first.urgency === 'emergency' ? undefined : analysis?.emergencyIf,
    urgency: first.urgency,
    advice: first.advice,
    isSameDay: true,
    redFlags: flags.filter((flag) => flag.urgency === first.urgency).map(({ name }) => name),
  };
}

import { urgency, type Analysis, type CheckResult } from './check';
import { AMBULANCE_FLAGS } from './flags/ambulance';
import type { Pattern, RedFlag } from './flags/flag';
import { HOSPITAL_FLAGS } from './flags/hospital';
import { DANGER_SIGNS, WARNING_SIGNS } from './flags/mother-and-baby';
import { beganWithin, idsIn, idsLasting, RECENT_HOURS, severeIdsIn, type Finding } from './symptom';

const ABRUPT_HOURS = 1;
const SUDDEN_HOURS = 12;
const LASTING_HOURS = 24;

/** The first flag that is met gives the advice. */
export const RED_FLAGS: RedFlag[] = [...AMBULANCE_FLAGS, ...DANGER_SIGNS, ...HOSPITAL_FLAGS, ...WARNING_SIGNS];

const isAmong = (found: Set<string>, wanted?: string[]): boolean => wanted?.some((id) => found.has(id)) ?? true;

/** A "yes" to a question has no duration, and is taken to be as new as the newest complaint. */
function idsNewWithin(findings: readonly Finding[], hours: number): Set<string> {
  const complaints = beganWithin(findings, hours);
  const undated = findings.filter(({ durationHours }) => durationHours === undefined);
  return idsIn(complaints.length > 0 ? [...complaints, ...undated] : []);
}

/** The flags that these findings raise, emergencies first. No analyser has a say in them. */
export function redFlagsIn(findings: readonly Finding[], age: number): RedFlag[] {
  const present = idsIn(findings);
  const severe = severeIdsIn(findings);
  const abrupt = idsIn(beganWithin(findings, ABRUPT_HOURS));
  const sudden = idsNewWithin(findings, SUDDEN_HOURS);
  const recent = idsNewWithin(findings, RECENT_HOURS);
  const lasting = idsLasting(findings, LASTING_HOURS);

  const isMet = (pattern: Pattern): boolean =>
    age >= (pattern.fromAge ?? 0) &&
    age < (pattern.underAge ?? Infinity) &&
    [pattern.any, pattern.with, pattern.and].every((ids) => isAmong(present, ids)) &&
    isAmong(severe, pattern.severe) &&
    isAmong(abrupt, pattern.abrupt) &&
    isAmong(sudden, pattern.sudden) &&
    isAmong(recent, pattern.recent) &&
    isAmong(lasting, pattern.lasting) &&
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

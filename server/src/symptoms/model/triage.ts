import { idsIn, idsLasting, severeIdsIn } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import { termOf } from '../vocabulary/vocabulary';
import { CARE_LEVELS, type Care, type Condition } from './conditions';
import { hoursIll, type Candidate } from './rank';

/** An emergency needs only to be plausible, and a fainter chance of one is still worth a doctor's look that day. */
const CHANCE_NEEDED = { emergency: 0.25, emergencyToRuleOut: 0.1, doctorToday: 0.35, doctor: 0.5 };
const LONG_FEVER_HOURS = 5 * 24;

/** No step leads from self-care straight to an emergency; if one did, a worse symptom could lower the urgency. */
const RAISED: Record<Care, Care> = {
  self_care: 'doctor_today',
  doctor_soon: 'doctor_today',
  doctor_today: 'emergency',
  emergency: 'emergency',
};

export interface TriagedCandidate extends Candidate {
  /** What this person would need if it were the cause. */
  care: Care;
}

export function isAtLeast(care: Care, level: Care): boolean {
  return CARE_LEVELS.indexOf(care) >= CARE_LEVELS.indexOf(level);
}

export function withCare(candidates: Candidate[], person: Case): TriagedCandidate[] {
  const present = idsIn(person.findings);
  const severe = severeIdsIn(person.findings);
  const hours = hoursIll(person);

  function careFor({ care, raisedBy, raisedIfSevere, raisedFromAge = Infinity, course }: Condition): Care {
    const isRaised =
      person.age >= raisedFromAge ||
      raisedBy.some((id) => present.has(id)) ||
      raisedIfSevere.some((id) => severe.has(id));
    if (isRaised) return RAISED[care];
    return care === 'self_care' && hours > course[1] ? 'doctor_soon' : care;
  }
  return candidates.map((candidate) => ({ ...candidate, care: careFor(candidate.condition) }));
}

export function careNeeded(candidates: TriagedCandidate[], { findings }: Case): Care {
  const chanceOfNeeding = (level: Care): number =>
    candidates.reduce((sum, { care, probability }) => (isAtLeast(care, level) ? sum + probability : sum), 0);
  const emergencyChance = chanceOfNeeding('emergency');
  if (emergencyChance >= CHANCE_NEEDED.emergency) return 'emergency';

  const cannotWait =
    emergencyChance >= CHANCE_NEEDED.emergencyToRuleOut ||
    chanceOfNeeding('doctor_today') >= CHANCE_NEEDED.doctorToday ||
    findings.some(({ id, severity }) => severity === 'severe' && !termOf(id).canWaitIfSevere) ||
    idsLasting(findings, LONG_FEVER_HOURS).has('fever');
  if (cannotWait) return 'doctor_today';

  const needsDoctor =
    candidates.length === 0 ||
    chanceOfNeeding('doctor_soon') >= CHANCE_NEEDED.doctor ||
    [...idsIn(findings)].some((id) => termOf(id).needsDoctor);
  return needsDoctor ? 'doctor_soon' : 'self_care';
}

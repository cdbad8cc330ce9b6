import { beganWithin, idsIn, idsLasting, RECENT_HOURS, severeIdsIn } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import { isAtLeast, type Care } from '../care-level';
import { termOf } from '../vocabulary/vocabulary';
import type { Condition } from './conditions';
import { hoursIll, type Candidate } from './rank';

/** An emergency needs only to be plausible, and a fainter chance of one is still worth a doctor's look that day. */
const CHANCE_NEEDED = { emergency: 0.25, emergencyToRuleOut: 0.1, doctorToday: 0.35 };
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

function careForCauses(candidates: TriagedCandidate[]): Care {
  const chanceOfNeeding = (level: Care): number =>
    candidates.reduce((sum, { care, probability }) => (isAtLeast(care, level) ? sum + probability : sum), 0);

  if (chanceOfNeeding('emergency') >= CHANCE_NEEDED.emergency) return 'emergency';
  if (chanceOfNeeding('emergency') >= CHANCE_NEEDED.emergencyToRuleOut) return 'doctor_today';
  if (chanceOfNeeding('doctor_today') >= CHANCE_NEEDED.doctorToday) return 'doctor_today';
  const chanceOfAnyCause = chanceOfNeeding('self_care');
  return chanceOfNeeding('doctor_soon') >= chanceOfAnyCause / 2 ? 'doctor_soon' : 'self_care';
}

/** What the symptoms need whatever their cause. */
function careForSymptoms({ findings }: Case): Care {
  const leastCares = new Set([...idsIn(findings)].map((id) => termOf(id).leastCare));
  const severe = findings.filter(({ severity }) => severity === 'severe');

  if (leastCares.has('emergency')) return 'emergency';
  if (beganWithin(severe, RECENT_HOURS).some(({ id }) => termOf(id).emergencyIfSevere)) return 'emergency';
  if (leastCares.has('doctor_today')) return 'doctor_today';
  if (severe.some(({ id }) => !termOf(id).canWaitIfSevere)) return 'doctor_today';
  if (idsLasting(findings, LONG_FEVER_HOURS).has('fever')) return 'doctor_today';
  return leastCares.has('doctor_soon') ? 'doctor_soon' : 'self_care';
}

export function careNeeded(candidates: TriagedCandidate[], person: Case): Care {
  const forCauses = careForCauses(candidates);
  const forSymptoms = careForSymptoms(person);
  return isAtLeast(forCauses, forSymptoms) ? forCauses : forSymptoms;
}

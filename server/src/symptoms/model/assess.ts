import type { Specialty } from '@halewise/core/care/specialty';
import type { Analysis, Cause, Urgency } from '@halewise/core/symptoms/check';
import { hasEmergency, redFlagsIn } from '@halewise/core/symptoms/red-flags';
import { idsIn } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import { isAtLeast, type Care } from '../care-level';
import { termOf } from '../vocabulary/vocabulary';
import { adviceFor, GENERAL_ADVICE, GENERAL_EMERGENCY_IF } from './advice';
import type { Condition } from './conditions';
import { rankConditions } from './rank';
import { careNeeded, withCare, type TriagedCandidate } from './triage';

const FIT_FROM = { good: 0.45, possible: 0.08 };
/** The chance that a cause needs to be listed at each place. */
const LISTED_FROM = [0, 0.002, 0.002, 0.05, 0.05];
/** Naming a deadly illness that is all but ruled out would only frighten. */
const DANGER_LISTED_FROM = 0.02;
const ADULT_AGE = 16;

const URGENCIES: Record<Care, Urgency> = {
  self_care: 'self_care',
  doctor_soon: 'see_doctor',
  doctor_today: 'see_doctor',
  emergency: 'emergency',
};

/** In an emergency, a harmless cause is never more than possible. */
function fitOf({ probability, care }: TriagedCandidate, needed: Care): Cause['fit'] {
  if (probability >= FIT_FROM.good && (needed !== 'emergency' || care === 'emergency')) return 'good';
  return probability >= FIT_FROM.possible ? 'possible' : 'less_likely';
}

function causeOf(candidate: TriagedCandidate, person: Case, needed: Care): Cause {
  const { name, weights, risks, onlyIf } = candidate.condition;
  const pointsToIt = (id: string): boolean => weights.has(id) || onlyIf.includes(id) || (risks.get(id) ?? 1) > 1;
  const matched = person.findings.flatMap(({ id, implies }) => [id, ...implies].find(pointsToIt) ?? []);
  const matches = [...new Set(matched)].map((id) => termOf(id).name);
  const advice = adviceFor(candidate.condition, person);
  return { name, advice, matches, fit: fitOf(candidate, needed), isDangerous: candidate.care === 'emergency' };
}

/** In an emergency the likeliest danger comes first, so that a harmless cause does not read as the answer. */
function listed(candidates: TriagedCandidate[], needed: Care): TriagedCandidate[] {
  const worthNaming = candidates.filter(
    ({ care, probability }) => needed === 'emergency' || care !== 'emergency' || probability >= DANGER_LISTED_FROM,
  );
  const likeliestDanger = worthNaming.find(({ care }) => care === 'emergency');
  const causes = worthNaming.filter(
    (candidate, place) =>
      candidate.probability >= (LISTED_FROM[place] ?? Infinity) ||
      (candidate === likeliestDanger && isAtLeast(needed, 'doctor_today')),
  );
  return needed === 'emergency' && likeliestDanger ? [...new Set([likeliestDanger, ...causes])] : causes;
}

function specialtyFor(condition: Condition | undefined, { age, findings }: Case): Specialty {
  if (condition && !['general_practice', 'paediatrics'].includes(condition.specialty)) return condition.specialty;
  if (idsIn(findings).has('pregnant')) return 'obstetrics';
  return age < ADULT_AGE ? 'paediatrics' : 'general_practice';
}

export function assess(person: Case): Analysis {
  const candidates = withCare(rankConditions(person), person);
  // The flags are applied later in any case. Knowing of them here keeps the list of causes from looking harmless.
  const needed = hasEmergency(redFlagsIn(person.findings, person.age)) ? 'emergency' : careNeeded(candidates, person);
  const causes = listed(candidates, needed);
  const urgency = URGENCIES[needed];
  const leading = causes.find(
    ({ care, probability }) => URGENCIES[care] === urgency && probability >= FIT_FROM.possible,
  )?.condition;
  // A cause's advice is written for its usual level of care, and must not say "book a visit" to someone who cannot wait.
  const speaksForResult = leading?.care === needed && (leading === candidates[0]?.condition || urgency === 'self_care');

  return {
    urgency,
    isSameDay: isAtLeast(needed, 'doctor_today'),
    causes: causes.map((candidate) => causeOf(candidate, person, needed)),
    advice: speaksForResult ? adviceFor(leading, person) : GENERAL_ADVICE[needed],
    emergencyIf: urgency === 'emergency' ? undefined : (leading?.emergencyIf ?? GENERAL_EMERGENCY_IF),
    specialty: specialtyFor(leading, person),
  };
}

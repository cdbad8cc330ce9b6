import type { Specialty } from '@halewise/core/care/specialty';
import type { Analysis, Cause, Urgency } from '@halewise/core/symptoms/check';
import { hasEmergency, redFlagsIn } from '@halewise/core/symptoms/red-flags';
import { idsIn } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import { termOf } from '../vocabulary/vocabulary';
import type { Care, Condition } from './conditions';
import { rankConditions } from './rank';
import { careNeeded, isAtLeast, withCare, type TriagedCandidate } from './triage';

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

/** For when the advice of the likeliest cause would play down what this person needs. */
const GENERAL_ADVICE: Record<Care, string> = {
  self_care: 'Rest and look after yourself at home. See a doctor if it gets worse or does not settle.',
  doctor_soon:
    'This should be examined, even though the cause may well be harmless. Book a visit in the next few days.',
  doctor_today: 'From what you have told us, this should not wait. Speak to a doctor or an urgent care service today.',
  emergency: 'These symptoms could have a dangerous cause that only a hospital can rule out. Get emergency care now.',
};
const GENERAL_EMERGENCY_IF = 'it gets much worse, or there is chest pain, trouble breathing, fainting or confusion.';

const UNSAFE_WITH_IBUPROFEN = [
  'pregnant',
  'takes_blood_thinner',
  'kidney_disease',
  'liver_disease',
  'stomach_ulcer',
  'heart_failure',
];
const NO_IBUPROFEN = 'Given the history, do not use ibuprofen or other anti-inflammatories unless a doctor says so.';

function adviceFor({ advice }: Condition, { findings }: Case): string {
  const present = idsIn(findings);
  const isUnsafe =
    /ibuprofen|anti-inflammatory|painkiller/i.test(advice) && UNSAFE_WITH_IBUPROFEN.some((id) => present.has(id));
  return isUnsafe ? `${advice} ${NO_IBUPROFEN}` : advice;
}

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

function listed(candidates: TriagedCandidate[], needed: Care): TriagedCandidate[] {
  const worthNaming = candidates.filter(
    ({ care, probability }) => needed === 'emergency' || care !== 'emergency' || probability >= DANGER_LISTED_FROM,
  );
  const likeliestDanger = worthNaming.find(({ care }) => care === 'emergency');
  return worthNaming.filter(
    (candidate, place) =>
      candidate.probability >= (LISTED_FROM[place] ?? Infinity) ||
      (candidate === likeliestDanger && isAtLeast(needed, 'doctor_today')),
  );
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
  const speaksForResult = leading?.care === needed && (leading === causes[0]?.condition || urgency === 'self_care');

  return {
    urgency,
    isSameDay: isAtLeast(needed, 'doctor_today'),
    causes: causes.map((candidate) => causeOf(candidate, person, needed)),
    advice: speaksForResult ? adviceFor(leading, person) : GENERAL_ADVICE[needed],
    emergencyIf: urgency === 'emergency' ? undefined : (leading?.emergencyIf ?? GENERAL_EMERGENCY_IF),
    specialty: specialtyFor(leading, person),
  };
}

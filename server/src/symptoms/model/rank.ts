import { idsIn, severity, type Severity } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import type { Care } from '../care-level';
import { termOf, type Term } from '../vocabulary/vocabulary';
import { chanceOf, strayChanceOf } from './chance';
import { ALWAYS, conditions, type Condition } from './conditions';

/** Symptoms come in clusters, so multiplying them as if independent overstates the case. This power softens it. */
const EVIDENCE_POWER = 0.85;
/** People name what stands out: a symptom of weight w is left unmentioned with a chance of 1 − this × w². */
const MENTION_RATE = 0.95;
/** The chance that the very complaint that defines a condition is left out, such as the belly pain of appendicitis. */
const MAIN_COMPLAINT_LEFT_OUT = 0.02;
/** The odds that the symptoms come from nothing in the data. Without them, the best of some poor fits would look sure. */
const UNEXPLAINED_ODDS = 25;
/** Even a plain "no" is sometimes mistaken. */
const DENIAL_TRUST = 0.95;

const AGE_FALLOFF = { youngerPower: 5, olderPower: 3, olderYears: 12, offsetYears: 0.1 };
const COURSE_FALLOFF = { earlyFloor: 0.1, latePower: 1.3, lateFloor: 0.02, offsetHours: 6 };

/** These depend on the level of care alone and rise with it, so a worse symptom can never lower the urgency. */
const SEVERITY_FIT: Record<Severity, Record<Care, number>> = {
  mild: { self_care: 1.6, doctor_soon: 1, doctor_today: 1, emergency: 0.45 },
  moderate: { self_care: 1, doctor_soon: 1, doctor_today: 1, emergency: 1 },
  severe: { self_care: 0.45, doctor_soon: 1, doctor_today: 1, emergency: 2.5 },
};

export interface Candidate {
  condition: Condition;
  probability: number;
}

interface Evidence {
  present: Set<string>;
  symptoms: Term[];
  denied: Set<string>;
}

function ageFit({ ages: [from, to] }: Condition, age: number): number {
  const { youngerPower, olderPower, olderYears, offsetYears } = AGE_FALLOFF;
  if (age < from) return ((age + offsetYears) / (from + offsetYears)) ** youngerPower;
  if (age > to) return ((to + offsetYears) / (age + offsetYears)) ** olderPower * Math.exp((to - age) / olderYears);
  return 1;
}

function courseFit({ course: [from, to] }: Condition, hours: number): number {
  const { earlyFloor, latePower, lateFloor, offsetHours } = COURSE_FALLOFF;
  if (hours < from) return Math.max(earlyFloor, (hours + offsetHours) / (from + offsetHours));
  if (hours > to) return Math.max(lateFloor, ((to + offsetHours) / (hours + offsetHours)) ** latePower);
  return 1;
}

function priorOdds(condition: Condition, { age, sex }: Case, present: Set<string>): number {
  const { onlyIf, femaleShare, risks } = condition;
  if (onlyIf.length > 0 && !onlyIf.some((id) => present.has(id))) return 0;
  const sexShare = { female: femaleShare, male: 1 - femaleShare, other: 0.5 }[sex];
  let odds = condition.odds * sexShare * ageFit(condition, age);
  for (const [id, factor] of risks) if (present.has(id)) odds *= factor;
  return odds;
}

function chanceOfAbsence({ id, kindOf }: Term, weight: number, denied: Set<string>): number {
  if (weight === ALWAYS && kindOf.length === 0) return MAIN_COMPLAINT_LEFT_OUT;
  return denied.has(id) ? 1 - DENIAL_TRUST * weight : 1 - MENTION_RATE * weight ** 2;
}

function likelihood(condition: Condition, { present, symptoms, denied }: Evidence): number {
  let chance = 1;
  for (const term of symptoms) chance *= chanceOf(term, condition);
  for (const [id, weight] of condition.weights) {
    const term = termOf(id);
    // Someone who mentions no cough is not also counted as silent about each kind of cough.
    if (present.has(id) || !term.kindOf.every((kind) => present.has(kind))) continue;
    chance *= chanceOfAbsence(term, weight, denied);
  }
  return chance ** EVIDENCE_POWER;
}

/** How long the illness has lasted: the middle one of the durations, so that one old complaint does not decide it. */
export function hoursIll({ findings }: Case): number {
  const hours = findings.flatMap(({ durationHours }) => durationHours ?? []).sort((a, b) => a - b);
  return hours[Math.floor((hours.length - 1) / 2)] ?? 0;
}

/** The conditions that explain at least one symptom, most probable first. What is left of 1 is unexplained. */
export function rankConditions(person: Case): Candidate[] {
  const present = idsIn(person.findings);
  const symptoms = [...present].map(termOf).filter(({ area }) => area !== 'background');
  const evidence = { present, symptoms, denied: new Set(person.denied) };
  const hours = hoursIll(person);
  const worst = severity.options.findLast((level) => person.findings.some((finding) => finding.severity === level));
  const severityFit = SEVERITY_FIT[worst ?? 'moderate'];

  const scored = conditions()
    .filter(({ weights }) => symptoms.some(({ id }) => weights.has(id)))
    .map((condition) => {
      const fit = courseFit(condition, hours) * severityFit[condition.care];
      return { condition, score: priorOdds(condition, person, present) * likelihood(condition, evidence) * fit };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const allStray = symptoms.reduce((chance, term) => chance * strayChanceOf(term), 1);
  const unexplained = UNEXPLAINED_ODDS * allStray ** EVIDENCE_POWER * severityFit.self_care;
  const total = scored.reduce((sum, { score }) => sum + score, unexplained);
  return scored.map(({ condition, score }) => ({ condition, probability: score / total }));
}

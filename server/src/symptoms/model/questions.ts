import { suits } from '@halewise/core/symptoms/audience';
import { idsIn } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import type { Care } from '../care-level';
import { termOf, type Term } from '../vocabulary/vocabulary';
import { chanceOf } from './chance';
import { rankConditions, type Candidate } from './rank';

const CANDIDATES_WEIGHED = 15;
/** Ruling out a dangerous cause is worth more than telling two harmless ones apart. */
const STAKES: Record<Care, number> = { self_care: 1, doctor_soon: 1.5, doctor_today: 2, emergency: 8 };
/** How many people are assumed to have any one risk, such as recent travel. */
const RISK_RATE = 0.08;
/** In nats. Below this, an answer would hardly move the result. */
const WORTH_ASKING = 0.03;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** The entropy of some odds, times their total. */
function uncertaintyIn(odds: number[]): number {
  const total = sum(odds);
  return -sum(odds.map((one) => (one > 0 ? one * Math.log(one / total) : 0)));
}

/** The odds of each candidate together with a "yes", and together with a "no". */
function oddsByAnswer(term: Term, { condition, probability }: Candidate): { yes: number; no: number } {
  if (term.area === 'background') {
    return { yes: probability * RISK_RATE * (condition.risks.get(term.id) ?? 1), no: probability * (1 - RISK_RATE) };
  }
  const chance = chanceOf(term, condition);
  return { yes: probability * chance, no: probability * (1 - chance) };
}

/** How much the answer is expected to tell about which candidate is the cause. */
function informationIn(term: Term, candidates: Candidate[]): number {
  const odds = candidates.map((candidate) => oddsByAnswer(term, candidate));
  const before = odds.map(({ yes, no }) => yes + no);
  const after = uncertaintyIn(odds.map(({ yes }) => yes)) + uncertaintyIn(odds.map(({ no }) => no));
  return (uncertaintyIn(before) - after) / sum(before);
}

/** The id of the symptom or risk that is most worth asking about, or null when none is. */
export function bestQuestion(person: Case): string | null {
  const present = idsIn(person.findings);
  const settled = new Set([...present, ...person.denied, ...person.unsure]);
  const canAsk = (term: Term): boolean =>
    !settled.has(term.id) && suits(term, person) && term.kindOf.every((kind) => present.has(kind));
  const routine = [...present].flatMap((id) => termOf(id).alwaysAsk).find((id) => canAsk(termOf(id)));
  if (routine) return routine;

  const candidates = rankConditions(person)
    .map(({ condition, probability }) => ({ condition, probability: probability * STAKES[condition.care] }))
    .sort((a, b) => b.probability - a.probability)
    .slice(0, CANDIDATES_WEIGHED);

  const [best] = [
    ...new Set(candidates.flatMap(({ condition }) => [...condition.weights.keys(), ...condition.risks.keys()])),
  ]
    .map(termOf)
    .filter(canAsk)
    .map((term) => ({ id: term.id, information: informationIn(term, candidates) }))
    .sort((a, b) => b.information - a.information);
  return best && best.information >= WORTH_ASKING ? best.id : null;
}

import { z } from 'zod';
import type { DrugSummary } from '../drugs/drug';
import {
  review,
  reviewInput,
  type Finding,
  type OwnMedicine,
  type ReviewedMedicine,
  type ReviewInput,
} from '../drugs/review';

/** A review with the question that it answered, so that a phone without a connection can tell what it still covers. */
export const keptReview = review.extend({ input: reviewInput, checkedAt: z.string() });
export type KeptReview = z.infer<typeof keptReview>;

export type CheckStatus = ReviewedMedicine['status'] | 'not_yet_checked';

export interface MyMedicine extends OwnMedicine {
  status: CheckStatus;
  drug: DrugSummary | null;
}

function isSameMedicine(now: OwnMedicine, then: OwnMedicine): boolean {
  return now.key === then.key && (now.drugId ?? now.name) === (then.drugId ?? then.name);
}

function hasNewRisk(now: ReviewInput, then: ReviewInput): boolean {
  return (
    (now.isPregnant && !then.isPregnant) ||
    (now.isBreastfeeding && !then.isBreastfeeding) ||
    now.conditions.some((condition) => !then.conditions.includes(condition)) ||
    now.allergies.some(({ key }) => !then.allergies.some((known) => known.key === key))
  );
}

function answerFor(medicine: OwnMedicine, kept: KeptReview): ReviewedMedicine | undefined {
  const wasAsked = kept.input.medicines.some((asked) => isSameMedicine(medicine, asked));
  return wasAsked ? kept.medicines.find(({ key }) => key === medicine.key) : undefined;
}

/** How far the last review covers each medicine. A new allergy, condition or pregnancy leaves all of them unchecked. */
export function withCheckStatus(now: ReviewInput, kept: KeptReview | null): MyMedicine[] {
  const isPersonCovered = kept !== null && !hasNewRisk(now, kept.input);
  return now.medicines.map((medicine) => {
    const answer = kept && answerFor(medicine, kept);
    const status = answer && isPersonCovered ? answer.status : 'not_yet_checked';
    return { ...medicine, status, drug: answer?.drug ?? null };
  });
}

function stillConcernsPerson({ kind, allergy, condition }: Finding, now: ReviewInput): boolean {
  if (kind === 'pregnancy') return now.isPregnant;
  if (kind === 'breastfeeding') return now.isBreastfeeding;
  if (allergy) return now.allergies.some(({ name }) => name === allergy);
  return !condition || now.conditions.includes(condition);
}

/** The last review's findings, less those whose medicine or cause has gone since. */
export function standingFindings(now: ReviewInput, kept: KeptReview | null): Finding[] {
  if (!kept) return [];
  const unchanged = new Set(now.medicines.filter((medicine) => answerFor(medicine, kept)).map(({ key }) => key));
  return kept.findings.filter(
    (finding) => finding.keys.every((key) => unchanged.has(key)) && stillConcernsPerson(finding, now),
  );
}

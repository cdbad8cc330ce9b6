import { z } from 'zod';
import { requiredText } from '../contracts/fields';
import { healthProfile, longTermCondition } from '../users/health-profile';
import { drugId, drugSummary } from './drug';
import { pairFinding } from './interaction';

const MAX_REVIEWED_MEDICINES = 200;

export const ownMedicine = z.object({
  /** The caller's own handle, such as a reminder's id. Findings point back with it. */
  key: requiredText(120, 'Give each medicine a key.'),
  name: requiredText(200, 'Name the medicine.'),
  /** Without it, the name is looked up, and counts only if it can mean just one medicine. */
  drugId: drugId.nullish(),
});
export type OwnMedicine = z.infer<typeof ownMedicine>;

export const reviewInput = z.object({
  medicines: z
    .array(ownMedicine)
    .max(MAX_REVIEWED_MEDICINES, `At most ${MAX_REVIEWED_MEDICINES} medicines can be checked together.`),
  allergies: healthProfile.shape.allergies.default([]),
  conditions: healthProfile.shape.conditions.default([]),
  isPregnant: z.boolean().default(false),
  isBreastfeeding: z.boolean().default(false),
});
export type ReviewInput = z.infer<typeof reviewInput>;

export const finding = pairFinding.extend({
  kind: z.enum([...pairFinding.shape.kind.options, 'allergy', 'condition', 'pregnancy', 'breastfeeding']),
  /** The one or two medicines that it is about. */
  keys: z.array(z.string()),
  /** For an allergy, its name as the person recorded it. */
  allergy: z.string().optional(),
  condition: longTermCondition.optional(),
});
export type Finding = z.infer<typeof finding>;

export const reviewedMedicine = z.object({
  key: z.string(),
  /** `not_covered`: in the directory, but beyond our rules. `not_recognised`: an unknown or ambiguous name. */
  status: z.enum(['checked', 'not_covered', 'not_recognised']),
  drug: drugSummary.nullable(),
});
export type ReviewedMedicine = z.infer<typeof reviewedMedicine>;

export const review = z.object({
  medicines: z.array(reviewedMedicine),
  /** Worst first. */
  findings: z.array(finding),
});
export type Review = z.infer<typeof review>;

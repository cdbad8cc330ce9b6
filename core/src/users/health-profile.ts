import { z } from 'zod';
import { requiredText, text } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';

export const longTermCondition = z.enum([
  'asthma',
  'copd',
  'diabetes',
  'high_blood_pressure',
  'heart_disease',
  'heart_failure',
  'stroke',
  'blood_clots',
  'kidney_disease',
  'liver_disease',
  'stomach_ulcer',
  'epilepsy',
  'migraine',
  'thyroid_disease',
  'cancer',
  'weak_immune_system',
  'sickle_cell_disease',
  'depression_or_anxiety',
]);
export type LongTermCondition = z.infer<typeof longTermCondition>;

export const allergy = z.object({
  kind: z.enum(['ingredient', 'class', 'other']),
  /** The ingredient's or the class's key in the drug directory; for anything else, the name again. */
  key: requiredText(100, 'Name the allergy.'),
  name: requiredText(100, 'Name the allergy.'),
});
export type Allergy = z.infer<typeof allergy>;

export const healthProfile = z.object({
  ...entryFields,
  allergies: z.array(allergy).max(50),
  conditions: z.array(longTermCondition).max(longTermCondition.options.length),
  otherConditions: text(500).optional(),
});
export type HealthProfile = z.infer<typeof healthProfile>;

/** One entry a person, under the natural key `'own'`. */
export const healthProfileLog = defineLog({ kind: 'healthProfile', path: '/health-profiles', entry: healthProfile });

import { z } from 'zod';
import { longTermCondition } from '../users/health-profile';

/**
 * `topical` acts on the skin alone; `transdermal` is a patch or gel that reaches the whole body. `other` is for an
 * imported label that names a rare route, or none.
 */
export const route = z.enum([
  'oral',
  'injection',
  'inhaled',
  'nasal',
  'transdermal',
  'topical',
  'ophthalmic',
  'otic',
  'vaginal',
  'rectal',
  'implant',
  'other',
]);
export type Route = z.infer<typeof route>;

export const category = z.enum([
  'pain',
  'heart',
  'blood',
  'diabetes',
  'infections',
  'breathing',
  'allergy_and_colds',
  'stomach',
  'mental_health',
  'nerves',
  'hormones',
  'womens_health',
  'urinary',
  'bones_and_joints',
  'immune_system',
  'cancer',
  'skin',
  'eyes_and_ears',
  'supplements',
]);
export type Category = z.infer<typeof category>;

export const maternalRisk = z.enum(['avoid', 'caution', 'low', 'unknown']);
export type MaternalRisk = z.infer<typeof maternalRisk>;

const name = z.string().min(1).max(80);
const section = z.string().min(10).max(900);

/** One of the bundled medicines, as its file gives it. */
export const medicineEntry = z.strictObject({
  name,
  ingredients: z.array(name.lowercase()).min(1),
  route,
  class: name,
  category,
  otherNames: z.array(name).default([]),
  brands: z.array(name).default([]),
  /** The US label that the entry summarises. Without one, the entry gives no dose figures. */
  setId: z.guid().nullable(),
  isOverTheCounter: z.boolean().default(false),
  boxedWarning: section.optional(),
  uses: section,
  dosage: section,
  doseFacts: z
    .array(z.strictObject({ label: z.string().max(22), value: z.string().max(16) }))
    .max(3)
    .default([]),
  interactions: section,
  warnings: section,
  pregnancy: section,
  breastfeeding: section,
  pregnancyRisk: maternalRisk,
  breastfeedingRisk: maternalRisk,
  food: section.optional(),
  alcohol: section.optional(),
  /** Normally taken once a week, so that a daily reminder is a likely and harmful mistake. */
  isWeekly: z.boolean().default(false),
  cautionWith: z.array(longTermCondition).default([]),
});
export type MedicineEntry = z.infer<typeof medicineEntry>;

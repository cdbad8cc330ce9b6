import { z } from 'zod';
import { requiredText, text } from '../contracts/fields';
import { pageQuery } from '../contracts/page';
import { longTermCondition } from '../users/health-profile';
import { category, maternalRisk, route } from './medicine';

export const drugId = requiredText(120, 'Choose a medicine.');
export const drugParams = z.object({ id: drugId });

const MAX_SEARCH_LENGTH = 100;
export const searchText = text(MAX_SEARCH_LENGTH).default('');

export const drugSummary = z.object({
  id: z.string(),
  name: z.string(),
  /** Lower-case RxNorm names. */
  ingredients: z.array(z.string()),
  route,
  class: z.string().nullable(),
  /** Best known first. */
  brands: z.array(z.string()),
  /** The US label behind the page. Null when there is none, and then the page gives no dose figures. */
  setId: z.string().nullable(),
  isOverTheCounter: z.boolean(),
  isWeekly: z.boolean(),
  /** True when the page is a label's own wording, from the operator's import, rather than our summary. */
  isImported: z.boolean(),
});
export type DrugSummary = z.infer<typeof drugSummary>;

/** With `q`, the best matches on a single page. Without, the bundled medicines from A to Z. */
export const drugQuery = pageQuery.extend({
  q: searchText,
  category: category.optional(),
  limit: pageQuery.shape.limit.unwrap().default(20),
});
export type DrugQuery = z.infer<typeof drugQuery>;

export const drugMatch = drugSummary.extend({
  /** The name that the person was typing: "Zocor" or "Paracetamol", or else the medicine's own. */
  matchedName: z.string(),
  /** The spelling only comes close, so this may be a different medicine. */
  isGuess: z.boolean(),
});
export type DrugMatch = z.infer<typeof drugMatch>;

export const drugSection = z.enum([
  'boxedWarning',
  'uses',
  'dosage',
  'interactions',
  'warnings',
  'pregnancy',
  'breastfeeding',
  'food',
  'alcohol',
]);
export type DrugSection = z.infer<typeof drugSection>;

export const drugSections = z.partialRecord(drugSection, z.string());
export type DrugSections = z.infer<typeof drugSections>;

export const drugPage = drugSummary.extend({
  category: category.nullable(),
  otherNames: z.array(z.string()),
  sections: drugSections,
  doseFacts: z.array(z.object({ label: z.string(), value: z.string() })),
  /** Null where we have no rating. */
  pregnancyRisk: maternalRisk.nullable(),
  breastfeedingRisk: maternalRisk.nullable(),
  cautionWith: z.array(longTermCondition),
  /** When a moderator last corrected any section. */
  correctedAt: z.string().nullable(),
  /** The full label is long, so it has an address of its own: `/drugs/:id/label`. */
  hasFullLabel: z.boolean(),
});
export type DrugPage = z.infer<typeof drugPage>;

export const fullLabel = z.object({
  setId: z.string(),
  productName: z.string(),
  effectiveDate: z.string().nullable(),
  sections: z.array(z.object({ title: z.string(), text: z.string() })),
});
export type FullLabel = z.infer<typeof fullLabel>;

import { z } from 'zod';
import { drugId } from './drug';

/** Mildest first. Major means contraindicated, to be avoided, or able to cause serious harm. */
export const severity = z.enum(['minor', 'moderate', 'major'], { error: 'Choose a severity.' });
export type Severity = z.infer<typeof severity>;

interface Rated {
  severity: Severity | null;
}

const weight = (rated: Rated): number => (rated.severity ? severity.options.indexOf(rated.severity) : -1);

export function worstFirst(a: Rated, b: Rated): number {
  return weight(b) - weight(a);
}

export const pairFinding = z.object({
  kind: z.enum(['interaction', 'same_ingredient', 'same_kind']),
  severity,
  /** The ingredient at fault in each medicine, in the order of the medicines. */
  ingredients: z.array(z.string()),
  /** What can happen. */
  note: z.string(),
  /** What to do. */
  advice: z.string(),
  source: z.string().nullable(),
});
export type PairFinding = z.infer<typeof pairFinding>;

export const MIN_CHECKED_DRUGS = 2;
export const MAX_CHECKED_DRUGS = 10;

/** An id may come twice: Zocor and simvastatin are one entry. */
export const checkInput = z.object({
  drugIds: z
    .array(drugId)
    .min(MIN_CHECKED_DRUGS, `Choose at least ${MIN_CHECKED_DRUGS} medicines.`)
    .max(MAX_CHECKED_DRUGS, `Check at most ${MAX_CHECKED_DRUGS} medicines at a time.`),
});

export const checkedPair = z.object({
  drugIds: z.tuple([z.string(), z.string()]),
  /** Where the two stood in the request, for showing the names that the person chose. */
  positions: z.tuple([z.number(), z.number()]),
  outcome: z.enum([...pairFinding.shape.kind.options, 'not_checked', 'none_known']),
  /** With `outcome` and `note`, that of the worst finding. Null where there is none. */
  severity: severity.nullable(),
  note: z.string(),
  /** Worst first. Combinations can have several. */
  findings: z.array(pairFinding),
});
export type CheckedPair = z.infer<typeof checkedPair>;

export const checkResult = z.object({
  /** Every pair: worst first, then those not checked, then those with nothing known. */
  pairs: z.array(checkedPair),
  /** Medicines that our rules do not cover. A finding about one still holds, but there may be more. */
  uncoveredDrugIds: z.array(z.string()),
});
export type CheckResult = z.infer<typeof checkResult>;

import { specialty } from '@halewise/core/care/specialty';
import { z } from 'zod';
import { readDataFolder } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';
import { CARE_LEVELS } from '../care-level';
import { ageRange, termOf, vocabulary } from '../vocabulary/vocabulary';

/** Relative odds among people worried enough to check, which are far flatter than in the population. */
const ODDS = { very_common: 25, common: 10, uncommon: 3.5, rare: 1.2, very_rare: 0.4 };

export const ALWAYS = 0.95;

/** The share of people with a condition who have a symptom listed under each heading. */
const WEIGHTS = [
  ['always', ALWAYS],
  ['usually', 0.7],
  ['often', 0.4],
  ['sometimes', 0.15],
] as const;

const HOURS_IN = { h: 1, d: 24, w: 7 * 24, m: 30 * 24, y: 365 * 24 };

/** A length of time such as `6h` or `3w`, in hours. */
const span = z
  .string()
  .transform((written) => ({ amount: Number(written.slice(0, -1)), unit: written.slice(-1) }))
  .pipe(z.object({ amount: z.number(), unit: z.enum(['h', 'd', 'w', 'm', 'y']) }))
  .transform(({ amount, unit }) => amount * HOURS_IN[unit]);

const knownId = z.string().refine((id) => vocabulary().has(id), 'No symptom has this id');
const ids = z.array(knownId).default([]);

/** docs/symptom-check.md explains each field. */
const entry = z
  .strictObject({
    name: z.string(),
    howCommon: z.enum(['very_common', 'common', 'uncommon', 'rare', 'very_rare']),
    ages: ageRange.default([0, Infinity]),
    femaleShare: z.number().min(0).max(1).default(0.5),
    course: z.tuple([span, span]),
    onlyIf: ids,
    always: ids,
    usually: ids,
    often: ids,
    sometimes: ids,
    risks: z.record(knownId, z.number().positive()).default({}),
    care: z.enum(CARE_LEVELS),
    raisedBy: ids,
    raisedIfSevere: ids,
    raisedFromAge: z.number().optional(),
    specialty,
    advice: z.string(),
    emergencyIf: z.string().optional(),
  })
  .refine(({ care, emergencyIf }) => care === 'emergency' || emergencyIf, 'Say what would make it an emergency');

type Entry = z.infer<typeof entry>;

export interface Condition extends Omit<Entry, 'risks'> {
  odds: number;
  risks: Map<string, number>;
  /** Each of its symptoms with its weight. A general symptom is at least as frequent as any kind of it. */
  weights: Map<string, number>;
}

function weightsOf(condition: Entry): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [heading, weight] of WEIGHTS) {
    for (const id of condition[heading].flatMap((listed) => [listed, ...termOf(listed).implies])) {
      weights.set(id, Math.max(weight, weights.get(id) ?? 0));
    }
  }
  return weights;
}

export const conditions = onFirstUse((): Condition[] =>
  [...readDataFolder('conditions', z.array(entry)).values()].flat().map((condition) => ({
    ...condition,
    odds: ODDS[condition.howCommon],
    risks: new Map(Object.entries(condition.risks)),
    weights: weightsOf(condition),
  })),
);

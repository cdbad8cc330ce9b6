import { AREA_AUDIENCES } from '@halewise/core/symptoms/audience';
import { bodyArea, type Symptom } from '@halewise/core/symptoms/symptom';
import { z } from 'zod';
import { readDataFolder } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';
import { ingredientsIn, memberList } from '../../drugs/bundle/groups';
import { CARE_LEVELS } from '../care-level';

export const commaList = z.string().transform((list) => list.split(/,\s+/));

export const ageRange = z.tuple([z.number(), z.number()]);

const entry = z.strictObject({
  name: z.string(),
  /** Other words for it, lay and clinical. */
  also: commaList,
  kindOf: z.array(z.string()).default([]),
  ages: ageRange.optional(),
  /** What it needs whatever its likely cause. */
  leastCare: z.enum(CARE_LEVELS).default('self_care'),
  /** Often severe in a harmless illness, so that its severity alone is no reason to be seen today. */
  canWaitIfSevere: z.boolean().default(false),
  /** When it is new and severe, only a hospital can tell that the cause is harmless. */
  emergencyIfSevere: z.boolean().default(false),
  /** What a doctor would never fail to ask someone who has it. */
  alwaysAsk: z.array(z.string()).default([]),
  /** True of anyone who takes one of these. */
  medicines: memberList.transform(ingredientsIn).optional(),
  /** True of anyone whose allergies rule out this ingredient. */
  allergen: z.string().optional(),
});

/** `sex` and `ages` say whom to offer these to, where the area does not. Anyone may report anything. */
const symptomFile = z.strictObject({
  area: bodyArea,
  sex: z.enum(['female', 'male']).optional(),
  ages: ageRange.optional(),
  /** What must be true of anyone who reports one of these: contractions mean a pregnancy. */
  means: z.array(z.string()).default([]),
  symptoms: z.record(z.string().regex(/^[a-z0-9_]+$/), entry),
});

export type Term = Symptom & z.infer<typeof entry> & Omit<z.infer<typeof symptomFile>, 'symptoms'>;

function readEntries(): Map<string, Omit<Term, 'implies'>> {
  const entries = new Map<string, Omit<Term, 'implies'>>();
  for (const { symptoms, ...whom } of readDataFolder('symptoms/areas', symptomFile).values()) {
    for (const [id, fields] of Object.entries(symptoms)) {
      if (entries.has(id)) throw new Error(`The symptom ${id} is defined twice`);
      entries.set(id, { id, ...AREA_AUDIENCES[whom.area], ...whom, ...fields });
    }
  }
  return entries;
}

function lookUp<Entry>(entries: Map<string, Entry>, id: string): Entry {
  const found = entries.get(id);
  if (!found) throw new Error(`There is no symptom ${id}`);
  return found;
}

export const vocabulary = onFirstUse((): Map<string, Term> => {
  const entries = readEntries();
  const impliedBy = (id: string): string[] => {
    const { kindOf, means } = lookUp(entries, id);
    return [...kindOf, ...means].flatMap((implied) => [implied, ...impliedBy(implied)]);
  };
  return new Map([...entries].map(([id, fields]) => [id, { ...fields, implies: [...new Set(impliedBy(id))] }]));
});

export function termOf(id: string): Term {
  return lookUp(vocabulary(), id);
}

import type { DrugMatch } from '@halewise/core/drugs/drug';
import { router } from 'expo-router';
import { z } from 'zod';

/** A medicine of the directory, under the name that the person knows it by. */
export const chosenDrug = z.object({ id: z.string(), name: z.string() });
export type ChosenDrug = z.infer<typeof chosenDrug>;

export function asChosen({ id, matchedName }: DrugMatch): ChosenDrug {
  return { id, name: matchedName };
}

export function openDrug({ id, name }: ChosenDrug): void {
  router.push({ pathname: '/drugs/[id]', params: { id, name } });
}

import type { Route } from '@halewise/core/drugs/medicine';
import { z } from 'zod';
import { readDataFile } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';

const LOCAL_ROUTES: Route[] = ['topical', 'ophthalmic', 'otic', 'vaginal'];

const forms = z.array(z.string()).transform((names) => new Set(names));
const exceptions = onFirstUse(() =>
  readDataFile('interactions/routes.yaml', z.strictObject({ reachWholeBody: forms, stayLocal: forms })),
);

/**
 * The name under which the rules know an ingredient given by a route. A form that acts only where it is put has a
 * name of its own, such as "diclofenac (topical)", so that rules about the tablets pass it by.
 */
export function actingName(ingredient: string, route: Route): string {
  const form = `${ingredient} (${route})`;
  const { reachWholeBody, stayLocal } = exceptions();
  const isLocal = LOCAL_ROUTES.includes(route) ? !reachWholeBody.has(form) : stayLocal.has(form);
  return isLocal ? form : ingredient;
}

import { z } from 'zod';
import { allergy } from '../users/health-profile';
import { searchText } from './drug';

/** Without `q`, the classes that people are most often allergic to. */
export const allergenQuery = z.object({ q: searchText });

/** Its `kind`, `key` and `name` go into the health profile as they are. */
export const allergen = allergy.extend({
  /** A few members of a class, or brands of an ingredient. */
  examples: z.array(z.string()),
});
export type Allergen = z.infer<typeof allergen>;

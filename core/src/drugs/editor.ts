import { z } from 'zod';
import { requiredText } from '../contracts/fields';
import { pageQuery } from '../contracts/page';
import { drugParams, drugSection, searchText } from './drug';
import { severity } from './interaction';

const ingredient = requiredText(200, 'Choose an ingredient.').toLowerCase();

/** Two ingredients in either order. A form that acts only where it is put is named so: "miconazole (vaginal)". */
export const ingredientPair = z.object({ drugA: ingredient, drugB: ingredient });
export type IngredientPair = z.infer<typeof ingredientPair>;

export const interactionInput = ingredientPair.extend({
  severity,
  note: requiredText(500, 'Say what can happen.'),
  advice: requiredText(500, 'Say what to do.'),
  source: requiredText(200, 'Name the source.'),
});
export type InteractionInput = z.infer<typeof interactionInput>;

/** `by` is null once that moderator's account is gone. */
const edit = z.object({ by: z.string().nullable(), at: z.string() });

export const interactionRow = interactionInput.extend({
  id: z.string(),
  /** A removed pair stays listed for moderators. Saving it brings it back. */
  isRemoved: z.boolean(),
  /** Null for a bundled pair that nobody has touched. */
  edit: edit.nullable(),
});
export type InteractionRow = z.infer<typeof interactionRow>;

/** `q` and `other` are each the start of an ingredient's name. With neither, the pairs that moderators have edited. */
export const interactionQuery = pageQuery.extend({ q: searchText, other: searchText });
export type InteractionQuery = z.infer<typeof interactionQuery>;

export const ingredientQuery = z.object({ q: searchText });
export const ingredientName = z.object({ name: z.string() });

export const sectionParams = drugParams.extend({ section: drugSection });
export type SectionParams = z.infer<typeof sectionParams>;

export const correctionInput = z.object({ text: requiredText(4000, 'Write the corrected text.') });

export const correction = z.object({ section: drugSection, text: z.string(), edit });
export type Correction = z.infer<typeof correction>;

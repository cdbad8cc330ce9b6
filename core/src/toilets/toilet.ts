import { z } from 'zod';
import { id, requiredText, text } from '../contracts/fields';
import { point } from '../geo/point';
import { ratingFields, ratingSpread, stars } from '../ratings/rating';

export const toiletAccess = z.enum(['public', 'customers', 'key', 'private']);
export type ToiletAccess = z.infer<typeof toiletAccess>;

/** As long as a value in OpenStreetMap may be. */
export const MAX_TEXT_LENGTH = 255;

/** Null, or an empty text, is a fact that nobody has given. It does not mean "no". */
export const toiletInput = point.extend({
  name: requiredText(MAX_TEXT_LENGTH, 'Give it a name that helps people find it.'),
  paid: z.boolean().nullable().default(null),
  accessible: z.boolean().nullable().default(null),
  babyChanging: z.boolean().nullable().default(null),
  access: toiletAccess.nullable().default(null),
  hours: text(MAX_TEXT_LENGTH).default(''),
  note: text(MAX_TEXT_LENGTH).default(''),
});
export type ToiletInput = z.infer<typeof toiletInput>;

export const toilet = toiletInput.extend({ id, ...ratingFields, hidden: z.boolean() });
export type Toilet = z.infer<typeof toilet>;

export const toiletDetail = toilet.extend({
  /** Told to its author alone. */
  addedBy: id.nullable(),
  isImported: z.boolean(),
  spread: ratingSpread,
  ownRating: z.object({ id, stars, text: z.string(), hidden: z.boolean() }).nullable(),
});
export type ToiletDetail = z.infer<typeof toiletDetail>;

export const toiletRatingInput = z.object({ stars, comment: text(1000).nullish() });
export type ToiletRatingInput = z.infer<typeof toiletRatingInput>;

/** Once someone else has rated a toilet, deleting it would delete their words too. */
export function isRatedByOthers({ ratingCount, ownRating }: ToiletDetail): boolean {
  return ratingCount > (ownRating && !ownRating.hidden ? 1 : 0);
}

import { z } from 'zod';
import { id, text } from '../contracts/fields';
import { ratingSpread, stars } from '../ratings/rating';

export const reviewTarget = z.object({ targetType: z.enum(['doctor', 'facility']), targetId: id });
export type ReviewTarget = z.infer<typeof reviewTarget>;

export const reviewInput = z.object({ stars, text: text(1000).default('') });
export type ReviewInput = z.infer<typeof reviewInput>;

export const review = z.object({ id, firstName: z.string(), stars, text: z.string(), writtenAt: z.string() });
export type Review = z.infer<typeof review>;

/** A target's ratings, and where the caller stands with it. */
export const reviewSummary = z.object({
  spread: ratingSpread,
  mayReview: z.boolean(),
  own: z.object({ id, stars, text: z.string(), hidden: z.boolean() }).nullable(),
});
export type ReviewSummary = z.infer<typeof reviewSummary>;

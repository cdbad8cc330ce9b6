import { z } from 'zod';

const CHOOSE_STARS = 'Choose from 1 to 5 stars.';

export const stars = z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(5, CHOOSE_STARS);

/** What a rated thing carries in lists. The average is 0 until it has a rating. */
export const ratingFields = { ratingAvg: z.number(), ratingCount: z.int() };

/** How many gave one star, two stars, and so on up to five. */
export const ratingSpread = z.array(z.int()).length(5);
export type RatingSpread = z.infer<typeof ratingSpread>;

export function spreadOf(tallies: { stars: number; count: number }[]): RatingSpread {
  return [1, 2, 3, 4, 5].map((given) => tallies.find((tally) => tally.stars === given)?.count ?? 0);
}

export function ratingOf(spread: RatingSpread): { ratingAvg: number; ratingCount: number } {
  const ratingCount = spread.reduce((total, count) => total + count, 0);
  const allStars = spread.reduce((total, count, place) => total + count * (place + 1), 0);
  return { ratingAvg: ratingCount === 0 ? 0 : allStars / ratingCount, ratingCount };
}

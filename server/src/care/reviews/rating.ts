import type { ReviewTarget } from '@halewise/core/care/review';
import { ratingOf, spreadOf, type RatingSpread } from '@halewise/core/ratings/rating';
import { and, count, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import { doctors, reviews } from '../tables';

const TABLES = { doctor: doctors, facility: facilities };

export function isAbout({ targetType, targetId }: ReviewTarget): SQL | undefined {
  return and(eq(reviews.targetType, targetType), eq(reviews.targetId, targetId));
}

export async function readSpread(db: Database, target: ReviewTarget): Promise<RatingSpread> {
  const tallies = await db
    .select({ stars: reviews.stars, count: count() })
    .from(reviews)
    .where(and(isAbout(target), eq(reviews.hidden, false)))
    .groupBy(reviews.stars);
  return spreadOf(tallies);
}

/** Call it in the transaction that adds, edits, hides, restores or deletes a review, after the change. */
export async function recomputeRating(tx: Database, target: ReviewTarget): Promise<void> {
  const table = TABLES[target.targetType];
  const isTarget = eq(table.id, target.targetId);
  // Counting only after the lock is won takes in every change that was committed before it.
  await tx.select({ id: table.id }).from(table).where(isTarget).for('no key update');
  const rating = ratingOf(await readSpread(tx, target));
  await tx.update(table).set(rating).where(isTarget);
}

import type { ReviewTarget } from '@halewise/core/care/review';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import { recount, type Ratings } from '../../ratings/queries';
import { doctors, reviews } from '../tables';

const TABLES = { doctor: doctors, facility: facilities };

export function isAbout({ targetType, targetId }: ReviewTarget): SQL | undefined {
  return and(eq(reviews.targetType, targetType), eq(reviews.targetId, targetId));
}

export function reviewsOf(target: ReviewTarget): Ratings {
  return { table: reviews, which: isAbout(target) };
}

/** Call it in the transaction that adds, edits, hides, restores or deletes a review, after the change. */
export function recomputeRating(tx: Database, target: ReviewTarget): Promise<void> {
  return recount(tx, { table: TABLES[target.targetType], id: target.targetId }, reviewsOf(target));
}

import type { ReviewInput, ReviewSummary, ReviewTarget } from '@halewise/core/care/review';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { conflict, Refusal } from '../../http/refusal';
import { readSpread } from '../../ratings/queries';
import { appointments, doctors, reviews } from '../tables';
import { isAbout, recomputeRating, reviewsOf } from './rating';

const VISITED = { doctor: doctors.id, facility: doctors.facilityId };
const isShown = eq(reviews.hidden, false);

export async function summariseReviews(db: Database, patientId: string, target: ReviewTarget): Promise<ReviewSummary> {
  const [own = null] = await db
    .select()
    .from(reviews)
    .where(and(isAbout(target), eq(reviews.authorId, patientId)));
  const [visit] = await db
    .select({ id: appointments.id })
    .from(appointments)
    .innerJoin(doctors, eq(doctors.id, appointments.doctorId))
    .where(
      and(
        eq(appointments.patientId, patientId),
        eq(appointments.status, 'completed'),
        eq(VISITED[target.targetType], target.targetId),
      ),
    )
    .limit(1);
  return { spread: await readSpread(db, reviewsOf(target)), mayReview: own ? !own.hidden : visit !== undefined, own };
}

/** A hidden review can be neither changed nor deleted, or writing it afresh would undo the moderator's decision. */
function changeOwnReview(
  db: Database,
  patientId: string,
  target: ReviewTarget,
  change: (tx: Database) => Promise<unknown>,
): Promise<ReviewSummary> {
  return db.transaction(async (tx) => {
    const { own, mayReview } = await summariseReviews(tx, patientId, target);
    if (own?.hidden) throw conflict('review_hidden', 'A moderator has hidden this review, so it cannot be changed.');
    if (!mayReview) {
      throw new Refusal(403, 'no_visit', `You can review this ${target.targetType} after a completed visit.`);
    }

    await change(tx);
    await recomputeRating(tx, target);
    return summariseReviews(tx, patientId, target);
  });
}

export function writeReview(
  db: Database,
  authorId: string,
  target: ReviewTarget,
  input: ReviewInput,
  now: Date,
): Promise<ReviewSummary> {
  return changeOwnReview(db, authorId, target, (tx) =>
    tx
      .insert(reviews)
      .values({ ...target, ...input, authorId, writtenAt: now.toISOString() })
      .onConflictDoUpdate({
        target: [reviews.authorId, reviews.targetType, reviews.targetId],
        set: input,
        setWhere: isShown,
      }),
  );
}

export function deleteReview(db: Database, authorId: string, target: ReviewTarget): Promise<ReviewSummary> {
  return changeOwnReview(db, authorId, target, (tx) =>
    tx.delete(reviews).where(and(isAbout(target), eq(reviews.authorId, authorId), isShown)),
  );
}

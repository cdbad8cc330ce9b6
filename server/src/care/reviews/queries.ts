import type { Review, ReviewInput, ReviewSummary, ReviewTarget } from '@halewise/core/care/review';
import { id, instant } from '@halewise/core/contracts/fields';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { firstName } from '@halewise/core/users/user';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/connect';
import { readCursor, toPage } from '../../http/paging';
import { conflict, Refusal } from '../../http/refusal';
import { users } from '../../users/tables';
import { appointments, doctors, reviews } from '../tables';
import { isAbout, readSpread, recomputeRating } from './rating';

const cursorKey = z.tuple([instant, id]);
const VISITED = { doctor: doctors.id, facility: doctors.facilityId };
const isShown = eq(reviews.hidden, false);

export async function listReviews(db: Database, target: ReviewTarget, page: PageQuery): Promise<Page<Review>> {
  const last = readCursor(page.cursor, cursorKey);
  const rows = await db
    .select({
      id: reviews.id,
      name: users.name,
      stars: reviews.stars,
      text: reviews.text,
      writtenAt: reviews.writtenAt,
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(and(isAbout(target), isShown, last && sql`(${reviews.writtenAt}, ${reviews.id}) < (${last[0]}, ${last[1]})`))
    .orderBy(desc(reviews.writtenAt), desc(reviews.id))
    .limit(page.limit + 1);
  const items = rows.map(({ name, ...review }) => ({ ...review, firstName: firstName(name) }));
  return toPage(items, page.limit, (item) => [item.writtenAt, item.id]);
}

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
  return { spread: await readSpread(db, target), mayReview: own ? !own.hidden : visit !== undefined, own };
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
    if (!mayReview)
      throw new Refusal(403, 'no_visit', `You can review this ${target.targetType} after a completed visit.`);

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

import type { ReportedKind } from '@halewise/core/moderation/report';
import type { ReportedItem } from '@halewise/core/moderation/reported-item';
import { eq, inArray, sql } from 'drizzle-orm';
import { recomputeRating } from '../care/reviews/rating';
import { doctors, reviews } from '../care/tables';
import type { Database } from '../database/connect';
import { facilities } from '../facilities/tables';
import { foundOr404 } from '../http/refusal';
import { changeRatings } from '../toilets/rate';
import { toiletRatings, toilets } from '../toilets/tables';

export type Content = Pick<ReportedItem, 'id' | 'about' | 'rating' | 'toilet'> & { hidden: boolean };

/** All that moderation needs to know about one kind of thing that people write. */
interface Reportable {
  column: 'reviewId' | 'toiletId' | 'commentId';
  /** How the moderators' log names one. */
  subject(about: string): string;
  read(db: Database, ids: string[]): Promise<Content[]>;
  setHidden(tx: Database, id: string, hidden: boolean): Promise<unknown>;
}

const review: Reportable = {
  column: 'reviewId',
  subject: (about) => `A review of ${about}`,
  read: (db, ids) =>
    db
      .select({
        id: reviews.id,
        hidden: reviews.hidden,
        about: sql<string>`coalesce(${doctors.name}, ${facilities.name})`,
        rating: { stars: reviews.stars, text: reviews.text },
      })
      .from(reviews)
      .leftJoin(doctors, eq(doctors.id, reviews.targetId))
      .leftJoin(facilities, eq(facilities.id, reviews.targetId))
      .where(inArray(reviews.id, ids)),
  async setHidden(tx, id, hidden) {
    const changed = await tx.update(reviews).set({ hidden }).where(eq(reviews.id, id)).returning();
    await recomputeRating(tx, foundOr404(changed, 'review'));
  },
};

const toilet: Reportable = {
  column: 'toiletId',
  subject: (about) => `The toilet “${about}”`,
  read: (db, ids) =>
    db
      .select({ id: toilets.id, hidden: toilets.hidden, about: toilets.name, toilet: toilets })
      .from(toilets)
      .where(inArray(toilets.id, ids)),
  setHidden: (tx, id, hidden) => tx.update(toilets).set({ hidden }).where(eq(toilets.id, id)),
};

const toiletComment: Reportable = {
  column: 'commentId',
  subject: (about) => `A comment on “${about}”`,
  read: (db, ids) =>
    db
      .select({
        id: toiletRatings.id,
        hidden: toiletRatings.hidden,
        about: toilets.name,
        rating: { stars: toiletRatings.stars, text: toiletRatings.text },
      })
      .from(toiletRatings)
      .innerJoin(toilets, eq(toilets.id, toiletRatings.toiletId))
      .where(inArray(toiletRatings.id, ids)),
  async setHidden(tx, id, hidden) {
    const isThis = eq(toiletRatings.id, id);
    const { toiletId } = foundOr404(await tx.select().from(toiletRatings).where(isThis), 'comment');
    await changeRatings(tx, toiletId, () => tx.update(toiletRatings).set({ hidden }).where(isThis));
  },
};

export const REPORTABLES: Record<ReportedKind, Reportable> = { review, toilet, toilet_comment: toiletComment };

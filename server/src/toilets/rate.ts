import type { ToiletDetail, ToiletRatingInput } from '@halewise/core/toilets/toilet';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { conflict } from '../http/refusal';
import { recount } from '../ratings/queries';
import { ratingsOf, readToilet } from './read';
import { toiletRatings, toilets } from './tables';
import { lockToilet } from './write';

interface RatingKey {
  authorId: string;
  toiletId: string;
}

/** Every change to a toilet's ratings goes through here, which keeps its average and count exact. */
export async function changeRatings(tx: Database, toiletId: string, change: () => Promise<unknown>): Promise<void> {
  await lockToilet(tx, toiletId);
  await change();
  await recount(tx, { table: toilets, id: toiletId }, ratingsOf(toiletId));
}

/** A hidden rating can be neither changed nor deleted, or writing it afresh would undo the moderator's decision. */
function changeOwnRating(
  db: Database,
  { authorId, toiletId }: RatingKey,
  change: (tx: Database) => Promise<unknown>,
): Promise<ToiletDetail> {
  return db.transaction(async (tx) => {
    await changeRatings(tx, toiletId, async () => {
      const { ownRating } = await readToilet(tx, authorId, toiletId);
      if (ownRating?.hidden) throw conflict('rating_hidden', 'A moderator has hidden it, so it cannot be changed.');
      await change(tx);
    });
    return readToilet(tx, authorId, toiletId);
  });
}

function deleteRating(tx: Database, { authorId, toiletId }: RatingKey): Promise<unknown> {
  return tx
    .delete(toiletRatings)
    .where(and(eq(toiletRatings.authorId, authorId), eq(toiletRatings.toiletId, toiletId)));
}

export function rateToilet(db: Database, key: RatingKey, input: ToiletRatingInput, now: Date): Promise<ToiletDetail> {
  const rating = { stars: input.stars, text: input.comment ?? '', writtenAt: now.toISOString() };
  return changeOwnRating(db, key, (tx) =>
    tx
      .insert(toiletRatings)
      .values({ ...key, ...rating })
      .onConflictDoUpdate({ target: [toiletRatings.authorId, toiletRatings.toiletId], set: rating }),
  );
}

export function withdrawRating(db: Database, key: RatingKey): Promise<ToiletDetail> {
  return changeOwnRating(db, key, (tx) => deleteRating(tx, key));
}

/** Call it before deleting an account: the cascade alone would leave its stars in the averages. */
export async function removeToiletRatingsBy(tx: Database, authorId: string): Promise<void> {
  const ratings = await tx
    .select()
    .from(toiletRatings)
    .where(eq(toiletRatings.authorId, authorId))
    .orderBy(toiletRatings.toiletId);
  for (const rating of ratings) await changeRatings(tx, rating.toiletId, () => deleteRating(tx, rating));
}

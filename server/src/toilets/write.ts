import { isRatedByOthers, type ToiletDetail, type ToiletInput } from '@halewise/core/toilets/toilet';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { conflict, Refusal } from '../http/refusal';
import { readToilet } from './read';
import { toilets } from './tables';

/** Whatever changes a toilet or its ratings calls this first, so that such changes take turns and cannot deadlock. */
export async function lockToilet(tx: Database, id: string): Promise<void> {
  await tx.select({ id: toilets.id }).from(toilets).where(eq(toilets.id, id)).for('no key update');
}

async function lockOwnToilet(tx: Database, userId: string, id: string): Promise<ToiletDetail> {
  await lockToilet(tx, id);
  const toilet = await readToilet(tx, userId, id);
  if (toilet.addedBy !== userId) throw new Refusal(403, 'not_author', 'Only the person who added it can change it.');
  return toilet;
}

export async function addToilet(db: Database, addedBy: string, input: ToiletInput): Promise<ToiletDetail> {
  const added = await db
    .insert(toilets)
    .values({ ...input, addedBy })
    .returning({ id: toilets.id });
  return readToilet(db, addedBy, onlyRow(added).id);
}

export function correctToilet(db: Database, userId: string, id: string, input: ToiletInput): Promise<ToiletDetail> {
  return db.transaction(async (tx) => {
    const toilet = await lockOwnToilet(tx, userId, id);
    await tx.update(toilets).set(input).where(eq(toilets.id, id));
    return { ...toilet, ...input };
  });
}

export function deleteToilet(db: Database, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    if (isRatedByOthers(await lockOwnToilet(tx, userId, id))) {
      throw conflict('rated_by_others', 'Others have rated this toilet, so it stays. If it has gone, report it.');
    }
    await tx.delete(toilets).where(eq(toilets.id, id));
  });
}

import { createHmac } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { and, eq, gt, sql } from 'drizzle-orm';
import { onlyRow } from '../database/errors';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { rateCounts } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

function keyOf(authSecret: string, limit: RateLimit, who: string): string {
  return createHmac('sha256', authSecret).update(`${limit.name} ${who}`).digest('hex');
}

/** Counts one use by `who`, and refuses it past the limit. The count is in PostgreSQL, so all processes share it. */
export async function countAgainst({ db, now, authSecret }: ServerParts, limit: RateLimit, who: string): Promise<void> {
  const key = keyOf(authSecret, limit, who);
  const isOver = sql`${rateCounts.resetsAt} <= ${now().toISOString()}`;
  const { count, resetsAt } = await db
    .insert(rateCounts)
    .values({ key, count: 1, resetsAt: new Date(now().getTime() + limit.windowMs).toISOString() })
    .onConflictDoUpdate({
      target: rateCounts.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateCounts.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounts.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);

  if (count > limit.max) {
    const wait = formatDistanceStrict(resetsAt, now(), { roundingMethod: 'ceil' });
    throw new Refusal(429, 'rate_limited', `That is too many for now. Try again in ${wait}.`);
  }
}

/** Takes back a counted use that failed on our side. */
export async function uncount({ db, authSecret }: ServerParts, limit: RateLimit, who: string): Promise<void> {
  await db
    .update(rateCounts)
    .set({ count: sql`${rateCounts.count} - 1` })
    .where(and(eq(rateCounts.key, keyOf(authSecret, limit, who)), gt(rateCounts.count, 0)));
}

import type { ReportInput } from '@halewise/core/moderation/report';
import { ne } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { databaseErrorOf, violates } from '../database/errors';
import { conflict, Refusal } from '../http/refusal';
import { REPORTABLES } from './reportables';
import { itemReports, reportedItems } from './tables';

const FOREIGN_KEY_VIOLATION = '23503';

const alreadyGone = (): Refusal => new Refusal(404, 'not_found', 'This has already been taken down.');

/** A new report puts an item back in the queue, even one that a moderator has kept before. */
export async function fileReport(db: Database, reporterId: string, input: ReportInput, now: Date): Promise<void> {
  const { kind, itemId, reason, note } = input;
  const { read, column } = REPORTABLES[kind];
  const [content] = await read(db, [itemId]);
  if (!content || content.hidden) throw alreadyGone();

  const waiting = { status: 'waiting', at: now.toISOString() } as const;
  try {
    await db.transaction(async (tx) => {
      await tx
        .insert(reportedItems)
        .values({ id: itemId, kind, [column]: itemId, ...waiting })
        .onConflictDoUpdate({ target: reportedItems.id, set: waiting, setWhere: ne(reportedItems.status, 'hidden') });
      await tx.insert(itemReports).values({ itemId, reporterId, reason, note, at: waiting.at });
    });
  } catch (error) {
    if (violates(error, 'item_reports_one_a_person')) {
      throw conflict('already_reported', 'You have already reported this. Thank you.');
    }
    throw databaseErrorOf(error)?.code === FOREIGN_KEY_VIOLATION ? alreadyGone() : error;
  }
}

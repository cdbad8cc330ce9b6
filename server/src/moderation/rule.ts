import { RULINGS, type RulingInput } from '@halewise/core/moderation/reported-item';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { conflict, foundOr404 } from '../http/refusal';
import { recordModeratorAction } from '../moderator-log/record';
import { REPORTABLES } from './reportables';
import { reportedItems } from './tables';

interface SignedRuling extends RulingInput {
  itemId: string;
  moderatorId: string;
}

export function ruleOn(db: Database, { itemId, moderatorId, ruling, reason }: SignedRuling, now: Date): Promise<void> {
  const { from, to, loggedAs: action } = RULINGS[ruling];
  const isItem = eq(reportedItems.id, itemId);
  const at = now.toISOString();

  return db.transaction(async (tx) => {
    const { kind } = foundOr404(await tx.select().from(reportedItems).where(isItem), 'reported item');
    const { setHidden, read, subject } = REPORTABLES[kind];

    // The thing itself is locked before its report, as when its author deletes it. A refusal below undoes this.
    await setHidden(tx, itemId, to === 'hidden');
    const { rowCount } = await tx
      .update(reportedItems)
      .set({ status: to, at })
      .where(and(isItem, inArray(reportedItems.status, from)));
    if (rowCount === 0) throw conflict('already_ruled', 'Another moderator has just dealt with this.');

    const { about } = onlyRow(await read(tx, [itemId]));
    await recordModeratorAction(tx, { moderatorId, action, subject: subject(about), reason: reason || null, at });
  });
}

import type { Database } from '../database/connect';
import { moderatorLog } from './tables';

/** Call it in the transaction that carries the action out. */
export async function recordModeratorAction(
  tx: Database,
  line: Omit<typeof moderatorLog.$inferInsert, 'id'>,
): Promise<void> {
  await tx.insert(moderatorLog).values(line);
}

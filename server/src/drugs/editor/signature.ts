import type { ModeratorAction } from '@halewise/core/moderation/moderator-action';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { recordModeratorAction } from '../../moderator-log/record';
import { users } from '../../users/tables';

/** Who makes an edit, and when. */
export interface Signature {
  editorId: string;
  editedAt: string;
}

export const editorName = sql<string | null>`coalesce(${users.name}, ${users.email})`;

export function recordEdit(tx: Database, by: Signature, action: ModeratorAction, subject: string): Promise<void> {
  return recordModeratorAction(tx, { moderatorId: by.editorId, at: by.editedAt, action, subject });
}

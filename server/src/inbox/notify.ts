import type { Database } from '../database/connect';
import { queueMail, type Letter } from './queue-mail';
import { inboxNotices } from './tables';

// The same words for every notice: even a facility's name can tell what someone is treated for.
const SOMETHING_NEW: Letter = {
  subject: 'There is something new in Halewise',
  text: 'Open Halewise and tap the bell on Home to read it.\n\nFor your privacy, we leave the details out of e-mail.',
};

/** Puts a notice in a patient's inbox and queues their e-mail. Call it in the transaction that makes the change. */
export async function notifyPatient(
  tx: Database,
  notice: Omit<typeof inboxNotices.$inferInsert, 'id' | 'isRead'>,
): Promise<void> {
  await tx.insert(inboxNotices).values(notice);
  await queueMail(tx, notice.patientId, SOMETHING_NEW);
}

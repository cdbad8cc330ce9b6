import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { queueJob, type Job } from '../jobs/job';
import { users } from '../users/tables';
import { inboxNotices } from './tables';

// The same words for every notice: even a facility's name can tell what someone is treated for.
const MAIL = {
  subject: 'There is something new in Halewise',
  text: 'Open Halewise and tap the bell on Home to read it.\n\nFor your privacy, we leave the details out of e-mail.',
};

export const mailNoticeJob: Job = {
  name: 'mail_inbox_notice',
  async run({ db, mailer }, payload) {
    const { patientId } = z.object({ patientId: z.string() }).parse(payload);
    const [patient] = await db.select().from(users).where(eq(users.id, patientId));
    if (patient?.standing === 'active') await mailer.send({ to: patient.email, ...MAIL });
  },
};

/** Puts a notice in a patient's inbox and queues their e-mail. Call it in the transaction that makes the change. */
export async function notifyPatient(
  tx: Database,
  notice: Omit<typeof inboxNotices.$inferInsert, 'id' | 'isRead'>,
): Promise<void> {
  await tx.insert(inboxNotices).values(notice);
  await queueJob(tx, mailNoticeJob, { patientId: notice.patientId });
}

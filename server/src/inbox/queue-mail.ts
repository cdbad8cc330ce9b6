import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { queueJob, type Job } from '../jobs/job';
import type { Mail } from '../mail/mailer';
import { users } from '../users/tables';

export type Letter = Omit<Mail, 'to'>;

const queuedMail = z.object({ userId: z.string(), subject: z.string(), text: z.string() });

export const mailUserJob: Job = {
  name: 'mail_user',
  async run({ db, mailer }, payload) {
    const { userId, ...letter } = queuedMail.parse(payload);
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (user) await mailer.send({ to: user.email, ...letter });
  },
};

/** The queue holds the person's id and not their address, so a deleted account gets no mail. */
export function queueMail(tx: Database, userId: string, letter: Letter): Promise<void> {
  return queueJob(tx, mailUserJob, { userId, ...letter });
}

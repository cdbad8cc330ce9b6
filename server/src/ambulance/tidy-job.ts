import { subHours } from 'date-fns/subHours';
import { eq, lt, ne } from 'drizzle-orm';
import type { Job } from '../jobs/job';
import { users } from '../users/tables';
import { lapseUnanswered } from './moves';
import { ambulanceRequests, crewDuties } from './tables';
import { withdrawFromDispatch } from './withdraw';

// A crew that signs out or loses its phone never switches off, and its last position must not be kept for ever.
const ABANDONED_DUTY_HOURS = 12;

export const tidyDispatchJob: Job = {
  name: 'tidy_dispatch',
  schedule: '* * * * *',
  async run({ db, now }) {
    await lapseUnanswered(db, now());
    await db.delete(crewDuties).where(lt(crewDuties.crewAt, subHours(now(), ABANDONED_DUTY_HOURS).toISOString()));

    const suspendedOnAJob = await db
      .select({ id: users.id })
      .from(ambulanceRequests)
      .innerJoin(users, eq(users.id, ambulanceRequests.crewId))
      .where(ne(users.standing, 'active'));
    for (const crew of suspendedOnAJob) await withdrawFromDispatch(db, crew.id, now());
  },
};

import { ambulanceRequests } from '@halewise/server/ambulance/tables';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { TOWN_CENTRE } from '../town/centre';
import { ONE_PAGE, type Tour } from './visitor';

const CALL_FOR_HELP = { ...TOWN_CENTRE, note: 'Chest pain' };

export async function tourAmbulance({ patient, crew, moderator, db, now }: Tour): Promise<void> {
  await crew.call('PUT /dispatch/duty', { body: { isOnDuty: true } });
  await crew.call('PUT /dispatch/position', { body: TOWN_CENTRE });
  await patient.call('GET /ambulance/cover', { query: TOWN_CENTRE });

  const declined = await patient.make('POST /ambulance', CALL_FOR_HELP);
  await patient.call('GET /ambulance/open');
  await patient.call('GET /ambulance/:id', declined);
  await crew.call('GET /dispatch');
  await crew.call('POST /ambulance/:id/decline', declined);
  await patient.call('POST /ambulance/:id/cancel', declined);

  const job = await patient.make('POST /ambulance', CALL_FOR_HELP);
  for (const action of ['accept', 'hand-back', 'accept', 'set-off', 'arrive', 'finish']) {
    await crew.call(`POST /ambulance/:id/${action}`, job);
  }
  await crew.call('GET /dispatch/past-jobs', ONE_PAGE);

  const stuck = await patient.make('POST /ambulance', CALL_FOR_HELP);
  await crew.call('POST /ambulance/:id/accept', stuck);
  await crew.call('PUT /ambulance/:id/position', { ...stuck, body: TOWN_CENTRE });
  const updatedAt = subDays(now(), 1).toISOString();
  await db.update(ambulanceRequests).set({ updatedAt }).where(eq(ambulanceRequests.id, stuck.params.id));
  await moderator.call('GET /stuck-jobs');
  await moderator.call('POST /stuck-jobs/:id/close', { ...stuck, body: { reason: 'The crew phoned in' } });
}

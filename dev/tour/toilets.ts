import { TOWN_CENTRE } from '../town/centre';
import { ONE_PAGE, type Tour } from './visitor';

const TOILET = { ...TOWN_CENTRE, name: 'Market', paid: false };

export async function tourToilets({ patient, staff, moderator }: Tour): Promise<void> {
  const toilet = await patient.make('POST /toilets', TOILET);
  await patient.call('PUT /toilets/:id', { ...toilet, body: TOILET });
  await patient.call('GET /toilets', { query: { ...TOWN_CENTRE, ...ONE_PAGE.query } });
  await patient.call('POST /toilets/:id/rating', { ...toilet, body: { stars: 2, comment: 'No soap' } });
  await patient.call('GET /toilets/:id', toilet);
  await patient.call('GET /toilets/:id/comments', toilet);

  await staff.call('POST /reports', { body: { kind: 'toilet', itemId: toilet.params.id, reason: 'spam' } });
  await moderator.call('GET /reported-items', ONE_PAGE);
  await moderator.call('POST /reported-items/:id/ruling', { ...toilet, body: { ruling: 'dismiss' } });
  await moderator.call('GET /moderator-log', ONE_PAGE);

  await patient.call('DELETE /toilets/:id/rating', toilet);
  await patient.call('DELETE /toilets/:id', toilet);
}

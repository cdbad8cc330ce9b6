import { onlyRow } from '@halewise/server/database/errors';
import { PARQUE_LABORATORY } from '../demo/accounts';
import { ONE_PAGE, signIn, type Input, type Listed, type Tour } from './visitor';

const APPLICANT = { applicantName: 'Rita Sosa', licence: 'MSP 20-4471' };

export async function tourAccount(tour: Tour): Promise<void> {
  const { user, call } = await signIn(tour);
  const { email } = user;
  await tour.send({ route: 'POST /auth/request-code', body: { email } });
  await tour.send({ route: 'POST /auth/verify', body: { email, code: tour.lastMailedCode() } });
  await call('GET /me');
  await call('PATCH /me', { body: { birthDate: '1990-05-01', sex: 'female' } });
  await call('POST /me/patient-code');

  const otherPhones = (await call<Listed>('GET /me/phones')).items.slice(1);
  await call('DELETE /me/phones/:id', { params: onlyRow(otherPhones) });
  await (await signIn(tour, email)).call('POST /auth/sign-out');

  await tour.patient.call('GET /me/export');
  await call('POST /me/deletion/code');
  await call('POST /me/deletion', { body: { code: tour.lastMailedCode() } });
}

export async function tourApplications(tour: Tour): Promise<void> {
  const [founder, driver] = [await signIn(tour), await signIn(tour)];
  await founder.call('GET /facilities/named', { query: { q: 'riversdie' } });
  await founder.call('POST /applications/facility', { body: { ...APPLICANT, ...PARQUE_LABORATORY } });
  await driver.call('POST /applications/crew', { body: { ...APPLICANT, unitName: 'Unit 7', phone: '555 0107' } });
  const { application: params } = await founder.call<{ application: { id: string } }>('GET /me/application');

  const { call } = tour.moderator;
  await call('GET /applications', { query: { ...ONE_PAGE.query, status: 'approved' } });
  await call('GET /applications', { query: { status: 'approved', q: 'riverside' } });
  await call('GET /applications/:id', { params });
  await call('POST /applications/:id/decision', { params, body: { decision: 'approved' } });
}

export async function tourTeam(tour: Tour): Promise<void> {
  const { staff } = tour;
  const nurse = await signIn(tour);

  async function invite(): Promise<Input> {
    await staff.call('POST /team/invitations', { body: { email: nurse.user.email } });
    return { params: onlyRow((await nurse.call<Listed>('GET /me/invitations')).items) };
  }

  await staff.call('DELETE /team/invitations/:id', await invite());
  await nurse.call('POST /me/invitations/:id/accept', await invite());
  await staff.call('GET /team');
  await staff.call('DELETE /team/members/:id', { params: { id: nurse.user.id } });
}

import { DAY_MS } from '@halewise/core/time/durations';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { BLANK_PROFILE, givenRecord, newColleagueOf, newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';
import { facilities } from '../facilities/tables';
import { invite as inviteAs } from './invitations';

const server = await startTestServer();

async function invite(staff, invitee) {
  await staff.post('/team/invitations', { email: invitee.user.email.toUpperCase() });
  const [{ id }] = (await invitee.get('/me/invitations')).body.items;
  return { id, accept: (caller = invitee) => caller.post(`/me/invitations/${id}/accept`) };
}

async function givenInvitation(profile = BLANK_PROFILE) {
  const [staff, invitee] = [await newStaff(server), await server.newUser(profile)];
  return { staff, invitee, ...(await invite(staff, invitee)) };
}

const remove = (staff, colleague) => staff.delete(`/team/members/${colleague.user.id}`);

describe('an invitation', () => {
  test('is mailed to an address that has never signed in', async () => {
    await (await newStaff(server)).post('/team/invitations', { email: 'new.nurse@example.org' });

    await server.runQueuedJobs();

    expect(server.sentMail.find(({ to }) => to === 'new.nurse@example.org').text).toContain('Parque Laboratory');
  });

  test('changes no account by itself', async () => {
    const { invitee } = await givenInvitation();

    expect((await invitee.get('/me')).body).toMatchObject({ role: 'patient', facilityId: null });
  });

  test('makes a colleague once accepted', async () => {
    const { staff, accept } = await givenInvitation();

    expect((await accept()).body).toMatchObject({
      role: 'staff',
      standing: 'active',
      facilityId: staff.user.facilityId,
    });
  });

  test("never converts a patient's account", async () => {
    const { accept } = await givenInvitation({});

    expect((await accept()).body.code).toBe('role_taken');
  });

  test("does not tell staff that the address is a patient's", async () => {
    const { staff, invitee, id } = await givenInvitation({});

    const { invitations } = (await staff.get('/team')).body;

    expect(invitations).toEqual([{ id, email: invitee.user.email, expiresAt: '2027-01-21T10:00:00.000Z' }]);
  });

  test('is of no use to anyone else', async () => {
    const { accept } = await givenInvitation();

    expect((await accept(await server.newUser(BLANK_PROFILE))).status).toBe(404);
  });

  test('ends after 14 days', async () => {
    const { accept } = await givenInvitation();

    server.passTime(14 * DAY_MS);

    expect((await accept()).status).toBe(404);
  });

  test('ends when cancelled', async () => {
    const { staff, id, accept } = await givenInvitation();

    await staff.delete(`/team/invitations/${id}`);

    expect((await accept()).status).toBe(404);
  });

  test('cannot be accepted while the facility is not verified', async () => {
    const { staff, accept } = await givenInvitation();

    await server.db.update(facilities).set({ verified: false }).where(eq(facilities.id, staff.user.facilityId));

    expect((await accept()).status).toBe(404);
  });

  test('ends when the colleague who sent it is removed', async () => {
    const { staff, accept } = await givenInvitation();

    await remove(await newColleagueOf(server, staff), staff);

    expect((await accept()).status).toBe(404);
  });
});

describe('removing a colleague', () => {
  test('closes even the files that they uploaded', async () => {
    const { staff, record } = await givenRecord(server);

    await remove(await newColleagueOf(server, staff), staff);

    expect((await staff.get(`/files/${record.fileKey}`)).status).toBe(403);
  });

  test('keeps those files closed after they join another facility', async () => {
    const { staff, record } = await givenRecord(server);
    await remove(await newColleagueOf(server, staff), staff);

    await (await invite(await newStaff(server), staff)).accept();

    expect((await staff.get(`/files/${record.fileKey}`)).status).toBe(404);
  });

  test("does not reach another facility's staff", async () => {
    expect((await remove(await newStaff(server), await newStaff(server))).status).toBe(404);
  });

  test('leaves one of two who remove each other at once', async () => {
    const staff = await newStaff(server);
    const colleague = await newColleagueOf(server, staff);

    const answers = await Promise.all([remove(staff, colleague), remove(colleague, staff)]);

    expect(answers.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});

test('an invitation that was under way as its sender was removed is refused', async () => {
  const staff = await newStaff(server);
  const leaver = await newColleagueOf(server, staff);
  await remove(staff, leaver);

  await expect(inviteAs(server.parts, leaver.user, 'second@example.org')).rejects.toMatchObject({ status: 404 });
});

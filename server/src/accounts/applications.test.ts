import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { BLANK_PROFILE, FACILITY, lookUp, newColleagueOf, newStaff, publish } from '@/tests/support/records';
import { START, startTestServer } from '@/tests/support/test-server';
import { facilities } from '../facilities/tables';
import { moderatorLog } from '../moderator-log/tables';
import { addModerator } from './add-moderator';

const server = await startTestServer();
const [moderator, patient] = [await server.newUser({ role: 'moderator' }), await server.newUser()];

const APPLICANT = { applicantName: 'Rita Sosa', licence: 'MSP 4471' };
const FORMS = {
  facility: { ...APPLICANT, ...FACILITY },
  crew: { ...APPLICANT, unitName: 'Unión unit 2', phone: '+598 5550 0302' },
};

const apply = (caller, as) => caller.post(`/applications/${as}`, FORMS[as]);
const standingOf = async (caller) => (await caller.get('/me')).body.standing;

async function givenApplicant(as, ...decisions) {
  const blank = await server.newUser(BLANK_PROFILE);
  const applicant = { ...blank, user: (await apply(blank, as)).body };
  const { id } = (await applicant.get('/me/application')).body.application;
  const decide = (decision, reason = 'The licence has lapsed') =>
    moderator.post(`/applications/${id}/decision`, { decision, reason });
  for (const decision of decisions) await decide(decision);
  return { applicant, id, decide };
}

describe('applying', () => {
  test.each([
    ['facility', 'staff'],
    ['crew', 'crew'],
  ])('as a %s makes a pending %s account', async (as, role) => {
    const { applicant } = await givenApplicant(as);

    expect(applicant.user).toMatchObject({ role, standing: 'pending', name: 'Rita Sosa' });
  });

  test("joins the moderators' queue", async () => {
    const { id } = await givenApplicant('crew');

    const { body } = await moderator.get('/applications?q=union');

    expect(body.items).toContainEqual(expect.objectContaining({ id, kind: 'crew', licence: 'MSP 4471' }));
  });

  test('is found by a name with a slip in it', async () => {
    const { id } = await givenApplicant('facility');

    const { body } = await moderator.get('/applications?q=laboratry');

    expect(body.items).toContainEqual(expect.objectContaining({ id }));
  });

  test('never converts a patient with a profile', async () => {
    expect((await apply(patient, 'facility')).body.code).toBe('role_taken');
  });

  test('never converts an account with a reading and no profile', async () => {
    const blank = await server.newUser(BLANK_PROFILE);
    await blank.post('/vitals', { id: randomUUID(), type: 'hr', value1: 70, unit: 'bpm', takenAt: START });

    expect((await apply(blank, 'crew')).body.code).toBe('role_taken');
  });

  test('gives staff no second facility', async () => {
    expect((await apply(await newStaff(server), 'facility')).body.code).toBe('role_taken');
  });

  test.each(['facility', 'crew'])('again is open to a rejected %s', async (as) => {
    const { applicant } = await givenApplicant(as, 'rejected');

    await apply(applicant, as);

    expect((await applicant.get('/me/application')).body.application).toMatchObject({
      status: 'pending',
      reason: null,
    });
  });

  test('again can start from the place that was given', async () => {
    const { applicant } = await givenApplicant('facility', 'rejected');

    const { place } = (await applicant.get('/me/application')).body.application;

    expect(place).toEqual({ lat: -34.9, lng: -56.16, timeZone: 'America/Montevideo' });
  });

  test('again does not change the role', async () => {
    const { applicant } = await givenApplicant('crew', 'rejected');

    expect((await apply(applicant, 'facility')).body.code).toBe('role_taken');
  });
});

describe.each([
  [[], 'pending', 403],
  [['approved'], 'active', 200],
  [['rejected'], 'rejected', 403],
  [['approved', 'suspended'], 'suspended', 403],
  [['approved', 'suspended', 'reinstated'], 'active', 200],
])('after the decisions %j', (decisions, standing, status) => {
  test(`a crew is ${standing}`, async () => {
    const { applicant } = await givenApplicant('crew', ...decisions);

    expect(await standingOf(applicant)).toBe(standing);
  });

  test(`a facility's look-up gets ${status}`, async () => {
    const { applicant } = await givenApplicant('facility', ...decisions);

    expect((await lookUp(applicant, patient)).status).toBe(status);
  });
});

describe('a decision', () => {
  test('to reject needs a reason', async () => {
    const { decide } = await givenApplicant('crew');

    expect((await decide('rejected', ' ')).body.fields).toEqual({ reason: 'Give a reason.' });
  });

  test('is mailed with its reason', async () => {
    const { applicant } = await givenApplicant('facility', 'rejected');

    await server.runQueuedJobs();

    expect(server.sentMail.find(({ to }) => to === applicant.user.email).text).toContain('The licence has lapsed');
  });

  test("is written in the moderators' log", async () => {
    const { decide } = await givenApplicant('crew');

    await decide('rejected', 'Not on the register');

    const lines = await server.db.select().from(moderatorLog).where(eq(moderatorLog.reason, 'Not on the register'));
    expect(lines).toMatchObject([{ moderatorId: moderator.user.id, action: 'rejected', subject: 'Unión unit 2' }]);
  });

  test('stands alone when two are made at once', async () => {
    const { decide } = await givenApplicant('facility');

    const answers = await Promise.all([decide('approved'), decide('rejected')]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('suspending a facility', () => {
  test('closes what it published to every colleague at once', async () => {
    const { applicant, decide } = await givenApplicant('facility', 'approved');
    const colleague = await newColleagueOf(server, applicant);
    const { body: record } = await publish(server, applicant, patient);

    await decide('suspended');

    expect((await colleague.get(`/files/${record.fileKey}`)).status).toBe(403);
  });

  test('ends its verification', async () => {
    const { applicant } = await givenApplicant('facility', 'approved', 'suspended');

    const rows = await server.db.select().from(facilities).where(eq(facilities.id, applicant.user.facilityId));

    expect(rows).toMatchObject([{ verified: false }]);
  });

  test('and restoring it brings no removed colleague back', async () => {
    const { applicant, decide } = await givenApplicant('facility', 'approved');
    const colleague = await newColleagueOf(server, applicant);
    await applicant.delete(`/team/members/${colleague.user.id}`);
    await decide('suspended');

    await decide('reinstated');

    expect(await standingOf(colleague)).toBe('removed');
  });
});

describe("the operator's add-moderator", () => {
  test('makes a moderator of a blank account', async () => {
    const blank = await server.newUser(BLANK_PROFILE);

    await addModerator.run(server.db, [blank.user.email.toUpperCase()]);

    expect((await blank.get('/me')).body.role).toBe('moderator');
  });

  test('never converts a patient', async () => {
    await expect(addModerator.run(server.db, [patient.user.email])).rejects.toThrow('already in use');
  });
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenConfirmedVisit } from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';
import { givenToilet, namesNear, report, rule } from '@/tests/support/toilets';
import { moderatorLog } from '../moderator-log/tables';
import { toilets } from '../toilets/tables';
import { reportedItems } from './tables';

const server = await startTestServer();
const moderator = await server.newUser({ role: 'moderator', name: 'Marta Olivera' });

beforeEach(async () => {
  await server.db.delete(toilets);
  await server.db.delete(reportedItems);
  await server.db.delete(moderatorLog);
});

const queue = async (status = 'waiting') => (await moderator.get(`/reported-items?status=${status}`)).body.items;

async function givenReportedComment() {
  const given = await givenToilet(server);
  await given.author.post(`${given.url}/rating`, { stars: 5 });
  const { body } = await given.visitor.post(`${given.url}/rating`, { stars: 1, comment: 'Rude words' });
  await report(given.author, 'toilet_comment', body.ownRating.id);
  return { ...given, id: body.ownRating.id };
}

async function givenReportedReview() {
  const { staff, patient, doctor, url } = await givenConfirmedVisit(server);
  server.setTime('2027-01-09T00:00:00Z');
  await staff.post(`${url}/complete`);
  const { body } = await patient.put(`/reviews/doctor/${doctor.id}`, { stars: 1, text: 'Rude words' });
  await report(staff, 'review', body.own.id);
  return { patient, doctor, id: body.own.id };
}

describe('a report', () => {
  test('is taken once from each person', async () => {
    const { author, id } = await givenReportedComment();

    expect((await report(author, 'toilet_comment', id)).body.code).toBe('already_reported');
  });

  test('joins the others on its item, counted by reason', async () => {
    const { id } = await givenReportedComment();
    await report(await server.newUser(), 'toilet_comment', id, { note: 'Insults, "all" of it' });
    await report(await server.newUser(), 'toilet_comment', id, { reason: 'spam' });

    expect((await queue()).map(({ reasons }) => reasons)).toEqual([
      [
        { reason: 'abusive', count: 2, notes: ['Insults, "all" of it'] },
        { reason: 'spam', count: 1, notes: [] },
      ],
    ]);
  });

  test.each([
    [undefined, 'reason'],
    ['untrue', 'reason'],
    ['other', 'note'],
  ])('of a toilet as %s needs a better %s', async (reason, field) => {
    const { visitor, toilet } = await givenToilet(server);

    expect((await report(visitor, 'toilet', toilet.id, { reason })).body.fields).toHaveProperty(field);
  });

  test('of something that does not exist is refused', async () => {
    expect((await report(await server.newUser(), 'review', randomUUID())).status).toBe(404);
  });

  test('is refused after twenty in an hour', async () => {
    const { visitor, toilet } = await givenToilet(server);
    await Promise.all(Array.from({ length: 20 }, () => report(visitor, 'review', randomUUID())));

    expect((await report(visitor, 'toilet', toilet.id)).status).toBe(429);
  });

  test('from someone new reopens a dismissed item', async () => {
    const { id } = await givenReportedComment();
    await rule(moderator, id, 'dismiss');

    await report(await server.newUser(), 'toilet_comment', id);

    expect(await queue()).toMatchObject([{ id }]);
  });

  test('from the same person does not reopen it', async () => {
    const { author, id } = await givenReportedComment();
    await rule(moderator, id, 'dismiss');

    await report(author, 'toilet_comment', id);

    expect(await queue('kept')).toMatchObject([{ id }]);
  });

  test('leaves the queue when the author deletes what they wrote', async () => {
    const { visitor, url } = await givenReportedComment();

    await visitor.delete(`${url}/rating`);

    expect(await server.db.$count(reportedItems)).toBe(0);
  });
});

describe('hiding', () => {
  test('a comment takes it out of the list and the average', async () => {
    const { author, url, id } = await givenReportedComment();

    await rule(moderator, id, 'hide');

    expect((await author.get(`${url}/comments`)).body.items).toEqual([]);
    expect((await author.get(url)).body).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test('a review takes it out of the list and the average', async () => {
    const { patient, doctor, id } = await givenReportedReview();

    await rule(moderator, id, 'hide');

    expect((await patient.get(`/reviews/doctor/${doctor.id}`)).body.items).toEqual([]);
    expect((await patient.get(`/doctors/${doctor.id}`)).body.ratingCount).toBe(0);
  });

  test('a toilet takes it off the map and closes its page', async () => {
    const { visitor, toilet, url } = await givenToilet(server);
    await report(visitor, 'toilet', toilet.id);

    await rule(moderator, toilet.id, 'hide');

    expect(await namesNear(visitor, toilet)).toEqual([]);
    expect((await visitor.get(url)).status).toBe(404);
  });

  test.each(['post', 'delete'])('cannot be undone by the author’s %s', async (method) => {
    const { visitor, url, id } = await givenReportedComment();
    await rule(moderator, id, 'hide');

    expect((await visitor[method](`${url}/rating`, { stars: 1 })).body.code).toBe('rating_hidden');
  });

  test('is undone by restoring', async () => {
    const { author, url, id } = await givenReportedComment();
    await rule(moderator, id, 'hide');

    await rule(moderator, id, 'restore');

    expect((await author.get(url)).body).toMatchObject({ ratingAvg: 3, ratingCount: 2 });
  });

  test('is not undone by a colleague who dismisses a moment later', async () => {
    const { author, url, id } = await givenReportedComment();
    await rule(moderator, id, 'hide');

    expect((await rule(moderator, id, 'dismiss')).body.code).toBe('already_ruled');
    expect((await author.get(url)).body.ratingCount).toBe(1);
  });
});

describe('a moderator', () => {
  test('sees a review without its author or reporter', async () => {
    const { id } = await givenReportedReview();

    expect(await queue()).toEqual([
      {
        id,
        kind: 'review',
        status: 'waiting',
        at: '2027-01-09T00:00:00.000Z',
        about: 'Dr Ana Ferreira',
        rating: { stars: 1, text: 'Rude words' },
        reasons: [{ reason: 'abusive', count: 1, notes: [] }],
      },
    ]);
  });

  test('sees a toilet without its author', async () => {
    const { visitor, toilet } = await givenToilet(server);
    await report(visitor, 'toilet', toilet.id);

    const [item] = await queue();

    expect(item.toilet).not.toHaveProperty('addedBy');
  });

  test.each(['/vitals', '/changes', '/pregnancies', '/records', '/symptom-checks', '/appointments'])(
    'cannot read %s',
    async (url) => {
      expect((await moderator.get(url)).status).toBe(403);
    },
  );

  test('is named in the log with each ruling, newest first', async () => {
    const { id } = await givenReportedComment();
    await rule(moderator, id, 'hide', 'An insult');
    server.passTime(1000);
    await rule(moderator, id, 'restore');

    expect((await moderator.get('/moderator-log')).body.items).toMatchObject([
      { moderatorName: 'Marta Olivera', action: 'restored', subject: 'A comment on “Market”', reason: null },
      { moderatorName: 'Marta Olivera', action: 'hid', subject: 'A comment on “Market”', reason: 'An insult' },
    ]);
  });
});

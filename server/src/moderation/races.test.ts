import { expect, test } from 'vitest';
import { givenDoctorWithSlots, request } from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';
import { givenToilet, report, rule } from '@/tests/support/toilets';

const server = await startTestServer();
const moderator = await server.newUser({ role: 'moderator' });

const each = (items, work) => Promise.all(items.map(work));

/**
 * Of 24 people, 16 have given one star. Then, all at once, 8 of them change it to two,
 * the other 8 change it to three while a moderator hides it, and the last 8 give five.
 */
async function rateEditAndHideAtOnce(people, kind, rate) {
  const [editors, offenders, newcomers] = [people.slice(0, 8), people.slice(8, 16), people.slice(16)];
  await each(editors, (person) => rate(person, 1));
  const offending = await each(offenders, (person) => rate(person, 1));
  await each(offending, (id) => report(editors[0], kind, id));

  await Promise.all([
    each(editors, (person) => rate(person, 2)),
    each(offenders, (person, place) => Promise.all([rate(person, 3), rule(moderator, offending[place], 'hide')])),
    each(newcomers, (person) => rate(person, 5)),
  ]);
}

test('a toilet’s average and count stay exact under rating, editing and hiding at once', async () => {
  const { author, url } = await givenToilet(server);
  const people = await Promise.all(Array.from({ length: 24 }, () => server.newUser()));
  const rate = async (person, stars) => (await person.post(`${url}/rating`, { stars })).body.ownRating?.id;

  await rateEditAndHideAtOnce(people, 'toilet_comment', rate);

  expect((await author.get(url)).body).toMatchObject({ ratingAvg: 3.5, ratingCount: 16, spread: [0, 8, 0, 0, 8] });
});

test('a doctor’s average and count stay exact under reviewing, editing and hiding at once', async () => {
  const { staff, doctor, slots, patient } = await givenDoctorWithSlots(server, { to: '17:00' });
  const people = await each(slots, () => server.newUser());
  const visits = await each(slots, async (slot, place) => (await request(people[place], slot)).body);
  await each(visits, ({ id }) => staff.post(`/appointments/${id}/confirm`));
  server.setTime('2027-01-09T00:00:00Z');
  await each(visits, ({ id }) => staff.post(`/appointments/${id}/complete`));
  const rate = async (person, stars) => (await person.put(`/reviews/doctor/${doctor.id}`, { stars })).body.own?.id;

  await rateEditAndHideAtOnce(people, 'review', rate);

  expect((await patient.get(`/doctors/${doctor.id}`)).body).toMatchObject({ ratingAvg: 3.5, ratingCount: 16 });
});

test('one person’s rating sent five times at once counts once', async () => {
  const { visitor, url } = await givenToilet(server);

  await Promise.all(Array.from({ length: 5 }, () => visitor.post(`${url}/rating`, { stars: 4 })));

  expect((await visitor.get(url)).body).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('of two moderators who hide one item at once, one is told that it is done', async () => {
  const { visitor, toilet } = await givenToilet(server);
  const colleague = await server.newUser({ role: 'moderator' });
  await report(visitor, 'toilet', toilet.id);

  const answers = await each([moderator, colleague], (one) => rule(one, toilet.id, 'hide'));

  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
});

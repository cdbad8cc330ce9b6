import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addDoctor, givenDoctorWithSlots, request } from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';
import { reviews } from '../tables';
import { recomputeRating } from './rating';

const server = await startTestServer();

/** A patient for each of a doctor's slots, whose visit ended as `outcome` says. */
async function givenVisits({ outcome = 'complete', to = '09:20' } = {}) {
  const { staff, doctor, slots } = await givenDoctorWithSlots(server, { to });
  const patients = await Promise.all(slots.map(() => server.newUser({ name: 'Lucía Pereira' })));
  const visits = await Promise.all(slots.map(async (slot, place) => (await request(patients[place], slot)).body));
  await Promise.all(visits.map(({ id }) => staff.post(`/appointments/${id}/confirm`)));
  server.setTime('2027-01-09T00:00:00Z');
  await Promise.all(visits.map(({ id }) => staff.post(`/appointments/${id}/${outcome}`)));

  const rating = async () => (await patients[0].get(`/doctors/${doctor.id}`)).body;
  return { staff, doctor, patients, patient: patients[0], url: `/reviews/doctor/${doctor.id}`, rating };
}

async function givenHiddenReview() {
  const given = await givenVisits();
  const { own } = (await given.patient.put(given.url, { stars: 1, text: 'Rude words' })).body;
  await server.db.transaction(async (tx) => {
    const [hidden] = await tx.update(reviews).set({ hidden: true }).where(eq(reviews.id, own.id)).returning();
    await recomputeRating(tx, hidden);
  });
  return given;
}

test('a missed visit gives no right to review', async () => {
  const { patient, url } = await givenVisits({ outcome: 'miss' });

  expect((await patient.put(url, { stars: 5 })).body.code).toBe('no_visit');
});

test("a visit gives no right to review the doctor's colleague", async () => {
  const { patient, staff } = await givenVisits();
  const colleague = await addDoctor(staff);

  expect((await patient.put(`/reviews/doctor/${colleague.id}`, { stars: 5 })).body.code).toBe('no_visit');
});

test('a visit gives the right to review its facility', async () => {
  const { patient, doctor, rating } = await givenVisits();

  await patient.put(`/reviews/facility/${doctor.facilityId}`, { stars: 4 });

  expect(await rating()).toMatchObject({ ratingCount: 0, facility: { ratingAvg: 4, ratingCount: 1 } });
});

test('a review shows only the first name of its author', async () => {
  const { patient, url } = await givenVisits();

  await patient.put(url, { stars: 5, text: 'Kind' });

  expect((await patient.get(url)).body.items).toEqual([
    { id: expect.any(String), firstName: 'Lucía', stars: 5, text: 'Kind', writtenAt: '2027-01-09T00:00:00.000Z' },
  ]);
});

test('a second review replaces the first', async () => {
  const { patient, url } = await givenVisits();
  await patient.put(url, { stars: 5 });

  expect((await patient.put(url, { stars: 2 })).body.spread).toEqual([0, 1, 0, 0, 0]);
});

test('a deleted review no longer counts', async () => {
  const { patient, url, rating } = await givenVisits();
  await patient.put(url, { stars: 5 });

  await patient.delete(url);

  expect(await rating()).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test('the rating is exact after fifteen patients review at once', async () => {
  const { patients, url, rating } = await givenVisits({ to: '14:00' });

  await Promise.all(patients.map((patient, place) => patient.put(url, { stars: (place % 5) + 1 })));

  expect(await rating()).toMatchObject({ ratingAvg: 3, ratingCount: 15 });
});

test('a hidden review leaves the list', async () => {
  const { patient, url } = await givenHiddenReview();

  expect((await patient.get(url)).body.items).toEqual([]);
});

test('a hidden review leaves the rating', async () => {
  const { rating } = await givenHiddenReview();

  expect(await rating()).toMatchObject({ ratingCount: 0 });
});

test.each(['PUT', 'DELETE'])('its author cannot %s a hidden review', async (method) => {
  const { patient, url } = await givenHiddenReview();

  expect((await patient.call(method, url, { stars: 1 })).body.code).toBe('review_hidden');
});

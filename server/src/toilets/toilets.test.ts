import { HOUR_MS } from '@halewise/core/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';
import { aToilet, givenToilet, namesNear, northOf } from '@/tests/support/toilets';
import { removeToiletRatingsBy } from './rate';
import { toilets } from './tables';

const server = await startTestServer();
const HERE = { lat: 52.63, lng: 1.29 };

beforeEach(async () => void (await server.db.delete(toilets)));

async function givenToilets(...all) {
  const caller = await server.newUser();
  await Promise.all(all.map((details) => caller.post('/toilets', aToilet(details))));
  return caller;
}

const times = (length, work) => Promise.all(Array.from({ length }, work));

describe('searching', () => {
  test('gives the nearest first', async () => {
    const caller = await givenToilets({ name: 'Far', ...northOf(HERE, 900) }, { name: 'Near', ...northOf(HERE, -80) });

    expect(await namesNear(caller, HERE)).toEqual(['Near', 'Far']);
  });

  test('does not say who added each', async () => {
    const caller = await givenToilets(HERE);

    const { body } = await caller.get(`/toilets?lat=${HERE.lat}&lng=${HERE.lng}`);

    expect(body.items[0]).not.toHaveProperty('addedBy');
  });

  test('stops at the radius', async () => {
    const caller = await givenToilets({ name: 'In', ...northOf(HERE, 24) }, { name: 'Out', ...northOf(HERE, 26) });

    expect(await namesNear(caller, HERE, { radius: 25 })).toEqual(['In']);
  });

  test('crosses the date line', async () => {
    const caller = await givenToilets(
      { name: 'This side', lat: -16.8, lng: 179.99 },
      { name: 'Across', lat: -16.8, lng: -179.999 },
    );

    expect(await namesNear(caller, { lat: -16.8, lng: 179.999 })).toEqual(['Across', 'This side']);
  });

  test.each([
    ['free', 'paid', false, true],
    ['accessible', 'accessible', true, false],
    ['babyChanging', 'babyChanging', true, false],
    ['openToAll', 'access', 'public', 'customers'],
  ])('with the filter %s leaves out both "no" and unknown', async (filter, fact, yes, no) => {
    const caller = await givenToilets(
      { ...HERE, name: 'Yes', [fact]: yes },
      { ...HERE, name: 'No', [fact]: no },
      { ...HERE, name: 'Unknown', [fact]: null },
    );

    expect(await namesNear(caller, HERE, { [filter]: true })).toEqual(['Yes']);
  });
});

describe('a toilet', () => {
  test('has unknown facts where none were given', async () => {
    const { toilet } = await givenToilet(server);

    expect(toilet).toMatchObject({ paid: false, accessible: true, babyChanging: null, access: null });
  });

  test.each([
    ['name', '  '],
    ['lat', 91],
  ])('is refused with a bad %s', async (field, value) => {
    const { toilet: refusal } = await givenToilet(server, { [field]: value });

    expect(Object.keys(refusal.fields)).toEqual([field]);
  });

  test('does not tell others who added it', async () => {
    const { visitor, url } = await givenToilet(server);

    expect((await visitor.get(url)).body.addedBy).toBeNull();
  });

  test('can be corrected by its author', async () => {
    const { author, visitor, url } = await givenToilet(server);

    await author.put(url, aToilet({ ...HERE, name: 'Moved' }));

    expect(await namesNear(visitor, HERE)).toEqual(['Moved']);
  });

  test.each(['put', 'delete'])('refuses a %s by anyone else', async (method) => {
    const { visitor, url } = await givenToilet(server);

    expect((await visitor[method](url, aToilet())).body.code).toBe('not_author');
  });

  test('can be deleted by its author while only they have rated it', async () => {
    const { author, url } = await givenToilet(server);
    await author.post(`${url}/rating`, { stars: 4 });

    await author.delete(url);

    expect((await author.get(url)).status).toBe(404);
  });

  test('stays once someone else has rated it', async () => {
    const { author, visitor, url } = await givenToilet(server);
    await visitor.post(`${url}/rating`, { stars: 4 });

    expect((await author.delete(url)).body.code).toBe('rated_by_others');
  });
});

describe('a rating', () => {
  test('replaces the same person’s earlier one', async () => {
    const { visitor, url } = await givenToilet(server);
    await visitor.post(`${url}/rating`, { stars: 5 });

    const { body } = await visitor.post(`${url}/rating`, { stars: 2 });

    expect(body).toMatchObject({ ratingAvg: 2, ratingCount: 1, spread: [0, 1, 0, 0, 0] });
  });

  test.each([0, 6, 3.5])('of %d stars is refused', async (stars) => {
    const { visitor, url } = await givenToilet(server);

    expect((await visitor.post(`${url}/rating`, { stars })).body.fields).toEqual({
      stars: 'Choose from 1 to 5 stars.',
    });
  });

  test('is listed, under a first name, only when it has a comment', async () => {
    const { author, visitor, url } = await givenToilet(server);
    await author.post(`${url}/rating`, { stars: 5 });
    await visitor.post(`${url}/rating`, { stars: 3, comment: 'No soap' });

    expect((await author.get(`${url}/comments`)).body.items).toMatchObject([{ firstName: 'Lucía', text: 'No soap' }]);
  });

  test('leaves the average when it is withdrawn', async () => {
    const { visitor, url } = await givenToilet(server);
    await visitor.post(`${url}/rating`, { stars: 5 });

    expect((await visitor.delete(`${url}/rating`)).body).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
  });

  test('leaves the average when its author’s ratings are removed', async () => {
    const { author, visitor, url } = await givenToilet(server);
    await author.post(`${url}/rating`, { stars: 5 });
    await visitor.post(`${url}/rating`, { stars: 1 });

    await server.db.transaction((tx) => removeToiletRatingsBy(tx, visitor.user.id));

    expect((await author.get(url)).body).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });
});

describe('within an hour', () => {
  test('a twenty-first toilet is refused', async () => {
    const caller = await server.newUser();
    await times(20, () => caller.post('/toilets', aToilet()));

    expect((await caller.post('/toilets', aToilet())).status).toBe(429);
  });

  test('a thirty-first rating is refused', async () => {
    const { visitor, url } = await givenToilet(server);
    await times(30, () => visitor.post(`${url}/rating`, { stars: 3 }));
    server.passTime(HOUR_MS - 1);

    expect((await visitor.post(`${url}/rating`, { stars: 3 })).status).toBe(429);
  });
});

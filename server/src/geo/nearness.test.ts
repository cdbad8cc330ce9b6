import { metresBetween } from '@halewise/core/geo/point';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';
import { facilities } from '../facilities/tables';
import { nearness } from './nearness';

const { db } = await startTestServer();

const TAVEUNI = { lat: -16.8, lng: 179.99 };
const PLACES = [
  { name: 'across the date line', lat: -16.8, lng: -179.99 },
  { name: 'on this side', lat: -16.8, lng: 179.95 },
  { name: 'Suva', lat: -18.14, lng: 178.44 },
];
await db
  .insert(facilities)
  .values(PLACES.map((place) => ({ ...place, kind: 'clinic', address: '1 Road', phone: '123', timeZone: 'UTC' })));

const near = nearness(facilities, TAVEUNI);
const nearest = (radius, from = db) =>
  from
    .select({ name: facilities.name, metres: near.metres })
    .from(facilities)
    .where(near.isWithin(radius))
    .orderBy(near.order);

test('a search reaches across the date line, nearest first, and stops at its radius', async () => {
  expect((await nearest(10_000)).map(({ name }) => name)).toEqual(['across the date line', 'on this side']);
});

test('the database and the phone agree on a distance', async () => {
  expect((await nearest(500_000))[2].metres).toBeCloseTo(metresBetween(TAVEUNI, PLACES[2]), 2);
});

test('the index yields the rows in order', async () => {
  const { rows } = await db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    return tx.execute(sql`explain (format json) ${nearest(10_000, tx).getSQL()}`);
  });

  expect(rows[0]['QUERY PLAN'][0].Plan).toMatchObject({ 'Node Type': 'Index Scan', 'Index Name': 'facilities_place' });
});

import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';
import { namesNear, report, rule } from '@/tests/support/toilets';
import { toilets } from '../tables';
import { importToilets } from './import-toilets';
import { readFeature } from './read-feature';

const server = await startTestServer();

const NORWICH = { lat: 52.63, lng: 1.29 };

const aFeature = (tags = {}, more = {}) => ({
  type: 'Feature',
  id: 'node/1',
  properties: { amenity: 'toilets', ...tags },
  geometry: { type: 'Point', coordinates: [NORWICH.lng, NORWICH.lat] },
  ...more,
});
const collectionOf = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

// prettier-ignore
const SQUARE = [[10, 50], [12, 50], [12, 52], [10, 52], [10, 50]];
// prettier-ignore
const ACROSS_THE_DATE_LINE = [[179, 0], [-177, 0], [-177, 2], [179, 2], [179, 0]];

describe('a feature', () => {
  test('that says nothing has unknown facts', () => {
    expect(readFeature(aFeature())).toMatchObject({ paid: null, accessible: null, babyChanging: null, access: null });
  });

  test.each([
    [{ fee: 'no' }, { paid: false }],
    [{ fee: ' Yes ' }, { paid: true }],
    [{ fee: '0.50 EUR' }, { paid: true }],
    [{ charge: '20p' }, { paid: true }],
    [{ charge: '0.00 EUR' }, { paid: false }],
    [{ fee: 'Mo-Fr 08:00-18:00' }, { paid: null }],
    [{ fee: null }, { paid: null }],
    [{ wheelchair: 'designated' }, { accessible: true }],
    [{ wheelchair: 'limited' }, { accessible: null }],
    [{ wheelchair: 'no' }, { accessible: false }],
    [{ 'toilets:wheelchair': 'yes' }, { accessible: true }],
    [{ changing_table: 'no' }, { babyChanging: false }],
    [{ diaper: 'room' }, { babyChanging: true }],
    [{ access: 'yes' }, { access: 'public' }],
    [{ access: 'customers' }, { access: 'customers' }],
    [{ access: 'private' }, { access: 'private' }],
    [{ centralkey: 'radar' }, { access: 'key' }],
    [{ operator: 'Tesco' }, { name: 'Tesco toilets' }],
    [
      { amenity: 'cafe', name: 'Ombú', toilets: 'customers', wheelchair: 'yes' },
      { name: 'Ombú toilets', access: 'customers', accessible: null },
    ],
  ])('tagged %j is read as %j', (tags, facts) => {
    expect(readFeature(aFeature(tags))).toMatchObject(facts);
  });

  test.each([
    ['Point', [11, 51, 30], { lng: 11, lat: 51 }],
    ['MultiPoint', [['-11.5', '51']], { lng: -11.5, lat: 51 }],
    ['LineString', SQUARE, { lng: 11, lat: 51 }],
    ['MultiPolygon', [[SQUARE]], { lng: 11, lat: 51 }],
    ['Polygon', [ACROSS_THE_DATE_LINE], { lng: -179, lat: 1 }],
  ])('drawn as a %s is placed at its middle', (type, coordinates, middle) => {
    expect(readFeature(aFeature({}, { geometry: { type, coordinates } }))).toMatchObject(middle);
  });

  test.each([
    ['way/12', {}],
    ['w12', {}],
    ['a24', {}],
    [undefined, { '@id': 'way/12' }],
    [undefined, { '@type': 'way', '@id': 12 }],
    [7, { osm_type: 'way', osm_id: '12' }],
  ])('with the id %s and %j is known as the same way', (id, tags) => {
    expect(readFeature(aFeature(tags, { id })).importKey).toBe('w12');
  });

  test.each([
    { amenity: null, building: 'toilets', 'disused:amenity': 'toilets' },
    { amenity: null, 'abandoned:amenity': 'toilets' },
    { disused: 'yes' },
    { opening_hours: 'closed' },
  ])('tagged %j is closed', (tags) => {
    expect(readFeature(aFeature(tags)).closed).toBe(true);
  });

  test('may hold its tags under "tags"', () => {
    const properties = { type: 'node', id: 1, tags: { amenity: 'toilets', fee: 'yes' } };

    expect(readFeature(aFeature({}, { properties }))).toMatchObject({ importKey: 'n1', paid: true });
  });
});

describe('an import', () => {
  beforeEach(async () => void (await server.db.delete(toilets)));

  const stored = () => server.db.select().from(toilets);

  async function importText(content) {
    const file = join(server.filesDir, `${randomUUID()}.geojson`);
    await writeFile(file, content);
    return importToilets(server.db, file, () => undefined);
  }

  async function givenImported() {
    await importText(collectionOf(aFeature()));
    const [{ id }] = await stored();
    return { id, visitor: await server.newUser() };
  }

  test('counts what it skips, by reason', async () => {
    const file = collectionOf(aFeature(), aFeature({ amenity: 'bench' }), aFeature({}, { geometry: null }), 'text');

    expect(await importText(file)).toBe(
      'Toilets in the file: 1. New: 1. Changed: 0. Skipped: 1 not tagged as toilets, 1 without a position in degrees, 1 malformed.',
    );
  });

  test('reads past a byte-order mark', async () => {
    expect(await importText(`\uFEFF${collectionOf(aFeature())}`)).toContain('New: 1.');
  });

  test('knows a feature without an id again by its position', async () => {
    const file = collectionOf(aFeature({}, { id: undefined }));
    await importText(file);

    expect(await importText(file)).toContain('New: 0. Changed: 0.');
  });

  test('of a newer file changes the facts and keeps the ratings', async () => {
    const { id, visitor } = await givenImported();
    await visitor.post(`/toilets/${id}/rating`, { stars: 4 });

    await importText(collectionOf(aFeature({ fee: 'yes', changing_table: 'yes' })));

    expect(await stored()).toMatchObject([{ id, paid: true, babyChanging: true, ratingAvg: 4, ratingCount: 1 }]);
  });

  test('takes a toilet that has closed off the list', async () => {
    const { visitor } = await givenImported();

    await importText(collectionOf(aFeature({ disused: 'yes' })));

    expect(await namesNear(visitor, NORWICH)).toEqual([]);
  });

  test('lists a toilet that has opened again', async () => {
    await importText(collectionOf(aFeature({ disused: 'yes' })));

    const { visitor } = await givenImported();

    expect(await namesNear(visitor, NORWICH)).toEqual(['Toilets']);
  });

  test('does not bring back what a moderator hid', async () => {
    const { id, visitor } = await givenImported();
    await report(visitor, 'toilet', id);
    await rule(await server.newUser({ role: 'moderator' }), id, 'hide');

    await importText(collectionOf(aFeature({ fee: 'yes' })));

    expect(await stored()).toMatchObject([{ id, hidden: true }]);
  });

  test.each([
    ['breaks off', collectionOf(aFeature()).slice(0, -5), /JSON/],
    ['is Overpass’s own JSON', '{"elements":[]}', /not a FeatureCollection/],
    ['has no toilets', collectionOf(aFeature({ amenity: 'bench' })), /1 not tagged as toilets/],
    ['is projected', '{"features":[],"crs":{"properties":{"name":"EPSG:27700"}}}', /EPSG:27700, not WGS 84/],
  ])('of a file that %s says so', async (_, content, message) => {
    await expect(importText(content)).rejects.toThrow(message);
  });
});

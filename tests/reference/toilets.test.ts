import { importToilets } from '@halewise/server/toilets/import/import-toilets';
import { expect, test } from 'vitest';
import { referencePath } from '../support/reference';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const visitor = await server.newUser();

const importNorwich = () => importToilets(server.db, referencePath('maps/norwich-toilets.geojson'), () => undefined);
const aroundNorwich = async () => (await visitor.get('/toilets?lat=52.63&lng=1.3')).body.items;

const firstImport = await importNorwich();

test('the Norwich export gives 48 toilets', async () => {
  expect(firstImport).toBe('Toilets in the file: 48. New: 48. Changed: 0. Skipped: 0.');
  expect(await aroundNorwich()).toHaveLength(48);
});

test('a second import leaves the same 48', async () => {
  expect(await importNorwich()).toBe('Toilets in the file: 48. New: 0. Changed: 0. Skipped: 0.');
  expect(await aroundNorwich()).toHaveLength(48);
});

test.each([
  ['paid', false, 17],
  ['paid', null, 31],
  ['accessible', true, 11],
  ['accessible', null, 37],
  ['babyChanging', true, 4],
  ['babyChanging', false, 1],
  ['access', 'public', 12],
  ['access', 'customers', 5],
  ['access', null, 31],
])('%s is %s on %d of them', async (fact, value, count) => {
  expect((await aroundNorwich()).filter((toilet) => toilet[fact] === value)).toHaveLength(count);
});

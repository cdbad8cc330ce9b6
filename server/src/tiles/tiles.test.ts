import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { demoTownTiles } from '@/dev/town/tiles';
import { startTestServer } from '@/tests/support/test-server';
import { colorsIn } from '@/tests/support/tile-colors';
import { PALETTES } from './painter/style';
import { openTileArchive } from './tile-archive';

const server = await startTestServer({ tiles: demoTownTiles() });

const BY_THE_PARK = { z: 15, x: 11272, y: 19776 };

test.each(['light', 'dark'])('a %s tile has streets, their names and a park in our colours', async (theme) => {
  const { ground, street, avenue, green, streetName } = PALETTES[theme];

  const { body } = await server.stranger.get(`/tiles/${theme}/15/11272/19776.png`);

  expect(await colorsIn(body)).toEqual(expect.arrayContaining([ground, street, avenue, green, streetName]));
});

test('a tile outside the region is bare ground', async () => {
  const { body } = await server.stranger.get('/tiles/light/15/1/1.png');

  expect(await colorsIn(body)).toEqual([PALETTES.light.ground]);
});

test('a phone may keep a tile', async () => {
  const { headers } = await server.stranger.get('/tiles/light/0/0/0.png');

  expect(headers).toMatchObject({ 'content-type': 'image/png', 'cache-control': 'public, max-age=604800' });
});

test('a tile is painted once', async () => {
  const read = () => server.parts.tiles.read({ theme: 'light', ...BY_THE_PARK });

  expect(await read()).toBe(await read());
});

test.each(['sepia/1/0/0', 'light/23/0/0', 'light/2/4/0', 'light/2/0/-1', 'light/2/0.5/1'])(
  '%s is no tile',
  async (tile) => {
    expect((await server.stranger.get(`/tiles/${tile}.png`)).status).toBe(400);
  },
);

test('without an archive there are no tiles', async () => {
  const blank = await openTileArchive(undefined, server.parts.logger);

  expect(await blank.read({ theme: 'light', ...BY_THE_PARK })).toBeUndefined();
});

test.each(['missing.pmtiles', 'notes.txt'])('%s is refused at start, naming the setting', async (name) => {
  await writeFile(join(server.filesDir, 'notes.txt'), 'Not a map');

  await expect(openTileArchive(join(server.filesDir, name), server.parts.logger)).rejects.toThrow('TILES_FILE');
});

/** An archive of vector tiles that has only a header, an empty directory and this metadata. */
function emptyArchive(metadata) {
  const json = Buffer.from(JSON.stringify(metadata));
  const header = Buffer.alloc(128);
  header.write('PMTiles\x03');
  [127, 1, 128, json.length].forEach((value, place) => header.writeUInt32LE(value, 8 + 8 * place));
  header.fill(1, 97, 100);
  return Buffer.concat([header, json]);
}

test('a Protomaps archive of schema 3 is refused at start', async () => {
  const file = join(server.filesDir, 'old.pmtiles');
  await writeFile(file, emptyArchive({ vector_layers: [{ id: 'roads', fields: { 'pmap:kind': 'String' } }] }));

  await expect(openTileArchive(file, server.parts.logger)).rejects.toThrow('schema 4');
});

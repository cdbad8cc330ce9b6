import { createLogger } from '@halewise/server/logger';
import { archiveIn } from '@halewise/server/tiles/archive-file';
import { PALETTES } from '@halewise/server/tiles/painter/style';
import { openTileArchive } from '@halewise/server/tiles/tile-archive';
import { afterAll, expect, test } from 'vitest';
import { referencePath } from '../support/reference';
import { colorsIn } from '../support/tile-colors';

const WORLD_FILE = referencePath('maps/world-raster.pmtiles');
const perth = await openTileArchive(referencePath('maps/perth-vector.pmtiles'), createLogger('error'));
const world = await openTileArchive(WORLD_FILE, createLogger('error'));
afterAll(() => Promise.all([perth.close(), world.close()]));

test.each(['light', 'dark'])('a Protomaps extract is painted %s, with its hospital and street names', async (theme) => {
  const { street, avenue, green, building, hospital, streetName } = PALETTES[theme];

  const colors = await colorsIn(await perth.read({ theme, z: 15, x: 26926, y: 19454 }));

  expect(colors).toEqual(expect.arrayContaining([street, avenue, green, building, hospital, streetName]));
});

test("sixteen tiles past the extract's deepest zoom, asked for at once, are sixteen different pictures", async () => {
  const tiles = [0, 1, 2, 3].flatMap((x) => [0, 1, 2, 3].map((y) => ({ z: 17, x: 107_704 + x, y: 77_816 + y })));

  const pictures = await Promise.all(tiles.map((tile) => perth.read({ theme: 'light', ...tile })));

  expect(new Set(pictures.map((picture) => Buffer.from(picture).toString('base64'))).size).toBe(16);
});

test("the region is the extract's", () => {
  expect(perth.region).toMatchObject({ lat: expect.closeTo(-31.92, 2), lng: expect.closeTo(115.8055, 2) });
});

test('a raster tile is passed through byte for byte', async () => {
  const { data } = await archiveIn(WORLD_FILE).getZxy(3, 6, 4);

  expect(await world.read({ theme: 'dark', z: 3, x: 6, y: 4 })).toEqual(new Uint8Array(data));
});

test('a raster archive is enlarged past its deepest zoom', async () => {
  const colors = await colorsIn(await world.read({ theme: 'light', z: 4, x: 13, y: 9 }));

  expect(colors).toEqual(expect.arrayContaining(['#000000', '#FFFFFF']));
});

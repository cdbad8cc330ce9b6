import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';
import { invalid } from '../../http/refusal';

const MAX_MEGABYTES = 200;
const DEGREES = /\b(CRS84|4326)$/;

const featureCollection = z.object({
  features: z.array(z.unknown()),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
});

export function unreadable(file: string, reason: string): Error {
  const expected = 'Give an OpenStreetMap export of amenity=toilets as GeoJSON, in UTF-8.';
  return invalid({ file: `Nothing was imported from ${file} (${reason}). ${expected}` });
}

async function readJson(file: string): Promise<unknown> {
  try {
    if ((await stat(file)).size > MAX_MEGABYTES * 1e6) throw new Error(`it is over ${MAX_MEGABYTES} MB; split it`);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  } catch (error) {
    throw unreadable(file, error instanceof Error ? error.message : String(error));
  }
}

export async function readFeatures(file: string): Promise<unknown[]> {
  const collection = featureCollection.safeParse(await readJson(file)).data;
  if (!collection) throw unreadable(file, 'it is not a FeatureCollection');

  const system = collection.crs?.properties.name;
  if (system && !DEGREES.test(system)) throw unreadable(file, `its positions are in ${system}, not WGS 84`);
  return collection.features;
}

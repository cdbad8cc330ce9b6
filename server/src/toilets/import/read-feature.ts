import { areaAround } from '@halewise/core/geo/area';
import { point, type Point } from '@halewise/core/geo/point';
import { toiletInput, type ToiletInput } from '@halewise/core/toilets/toilet';
import { z } from 'zod';
import { isClosed, readTags, type Tags } from './tags';

export type ImportedToilet = ToiletInput & { importKey: string; closed: boolean };
export type SkipReason = 'malformed' | 'not tagged as toilets' | 'without a position in degrees';

const ELEMENT = /^([nwra])(?:ode|ay|elation)?\/?(\d+)$/;

const feature = z.object({
  id: z.coerce.string().optional(),
  properties: z.looseObject({ tags: z.looseObject({}).nullish() }).nullish(),
  geometry: z.object({ coordinates: z.unknown().optional() }).nullish(),
});

const numberOrItsText = z.union([z.number(), z.string().regex(z.regexes.number).transform(Number)]);

const position = z
  .tuple([numberOrItsText.pipe(point.shape.lng), numberOrItsText.pipe(point.shape.lat)], z.unknown())
  .transform(([lng, lat]): Point[] => [{ lat, lng }]);

/** Every position of a point, a line or an outline, however deeply they are nested. */
const positions: z.ZodType<Point[]> = z.lazy(() => position.or(z.array(positions).transform((all) => all.flat())));

/** Some tools put the tags straight in the properties, and others under `tags`. */
function tagsOf({ tags, ...others }: { tags?: object | null }): Tags {
  const given = Object.entries({ ...others, ...tags }).map(([key, value]) => [key, String(value ?? '').trim()]);
  return Object.fromEntries(given.filter(([, value]) => value !== ''));
}

/** One key for an element, whether a tool writes it as `way/12`, `w12`, or a type and a number apart. */
function elementKey(featureId: string | undefined, tags: Tags): string | undefined {
  const apart = [tags['@type'] ?? tags.osm_type ?? tags.type, tags['@id'] ?? tags.osm_id ?? tags.id].join('/');
  const [, type, number] =
    [apart, featureId, tags['@id'], tags.id, tags.full_id].map((written) => written?.match(ELEMENT)).find(Boolean) ??
    [];
  if (type !== 'a') return type && `${type}${number}`;

  // Osmium numbers an area as twice its way, or twice its relation plus one.
  return `${Number(number) % 2 === 0 ? 'w' : 'r'}${Math.floor(Number(number) / 2)}`;
}

export function readFeature(record: unknown): ImportedToilet | SkipReason {
  const read = feature.safeParse(record).data;
  if (!read) return 'malformed';

  const tags = tagsOf(read.properties ?? {});
  const facts = readTags(tags);
  if (!facts) return 'not tagged as toilets';

  const [first, ...others] = positions.safeParse(read.geometry?.coordinates).data ?? [];
  if (!first) return 'without a position in degrees';

  const { lat, lng } = areaAround(first, ...others);
  const toilet = toiletInput.safeParse({ ...facts, lat, lng }).data;
  const importKey = elementKey(read.id, tags) ?? `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return toilet ? { ...toilet, importKey, closed: isClosed(tags) } : 'malformed';
}

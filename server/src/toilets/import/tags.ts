import { shorten } from '@halewise/core/text/shorten';
import { MAX_TEXT_LENGTH, type ToiletAccess, type ToiletInput } from '@halewise/core/toilets/toilet';

/** An OpenStreetMap element's tags, without the empty ones. */
export type Tags = Partial<Record<string, string>>;

type Facts = Omit<ToiletInput, 'lat' | 'lng'>;
type Meanings<Meaning> = [values: RegExp, meaning: Meaning][];

const PREFIX = 'toilets:';
const YES = /^(yes|true)$/i;
const NO = /^(no|false|0)$/i;

const PAID: Meanings<boolean> = [
  [NO, false],
  [/^(free|none|donation)$/i, false],
  // An amount of nothing, such as "0.00 EUR".
  [/^\D*0([.,]0+)?\D*$/, false],
  [YES, true],
  // An amount, but not the hours at which a fee is asked.
  [/^[^:]*[1-9][^:]*$/, true],
];

// `limited` is left unknown: a wheelchair user could rely on neither a yes nor a no.
const ACCESSIBLE: Meanings<boolean> = [
  [NO, false],
  [/^(yes|true|designated)$/i, true],
];

const BABY_CHANGING: Meanings<boolean> = [
  [NO, false],
  [/^(yes|true|room|table|bench|\d+)$/i, true],
];

const ACCESS: Meanings<ToiletAccess> = [
  [/^(yes|true|public|permissive)$/i, 'public'],
  [/^customers?$/i, 'customers'],
  [/^(key|keycard|code|centralkey|permit)$/i, 'key'],
  [/^(no|false|private)$/i, 'private'],
];

function meaningOf<Meaning>(meanings: Meanings<Meaning>, value = ''): Meaning | null {
  return meanings.find(([values]) => values.test(value))?.[1] ?? null;
}

function factsOf(tags: Tags): Facts {
  const needsKey = tags.centralkey !== undefined && !NO.test(tags.centralkey);
  const shortened = (text = ''): string => shorten(text, MAX_TEXT_LENGTH);
  return {
    name: shortened(tags.name ?? (tags.operator ? `${tags.operator} toilets` : 'Toilets')),
    paid: meaningOf(PAID, tags.fee ?? tags.charge),
    accessible: meaningOf(ACCESSIBLE, tags.wheelchair),
    babyChanging: meaningOf(BABY_CHANGING, tags.changing_table ?? tags.baby_changing ?? tags.diaper),
    access: meaningOf(ACCESS, tags.access) ?? (needsKey ? 'key' : null),
    hours: shortened(tags.opening_hours),
    note: shortened(tags.description ?? tags.note),
  };
}

function wasToilets(tags: Tags): boolean {
  return !tags.amenity && [tags['disused:amenity'], tags['abandoned:amenity']].includes('toilets');
}

/** A block that has shut stays on the map as a building, or with a tag that says so. */
export function isClosed(tags: Tags): boolean {
  const isOutOfUse = [tags.disused, tags.abandoned].some((value = '') => YES.test(value));
  return wasToilets(tags) || isOutOfUse || /^(closed|off)$/i.test(tags.opening_hours ?? '');
}

/** What the tags say of an element's toilets, or null when they do not say that it has any. */
export function readTags(tags: Tags): Facts | null {
  const prefixed = Object.entries(tags).filter(([key]) => key.startsWith(PREFIX));
  const ofToilets = Object.fromEntries(prefixed.map(([key, value]) => [key.slice(PREFIX.length), value]));

  const isToilets = /\btoilets\b/i.test(tags.amenity ?? tags.building ?? '');
  if (isToilets || wasToilets(tags)) return factsOf({ ...tags, ...ofToilets });
  if (!/^(yes|true|customers)$/i.test(tags.toilets ?? '')) return null;

  // On a café or a station, `wheelchair`, `fee` and `access` describe the place and not its toilets.
  const { name: operator, opening_hours, changing_table } = tags;
  const access = tags.toilets?.toLowerCase() === 'customers' ? 'customers' : undefined;
  return factsOf({ operator, opening_hours, changing_table, access, ...ofToilets });
}

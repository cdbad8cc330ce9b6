import fc from 'fast-check';

const SEED = 20_270_107;
const NOBODYS_ID = '0b5c7e1a-3f41-4c7d-9a55-6d1f2e8b9c30';
const MOMENT = '2027-01-07T10:00:00.000Z';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Whole bodies, as they go over the wire. */
export const BAD_BODIES = ['{"cut": ', '7', 'null', '{"__proto__": {}}', nested(50_000), `"${'x'.repeat(2 ** 21)}"`];

/** By a field's type, format or name. */
const WRONG = {
  string: ['a\0b', 'x'.repeat(5000)],
  number: ['seven'],
  integer: ['seven', 1.5],
  boolean: ['perhaps'],
  object: ['text', JSON.parse(nested(500))],
  array: [{}, Array(1001).fill({})],
  uuid: ['1234'],
  date: ['2027-02-30', '0000-01-01'],
  'date-time': ['2027-02-30T10:00:00Z', '2027-01-07T10:00:00+99:00', '1900-01-01T00:00:00+14:00'],
  timeZone: ['Mars/Olympus', '+25:00'],
  lat: [''],
  cursor: ['!', ...[{}, [], ['2027-02-30T10:00:00Z', 7]].map(cursorOf)],
};

/** An address cannot carry these. */
const WRONG_IN_A_BODY = { string: [7, 'half \ud83d'] };

const CURSOR_KEYS = [
  [MOMENT],
  [MOMENT, NOBODYS_ID],
  [MOMENT, 'nobody'],
  ['\0', NOBODYS_ID],
  [1e308, NOBODYS_ID, true],
  ['\0', '\0'],
  [-1],
];

const ODD = {
  string: ['', '%_\\\'"(', 'constructor', ...fc.sample(fc.string({ unit: 'grapheme' }), { seed: SEED, numRuns: 1 })],
  number: [0, 5e-324, 1e308],
  boolean: [true, false],
  array: [[]],
  uuid: [NOBODYS_ID],
  date: ['1900-01-01', '2199-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '2199-12-31T23:59:59Z'],
  timeZone: ['Pacific/Kiritimati', 'Etc/GMT+12'],
  cursor: CURSOR_KEYS.map(cursorOf),
};

/** Values that the field's contract must refuse. */
export function wrongValues({ type, format, minimum, maximum }, name, place) {
  const outOfRange = [minimum - 1, maximum + 1].filter(Number.isFinite);
  const onlyInABody = place === 'body' ? WRONG_IN_A_BODY[type] : undefined;
  return [WRONG[type], WRONG[format] ?? WRONG[name], onlyInABody, outOfRange].flatMap((values) => values ?? []);
}

/** Values at the edge of what a contract allows. They may be taken or refused. */
export function oddValues({ type, format, minimum, maximum, enum: options }, name) {
  const values = options?.slice(-2) ?? ODD[format] ?? ODD[name] ?? ODD[type] ?? [];
  return [...values, ...[minimum, maximum].filter(Number.isFinite)];
}

/** Copies of a good value, each with one part at any depth replaced. */
function variants(schema, good, name, valuesFor) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return variants(options.at(-1), good, name, valuesFor);

  const inFields = Object.entries(schema.properties ?? {}).flatMap(([key, field]) =>
    variants(field, good?.[key], key, valuesFor).map((one) => ({ ...one, value: { ...good, [key]: one.value } })),
  );
  const inItems = schema.items ? variants(schema.items, good?.[0], name, valuesFor) : [];
  return [
    ...valuesFor(schema, name, 'body').map((value) => ({ field: name, sent: value, value })),
    ...inFields,
    ...inItems.map((one) => ({ ...one, value: [one.value] })),
  ];
}

/** Copies of a good call to an OpenAPI operation, each with one value replaced by one from `valuesFor`. */
export function spoiltCalls({ parameters = [], requestBody }, good, valuesFor) {
  const inAddress = parameters.flatMap(({ name, schema, in: place }) => {
    const part = place === 'path' ? 'params' : 'query';
    const withValue = (sent) => ({ ...good, field: name, sent, [part]: { ...good[part], [name]: sent } });
    return valuesFor(schema, name, place).map(withValue);
  });
  const schema = requestBody?.content['application/json'].schema;
  const inBody = schema ? variants(schema, good.body, 'body', valuesFor) : [];
  return [...inAddress, ...inBody.map(({ value, ...change }) => ({ ...good, ...change, body: value }))];
}

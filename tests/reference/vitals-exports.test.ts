import { readFileSync } from 'node:fs';
import { planImport } from '@halewise/core/vitals/csv/import';
import { settleDateOrder } from '@halewise/core/vitals/csv/questions';
import { readTable } from '@halewise/core/vitals/csv/table';
import { expect, test } from 'vitest';
import { referencePath } from '../support/reference';

const tableOf = (file) => readTable(readFileSync(referencePath(`vitals-exports/${file}.csv`), 'utf8'), async () => {});

async function planOf(file) {
  const table = await tableOf(file);
  return planImport(
    table,
    { answers: { dateOrder: settleDateOrder(table).answer }, known: [], now: new Date() },
    async () => {},
  );
}

const READABLE = [
  ['copied/bpmonitor-v1.5.8-head', '2023-12-21T16:13:13.324Z', 123, 43],
  ['copied/bpmonitor-v1.0', '2023-12-21T16:20:00Z', 123, 41],
  ['copied/bpmonitor-semicolon', '2026-05-20T17:33:19Z', 123, 45],
  ['composed/omron-12h', '2026-03-04T18:10', 132, 84],
  ['composed/omron-report', '2026-03-12T08:15', 128, 82],
  ['composed/omron-measurement-date', '2026-03-04T07:05', 126, 80],
  ['composed/withings-bp', '2026-03-04T07:20', 125, 78],
];

test.each(READABLE)('the first pressure in %s was taken at %s', async (file, moment, value1, value2) => {
  const { fresh } = await planOf(file);

  expect(fresh.find(({ type }) => type === 'bp')).toMatchObject({
    takenAt: new Date(moment).toISOString(),
    value1,
    value2,
  });
});

test.each([
  ['bp', 18],
  ['hr', 20],
])('the seven files hold %s readings to the number of %i', async (type, count) => {
  const plans = await Promise.all(READABLE.map(([file]) => planOf(file)));

  expect(plans.flatMap(({ fresh }) => fresh).filter((reading) => reading.type === type)).toHaveLength(count);
});

test('a note behind a space and a quote loses its quotes', async () => {
  expect((await planOf('copied/bpmonitor-v1.0')).fresh[0]).toMatchObject({ value1: 46, note: 'testfkajkfb' });
});

test.each([
  ['copied/babybuddy-weight', 'no_vitals'],
  ['composed/openscale-datetime', 'no_vitals'],
  ['composed/diaguard-backup', 'no_header'],
])('%s is refused as %s', async (file, problem) => {
  expect(await tableOf(file)).toBe(problem);
});

test('a file with no whole pressure gives each row its reason', async () => {
  const { unreadable } = await planOf('copied/bpmonitor-incomplete');

  expect(unreadable.map(({ problems }) => problems[0].reason)).toEqual([
    'no_measurement',
    'half_pressure',
    'half_pressure',
  ]);
});

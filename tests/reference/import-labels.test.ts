import { importLabels } from '@halewise/server/drugs/labels/import-labels';
import { drugLabels } from '@halewise/server/drugs/tables';
import { expect, test, vi } from 'vitest';
import { referencePath } from '@/tests/support/reference';
import { startTestServer } from '@/tests/support/test-server';
import { ingredientsOf, keyOf, labelIndex } from './drugs-labels';

const server = await startTestServer();
const patient = await server.newUser();

const importFile = (name) => importLabels(server.db, referencePath(`drugs/openfda-labels-${name}.jsonl.gz`), vi.fn());
const tallies = {
  full: await importFile('full'),
  sections: await importFile('sections'),
  'no-dosage': await importFile('no-dosage'),
};

test.each([
  ['full', 106],
  ['sections', 871],
  ['no-dosage', 293],
])('the %s file has %i records, none of them malformed', (name, count) => {
  expect([tallies[name].read, tallies[name].skipped.malformed]).toEqual([count, undefined]);
});

test.each(Object.keys(tallies))('importing the %s file again changes nothing', async (name) => {
  expect((await importFile(name)).hasChanged).toBe(false);
});

test("at least 95% of the labels get RxNorm's names for their ingredients", async () => {
  const matched = labelIndex.filter((row) => row.matched_by === 'rxnorm');
  const expected = new Map(matched.map((row) => [row.set_id, keyOf(ingredientsOf(row))]));
  const stored = (await server.db.select().from(drugLabels)).filter(({ setId }) => expected.has(setId));

  const agreed = stored.filter(({ setId, ingredients }) => expected.get(setId) === keyOf(ingredients));

  expect(agreed.length / stored.length).toBeGreaterThanOrEqual(0.95);
});

test('warfarin gains its full label, with the boxed warning first', async () => {
  expect((await patient.get('/drugs/warfarin/label')).body.sections[0].title).toBe('Boxed warning');
});

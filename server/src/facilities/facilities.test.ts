import { expect, test } from 'vitest';
import { newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const staff = await newStaff(server, { name: 'Riverside Hospital' });
await newStaff(server, { name: 'Clínica «Ombú»' });
await newStaff(server, { name: 'Riverside Annex', verified: false });

test.each([
  ['a verified facility by the start of its name', 'river', ['Riverside Hospital']],
  ['a name by its first two letters', 'ho', ['Riverside Hospital']],
  ['a name in quotation marks, without its accent', 'om', ['Clínica «Ombú»']],
  ['a name with two letters swapped', 'rivreside', ['Riverside Hospital']],
  ['nothing for punctuation alone', '?', []],
])('a search finds %s', async (_idea, typed, names) => {
  const { body } = await staff.get(`/facilities/named?q=${encodeURIComponent(typed)}`);

  expect(body.items.map(({ name }) => name)).toEqual(names);
});

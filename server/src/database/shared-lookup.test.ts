import { expect, test, vi } from 'vitest';
import { sharedLookup } from './shared-lookup';

const db = {};
const ROWS = [
  { key: 'ana', pet: 'cat' },
  { key: 'ben', pet: 'dog' },
];

function givenLookup() {
  const execute = vi.fn(async () => ROWS);
  return { execute, lookUp: sharedLookup(() => ({ execute })) };
}

test('lookups made together share one query', async () => {
  const { execute, lookUp } = givenLookup();

  await Promise.all([lookUp(db, 'ana'), lookUp(db, 'ben')]);

  expect(execute.mock.calls).toEqual([[{ keys: ['ana', 'ben'] }]]);
});

test('each lookup gets only the rows of its own key', async () => {
  const { lookUp } = givenLookup();

  const found = await Promise.all([lookUp(db, 'ben'), lookUp(db, 'nobody'), lookUp(db, 'ana')]);

  expect(found).toEqual([[{ key: 'ben', pet: 'dog' }], [], [{ key: 'ana', pet: 'cat' }]]);
});

test('a later lookup sees what has changed', async () => {
  const { execute, lookUp } = givenLookup();
  await lookUp(db, 'ana');

  execute.mockResolvedValue([]);

  expect(await lookUp(db, 'ana')).toEqual([]);
});

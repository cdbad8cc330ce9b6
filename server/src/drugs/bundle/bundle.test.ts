import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';
import { readBundledDrugs } from '../directory/read-directory';
import { drugDirectoryState } from '../tables';
import { ingredientsIn } from './groups';
import { loadBundledDrugs } from './load';
import { bundledRules, expandRules } from './rules';

const { db } = await startTestServer();
const drugs = await readBundledDrugs(db);

test('at least 500 medicines are bundled', () => {
  expect(drugs.length).toBeGreaterThanOrEqual(500);
});

test('no two medicines share a name', () => {
  expect(new Set(drugs.map(({ name }) => name)).size).toBe(drugs.length);
});

test('unchanged files are not loaded again', async () => {
  const before = await db.select().from(drugDirectoryState);

  await loadBundledDrugs(db);

  expect(await db.select().from(drugDirectoryState)).toEqual(before);
});

test('a misspelt group stops the load', () => {
  expect(() => ingredientsIn(['STATNIS'])).toThrow('There is no group STATNIS');
});

test('a pair that two rules name takes the first', () => {
  const rules = [
    { first: ['b'], second: ['a'] },
    { first: ['a'], second: ['a', 'b', 'c'] },
  ];

  expect(expandRules(rules)).toEqual([
    { drugA: 'a', drugB: 'b', ruleId: 0 },
    { drugA: 'a', drugB: 'c', ruleId: 1 },
  ]);
});

test('no rule is wholly hidden behind others', () => {
  const used = new Set(expandRules(bundledRules()).map(({ ruleId }) => ruleId));

  expect(bundledRules().filter((_rule, id) => !used.has(id))).toEqual([]);
});

test('no advice opens a sentence by telling someone to stop a medicine', () => {
  expect(bundledRules().filter(({ advice }) => /(^|\. )(Stop|Discontinue)\b/.test(advice))).toEqual([]);
});

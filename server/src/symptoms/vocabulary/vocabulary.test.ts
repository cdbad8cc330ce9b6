import { READING_SIGNS } from '@halewise/core/symptoms/personal-findings';
import { RED_FLAGS } from '@halewise/core/symptoms/red-flags';
import { longTermCondition } from '@halewise/core/users/health-profile';
import { expect, test } from 'vitest';
import { symptoms as phoneWords } from '@/src/i18n/symptoms';
import { conditions } from '../model/conditions';
import { vocabulary } from './vocabulary';

const flagIds = RED_FLAGS.flatMap(({ patterns }) => patterns)
  .flatMap((pattern) => Object.values(pattern).filter(Array.isArray))
  .flat();

test.each([
  ['the red flags', flagIds],
  ['readings', Object.values(READING_SIGNS).flatMap(Object.values)],
  ['routine questions', [...vocabulary().values()].flatMap(({ alwaysAsk }) => alwaysAsk)],
  ['the health profile', longTermCondition.options],
])('every id used by %s is in the vocabulary', (_user, ids) => {
  expect(ids.filter((id) => !vocabulary().has(id))).toEqual([]);
});

test('the signs kept on the phone have the names that the server gives them', () => {
  const names = Object.fromEntries([...vocabulary()].map(([id, { name }]) => [id, name]));

  expect(names).toMatchObject({ ...phoneWords.signs, ...phoneWords.maternalSigns, ...phoneWords.babySigns });
});

test('every risk changes the odds, the care or a red flag', () => {
  const weighed = conditions().flatMap(({ risks, onlyIf, raisedBy }) => [...risks.keys(), ...onlyIf, ...raisedBy]);
  const used = new Set([...weighed, ...flagIds]);
  const risks = [...vocabulary().values()].filter(({ area, allergen }) => area === 'background' && !allergen);

  expect(risks.filter(({ id }) => !used.has(id))).toEqual([]);
});

test('every symptom points to some condition', () => {
  const explained = new Set(conditions().flatMap(({ weights }) => [...weights.keys()]));

  expect([...vocabulary().values()].filter(({ id, area }) => area !== 'background' && !explained.has(id))).toEqual([]);
});

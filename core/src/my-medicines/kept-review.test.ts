import { expect, test } from 'vitest';
import { reviewInput } from '../drugs/review';
import { standingFindings, withCheckStatus } from './kept-review';

const warfarin = { key: 'a', name: 'Warfarin', drugId: 'warfarin' };
const advil = { key: 'b', name: 'Advil', drugId: null };
const penicillins = { kind: 'class', key: 'penicillins', name: 'Penicillins' };
const bleeding = { kind: 'interaction', keys: ['a', 'b'] };

const asking = (changes = {}) => reviewInput.parse({ medicines: [warfarin, advil], ...changes });

function reviewed(input, findings = []) {
  const medicines = input.medicines.map(({ key }) => ({ key, status: 'checked', drug: null }));
  return { input, medicines, findings, checkedAt: '2027-01-07T08:00:00Z' };
}

const statuses = (now, kept) => withCheckStatus(now, kept).map(({ status }) => status);

test('before any review, nothing counts as checked', () => {
  expect(statuses(asking(), null)).toEqual(['not_yet_checked', 'not_yet_checked']);
});

test('a medicine added since the review is not yet checked', () => {
  expect(statuses(asking(), reviewed(asking({ medicines: [warfarin] })))).toEqual(['checked', 'not_yet_checked']);
});

test('a typed name that has changed is not yet checked', () => {
  const now = asking({ medicines: [warfarin, { ...advil, name: 'Aleve' }] });

  expect(statuses(now, reviewed(asking()))).toEqual(['checked', 'not_yet_checked']);
});

test('a picked medicine keeps its findings under a new name', () => {
  const now = asking({ medicines: [{ ...warfarin, name: 'Warfarin 5 mg' }, advil] });

  expect(standingFindings(now, reviewed(asking(), [bleeding]))).toEqual([bleeding]);
});

test('a finding goes with either of its medicines', () => {
  expect(standingFindings(asking({ medicines: [warfarin] }), reviewed(asking(), [bleeding]))).toEqual([]);
});

const RISKS = [
  ['pregnancy', { isPregnant: true }, {}],
  ['breastfeeding', { isBreastfeeding: true }, {}],
  ['allergy', { allergies: [penicillins] }, { allergy: 'Penicillins' }],
  ['condition', { conditions: ['asthma'] }, { condition: 'asthma' }],
];

test.each(RISKS)('%s recorded since the review leaves every medicine unchecked', (_kind, risk) => {
  expect(statuses(asking(risk), reviewed(asking()))).toEqual(['not_yet_checked', 'not_yet_checked']);
});

test.each(RISKS)('a finding about %s stands while that lasts', (kind, risk, cause) => {
  const finding = { kind, keys: ['a'], ...cause };

  expect(standingFindings(asking(risk), reviewed(asking(risk), [finding]))).toEqual([finding]);
});

test.each(RISKS)('a finding about %s goes when that ends', (kind, risk, cause) => {
  expect(standingFindings(asking(), reviewed(asking(risk), [{ kind, keys: ['a'], ...cause }]))).toEqual([]);
});

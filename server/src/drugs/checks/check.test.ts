import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const patient = await server.newUser();

const check = (...drugIds) => patient.post('/interactions/check', { drugIds });
const worstOf = async (...drugIds) => (await check(...drugIds)).body.pairs[0];

test.each([
  ['warfarin', 'ibuprofen', 'major'],
  ['ibuprofen', 'warfarin', 'major'],
  ['simvastatin', 'clarithromycin', 'major'],
  ['sildenafil', 'nitroglycerin', 'major'],
  ['oxycodone', 'alprazolam', 'major'],
  ['sertraline', 'phenelzine', 'major'],
  ['azathioprine', 'allopurinol', 'major'],
  ['mycophenolate-mofetil', 'cholestyramine', 'major'],
  ['abiraterone', 'spironolactone', 'major'],
  ['carbidopa-levodopa', 'tetrabenazine', 'major'],
  ['eslicarbazepine', 'oxcarbazepine', 'major'],
  ['carboplatin', 'gentamicin', 'major'],
  ['lisinopril', 'ibuprofen', 'moderate'],
  ['levothyroxine', 'ferrous-sulfate', 'moderate'],
  ['aspirin', 'clopidogrel', 'moderate'],
  ['lisinopril', 'hydrochlorothiazide', 'minor'],
  ['acetaminophen', 'ibuprofen', null],
  ['atorvastatin', 'amlodipine', null],
  ['metformin', 'lisinopril', null],
  ['methotrexate', 'folic-acid', null],
])('%s with %s is rated %s', async (one, other, severity) => {
  expect((await worstOf(one, other)).severity).toBe(severity);
});

test.each([
  ['ketoconazole', 'simvastatin', 'major'],
  ['ketoconazole-cream', 'simvastatin', null],
  ['ciprofloxacin-eye-drops', 'warfarin', null],
  ['nitroglycerin-patch', 'sildenafil', 'major'],
  ['timolol-eye-drops', 'verapamil', 'major'],
  ['miconazole-vaginal', 'warfarin', 'major'],
])('route counts: %s with %s is rated %s', async (one, other, severity) => {
  expect((await worstOf(one, other)).severity).toBe(severity);
});

test.each([
  ['rilpivirine', 'omeprazole', 'major'],
  ['cabotegravir-rilpivirine', 'omeprazole', null],
  ['dolutegravir', 'calcium-carbonate', 'major'],
  ['calcium-carbonate', 'cabotegravir-rilpivirine', null],
  ['phenytoin', 'sucralfate', 'moderate'],
  ['fosphenytoin', 'sucralfate', null],
  ['ethinyl-estradiol-levonorgestrel', 'tirzepatide', 'moderate'],
  ['ethinyl-estradiol-norelgestromin', 'tirzepatide', null],
])('absorption matters only to what is swallowed: %s with %s is rated %s', async (one, other, severity) => {
  expect((await worstOf(one, other)).severity).toBe(severity);
});

test('an injection keeps the interactions that do not happen in the gut', async () => {
  expect((await worstOf('cabotegravir-rilpivirine', 'rifampin')).severity).toBe('major');
});

test('a finding says what can happen, what to do and where that comes from', async () => {
  expect((await worstOf('warfarin', 'ibuprofen')).findings).toMatchObject([
    {
      note: expect.stringContaining('bleeding'),
      advice: expect.stringContaining('pharmacist'),
      source: expect.stringContaining('US labelling for warfarin'),
    },
  ]);
});

test('a combination is split into its ingredients', async () => {
  const { findings } = await worstOf('diazepam', 'acetaminophen-codeine');

  expect(findings).toMatchObject([{ ingredients: ['diazepam', 'codeine'], severity: 'major' }]);
});

test.each([
  ['simvastatin', 'simvastatin', 'moderate'],
  ['acetaminophen', 'acetaminophen-codeine', 'major'],
  ['hydrocortisone', 'hydrocortisone-cream', 'minor'],
])('%s with %s is the same ingredient twice, and %s', async (one, other, severity) => {
  expect(await worstOf(one, other)).toMatchObject({ outcome: 'same_ingredient', severity });
});

test('two statins are two of the same kind', async () => {
  expect(await worstOf('simvastatin', 'rosuvastatin')).toMatchObject({ outcome: 'same_kind', severity: 'moderate' });
});

test('a pair with nothing sends the person to a pharmacist', async () => {
  expect((await worstOf('amoxicillin', 'loratadine')).note).toBe('None known, ask a pharmacist.');
});

test('every pair is listed, worst first, with its places in the request', async () => {
  const { body } = await check('acetaminophen', 'ibuprofen', 'warfarin');

  expect(body.pairs).toMatchObject([
    { drugIds: ['ibuprofen', 'warfarin'], positions: [1, 2], severity: 'major' },
    { drugIds: ['acetaminophen', 'warfarin'], positions: [0, 2], severity: 'moderate' },
    { drugIds: ['acetaminophen', 'ibuprofen'], positions: [0, 1], severity: null },
  ]);
});

test.each([
  [1, 400],
  [2, 200],
  [10, 200],
  [11, 400],
])('a check of %i medicines answers %i', async (count, status) => {
  expect((await check(...Array(count).fill('aspirin'))).status).toBe(status);
});

test('an unknown medicine is refused rather than passed as safe', async () => {
  expect((await check('warfarin', 'unobtainium')).status).toBe(404);
});

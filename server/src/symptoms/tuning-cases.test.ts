import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

// The data was tuned on these model-labelled cases, so they guard against regressions and do not measure accuracy.
const file = readFileSync(new URL('tuning-cases.csv', import.meta.url), 'utf8');
const cases = Papa.parse(file, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;

const server = await startTestServer();
const patient = await server.newUser();

const firstHit = async (query) => (await patient.get(`/symptoms?${new URLSearchParams(query)}`)).body.items[0];

async function run({ age, sex, durationHours, severity, complaints, urgency, cause }) {
  const hits = await Promise.all(complaints.split('; ').map((q) => firstHit({ q, age, sex })));
  const symptoms = hits.map(({ id }) => ({ id, durationHours, severity }));
  const { result } = (await patient.post('/symptom-checks', { age, sex, symptoms })).body;
  const firstThree = result.causes
    .slice(0, 3)
    .map(({ name }) => name.toLowerCase())
    .join();
  return { complaints, urgency, cause, given: result.urgency, firstThree };
}

const outcomes = await Promise.all(cases.map(run));

test('no case is given less care than it needs', () => {
  const playedDown = outcomes.filter(
    ({ urgency, given }) => given !== urgency && (urgency === 'emergency' || given === 'self_care'),
  );

  expect(playedDown).toEqual([]);
});

test('the urgency is exactly right in 95% of cases', () => {
  expect(outcomes.filter(({ urgency, given }) => given === urgency).length / outcomes.length).toBeGreaterThan(0.95);
});

test('the true cause is among the first three', () => {
  expect(outcomes.filter(({ cause, firstThree }) => !firstThree.includes(cause))).toEqual([]);
});

import { createLogger } from '@halewise/server/logger';
import { expect, test } from 'vitest';
import { fixedAnalyser } from '@/dev/fixed-analyser';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer({ analyser: fixedAnalyser(), logger: createLogger('silent') });

const FAULTY = [
  ['prose', fixedAnalyser('It is probably a cold.')],
  ['an unknown urgency', fixedAnalyser({ causes: [], urgency: 'whenever', advice: 'Rest.' })],
  ['an error', { analyse: () => Promise.reject(new Error('Out of order')) }],
];

async function checkWith(analyser, id) {
  Object.assign(server.parts.analyser, analyser);
  const patient = await server.newUser();
  return patient.post('/symptom-checks', {
    age: 36,
    sex: 'female',
    symptoms: [{ id, durationHours: 4, severity: 'mild' }],
  });
}

test('the analyser that is handed in gives the result', async () => {
  expect((await checkWith(fixedAnalyser(), 'knee_pain')).body.result).toMatchObject({
    urgency: 'self_care',
    causes: [{ name: 'Common cold' }],
  });
});

test('a red flag overrules the analyser', async () => {
  expect((await checkWith(fixedAnalyser(), 'chest_pain')).body.result.urgency).toBe('emergency');
});

test.each(FAULTY)('%s from the analyser gives "Could not analyse"', async (_fault, analyser) => {
  expect(await checkWith(analyser, 'cough')).toMatchObject({
    status: 502,
    body: { message: 'Could not analyse, seek care if worried' },
  });
});

test.each(FAULTY)('a red flag is an emergency despite %s from the analyser', async (_fault, analyser) => {
  expect((await checkWith(analyser, 'fainting')).body.result).toMatchObject({ urgency: 'emergency', causes: [] });
});

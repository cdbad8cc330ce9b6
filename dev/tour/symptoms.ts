import { ONE_PAGE, type Tour } from './visitor';

const HEADACHE = { age: 67, sex: 'male', symptoms: [{ id: 'headache', durationHours: 5, severity: 'mild' }] };

export async function tourSymptoms({ patient }: Tour): Promise<void> {
  await patient.call('GET /symptoms', { query: { q: 'sore head' } });
  await patient.call('POST /symptom-checks/follow-up', { body: HEADACHE });
  const check = await patient.make('POST /symptom-checks', HEADACHE);
  await patient.call('GET /symptom-checks', ONE_PAGE);
  await patient.call('GET /symptom-checks/:id', check);
  await patient.call('DELETE /symptom-checks/:id', check);
}

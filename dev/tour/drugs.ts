import { join } from 'node:path';
import { importLabels } from '@halewise/server/drugs/labels/import-labels';
import { ONE_PAGE, type Tour } from './visitor';

const DRUG_IDS = ['warfarin', 'ibuprofen', 'lisinopril', 'amoxicillin'];
const PAIR = { drugA: 'amoxicillin', drugB: 'loratadine' };
const WARNING = { severity: 'minor', note: 'An example.', advice: 'None.', source: 'The tour' };

export async function tourDrugs({ patient, moderator, db }: Tour): Promise<void> {
  const drug = { params: { id: 'warfarin' } };
  await patient.call('GET /drugs', { query: { ...ONE_PAGE.query, q: 'warfrin' } });
  await patient.call('GET /drugs', ONE_PAGE);
  await patient.call('GET /drugs/:id', drug);
  await importLabels(db, join(__dirname, 'invented-label.json'), () => undefined);
  await patient.call('GET /drugs/:id/label', drug);
  await patient.call('GET /allergens', { query: { q: 'peni' } });
  await patient.call('POST /interactions/check', { body: { drugIds: DRUG_IDS } });
  await patient.call('POST /medicine-reviews', { body: { medicines: DRUG_IDS.map((name) => ({ key: name, name })) } });

  await moderator.call('GET /ingredients', { query: { q: 'amox' } });
  await moderator.call('PUT /interactions', { body: { ...PAIR, ...WARNING } });
  await moderator.call('GET /interactions', { query: { ...ONE_PAGE.query, q: 'warfarin' } });
  await moderator.call('DELETE /interactions', { query: PAIR });

  const params = { ...drug.params, section: 'uses' };
  await moderator.call('PUT /drugs/:id/corrections/:section', { params, body: { text: 'Prevents blood clots.' } });
  await moderator.call('GET /drugs/:id/corrections', drug);
  await moderator.call('DELETE /drugs/:id/corrections/:section', { params });
}

import type { FileRef } from '@halewise/core/files/file';
import type { FoundPatient } from '@halewise/core/records/look-up';
import { ONE_PAGE, type Tour } from './visitor';

export function pdfForm(words: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([`%PDF-1.7\n${words}`]), 'report.pdf');
  return form;
}

export async function tourRecords({ patient, staff, today, now }: Tour): Promise<void> {
  const { patientCode: code, birthDate } = patient.user;
  const { lookUpId } = await staff.call<FoundPatient>('POST /look-ups', { body: { code, birthDate } });
  const { key } = await staff.call<FileRef>('POST /files', { body: pdfForm('Invoice') });
  const invoice = { type: 'invoice', title: 'Cardiology visit', issuedAt: today, amount: 40, currency: 'USD' };
  const record = await staff.make('POST /records', { ...invoice, lookUpId, fileKey: key });
  await staff.call('PATCH /records/:id', { ...record, body: { paid: true } });
  await staff.call('GET /records', ONE_PAGE);
  await staff.call('GET /records', { query: { q: 'ferritin' } });

  await patient.call('GET /inbox/unread');
  await patient.call('GET /inbox', ONE_PAGE);
  await patient.call('GET /records/:id', record);
  await patient.call('GET /files/:key', { params: { key } });
  await patient.call('POST /files/missing', { body: { keys: [key] } });
  await patient.call('POST /records/:id/seen', record);
  await patient.call('GET /me/look-ups', ONE_PAGE);

  await staff.call('POST /records/:id/withdraw', { ...record, body: { reason: 'Wrong amount' } });
  await patient.call('POST /inbox/read', { body: { upTo: now() } });
}

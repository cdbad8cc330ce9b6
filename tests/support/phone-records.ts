import { demoAccount } from './accounts';
import { tap, type } from './phone';
import { samplePdf } from './sample-files';

/** Riverside Hospital publishes to a patient over the API. */
export async function publishTo({ user }, details = {}) {
  const { api: staff } = await demoAccount('staff');
  const content = samplePdf();
  const form = new FormData();
  form.append('file', new Blob([content]), 'report.pdf');
  const { data: record } = await staff.post('/records', {
    lookUpId: (await staff.post('/look-ups', { code: user.patientCode, birthDate: user.birthDate })).data.lookUpId,
    fileKey: (await staff.post('/files', form)).data.key,
    type: 'lab_report',
    title: 'Thyroid panel',
    issuedAt: '2025-03-04',
    ...details,
  });
  return { staff, record, content };
}

/** Taps a control that opens a picker, and picks these files by name. */
export function pickFiles(device, control, files) {
  device.files.toPick.set(Object.entries(files).map(([name, content]) => ({ name, content })));
  return tap(control);
}

/** Fills in and saves the form for a new document, which must be open. */
export async function saveDocument(device, title, files) {
  await type('Title', title);
  await pickFiles(device, 'Files', files);
  await tap('Save document');
}

import { screen, waitFor } from '@testing-library/react-native';
import { demoAccount, newPatient } from '../support/accounts';
import { closeApp, openApp, pick, tap, type } from '../support/phone';
import { pickFiles } from '../support/phone-records';
import { samplePdf } from '../support/sample-files';

test('a new patient opens Records and is told that they appear once a facility publishes them', async () => {
  await openApp();

  await tap('Records');

  expect(await screen.findByText(/appear here once a facility publishes them/)).toBeOnTheScreen();
});

test('staff upload a report by the patient code, the patient sees it, and Download saves the file', async () => {
  const [patient, content] = [await newPatient(), samplePdf()];
  const { device: staffPhone } = await openApp({ account: await demoAccount('staff'), path: '/staff/publish' });
  await type('Patient ID code', patient.user.patientCode.toLowerCase());
  await tap(/Birth date/);
  await pick(patient.user.birthDate);
  await tap('Find patient');
  await type('Title', 'Thyroid panel');
  await tap(/Date issued/);
  await pick('2025-03-04');
  await pickFiles(staffPhone, /Choose a PDF/, { 'scan.pdf': content });
  await tap('Publish to Ana');
  await screen.findByText('Published');
  await closeApp();

  const { device } = await openApp({ account: patient, path: '/records' });
  await tap(/Thyroid panel/);
  await tap('Download');

  await waitFor(() => expect(device.files.saved).toEqual([{ name: '2025-03-04 Thyroid panel.pdf', content }]));
});

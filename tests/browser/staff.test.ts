import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { pdfSaying, pickFiles } from '@/dev/browser/files';
import { pick, tap, type } from '@/dev/browser/phone';
import { LOGINS } from '@/dev/logins';
import { phoneSignedInAs } from '../support/browser';

test('staff publish a report by the code on a patient’s phone, and she reads and downloads it', async ({ browser }) => {
  const report = await pdfSaying('Ferritin 48 ng/mL');
  const patient = await phoneSignedInAs(browser, LOGINS.mother.email);
  await tap(patient, 'Records');
  await tap(patient, 'Patient ID code');
  const code = await patient.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).textContent();

  const staff = await phoneSignedInAs(browser, LOGINS.staff.email);
  await tap(staff, 'Records');
  await tap(staff, 'Publish');
  await type(staff, 'Patient ID code', code.toLowerCase());
  await tap(staff, /Birth date/);
  await pick(staff, '1992-11-21');
  await tap(staff, 'Find patient');
  await type(staff, 'Title', 'Iron studies');
  await pickFiles(staff, /Choose a PDF/, { 'iron.pdf': report });
  await tap(staff, 'Publish to Nora');
  await tap(staff, 'Done');

  await tap(patient, 'Back');
  await tap(patient, /Iron studies/);
  await expect(patient.getByText('Page 1 of 1')).toBeVisible();
  const [download] = await Promise.all([patient.waitForEvent('download'), tap(patient, 'Download')]);

  expect(await readFile(await download.path())).toEqual(report);
});

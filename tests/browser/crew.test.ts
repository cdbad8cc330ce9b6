import { expect, test } from '@playwright/test';
import { completeProfile, tap, type } from '@/dev/browser/phone';
import { LOGINS } from '@/dev/logins';
import { phoneSignedInAs } from '../support/browser';

test('a crew goes on duty and takes a request, and the patient watches it arrive', async ({ browser }) => {
  const crew = await phoneSignedInAs(browser, LOGINS.crew.email);
  await tap(crew, 'On duty');
  await crew.getByText('Sharing your position', { exact: true }).waitFor();
  const patient = await phoneSignedInAs(browser, 'needs-an-ambulance@example.org');
  await completeProfile(patient);
  await tap(patient, 'Ambulance');
  await type(patient, 'Note for the crew', 'Second floor, blue door');
  await tap(patient, 'Send request');

  await tap(crew, 'Accept');
  await tap(crew, 'We are en route');
  await tap(crew, 'We are on scene');

  await expect(patient.getByRole('heading', { name: 'The crew is here' })).toBeVisible();
});

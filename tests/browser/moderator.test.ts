import { expect, test } from '@playwright/test';
import { tap } from '@/dev/browser/phone';
import { LOGINS } from '@/dev/logins';
import { phoneSignedInAs } from '../support/browser';

test('a patient reports a comment, a moderator hides it, and it leaves the toilet’s page', async ({ browser }) => {
  const patient = await phoneSignedInAs(browser, LOGINS.chronic.email);
  await tap(patient, 'Toilets');
  await tap(patient, /Clinic annexe.*110 m/);
  await tap(patient, 'Report what Camila wrote');
  await tap(patient, 'Not true');
  await tap(patient, 'Send report');
  await expect(patient.getByText('Thank you. A moderator will look at it.')).toBeVisible();

  const moderator = await phoneSignedInAs(browser, LOGINS.moderator.email);
  await tap(moderator, /Reported items/);
  await tap(moderator, 'Hide: Toilet comment, Clinic annexe');
  await tap(moderator, 'Hide it');
  await tap(moderator, 'Back');
  await tap(moderator, /Moderation log/);
  await expect(moderator.getByText('A comment on “Clinic annexe”')).toBeVisible();

  await patient.reload();

  await expect(patient.getByText('2 ratings', { exact: true })).toBeVisible();
  await expect(patient.getByText('Camila')).toBeHidden();
});

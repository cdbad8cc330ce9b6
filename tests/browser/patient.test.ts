import { expect, test } from '@playwright/test';
import { completeProfile, control, tap, type } from '@/dev/browser/phone';
import { phoneSignedInAs } from '../support/browser';

test('a new patient signs up and, offline, is warned about an oxygen of 88', async ({ browser }) => {
  const page = await phoneSignedInAs(browser, 'first-visit@example.org');
  await completeProfile(page);
  await tap(page, 'Add a reading');
  await page.context().setOffline(true);

  await tap(page, 'Oxygen');
  await type(page, 'Oxygen', '88');
  await tap(page, 'Save reading');

  await expect(control(page, 'Call ambulance')).toBeVisible();
});

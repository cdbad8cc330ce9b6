import { expect, test } from '@playwright/test';
import { control, pick, tap, type } from '@/dev/browser/phone';
import { phoneSignedInAs } from '../support/browser';

test('a new patient signs up and, offline, is warned about an oxygen of 88', async ({ browser }) => {
  const page = await phoneSignedInAs(browser, 'first-visit@example.org');
  await type(page, 'Full name', 'Sofía Ramos');
  await tap(page, /Birth date/);
  await pick(page, '1990-05-01');
  await tap(page, 'Female');
  await tap(page, 'Continue');
  await tap(page, 'Add a reading');
  await page.context().setOffline(true);

  await tap(page, 'Oxygen');
  await type(page, 'Oxygen', '88');
  await tap(page, 'Save reading');

  await expect(control(page, 'Call ambulance')).toBeVisible();
});

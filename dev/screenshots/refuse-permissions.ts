import type { Page } from '@playwright/test';
import { REFUSING_KEY } from '../preview/keys';

/** Lasts as long as the phone, so it is for a shot that has one of its own. */
export async function refusePermissions(page: Page): Promise<void> {
  await page.evaluate(`sessionStorage.setItem('${REFUSING_KEY}', 'yes')`);
  await page.reload();
}

import type { Page } from '@playwright/test';
import { PHONE_SIZE } from '../browser/phone';
import { accessibilityFaults, overflowFaults } from './faults';

const SMALL_PHONE = { width: 320, height: 568 };
const TALLEST = 2000;
const SETTLE_MS = 250;

async function settle(page: Page): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading', exact: true }).first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
}

function hiddenHeight(page: Page): Promise<number> {
  return page.locator('main div').evaluateAll((all) => {
    const scrolling = all.filter(
      (one) => getComputedStyle(one).overflowY === 'auto' && !one.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrolling.map((one) => one.scrollHeight - one.clientHeight));
  });
}

/** Pictures the screen light, dark, on a small phone and at its whole length, and answers with its faults. */
export async function capture(page: Page, pathStem: string): Promise<string[]> {
  async function save(view: string): Promise<void> {
    await settle(page);
    await page.screenshot({ path: `${pathStem}.${view}.png` });
  }

  const faults: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await save(colorScheme);
    faults.push(...(await accessibilityFaults(page)));
  }
  await page.setViewportSize({
    ...PHONE_SIZE,
    height: Math.min(TALLEST, PHONE_SIZE.height + (await hiddenHeight(page))),
  });
  await save('whole');
  faults.push(...(await overflowFaults(page)));

  await page.setViewportSize(SMALL_PHONE);
  await save('small');
  faults.push(...(await overflowFaults(page)));
  await page.setViewportSize(PHONE_SIZE);
  return faults;
}

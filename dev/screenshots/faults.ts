import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Every rule still runs. Axe only leaves out describing each element that passed.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} in ${nodes[0]?.html.slice(0, 200)}`);
}

/** Words that run past a side of the screen, unless they are in a strip that scrolls sideways or on a map. */
export function overflowFaults(page: Page): Promise<string[]> {
  return page.locator('main [dir="auto"]:visible').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        if (left >= -1 && right <= innerWidth + 1) return false;
        for (let holder = text.parentElement; holder; holder = holder.parentElement) {
          if (getComputedStyle(holder).overflowX === 'auto' || holder.matches('[aria-hidden="true"], [data-map]'))
            return false;
        }
        return true;
      })
      .map((text) => `runs off the screen: "${text.textContent}"`),
  );
}

/** Collects a page's console errors. A refused or failed request is the server's answer, not a fault of the screen. */
export function collectConsoleFaults(page: Page, faults: string[]): void {
  page.on('pageerror', (error) => faults.push(`uncaught: ${error.message}`));
  page.on('console', (message) => {
    const isFault = message.type() === 'error' && !message.text().startsWith('Failed to load resource');
    if (isFault) faults.push(`console: ${message.text().slice(0, 500)}`);
  });
}

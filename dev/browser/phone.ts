import type { Browser, Locator, Page } from '@playwright/test';
import { TEST_CODE } from '../logins';
import { API_URL_KEY } from '../preview/keys';
import type { Stage } from './stage';

export const PHONE_SIZE = { width: 390, height: 844 };

/** A browser tab that is a new phone, on the welcome screen. */
export async function openPhone(browser: Browser, { previewUrl, apiUrl }: Stage): Promise<Page> {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONE_SIZE,
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  await context.addInitScript(`if (location.host) sessionStorage.setItem('${API_URL_KEY}', '${apiUrl}')`);
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

/** A control on the screen in front, by its name: the whole name for a string, part of it for a pattern. */
export function control(page: Page, name: string | RegExp): Locator {
  const roles = ['radio', 'tab', 'checkbox', 'switch'] as const;
  const named = { name, exact: true };
  return roles.reduce((found, role) => found.or(page.getByRole(role, named)), page.getByRole('button', named)).first();
}

export function tap(page: Page, name: string | RegExp): Promise<void> {
  return control(page, name).click();
}

export function type(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Answers the date or time picker that is open, with `YYYY-MM-DD` or `HH:mm`. */
export async function pick(page: Page, value: string): Promise<void> {
  await page.getByLabel('Picker').fill(value);
  await tap(page, 'Done');
}

export async function askForCode(page: Page, email: string): Promise<void> {
  await tap(page, 'Continue with e-mail');
  await type(page, 'E-mail address', email);
  await tap(page, 'Send me a code');
}

export async function signIn(page: Page, email: string): Promise<void> {
  await askForCode(page, email);
  await type(page, 'Six-digit code', TEST_CODE);
  await page.waitForURL(({ pathname }) => !['/', '/welcome', '/sign-in'].includes(pathname));
}

export async function completeProfile(page: Page): Promise<void> {
  await type(page, 'Full name', 'Sofía Ramos');
  await tap(page, /Birth date/);
  await pick(page, '1990-05-01');
  await tap(page, 'Female');
  await tap(page, 'Continue');
  await page.waitForURL('/home');
}

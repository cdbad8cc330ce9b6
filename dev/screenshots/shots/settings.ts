import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { control, tap, type } from '../../browser/phone';
import { demoId } from '../../demo/demo';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

const WRITE_MS = 500;

const phones = (): object => ({
  nextCursor: null,
  items: ['iPhone 15', 'Galaxy A54', 'iPad mini'].map((phoneName, place) => ({
    id: demoId(phoneName),
    phoneName,
    createdAt: subDays(new Date(), 12 + place * 70).toISOString(),
    lastUsedAt: subDays(new Date(), place * 9).toISOString(),
    isCurrent: place === 0,
  })),
});

async function turnLockOn(page: Page): Promise<void> {
  page.once('dialog', (dialog) => void dialog.accept());
  await tap(page, 'Lock Halewise');
  await control(page, 'At once').waitFor();
}

async function restartLocked(page: Page): Promise<void> {
  await turnLockOn(page);
  await page.waitForTimeout(WRITE_MS);
  await page.reload();
  await control(page, 'Unlock').waitFor();
}

async function prepareExport(page: Page): Promise<void> {
  await tap(page, 'Prepare my export');
  await control(page, 'Save a copy').waitFor();
}

async function startTypingDeletionCode(page: Page): Promise<void> {
  await tap(page, 'Send a code to confirm');
  await type(page, 'Six-digit code', '4829');
}

export const shots: Shot[] = [
  { name: 'patient', as: 'pregnant', path: '/settings' },
  { name: 'staff', as: 'staff', path: '/settings' },
  { name: 'profile', as: 'pregnant', path: '/settings/profile' },
  { name: 'units', as: 'pregnant', path: '/settings/units' },
  { name: 'appearance', as: 'pregnant', path: '/settings', act: (page) => tap(page, /Appearance/) },
  { name: 'sign-out', as: 'pregnant', path: '/settings', act: (page) => tap(page, 'Sign out') },
  {
    name: 'phones',
    as: 'new patient',
    path: '/settings',
    act: openStaged('/settings/phones', { '/me/phones': phones }),
  },
  { name: 'privacy', as: 'pregnant', path: '/settings/privacy' },
  { name: 'about', as: 'pregnant', path: '/settings/about' },
  { name: 'app-lock', as: 'new patient', path: '/settings/app-lock', act: turnLockOn },
  { name: 'locked', as: 'new patient', path: '/settings/app-lock', act: restartLocked },
  { name: 'export', as: 'chronic', path: '/settings/export' },
  { name: 'export-ready', as: 'chronic', path: '/settings/export', act: prepareExport },
  { name: 'delete', as: 'chronic', path: '/settings/delete-account' },
  { name: 'delete-staff', as: 'staff', path: '/settings/delete-account' },
  { name: 'delete-code', as: 'chronic', path: '/settings/delete-account', act: startTypingDeletionCode },
];

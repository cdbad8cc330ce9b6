import type { Page } from '@playwright/test';
import { pickFiles } from '../../browser/files';
import { tap, type } from '../../browser/phone';
import type { Shot } from '../shot';

const OTHER_APPS_FILE =
  'Date,Time,Sys,Dia,Pul\n04 Mar 2026,14:20,138,79,59\n05 Mar 2026,08:05,312,81,64\nsoon,08:10,131,80,61';

async function typePressure(page: Page, upper: string, lower: string): Promise<void> {
  await type(page, 'Upper (systolic)', upper);
  await type(page, 'Lower (diastolic)', lower);
}

async function saveOxygenOf88(page: Page): Promise<void> {
  await tap(page, 'Add a reading');
  await tap(page, 'Oxygen');
  await type(page, 'Oxygen', '88');
  await tap(page, 'Save reading');
}

function chooseCsv(page: Page, text: string): Promise<void> {
  return pickFiles(page, 'Choose a file', { 'export.csv': Buffer.from(text) });
}

async function typeThreeVitals(page: Page): Promise<void> {
  await tap(page, 'Add a reading');
  await typePressure(page, '152', '94');
  for (const [vital, value] of Object.entries({ Oxygen: '97', Temperature: '101.2' })) {
    await tap(page, vital);
    await type(page, vital, value);
  }
  await tap(page, '°F');
}

async function takeFullSet(page: Page): Promise<void> {
  await tap(page, 'Yes, as usual');
  for (const step of [
    { Breathing: '22' },
    { Oxygen: '95' },
    { 'Upper (systolic)': '108', 'Lower (diastolic)': '70' },
    { 'Heart rate': '98' },
    { Temperature: '37.6' },
  ]) {
    for (const [label, value] of Object.entries(step)) await type(page, label, value);
    await tap(page, 'Next');
  }
}

export const shots: Shot[] = [
  { name: 'overview', as: 'pregnant', path: '/vitals' },
  { name: 'overview-empty', as: 'empty', path: '/vitals' },
  { name: 'pressure', as: 'pregnant', path: '/vitals/history/bp' },
  { name: 'pressure-all', as: 'chronic', path: '/vitals/history/bp', act: (page) => tap(page, 'All') },
  { name: 'glucose', as: 'pregnant', path: '/vitals/history/glucose' },
  { name: 'history-empty', as: 'empty', path: '/vitals/history/temp' },
  { name: 'past-alerts', as: 'chronic', path: '/vitals/alerts' },
  { name: 'past-alerts-empty', as: 'empty', path: '/vitals/alerts' },
  { name: 'past-alert', as: 'chronic', path: '/vitals/alerts', act: (page) => tap(page, /mmHg.*High/) },
  { name: 'reading', as: 'pregnant', path: '/vitals/history/glucose', act: (page) => tap(page, /fasting/) },
  {
    name: 'edit',
    as: 'pregnant',
    path: '/vitals/history/glucose',
    act: (page) => tap(page, /fasting/).then(() => tap(page, 'Edit')),
  },
  { name: 'thresholds', as: 'pregnant', path: '/thresholds' },
  { name: 'threshold', as: 'pregnant', path: '/thresholds/glucose', act: (page) => type(page, 'Warn above', '10') },
  { name: 'reminders', as: 'empty', path: '/vitals/reminders', act: (page) => tap(page, 'Add a reminder') },
  { name: 'share', as: 'pregnant', path: '/vitals', act: (page) => tap(page, 'Share or import') },
  { name: 'report', as: 'chronic', path: '/vitals/report' },
  { name: 'import', as: 'empty', path: '/vitals/import' },
  { name: 'unwell', as: 'pregnant', path: '/vitals/check' },
  {
    name: 'unwell-step',
    as: 'empty',
    path: '/vitals/check',
    act: (page) => tap(page, 'Yes, as usual').then(() => tap(page, /can’t measure/)),
  },
  { name: 'unwell-result', as: 'new patient', path: '/vitals/check', act: takeFullSet },
  { name: 'critical', as: 'new patient', path: '/home', act: saveOxygenOf88 },
  {
    name: 'critical-offline-on-home',
    as: 'new patient',
    path: '/home',
    async act(page) {
      await page.context().setOffline(true);
      await saveOxygenOf88(page);
      await page.getByText('While you wait').waitFor();
      await tap(page, 'Back');
    },
  },
  {
    name: 'unsent',
    as: 'new patient',
    path: '/home',
    async act(page) {
      await page.context().setOffline(true);
      await tap(page, 'Add a reading');
      await typePressure(page, '124', '79');
      await tap(page, 'Save reading');
      await tap(page, /1 entry waiting/);
    },
  },
  {
    name: 'add',
    as: 'pregnant',
    path: '/vitals/add',
    async act(page) {
      await tap(page, 'Seated');
      await tap(page, 'Left arm');
      await type(page, 'Pulse', '72');
      await typePressure(page, '124', '79');
    },
  },
  {
    name: 'add-swapped',
    as: 'empty',
    path: '/vitals/add',
    act: (page) => typePressure(page, '80', '120').then(() => tap(page, 'Save reading')),
  },
  { name: 'add-several', as: 'empty', path: '/home', act: typeThreeVitals },
  {
    name: 'two-alerts-on-home',
    as: 'new patient',
    path: '/home',
    async act(page) {
      await typeThreeVitals(page);
      await tap(page, 'Save 3 readings');
      await page.getByText('This reading').waitFor();
      await tap(page, 'Back');
    },
  },
  { name: 'import-preview', as: 'empty', path: '/vitals/import', act: (page) => chooseCsv(page, OTHER_APPS_FILE) },
  {
    name: 'import-question',
    as: 'empty',
    path: '/vitals/import',
    act: (page) => chooseCsv(page, 'Date,Pulse\n03/04/2026,59'),
  },
  {
    name: 'import-refused',
    as: 'empty',
    path: '/vitals/import',
    act: (page) => chooseCsv(page, 'Date,Weight\n2026-03-04,70'),
  },
  {
    name: 'raised-in-pregnancy',
    as: 'pregnant',
    path: '/vitals/add',
    act: (page) => typePressure(page, '144', '92').then(() => tap(page, 'Save reading')),
  },
];

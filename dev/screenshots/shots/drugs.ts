import type { FullLabel } from '@halewise/core/drugs/drug';
import type { Page } from '@playwright/test';
import { control, tap, type } from '../../browser/phone';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

/** The demo imports no labels, so this one is made up. */
const LABEL: FullLabel = {
  setId: '00000000-0000-4000-8000-000000000000',
  productName: 'Ibuprofen Tablets',
  effectiveDate: '2026-03-02',
  sections: [
    { title: 'Active ingredients', text: 'Each tablet holds 200 mg of ibuprofen.' },
    { title: 'Indications and usage', text: 'For a short time, against everyday aches and to bring down a fever.' },
    { title: 'Dosage and administration', text: 'Take the smallest amount that helps.' },
    { title: 'Warnings', text: 'It can make the stomach bleed.' },
    { title: 'Pregnancy or breastfeeding', text: 'Get advice first.' },
  ],
};

async function search(page: Page, text: string, found: RegExp): Promise<void> {
  await type(page, 'Medicine or brand name', text);
  await control(page, found).waitFor();
}

async function check(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    const match = new RegExp(`^${name} .*By mouth`);
    await tap(page, 'Add a medicine');
    await search(page, name, match);
    await tap(page, match);
  }
  await page.getByText('What to do').first().waitFor();
}

async function addFromDirectory(page: Page, name: string, dose: string): Promise<void> {
  const match = new RegExp(`^${name} .*By mouth`);
  await tap(page, 'Search the drug directory');
  await search(page, name, match);
  await tap(page, match);
  await tap(page, 'Add to my meds');
  await type(page, 'Dose', dose);
  await tap(page, 'Save reminder');
}

async function nameInForm(page: Page, text: string, shown: RegExp): Promise<void> {
  await type(page, 'Medicine', text);
  await page.getByText(shown).first().waitFor();
}

async function findPairs(page: Page): Promise<void> {
  await type(page, 'Find an ingredient', 'warfarin');
  await type(page, 'Together with (optional)', 'ci');
  await control(page, /^Ciprofloxacin/).waitFor();
}

export const shots: Shot[] = [
  { name: 'directory', as: 'chronic', path: '/drugs' },
  { name: 'search', as: 'chronic', path: '/drugs', act: (page) => search(page, 'para', /^Paracetamol/i) },
  { name: 'misspelt', as: 'chronic', path: '/drugs', act: (page) => search(page, 'amoxicilan', /^Amoxicillin/) },
  { name: 'category', as: 'chronic', path: '/drugs/categories/breathing' },
  { name: 'own-drug', as: 'chronic', path: '/drugs/ibuprofen' },
  { name: 'boxed-warning', as: 'pregnant', path: '/drugs/methotrexate' },
  { name: 'jump', as: 'mother', path: '/drugs/warfarin', act: (page) => tap(page, 'Interactions') },
  { name: 'allergy', as: 'chronic', path: '/drugs/amoxicillin', act: (page) => tap(page, 'What to do') },
  {
    name: 'full-label',
    as: 'chronic',
    path: '/drugs',
    async act(page, apiUrl) {
      await openStaged('/drugs/ibuprofen/label', { '/drugs/ibuprofen/label': () => LABEL })?.(page, apiUrl);
      await tap(page, 'Indications and usage');
    },
  },
  {
    name: 'first-warning',
    as: 'new patient',
    path: '/medicines',
    async act(page) {
      await addFromDirectory(page, 'Warfarin', '5 mg');
      await addFromDirectory(page, 'Advil', '200 mg');
      await control(page, 'I have read this').waitFor();
    },
  },
  { name: 'checker-empty', as: 'chronic', path: '/interactions' },
  {
    name: 'checker',
    as: 'mother',
    path: '/interactions',
    act: (page) => check(page, ['Warfarin', 'Advil', 'Loratadine']),
  },
  { name: 'doubled', as: 'mother', path: '/interactions', act: (page) => check(page, ['Zocor', 'Simvastatin']) },
  { name: 'picker', as: 'chronic', path: '/interactions', act: (page) => tap(page, 'Add a medicine') },
  { name: 'findings', as: 'chronic', path: '/medicines?view=interactions' },
  { name: 'no-findings', as: 'pregnant', path: '/medicines?view=interactions' },
  {
    name: 'suggestions',
    as: 'chronic',
    path: '/reminders/new',
    act: (page) => nameInForm(page, 'clar', /^Clarithromycin/),
  },
  {
    name: 'weekly',
    as: 'mother',
    path: '/reminders/new?drugId=methotrexate&name=Methotrexate',
    act: (page) => control(page, 'Make it weekly').waitFor(),
  },
  {
    name: 'not-yet-checked',
    as: 'new patient',
    path: '/reminders/new',
    async act(page) {
      await page.route('**/medicine-reviews', (route) => route.abort());
      await nameInForm(page, 'Advil', /^Not yet checked/);
      await type(page, 'Dose', '200 mg');
      await tap(page, 'Save reminder');
      await tap(page, 'Interactions');
    },
  },
  { name: 'health-profile', as: 'pregnant', path: '/health-profile' },
  { name: 'add-allergy', as: 'mother', path: '/health-profile', act: (page) => tap(page, /^Add an allergy/) },
  { name: 'pairs', as: 'moderator', path: '/moderator/interactions', act: findPairs },
  { name: 'pair', as: 'moderator', path: '/moderator/interactions/pair?drugA=ibuprofen&drugB=warfarin' },
  { name: 'new-pair', as: 'moderator', path: '/moderator/interactions/new', act: (page) => tap(page, 'Save pair') },
  { name: 'find-drug', as: 'moderator', path: '/moderator/drugs' },
  { name: 'drug-text', as: 'moderator', path: '/moderator/drugs/ibuprofen' },
  { name: 'correction', as: 'moderator', path: '/moderator/drugs/ibuprofen/dosage' },
];

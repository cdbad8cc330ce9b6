import type { Page } from '@playwright/test';
import { pdfSaying, pickFiles } from '../../browser/files';
import { control, tap, type } from '../../browser/phone';
import { refusePermissions } from '../refuse-permissions';
import type { Shot } from '../shot';

const tapThrough =
  (...names: RegExp[]) =>
  async (page: Page) => {
    for (const name of ['My documents', ...names]) await tap(page, name);
  };

async function addTwoLetters(page: Page): Promise<void> {
  await tapThrough(/Add a document/)(page);
  await type(page, 'Title', 'Letters from the cardiology clinic');
  await pickFiles(page, 'Files', { 'March.pdf': await pdfSaying('March'), 'June.pdf': await pdfSaying('June') });
  await control(page, 'Remove June.pdf').waitFor();
  await tap(page, 'Save document');
}

export const shots: Shot[] = [
  { name: 'list', as: 'chronic', path: '/records', act: tapThrough() },
  { name: 'list-empty', as: 'empty', path: '/records', act: tapThrough() },
  { name: 'document', as: 'chronic', path: '/records', act: tapThrough(/Metformin repeat/) },
  { name: 'edit', as: 'chronic', path: '/records', act: tapThrough(/Metformin repeat/, /Edit document/) },
  { name: 'photo', as: 'chronic', path: '/records', act: tapThrough(/Metformin repeat/, /Open Prescription/) },
  {
    name: 'new',
    as: 'chronic',
    path: '/documents/new',
    async act(page) {
      await type(page, 'Title', 'Antibiotic for my chest');
      await pickFiles(page, 'Files', {
        'Screenshot.png': await page.screenshot(),
        'Pharmacy receipt.pdf': await pdfSaying('Receipt'),
        'Notes.txt': Buffer.from('Three a day'),
      });
      await page.getByText('Not added').waitFor();
    },
  },
  {
    name: 'camera-off',
    as: 'new patient',
    path: '/documents/new',
    act: (page) => refusePermissions(page).then(() => tap(page, 'Camera')),
  },
  {
    name: 'uploading',
    as: 'new patient',
    path: '/records',
    async act(page, apiUrl) {
      // The later route answers first: one file goes up, and the next one hangs.
      await page.route(`${apiUrl}/files*`, () => undefined);
      await page.route(`${apiUrl}/files*`, (route) => route.continue(), { times: 1 });
      await addTwoLetters(page);
      await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
    },
  },
  {
    name: 'several-files',
    as: 'new patient',
    path: '/records',
    async act(page) {
      await addTwoLetters(page);
      await tap(page, /Letters from/);
      await tap(page, 'Open March.pdf');
      await page.getByText(/^Page 1 of/).waitFor();
      await page.getByText('Document saved').waitFor({ state: 'hidden' });
    },
  },
];

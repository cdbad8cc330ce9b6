import type { Page } from '@playwright/test';
import { pdfSaying, pickFiles } from '../../browser/files';
import { tap, type } from '../../browser/phone';
import type { Shot } from '../shot';

const tapThrough =
  (...names: RegExp[]) =>
  async (page: Page) => {
    for (const name of ['My documents', ...names]) await tap(page, name);
  };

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
];

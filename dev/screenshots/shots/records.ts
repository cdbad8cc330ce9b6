import type { Page } from '@playwright/test';
import { pdfSaying, pickFiles } from '../../browser/files';
import { pick, tap, type } from '../../browser/phone';
import type { Shot } from '../shot';
import { signInOverApi } from '../sign-in-over-api';

const openPdf = (title: RegExp) => async (page: Page) => {
  await tap(page, title);
  await page.getByText(/^Page 1 of/).waitFor();
};

async function fillInvoice(page: Page, apiUrl: string): Promise<void> {
  const { user } = await signInOverApi(page, apiUrl, 'mother');
  await type(page, 'Patient ID code', user.patientCode);
  await tap(page, /Birth date/);
  await pick(page, user.birthDate ?? '');
  await tap(page, 'Find patient');
  await tap(page, 'Invoice');
  await type(page, 'Title', 'Postnatal check');
  await type(page, 'Amount', '1250');
  await type(page, 'Currency', 'UYU');
  await pickFiles(page, /Choose a PDF/, { 'Invoice 20417.pdf': await pdfSaying('Postnatal check') });
}

export const shots: Shot[] = [
  { name: 'list', as: 'chronic', path: '/records' },
  { name: 'list-empty', as: 'empty', path: '/records' },
  {
    name: 'search-offline',
    as: 'chronic',
    path: '/records',
    async act(page) {
      await tap(page, 'Lab reports');
      await page.context().setOffline(true);
      await tap(page, 'Search');
      await type(page, 'Title or facility', 'parque');
    },
  },
  { name: 'inbox', as: 'chronic', path: '/inbox' },
  { name: 'inbox-empty', as: 'new patient', path: '/inbox' },
  { name: 'report', as: 'chronic', path: '/records', act: openPdf(/Full blood count/) },
  { name: 'invoice', as: 'chronic', path: '/records', act: openPdf(/Cardiology visit/) },
  {
    name: 'download-failed',
    as: 'chronic',
    path: '/records',
    async act(page) {
      await page.route('**/files/*', (route) => route.abort());
      await tap(page, /Clotting time/);
    },
  },
  { name: 'patient-code', as: 'chronic', path: '/patient-code' },
  { name: 'look-ups', as: 'chronic', path: '/look-ups' },
  { name: 'staff-list', as: 'staff', path: '/staff/records' },
  { name: 'staff-invoice', as: 'staff', path: '/staff/records', act: (page) => tap(page, /Cardiology visit/) },
  {
    name: 'staff-file',
    as: 'staff',
    path: '/staff/records',
    act: (page) => tap(page, /Cardiology visit/).then(() => openPdf(/Open the PDF/)(page)),
  },
  { name: 'staff-find', as: 'staff', path: '/staff/publish' },
  { name: 'staff-scan', as: 'staff', path: '/staff/publish', act: (page) => tap(page, /Scan their QR code/) },
  { name: 'staff-form', as: 'staff', path: '/staff/publish', act: fillInvoice },
  {
    name: 'staff-published',
    as: 'staff',
    path: '/staff/publish',
    async act(page, apiUrl) {
      await fillInvoice(page, apiUrl);
      await tap(page, 'Publish to Nora');
      await page.getByRole('heading', { name: 'Published' }).waitFor();
    },
  },
  {
    name: 'staff-withdrawn',
    as: 'staff',
    path: '/staff/records',
    async act(page) {
      await tap(page, /Growth scan/);
      await tap(page, 'Withdraw this record');
      await type(page, 'Reason', 'Billed twice for the same scan.');
      await tap(page, 'Withdraw');
      await page.getByText(/^Withdrawn by/).waitFor();
    },
  },
  { name: 'withdrawn', as: 'pregnant', path: '/records', act: (page) => tap(page, /Growth scan/) },
];

import { formatPatientCode } from '@halewise/core/users/patient-code';
import { screen, waitFor } from '@testing-library/react-native';
import { testDevice } from '@/dev/stand-ins/test-device';
import { demoAccount, newPatient, nodeAdapter } from '@/tests/support/accounts';
import { openApp, pick, restartApp, returnAt, tap, type } from '@/tests/support/phone';
import { publishTo } from '@/tests/support/phone-records';

const INVOICE = { type: 'invoice', title: 'Ecografía', amount: 950, currency: 'UYU' };

async function givenRecord(path = '/records') {
  const account = await newPatient();
  return { ...(await publishTo(account)), ...(await openApp({ account, path })) };
}

async function readAndGoBack() {
  await tap(/Thyroid panel/);
  await screen.findByText('Page 1 of 1');
  await tap('Back');
}

describe('a patient', () => {
  test('sees "New" on a record until it is opened', async () => {
    await givenRecord();
    await screen.findByText('New');

    await readAndGoBack();

    await waitFor(() => expect(screen.queryByText('New')).not.toBeOnTheScreen());
  });

  test.each([
    ['a filter', () => tap('Invoices')],
    ['a search without accents', () => tap('Search').then(() => type('Title or facility', 'ECOGRAFIA'))],
  ])('narrows the list by %s', async (_how, narrow) => {
    const account = await newPatient();
    await Promise.all([publishTo(account), publishTo(account, INVOICE)]);
    await openApp({ account, path: '/records' });

    await narrow();

    expect(await screen.findByText(/Ecografía/)).toBeOnTheScreen();
    expect(screen.queryByText('Thyroid panel')).not.toBeOnTheScreen();
  });

  test('reads an opened record again offline', async () => {
    await givenRecord();
    await readAndGoBack();

    await restartApp({ path: '/records', isOnline: false });
    await tap(/Thyroid panel/);

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });

  test('has the records of every page offline', async () => {
    const account = await newPatient();
    await Promise.all([publishTo(account), publishTo(account, { ...INVOICE, issuedAt: '2024-01-09' })]);
    const onePerPage = (config) =>
      nodeAdapter(config.url === '/records' ? { ...config, params: { ...config.params, limit: 1 } } : config);
    await openApp({ account, path: '/records', device: testDevice(onePerPage) });
    await screen.findByText('Ecografía');

    await restartApp({ path: '/records', isOnline: false });

    expect(await screen.findByText('Ecografía')).toBeOnTheScreen();
  });

  test('is told that the list is a saved copy when the server fails', async () => {
    const answerRecords = jest.fn(nodeAdapter);
    const device = testDevice((config) => (config.url === '/records' ? answerRecords(config) : nodeAdapter(config)));
    await openApp({ path: '/records', device });
    await screen.findByText('No records yet');
    answerRecords.mockResolvedValue({ status: 500, data: {} });

    await returnAt(device, device.now());

    expect(await screen.findByText('This is the copy saved on your phone.')).toBeOnTheScreen();
  });

  test('is left no partial file by a failed download', async () => {
    const { device } = await givenRecord();
    device.files.cutsDownloadsShort.set(true);

    await tap(/Thyroid panel/);

    await screen.findByText('The file did not download');
    expect(device.files.held.size).toBe(0);
  });

  test('retries a failed download, and shares the whole file', async () => {
    const { device, content } = await givenRecord();
    device.files.cutsDownloadsShort.set(true);
    await tap(/Thyroid panel/);
    await screen.findByText('The file did not download');
    device.files.cutsDownloadsShort.set(false);

    await tap('Try again');
    await tap('Share');

    expect(device.files.shared).toMatchObject([{ content }]);
  });

  test('loses the copy of a record that is withdrawn', async () => {
    const { device, staff, record } = await givenRecord();
    await readAndGoBack();
    await staff.post(`/records/${record.id}/withdraw`, { reason: 'Wrong patient' });

    await restartApp({ path: '/records' });

    await screen.findByText('Withdrawn');
    await waitFor(() => expect(device.files.held.size).toBe(0));
  });

  test('reaches a new record from the bell', async () => {
    await givenRecord('/home');

    await tap('Inbox, 1 new');
    await tap(/Thyroid panel/);

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });

  test('sees who looked them up', async () => {
    await givenRecord('/look-ups');

    expect(await screen.findByText('Riverside Hospital')).toBeOnTheScreen();
  });

  test('has a renewed code offline', async () => {
    const { api } = await openApp({ path: '/patient-code' });
    await tap(/Get a new code/);
    await tap('Replace my code');
    await screen.findByText('You have a new code');
    const { patientCode } = (await api.get('/me')).data;

    await restartApp({ path: '/patient-code', isOnline: false });

    expect(await screen.findByText(formatPatientCode(patientCode))).toBeOnTheScreen();
  });
});

describe('staff', () => {
  async function openPublished(details?) {
    const { record } = await publishTo(await newPatient(), details);
    return openApp({ account: await demoAccount('staff'), path: `/staff/records/${record.id}` });
  }

  test('find a patient by scanning their code', async () => {
    const { user } = await newPatient({ name: 'Sofía Ramos' });
    await openApp({ account: await demoAccount('staff'), path: '/staff/publish' });

    await tap(/Scan their QR code/);
    await type('Scanner', user.patientCode);
    await tap(/Birth date/);
    await pick(user.birthDate);
    await tap('Find patient');

    expect(await screen.findByText('Sofía Ramos')).toBeOnTheScreen();
  });

  test('mark an invoice paid', async () => {
    await openPublished(INVOICE);

    await tap('Mark as paid');

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  test('withdraw a record with a reason', async () => {
    await openPublished();

    await tap('Withdraw this record');
    await type('Reason', 'Wrong patient');
    await tap('Withdraw');

    expect(await screen.findByText('Withdrawn by Carla Méndez')).toBeOnTheScreen();
  });

  test("keep no copy of a patient's file once they close it", async () => {
    const { device } = await openPublished();
    await tap(/Open the PDF/);
    await screen.findByText('Page 1 of 1');

    await tap('Back');

    await waitFor(() => expect(device.files.held.size).toBe(0));
  });
});

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { screen, waitFor } from '@testing-library/react-native';
import { newPatient } from '@/tests/support/accounts';
import { addToCheck, findDrug, openTaking } from '@/tests/support/drugs';
import { openApp, restartApp, setOnline, tap, type } from '@/tests/support/phone';

const IMPORT_TIMEOUT_MS = 120_000;

async function importLabel(record) {
  const file = join(process.env.TEST_FILES_DIR, `${randomUUID()}.json`);
  await writeFile(file, JSON.stringify({ results: [record] }));
  const env = { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL };
  await promisify(execFile)('npm', ['run', 'admin', '--', 'import-labels', file], { env });
}

async function waitUntilListed(name) {
  const { api } = await newPatient();
  await waitFor(async () => expect((await api.get(`/drugs?q=${name}`)).data.items).toMatchObject([{ name }]));
}

describe('the search', () => {
  test('offers a misspelt name only as a guess', async () => {
    await openApp({ path: '/drugs' });

    await type('Medicine or brand name', 'warfrin');

    expect(await screen.findByText('Did you mean')).toBeOnTheScreen();
    expect(screen.getByText('Warfarin')).toBeOnTheScreen();
  });

  test('remembers what was opened', async () => {
    await openApp({ path: '/drugs' });
    await findDrug('Nurofen');
    await screen.findByRole('heading', { name: 'Ibuprofen' });

    await restartApp({ path: '/drugs' });

    expect(await screen.findByRole('button', { name: 'Nurofen' })).toBeOnTheScreen();
  });

  test('browses by category', async () => {
    await openApp({ path: '/drugs' });

    await tap('Breathing');

    expect(await screen.findByText('Albuterol')).toBeOnTheScreen();
  });

  test('offline says that it failed, and not that nothing matches', async () => {
    const { device } = await openApp({ path: '/drugs' });
    await setOnline(device, false);

    await type('Medicine or brand name', 'warfarin');

    expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
  });
});

describe('a drug page', () => {
  test('puts the boxed warning before every other section', async () => {
    await openApp({ path: '/drugs/warfarin' });

    const [, firstSection] = await screen.findByText('Add to my meds').then(() => screen.getAllByRole('heading'));

    expect(firstSection).toHaveTextContent('Boxed warning');
  });

  test.each([
    ['warfarin', /summary of the US label\. No pharmacist has reviewed it/],
    ['ferrous-sulfate', /no usable US label/],
  ])('says where the text of %s comes from', async (id, origin) => {
    await openApp({ path: `/drugs/${id}` });

    expect(await screen.findByText(origin)).toBeOnTheScreen();
  });

  test('links to its label on DailyMed', async () => {
    const { device } = await openApp({ path: '/drugs/warfarin' });

    await tap('See the label on the DailyMed website');

    expect(device.browsed).toEqual([
      expect.stringMatching(/^https:\/\/dailymed\.nlm\.nih\.gov\/.*\?setid=[\da-f-]{36}$/),
    ]);
  });

  test('warns of an interaction with what the person takes', async () => {
    await openTaking(['Warfarin'], '/drugs/ibuprofen');

    expect(await screen.findByText('Major interaction with your Warfarin')).toBeOnTheScreen();
  });

  test('does not call the person’s own medicine a double of itself', async () => {
    await openTaking(['Advil'], '/drugs/ibuprofen');

    await screen.findByText('My reminder');

    expect(screen.queryByText(/Same ingredient/)).toBeNull();
  });

  test.each([
    ['Advil', 'Advil'],
    ['Warfarin', 'Ibuprofen'],
  ])('of ibuprofen, opened as %s, starts a reminder for %s with no dose', async (linked, filledIn) => {
    await openApp({ path: `/drugs/ibuprofen?name=${linked}` });

    await tap('Add to my meds');

    expect(await screen.findByDisplayValue(filledIn)).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  test('that does not exist says so', async () => {
    await openApp({ path: '/drugs/no-such-medicine' });

    expect(await screen.findByText('There is nothing here')).toBeOnTheScreen();
  });
});

describe('the checker', () => {
  test('lists every pair, worst first', async () => {
    await openApp({ path: '/interactions' });

    await addToCheck('Lisinopril', 'Ibuprofen', 'Warfarin');

    await screen.findByText('3 pairs, worst first');
    expect(screen.getAllByText(/ \+ /).map(({ props }) => props.children)).toEqual([
      'Ibuprofen + Warfarin',
      'Lisinopril + Ibuprofen',
      'Lisinopril + Warfarin',
    ]);
  });

  test('never shows an earlier verdict for a changed list', async () => {
    const { device } = await openApp({ path: '/interactions' });
    await addToCheck('Loratadine', 'Ibuprofen', 'Warfarin');
    await screen.findByText('3 pairs, worst first');
    await setOnline(device, false);

    await tap('Remove Loratadine');

    expect(screen.queryByText(/ \+ /)).toBeNull();
  });

  test('takes ten medicines and no more', async () => {
    const ten = 'Warfarin Aspirin Metformin Lisinopril Amlodipine Omeprazole Sertraline Digoxin Furosemide Loratadine';
    await openTaking(ten.split(' '), '/interactions');

    await tap(/^Add my medicines/);

    expect(await screen.findByText('45 pairs, worst first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a medicine' })).toBeNull();
  });
});

describe('an imported medicine', () => {
  const label = {
    set_id: randomUUID(),
    effective_time: '20250101',
    indications_and_usage: ['For testing.'],
    contraindications: ['Not for anyone.'],
    openfda: { substance_name: ['ZORBLATINE'], route: ['ORAL'] },
  };
  beforeAll(async () => {
    await importLabel(label);
    await waitUntilListed('Zorblatine');
  }, IMPORT_TIMEOUT_MS);

  test('could not be checked, which is not “none known”', async () => {
    await openApp({ path: '/interactions' });

    await addToCheck('Zorblatine', 'Warfarin');

    expect(await screen.findByText('Zorblatine could not be checked')).toBeOnTheScreen();
    expect(screen.queryByText(/None known/)).toBeNull();
  });

  test('has its full label', async () => {
    await openApp({ path: '/drugs' });
    await findDrug('Zorblatine');

    await tap(/^Full label/);
    await tap('Contraindications');

    expect(screen.getByText('Not for anyone.')).toBeOnTheScreen();
  });
});

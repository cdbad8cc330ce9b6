import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { newPatient } from '@/tests/support/accounts';
import { openApp, tap } from '@/tests/support/phone';

async function chooseFile(text, sizeBytes = text.length) {
  const app = await openApp({ path: '/vitals/import' });
  app.device.tableToPick.set({ name: 'export.csv', sizeBytes, readText: async () => text });
  await tap('Choose a file');
  return app;
}

async function patientWithNote(note) {
  const account = await newPatient();
  await account.api.post('/vitals', {
    id: randomUUID(),
    type: 'hr',
    value1: 120,
    unit: 'bpm',
    takenAt: new Date(),
    note,
  });
  return account;
}

test('a previewed file is added and reaches the server', async () => {
  const { api } = await chooseFile('Date,Time,Sys,Dia,Pul\n04 Mar 2026,14:20,138,79,59');

  await tap('Add 2 readings');

  const pressure = expect.objectContaining({ value1: 138, value2: 79, takenAt: '2026-03-04T14:20:00.000Z' });
  await waitFor(async () => expect((await api.get('/vitals')).data.items).toContainEqual(pressure));
});

test('an ambiguous date is read as the person says', async () => {
  await chooseFile('Date,Pulse\n03/04/2025,59');

  await tap(/The day comes first/);

  expect(await screen.findByText(/^(April 3, 2025|3 April 2025), /)).toBeOnTheScreen();
});

test('an unreadable row is listed with its reason', async () => {
  await chooseFile('Date,Pulse\n2026-03-04,59\n2026-03-05,7');

  expect(await screen.findByText('A pulse must be between 20 and 300 bpm.')).toBeOnTheScreen();
});

test('a file above 20 MB is refused', async () => {
  await chooseFile('', 21 * 1024 * 1024);

  expect(await screen.findByText(/It is larger than 20 MB/)).toBeOnTheScreen();
});

test('the spreadsheet export holds each reading', async () => {
  const { device } = await openApp({ account: await patientWithNote('after stairs'), path: '/vitals' });

  await tap('Share or import');
  await tap(/Export a spreadsheet/);

  expect(device.shared[0].content).toMatch(/,120,.*,warn,.*after stairs/);
});

test("markup in a note stays text in the doctor's report", async () => {
  const { device } = await openApp({ account: await patientWithNote('<b>dizzy</b>'), path: '/vitals/report' });

  await tap('Share the PDF');

  expect(device.shared[0].content).toContain('&lt;b&gt;dizzy&lt;/b&gt;');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { familyOn } from '@/tests/support/family';
import { goTo, newDevice, openApp, pick, tap, type } from '@/tests/support/phone';

async function savePressure(upper, lower) {
  await type('Upper (systolic)', upper);
  await type('Lower (diastolic)', lower);
  await tap('Save reading');
}

const onServer = async (api) => (await api.get('/vitals')).data.items;

test('from Home, a pressure takes two taps and its digits', async () => {
  await openApp();

  await tap('Add a reading');
  await savePressure('124', '79');

  expect(await screen.findByText('Reading saved. It is in range.')).toBeOnTheScreen();
});

test('a pulse typed with a pressure is a reading of its own', async () => {
  const { api } = await openApp({ path: '/vitals/add' });

  await type('Pulse', '72');
  await savePressure('124', '79');

  await waitFor(async () =>
    expect(await onServer(api)).toContainEqual(expect.objectContaining({ type: 'hr', value1: 72 })),
  );
});

test.each(['38,5', '38.5'])('a temperature of %s warns as 38.5 °C', async (typed) => {
  await openApp({ path: '/vitals/add?type=temp' });

  await type('Temperature', typed);
  await tap('Save reading');

  expect(await screen.findByText('Temperature is high: 38.5 °C')).toBeOnTheScreen();
});

test('14.0 mmol/L reads back as typed', async () => {
  await openApp({ path: '/vitals/add?type=glucose' });

  await tap('mmol/L');
  await type('Glucose', '14.0');
  await tap('Save reading');

  expect(await screen.findByText('Glucose is high: 14.0 mmol/L')).toBeOnTheScreen();
});

test('in the United States, 103.1 is read as °F and is critical', async () => {
  await openApp({ path: '/vitals/add?type=temp', device: Object.assign(newDevice(), { region: 'US' }) });

  await type('Temperature', '103.1');
  await tap('Save reading');

  expect(await screen.findByText('Your fever is dangerously high. Get care now.')).toBeOnTheScreen();
});

test('80/120 is saved only once it is mended to 120/80', async () => {
  const { api } = await openApp({ path: '/vitals/add' });
  await savePressure('80', '120');

  await tap('Use 120/80 mmHg');
  await tap('Save reading');

  await waitFor(async () => expect(await onServer(api)).toMatchObject([{ value1: 120, value2: 80 }]));
});

test('a critical reading is felt as well as seen', async () => {
  const { device } = await openApp({ path: '/vitals/add' });

  await savePressure('65', '40');

  expect(device.vibrations).toEqual(['alarm']);
});

test('a warning does not wait for the disk', async () => {
  const { device } = await openApp({ path: '/vitals/add' });
  device.isOnline.set(false);
  device.storage.setItem = () => new Promise(() => {});

  await savePressure('190', '100');

  expect(await screen.findByRole('button', { name: 'Call ambulance' })).toBeOnTheScreen();
});

test('a critical reading from long ago is marked, and offers no ambulance', async () => {
  await openApp({ path: '/vitals/add' });
  await tap(/^Time/);
  await pick('2026-03-04');
  await pick('08:00');

  await savePressure('190', '100');

  await screen.findByText('Blood pressure was critically high: 190/100');
  expect(screen.queryByRole('button', { name: 'Call ambulance' })).toBeNull();
});

test('fixing a typo judges the reading again', async () => {
  await openApp({ path: '/vitals/add' });
  await savePressure('210', '80');

  await tap('Fix a typo');
  await savePressure('120', '80');

  expect(await screen.findByText('In range')).toBeOnTheScreen();
});

test('adding a note to an alert raises no second alarm', async () => {
  const { device } = await openApp({ path: '/vitals/add' });
  await savePressure('210', '80');

  await tap('Fix a typo');
  await type('Note', 'After the stairs');
  await tap('Save reading');

  await screen.findByText('Saved');
  expect(device.vibrations).toEqual(['alarm']);
});

test('a deleted reading leaves the server', async () => {
  const { api } = await openApp({ path: '/vitals/add' });
  await savePressure('150', '80');
  await waitFor(async () => expect(await onServer(api)).toHaveLength(1));

  await tap('Fix a typo');
  await tap('Delete reading');
  await tap('Delete');

  await waitFor(async () => expect(await onServer(api)).toEqual([]));
});

test('going back asks before losing what was typed', async () => {
  await openApp({ path: '/vitals/add' });
  await type('Upper (systolic)', '124');

  await tap('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('going back asks too when what was typed is under another vital', async () => {
  await openApp({ path: '/vitals/add' });
  await type('Upper (systolic)', '124');
  await tap('Oxygen');

  await tap('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a reading typed under another vital is saved too', async () => {
  await openApp({ path: '/vitals/add?type=spo2' });
  await type('Oxygen', '88');
  await tap('Heart rate');
  await type('Heart rate', '72');

  await tap('Save 2 readings');

  expect(await screen.findByText('Your oxygen is dangerously low. Get help now.')).toBeOnTheScreen();
});

test('half a pressure under another vital is left out only after a question', async () => {
  await openApp({ path: '/vitals/add' });
  await type('Upper (systolic)', '124');
  await tap('Oxygen');
  await type('Oxygen', '97');

  await tap('Save reading');

  expect(await screen.findByText('Leave out blood pressure?')).toBeOnTheScreen();
});

describe('with a pulse of 64 in November and of 71 in December, in mid-January', () => {
  async function givenPulses(path) {
    const { add, open } = await familyOn('2027-01-14');
    const pulse = { type: 'hr', unit: 'bpm' };
    await add('/vitals', { ...pulse, value1: 64, takenAt: '2026-11-01T12:00:00.000Z' });
    const latest = await add('/vitals', { ...pulse, value1: 71, takenAt: '2026-12-20T12:00:00.000Z' });
    await open(path);
    return latest;
  }

  async function deleteReading() {
    await tap('Delete reading');
    await tap('Delete');
  }

  test('the history opens on a range that holds the latest', async () => {
    await givenPulses('/vitals/history/hr');

    expect(await screen.findByText('71 bpm')).toBeOnTheScreen();
  });

  test('touching the chart reads out the nearest one', async () => {
    await givenPulses('/vitals/history/hr');
    const chart = await screen.findByRole('img', { name: /^Chart of heart rate/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 190 } } });

    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 60 } });

    expect(await screen.findByText(/Nov.*\d:\d\d/)).toBeOnTheScreen();
  });

  test('deleting one returns to the list that it was opened from', async () => {
    await givenPulses('/vitals/history/hr');
    await tap(/^71 bpm/);
    await tap('Edit');

    await deleteReading();

    await waitFor(() => expect(screen).toHavePathname('/vitals/history/hr'));
  });

  test('deleting one whose form a link opened returns to the screen under it', async () => {
    const { id } = await givenPulses('/thresholds');
    await goTo(`/readings/${id}/edit`);

    await deleteReading();

    await waitFor(() => expect(screen).toHavePathname('/thresholds'));
  });
});

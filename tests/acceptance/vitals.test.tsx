import { screen, waitFor } from '@testing-library/react-native';
import { goTo, openApp, restartApp, setOnline, tap, type } from '../support/phone';

async function addOxygen(value) {
  await tap('Add a reading');
  await tap('Oxygen');
  await type('Oxygen', value);
  await tap('Save reading');
}

const readingsOnServer = async (api) => (await api.get('/vitals')).data.items;

describe('an oxygen reading of 88', () => {
  test('shows the red banner with the ambulance action', async () => {
    await openApp();

    await addOxygen('88');

    expect(await screen.findByText('Your oxygen is dangerously low. Get help now.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call ambulance' })).toBeOnTheScreen();
  });

  test('is stored as critical', async () => {
    const { api } = await openApp();

    await addOxygen('88');

    await waitFor(async () =>
      expect(await readingsOnServer(api)).toMatchObject([{ value1: 88, alertLevel: 'critical' }]),
    );
  });
});

describe('a vital added in airplane mode', () => {
  test('is saved on the phone', async () => {
    const { device } = await openApp();
    await setOnline(device, false);
    await addOxygen('97');
    await screen.findByText(/Reading saved/);

    await restartApp({ isOnline: false });
    await goTo('/vitals/history/spo2');

    expect(await screen.findByText(/waiting to sync/)).toBeOnTheScreen();
  });

  test('is synced on reconnect', async () => {
    const { device, api } = await openApp();
    await setOnline(device, false);
    await addOxygen('97');
    await screen.findByText(/Reading saved/);

    await setOnline(device, true);

    await waitFor(async () => expect(await readingsOnServer(api)).toMatchObject([{ value1: 97 }]));
  });
});

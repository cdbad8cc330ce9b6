import { vitalLog } from '@halewise/core/vitals/reading';
import { screen, waitFor } from '@testing-library/react-native';
import { TEST_CODE } from '@/dev/logins';
import { demoAccount, newPatient, signInAs } from '@/tests/support/accounts';
import { pressLast } from '@/tests/support/family';
import { goTo, openApp, setOnline, tap, type } from '@/tests/support/phone';

const WELCOME = 'Continue with e-mail';

describe('settings', () => {
  test.each([
    'Patient ID code',
    'Alert thresholds',
    'Emergency card',
    'Who looked me up',
    'Notifications',
    'Privacy in plain words',
    'About Halewise',
  ])('a patient can open "%s"', async (title) => {
    await openApp({ path: '/settings' });

    await tap(new RegExp(`^${title}`));

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each(['staff', 'crew', 'moderator'])('%s can export and delete, and has no health settings', async (login) => {
    await openApp({ account: await demoAccount(login), path: '/settings' });

    expect(screen.getByText('Export my data')).toBeOnTheScreen();
    expect(screen.getByText('Delete account')).toBeOnTheScreen();
    expect(screen.queryByText('Alert thresholds')).toBeNull();
  });

  test('another phone can be signed out from the list', async () => {
    const other = await newPatient();
    await openApp({ account: await signInAs(other.user.email), path: '/settings/phones' });
    await screen.findByText('Other phones');

    await pressLast('button', 'Sign out Unnamed phone');
    await tap('Sign it out');

    await screen.findByText('Unnamed phone is signed out');
    await expect(other.api.get('/me')).rejects.toThrow('401');
  });
});

describe('export', () => {
  test('the zip is saved under a readable name', async () => {
    const { device } = await openApp({ path: '/settings/export' });

    await tap('Prepare my export');
    await tap('Save a copy');

    const [{ name, content }] = device.files.saved;
    expect(name).toMatch(/^Halewise \d{4}-\d\d-\d\d\.zip$/);
    expect(content.includes('fhir-bundle.json')).toBe(true);
  });

  test("leaving the screen removes the app's own copy", async () => {
    const { device } = await openApp({ path: '/settings/export' });
    await tap('Prepare my export');
    await screen.findByText('Your export is ready');

    await tap('Back');

    await waitFor(() => expect(device.files.held.size).toBe(0));
  });

  test('it warns first when an entry is unsent', async () => {
    const { device, services } = await openApp();
    await setOnline(device, false);
    const pulse = { type: 'hr', value1: 70, unit: 'bpm', takenAt: device.now().toISOString(), alertLevel: 'none' };
    await services.logs.save(vitalLog, { id: device.randomId(), ...pulse });
    await goTo('/settings/export');

    await tap('Prepare my export');

    expect(await screen.findByText('Export without 1 unsent entry?')).toBeOnTheScreen();
  });

  test('a download that is cut short keeps nothing and offers a retry', async () => {
    const { device } = await openApp({ path: '/settings/export' });
    device.files.cutsDownloadsShort.set(true);

    await tap('Prepare my export');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(device.files.held.size).toBe(0);
  });
});

describe('deleting the account', () => {
  async function deleteWith(code) {
    const app = await openApp({ path: '/settings/delete-account' });
    await tap('Send a code to confirm');
    await type('Six-digit code', code);
    await tap('Delete my account for good');
    return app;
  }

  test('the mailed code ends the sign-in and wipes the phone', async () => {
    const { api, services } = await deleteWith(TEST_CODE);

    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
    expect(services.store.getState().session.user).toBeNull();
    await expect(api.get('/me')).rejects.toThrow('401');
  });

  test('a wrong code says so and leaves the person signed in', async () => {
    const { services } = await deleteWith('000000');

    expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
    expect(services.store.getState().session.isExpired).toBe(false);
  });
});

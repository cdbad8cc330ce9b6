import { act, screen, waitFor } from '@testing-library/react-native';
import { goTo, openApp, restartApp, returnAt, tap, type } from '@/tests/support/phone';

const LOCKED = 'Halewise is locked';

/** The lock is on, and whoever holds the phone from here on fails its prompt. */
async function givenLockOn() {
  const app = await openApp({ path: '/settings/app-lock' });
  await tap('Lock Halewise');
  await screen.findByRole('switch', { checked: true });
  app.device.lock.outcome.set('failed');
  return app;
}

async function leaveFor(device, seconds) {
  await act(async () => device.isInFront.set(false));
  await returnAt(device, new Date(device.now().getTime() + seconds * 1000));
}

test('a locked app starts with nothing but unlocking and the emergency call', async () => {
  await givenLockOn();

  await restartApp();

  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Unlock',
    expect.stringMatching(/^Phone/),
  ]);
});

test('the emergency call works while the app is locked', async () => {
  const { device } = await givenLockOn();
  await leaveFor(device, 120);

  await tap('Phone 911');

  expect(device.dialled).toEqual(['911']);
});

test('the app is hidden in the switcher, and covered as soon as it is left', async () => {
  const { device } = await givenLockOn();

  await act(async () => device.isInFront.set(false));

  expect(device.lock.isHiddenInSwitcher.get()).toBe(true);
  expect(screen.queryByText('App lock')).toBeNull();
});

test('a short absence needs no unlocking', async () => {
  const { device } = await givenLockOn();

  await leaveFor(device, 20);

  expect(screen.getByText('App lock')).toBeOnTheScreen();
});

test.each([
  ['At once', 1],
  ['After 5 minutes', 301],
  ['After 5 minutes', -3600],
])('set to "%s", it locks when the clock has moved by %i seconds', async (choice, seconds) => {
  const { device } = await givenLockOn();
  await tap(choice);

  await leaveFor(device, seconds);

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('unlocking returns to what was being typed', async () => {
  const { device } = await givenLockOn();
  await goTo('/settings/profile');
  await type('Full name', 'Ana Half-Typed');
  await leaveFor(device, 120);

  device.lock.outcome.set('passed');
  await tap('Unlock');

  expect(await screen.findByDisplayValue('Ana Half-Typed')).toBeOnTheScreen();
});

test('someone who fails the prompt cannot turn the lock off', async () => {
  await givenLockOn();

  await tap('Lock Halewise');

  expect(screen.getByRole('switch')).toBeChecked();
});

test('a phone without a passcode is told to set one', async () => {
  const { device } = await openApp({ path: '/settings/app-lock' });
  device.lock.outcome.set('no passcode');

  await tap('Lock Halewise');

  expect(await screen.findByText('This phone has no screen lock')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("removing the phone's passcode does not shut its owner out", async () => {
  const { device } = await givenLockOn();
  device.lock.outcome.set('no passcode');

  await leaveFor(device, 120);

  await waitFor(() => expect(screen.getByText('App lock')).toBeOnTheScreen());
});

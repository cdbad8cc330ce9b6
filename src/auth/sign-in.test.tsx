import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_CODE } from '@/dev/logins';
import { demoAccount, newAddress, newPatient } from '@/tests/support/accounts';
import { goTo, openApp, pick, restartApp, returnAt, setOnline, tap, type } from '@/tests/support/phone';

async function askForCode(email) {
  await type('E-mail address', email);
  await tap('Send me a code');
}

async function signIn(email, code = TEST_CODE) {
  await askForCode(email);
  await type('Six-digit code', code);
}

/** Ana has an unsent pulse of 71, and her sign-in has lapsed. */
async function givenLapsedSignIn() {
  const { device, account } = await openApp({ path: '/vitals/add?type=hr' });
  await setOnline(device, false);
  await type('Heart rate', '71');
  await tap('Save reading');
  await screen.findByText(/Reading saved/);
  await act(() => device.secureStore.remove('token'));
  await restartApp();
  await tap('Sign in');
  return account;
}

test('a new patient completes a profile and arrives at Home', async () => {
  await openApp({ account: null });
  await tap('Continue with e-mail');
  await signIn(newAddress());

  await type('Full name', 'Sofía Ramos');
  await tap(/Birth date/);
  await pick('1990-05-01');
  await tap('Female');
  await tap('Continue');

  expect(await screen.findByText('Add your first record')).toBeOnTheScreen();
});

test('a pasted code may hold words and spaces', async () => {
  await openApp({ account: null, path: '/sign-in' });

  await signIn(newAddress(), 'Your code is 123 456');

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

test('an account that has no profile yet can reach its deletion', async () => {
  await openApp({ account: null, path: '/sign-in' });
  await signIn(newAddress());

  await tap(/^Delete/);

  await waitFor(() => expect(screen).toHavePathname('/settings/delete-account'));
});

test('a wrong code shows the error', async () => {
  await openApp({ account: null, path: '/sign-in' });

  await signIn(newAddress(), '000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

test('a digit typed after a wrong code starts a new one', async () => {
  await openApp({ account: null, path: '/sign-in' });
  await signIn(newAddress(), '000000');
  await screen.findByText(/That code is wrong or has expired/);

  await type('Six-digit code', '0000001');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('1');
});

test('a new code can be asked for after half a minute', async () => {
  const { device } = await openApp({ account: null, path: '/sign-in' });
  await askForCode(newAddress());
  await screen.findByText(/Send a new code in/);

  await returnAt(device, new Date(Date.now() + 31_000));
  await tap('Send a new code');

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
});

test('an unreachable server is named as the cause', async () => {
  const { device } = await openApp({ account: null, path: '/sign-in' });
  await setOnline(device, false);

  await askForCode(newAddress());

  expect(await screen.findByText(/Halewise cannot be reached/)).toBeOnTheScreen();
});

test("the welcome dials the server's emergency number", async () => {
  const { device } = await openApp({ account: null });

  await tap('Emergency? Call 911');

  expect(device.dialled).toEqual(['911']);
});

test.each(['staff', 'crew', 'moderator'])('a %s account opens its own side of the app', async (role) => {
  await openApp({ account: await demoAccount(role) });

  expect(screen).toHavePathname(`/${role}`);
});

test('signing in again after a lapse keeps what was unsent', async () => {
  const { user } = await givenLapsedSignIn();

  await signIn(user.email);
  await screen.findByText('Your care');
  await goTo('/vitals');

  expect(await screen.findByText('71')).toBeOnTheScreen();
});

test("another person is warned before the first one's unsent entries are lost", async () => {
  await givenLapsedSignIn();

  await signIn(newAddress());

  expect(await screen.findByText(/1 entry never reached the server/)).toBeOnTheScreen();
});

test('another person sees nothing of the first', async () => {
  const { user } = await newPatient({ name: 'Bruno Test' });
  await givenLapsedSignIn();

  await signIn(user.email);
  await tap('Remove and sign in');

  expect(await screen.findByText('Add your first record')).toBeOnTheScreen();
});

test('signing out returns to the welcome', async () => {
  await openApp({ path: '/settings' });

  await tap('Sign out');
  await tap('Sign out of this phone');

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});

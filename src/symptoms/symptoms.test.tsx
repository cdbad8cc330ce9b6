import { act, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { newPatient } from '@/tests/support/accounts';
import { openApp, setOnline, tap, type } from '@/tests/support/phone';
import { choose, searchAndChoose, startCheck } from '@/tests/support/symptom-check';

const DISCLAIMER = /This is guidance, not a diagnosis/;

const checksOf = async (api) => (await api.get('/symptom-checks')).data.items;

async function enterUpToQuestions(name) {
  await tap('Continue');
  await searchAndChoose(name);
  await tap('Continue');
}

async function skipToResult() {
  await tap('Skip to the result');
  await screen.findByText('What you told us');
}

async function openPastCheck() {
  const account = await newPatient();
  await account.api.post('/symptom-checks', {
    age: 36,
    sex: 'female',
    symptoms: [{ id: 'changing_mole', durationHours: 900, severity: 'mild' }],
  });
  await openApp({ account, path: '/symptoms' });
  await tap(/A mole that is new or changing/);
  await screen.findByText('See a doctor soon');
}

test('age and sex are filled in from the profile', async () => {
  const { device } = await openApp({ path: '/symptoms' });
  device.setTime('2030-06-01T12:00:00Z');

  await tap('Start a check');

  expect(await screen.findByDisplayValue('40')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Female' })).toBeChecked();
});

test('an impossible age is refused beside its field', async () => {
  await startCheck();
  await type('Age', '300');

  await tap('Continue');

  expect(await screen.findByText('Enter an age up to 120 years.')).toBeOnTheScreen();
});

test('a check without a symptom is refused, with the reason', async () => {
  await startCheck();
  await tap('Continue');
  await screen.findByText('What is wrong?');

  await tap('Continue');

  expect(await screen.findByText('Add at least one symptom.')).toBeOnTheScreen();
});

test('a symptom can be found by body area', async () => {
  await startCheck();
  await tap('Continue');

  await tap('Eyes');
  await choose('Red eye');

  expect(await screen.findByText('Mild · A few hours')).toBeOnTheScreen();
});

test('answers to follow-up questions go into the check', async () => {
  const { api } = await startCheck();
  await enterUpToQuestions('Cough');

  await tap('No');
  await tap('Not sure');
  await skipToResult();

  expect(await checksOf(api)).toMatchObject([{ answers: [{ reply: 'no' }, { reply: 'unsure' }] }]);
});

describe("Android's back button", () => {
  test('goes back one question', async () => {
    const { device, api } = await startCheck();
    await enterUpToQuestions('Cough');
    await tap('No');
    await tap('Not sure');

    await act(async () => device.pressBack());
    await skipToResult();

    expect(await checksOf(api)).toMatchObject([{ answers: [{ reply: 'no' }] }]);
  });

  test('goes from the first question to the symptoms', async () => {
    const { device } = await startCheck();
    await enterUpToQuestions('Cough');
    await screen.findByText('Not sure');

    await act(async () => device.pressBack());

    expect(await screen.findByText('What is wrong?')).toBeOnTheScreen();
  });
});

test("a baby's age is sent as a fraction of a year", async () => {
  const { api } = await startCheck();
  await tap('Someone else');
  await type('Age', '9');
  await tap('Months');
  await tap('Male');

  await enterUpToQuestions('Cough');
  await skipToResult();

  expect(await checksOf(api)).toMatchObject([{ age: 0.75, sex: 'male', isForSomeoneElse: true }]);
});

test('a pregnancy that is not on record can be given, and makes a fever an emergency', async () => {
  await startCheck();
  await tap('20 weeks or more');
  await tap('Continue');
  await searchAndChoose('Fever');

  await tap('See what to do');

  expect(await screen.findByText('A danger sign in or after pregnancy')).toBeOnTheScreen();
});

describe('offline', () => {
  async function chooseOffline(name, account?) {
    const app = await startCheck({ account });
    await setOnline(app.device, false);
    await tap('Continue');
    await choose(name);
    return app;
  }

  test('a red flag still shows the emergency result', async () => {
    await chooseOffline('One side of the face droops');

    await tap('See what to do');

    expect(await screen.findByText('Signs of a stroke')).toBeOnTheScreen();
  });

  test("a red flag takes account of the owner's record", async () => {
    const account = await newPatient();
    await account.api.post('/health-profiles', {
      id: account.user.id,
      allergies: [],
      conditions: ['weak_immune_system'],
    });
    await chooseOffline('Fever', account);

    await tap('See what to do');

    expect(await screen.findByText('Signs of sepsis')).toBeOnTheScreen();
  });

  test('anything else cannot be analysed, and keeps the disclaimer', async () => {
    await chooseOffline('Fever');

    await tap('Continue');

    expect(await screen.findByText('Could not analyse, seek care if worried')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('a check is saved by trying again once back online', async () => {
    const { device, api } = await chooseOffline('Fainting');
    await tap('See what to do');
    await screen.findByText('This check is not saved yet');
    await setOnline(device, true);

    await tap('Try again');

    await waitFor(async () => expect(await checksOf(api)).toHaveLength(1));
  });
});

describe('a past check', () => {
  test('shows the disclaimer', async () => {
    await openPastCheck();

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('leads to Find care with the right specialty', async () => {
    await openPastCheck();

    await tap('Find a doctor nearby');

    expect(routerScreen).toHavePathnameWithParams('/care?specialty=dermatology');
  });

  test('can be deleted', async () => {
    await openPastCheck();

    await tap('Delete this check');
    await tap('Delete');

    expect(await screen.findByText('No checks yet')).toBeOnTheScreen();
  });
});

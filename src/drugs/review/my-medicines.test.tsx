import { randomUUID } from 'node:crypto';
import { dueDateOf } from '@halewise/core/pregnancy/gestation';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { reminderLog } from '@halewise/core/reminders/reminder';
import { addDays, localDate } from '@halewise/core/time/calendar';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { selectEntries } from '@/src/store/logs/select';
import { demoAccount, newPatient } from '@/tests/support/accounts';
import { openTaking } from '@/tests/support/drugs';
import { goTo, newDevice, openApp, restartApp, returnAt, setOnline, tap, type } from '@/tests/support/phone';

const FINDINGS = '/medicines?view=interactions';

const remindersOn = ({ services }) => selectEntries(services.store.getState(), reminderLog);

async function saveWithDose() {
  await type('Dose', '1 tablet');
  await tap('Save reminder');
}

async function addTyped(name) {
  await goTo('/reminders/new');
  await type('Medicine', name);
  await saveWithDose();
  await screen.findByRole('heading', { name: 'Medicines' });
}

async function pickInForm(name) {
  await type('Medicine', name.slice(0, -1));
  await tap(name);
}

describe('a new major finding', () => {
  test('shows in the form, before the medicine is saved', async () => {
    await openTaking(['Warfarin'], '/reminders/new');

    await pickInForm('Advil');

    expect(await screen.findByText('Major interaction with your Warfarin')).toBeOnTheScreen();
  });

  test('leads the Medicines tab once the medicine is added', async () => {
    await openTaking(['Warfarin'], '/medicines');

    await addTyped('Advil');

    expect(await screen.findByText(/^Advil \+ Warfarin/)).toBeOnTheScreen();
  });

  test('shows on Home', async () => {
    await openTaking(['Warfarin', 'Advil'], '/home');

    expect(await screen.findByText(/^Advil \+ Warfarin/)).toBeOnTheScreen();
  });

  test('raises one notification, which names no medicine', async () => {
    const { device } = await openTaking(['Warfarin'], '/medicines');

    await addTyped('Advil');

    await waitFor(() => expect(device.notifications.shown.get()).toMatchObject([{ url: FINDINGS }]));
    expect(JSON.stringify(device.notifications.shown.get())).not.toMatch(/advil|ibuprofen|warfarin/i);
  });

  test('is shown though an earlier one was read', async () => {
    await openTaking(['Warfarin', 'Advil'], '/medicines');
    await tap('I have read this');

    await addTyped('Amiodarone');

    expect(await screen.findByText(/^Amiodarone \+ Warfarin/)).not.toHaveTextContent(/Advil/);
  });
});

describe('medicines are checked again', () => {
  test('when a pregnancy starts', async () => {
    const { services, device } = await openTaking(['Lisinopril'], FINDINGS);
    await screen.findByText('No known problems');
    const lmpDate = addDays(localDate(device.now()), -60);

    await act(() =>
      services.logs.save(pregnancyLog, {
        id: randomUUID(),
        lmpDate,
        dueDate: dueDateOf({ lmpDate }),
        status: 'active',
      }),
    );

    expect(await screen.findByRole('heading', { name: 'Lisinopril in pregnancy' })).toBeOnTheScreen();
  });

  test('when an allergy to a class is added', async () => {
    await openTaking(['Amoxicillin'], FINDINGS);
    await tap(/^Allergies and conditions/);

    await tap(/^Add an allergy/);
    await tap(/^Penicillins/);
    await tap('Save');

    expect(await screen.findByRole('heading', { name: 'Amoxicillin + your allergy' })).toBeOnTheScreen();
  });

  test('when a condition is added', async () => {
    await openTaking(['Ibuprofen'], FINDINGS);
    await tap(/^Allergies and conditions/);

    await tap('Kidney disease');
    await tap('Save');

    expect(await screen.findByRole('heading', { name: 'Ibuprofen + Kidney disease' })).toBeOnTheScreen();
  });

  test('on a later visit, so that a moderator’s new pair arrives', async () => {
    const { device } = await openTaking(['Letrozole', 'Ezetimibe'], FINDINGS);
    await screen.findByText('No known problems');
    const pair = { severity: 'minor', note: 'Newly found.', advice: 'Ask first.', source: 'A test' };
    await (
      await demoAccount('moderator')
    ).api.put('/interactions', { drugA: 'ezetimibe', drugB: 'letrozole', ...pair });

    await returnAt(device, addHours(device.now(), 2));

    expect(await screen.findByText('Newly found.')).toBeOnTheScreen();
  });
});

test('a name that we do not know is never counted as checked', async () => {
  await openTaking(['Metformin', 'Grandmother’s tonic'], FINDINGS);

  expect(await screen.findByText('Could not be checked')).toBeOnTheScreen();
  expect(screen.queryByText('No known problems')).toBeNull();
});

describe('offline', () => {
  async function restartOfflineAt(path) {
    const { device } = await openTaking(['Warfarin', 'Advil'], FINDINGS);
    await waitFor(() => expect([...device.disk.stored.keys()].join()).toContain('drug/ibuprofen'));
    await restartApp({ path, isOnline: false });
  }

  test('the findings can be read', async () => {
    await restartOfflineAt(FINDINGS);

    expect(await screen.findByRole('heading', { name: 'Advil + Warfarin' })).toBeOnTheScreen();
  });

  test('an own medicine’s page can be read, though it was never opened', async () => {
    await restartOfflineAt('/drugs/ibuprofen');

    expect(await screen.findByText(/^Eases headache/)).toBeOnTheScreen();
    expect(screen.getByText('Major interaction with your Warfarin')).toBeOnTheScreen();
  });

  test('an added medicine is marked as not yet checked', async () => {
    const { device } = await openTaking(['Warfarin'], FINDINGS);
    await screen.findByText('No known problems');
    await setOnline(device, false);

    await addTyped('Advil');
    await tap('My medicines');

    expect(screen.getByRole('button', { name: /Not yet checked/ })).toHaveTextContent(/^Advil/);
  });

  test('a typed allergy is kept, and checked on reconnecting', async () => {
    const { device } = await openTaking(['Amoxicillin'], FINDINGS);
    await setOnline(device, false);
    await tap(/^Allergies and conditions/);
    await tap(/^Add an allergy/);
    await type('What are you allergic to?', 'penicillin');
    await tap(/^Add “penicillin”/);
    await tap('Save');
    await screen.findByText('Not yet checked');

    await setOnline(device, true);

    expect(await screen.findByRole('heading', { name: 'Amoxicillin + your allergy' })).toBeOnTheScreen();
  });

  test('a phone that has never pulled the profile cannot overwrite it', async () => {
    const device = newDevice();
    device.isOnline.set(false);

    await openApp({ account: await newPatient(), device, path: '/health-profile' });

    expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('the reminder form', () => {
  test('ties a picked name to its medicine and label', async () => {
    const app = await openApp({ path: '/reminders/new' });

    await pickInForm('Nurofen');
    await saveWithDose();

    expect(remindersOn(app)).toMatchObject([
      { drugName: 'Nurofen', drugId: 'ibuprofen', labelSetId: expect.any(String) },
    ]);
  });

  test('points out a medicine that has a reminder already', async () => {
    await openTaking(['Warfarin'], '/reminders/new');

    await pickInForm('Warfarin');

    expect(await screen.findByText('You have another reminder for Warfarin')).toBeOnTheScreen();
  });

  test('asks before saving methotrexate as daily', async () => {
    const app = await openApp({ path: '/reminders/new' });
    await pickInForm('Methotrexate');
    await screen.findByText('Methotrexate is usually taken once a week');

    await saveWithDose();
    await tap('Change the days');

    expect(remindersOn(app)).toEqual([]);
  });

  test('saves methotrexate on one weekday without a question', async () => {
    const app = await openApp({ path: '/reminders/new' });
    await pickInForm('Methotrexate');

    await tap('Make it weekly');
    await tap('Monday');
    await saveWithDose();

    expect(remindersOn(app)).toMatchObject([{ days: [1] }]);
  });
});

test('daily methotrexate that the form never saw is a major finding', async () => {
  await openTaking(['Methotrexate'], '/medicines');

  expect(await screen.findByText(/^Methotrexate more than once a week/)).toBeOnTheScreen();
});

test('the doctor’s report names a major finding', async () => {
  const { device } = await openTaking(['Warfarin', 'Advil'], '/medicines');
  await screen.findByText(/^Advil \+ Warfarin/);
  await goTo('/vitals/report');

  await tap('Share the PDF');

  await waitFor(() => expect(device.shared[0].content).toContain('Advil + Warfarin'));
});

import { randomUUID } from 'node:crypto';
import { addDays, localDate } from '@halewise/core/time/calendar';
import { DAY_MS } from '@halewise/core/time/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { newPatient } from '@/tests/support/accounts';
import { goTo, openApp, returnAt, tap, type } from '@/tests/support/phone';

function pressure(value1, daysAgo = 0) {
  return {
    id: randomUUID(),
    type: 'bp',
    unit: 'mmHg',
    value1,
    value2: 78,
    takenAt: new Date(Date.now() - daysAgo * DAY_MS),
  };
}

async function patientWith(items, { isPregnant = false } = {}) {
  const account = await newPatient();
  if (isPregnant)
    await account.api.post('/pregnancies', { id: randomUUID(), lmpDate: addDays(localDate(new Date()), -220) });
  await account.api.post('/vitals/batch', { items });
  return account;
}

const pendingTitles = (device) => device.notifications.pending.get().map(({ title }) => title);

describe('an alert', () => {
  test('shows on Home with its age', async () => {
    await openApp({ account: await patientWith([pressure(150, 2)]) });

    expect(await screen.findByText(/Measured 2 days ago/)).toBeOnTheScreen();
  });

  test('is not announced again as it ages', async () => {
    const { device } = await openApp({ account: await patientWith([pressure(150)]) });
    await screen.findByText(/Measured just now/);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await returnAt(device, new Date(Date.now() + DAY_MS));

    await screen.findByText(/Measured 1 day ago/);
    expect(announce).not.toHaveBeenCalled();
  });

  test('leaves Home once it is acknowledged', async () => {
    await openApp({ account: await patientWith([pressure(190)]) });

    await tap('I have seen this');

    expect(screen.queryByText(/Blood pressure is critically high/)).toBeNull();
  });

  test('stays among the past alerts', async () => {
    await openApp({ account: await patientWith([pressure(150, 2), pressure(120)]), path: '/vitals/alerts' });

    expect(await screen.findByText('150/78 mmHg')).toBeOnTheScreen();
  });

  test('is not hidden on Home by a newer one about another vital', async () => {
    const fever = { id: randomUUID(), type: 'temp', unit: '°C', value1: 38.5, takenAt: new Date() };

    await openApp({ account: await patientWith([pressure(150, 1), fever]) });

    expect(await screen.findByText('Blood pressure is high: 150/78')).toBeOnTheScreen();
  });

  test('is told in the past tense once it is old and closed', async () => {
    const closed = { ...pressure(190, 30), acknowledgedAt: new Date() };

    await openApp({ account: await patientWith([closed]), path: `/readings/${closed.id}` });

    expect(await screen.findByText('Blood pressure was critically high: 190/78')).toBeOnTheScreen();
  });

  test('offers no timer once the vital has been measured again', async () => {
    await openApp({ account: await patientWith([pressure(190, 1), pressure(120)]) });

    await tap('What to do');

    await screen.findByText('Takes the alert off Home');
    expect(screen.queryByText(/Remind me in/)).toBeNull();
  });

  test('names the limit that it crossed', async () => {
    await openApp({ account: await patientWith([pressure(150)]) });

    await tap('What to do');

    expect(await screen.findByText('Upper pressure reached or passed your limit of 140 mmHg.')).toBeOnTheScreen();
  });

  test('offers a timed reminder to measure again', async () => {
    const { device } = await openApp({ account: await patientWith([pressure(150)]) });

    await tap('What to do');
    await tap(/Remind me in 5 minutes/);

    await waitFor(() => expect(pendingTitles(device)).toEqual(['Time to measure again']));
  });

  test('in pregnancy becomes critical when she has signs of pre-eclampsia', async () => {
    await openApp({ account: await patientWith([pressure(144)], { isPregnant: true }) });

    await tap('What to do');
    await tap('Yes, I do');

    expect(await screen.findByText('This pressure is dangerous for you. Get help now.')).toBeOnTheScreen();
  });

  test('that is critical in pregnancy tells her not to wait', async () => {
    await openApp({ account: await patientWith([pressure(165)], { isPregnant: true }) });

    await tap('What to do');

    expect(await screen.findByText('Do not wait for a second reading')).toBeOnTheScreen();
  });
});

test('a climb inside the limits raises an amber notice', async () => {
  const usual = Array.from({ length: 20 }, (_, day) => pressure(115, day + 2));

  await openApp({ account: await patientWith([...usual, pressure(132, 1), pressure(134)]), path: '/vitals' });

  expect(await screen.findByText('Your pressure is climbing')).toBeOnTheScreen();
});

test('a short history says that there is too little data', async () => {
  await openApp({ account: await patientWith([pressure(120)]), path: '/vitals/history/bp' });

  expect(await screen.findByText(/Too little data to know your usual range/)).toBeOnTheScreen();
});

test('a reminder to measure repeats every day', async () => {
  const { device } = await openApp({ path: '/vitals/reminders' });

  await tap('Add a reminder');
  await tap('Save');

  await waitFor(() =>
    expect(device.notifications.pending.get()).toMatchObject([{ trigger: { type: 'daily', time: '08:00' } }]),
  );
});

describe('a personal threshold', () => {
  async function setUpperLimit(label, value) {
    await goTo('/thresholds/systolic');
    await type(label, value);
    await tap('Save');
  }

  test('judges the next reading', async () => {
    await openApp();
    await setUpperLimit('Warn from', '130');
    await tap('Add a reading');

    await type('Upper (systolic)', '132');
    await type('Lower (diastolic)', '78');
    await tap('Save reading');

    expect(await screen.findByText('Blood pressure is high: 132/78')).toBeOnTheScreen();
  });

  test('leaves past readings at the level they had', async () => {
    await openApp({ account: await patientWith([pressure(145)]) });

    await setUpperLimit('Warn from', '150');

    expect(await screen.findByText('Blood pressure is high: 145/78')).toBeOnTheScreen();
  });

  test('must stay in order with the standard ones', async () => {
    await openApp();

    await setUpperLimit('Warn from', '190');

    expect(await screen.findByText(/Keep the limits in order/)).toBeOnTheScreen();
  });

  test('asks before loosening a critical limit', async () => {
    await openApp();

    await setUpperLimit('Critical from', '200');

    expect(await screen.findByText('Loosen a critical limit?')).toBeOnTheScreen();
  });

  test('asks too when a reset would loosen one', async () => {
    await openApp();
    await setUpperLimit('Critical from', '160');
    await screen.findByText('Your care');
    await goTo('/thresholds/systolic');

    await tap('Reset to standard');

    expect(await screen.findByText('Loosen a critical limit?')).toBeOnTheScreen();
  });
});

describe('the combined check', () => {
  async function beginWithBreathing(breaths) {
    await openApp({ path: '/vitals/check' });
    await tap('Yes, as usual');
    await type('Breathing', breaths);
    await tap('Next');
  }

  test('gives "at least" for a partial set', async () => {
    await beginWithBreathing('22');

    await tap('I can’t measure this');
    await tap('I can’t measure this');
    await tap('I can’t measure this');
    await tap('I can’t measure this');

    expect(await screen.findByText('At least 2')).toBeOnTheScreen();
  });

  test('stops once the score is 7, though no reading is critical', async () => {
    await beginWithBreathing('24');

    await tap('I am on oxygen');
    await type('Oxygen', '91');
    await tap('Next');

    expect(await screen.findByRole('button', { name: 'Call ambulance' })).toBeOnTheScreen();
  });

  test('stops at the first critical reading', async () => {
    await beginWithBreathing('32');

    expect(await screen.findByRole('button', { name: 'Call ambulance' })).toBeOnTheScreen();
  });
});

import { localMoment } from '@halewise/core/time/calendar';
import { screen, waitFor } from '@testing-library/react-native';
import { familyOn, givenWeek, pressLast, TODAY } from '@/tests/support/family';
import { goTo, restartApp, returnAt, tap, type } from '@/tests/support/phone';
import { pregnancySection } from './report/pregnancy-section';

test('a danger sign ends in a call to the emergency number', async () => {
  const { device } = await givenWeek(32, { path: '/danger-signs' });

  await tap('A severe or lasting headache');
  await screen.findByText('Get emergency help now.');
  await tap(/^Phone \d+/);

  expect(device.dialled).toHaveLength(1);
});

describe('the movement counter', () => {
  test('says to call when the movements felt different, whatever the count', async () => {
    await givenWeek(32, { path: '/pregnancy/movements' });

    await tap('Start counting');
    await tap('I felt a movement');
    await tap('Finish');
    await tap('No, or not sure');

    expect(await screen.findByText('Call your midwife or doctor now')).toBeOnTheScreen();
  });

  test('says to call after two hours without ten', async () => {
    const { device } = await givenWeek(32, { path: '/pregnancy/movements' });
    await tap('Start counting');

    await returnAt(device, localMoment(TODAY, '14:05'));

    expect(await screen.findByText(/^Fewer than ten movements/)).toBeOnTheScreen();
  });
});

describe('the contraction timer', () => {
  test('is still running after the app has closed', async () => {
    const { device } = await givenWeek(39, { path: '/pregnancy/contractions' });
    const diskBefore = [...device.disk.stored.values()];
    await tap('A contraction is starting');
    await waitFor(() => expect([...device.disk.stored.values()]).not.toEqual(diskBefore));

    await restartApp({ path: '/pregnancy/contractions', isOnline: false });

    expect(await screen.findByRole('button', { name: 'It has ended' })).toBeOnTheScreen();
  });

  test('keeps the screen on between contractions', async () => {
    const { device } = await givenWeek(39, { path: '/pregnancy/contractions' });

    await tap('A contraction is starting');
    await tap('It has ended');

    expect(device.wakeLocks).toBe(1);
  });

  test('offers her maternity unit’s number at the first one before 37 weeks', async () => {
    const { device } = await givenWeek(32, { path: '/pregnancy/contractions', carePhone: '5550 0100' });

    await tap('A contraction is starting');
    await tap('Call your maternity unit');

    expect(device.dialled).toEqual(['5550 0100']);
  });
});

test('a weight is judged against the band for twins', async () => {
  await givenWeek(32, { path: '/pregnancy/weight', expectedBabies: 2, heightCm: 165, startWeightKg: 60 });

  await tap('Add a weight');
  await type('Weight', '75');
  await tap('Save weight');

  expect(await screen.findByText('In range')).toBeOnTheScreen();
});

test('the maternity summary holds her questions as text', async () => {
  const { device } = await givenWeek(32, { path: '/pregnancy/questions' });
  await tap('Add a question');
  await type('Your question', 'Is <b>this</b> safe?');
  await tap('Save question');
  await screen.findByText('For next time');

  await goTo('/pregnancy');
  await tap(/^Share a maternity summary/);

  await waitFor(() => expect(device.shared[0].content).toContain('Is &lt;b&gt;this&lt;/b&gt; safe?'));
});

test('the doctor’s report says how far along she is', async () => {
  const { services, device } = await givenWeek(32);

  expect(pregnancySection(services.store.getState(), device.now()).source).toContain('32 weeks 0 days');
});

describe('after a birth entered without a pregnancy', () => {
  async function givenCheckForm() {
    const family = await familyOn(TODAY);
    await family.add('/babies', { birthDate: '2027-01-11', sex: 'female' });
    await family.open('/pregnancy');
    await tap(/^Postnatal checks/);
    await tap('Log a check');
    return family;
  }

  test('a check’s temperature becomes a vital', async () => {
    const { stored } = await givenCheckForm();

    await type('Your temperature', '38,5');
    await tap('Save check');

    await waitFor(async () => expect(await stored('/vitals')).toMatchObject([{ value1: 38.5, alertLevel: 'warn' }]));
  });

  test('heavy bleeding offers an ambulance before the check is even saved', async () => {
    await givenCheckForm();

    await tap('Heavy');

    expect(await screen.findByRole('button', { name: 'Call ambulance' })).toBeOnTheScreen();
  });
});

test('low mood answers lead to a kind next step', async () => {
  await (await familyOn(TODAY)).open('/pregnancy/mood');

  await tap('Some days');
  await pressLast('radio', 'Most days');
  await tap('See what may help');

  expect(await screen.findByText('That sounds heavy to carry')).toBeOnTheScreen();
});

test('she can say that she has stopped breastfeeding when no baby’s record is left', async () => {
  const { add, open, stored } = await familyOn(TODAY);
  await add('/postnatal-checks', { date: '2027-01-11', feeding: 'breast' });
  await open('/pregnancy');

  await tap(/^Feeding/);
  await tap('No breast milk');

  await waitFor(async () => expect(await stored('/feedings')).toMatchObject([{ feeding: 'no_breast_milk' }]));
});

import { localMoment } from '@halewise/core/time/calendar';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, familyOn, pendingNotices } from '@/tests/support/family';
import { goTo, pick, tap, type } from '@/tests/support/phone';
import { typedWeight } from './details/typed-weight';

async function givenBaby({ today = '2027-01-14', screenName = '', growthEntry, ...details } = {}) {
  const family = await familyOn(today);
  const baby = await family.add('/babies', { name: 'Leo', sex: 'male', birthDate: '2027-01-10', ...details });
  if (growthEntry) await family.add('/growth-entries', { babyId: baby.id, date: today, ...growthEntry });
  return { ...family, ...(await family.open(`/babies/${baby.id}${screenName}`)), baby };
}

test.each([
  [{ unit: 'kg', amount: '3,400' }, 3.4],
  [{ unit: 'kg', amount: '3.4' }, 3.4],
  [{ unit: 'g', amount: '3400' }, 3.4],
  [{ unit: 'g', amount: '3,400' }, 3.4],
  [{ unit: 'lb', amount: '7', ounces: '8' }, 3.402],
  [{ unit: 'lb', amount: '7.5' }, 3.402],
  [{ unit: 'kg', amount: '', ounces: '8' }, undefined],
])('a weight typed as %j is %s kg', (typed, weightKg) => {
  expect(typedWeight.parse({ ounces: '', ...typed })).toBe(weightKg);
});

describe('a measurement', () => {
  test('of 3400 in kilograms asks whether grams are meant', async () => {
    const { stored } = await givenBaby({ screenName: '/measurement' });

    await type('Weight', '3400');
    await tap('Save measurement');
    await tap('Yes, 3400 g');
    await tap('Save measurement');

    await waitFor(async () => expect(await stored('/growth-entries')).toMatchObject([{ weightKg: 3.4 }]));
  });

  test('that is not a number says so beside the field', async () => {
    await givenBaby({ screenName: '/measurement' });

    await type('Weight', 'three');
    await tap('Save measurement');

    expect(await screen.findByText(/^Use digits only/)).toBeOnTheScreen();
  });

  test('that is implausible asks to be measured again', async () => {
    await givenBaby({ screenName: '/measurement' });

    await type('Weight', '7.5');
    await tap('Save measurement');

    expect(await screen.findByRole('button', { name: 'Measure again' })).toBeOnTheScreen();
  });
});

describe('the growth screen', () => {
  const preterm = { birthDate: '2027-01-13', dueDate: '2027-03-10' };

  test.each([
    ['a preterm baby’s two ages', { ...preterm, today: '2027-05-05' }, '16 weeks old, 8 weeks corrected'],
    [
      'a percentile by corrected age',
      { ...preterm, today: '2027-05-05', growthEntry: { weightKg: 5.415 } },
      '50th percentile',
    ],
    [
      'no percentile before the due date',
      { ...preterm, today: '2027-02-01', birthWeightKg: 1.8 },
      /^Percentiles begin at the due date/,
    ],
    [
      'the 16th percentile for 8.0 kg at 274 days',
      { today: '2027-10-11', growthEntry: { weightKg: 8 } },
      '16th percentile',
    ],
    [
      'an older child without percentiles',
      { today: '2030-01-14', growthEntry: { weightKg: 14 } },
      /^These percentiles end at two years/,
    ],
    ['a newborn’s weight loss', { birthWeightKg: 3.5, growthEntry: { weightKg: 3.08 } }, '12% below birth weight'],
  ])('shows %s', async (_, details, text) => {
    await givenBaby(details);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

test('a baby who is already born can be added without a pregnancy', async () => {
  await (await familyOn('2027-01-14')).open('/pregnancy');

  await tap(/^Add a baby/);
  await tap('Girl');
  await choose('Date of birth', '2026-09-14');
  await tap('Save baby');

  expect(await screen.findByText('4 months old')).toBeOnTheScreen();
});

test('a saved weight is converted when another unit is chosen', async () => {
  await givenBaby({ screenName: '/edit', birthWeightKg: 3.402 });

  await tap('lb and oz');

  expect(screen.getByLabelText('Birth weight')).toHaveDisplayValue('7');
  expect(screen.getByLabelText('Birth weight, ounces')).toHaveDisplayValue('8');
});

test('correcting a birth date moves the pregnancy’s delivery date', async () => {
  const { add, open, stored } = await familyOn('2027-01-14');
  const pregnancy = await add('/pregnancies', {
    lmpDate: '2026-04-01',
    status: 'delivered',
    deliveryDate: '2027-01-10',
  });
  const baby = await add('/babies', { pregnancyId: pregnancy.id, sex: 'male', birthDate: '2027-01-10' });
  await open(`/babies/${baby.id}/edit`);

  await choose('Date of birth', '2027-01-08');
  await tap('Save baby');

  await waitFor(async () => expect(await stored('/pregnancies')).toMatchObject([{ deliveryDate: '2027-01-08' }]));
});

test('a birth date cannot move past a vaccine already given', async () => {
  const { add, open } = await familyOn('2027-01-14');
  const baby = await add('/babies', { sex: 'male', birthDate: '2027-01-10' });
  await add('/vaccinations', { babyId: baby.id, vaccine: 'bcg', givenOn: '2027-01-11' });
  await open(`/babies/${baby.id}/edit`);

  await choose('Date of birth', '2027-01-12');
  await tap('Save baby');

  expect(await screen.findByText(/^Something is already recorded before that day/)).toBeOnTheScreen();
});

describe('deleting a baby who was added without a pregnancy', () => {
  async function givenDeleted() {
    const { add, open, stored } = await familyOn('2027-01-14');
    const baby = await add('/babies', { sex: 'male', birthDate: '2027-01-10' });
    const pressure = { type: 'bp', unit: 'mmHg', value1: 120, value2: 80, takenAt: '2027-01-12T12:00:00Z' };
    const readingIds = { bp: (await add('/vitals', pressure)).id };
    await add('/postnatal-checks', { date: '2027-01-12', bpSys: 120, bpDia: 80, readingIds });
    await open(`/babies/${baby.id}/edit`);
    await tap('Delete this record');
    await screen.findByText(/So do your postnatal checks/);
    await tap('Delete for good');
    await waitFor(async () => expect(await stored('/babies')).toEqual([]));
    return stored;
  }

  test('takes the checks after that birth', async () => {
    const stored = await givenDeleted();

    expect(await stored('/postnatal-checks')).toEqual([]);
  });

  test('keeps her readings', async () => {
    const stored = await givenDeleted();

    expect(await stored('/vitals')).toMatchObject([{ value1: 120 }]);
  });
});

describe('vaccines', () => {
  test('of one age can be ticked together', async () => {
    await givenBaby({ screenName: '/vaccines' });

    await tap('Tick all due at birth');
    await pick('2027-01-11');

    expect(await screen.findByText(/^2 of \d+ doses given/)).toBeOnTheScreen();
  });

  test('ticked with a growth entry can be unticked from the card', async () => {
    const { stored } = await givenBaby({ screenName: '/vaccines', growthEntry: { weightKg: 3.4, vaccines: ['bcg'] } });

    await tap(/^BCG/);
    await tap('Not yet');
    await tap('Save');

    await waitFor(async () => expect(await stored('/growth-entries')).toMatchObject([{ vaccines: [] }]));
  });

  test('of the country’s own can be added, and are announced on their day', async () => {
    const { device } = await givenBaby({ screenName: '/vaccines' });

    await tap('Add another vaccine');
    await type('Vaccine', 'RSV antibody');
    await tap('Not yet');
    await choose('Your clinic’s date', '2027-01-20');
    await tap('Save');

    await waitFor(() =>
      expect(pendingNotices(device, /are due/)[0]).toEqual([
        'Leo’s vaccines are due',
        localMoment('2027-01-20', '08:00'),
      ]),
    );
  });
});

test('38.0 °C in a newborn is an emergency, on Home too', async () => {
  await givenBaby();

  await tap('Add a temperature');
  await type('Temperature', '38');
  await tap('Save temperature');
  await screen.findByRole('button', { name: 'Call ambulance' });
  await goTo('/home');

  expect(await screen.findByText('Leo has a dangerous fever. Get care now.')).toBeOnTheScreen();
});

test('the health card holds the scores and the vaccines', async () => {
  const { device } = await givenBaby({ today: '2027-10-11', growthEntry: { weightKg: 8, vaccines: ['measles-1'] } });

  await tap(/^Share the health card/);

  await waitFor(() => expect(device.shared[0].content).toMatch(/8 kg · z -0\.98.*Measles, dose 1<\/td><td>Given/s));
});

test('deleting a baby who was opened from Home leaves no page of theirs to go back to', async () => {
  const { baby } = await givenBaby();
  await goTo(`/babies/${baby.id}/edit`);

  await tap('Delete this record');
  await tap('Delete for good');

  await waitFor(() => expect(screen).toHavePathname('/home'));
});

describe('an ambulance for a baby leaves out the parent’s emergency card', () => {
  test('after a fever', async () => {
    await givenBaby({ screenName: '/temperature' });
    await type('Temperature', '38');
    await tap('Save temperature');

    await tap('Call ambulance');

    expect(screen.getSearchParams()).toMatchObject({ card: 'none' });
  });

  test('from the danger signs', async () => {
    await givenBaby();
    await goTo('/danger-signs?group=baby');

    await tap('Call ambulance');

    expect(screen.getSearchParams()).toMatchObject({ card: 'none' });
  });
});

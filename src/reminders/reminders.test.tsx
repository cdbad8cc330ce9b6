import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { DeviceContext } from '@/src/device/context';
import { goTo, pick, returnAt, setOnline, tap, type } from '@/tests/support/phone';
import { aReminder, at, keptVersionOf } from '@/tests/support/reminders';
import { openWith, settle } from '@/tests/support/reminders-phone';
import { medicinesSection } from './medicines-section';
import { MissedDosesNote } from './MissedDosesNote';

const metformin = aReminder();

async function onServer(app, path) {
  await settle(app);
  return (await app.api.get(path)).data.items;
}

describe('six medicines at 08:00', () => {
  const six = ['A', 'B', 'C', 'D', 'E', 'F'].map((drugName) => aReminder({ drugName }));

  test('are all taken with one tap', async () => {
    await openWith(six);

    await tap(/^Take all/);

    expect(await screen.findByText('6 taken · 0 skipped · 0 missed')).toBeOnTheScreen();
  });

  test('let one be skipped alone', async () => {
    await openWith(six);

    await tap(/^Skip: C/);
    await tap(/^Take all/);

    expect(await screen.findByText('5 taken · 1 skipped · 0 missed')).toBeOnTheScreen();
  });

  test('are all put back by Undo', async () => {
    await openWith(six);
    await tap(/^Take all/);

    await tap('Undo');

    expect(await screen.findByText('No doses yet')).toBeOnTheScreen();
  });
});

describe('a missed dose marked at 11:00', () => {
  async function markTakenAt(time) {
    await openWith([metformin], { time: '2027-01-04T11:00' });
    await tap(/^Mark taken/);
    await tap('At another time');
    await pick(time);
  }

  test('reads as taken at the time given, and raises adherence', async () => {
    await markTakenAt('08:10');

    expect(await screen.findByText(/taken at 0?8:10/)).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('is missed again once the mark is undone', async () => {
    await markTakenAt('08:10');

    await tap(/taken at/);
    await tap('Undo the mark');

    expect(await screen.findByText('0 taken · 0 skipped · 1 missed')).toBeOnTheScreen();
  });

  test('cannot have been taken at noon', async () => {
    await markTakenAt('12:00');

    expect(await screen.findByText('That time is still to come.')).toBeOnTheScreen();
  });
});

test('a reminder saved after its time of day shows when the first dose is', async () => {
  await openWith([aReminder({ since: '2027-01-04T10:00' })], { time: '2027-01-04T10:00' });

  expect(await screen.findByText(/^Tomorrow, 0?8:00/)).toBeOnTheScreen();
});

test('marking a dose hours before its time asks first', async () => {
  await openWith([aReminder({ times: ['20:00'] })]);

  await tap(/^Mark taken/);

  expect(await screen.findByText(/^Not due until/)).toBeOnTheScreen();
});

test('Home says in words when a dose was taken', async () => {
  const { device } = await openWith([aReminder({ times: ['06:00'] })], { time: '2027-01-04T06:00', path: '/home' });
  await returnAt(device, at('2027-01-04T06:04'));
  await tap(/^Take Metformin/);

  await returnAt(device, at('2027-01-04T07:00'));

  expect(await screen.findByText(/^Taken at 0?6:04/)).toBeOnTheScreen();
});

test('the calendar marks a dose of an earlier month', async () => {
  const app = await openWith([metformin], { time: '2027-02-10T12:00', path: '/reminders/calendar' });

  await tap('Earlier month');
  await tap(/^Mark taken/);
  await tap(/^On time/);

  expect(await onServer(app, '/dose-marks')).toMatchObject([{ actedAt: at('2027-01-10T08:00').toISOString() }]);
});

describe('a dose as needed beyond its daily limit', () => {
  async function logSecondOfOneAt(time) {
    const { device } = await openWith([aReminder({ dailyLimit: 1, times: [] })]);
    await returnAt(device, at('2027-01-04T08:00'));
    await tap(/^Log dose/);
    await screen.findByText('Taken: Metformin');
    await returnAt(device, at(time));
    await tap(/^Log dose/);
  }

  test.each([
    ['2027-01-04T08:30', /The next is allowed tomorrow at 0?8:00/],
    ['2027-01-05T01:00', /The next is allowed today at 0?8:00/],
  ])('at %s is warned of: %s', async (time, warning) => {
    await logSecondOfOneAt(time);

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  test('can still be logged', async () => {
    await logSecondOfOneAt('2027-01-05T01:00');

    await tap('Log it anyway');

    expect(await screen.findByText(/2 of 1 in 24 h/)).toBeOnTheScreen();
  });
});

describe('a medicine from the directory', () => {
  const path = '/reminders/new?drugId=warfarin&name=Warfarin';

  test.each([
    ['Warfarin (pink)', 'warfarin'],
    ['Aspirin', undefined],
  ])('renamed %s has the directory id %s', async (name, drugId) => {
    const app = await openWith([], { path });

    await type('Medicine', name);
    await type('Dose', '5 mg');
    await tap('Save reminder');

    expect((await onServer(app, '/reminders')).map((saved) => saved.drugId)).toEqual([drugId]);
  });

  test('is not saved without a dose', async () => {
    await openWith([], { path });

    await tap('Save reminder');

    expect(await screen.findByText('Enter the dose, such as 500 mg or 1 tablet.')).toBeOnTheScreen();
  });
});

describe('a medicine that is changed', () => {
  const open = () => openWith([metformin], { time: '2027-01-08T07:00', path: `/reminders/${metformin.id}` });
  const reportOf = ({ services }) =>
    medicinesSection(services.store.getState(), '2027-01-01', '2027-01-10', at('2027-01-10T12:00'))?.source;

  async function changeDoseTo(dose) {
    await tap('Edit medicine');
    await type('Dose', dose);
    await tap('Save reminder');
    await screen.findByText('Changes');
  }

  test('keeps its earlier amount on earlier days', async () => {
    await open();
    await changeDoseTo('850 mg');

    await goTo('/reminders/calendar?date=2027-01-07');

    expect(await screen.findByText('500 mg')).toBeOnTheScreen();
  });

  test("keeps another phone's change that this one had not seen", async () => {
    const app = await open();
    await setOnline(app.device, false);
    const elsewhere = { ...metformin, dose: '750 mg', since: '2027-01-06T07:00', editedAt: '2027-01-06T00:00:00Z' };
    await app.api.post('/reminders', elsewhere);
    await app.api.post('/reminder-versions', keptVersionOf(elsewhere));
    await changeDoseTo('850 mg');

    await setOnline(app.device, true);
    await settle(app);

    expect(reportOf(app)).toContain('500 mg → 750 mg → 850 mg');
  });

  test('misses nothing once it is paused', async () => {
    const app = await open();

    await tap('Pause');

    expect(reportOf(app)).toContain('<td>Paused</td><td>0\u00a0taken · 0\u00a0skipped · 4\u00a0missed</td>');
  });

  test('is gone once it is deleted', async () => {
    await open();

    await tap('Edit medicine');
    await tap('Delete medicine');
    await tap('Delete with its history');

    expect(await screen.findByText('No medicines yet')).toBeOnTheScreen();
  });
});

test.each([
  ['bp', 'high', 1],
  ['glucose', 'high', 1],
  ['glucose', 'low', 0],
  ['temp', 'high', 0],
])('a %s reading that is %s has %i note of missed doses', async (vital, direction, notes) => {
  const { services } = await openWith([metformin], { time: '2027-01-08T12:00' });
  const reading = { type: vital, crossed: { direction }, takenAt: at('2027-01-08T11:00').toISOString() };

  render(
    <Provider store={services.store}>
      <DeviceContext value={services.device}>
        <MissedDosesNote reading={reading} />
      </DeviceContext>
    </Provider>,
  );

  expect(screen.queryAllByText('2 doses missed in the two days before')).toHaveLength(notes);
});

import { localMoment } from '@halewise/core/time/calendar';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { localValueSet } from '@/src/store/local-values';
import { discreetNotices } from '@/src/store/preferences';
import { choose, familyOn, pendingNotices } from '@/tests/support/family';
import { goTo, pick, restartApp, returnAt, setOnline, tap, type } from '@/tests/support/phone';
import { pregnancySection } from './report/pregnancy-section';

const TODAY = '2027-01-14';
const LMP_AT_WEEK = { 11: '2026-10-29', 32: '2026-06-04', 39: '2026-04-16' };
const CALL_NOW = 'Call your midwife or doctor now';

async function givenWeek(week, { path = '/pregnancy', visit, ...details } = {}) {
  const family = await familyOn(TODAY);
  const pregnancy = await family.add('/pregnancies', { lmpDate: LMP_AT_WEEK[week], ...details });
  if (visit) await family.add('/antenatal-visits', { pregnancyId: pregnancy.id, date: '2027-01-06', ...visit });
  return { ...family, ...(await family.open(path)), pregnancy };
}

async function savePressure(upper, lower) {
  await type('Upper pressure', upper);
  await type('Lower pressure', lower);
  await tap('Save visit');
}

async function fromMenu(choice) {
  await tap('More');
  await tap(choice);
}

const pressLast = (role, name) => act(async () => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

describe('a visit’s pressure', () => {
  async function givenLoggedPressure(upper, lower) {
    const family = await givenWeek(32);
    await tap('Log a visit');
    await savePressure(upper, lower);
    await waitFor(async () => expect(await family.stored('/vitals')).toHaveLength(1));
    return family;
  }

  test.each(['/pregnancy', '/home', '/vitals'])('of 165/112 at 32 weeks leads %s as critical', async (path) => {
    await givenLoggedPressure('165', '112');

    await goTo(path);

    expect(await screen.findByText('Blood pressure is critically high: 165/112')).toBeOnTheScreen();
  });

  test('is corrected among her vitals when the visit is', async () => {
    const { stored } = await givenLoggedPressure('120', '80');

    await tap(/^Week 32 ·/);
    await savePressure('126', '82');

    await waitFor(async () => expect(await stored('/vitals')).toMatchObject([{ value1: 126, value2: 82 }]));
  });

  test('shows on the visit as it was corrected among her vitals', async () => {
    const { stored, add, services } = await givenLoggedPressure('120', '80');
    const [reading] = await stored('/vitals');

    await add('/vitals', { ...reading, value1: 112, editedAt: localMoment(TODAY, '13:00').toISOString() });
    await act(() => services.sync.run());

    expect(await screen.findByText('112/80')).toBeOnTheScreen();
  });

  test('leaves her vitals when it is cleared', async () => {
    const { stored } = await givenLoggedPressure('120', '80');

    await tap(/^Week 32 ·/);
    await savePressure('', '');

    await waitFor(async () => expect(await stored('/vitals')).toEqual([]));
  });

  test('leaves her vitals when the visit is deleted', async () => {
    const { stored } = await givenLoggedPressure('120', '80');

    await tap(/^Week 32 ·/);
    await tap('Delete this visit');
    await tap('Delete');

    await waitFor(async () => expect(await stored('/vitals')).toEqual([]));
  });

  test('is refused beside its field when the numbers are swapped', async () => {
    await givenWeek(32, { path: '/pregnancy/visit' });

    await savePressure('80', '120');

    expect(await screen.findByText('The lower pressure must be below the upper one.')).toBeOnTheScreen();
  });
});

describe('a visit on 20 January', () => {
  test('is announced the evening before and that morning', async () => {
    const { device } = await givenWeek(11);

    await tap(/^Next visit/);
    await pick('2027-01-20');

    await waitFor(() =>
      expect(pendingNotices(device, /visit/)).toEqual([
        ['Antenatal visit tomorrow', localMoment('2027-01-19', '18:00')],
        ['Antenatal visit today', localMoment('2027-01-20', '07:00')],
      ]),
    );
  });

  test('gives nothing away when notices are discreet', async () => {
    const { device, services } = await givenWeek(11, { visit: { nextVisit: '2027-01-20' } });
    const discreet = { title: 'Halewise reminder', body: 'You have something planned. Open the app to see it.' };

    await act(async () => services.store.dispatch(localValueSet(discreetNotices, true)));

    await waitFor(() => expect(device.notifications.pending.get()).toMatchObject([discreet, discreet]));
  });

  test('is cancelled at once, with the week counter, by a birth recorded offline', async () => {
    const { device } = await givenWeek(39, { visit: { nextVisit: '2027-01-20' } });
    await waitFor(() => expect(pendingNotices(device, /visit/)).toHaveLength(2));
    await setOnline(device, false);

    await tap('Record the birth');
    await tap('Girl');
    await tap('Save the birth');

    await screen.findByText('You and baby');
    await waitFor(() => expect(pendingNotices(device, /visit/)).toEqual([]));
    expect(screen.queryByLabelText(/^Week 39/)).toBeNull();
  });
});

test('a scan’s due date corrects the week', async () => {
  await givenWeek(11);

  await fromMenu(/^Dates and details/);
  await choose('Due date from a scan', '2027-08-15');
  await tap('Save');

  expect(await screen.findByLabelText('Week 9, day 4')).toBeOnTheScreen();
});

test('unnamed twins born either side of midnight each keep their own date and time', async () => {
  const { stored, pregnancy } = await givenWeek(39, { expectedBabies: 2, path: '/pregnancy/birth' });

  await tap('Girl');
  await choose('Date of birth', '2027-01-13');
  await choose('Time of birth', '23:55');
  await pressLast('radio', 'Boy');
  await pressLast('button', /^Time of birth/);
  await pick('00:07');
  await tap('Save the birth');

  await screen.findByRole('button', { name: /^Baby 2/ });
  await waitFor(async () =>
    expect(await stored('/babies')).toMatchObject([
      { pregnancyId: pregnancy.id, sex: 'male', birthDate: '2027-01-14', birthTime: '00:07' },
      { pregnancyId: pregnancy.id, sex: 'female', birthDate: '2027-01-13', birthTime: '23:55' },
    ]),
  );
});

describe('a pregnancy ended at 11 weeks, with no reason given,', () => {
  async function givenEnded() {
    const family = await givenWeek(11, { visit: { nextVisit: '2027-01-20' } });
    await fromMenu('This pregnancy has ended');
    await tap('Stop following');
    await screen.findByText('Take the time you need');
    return family;
  }

  test('leaves no countdown, congratulation or word of a baby', async () => {
    await givenEnded();

    expect(screen.queryAllByText(/to go|due date|congratulat|baby|start a pregnancy/i)).toEqual([]);
  });

  test('leaves no reminder', async () => {
    const { device } = await givenEnded();

    await waitFor(() => expect(device.notifications.pending.get()).toEqual([]));
  });

  test('keeps her own danger signs one tap away', async () => {
    await givenEnded();

    await tap(/^Danger signs/);

    expect(await screen.findByText('Heavy bleeding')).toBeOnTheScreen();
  });

  test('lets another start clean four months later', async () => {
    const { device } = await givenEnded();
    await returnAt(device, localMoment('2027-05-14'));

    await fromMenu('Start a pregnancy');
    await choose('First day of your last period', '2027-04-02');
    await tap('Start following');

    expect(await screen.findByText('0 of 8 done')).toBeOnTheScreen();
  });
});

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

    expect(await screen.findByText(CALL_NOW)).toBeOnTheScreen();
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
  await tap('Save');

  expect(await screen.findByText('In range')).toBeOnTheScreen();
});

test('the maternity summary holds her questions as text', async () => {
  const { device } = await givenWeek(32, { path: '/pregnancy/questions' });
  await tap('Add a question');
  await type('Your question', 'Is <b>this</b> safe?');
  await tap('Save');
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

import { localMoment } from '@halewise/core/time/calendar';
import { act, screen, waitFor } from '@testing-library/react-native';
import { localValueSet } from '@/src/store/local-values';
import { discreetNotices } from '@/src/store/preferences';
import { choose, familyOn, givenWeek, pendingNotices, pressLast, TODAY } from '@/tests/support/family';
import { goTo, pick, returnAt, setOnline, tap, type } from '@/tests/support/phone';

async function savePressure(upper, lower) {
  await type('Upper pressure', upper);
  await type('Lower pressure', lower);
  await tap('Save visit');
}

async function fromMenu(choice) {
  await tap('More');
  await tap(choice);
}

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
    const { stored, add, services } = await givenWeek(32, { visit: { bpSys: 120, bpDia: 80 } });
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

  test('is no longer announced once its date is cleared', async () => {
    const { device } = await givenWeek(11, { firstVisit: '2027-01-20' });
    await waitFor(() => expect(pendingNotices(device, /visit/)).toHaveLength(2));

    await tap('Clear next visit');
    await tap('Clear the date');

    await waitFor(() => expect(pendingNotices(device, /visit/)).toEqual([]));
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

test('discreet notices after a birth mention no pregnancy, check or baby', async () => {
  const family = await familyOn(TODAY);
  await family.add('/babies', { name: 'Leo', sex: 'male', birthDate: '2027-01-10', ownerGaveBirth: true });
  const { device, services } = await family.open('/home');
  const pendingWords = () =>
    device.notifications.pending
      .get()
      .flatMap(({ title, body }) => [title, body])
      .join(' ');
  await waitFor(() => expect(pendingWords()).toMatch(/postnatal/i));

  await act(async () => services.store.dispatch(localValueSet(discreetNotices, true)));

  await waitFor(() => expect(pendingWords()).toMatch(/^(?!.*(pregnan|natal|birth|baby|vaccin|Leo))Halewise/i));
});

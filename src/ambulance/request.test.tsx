import { randomUUID } from 'node:crypto';
import { addDays, localDate } from '@halewise/core/time/calendar';
import { healthProfileLog } from '@halewise/core/users/health-profile';
import { act, screen } from '@testing-library/react-native';
import { newPatient } from '@/tests/support/accounts';
import { crewOnDutyAt, interceptCalls, lostOnTheWay, newTown, openAppAt } from '@/tests/support/crews';
import { newDevice, openApp, restartApp, setOnline, tap, type } from '@/tests/support/phone';
import { searchAndChoose } from '@/tests/support/symptom-check';

async function givenACrewNearby(options = {}) {
  const town = newTown();
  const crew = await crewOnDutyAt(town.kmAway(2));
  return { town, crew, ...(await openAppAt(town.home, { path: '/ambulance', ...options })) };
}

async function send() {
  await tap('Send request');
  await screen.findByText('Request sent');
}

describe('a request', () => {
  test('from a critical reading has the reading as its note', async () => {
    const { crew } = await givenACrewNearby({ path: '/vitals/add?type=spo2' });
    await type('Oxygen', '88');
    await tap('Save reading');

    await tap('Call ambulance');
    await send();

    expect((await crew.board()).offers).toMatchObject([{ note: expect.stringContaining('88%') }]);
  });

  test('goes to where the pin was moved', async () => {
    const { town, crew, device } = await givenACrewNearby();
    await screen.findByText('Where you are now');
    await tap('Adjust the pin');
    await act(async () => device.maps.dragTo({ ...town.kmAway(0.2), radius: 300 }));
    await tap('Use this place');

    await send();

    expect((await crew.board()).offers).toMatchObject([town.kmAway(0.2)]);
  });

  test('from an approximate location tells the crew how far off the pin may be', async () => {
    const { crew, device } = await givenACrewNearby({ path: '/home' });
    device.location.marginM.set(2000);
    await tap('Ambulance');
    await screen.findByText('Roughly where you are');

    await send();

    expect((await crew.board()).offers).toMatchObject([{ note: 'The pin may be 2.0\u00a0km off' }]);
  });

  test('takes the emergency card and the call-back number to the crew', async () => {
    const { crew, services } = await givenACrewNearby({ account: await newPatient({ bloodGroup: 'AB-' }) });
    await services.logs.save(healthProfileLog, {
      id: services.logs.idFor(healthProfileLog, 'own'),
      allergies: [{ kind: 'other', key: 'Latex', name: 'Latex' }],
      conditions: ['asthma'],
    });
    await type('Call-back number', '099 123 456');

    await send();
    await crew.send('accept');

    expect((await crew.board()).job).toMatchObject({
      callBackNumber: '099 123 456',
      card: { bloodGroup: 'AB-', allergies: ['Latex'], conditions: ['Asthma'] },
    });
  });

  test('can leave the card out', async () => {
    const { crew } = await givenACrewNearby();
    await tap('Send my emergency card');

    await send();
    await crew.send('accept');

    expect((await crew.board()).job.card).toBeNull();
  });

  test('made again still leaves the card out', async () => {
    await givenACrewNearby();
    await tap('Send my emergency card');
    await send();
    await tap('Cancel request');
    await tap('Yes, cancel it');

    await tap('Request again');

    expect(await screen.findByRole('switch', { name: 'Send my emergency card' })).not.toBeChecked();
  });

  test('made again carries no warning about the earlier pin', async () => {
    const { crew, device } = await givenACrewNearby({ path: '/home' });
    device.location.marginM.set(2000);
    await tap('Ambulance');
    await screen.findByText('Roughly where you are');
    await send();
    await tap('Cancel request');
    await tap('Yes, cancel it');
    device.location.marginM.set(10);

    await tap('Request again');
    await send();

    expect((await crew.board()).offers).toMatchObject([{ note: '' }]);
  });

  test('whose answer was lost is found without a second tap', async () => {
    const { services } = await givenACrewNearby();
    interceptCalls(services, '/ambulance', (call) => call().then(lostOnTheWay));

    await tap('Send request');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });
});

describe("a request from someone else's symptom check", () => {
  async function acceptedJob() {
    const { crew } = await givenACrewNearby({ path: '/symptoms/new' });
    await tap('Someone else');
    await type('Age', '70');
    await tap('Male');
    await tap('Continue');
    await searchAndChoose('Chest pain');
    await tap('See what to do');
    await tap('Call ambulance');
    await send();
    await crew.send('accept');
    return (await crew.board()).job;
  }

  test("does not give the crew the owner's emergency card", async () => {
    expect((await acceptedJob()).card).toBeNull();
  });

  test('tells the crew whom it is for', async () => {
    expect((await acceptedJob()).note).toBe('For someone else · Male · 70 years old · Chest pain');
  });
});

describe('the emergency number', () => {
  test('can be phoned from the request form', async () => {
    const { device } = await givenACrewNearby();

    await tap('Phone 911');

    expect(device.dialled).toEqual(['911']);
  });

  test('takes over when the phone is offline, with no way to queue a request', async () => {
    const { device } = await givenACrewNearby();
    await screen.findByText('Phone 911');

    await setOnline(device, false);

    expect(screen.getByText('Phone 911 now')).toBeOnTheScreen();
    expect(screen.queryByText('Send request')).toBeNull();
  });

  test('takes over when location is denied', async () => {
    const device = newDevice();
    device.location.access.set('denied');

    await openApp({ device, path: '/ambulance' });

    expect(await screen.findByText(/We do not know where you are/)).toBeOnTheScreen();
  });

  test('takes over when no crew is on duty nearby', async () => {
    await openAppAt(newTown().home, { path: '/ambulance' });

    expect(await screen.findByText('No Halewise crew is free near you.')).toBeOnTheScreen();
  });

  test('comes without coordinates to read out when the location is approximate', async () => {
    const { device } = await openAppAt(newTown().home);
    device.location.marginM.set(2000);
    await tap('Ambulance');
    await tap('Request one anyway');

    await tap('Send request');
    await screen.findByText(/Your request stays open/);

    expect(screen.queryByText('Your position, if they ask')).toBeNull();
  });

  test('takes over when the request does not get through', async () => {
    const { services } = await givenACrewNearby();
    interceptCalls(services, '/ambulance', lostOnTheWay);

    await tap('Send request');

    expect(await screen.findByText('We could not get through to the crews.')).toBeOnTheScreen();
  });
});

describe('the emergency card', () => {
  test('gives the week of pregnancy after a restart offline', async () => {
    const account = await newPatient();
    await account.api.post('/pregnancies', { id: randomUUID(), lmpDate: addDays(localDate(new Date()), -226) });
    await openApp({ account });

    await restartApp({ isOnline: false, path: '/emergency-card' });

    expect(await screen.findByText('Week 32')).toBeOnTheScreen();
  });

  test('phones the contact that was added to it', async () => {
    const { device } = await openApp({ path: '/emergency-card' });
    await tap('Add an emergency contact');
    await type('Name', 'Martín');
    await type('Phone number', '099 555 010');
    await tap('Save contact');

    await tap('Call Martín');

    expect(device.dialled).toEqual(['099 555 010']);
  });
});

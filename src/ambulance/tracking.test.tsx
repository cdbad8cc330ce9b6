import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { errorFromAnswer } from '@/src/api/api-error';
import { crewOnDutyAt, interceptCalls, lostOnTheWay, newTown, patientWaitingAt } from '@/tests/support/crews';
import { newDevice, openApp, restartApp, returnAt, setOnline, tap } from '@/tests/support/phone';

/** A request that a crew 1.9 km away has answered with these actions. */
async function givenARequest(crewActions = [], { crewSeenAt } = {}) {
  const town = newTown();
  const crew = await crewOnDutyAt({ ...town.kmAway(1.9), at: crewSeenAt });
  const patient = await patientWaitingAt(town.home);
  for (const action of crewActions) await crew.send(action);
  return patient;
}

const track = ({ account, url }, device?) => openApp({ account, path: url, device });

describe('before a crew accepts', () => {
  test('the screen says that nobody is coming yet', async () => {
    await track(await givenARequest());

    expect(await screen.findByRole('heading', { name: 'Nobody is coming yet' })).toBeOnTheScreen();
  });

  test('the emergency number takes over after three minutes', async () => {
    const { device } = await track(await givenARequest());
    await screen.findByText('Request sent');

    await returnAt(device, addMinutes(device.now(), 3));

    expect(await screen.findByText('No crew has accepted in 3 minutes.')).toBeOnTheScreen();
  });

  test('the emergency number takes over when the phone goes offline', async () => {
    const { device } = await track(await givenARequest());
    await screen.findByText('Request sent');

    await setOnline(device, false);

    expect(screen.getByText('We cannot tell whether a crew is coming.')).toBeOnTheScreen();
  });
});

describe('when the app leaves the front with nobody coming', () => {
  async function leaveTheApp() {
    const { device } = await track(await givenARequest());
    await screen.findByText('Request sent');
    await act(async () => device.isInFront.set(false));
    return device;
  }

  test('a notice is set that gives the emergency number', async () => {
    const { notifications } = await leaveTheApp();

    expect(notifications.pending.get()).toMatchObject([{ body: expect.stringContaining('phone 911') }]);
  });

  test('coming back withdraws the notice', async () => {
    const device = await leaveTheApp();

    await returnAt(device, device.now());

    expect(device.notifications.pending.get()).toEqual([]);
  });
});

test.each([
  ['Ambulance on its way', true, ['accept', 'set-off']],
  ['Ambulance on scene', false, ['accept', 'set-off', 'arrive']],
])('with "%s" the screen is kept on: %s', async (headline, isKeptOn, crewActions) => {
  const { device } = await track(await givenARequest(crewActions));
  await screen.findByText(headline);

  expect(device.wakeLocks > 0).toBe(isKeptOn);
});

describe('with a crew on its way', () => {
  test('a position that is a minute old shows as a lost connection, with no ETA', async () => {
    await track(await givenARequest(['accept', 'set-off'], { crewSeenAt: subSeconds(new Date(), 60) }));

    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByText('Last position 1 min ago · 1.9 km away')).toBeOnTheScreen();
    expect(screen.queryByText(/About \d+ minute/)).toBeNull();
  });

  test('a failed poll shows as a lost connection, and leaves the marker in place', async () => {
    const patient = await givenARequest(['accept', 'set-off']);
    const { services } = await track(patient);
    await screen.findByText('About 6 minutes');

    interceptCalls(services, patient.url, lostOnTheWay);

    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByLabelText('The ambulance')).toBeOnTheScreen();
  });

  test('a phone without a map still shows the distance', async () => {
    const device = newDevice();
    device.maps.Surface = null;

    await track(await givenARequest(['accept', 'set-off']), device);

    expect(await screen.findByText('1.9 km away · a rough estimate')).toBeOnTheScreen();
  });

  test('the patient can cancel', async () => {
    await track(await givenARequest(['accept', 'set-off']));

    await tap('Cancel request');
    await tap('Yes, cancel it');

    expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
  });
});

test('there is no cancelling once the crew is on scene', async () => {
  await track(await givenARequest(['accept', 'set-off', 'arrive']));
  await screen.findByText('The crew is here');

  expect(screen.queryByText('Cancel request')).toBeNull();
});

test('the emergency number takes over when the crew hands the job back', async () => {
  await track(await givenARequest(['accept', 'hand-back']));

  expect(await screen.findByText('The crew that accepted can no longer come.')).toBeOnTheScreen();
});

describe('on Home', () => {
  async function givenHomeShowsTheRequest() {
    const patient = await givenARequest();
    const app = await openApp({ account: patient.account });
    await screen.findByText(/Nobody is coming yet/);
    return { patient, ...app };
  }

  test('an open request is still there after a restart offline', async () => {
    await givenHomeShowsTheRequest();

    await restartApp({ isOnline: false });

    expect(await screen.findByText('Ambulance requested')).toBeOnTheScreen();
  });

  test('the ambulance tile leads to the open request', async () => {
    await givenHomeShowsTheRequest();

    await tap('Ambulance');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  test('three minutes without a crew are told, with the emergency number', async () => {
    const { device } = await givenHomeShowsTheRequest();

    await returnAt(device, addMinutes(device.now(), 3));

    expect(await screen.findByText('No crew has accepted in 3 minutes.')).toBeOnTheScreen();
    expect(screen.getByText('Phone 911')).toBeOnTheScreen();
  });

  test('a request that the server has lost says that nobody is coming', async () => {
    const { patient, device, services } = await givenHomeShowsTheRequest();
    const notFound = errorFromAnswer(404, { code: 'not_found', message: 'No such request.' });
    interceptCalls(services, patient.url, () => Promise.reject(notFound));

    await returnAt(device, device.now());

    expect(await screen.findByText('We no longer have your request.')).toBeOnTheScreen();
  });

  test('a request that nobody took says that it has closed', async () => {
    const { patient, services } = await givenHomeShowsTheRequest();

    interceptCalls(services, patient.url, async (call) => ({
      ...(await call()),
      status: 'cancelled',
      ending: 'lapsed',
    }));

    expect(await screen.findByText(/No crew took your request in 30 minutes/)).toBeOnTheScreen();
  });
});

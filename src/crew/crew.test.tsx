import { screen, waitFor } from '@testing-library/react-native';
import { createServices } from '@/src/create-services';
import { crewOnDutyAt, newCrew, newTown, patientWaitingAt } from '@/tests/support/crews';
import { CARD } from '@/tests/support/emergency-card';
import { closeApp, newDevice, openApp, tap } from '@/tests/support/phone';

const reach = (device, point) => device.tracking.report({ ...point, at: device.now().toISOString() });
const noticeTitles = (device) => device.notifications.shown.get().map(({ title }) => title);

async function givenOnDuty() {
  const town = newTown();
  const { device, services } = await openApp({ account: await newCrew() });
  await tap('On duty');
  await waitFor(() => expect(device.tracking.isRunning.get()).toBe(true));
  return { town, device, services };
}

async function givenAnOffer() {
  const { town, device } = await givenOnDuty();
  const patient = await patientWaitingAt(town.home, { callBackNumber: '099 123 456', card: CARD });
  await reach(device, town.kmAway(1.9));
  return { town, device, patient };
}

async function givenAJob() {
  const given = await givenAnOffer();
  await tap('Accept');
  await screen.findByText('We are en route');
  return given;
}

/** The app as the system starts it for the location task alone. */
async function startWithNoScreen({ disk, tracking }) {
  await closeApp();
  const device = Object.assign(newDevice(disk), { tracking });
  createServices(device, process.env.TEST_API_URL);
  return device;
}

describe('a nearby request', () => {
  test('shows with its distance, age and note', async () => {
    await givenAnOffer();

    expect(await screen.findByText('1.9 km away')).toBeOnTheScreen();
    expect(screen.getByText(/^Waiting 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Chest pain')).toBeOnTheScreen();
  });

  test('rings and buzzes once, without its note', async () => {
    const { town, device } = await givenAnOffer();

    await reach(device, town.kmAway(1.8));

    expect(device.notifications.shown.get()).toMatchObject([
      { title: 'New ambulance request', body: '1.9\u00a0km away' },
    ]);
    expect(device.vibrations).toEqual(['alarm']);
  });

  test('goes when it is declined', async () => {
    await givenAnOffer();

    await tap('Decline');

    expect(await screen.findByText('No requests nearby')).toBeOnTheScreen();
  });

  test('that another crew took first says so', async () => {
    const { town } = await givenAnOffer();
    await (await crewOnDutyAt(town.home)).send('accept');

    await tap('Accept');

    expect(await screen.findByText('Another crew has taken this request.')).toBeOnTheScreen();
  });
});

describe('a job', () => {
  test('is taken to its end by the status buttons, and joins the past jobs', async () => {
    await givenAJob();

    await tap('We are en route');
    await tap('We are on scene');
    await tap('Yes, we are here');
    await tap('Job done');
    await tap('Finish job');
    await tap('Past jobs');

    expect(await screen.findByText('On scene in 1 min')).toBeOnTheScreen();
  });

  test('has a button that phones the patient', async () => {
    const { device } = await givenAJob();

    await tap('Call patient');

    expect(device.dialled).toEqual(['099 123 456']);
  });

  test("comes with the patient's emergency card", async () => {
    await givenAJob();

    await tap(/Emergency card/);

    expect(await screen.findByText('Asthma')).toBeOnTheScreen();
  });

  test('can be handed back', async () => {
    const { patient } = await givenAJob();

    await tap('Hand back');
    await tap('Hand it back');
    await screen.findByText('No requests nearby');

    expect(await patient.seen()).toMatchObject({ status: 'requested', wasHandedBack: true });
  });

  test('that the patient cancels tells the crew to stand down', async () => {
    const { town, device, patient } = await givenAJob();
    await patient.cancel();

    await reach(device, town.kmAway(1));

    expect(await screen.findByText('The patient cancelled')).toBeOnTheScreen();
  });
});

describe('with no screen mounted', () => {
  test('positions keep reaching the patient', async () => {
    const { town, device, patient } = await givenAJob();
    const locked = await startWithNoScreen(device);

    await reach(locked, town.kmAway(1));

    expect((await patient.seen()).crewLat).toBe(town.kmAway(1).lat);
  });

  test('a new request rings', async () => {
    const { town, device } = await givenOnDuty();
    const locked = await startWithNoScreen(device);
    await patientWaitingAt(town.home);

    await reach(locked, town.kmAway(1));

    await waitFor(() => expect(noticeTitles(locked)).toEqual(['New ambulance request']));
  });

  test('a cancellation rings', async () => {
    const { town, device, patient } = await givenAJob();
    const locked = await startWithNoScreen(device);
    await reach(locked, town.kmAway(1.5));
    await patient.cancel();

    await reach(locked, town.kmAway(1));

    await waitFor(() => expect(noticeTitles(locked)).toEqual(['The patient cancelled']));
  });
});

describe('position sharing', () => {
  test('stops when the duty ends', async () => {
    const { device } = await givenOnDuty();

    await tap('On duty');
    await screen.findByText('You are off duty');

    expect(device.tracking.isRunning.get()).toBe(false);
  });

  test('outlasts the duty while there is a job', async () => {
    const { device } = await givenAJob();
    await tap('Back');

    await tap('On duty');
    await screen.findByText('Sharing until this job ends');

    expect(device.tracking.isRunning.get()).toBe(true);
  });

  test('stops on signing out', async () => {
    const { device, services } = await givenOnDuty();

    await services.session.signOut();

    expect(device.tracking.isRunning.get()).toBe(false);
  });

  test('that is refused keeps the crew off duty, and says why', async () => {
    const device = newDevice();
    device.location.access.set('denied');
    await openApp({ account: await newCrew(), device });

    await tap('On duty');

    expect(await screen.findByText('Halewise cannot use your location')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'On duty' })).not.toBeChecked();
  });
});

import { act, screen } from '@testing-library/react-native';
import { goTo, newDevice, openApp, restartApp, setOnline, tap, type } from '@/tests/support/phone';

const OBSTETRICS = '/care?specialty=obstetrics';
const HARBOUR = { lat: -34.9045, lng: -56.1985, radius: 500 };

function openWithLocation(access) {
  const device = newDevice();
  device.location.access.set(access);
  return openApp({ device, path: OBSTETRICS });
}

test('a name typed with a slip and no accents finds the doctor', async () => {
  await openApp({ path: '/care' });

  await type('Doctor or hospital', 'ramon etcheveri');

  expect(await screen.findByText('1 doctor nearby')).toBeOnTheScreen();
  expect(screen.getByText('Dr Ramón Etcheverry')).toBeOnTheScreen();
});

test("tapping a marker leaves only that facility's doctors", async () => {
  await openApp({ path: OBSTETRICS });

  await tap('Parque Clinic');

  expect(screen.getByText(/^Dr /)).toHaveTextContent('Dr Sofía Méndez');
});

test('searching another area finds what is there, at its distance from the person', async () => {
  const { device } = await openApp({ path: OBSTETRICS });
  await screen.findByText('6 doctors nearby');

  await act(async () => device.maps.dragTo(HARBOUR));
  await tap('Search this area');

  await screen.findByText('1 doctor nearby');
  expect(screen.getByText('Harbour General Hospital · 3.8 km')).toBeOnTheScreen();
});

test('a phone that cannot show a map has the list and its distances', async () => {
  const device = newDevice();
  device.maps.Surface = null;

  await openApp({ device, path: OBSTETRICS });

  expect(await screen.findByText('Riverside Hospital · 360 m')).toBeOnTheScreen();
  expect(screen.queryByText('Show list')).toBeNull();
});

test('without a connection there is a retry banner', async () => {
  const { device } = await openApp();
  await setOnline(device, false);

  await goTo('/care');

  expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
});

test('location is asked for only after its reason is shown', async () => {
  const { device } = await openWithLocation('undetermined');
  await screen.findByText(/uses your location to show the nearest doctors/);
  expect(device.location.access.get()).toBe('undetermined');

  await tap('Use my location');

  expect(await screen.findByText('6 doctors nearby')).toBeOnTheScreen();
});

describe('with location denied', () => {
  const AT_THE_HARBOUR = 'Harbour General Hospital · 0 m';

  async function openPicker() {
    const app = await openWithLocation('denied');
    await tap('Choose a place');
    return app;
  }

  async function enterCoordinates(typed) {
    await tap('Coordinates');
    await type('Latitude and longitude', typed);
    await tap('Use this place');
  }

  test('a pin can be moved', async () => {
    const { device } = await openPicker();
    await screen.findByTestId('map');

    await act(async () => device.maps.dragTo(HARBOUR));
    await tap('Use this place');

    expect(await screen.findByText(AT_THE_HARBOUR)).toBeOnTheScreen();
  });

  test('a facility can be picked by name', async () => {
    await openPicker();

    await tap('By name');
    await type('Hospital, clinic or lab', 'harbour');
    await tap('Harbour General Hospital');

    expect(await screen.findByText('Near Harbour General Hospital')).toBeOnTheScreen();
  });

  test('coordinates that could be read two ways are refused', async () => {
    await openPicker();

    await enterCoordinates('34,9,56');

    expect(await screen.findByText(/Give the latitude and then the longitude/)).toBeOnTheScreen();
  });

  test('the chosen place is remembered', async () => {
    await openPicker();
    await enterCoordinates('34.9045 S, 56.1985 W');
    await screen.findByText(AT_THE_HARBOUR);

    await restartApp({ path: OBSTETRICS });

    expect(await screen.findByText(AT_THE_HARBOUR)).toBeOnTheScreen();
  });
});

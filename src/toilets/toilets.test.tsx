import { act, screen, waitFor } from '@testing-library/react-native';
import { newPatient } from '@/tests/support/accounts';
import { goTo, newDevice, openApp, setOnline, tap, type } from '@/tests/support/phone';
import { aToilet, newSpot, northOf } from '@/tests/support/toilets';

const KEYCARD = { metres: 50, name: 'Office lobby', access: 'key' };
const PUBLIC = { metres: 200, name: 'Town square', access: 'public' };

/** Opens Toilets for a person who has added these, each so many metres to their north. */
async function openAmong(all, device = newDevice()) {
  const [spot, account] = [newSpot(), await newPatient()];
  const add = ({ metres, ...facts }) => account.api.post('/toilets', aToilet({ ...northOf(spot, metres), ...facts }));
  const added = await Promise.all(all.map(add));
  device.location.position.set(spot);
  const app = await openApp({ account, device, path: '/toilets' });
  return { ...app, spot, page: `/toilets/${added[0]?.data.id}` };
}

async function pinWhereIAm() {
  await tap('Add a toilet');
  await tap(/^Place on the map/);
  await tap('Use this place');
  await type('Name', 'Market hall');
}

test('each toilet in the list says who can use it', async () => {
  await openAmong([KEYCARD, PUBLIC]);

  expect(await screen.findByRole('button', { name: /^50 m/ })).toHaveTextContent(/Key, card or code/);
  expect(screen.getByRole('button', { name: /^200 m/ })).toHaveTextContent(/Open to all/);
});

test('"Open to all" leaves the public toilet, though the keycard one is nearer', async () => {
  await openAmong([KEYCARD, PUBLIC]);

  await tap('Open to all');

  await screen.findByText('1 toilet nearby');
  expect(screen.getByText('Town square')).toBeOnTheScreen();
});

test('a phone that cannot show a map has the list and its distances', async () => {
  const device = newDevice();
  device.maps.Surface = null;

  await openAmong([PUBLIC], device);

  expect(await screen.findByText('200 m · Free · Accessible')).toBeOnTheScreen();
});

test('markers that crowd are one cluster, which a tap takes apart', async () => {
  await openAmong([PUBLIC, { metres: 280, name: 'Station' }]);

  await tap('2 toilets here');

  expect(screen.getByLabelText('Station')).toBeOnTheScreen();
});

test('searching another area finds what is there, at its distance from the person', async () => {
  const { device, spot } = await openAmong([PUBLIC, { metres: 40_000, name: 'Next town' }]);
  await screen.findByText('1 toilet nearby');

  await act(async () => device.maps.dragTo({ ...northOf(spot, 40_000), radius: 500 }));
  await tap('Search this area');

  expect(await screen.findByText(/^40 km/)).toBeOnTheScreen();
});

test('without a connection there is a retry banner', async () => {
  const { device } = await openApp();
  await setOnline(device, false);

  await goTo('/toilets');

  expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
});

test('what nobody has said is shown as unknown', async () => {
  const { page } = await openAmong([{ metres: 0, paid: null, accessible: null }]);

  await goTo(page);

  expect(await screen.findAllByText('Unknown')).toHaveLength(5);
});

test('a toilet needs its pin', async () => {
  await openApp({ path: '/toilets/new' });

  await tap('Add toilet');

  expect(await screen.findByText('Show where the toilet is.')).toBeOnTheScreen();
});

test('a toilet within 25 m is pointed out as soon as the pin is placed', async () => {
  await openAmong([{ metres: 20, name: 'Kiosk' }]);

  await pinWhereIAm();

  expect(await screen.findByText('“Kiosk” is within 25 m of your pin.')).toBeOnTheScreen();
});

test('a second toilet within 25 m is added once the person says that it is another', async () => {
  await openAmong([{ metres: 20, name: 'Kiosk' }]);
  await pinWhereIAm();

  await tap('Add toilet');
  await tap('Mine is a different one');

  expect(await screen.findByRole('heading', { name: 'Market hall' })).toBeOnTheScreen();
});

test('its author corrects a toilet', async () => {
  await goTo((await openAmong([PUBLIC])).page);

  await tap('Correct this toilet');
  await type('Name', 'Town hall');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'Town hall' })).toBeOnTheScreen();
});

test('deleting a toilet returns to a map without it', async () => {
  await goTo((await openAmong([PUBLIC])).page);

  await tap('Correct this toilet');
  await tap('Delete toilet');
  await tap('Delete');

  expect(await screen.findByText('No toilets listed here')).toBeOnTheScreen();
});

test('editing a rating keeps its comment', async () => {
  const { api, page } = await openAmong([PUBLIC]);
  await api.post(`${page}/rating`, { stars: 2, comment: 'No soap' });
  await goTo(page);

  await tap('Edit your rating');
  await tap('5 stars');
  await tap('Save rating');

  await waitFor(async () => expect((await api.get(page)).data.ownRating).toMatchObject({ stars: 5, text: 'No soap' }));
});

import { act, screen } from '@testing-library/react-native';
import { closeApp, newDevice, openApp, tap, type } from '../support/phone';
import { newSpot, northOf } from '../support/toilets';

function openToiletsAt(spot) {
  const device = newDevice();
  device.location.position.set(spot);
  return openApp({ device, path: '/toilets' });
}

async function rate(stars) {
  await tap('Rate this toilet');
  await tap(stars);
  await tap('Save rating');
  await screen.findByRole('button', { name: 'Edit your rating' });
}

test('a toilet that one person adds and rates 4, and another rates 2, shows 3.0 from 2 ratings', async () => {
  const spot = newSpot();
  const { device } = await openToiletsAt(spot);
  await tap('Add a toilet');
  await tap(/^Place on the map/);
  await act(async () => device.maps.dragTo({ ...northOf(spot, 100), radius: 300 }));
  await tap('Use this place');
  await type('Name', 'Market hall');
  await tap('Free');
  await tap('Accessible');
  await tap('Add toilet');
  await rate('4 stars');
  await closeApp();

  await openToiletsAt(spot);
  await tap('100 m · Free · Accessible');
  await rate('2 stars');

  expect(await screen.findByText('2 ratings')).toBeOnTheScreen();
  expect(screen.getByText('3.0')).toBeOnTheScreen();
});

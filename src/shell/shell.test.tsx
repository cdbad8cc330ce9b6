import { screen } from '@testing-library/react-native';
import { newDevice, openApp, returnAt, tap } from '@/tests/support/phone';

describe('when a tap on a notification starts the app', () => {
  async function startByTap(url) {
    const device = newDevice();
    device.notifications.respond({ url });
    await openApp({ device });
  }

  test.each([
    ['/medicines', 'Medicines'],
    ['/unsent', 'Unsent entries'],
  ])('%s opens', async (url, name) => {
    await startByTap(url);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('going back leads to Home', async () => {
    await startByTap('/unsent');

    await tap('Back');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});

test('in a new time zone the app offers to restart', async () => {
  const { device } = await openApp();
  device.timeZone = { hasChanged: () => true, restartInIt: jest.fn() };
  await returnAt(device, device.now());

  await tap('Restart now');

  expect(device.timeZone.restartInIt).toHaveBeenCalledTimes(1);
});

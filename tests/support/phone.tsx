import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { testDevice } from '@/dev/stand-ins/test-device';
import { createServices } from '@/src/create-services';
import { Providers } from '@/src/shell/Providers';
import { newPatient, nodeAdapter } from './accounts';

export const newDevice = (disk?) => testDevice(nodeAdapter, disk);

let running = null;

/** Ends the running app as the system would, leaving only what it has stored. */
export async function closeApp() {
  if (!running) return;
  const { view, device, services } = running;
  running = null;
  view.unmount();
  device.isOnline.set(false);
  await services.sync.interrupt();
}

afterEach(closeApp);

/**
 * Starts the whole app against the real server, as a new patient unless an `account` is given (null for nobody),
 * and goes from its first screen to `path`.
 */
export async function openApp({ account, path, device = newDevice() } = {}) {
  const signedIn = account === undefined ? await newPatient() : account;
  const services = createServices(device, process.env.TEST_API_URL);
  await services.open();
  if (signedIn) await services.session.start({ token: signedIn.token, user: signedIn.user });
  await services.sync.run();

  const view = renderRouter('./app', {
    wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
  });
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  running = { view, device, services };
  await screen.findAllByRole('button');
  if (path) await goTo(path);
  return { device, services, account: signedIn, api: signedIn?.api };
}

/** Closes the app and opens it again on the same phone. */
export async function restartApp({ path, isOnline = true } = {}) {
  const { device: before } = running;
  await closeApp();
  const { notifications, files, location, tracking, lock } = before;
  const device = Object.assign(newDevice(before.disk), { notifications, files, location, tracking, lock });
  device.setTime(before.now());
  device.isOnline.set(isOnline);
  return openApp({ account: null, path, device });
}

export const goTo = (path) => act(async () => router.navigate(path));

/** Presses the control with this name, once it is on screen and enabled. */
export async function tap(name) {
  const [control] = await screen.findAllByRole(/^(button|radio|tab|checkbox|switch)$/, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const input = await waitFor(() => {
    const found = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
    if (!found) throw new Error(`There is no field labelled ${label}`);
    return found;
  });
  await act(async () => fireEvent.changeText(input, text));
}

/** Answers the date or time picker that is open, with `YYYY-MM-DD` or `HH:mm`. */
export async function pick(value) {
  await type('Picker', value);
  await tap('Done');
}

export const setOnline = (device, isOnline) => act(async () => device.isOnline.set(isOnline));

/** Sets the phone's clock and brings the app to the front, as when it is opened at that time. */
export function returnAt(device, instant) {
  device.setTime(instant);
  return act(async () => device.isInFront.set(true));
}

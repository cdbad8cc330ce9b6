import { act } from '@testing-library/react-native';
import { newPatient } from './accounts';
import { newDevice, openApp } from './phone';
import { at } from './reminders';

/** Opens the app for a new patient who has these reminders, on the Medicines tab at 07:00 on 4 January 2027. */
export async function openWith(
  reminders,
  { time = '2027-01-04T07:00', path = '/medicines', device = newDevice() } = {},
) {
  const account = await newPatient();
  await account.api.post('/reminders/batch', { items: reminders });
  device.setTime(at(time));
  const app = await openApp({ account, device, path });
  await settle(app);
  return app;
}

/** Waits until all that was entered has been sent and planned for. */
export async function settle({ services }) {
  await act(() => services.catchUp());
}

/** Lets time pass with the app out of sight, and answers with all that the phone has shown. */
export async function leaveUntil(app, wallClock) {
  const { device } = app;
  await settle(app);
  device.notifications.deliver(device.now(), at(wallClock));
  device.setTime(at(wallClock));
  return device.notifications.shown.get();
}

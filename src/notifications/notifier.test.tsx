import { act, screen, waitFor } from '@testing-library/react-native';
import { sessionExpired } from '@/src/store/session/session-slice';
import { newDevice, returnAt, tap, type } from '@/tests/support/phone';
import { aReminder, at } from '@/tests/support/reminders';
import { openWith, settle } from '@/tests/support/reminders-phone';

const DAILY = { type: 'daily', time: '08:00' };
const NOT_MARKED = { type: 'once', at: at('2027-01-04T09:00').toISOString() };
const triggersOn = ({ notifications }) => notifications.pending.get().map(({ trigger }) => trigger);

function deviceWith(permission) {
  const device = newDevice();
  device.notifications.granted.set(permission);
  return device;
}

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test('is asked for when the first reminder is saved, which is then scheduled', async () => {
    const { device } = await openWith([], { device: deviceWith('undetermined'), path: '/reminders/new?name=Aspirin' });

    await type('Dose', '75 mg');
    await tap('Save reminder');

    await waitFor(() => expect(triggersOn(device)).toContainEqual(DAILY));
  });

  test('that is denied gives a warning that leads to the setting', async () => {
    const device = Object.assign(deviceWith('denied'), { openSystemSettings: jest.fn() });
    await openWith([aReminder()], { device });
    await screen.findByText('Notifications are off');

    await tap('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  test('that is granted later brings the reminders', async () => {
    const { device } = await openWith([aReminder()], { device: deviceWith('denied') });

    await act(async () => device.notifications.granted.set('granted'));

    await waitFor(() => expect(triggersOn(device)).toContainEqual(DAILY));
  });
});

test('a phone with a setting for exact alarms says that reminders can be late, and leads there', async () => {
  const device = newDevice();
  device.notifications.openExactAlarmSetting = jest.fn();
  await openWith([aReminder()], { device });
  await screen.findByText('Reminders can be late');

  await tap('Allow exact alarms');

  expect(device.notifications.openExactAlarmSetting).toHaveBeenCalled();
});

describe('a notice that the phone refuses', () => {
  async function openOnRefusingPhone() {
    const device = newDevice();
    const { schedule } = device.notifications;
    const refusing = jest
      .spyOn(device.notifications, 'schedule')
      .mockImplementation((notice) =>
        notice.trigger.type === 'daily' ? Promise.reject(new Error()) : schedule(notice),
      );
    await openWith([aReminder()], { device });
    return { device, refusing };
  }

  test('holds up no other', async () => {
    const { device } = await openOnRefusingPhone();

    expect(triggersOn(device)).toContainEqual(NOT_MARKED);
  });

  test('is warned of, and can be tried again', async () => {
    const { device, refusing } = await openOnRefusingPhone();
    await screen.findByText('Some reminders are not set');
    refusing.mockRestore();

    await tap('Try again');

    await waitFor(() => expect(triggersOn(device)).toContainEqual(DAILY));
  });
});

describe('a run in the background', () => {
  test('sets nothing again when nothing has changed', async () => {
    const app = await openWith([aReminder()]);
    const schedule = jest.spyOn(app.device.notifications, 'schedule');

    await settle(app);

    expect(schedule).not.toHaveBeenCalled();
  });

  test('sets a repeating reminder again in a new time zone', async () => {
    const app = await openWith([aReminder()]);
    const schedule = jest.spyOn(app.device.notifications, 'schedule');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-525);

    await settle(app);

    expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ trigger: DAILY }));
  });

  test('leaves a notice that the phone is late in showing', async () => {
    const app = await openWith([aReminder({ endDate: '2027-01-05' })]);
    app.device.setTime(at('2027-01-04T09:05'));

    await settle(app);

    expect(triggersOn(app.device)).toContainEqual(NOT_MARKED);
  });

  test('withdraws a notice that is hours overdue', async () => {
    const app = await openWith([aReminder()]);
    app.device.setTime(at('2027-01-04T12:00'));

    await settle(app);

    expect(triggersOn(app.device)).not.toContainEqual(NOT_MARKED);
  });
});

test('coming to the front sets reminders again, in case the phone dropped their alarms', async () => {
  const { device } = await openWith([aReminder()]);
  const schedule = jest.spyOn(device.notifications, 'schedule');

  await returnAt(device, at('2027-01-04T07:30'));

  await waitFor(() => expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ trigger: DAILY })));
});

test('reminders outlive an expired sign-in', async () => {
  const app = await openWith([aReminder()]);

  await act(async () => app.services.store.dispatch(sessionExpired()));
  await settle(app);

  expect(triggersOn(app.device)).toContainEqual(DAILY);
});

test('signing out leaves nothing pending', async () => {
  const app = await openWith([aReminder()]);

  await act(() => app.services.session.signOut());
  await settle(app);

  expect(triggersOn(app.device)).toEqual([]);
});

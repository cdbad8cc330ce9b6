import { startLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { tracking } from './tracking';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({ Accuracy: {}, ActivityType: {}, startLocationUpdatesAsync: jest.fn() }));

const [[taskName, runTask]] = defineTask.mock.calls;
const fixAt = (time) => ({
  timestamp: Date.parse(`2027-01-07T${time}Z`),
  coords: { latitude: -34.9, longitude: -56.2 },
});
const deliver = (...times) => runTask({ data: { locations: times.map(fixAt) } });

function timesHandedOn() {
  const times = [];
  tracking.onPosition(async ({ at }) => void times.push(at.slice(11, 19)));
  return times;
}

test('the phone is asked to keep reporting while it is locked or parked', async () => {
  await tracking.start();

  expect(startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'On duty' }),
    }),
  );
});

test('fixes that come every second are thinned to one in five', async () => {
  const times = timesHandedOn();

  await deliver('10:00:00');
  await deliver('10:00:04');
  await deliver('10:00:05');

  expect(times).toEqual(['10:00:00', '10:00:05']);
});

test('of fixes that the phone held back, only the newest is handed on', async () => {
  const times = timesHandedOn();

  await deliver('11:00:00', '11:00:05', '11:00:10');

  expect(times).toEqual(['11:00:10']);
});

test('a failed fix hands nothing on', async () => {
  const times = timesHandedOn();

  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(times).toEqual([]);
});

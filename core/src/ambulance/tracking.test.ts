import { expect, test } from 'vitest';
import { crewPositionOf, isStale, roughDrive, serverTime } from './tracking';

test.each([
  { distance: 'at the door', lat: 0, minutes: 1 },
  { distance: '1.9 km away', lat: 0.0171, minutes: 6 },
  { distance: '11 km away', lat: 0.1, minutes: 32 },
])('a crew $distance is about $minutes min off', ({ lat, minutes }) => {
  expect(roughDrive({ lat, lng: 0 }, { lat: 0, lng: 0 }).minutes).toBe(minutes);
});

test.each([
  ['2027-01-07T10:00:30Z', false],
  ['2027-01-07T10:00:31Z', true],
])('at %s, whether a position from 10:00:00 is stale is %s', (now, expected) => {
  expect(isStale({ lat: 0, lng: 0, at: '2027-01-07T10:00:00Z' }, new Date(now))).toBe(expected);
});

test('a phone that is an hour fast still knows the time at the server', () => {
  const answer = { asOf: '2027-01-07T10:00:00Z', receivedAtMs: Date.parse('2027-01-07T11:00:00Z') };

  expect(serverTime(new Date('2027-01-07T11:00:04Z'), answer)).toEqual(new Date('2027-01-07T10:00:04Z'));
});

test('a crew on the equator has a position', () => {
  expect(crewPositionOf({ crewLat: 0, crewLng: 32.5, crewAt: '2027-01-07T10:00:00Z' })).toMatchObject({ lat: 0 });
});

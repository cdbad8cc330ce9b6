import { expect, test } from 'vitest';
import { msUntilNudge, reasonToPhone } from './waiting';

const waiting = { createdAt: '2027-01-07T10:00:00Z', isOnOffer: true, wasHandedBack: false };

test.each([
  ['on offer for 2:59', {}, '10:02:59', null],
  ['on offer for 3:00', {}, '10:03:00', 'unanswered'],
  ['with no free crew nearby', { isOnOffer: false }, '10:00:00', 'noCrew'],
  ['that was handed back', { wasHandedBack: true }, '10:01:00', 'handedBack'],
])('the reason to phone about a request %s', (_case, changes, time, reason) => {
  expect(reasonToPhone({ ...waiting, ...changes }, new Date(`2027-01-07T${time}Z`))).toBe(reason);
});

test.each([
  ['requested', '10:00:20', 160_000],
  ['requested', '10:05:00', 180_000],
  ['en_route', '10:00:20', 180_000],
])('a patient who last heard "%s" at %s is nudged after %i ms', (status, time, ms) => {
  expect(msUntilNudge({ ...waiting, status, asOf: `2027-01-07T${time}Z` })).toBe(ms);
});

import { expect, test } from 'vitest';
import { reasonToPhone } from './waiting';

const waiting = { createdAt: '2027-01-07T10:00:00Z', isOnOffer: true, wasHandedBack: false };

test.each([
  ['on offer for 2:59', {}, '10:02:59', null],
  ['on offer for 3:00', {}, '10:03:00', 'unanswered'],
  ['with no free crew nearby', { isOnOffer: false }, '10:00:00', 'noCrew'],
  ['that was handed back', { wasHandedBack: true }, '10:01:00', 'handedBack'],
])('the reason to phone about a request %s', (_case, changes, time, reason) => {
  expect(reasonToPhone({ ...waiting, ...changes }, new Date(`2027-01-07T${time}Z`))).toBe(reason);
});

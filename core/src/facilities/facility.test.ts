import { expect, test } from 'vitest';
import { facilityInput } from './facility';

const { phone, timeZone } = facilityInput.shape;

test.each([
  [' +598 2400 1234 ', '+598 2400 1234'],
  ['(020) 7946-0000', '(020) 7946-0000'],
  ['\u202a+1\u00a0555\u20110100\u202c', '+1 555-0100'],
])('the phone number %j is kept as %s', (typed, kept) => {
  expect(phone.parse(typed)).toBe(kept);
});

test.each(['', '12', 'ask at the desk', '1234567890123456'])('"%s" is no phone number', (typed) => {
  expect(phone.safeParse(typed).success).toBe(false);
});

test('a time zone may be typed with a space', () => {
  expect(timeZone.parse(' America/New York ')).toBe('America/New_York');
});

test.each(['', 'Mars/Olympus', '-03:00'])('"%s" is no time zone', (typed) => {
  expect(timeZone.safeParse(typed).success).toBe(false);
});

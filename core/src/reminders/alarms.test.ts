import { expect, test } from 'vitest';
import { aMark, aReminder, at, logsOf } from '@/tests/support/reminders';
import { doseAlarms } from './alarms';
import { slotKey } from './slots';

const alarmsFor = (reminders, marks?) => doseAlarms(logsOf(reminders, marks), at('2027-01-04T07:00'));
const course = aReminder({ drugName: 'Amoxicillin', times: ['08:00', '16:00'], endDate: '2027-01-04' });

test.each([
  ['every day', {}, [{ type: 'daily', time: '08:00' }]],
  ['on Fridays', { days: [5] }, [{ type: 'weekly', weekday: 5, time: '08:00' }]],
  ['every 7 days', { everyDays: 7 }, [{ type: 'weekly', weekday: 1, time: '08:00' }]],
  [
    'from tomorrow, at a time that has passed today',
    { startDate: '2027-01-05', times: ['06:00'] },
    [{ type: 'daily', time: '06:00' }],
  ],
  ['from tomorrow, at a time still to come today', { startDate: '2027-01-05' }, []],
  ['every 2 days', { everyDays: 2 }, []],
  ['until a last day', { endDate: '2027-06-01' }, []],
  ['while paused', { active: false }, []],
])('the repeating triggers of a dose %s', (_, details, triggers) => {
  expect(alarmsFor([aReminder(details)]).repeating.map(({ trigger }) => trigger)).toEqual(triggers);
});

test('a course rings once for each dose', () => {
  expect(alarmsFor([course]).single.map(slotKey)).toEqual(['2027-01-04T08:00', '2027-01-04T16:00']);
});

test('a course shares the repeating alarm that rings at its time', () => {
  expect(alarmsFor([course, aReminder()]).single.map(slotKey)).toEqual(['2027-01-04T16:00']);
});

test('a dose of a course that was marked early does not ring', () => {
  expect(alarmsFor([course], [aMark(course, '2027-01-04T08:00')]).single.map(slotKey)).toEqual(['2027-01-04T16:00']);
});

test('a daily alarm never names a weekly medicine', () => {
  const { repeating } = alarmsFor([aReminder(), aReminder({ drugName: 'Methotrexate', days: [5] })]);

  expect(repeating).toMatchObject([{ drugNames: ['Metformin'], hasMoreOnSomeDays: true }]);
});

test('doses past the limit of repeating alarms ring singly', () => {
  const days = [1, 2, 3, 4, 5, 6];
  const mornings = aReminder({ days, times: ['08:00', '09:00', '10:00', '11:00', '12:00', '13:00'] });
  const evenings = aReminder({ days, times: ['20:00', '21:00'] });

  expect(alarmsFor([mornings, evenings]).single.map(slotKey)).toContain('2027-01-04T21:00');
});

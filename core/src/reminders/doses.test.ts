import { afterEach, describe, expect, test, vi } from 'vitest';
import { aMark, aReminder, at, keptVersionOf, logsOf } from '@/tests/support/reminders';
import { adherenceOf, statusByDay } from './adherence';
import { currentMedicines } from './current-medicines';
import { doseEvents } from './doses';
import { nextVersion } from './revise';
import { doseInstant, slotKey } from './slots';

afterEach(() => void vi.unstubAllEnvs());

const eventsUpTo = (logs, wallClock) => doseEvents(logs, '2027-01-01', wallClock.slice(0, 10), at(wallClock));

function edited({ reminders: [current], marks, versions }, wallClock, changes) {
  const next = nextVersion(current, { ...current, ...changes }, marks, at(wallClock));
  return logsOf([next], marks, [...versions, keptVersionOf(current)]);
}

test.each([
  ['2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
  ['2027-03-29', '08:00', '2027-03-29T06:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('in Berlin, %s at %s falls on %s', (date, time, instant) => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(doseInstant({ date, time }).toISOString()).toBe(instant);
});

describe('a dose at 08:00', () => {
  const reminder = aReminder();

  test.each([
    ['07:59', 'pending'],
    ['08:59', 'pending'],
    ['09:00', 'missed'],
  ])('is unmarked at %s, and so %s', (time, status) => {
    expect(eventsUpTo(logsOf([reminder]), `2027-01-04T${time}`)).toMatchObject([{ status }]);
  });

  test.each([
    ['taken', 'taken'],
    ['skipped', 'skipped'],
    [null, 'missed'],
  ])('with the mark %s is %s at noon', (mark, status) => {
    const marks = [aMark(reminder, '2027-01-04T08:00', { status: mark })];

    expect(eventsUpTo(logsOf([reminder], marks), '2027-01-04T12:00')).toMatchObject([{ status }]);
  });
});

describe('a schedule', () => {
  const slotsOf = (details, until) => eventsUpTo(logsOf([aReminder(details)]), `${until}T23:59`).map(slotKey);

  test('has no doses from before its reminder existed', () => {
    expect(slotsOf({ startDate: '2027-01-01', since: '2027-01-04T10:00' }, '2027-01-05')).toEqual(['2027-01-05T08:00']);
  });

  test('on Mondays and Thursdays leaves out the other days', () => {
    expect(slotsOf({ days: [1, 4] }, '2027-01-10')).toEqual(['2027-01-04T08:00', '2027-01-07T08:00']);
  });

  test('includes its last day', () => {
    expect(slotsOf({ endDate: '2027-01-05' }, '2027-01-10')).toEqual(['2027-01-04T08:00', '2027-01-05T08:00']);
  });

  test('of every 84 days keeps its time across a clock change', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(slotsOf({ everyDays: 84, times: ['09:00'] }, '2027-07-01')).toEqual([
      '2027-01-04T09:00',
      '2027-03-29T09:00',
      '2027-06-21T09:00',
    ]);
  });

  test('as needed has no dose to miss', () => {
    expect(slotsOf({ dailyLimit: 4, times: [] }, '2027-01-10')).toEqual([]);
  });
});

describe('an edit', () => {
  const reminder = aReminder({ dose: '5 mg' });

  test('of the amount on day 11 leaves days 1 to 10 as they were', () => {
    const logs = edited(logsOf([reminder]), '2027-01-14T07:00', { dose: '10 mg' });

    expect(eventsUpTo(logs, '2027-01-14T12:00').map(({ dose }) => dose)).toEqual([...Array(10).fill('5 mg'), '10 mg']);
  });

  test('that pauses and one that resumes leave no missed doses between them', () => {
    const paused = edited(logsOf([reminder]), '2027-01-04T12:00', { active: false });
    const resumed = edited(paused, '2027-01-08T12:00', { active: true });

    expect(eventsUpTo(resumed, '2027-01-09T12:00').map(slotKey)).toEqual(['2027-01-04T08:00', '2027-01-09T08:00']);
  });

  test('of the time asks for no second dose on a day when it was taken', () => {
    const taken = logsOf([reminder], [aMark(reminder, '2027-01-04T08:00')]);
    const logs = edited(taken, '2027-01-04T12:00', { times: ['20:00'] });

    expect(eventsUpTo(logs, '2027-01-05T12:00').map(slotKey)).toEqual(['2027-01-04T08:00', '2027-01-05T20:00']);
  });

  test('that adds a time applies on the same day', () => {
    const taken = logsOf([reminder], [aMark(reminder, '2027-01-04T08:00')]);
    const logs = edited(taken, '2027-01-04T12:00', { times: ['08:00', '20:00'] });

    expect(eventsUpTo(logs, '2027-01-04T12:00').map(slotKey)).toEqual(['2027-01-04T08:00', '2027-01-04T20:00']);
  });

  test('keeps a dose that was taken early', () => {
    const takenEarly = logsOf([reminder], [aMark(reminder, '2027-01-04T08:00')]);
    const logs = edited(takenEarly, '2027-01-04T07:30', { times: ['09:00'] });

    expect(eventsUpTo(logs, '2027-01-04T12:00')).toMatchObject([{ time: '08:00', status: 'taken' }]);
  });
});

describe('adherence', () => {
  const doses = (status, length, more = {}) => Array(length).fill({ date: '2027-01-04', status, ...more });

  test.each([
    ['has no figure before any dose', doses('pending', 2), null],
    [
      'counts skipped and missed doses against',
      [...doses('taken', 113), ...doses('skipped', 3), ...doses('missed', 4)],
      94,
    ],
    ['leaves out doses taken as needed', [...doses('missed', 1), ...doses('taken', 3, { isAsNeeded: true })], 0],
    ['is not rounded up to 100', [...doses('taken', 419), ...doses('missed', 1)], 99],
    ['is 100 when all that were due are taken', [...doses('taken', 2), ...doses('pending', 1)], 100],
  ])('%s', (_, events, percent) => {
    expect(adherenceOf(events).percent).toBe(percent);
  });

  test.each(['missed', 'pending', 'skipped', 'taken'])(
    'shows a day with a taken dose and a %s one as the latter',
    (status) => {
      expect(statusByDay([...doses(status, 1), ...doses('taken', 1)]).get('2027-01-04')).toBe(status);
    },
  );
});

test('current medicines leave out paused and finished ones', () => {
  const warfarin = aReminder({ drugName: 'Warfarin', drugId: 'warfarin', dose: '5 mg', endDate: '2027-01-10' });
  const others = [aReminder({ active: false }), aReminder({ endDate: '2027-01-09' })];

  expect(currentMedicines([warfarin, ...others], '2027-01-10')).toEqual([
    { id: warfarin.id, name: 'Warfarin', drugId: 'warfarin', dose: '5 mg' },
  ]);
});

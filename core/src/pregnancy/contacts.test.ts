import { describe, expect, test } from 'vitest';
import { antenatalContacts, bookedVisit, postnatalContacts } from './contacts';
import { firstDayOfWeek } from './gestation';

const DUE = '2027-03-01';
const inWeek = (week) => firstDayOfWeek(DUE, week);
const statuses = (contacts) => contacts.map(({ status }) => status).join(' ');
const on = (dates) => dates.map((date) => ({ date }));

test.each([
  [8, [], 'next later later later later later later later'],
  [12, [], 'next later later later later later later later'],
  [13, [], 'overdue next later later later later later later'],
  [16, [9, 15], 'done next later later later later later later'],
  [22, [], 'missed overdue next later later later later later'],
  [27, [25], 'missed missed done next later later later later'],
  [32, [11, 20, 26, 30], 'done done done done next later later later'],
  [41, [11, 20, 26, 30, 34, 36, 38], 'done done done done done done done overdue'],
])('in week %i with visits in weeks %j the contacts are: %s', (week, visitWeeks, expected) => {
  expect(statuses(antenatalContacts(DUE, on(visitWeeks.map(inWeek)), inWeek(week)))).toBe(expected);
});

test.each([
  ['2027-01-01', [], 'next later later later'],
  ['2027-01-06', ['2027-01-02'], 'done overdue next later'],
  ['2027-02-13', ['2027-01-01', '2027-01-04', '2027-01-11'], 'done done done overdue'],
  ['2027-09-01', [], 'missed missed missed missed'],
])('on %s, after a birth on 1 January and checks on %j, the contacts are: %s', (today, dates, expected) => {
  expect(statuses(postnatalContacts('2027-01-01', on(dates), today))).toBe(expected);
});

describe('a visit booked for 20 January', () => {
  const booking = { date: '2027-01-05', nextVisit: '2027-01-20' };

  test.each([
    ['stands on the day', [booking], '2027-01-20', '2027-01-20'],
    ['survives an extra visit before it', [booking, { date: '2027-01-10' }], '2027-01-11', '2027-01-20'],
    ['ends once it is logged', [booking, { date: '2027-01-20' }], '2027-01-20', null],
    ['ends once the day has passed', [booking], '2027-01-21', null],
  ])('%s', (_, visits, today, booked) => {
    expect(bookedVisit({ status: 'active' }, visits, today)).toBe(booked);
  });
});

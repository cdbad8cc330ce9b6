import { expect, test } from 'vitest';
import { vaccineCard, wasGivenEarly } from './vaccine-card';

const BORN = '2027-01-01';

function doseOn(today, key, vaccinations = [], growthEntries = []) {
  return vaccineCard(BORN, { vaccinations, growthEntries }, today).find((dose) => dose.key === key);
}

test.each([
  ['bcg', '2027-01-01'],
  ['dtp-1', '2027-02-12'],
  ['dtp-2', '2027-03-12'],
  ['dtp-3', '2027-04-09'],
  ['ipv-2', '2027-10-01'],
  ['dtp-4', '2028-01-01'],
  ['measles-2', '2028-04-01'],
])('for a baby born on 1 January, %s is due on %s', (key, dueOn) => {
  expect(doseOn(BORN, key)).toMatchObject({ dueOn });
});

test.each([
  ['dtp-1', '2027-02-11', 'later'],
  ['dtp-1', '2027-02-12', 'due'],
  ['dtp-1', '2027-02-26', 'due'],
  ['dtp-1', '2027-02-27', 'overdue'],
  ['measles-1', '2027-12-31', 'due'],
  ['opv0', '2027-06-01', 'optional'],
])('%s on %s is %s', (key, today, status) => {
  expect(doseOn(today, key)).toMatchObject({ status });
});

test('a late dose pushes the next one back by the minimum gap', () => {
  expect(doseOn('2027-03-12', 'dtp-2', [{ vaccine: 'dtp-1', givenOn: '2027-03-10' }]).dueOn).toBe('2027-04-07');
});

test('a dose is never due while the one before it is owed', () => {
  expect(doseOn('2027-08-01', 'dtp-2')).toMatchObject({ status: 'later', dueOn: '2027-08-29' });
});

test('a clinic’s date replaces the schedule’s', () => {
  expect(doseOn(BORN, 'dtp-1', [{ vaccine: 'dtp-1', plannedOn: '2027-03-01' }]).dueOn).toBe('2027-03-01');
});

test('a clinic’s date cannot undercut the minimum age', () => {
  expect(doseOn(BORN, 'dtp-1', [{ vaccine: 'dtp-1', plannedOn: '2027-01-20' }]).dueOn).toBe('2027-02-12');
});

test('a dose that is not needed does not hold up the next', () => {
  expect(doseOn('2027-02-12', 'hepb-2', [{ vaccine: 'hepb-1', isNotNeeded: true }]).status).toBe('due');
});

test('a dose given inside the minimum gap is marked', () => {
  const given = [
    { vaccine: 'dtp-1', givenOn: '2027-02-12' },
    { vaccine: 'dtp-2', givenOn: '2027-03-11' },
  ];

  expect(wasGivenEarly(doseOn('2027-03-11', 'dtp-2', given))).toBe(true);
});

test('a vaccine ticked with a growth entry is given on its date, in any letter case', () => {
  const dose = doseOn('2027-02-01', 'bcg', [], [{ date: '2027-01-03', vaccines: ['BCG'] }]);

  expect(dose).toMatchObject({ status: 'given', givenOn: '2027-01-03' });
});

test('a country’s own vaccine falls due like any other', () => {
  expect(doseOn('2027-10-02', 'Yellow fever', [{ vaccine: 'Yellow fever', plannedOn: '2027-10-01' }]).status).toBe(
    'due',
  );
});

import { randomUUID } from 'node:crypto';

/** The moment at which this device's clock shows `YYYY-MM-DDTHH:mm`. */
export const at = (wallClock) => new Date(`${wallClock}:00`);

/** Metformin at 08:00 every day from Monday 4 January 2027, unless `details` says otherwise. */
export function aReminder(details = {}) {
  return {
    id: randomUUID(),
    editedAt: '2027-01-01T00:00:00.000Z',
    drugName: 'Metformin',
    dose: '500 mg',
    times: ['08:00'],
    days: [0, 1, 2, 3, 4, 5, 6],
    startDate: '2027-01-04',
    since: '2027-01-04T00:00',
    active: true,
    ...details,
  };
}

/** A dose taken on time, unless `details` says otherwise. */
export function aMark({ id: reminderId, drugName, dose }, wallClock, details = {}) {
  const [date, time] = wallClock.split('T');
  const actedAt = at(wallClock).toISOString();
  return {
    id: randomUUID(),
    editedAt: actedAt,
    reminderId,
    drugName,
    dose,
    date,
    time,
    status: 'taken',
    actedAt,
    ...details,
  };
}

export const logsOf = (reminders, marks = [], versions = []) => ({ reminders, marks, versions });

export const keptVersionOf = (reminder) => ({ ...reminder, id: randomUUID(), reminderId: reminder.id });

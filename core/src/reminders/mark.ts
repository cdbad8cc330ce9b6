import { z } from 'zod';
import { calendarDate, clockTime, id, instant } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { schedule, underReminder } from './reminder';

/** What the person said about one dose. It keeps the name and the amount that they were shown. */
const doseMark = schedule.pick({ drugName: true, dose: true }).extend({
  ...entryFields,
  reminderId: id,
  date: calendarDate,
  time: clockTime,
  /** Null once the mark is undone. */
  status: z.enum(['taken', 'skipped']).nullable(),
  actedAt: instant,
  isAsNeeded: z.boolean().optional(),
});
export type DoseMark = z.infer<typeof doseMark>;

export const markLog = defineLog<DoseMark>({
  kind: 'doseMark',
  path: '/dose-marks',
  entry: doseMark,
  dateOf: ({ date }) => date,
  parent: underReminder,
  errorsAt: ({ actedAt }, madeAt) => (new Date(actedAt) > madeAt ? { actedAt: 'That time is still to come.' } : null),
});

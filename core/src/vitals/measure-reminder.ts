import { z } from 'zod';
import { clockTime } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { vitalType } from './measures';

/** A daily nudge to measure one vital. */
export const measureReminder = z.object({ ...entryFields, type: vitalType, time: clockTime });
export type MeasureReminder = z.infer<typeof measureReminder>;

export const measureReminderLog = defineLog({
  kind: 'measureReminder',
  path: '/measure-reminders',
  entry: measureReminder,
});

import type { Log } from '../logs/log';
import { measureReminderLog } from './measure-reminder';
import { vitalLog } from './reading';
import { thresholdLog } from './threshold';

export const vitalLogs: Log[] = [vitalLog, thresholdLog, measureReminderLog];

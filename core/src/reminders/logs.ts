import type { Log } from '../logs/log';

export const reminderLogs: Log[] = [];

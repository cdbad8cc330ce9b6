import type { Log } from '../logs/log';

export const pregnancyLogs: Log[] = [];

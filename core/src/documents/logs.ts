import type { Log } from '../logs/log';

export const documentLogs: Log[] = [];

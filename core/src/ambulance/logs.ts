import type { Log } from '../logs/log';

export const ambulanceLogs: Log[] = [];

import type { Log } from '../logs/log';

export const babyLogs: Log[] = [];

import type { Log } from '../logs/log';
import { markLog } from './mark';
import { reminderLog, versionLog } from './reminder';
import { stockLog } from './stock';

export const reminderLogs: Log[] = [reminderLog, versionLog, markLog, stockLog];

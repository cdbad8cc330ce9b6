import { reminderLogs } from '@halewise/core/reminders/logs';
import { measureReminderLog } from '@halewise/core/vitals/measure-reminder';
import type { Feature } from '../feature';
import { serveLog } from '../logs/serve-log';

export const remindersFeature: Feature = {
  routes(app, parts) {
    for (const log of reminderLogs) serveLog(app, parts, log);
    serveLog(app, parts, measureReminderLog);
  },
};
